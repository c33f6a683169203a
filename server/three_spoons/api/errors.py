"""Converting every exception to the one JSON error shape."""

import traceback
from collections.abc import Mapping
from http import HTTPStatus

import sqlalchemy.exc
from flask import Flask, Response, current_app, jsonify, request
from werkzeug.exceptions import HTTPException

from three_spoons.api.openapi import INSTALL_ID_HEADER
from three_spoons.limits import LimitExceededError
from three_spoons.sync.installs import InstallRevokedError


class RequestError(Exception):
    """A client error. `field_errors` maps each invalid field to its message."""

    def __init__(self, status: HTTPStatus, field_errors: Mapping[str, str]) -> None:
        super().__init__(status.phrase)
        self.status = status
        self.field_errors = field_errors


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(RequestError, _handle_request_error)
    app.register_error_handler(LimitExceededError, _handle_limit_exceeded)
    app.register_error_handler(InstallRevokedError, _handle_install_revoked)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(sqlalchemy.exc.OperationalError, _handle_database_unavailable)
    app.register_error_handler(sqlalchemy.exc.TimeoutError, _handle_database_unavailable)
    app.register_error_handler(Exception, _handle_unexpected_error)


def _handle_request_error(error: RequestError) -> Response:
    return _create_response(error.status, error.field_errors)


def _handle_limit_exceeded(error: LimitExceededError) -> Response:
    return _create_response(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, {error.field: str(error)})


def _handle_install_revoked(error: InstallRevokedError) -> Response:
    return _create_response(HTTPStatus.FORBIDDEN, {INSTALL_ID_HEADER: "The id is revoked."})


def _handle_http_exception(error: HTTPException) -> Response:
    default_response = error.get_response()
    response = _create_response(HTTPStatus(default_response.status_code), {})
    response.allow.update(default_response.allow)
    return response


def _handle_database_unavailable(error: Exception) -> Response:
    current_app.logger.error("Database unavailable: %s", _describe_error(error))
    return _create_response(HTTPStatus.SERVICE_UNAVAILABLE, {})


def _handle_unexpected_error(error: Exception) -> Response:
    stack = "".join(traceback.format_tb(error.__traceback__))
    current_app.logger.error("Unhandled exception: %s\n%s", _describe_error(error), stack)
    return _create_response(HTTPStatus.INTERNAL_SERVER_ERROR, {})


def _describe_error(error: Exception) -> str:
    """Describe `error` without its message, in which PostgreSQL can quote a whole row."""
    description = f"type={type(error).__name__} endpoint={request.endpoint}"
    if isinstance(error, sqlalchemy.exc.DBAPIError):
        description += f" sqlstate={getattr(error.orig, 'pgcode', None)}"
    return description


def _create_response(status: HTTPStatus, field_errors: Mapping[str, str]) -> Response:
    errors = [{"field": field, "message": message} for field, message in field_errors.items()]
    response = jsonify(status=status.value, message=status.phrase, errors=errors)
    response.status_code = status
    return response
