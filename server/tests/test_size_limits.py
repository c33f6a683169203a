import json
from uuid import uuid4

import pytest

from dev.wire_records import (
    OTHER_BABY_ID,
    create_achievement,
    create_baby,
    create_push_body,
    create_settings,
    create_trial,
    create_trials,
    edit_record,
)
from tests.sync_client import summarize_error
from three_spoons import limits

# A WSGI server decodes a chunked body and marks the stream as terminated.
CHUNKED_REQUEST = {
    "headers": {"Transfer-Encoding": "chunked"},
    "environ_overrides": {"wsgi.input_terminated": True},
}


def create_babies(count):
    return [create_baby(id=str(uuid4())) for _ in range(count)]


def test_500_of_the_largest_trials_fit_in_one_push(client):
    escaped_text = "\x01" * 500
    trials = create_trials(
        500,
        notes=escaped_text,
        reactionNotes=escaped_text,
        dishName=escaped_text[:60],
        foodId=escaped_text[:64],
    )

    assert client.push(trials=trials) == {"receivedCount": 500}


def test_settings_count_towards_the_records_in_a_push(client):
    response = client.send_push(trials=create_trials(500), settings=create_settings())

    assert response.status_code == 413
    assert response.json["errors"] == [
        {"field": "body", "message": "record_count=501 exceeds MAX_PUSH_RECORDS=500."}
    ]


@pytest.mark.parametrize("options", [{}, CHUNKED_REQUEST], ids=["content-length", "chunked"])
@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413), (1000, 413)])
def test_body_is_limited_to_4_mib(client, options, excess_bytes, expected_status):
    body = json.dumps(create_push_body()).ljust(4 * 1024 * 1024 + excess_bytes)

    response = client.send("POST", "/sync/push", data=body, **options)

    assert response.status_code == expected_status


def test_51st_live_baby_gets_413(client):
    client.push(babies=create_babies(50))

    assert summarize_error(client.send_push(babies=create_babies(1))) == (413, ["babies"])


def test_push_over_an_install_limit_stores_nothing(client):
    trial = create_trial()
    client.push(trials=[trial])
    expected = client.pull()

    client.send_push(babies=create_babies(51), trials=[edit_record(trial, 1)])

    assert client.pull() == expected


def test_one_push_can_replace_a_baby_at_the_limit(client):
    babies = create_babies(50)
    client.push(babies=babies)

    client.push(babies=[create_baby(), edit_record(babies[0], 1, deleted=True)])

    assert client.pull()["babies"] == [*babies[1:], create_baby()]


def test_live_trial_over_the_limit_gets_413(client, monkeypatch):
    monkeypatch.setattr(limits, "MAX_LIVE_TRIALS", 2)
    client.push(trials=create_trials(2))

    assert summarize_error(client.send_push(trials=[create_trial()])) == (413, ["trials"])


def test_cascaded_trials_no_longer_count_as_live(client, monkeypatch):
    monkeypatch.setattr(limits, "MAX_LIVE_TRIALS", 2)
    client.push(trials=create_trials(2))
    client.push(babies=[create_baby(deleted=True)])

    assert client.send_push(trials=create_trials(2, babyId=OTHER_BABY_ID)).status_code == 200


def test_row_limit_counts_rows_of_every_type(client, monkeypatch):
    monkeypatch.setattr(limits, "MAX_INSTALL_ROWS", 4)
    client.push(
        babies=[create_baby()],
        trials=[create_trial(), create_trial(deleted=True)],
        settings=create_settings(),
    )

    response = client.send_push(achievements=[create_achievement()])

    assert summarize_error(response) == (413, ["body"])


@pytest.mark.parametrize("limit_name", ["MAX_LIVE_TRIALS", "MAX_INSTALL_ROWS"])
def test_install_at_a_limit_can_edit_and_delete(client, monkeypatch, limit_name):
    monkeypatch.setattr(limits, limit_name, 2)
    first, second = create_trials(2)
    client.push(trials=[first, second])

    client.push(trials=[edit_record(first, 1), edit_record(second, 1, deleted=True)])

    assert client.pull()["trials"] == [edit_record(first, 1)]


def test_deletion_of_an_unstored_record_adds_no_row_over_the_limit(client, monkeypatch):
    monkeypatch.setattr(limits, "MAX_INSTALL_ROWS", 1)
    trial = create_trial()
    client.push(trials=[trial])

    client.push(trials=[edit_record(trial, 1, deleted=True), create_trial(deleted=True)])

    assert [tombstone["id"] for tombstone in client.pull()["tombstones"]] == [trial["id"]]
