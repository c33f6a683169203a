import logging
from uuid import uuid4

import pytest
from sqlalchemy import URL, text

from dev.wire_records import create_baby, create_trial
from tests.sync_client import EMPTY_PAGE


@pytest.fixture
def failing_trial(engine):
    """Return a valid trial whose insertion fails with an error that quotes the row."""
    with engine.begin() as connection:
        connection.execute(text("ALTER TABLE trials ADD CONSTRAINT fail CHECK (food_id <> 'fail')"))
    yield create_trial(foodId="fail", notes=uuid4().hex)
    with engine.begin() as connection:
        connection.execute(text("ALTER TABLE trials DROP CONSTRAINT fail"))


def test_health_gets_200_when_the_database_is_reachable(app):
    response = app.test_client().get("/health")

    assert (response.status_code, response.json) == (200, {"status": "ok"})


def test_every_route_gets_503_when_the_database_is_unreachable(create_configured_client, tmp_path):
    url = URL.create("postgresql+psycopg2", database="absent", query={"host": str(tmp_path)})
    client = create_configured_client(database_url=url)

    responses = [
        client.send("GET", "/health"),
        client.send_push(),
        client.send_pull(),
        client.send_delete(),
    ]

    expected = (503, {"status": 503, "message": "Service Unavailable", "errors": []})
    assert [(response.status_code, response.json) for response in responses] == [expected] * 4


def test_request_succeeds_after_the_pools_connections_were_dropped(
    create_configured_client, config, engine
):
    application_name = uuid4().hex
    url = config.database_url.update_query_dict({"application_name": application_name})
    client = create_configured_client(database_url=url)
    client.push(babies=[create_baby()])
    terminate_query = text(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE application_name = :name"
    )

    with engine.connect() as connection:
        assert connection.scalars(terminate_query, {"name": application_name}).all() == [True]

    assert client.pull()["babies"] == [create_baby()]


def test_unknown_path_gets_the_error_shape(client):
    response = client.send("GET", "/unknown")

    assert response.json == {"status": 404, "message": "Not Found", "errors": []}


def test_wrong_method_gets_the_error_shape_and_the_allowed_methods(client):
    response = client.send("GET", "/sync/push")

    assert response.json == {"status": 405, "message": "Method Not Allowed", "errors": []}
    assert set(response.allow) == {"OPTIONS", "POST"}


def test_database_error_rolls_back_the_whole_push(client, failing_trial):
    response = client.send_push(babies=[create_baby()], trials=[failing_trial])

    assert response.json == {"status": 500, "message": "Internal Server Error", "errors": []}
    assert client.pull() == EMPTY_PAGE


def test_database_error_is_logged_without_records_or_install_id(client, failing_trial, caplog):
    caplog.set_level(logging.DEBUG)

    client.send_push(trials=[failing_trial])

    assert "type=IntegrityError endpoint=sync.push_records sqlstate=23514" in caplog.text
    for secret in (failing_trial["id"], failing_trial["notes"], client.install_id):
        assert secret not in caplog.text
