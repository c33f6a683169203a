from itertools import permutations

import pytest

from dev.wire_records import create_timestamp, create_trial, edit_record

TRIAL = create_trial()
REACTION = {
    "possibleReaction": True,
    "reactionNotes": "Hives",
    "reactionUpdatedAt": create_timestamp(1),
}
FLAGGED_TRIAL = edit_record(TRIAL, 1, **REACTION)
CLEARED_TRIAL = edit_record(TRIAL, 2, reactionUpdatedAt=create_timestamp(2))
STALE_EDIT = edit_record(TRIAL, 3, amount="large")


@pytest.mark.parametrize("versions", list(permutations([FLAGGED_TRIAL, STALE_EDIT])))
def test_stale_edit_keeps_the_reaction_in_either_order(client, versions):
    for version in versions:
        client.push(trials=[version])

    assert client.pull()["trials"] == [{**STALE_EDIT, **REACTION}]


def test_stale_edit_in_the_same_push_keeps_the_reaction(client):
    client.push(trials=[FLAGGED_TRIAL, STALE_EDIT])

    assert client.pull()["trials"] == [{**STALE_EDIT, **REACTION}]


@pytest.mark.parametrize("versions", list(permutations([FLAGGED_TRIAL, CLEARED_TRIAL, STALE_EDIT])))
def test_newest_reaction_change_wins_in_any_order(client, versions):
    for version in versions:
        client.push(trials=[version])

    assert client.pull()["trials"] == [{**STALE_EDIT, "reactionUpdatedAt": create_timestamp(2)}]


def test_reaction_from_an_older_version_reaches_an_existing_cursor(client):
    client.push(trials=[STALE_EDIT])
    cursor = client.pull()["cursor"]

    client.push(trials=[FLAGGED_TRIAL])

    assert client.pull(cursor)["trials"] == [{**STALE_EDIT, **REACTION}]


def test_reaction_is_merged_when_updated_at_ties(client):
    client.push(trials=[edit_record(TRIAL, 1, amount="large")])

    client.push(trials=[FLAGGED_TRIAL])

    assert client.pull()["trials"] == [{**FLAGGED_TRIAL, "amount": "large"}]


@pytest.mark.parametrize("reaction_updated_at", [None, create_timestamp(1)])
@pytest.mark.parametrize("offsets_ms", [(1, 2), (2, 1)])
def test_tie_in_reaction_updated_at_follows_updated_at(client, reaction_updated_at, offsets_ms):
    trial = create_trial(reactionUpdatedAt=reaction_updated_at)

    for offset_ms in offsets_ms:
        client.push(trials=[edit_record(trial, offset_ms, reactionNotes=f"Version {offset_ms}")])

    assert client.pull()["trials"][0]["reactionNotes"] == "Version 2"


def test_newer_reaction_does_not_restore_a_deleted_trial(client):
    client.push(trials=[edit_record(TRIAL, 2, deleted=True)])
    expected = client.pull()

    client.push(trials=[{**FLAGGED_TRIAL, "reactionUpdatedAt": create_timestamp(3)}])

    assert client.pull() == expected


def test_newer_deletion_removes_a_flagged_trial(client):
    client.push(trials=[FLAGGED_TRIAL])

    client.push(trials=[edit_record(TRIAL, 2, deleted=True)])

    assert client.pull()["trials"] == []


def test_older_deletion_does_not_change_the_reaction(client):
    expected = edit_record(FLAGGED_TRIAL, 3)
    client.push(trials=[expected])

    client.push(trials=[{**CLEARED_TRIAL, "deleted": True}])

    assert client.pull()["trials"] == [expected]
