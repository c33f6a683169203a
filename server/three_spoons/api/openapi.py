"""The parts of the OpenAPI document that belong to no single route."""

from flask import Flask
from flask_smorest import Api

from three_spoons.api.schemas import ErrorSchema

INSTALL_ID_HEADER = "X-Install-Id"


class SyncApi(Api):
    ERROR_SCHEMA = ErrorSchema


def create_api(app: Flask) -> SyncApi:
    api = SyncApi(
        app,
        spec_kwargs={
            "title": "Three Spoons sync API",
            "version": "1",
            "openapi_version": "3.1.0",
            "security": [{"InstallId": []}],
        },
    )
    api.spec.components.security_scheme(
        "InstallId",
        {
            "type": "apiKey",
            "in": "header",
            "name": INSTALL_ID_HEADER,
            "description": "A random UUID that the app generates and linked phones share.",
        },
    )
    return api
