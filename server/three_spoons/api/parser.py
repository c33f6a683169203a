"""Reading a request's JSON body and reporting its validation errors."""

import json
from collections.abc import Iterator
from http import HTTPStatus
from typing import Any, NoReturn

from flask import Request
from marshmallow import Schema, ValidationError
from marshmallow.exceptions import SCHEMA
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import RequestEntityTooLarge

from three_spoons.api.errors import RequestError
from three_spoons.limits import MAX_BODY_BYTES, LimitExceededError


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> dict[str, Any]:
        try:
            body = json.loads(_read_body(req).decode())
        # ValueError also covers invalid UTF-8 and integers too long to convert.
        except (ValueError, RecursionError):
            raise RequestError(HTTPStatus.BAD_REQUEST, {"body": "Not valid JSON."}) from None
        if not isinstance(body, dict):
            raise RequestError(HTTPStatus.UNPROCESSABLE_ENTITY, {"body": "Not a JSON object."})
        return body

    def handle_error(self, error: ValidationError, *args: Any, **kwargs: Any) -> NoReturn:
        # webargs nests the messages under one key, their location: "json" or "query".
        [messages] = error.messages_dict.values()
        raise RequestError(HTTPStatus.UNPROCESSABLE_ENTITY, dict(_flatten_messages(messages)))


def _read_body(request: Request) -> bytes:
    message = f"The body exceeds {MAX_BODY_BYTES=}."
    # Werkzeug truncates a chunked body at max_content_length without raising, so one extra byte
    # is read to distinguish a body at the limit from a body over it.
    request.max_content_length = MAX_BODY_BYTES + 1
    try:
        body = request.get_data()
    except RequestEntityTooLarge:
        raise LimitExceededError("body", message) from None
    if len(body) > MAX_BODY_BYTES:
        raise LimitExceededError("body", message)
    return body


def _flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield a dotted field path and its message for each leaf of marshmallow's error tree."""
    if isinstance(messages, dict):
        for key, nested in messages.items():
            yield from _flatten_messages(nested, path if key == SCHEMA else (*path, str(key)))
    else:
        yield ".".join(path), " ".join(messages)
