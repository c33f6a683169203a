from dataclasses import replace

import flask_migrate
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.databases import reserve_empty_database
from three_spoons import create_app
from three_spoons.database import db


@pytest.fixture
def empty_engine(config):
    """Yield the engine of an empty database, inside its application context."""
    with (
        reserve_empty_database("_test_migrations") as url,
        create_app(replace(config, database_url=url)).app_context(),
    ):
        yield db.engine
        db.engine.dispose()


def describe_constraints(engine):
    """Return the parts of a schema that Alembic's comparison does not cover."""
    inspector = inspect(engine)
    return inspector.get_enums(), {
        name: (inspector.get_pk_constraint(name), inspector.get_check_constraints(name))
        for name in db.metadata.tables
    }


def test_models_and_migrations_have_the_same_columns_and_indexes(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), db.metadata) == []


def test_models_and_migrations_have_the_same_constraints(engine, empty_engine):
    db.metadata.create_all(empty_engine)

    assert describe_constraints(engine) == describe_constraints(empty_engine)


def test_downgrade_removes_everything_that_upgrade_created(empty_engine):
    flask_migrate.upgrade()

    flask_migrate.downgrade(revision="base")

    inspector = inspect(empty_engine)
    assert (inspector.get_table_names(), inspector.get_enums()) == (["alembic_version"], [])


@pytest.mark.parametrize("table_name", db.metadata.tables)
def test_primary_key_includes_the_install(table_name):
    assert "install_hash" in db.metadata.tables[table_name].primary_key.columns
