"""The HTTP layer: routes, validation and errors."""
