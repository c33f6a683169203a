from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlalchemy import event

from dev.wire_records import (
    create_baby,
    create_settings,
    create_timestamp,
    create_trial,
    create_trials,
    edit_record,
)


@pytest.fixture
def executor():
    with ThreadPoolExecutor(max_workers=8) as executor:
        yield executor


def get_record_ids(bodies):
    return sorted(record["id"] for body in bodies for record in body["babies"] + body["trials"])


def test_pulls_during_concurrent_pushes_return_each_record_once(client, executor):
    pushes = [
        {"babies": [create_baby(id=str(uuid4()))], "trials": create_trials(trial_count)}
        for trial_count in [1, 40] * 24
    ]

    futures = [executor.submit(client.push, **collections) for collections in pushes]
    pages = [client.pull()]
    while not all(future.done() for future in futures):
        pages.append(client.pull(pages[-1]["cursor"]))
    pages += client.pull_pages(pages[-1]["cursor"])

    assert get_record_ids(pages) == get_record_ids(pushes)


def test_push_that_commits_between_the_queries_of_a_pull_is_not_skipped(client, engine, executor):
    collections = {"babies": [create_baby()], "trials": [create_trial()]}
    client.push(settings=create_settings())

    def push_after_babies_query(connection, cursor, statement, *args):
        if "ORDER BY babies.stored_at" in statement:
            executor.submit(client.push, **collections).result()

    event.listen(engine, "after_cursor_execute", push_after_babies_query)
    try:
        first_page = client.pull()
    finally:
        event.remove(engine, "after_cursor_execute", push_after_babies_query)
    second_page = client.pull(first_page["cursor"])

    assert get_record_ids([first_page, second_page]) == get_record_ids([collections])


def test_concurrent_edits_keep_the_newest_version_and_the_reaction(client, executor):
    trial = create_trial()
    reaction = {"possibleReaction": True, "reactionUpdatedAt": create_timestamp(4)}
    versions = [edit_record(trial, offset_ms) for offset_ms in range(16)]
    versions[4].update(reaction)

    list(executor.map(lambda version: client.push(trials=[version]), versions))

    assert client.pull()["trials"] == [{**versions[-1], **reaction}]


def test_concurrent_pushes_cannot_exceed_a_limit(client, executor):
    batches = [[create_baby(id=str(uuid4())) for _ in range(10)] for _ in range(8)]

    responses = executor.map(lambda babies: client.send_push(babies=babies), batches)

    assert sorted(response.status_code for response in responses) == [200] * 5 + [413] * 3


def test_pushes_racing_with_a_delete_leave_no_record(client, executor, dump_database):
    marker = uuid4().hex
    futures = [
        executor.submit(client.send_push, trials=create_trials(20, notes=marker)) for _ in range(24)
    ]
    futures[0].result()

    assert client.send_delete().status_code == 204
    assert {future.result().status_code for future in futures} <= {200, 403}
    assert marker not in dump_database()
