import datetime as dt
import hashlib
import re

import pytest
from sqlalchemy import update

from dev.wire_records import (
    create_achievement,
    create_baby,
    create_settings,
    create_trial,
    create_trials,
)
from tests.sync_client import EMPTY_PAGE, summarize_error
from three_spoons import limits
from three_spoons.models import Install


def test_unknown_install_gets_an_empty_page(client):
    assert client.pull() == EMPTY_PAGE


def test_empty_page_returns_since_as_its_cursor(client):
    client.push(trials=[create_trial()])
    cursor = client.pull()["cursor"]

    assert client.pull(cursor) == {**EMPTY_PAGE, "cursor": cursor}


def test_cursor_is_url_safe_and_has_microseconds(client):
    client.push(trials=[create_trial()])

    assert re.fullmatch(r"[\d-]{10}T[\d:]{8}\.\d{6}Z", client.pull()["cursor"])


def test_record_pushed_late_reaches_a_cursor_newer_than_its_updated_at(client):
    offline_trial = create_trial(updatedAt="2001-01-01T00:00:00.000Z")
    client.push(trials=[create_trial()])
    cursor = client.pull()["cursor"]

    client.push(trials=[offline_trial])

    assert client.pull(cursor)["trials"] == [offline_trial]


def test_cursor_advances_when_the_clock_is_behind_the_last_write(client, engine):
    client.push()
    with engine.begin() as connection:
        connection.execute(
            update(Install)
            .filter_by(install_hash=hashlib.sha256(client.install_id.encode()).digest())
            .values(last_stored_at=dt.datetime(2999, 1, 1, tzinfo=dt.UTC))
        )

    client.push(trials=create_trials(2))

    assert client.pull()["cursor"] == "2999-01-01T00:00:00.000002Z"


@pytest.mark.parametrize(
    ("batch_sizes", "expected_page_sizes"), [([500, 500], [1000]), ([500, 500, 1], [1000, 1])]
)
def test_page_holds_at_most_1000_records(client, batch_sizes, expected_page_sizes):
    for batch_size in batch_sizes:
        client.push(trials=create_trials(batch_size))

    assert [len(page["trials"]) for page in client.pull_pages()] == expected_page_sizes


@pytest.mark.parametrize("page_size", [1, 2, 3])
def test_pages_return_each_record_of_every_type_once(client, monkeypatch, page_size):
    client.push(trials=[create_trial(), create_trial(deleted=True)], settings=create_settings())
    client.push(babies=[create_baby()], achievements=[create_achievement()])
    client.push(trials=create_trials(3))
    expected = client.pull()
    monkeypatch.setattr(limits, "MAX_PAGE_RECORDS", page_size)

    pages = client.pull_pages()

    for collection in ("babies", "trials", "achievements", "tombstones"):
        assert [record for page in pages for record in page[collection]] == expected[collection]
    assert [page["settings"] for page in pages if page["settings"]] == [expected["settings"]]


def test_cascaded_tombstones_span_pages_without_loss(client, monkeypatch):
    client.push(trials=create_trials(3), achievements=[create_achievement()])
    client.push(babies=[create_baby(deleted=True)])
    monkeypatch.setattr(limits, "MAX_PAGE_RECORDS", 1)

    assert [len(page["tombstones"]) for page in client.pull_pages()] == [1] * 5


@pytest.mark.parametrize("offset_minutes", [-1439, 0, 345, 1439])
def test_since_is_the_same_instant_in_any_offset(client, offset_minutes):
    later_trial = create_trial()
    client.push(trials=[create_trial()])
    cursor = dt.datetime.fromisoformat(client.pull()["cursor"])
    client.push(trials=[later_trial])

    since = cursor.astimezone(dt.timezone(dt.timedelta(minutes=offset_minutes))).isoformat()

    assert client.pull(since)["trials"] == [later_trial]


@pytest.mark.parametrize("since", ["0001-01-01T00:00:00.000000Z", "9999-12-31T23:59:59.999999Z"])
def test_accepts_since_at_either_end_of_the_range(client, since):
    client.push()

    assert client.pull(since)["cursor"] == since


@pytest.mark.parametrize(
    "since",
    [
        "",
        "\x00",
        "2026-03-09",
        "2026-03-09T00:00:00",
        "2026-03-09T00:00:00+24:00",
        "0001-01-01T00:00:00+01:00",
        "9999-12-31T23:59:59-01:00",
    ],
)
def test_invalid_since_gets_422(client, since):
    assert summarize_error(client.send_pull(since)) == (422, ["since"])
