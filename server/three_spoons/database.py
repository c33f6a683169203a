"""The database extension and its connection settings."""

from pathlib import Path

from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import URL

from three_spoons.models import Base

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
CONNECT_TIMEOUT_SECONDS = 3

db = SQLAlchemy(metadata=Base.metadata)


def init_database(app: Flask, database_url: URL) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = database_url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        # Statement parameters are record content, which must not reach a log.
        "hide_parameters": True,
        # A push that waited for the install's row lock must see the previous push's rows.
        "isolation_level": "READ COMMITTED",
        "pool_pre_ping": True,
        "connect_args": {
            "client_encoding": "utf8",
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            # In another time zone, a timestamp in year 1 can be returned outside datetime's range.
            "options": "-c timezone=UTC",
        },
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
