"""The application factory."""

import os

from flask import Flask
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from werkzeug.middleware.proxy_fix import ProxyFix

from three_spoons.api import health, sync
from three_spoons.api.errors import register_error_handlers
from three_spoons.api.openapi import create_api
from three_spoons.config import Config, read_config
from three_spoons.database import init_database


def create_app(config: Config | None = None) -> Flask:
    """Create the application. `config` defaults to the settings in the environment."""
    config = config or read_config(os.environ)

    app = Flask("three_spoons", static_folder=None)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=config.trusted_proxy_count, x_proto=0
    )
    init_database(app, config.database_url)

    limiter = Limiter(
        get_remote_address,
        app=app,
        application_limits=[config.rate_limit],
        storage_uri=config.rate_limit_storage_url,
        headers_enabled=True,
    )
    limiter.exempt(health.blueprint)

    api = create_api(app)
    api.register_blueprint(health.blueprint)
    api.register_blueprint(sync.blueprint)
    register_error_handlers(app)
    return app
