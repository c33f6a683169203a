from uuid import uuid4

import schemathesis
from hypothesis import HealthCheck, seed, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from dev.write_openapi import OPENAPI_PATH, render_openapi

schema = schemathesis.openapi.from_path(OPENAPI_PATH)


def test_openapi_file_matches_the_routes():
    assert OPENAPI_PATH.read_text() == render_openapi(), "Run `npm run generate:api`."


@schema.parametrize()
@seed(1)
@settings(max_examples=100, deadline=None, database=None, suppress_health_check=list(HealthCheck))
def test_generated_requests_get_a_documented_response_and_no_5xx(app, case):
    case.call_and_validate(
        app=app,
        headers={"X-Install-Id": str(uuid4())},
        checks=[not_a_server_error, content_type_conformance, response_schema_conformance],
    )
