"""The Alembic environment, which Flask-Migrate runs inside an application context."""

from logging.config import fileConfig

from alembic import context

from three_spoons.database import MIGRATIONS_DIRECTORY, db

fileConfig(MIGRATIONS_DIRECTORY / "alembic.ini", disable_existing_loggers=False)

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata)
    with context.begin_transaction():
        context.run_migrations()
