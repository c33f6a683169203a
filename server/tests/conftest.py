from dataclasses import replace

import pytest
from sqlalchemy import text

from dev.databases import migrate_database, reserve_empty_database
from tests.sync_client import SyncClient
from three_spoons import create_app
from three_spoons.config import Config
from three_spoons.database import db


@pytest.fixture(scope="session")
def config():
    with reserve_empty_database("_test") as database_url:
        yield Config(
            database_url=database_url,
            rate_limit="1000000/minute",
            rate_limit_storage_url="memory://",
            trusted_proxy_count=0,
        )


@pytest.fixture(scope="session")
def app(config):
    app = create_app(config)
    migrate_database(app)
    return app


@pytest.fixture(scope="session")
def engine(app):
    with app.app_context():
        return db.engine


@pytest.fixture
def client(app):
    """A client with a new install id, which isolates the test's records."""
    return SyncClient(app)


@pytest.fixture
def create_configured_client(app, config):
    """Return a factory of clients for a new application with some settings replaced."""
    return lambda **overrides: SyncClient(create_app(replace(config, **overrides)))


@pytest.fixture
def dump_database(engine):
    """Return a function that renders every row of every table as text."""

    def dump_rows():
        with engine.connect() as connection:
            return "\n".join(
                row
                for table_name in db.metadata.tables
                for row in connection.scalars(text(f"SELECT t::text FROM {table_name} t"))
            )

    return dump_rows
