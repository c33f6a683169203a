import pytest

from dev.wire_records import BABY_ID, create_achievement, create_baby, create_settings, create_trial
from tests.sync_client import EMPTY_PAGE, summarize_error

BUILDERS = {"babies": create_baby, "trials": create_trial, "achievements": create_achievement}

for_each_text_field = pytest.mark.parametrize(
    ("collection", "field", "max_length"),
    [
        ("babies", "name", 40),
        ("babies", "avatar", 16),
        ("trials", "foodId", 64),
        ("trials", "notes", 500),
        ("trials", "reactionNotes", 500),
        ("trials", "dishName", 60),
        ("achievements", "id", 64),
    ],
)


@for_each_text_field
def test_text_length_counts_code_points(client, collection, field, max_length):
    record = BUILDERS[collection](**{field: "🥕" * max_length})

    client.push(**{collection: [record]})

    assert client.pull()[collection] == [record]


@for_each_text_field
def test_text_over_its_length_gets_422(client, collection, field, max_length):
    record = BUILDERS[collection](**{field: "a" * (max_length + 1)})

    response = client.send_push(**{collection: [record]})

    assert summarize_error(response) == (422, [f"{collection}.0.{field}"])


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", "00000000-0000-0000-0000-000000000000"),
        ("id", "ffffffff-ffff-ffff-ffff-ffffffffffff"),
        ("foodId", "not in the atlas"),
        ("date", "0001-01-01"),
        ("date", "9999-12-31"),
        ("trialNumber", 99),
        ("notes", ""),
        ("notes", "\x01\uffff\u2028"),
        ("updatedAt", "0001-01-01T00:00:00.000Z"),
        ("updatedAt", "1970-01-01T00:00:00.000Z"),
        ("updatedAt", "2101-01-01T00:00:00.001Z"),
    ],
)
def test_boundary_value_is_returned_unchanged(client, field, value):
    client.push(trials=[create_trial(**{field: value})])

    assert client.pull()["trials"][0][field] == value


@pytest.mark.parametrize(
    ("collection", "field", "value"),
    [
        ("babies", "id", BABY_ID.upper()),
        ("babies", "id", f"{BABY_ID}\n"),
        ("babies", "name", ""),
        ("babies", "name", None),
        ("babies", "name", "a\x00b"),
        ("babies", "birthDate", "2025-02-29"),
        ("babies", "birthDate", "20250814"),
        ("babies", "deleted", "true"),
        ("trials", "foodId", ""),
        ("trials", "trialNumber", 0),
        ("trials", "trialNumber", 100),
        ("trials", "trialNumber", 1.5),
        ("trials", "trialNumber", True),
        ("trials", "amount", "huge"),
        ("trials", "preference", ["liked"]),
        ("trials", "possibleReaction", 0),
        ("trials", "notes", "\ud83e"),
        ("trials", "updatedAt", 0),
        ("trials", "updatedAt", "2026-03-09T00:00:00"),
        ("trials", "reactionUpdatedAt", "0001-01-01T00:00:00+01:00"),
        ("achievements", "babyId", None),
    ],
)
def test_invalid_value_gets_422_that_names_the_field(client, collection, field, value):
    response = client.send_push(**{collection: [BUILDERS[collection](**{field: value})]})

    assert summarize_error(response) == (422, [f"{collection}.0.{field}"])


@pytest.mark.parametrize(
    ("collections", "expected_field"),
    [
        ({"babies": None}, "babies"),
        ({"trials": {}}, "trials"),
        ({"trials": [None]}, "trials.0"),
        ({"trials": [1]}, "trials.0"),
        ({"settings": []}, "settings"),
        ({"settings": create_settings(themeId="a" * 65)}, "settings.themeId"),
    ],
)
def test_invalid_collection_gets_422(client, collections, expected_field):
    assert summarize_error(client.send_push(**collections)) == (422, [expected_field])


def test_absent_optional_fields_are_returned_as_null(client):
    trial = create_trial()

    client.push(trials=[{field: value for field, value in trial.items() if value is not None}])

    assert client.pull()["trials"] == [trial]


def test_unknown_fields_are_not_stored(client):
    client.push(settings=create_settings(activeBabyId=BABY_ID), appVersion=2)

    assert client.pull()["settings"] == create_settings()


def test_timestamp_is_normalized_to_utc_milliseconds(client):
    client.push(trials=[create_trial(updatedAt="2026-03-09T05:45:00.123999+05:45")])

    assert client.pull()["trials"][0]["updatedAt"] == "2026-03-09T00:00:00.123Z"


def test_difference_below_one_millisecond_is_a_tie(client):
    baby = create_baby(updatedAt="2026-03-09T00:00:00.000Z")
    client.push(babies=[baby])

    client.push(babies=[create_baby(name="Noor", updatedAt="2026-03-09T00:00:00.000999Z")])

    assert client.pull()["babies"] == [baby]


def test_push_with_one_invalid_record_stores_nothing(client):
    client.send_push(babies=[create_baby()], trials=[create_trial(), create_trial(amount="huge")])

    assert client.pull() == EMPTY_PAGE


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b'{"babies": [', id="truncated"),
        pytest.param(b'{"babies": "\xff"}', id="invalid UTF-8"),
        pytest.param(b"[" * 500_000 + b"]" * 500_000, id="deep nesting"),
        pytest.param(b"1" * 10_000, id="long integer"),
    ],
)
def test_unparsable_body_gets_400(client, body):
    response = client.send("POST", "/sync/push", data=body, content_type="application/json")

    assert summarize_error(response) == (400, ["body"])


@pytest.mark.parametrize("body", [b"null", b"[]", b"1"])
def test_body_that_is_not_an_object_gets_422(client, body):
    response = client.send("POST", "/sync/push", data=body, content_type="application/json")

    assert summarize_error(response) == (422, ["body"])
