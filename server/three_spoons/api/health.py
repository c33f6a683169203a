"""The health check route."""

from flask_smorest import Blueprint
from sqlalchemy import select

from three_spoons.api.schemas import HealthResponseSchema
from three_spoons.database import db

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@blueprint.doc(operationId="getHealth", security=[])
@blueprint.response(200, HealthResponseSchema)
@blueprint.alt_response(503, "SERVICE_UNAVAILABLE")
def get_health() -> dict[str, str]:
    """Check that the database is reachable."""
    db.session.execute(select(1))
    return {"status": "ok"}
