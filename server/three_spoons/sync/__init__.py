"""The sync rules and their SQL, independent of HTTP."""
