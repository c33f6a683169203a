"""Settings, read from environment variables."""

from collections.abc import Mapping
from dataclasses import dataclass

from limits import parse_many
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError


class ConfigError(Exception):
    """An environment variable is missing or invalid."""


@dataclass(frozen=True, kw_only=True)
class Config:
    database_url: URL
    rate_limit: str
    rate_limit_storage_url: str
    trusted_proxy_count: int


def read_config(environment: Mapping[str, str]) -> Config:
    return Config(
        database_url=_parse_database_url(environment.get("DATABASE_URL", "")),
        rate_limit=_validate_rate_limit(environment.get("RATE_LIMIT", "600/minute")),
        rate_limit_storage_url=environment.get("RATE_LIMIT_STORAGE_URL", "memory://"),
        trusted_proxy_count=_parse_proxy_count(environment.get("TRUSTED_PROXY_COUNT", "0")),
    )


def _parse_database_url(value: str) -> URL:
    # The message omits the value, which can hold a password.
    message = "DATABASE_URL must be set to a postgresql:// URL"
    try:
        url = make_url(value)
    except (ArgumentError, ValueError):
        raise ConfigError(message) from None
    if url.get_backend_name() not in {"postgres", "postgresql"}:
        raise ConfigError(message)
    # SQLAlchemy's default driver for postgresql:// is psycopg 3.
    return url.set(drivername="postgresql+psycopg2")


def _validate_rate_limit(value: str) -> str:
    # Flask-Limiter parses the limit per request, so it would start with an invalid one.
    try:
        parse_many(value)
    except ValueError:
        raise ConfigError(f"RATE_LIMIT={value!r} is not a limit such as '600/minute'") from None
    return value


def _parse_proxy_count(value: str) -> int:
    if not value.isdecimal():
        raise ConfigError(f"TRUSTED_PROXY_COUNT={value!r} is not a non-negative integer")
    return int(value)
