"""Development tooling. The `three_spoons` package imports nothing from here."""
