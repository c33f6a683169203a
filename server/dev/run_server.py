"""Create and migrate the development database, then serve the API to the local network."""

import argparse
import os
import sys

from flask import Flask
from flask_cors import CORS
from sqlalchemy.exc import DBAPIError
from werkzeug import run_simple

from dev.databases import create_database_if_absent, migrate_database, read_development_config
from three_spoons import create_app
from three_spoons.config import Config, ConfigError

# macOS listens on Flask's default port, 5000.
DEFAULT_PORT = 5050


def create_development_app(config: Config) -> Flask:
    """Create the application with cross-origin requests allowed, for the browser preview."""
    app = create_app(config)
    CORS(app)
    return app


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--database-name", help="replaces the database name in DATABASE_URL")
    arguments = parser.parse_args()

    try:
        config = read_development_config(arguments.database_name)
        create_database_if_absent(config.database_url)
    except ConfigError as error:
        sys.exit(str(error))
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(f"Sync server not started. Start PostgreSQL or set DATABASE_URL ({reason})")

    app = create_development_app(config)
    migrate_database(app)
    run_simple("0.0.0.0", int(os.environ.get("PORT", DEFAULT_PORT)), app, threaded=True)


if __name__ == "__main__":
    main()
