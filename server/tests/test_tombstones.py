from uuid import uuid4

import pytest

from dev.wire_records import (
    BABY_ID,
    OTHER_BABY_ID,
    create_achievement,
    create_baby,
    create_trial,
    edit_record,
)

DELETED_BABY = edit_record(create_baby(), 5, deleted=True)

for_each_record_type = pytest.mark.parametrize(
    ("collection", "record_type", "record"),
    [
        ("babies", "baby", create_baby()),
        ("trials", "trial", create_trial()),
        ("achievements", "achievement", create_achievement()),
    ],
)


def create_tombstone(record_type, record):
    return {
        "recordType": record_type,
        "id": record["id"],
        "babyId": record.get("babyId", record["id"]),
        "updatedAt": record["updatedAt"],
    }


@for_each_record_type
def test_deletion_leaves_only_a_tombstone(client, collection, record_type, record):
    deletion = edit_record(record, 1, deleted=True)
    client.push(**{collection: [record]})

    client.push(**{collection: [deletion]})

    page = client.pull()
    assert page[collection] == []
    assert page["tombstones"] == [create_tombstone(record_type, deletion)]


@for_each_record_type
def test_tied_deletion_keeps_the_record(client, collection, record_type, record):
    client.push(**{collection: [record]})

    client.push(**{collection: [{**record, "deleted": True}]})

    page = client.pull()
    assert page[collection] == [record]
    assert page["tombstones"] == []


@for_each_record_type
def test_tied_record_keeps_the_tombstone(client, collection, record_type, record):
    client.push(**{collection: [{**record, "deleted": True}]})

    client.push(**{collection: [record]})

    page = client.pull()
    assert page[collection] == []
    assert page["tombstones"] == [create_tombstone(record_type, record)]


@for_each_record_type
def test_newer_record_replaces_its_tombstone(client, collection, record_type, record):
    restored = edit_record(record, 1)
    client.push(**{collection: [{**record, "deleted": True}]})

    client.push(**{collection: [restored]})

    page = client.pull()
    assert page[collection] == [restored]
    assert page["tombstones"] == []


def test_tombstone_does_not_affect_another_record_type_with_the_same_id(client):
    deleted_trial = edit_record(create_trial(id=BABY_ID), 1, deleted=True)
    client.push(trials=[deleted_trial])

    client.push(babies=[create_baby()], achievements=[create_achievement()])

    page = client.pull()
    assert page["babies"] == [create_baby()]
    assert page["tombstones"] == [create_tombstone("trial", deleted_trial)]


def test_baby_deletion_cascades_with_each_records_own_updated_at(client):
    trial = edit_record(create_trial(), 9)
    achievement = edit_record(create_achievement(), 2)
    client.push(babies=[create_baby()], trials=[trial], achievements=[achievement])
    cursor = client.pull()["cursor"]

    client.push(babies=[DELETED_BABY])

    assert client.pull(cursor)["tombstones"] == [
        create_tombstone("baby", DELETED_BABY),
        create_tombstone("trial", trial),
        create_tombstone("achievement", achievement),
    ]


def test_baby_deletion_leaves_no_name_or_note_in_the_database(client, dump_database):
    marker = uuid4().hex
    baby = create_baby(name=marker)
    trial = create_trial(notes=marker, reactionNotes=marker, dishName=marker)
    client.push(babies=[baby], trials=[trial])
    assert marker in dump_database()

    client.push(babies=[edit_record(baby, 1, deleted=True)])

    assert marker not in dump_database()


def test_baby_deletion_keeps_the_records_of_other_babies(client):
    trial = create_trial(babyId=OTHER_BABY_ID)
    achievement = create_achievement(babyId=OTHER_BABY_ID)
    client.push(trials=[trial, create_trial()], achievements=[achievement, create_achievement()])

    client.push(babies=[DELETED_BABY])

    page = client.pull()
    assert page["trials"] == [trial]
    assert page["achievements"] == [achievement]


def test_records_pushed_for_a_deleted_baby_become_tombstones(client):
    trial = edit_record(create_trial(), 9)
    achievement = edit_record(create_achievement(), 9)
    client.push(babies=[DELETED_BABY])
    cursor = client.pull()["cursor"]

    client.push(trials=[trial], achievements=[achievement])

    page = client.pull(cursor)
    assert page["trials"] == page["achievements"] == []
    assert page["tombstones"] == [
        create_tombstone("trial", trial),
        create_tombstone("achievement", achievement),
    ]


def test_stale_baby_deletion_does_not_cascade(client):
    trial = create_trial()
    client.push(babies=[edit_record(create_baby(), 6)], trials=[trial])

    client.push(babies=[DELETED_BABY])

    assert client.pull()["trials"] == [trial]


def test_baby_edited_after_its_deletion_is_restored_without_trials(client):
    edited_baby = edit_record(create_baby(), 6)
    client.push(babies=[DELETED_BABY], trials=[create_trial()])

    client.push(babies=[edited_baby])

    page = client.pull()
    assert page["babies"] == [edited_baby]
    assert page["trials"] == []


def test_one_push_restores_a_baby_and_its_trial(client):
    trial = create_trial()
    client.push(babies=[DELETED_BABY], trials=[trial])

    client.push(babies=[edit_record(create_baby(), 6)], trials=[edit_record(trial, 6)])

    page = client.pull()
    assert page["trials"] == [edit_record(trial, 6)]
    assert page["tombstones"] == []


def test_trial_moved_in_the_push_that_deletes_its_baby_is_kept(client):
    trial = create_trial()
    moved = edit_record(trial, 1, babyId=OTHER_BABY_ID)
    client.push(trials=[trial])

    client.push(babies=[DELETED_BABY], trials=[moved])

    assert client.pull()["trials"] == [moved]


def test_trial_moved_after_the_cascade_replaces_its_tombstone(client):
    trial = create_trial()
    moved = edit_record(trial, 1, babyId=OTHER_BABY_ID)
    client.push(babies=[DELETED_BABY], trials=[trial])

    client.push(trials=[moved])

    page = client.pull()
    assert page["trials"] == [moved]
    assert page["tombstones"] == [create_tombstone("baby", DELETED_BABY)]
