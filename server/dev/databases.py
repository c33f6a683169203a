"""Databases for development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import replace

import flask_migrate
from flask import Flask
from sqlalchemy import URL, Connection, NullPool, create_engine, text

from three_spoons.config import Config, read_config
from three_spoons.database import CONNECT_TIMEOUT_SECONDS

DEFAULT_DATABASE_URL = "postgresql:///three_spoons"


def read_development_config(database_name: str | None = None) -> Config:
    """Read the settings. `database_name` replaces the name in DATABASE_URL."""
    config = read_config({"DATABASE_URL": DEFAULT_DATABASE_URL, **os.environ})
    if database_name is None:
        return config
    return replace(config, database_url=config.database_url.set(database=database_name))


def create_database_if_absent(url: URL) -> None:
    with _connect_exclusively(url.set(database="postgres")) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": url.database}) is None:
            quoted_name = connection.dialect.identifier_preparer.quote_identifier(str(url.database))
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
            )


def migrate_database(app: Flask) -> None:
    with app.app_context():
        flask_migrate.upgrade()


@contextmanager
def reserve_empty_database(name_suffix: str) -> Iterator[URL]:
    """Empty the database named as in DATABASE_URL plus `name_suffix`, and yield its URL.

    Another process that reserves the same database waits until this context exits.
    """
    development_url = read_development_config().database_url
    url = development_url.set(database=f"{development_url.database}{name_suffix}")
    create_database_if_absent(url)
    with _connect_exclusively(url) as connection:
        connection.execute(text("DROP SCHEMA public CASCADE; CREATE SCHEMA public"))
        yield url


@contextmanager
def _connect_exclusively(url: URL) -> Iterator[Connection]:
    """Connect in autocommit mode, holding the database's advisory lock until disconnection."""
    engine = create_engine(
        url,
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )
    with engine.connect() as connection:
        connection.execute(text("SELECT pg_advisory_lock(hashtext('three_spoons'))"))
        yield connection
