"""Identifying the install that sent a request."""

import hashlib
from http import HTTPStatus

from flask import g, request

from three_spoons.api.errors import RequestError
from three_spoons.api.fields import is_uuid
from three_spoons.api.openapi import INSTALL_ID_HEADER


def authenticate_install() -> None:
    """Set `g.install_hash` to the SHA-256 of the install id. The id itself is not retained."""
    # Flask answers OPTIONS without calling a view, and a CORS preflight has no custom headers.
    if request.method == "OPTIONS":
        return
    install_id = request.headers.get(INSTALL_ID_HEADER, "").lower()
    if not is_uuid(install_id):
        raise RequestError(HTTPStatus.UNAUTHORIZED, {INSTALL_ID_HEADER: "Missing or not a UUID."})
    g.install_hash = hashlib.sha256(install_id.encode()).digest()
