from dataclasses import replace

import pytest
from sqlalchemy import event, text
from sqlalchemy.engine.interfaces import ExecuteStyle

from dev.databases import migrate_database, reserve_empty_database
from dev.wire_records import OTHER_BABY_ID, create_baby, create_trial, create_trials, edit_record
from tests.sync_client import SyncClient
from three_spoons import create_app, limits
from three_spoons.database import db

BATCH_SIZE = 50
COPY_TRIALS_STATEMENT = """
    INSERT INTO trials (id, stored_at, install_hash, baby_id, food_id, date, trial_number,
        amount, preference, possible_reaction, created_at, updated_at, notes)
    SELECT gen_random_uuid(), stored_at - copy_index * interval '1 hour', install_hash, baby_id,
        food_id, date, trial_number, amount, preference, possible_reaction, created_at, updated_at,
        repeat('a', 500)
    FROM trials, generate_series(1, 199) AS copy_index
    WHERE food_id = 'template'
"""
ROWS_READ_QUERY = (
    "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = 'trials'"
)


@pytest.fixture(scope="module", params=["absent", "stale", "current"])
def large_install(request, config):
    """Yield a client with 20,000 trials and its engine, for each state of the table statistics."""
    with reserve_empty_database("_test_query_cost") as url:
        app = create_app(replace(config, database_url=url))
        migrate_database(app)
        with app.app_context():
            engine = db.engine
        execute_sql(engine, "ALTER TABLE trials SET (autovacuum_enabled = off)")
        SyncClient(app).push(trials=create_trials(500))
        if request.param == "stale":
            execute_sql(engine, "ANALYZE trials")
        client = SyncClient(app)
        client.push(trials=create_trials(100, foodId="template"))
        execute_sql(engine, COPY_TRIALS_STATEMENT)
        if request.param == "current":
            execute_sql(engine, "ANALYZE trials")
        yield client, engine
        engine.dispose()


def execute_sql(engine, statement):
    with engine.begin() as connection:
        connection.execute(text(statement))


def count_trial_rows_read(engine, send_request):
    """Return the number of rows that the transaction of `send_request` reads from `trials`."""
    totals = []

    def read_total(connection):
        with connection.connection.cursor() as cursor:
            cursor.execute(ROWS_READ_QUERY)
            totals.append(cursor.fetchone()[0])

    def read_initial_total(connection, *args):
        if not totals:
            read_total(connection)

    event.listen(engine, "before_cursor_execute", read_initial_total)
    event.listen(engine, "commit", read_total)
    try:
        send_request()
    finally:
        event.remove(engine, "before_cursor_execute", read_initial_total)
        event.remove(engine, "commit", read_total)
    initial_total, final_total = totals
    return final_total - initial_total


def test_pull_reads_only_the_rows_of_its_page(large_install, monkeypatch):
    client, engine = large_install
    monkeypatch.setattr(limits, "MAX_PAGE_RECORDS", BATCH_SIZE)

    assert BATCH_SIZE <= count_trial_rows_read(engine, client.pull) < 2 * BATCH_SIZE


def test_push_reads_only_the_rows_that_it_replaces(large_install):
    client, engine = large_install
    edits = [edit_record(trial, 1) for trial in client.pull()["trials"][:BATCH_SIZE]]

    row_count = count_trial_rows_read(engine, lambda: client.push(trials=edits))

    assert BATCH_SIZE <= row_count < 3 * BATCH_SIZE


def test_trial_deletion_for_a_deleted_baby_does_not_repeat_the_cascade(large_install):
    client, engine = large_install
    client.push(babies=[create_baby(id=OTHER_BABY_ID, deleted=True)])
    deletion = create_trial(babyId=OTHER_BABY_ID, deleted=True)

    assert count_trial_rows_read(engine, lambda: client.push(trials=[deletion])) == 0


def count_push_statements(engine, client, trials):
    counts = []

    def count_statement(connection, cursor, statement, parameters, context, executemany):
        # psycopg2 runs an executemany() as one statement per parameter set.
        counts.append(len(parameters) if context.execute_style is ExecuteStyle.EXECUTEMANY else 1)

    event.listen(engine, "before_cursor_execute", count_statement)
    try:
        client.push(trials=trials)
    finally:
        event.remove(engine, "before_cursor_execute", count_statement)
    return sum(counts)


def test_statement_count_is_the_same_for_500_trials_as_for_3(app, engine):
    def count_for_insert_update_and_delete(trial_count):
        client = SyncClient(app)
        trials = [create_trial(notes="Note" if index % 2 else None) for index in range(trial_count)]
        edits = [edit_record(trial, 1) for trial in trials]
        deletions = [edit_record(trial, 2, deleted=True) for trial in trials]
        return [count_push_statements(engine, client, push) for push in (trials, edits, deletions)]

    expected = count_for_insert_update_and_delete(3)

    assert min(expected) > 0
    assert count_for_insert_update_and_delete(500) == expected


def test_every_key_and_index_starts_with_the_install():
    tables = db.metadata.tables.values()
    keys = [key for table in tables for key in (table.primary_key, *table.indexes)]

    assert {key.columns[0].name for key in keys} == {"install_hash"}
