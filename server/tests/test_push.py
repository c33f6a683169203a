import pytest

from dev.wire_records import (
    OTHER_BABY_ID,
    create_achievement,
    create_baby,
    create_settings,
    create_timestamp,
    create_trial,
    edit_record,
)
from tests.sync_client import EMPTY_PAGE

for_each_collection = pytest.mark.parametrize(
    ("collection", "record", "changes"),
    [
        ("babies", create_baby(), {"name": "Noor"}),
        ("trials", create_trial(), {"amount": "large"}),
        ("achievements", create_achievement(), {"unlockedAt": create_timestamp(9)}),
    ],
)


def test_returns_every_field_as_pushed(client):
    records = {
        "babies": [create_baby(name="美娜", avatar="👶🏽")],
        "trials": [
            create_trial(
                possibleReaction=True,
                reactionNotes="Rash on the chin",
                reactionUpdatedAt=create_timestamp(7),
                notes=' 100% of it\'s\n"gone" \\ %(name)s ',
                dishName="Purée",
            )
        ],
        "achievements": [create_achievement()],
        "settings": create_settings(),
    }

    assert client.push(**records) == {"receivedCount": 4}
    page = client.pull()
    assert {name: page[name] for name in records} == records


def test_accepts_an_empty_push(client):
    assert client.push() == {"receivedCount": 0}
    assert client.pull() == EMPTY_PAGE


@for_each_collection
def test_newer_version_replaces_the_stored_one(client, collection, record, changes):
    newer = edit_record(record, 1, **changes)
    client.push(**{collection: [record]})

    client.push(**{collection: [newer]})

    assert client.pull()[collection] == [newer]


@for_each_collection
@pytest.mark.parametrize("offset_ms", [-1, 0])
def test_older_or_tied_version_changes_nothing(client, collection, record, changes, offset_ms):
    client.push(**{collection: [record]})
    expected = client.pull()

    client.push(**{collection: [edit_record(record, offset_ms, **changes)]})

    assert client.pull() == expected


@pytest.mark.parametrize(("offset_ms", "expected"), [(-1, "peach"), (0, "peach"), (1, "mint")])
def test_settings_change_only_when_strictly_newer(client, offset_ms, expected):
    settings = create_settings(themeId="peach")
    client.push(settings=settings)

    client.push(settings=edit_record(settings, offset_ms, themeId="mint"))

    assert client.pull()["settings"]["themeId"] == expected


def test_repeated_push_changes_nothing(client):
    records = {
        "babies": [create_baby(), create_baby(id=OTHER_BABY_ID, deleted=True)],
        "trials": [create_trial(), create_trial(deleted=True), create_trial(babyId=OTHER_BABY_ID)],
        "achievements": [create_achievement()],
        "settings": create_settings(),
    }
    client.push(**records)
    expected = client.pull()

    assert client.push(**records) == {"receivedCount": 7}
    assert client.pull() == expected


@pytest.mark.parametrize("offsets_ms", [(1, 2), (2, 1), (2, 2)])
def test_newest_of_duplicate_keys_in_one_push_wins(client, offsets_ms):
    trial = create_trial()

    client.push(trials=[edit_record(trial, offset_ms) for offset_ms in offsets_ms])

    assert client.pull()["trials"] == [edit_record(trial, 2)]


def test_trial_moves_to_another_baby(client):
    trial = create_trial()
    moved = edit_record(trial, 1, babyId=OTHER_BABY_ID)
    client.push(trials=[trial])

    client.push(trials=[moved])

    assert client.pull()["trials"] == [moved]


def test_each_baby_has_its_own_achievement(client):
    first = create_achievement()
    second = edit_record(first, 1, babyId=OTHER_BABY_ID)

    client.push(achievements=[first])
    client.push(achievements=[second])

    assert client.pull()["achievements"] == [first, second]


def test_editing_an_achievement_keeps_the_same_achievement_of_another_baby(client):
    first = create_achievement()
    second = create_achievement(babyId=OTHER_BABY_ID)
    client.push(achievements=[first, second])

    client.push(achievements=[edit_record(second, 1)])

    assert client.pull()["achievements"] == [first, edit_record(second, 1)]
