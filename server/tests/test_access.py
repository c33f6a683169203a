import hashlib

import pytest

from dev.wire_records import (
    BABY_ID,
    create_achievement,
    create_baby,
    create_settings,
    create_trial,
    edit_record,
)
from tests.sync_client import EMPTY_PAGE, SyncClient, summarize_error

TRIAL = create_trial()
DELETED_TRIAL = create_trial(deleted=True)


def push_every_record_type(client, offset_ms):
    client.push(
        babies=[edit_record(create_baby(), offset_ms)],
        trials=[edit_record(TRIAL, offset_ms), edit_record(DELETED_TRIAL, offset_ms)],
        achievements=[edit_record(create_achievement(), offset_ms)],
        settings=edit_record(create_settings(), offset_ms),
    )


@pytest.fixture
def other_client(app):
    return SyncClient(app)


def test_every_route_except_health_requires_an_install_id(app):
    unguarded_paths = {
        rule.rule
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"OPTIONS"}
        if app.test_client().open(rule.rule, method=method).status_code != 401
    }

    assert unguarded_paths == {"/health"}


@pytest.mark.parametrize("install_id", ["", "undefined", BABY_ID.replace("-", ""), f"{BABY_ID}0"])
def test_malformed_install_id_gets_401(client, install_id):
    client.install_id = install_id

    assert summarize_error(client.send_pull()) == (401, ["X-Install-Id"])


def test_install_id_is_case_insensitive(client):
    client.push(trials=[TRIAL])

    client.install_id = client.install_id.upper()

    assert client.pull()["trials"] == [TRIAL]


def test_database_holds_only_the_sha256_of_the_install_id(client, dump_database):
    client.push(trials=[TRIAL])

    dump = dump_database()

    assert hashlib.sha256(client.install_id.encode()).hexdigest() in dump
    assert client.install_id not in dump


def test_install_cannot_read_the_records_of_another(client, other_client):
    push_every_record_type(client, 0)
    other_client.push()

    assert other_client.pull() == EMPTY_PAGE


def test_install_cannot_overwrite_the_same_ids_of_another(client, other_client):
    push_every_record_type(client, 0)
    expected = client.pull()

    push_every_record_type(other_client, 1)
    push_every_record_type(other_client, 2)

    assert client.pull() == expected


def test_newer_versions_in_another_install_do_not_block_a_push(client, other_client):
    other_client.push(babies=[create_baby(deleted=True)], trials=[edit_record(TRIAL, 1)])

    client.push(trials=[TRIAL])

    assert client.pull()["trials"] == [TRIAL]


def test_baby_deletion_does_not_cascade_into_another_install(client, other_client):
    push_every_record_type(client, 0)
    expected = client.pull()

    other_client.push(babies=[edit_record(create_baby(), 1, deleted=True)])

    assert client.pull() == expected


def test_deleting_a_cloud_copy_keeps_other_installs(client, other_client):
    push_every_record_type(client, 0)
    expected = client.pull()

    assert other_client.send_delete().status_code == 204
    assert client.pull() == expected


def test_deleting_a_cloud_copy_leaves_only_the_install_row(client, dump_database):
    push_every_record_type(client, 0)

    client.send_delete()

    assert dump_database().count(hashlib.sha256(client.install_id.encode()).hexdigest()) == 1


def test_revoked_install_gets_403(client):
    client.push(trials=[TRIAL])

    client.send_delete()

    assert summarize_error(client.send_push(trials=[TRIAL])) == (403, ["X-Install-Id"])
    assert summarize_error(client.send_pull()) == (403, ["X-Install-Id"])


def test_delete_revokes_an_install_that_never_pushed(client):
    client.send_delete()

    assert client.send_push().status_code == 403


def test_repeated_delete_gets_204(client):
    client.send_delete()

    response = client.send_delete()

    assert (response.status_code, response.data) == (204, b"")


def test_pull_is_not_cacheable(client):
    assert client.send_pull().headers["Cache-Control"] == "no-store"


def test_cross_origin_requests_are_not_allowed(client):
    response = client.send("GET", "/sync/pull", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers
