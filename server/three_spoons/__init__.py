"""The sync API of Three Spoons."""

from three_spoons.app import create_app

__all__ = ["create_app"]
