"""The sync routes."""

import datetime as dt

from flask import Response, g
from flask_smorest import Blueprint

from three_spoons.api import schemas
from three_spoons.api.authentication import authenticate_install
from three_spoons.api.parser import RequestParser
from three_spoons.database import db
from three_spoons.models import EPOCH
from three_spoons.records import Record
from three_spoons.sync.pull import Page, read_page
from three_spoons.sync.push import apply_push
from three_spoons.sync.revoke import revoke_install


class SyncBlueprint(Blueprint):
    ARGUMENTS_PARSER = RequestParser()


blueprint = SyncBlueprint("sync", __name__)
blueprint.before_request(authenticate_install)


@blueprint.after_request
def disable_caching(response: Response) -> Response:
    """All installs request the same URLs, so a cache could return another install's records."""
    response.cache_control.no_store = True
    return response


@blueprint.post("/sync/push")
@blueprint.doc(operationId="pushRecords")
@blueprint.arguments(schemas.PushRequestSchema)
@blueprint.response(200, schemas.PushResponseSchema)
@blueprint.alt_response(400, "BAD_REQUEST")
@blueprint.alt_response(401, "UNAUTHORIZED")
@blueprint.alt_response(403, "FORBIDDEN")
@blueprint.alt_response(413, schema=schemas.ErrorSchema, description="Over a size limit")
@blueprint.alt_response(422, schema=schemas.ErrorSchema, description="Invalid input")
@blueprint.alt_response(429, "TOO_MANY_REQUESTS")
@blueprint.alt_response(503, "SERVICE_UNAVAILABLE")
def push_records(records: list[Record]) -> dict[str, int]:
    """Merge changed records in one transaction."""
    apply_push(db.session(), g.install_hash, records)
    return {"received_count": len(records)}


@blueprint.get("/sync/pull")
@blueprint.doc(operationId="pullRecords")
@blueprint.arguments(schemas.PullQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.PullResponseSchema)
@blueprint.alt_response(401, "UNAUTHORIZED")
@blueprint.alt_response(403, "FORBIDDEN")
@blueprint.alt_response(422, schema=schemas.ErrorSchema, description="Invalid input")
@blueprint.alt_response(429, "TOO_MANY_REQUESTS")
@blueprint.alt_response(503, "SERVICE_UNAVAILABLE")
def pull_records(since: dt.datetime = EPOCH) -> Page:
    """Return one page of the records stored after `since`."""
    return read_page(db.session(), g.install_hash, since)


@blueprint.delete("/sync")
@blueprint.doc(operationId="deleteCloudCopy")
@blueprint.response(204)
@blueprint.alt_response(401, "UNAUTHORIZED")
@blueprint.alt_response(429, "TOO_MANY_REQUESTS")
@blueprint.alt_response(503, "SERVICE_UNAVAILABLE")
def delete_cloud_copy() -> None:
    """Erase the install's records and revoke its id."""
    revoke_install(db.session(), g.install_hash)
