"""Reads and writes of the record tables. A write takes a locked install and updates its counts."""

import datetime as dt
import json
from collections.abc import Collection, Iterable
from dataclasses import fields
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Interval,
    Result,
    delete,
    func,
    insert,
    literal,
    select,
)
from sqlalchemy.orm import Session

from three_spoons.models import (
    EPOCH,
    AchievementRow,
    Install,
    RecordRow,
    TombstoneRow,
    TrialRow,
)
from three_spoons.records import (
    Achievement,
    Baby,
    Record,
    RecordKey,
    RecordType,
    Settings,
    StoredRecord,
    Tombstone,
    Trial,
)
from three_spoons.sync import statements
from three_spoons.sync.installs import STORED_AT_STEP, adjust_counts, allocate_stored_at


def find_by_keys(
    session: Session, install: Install, keys: set[RecordKey]
) -> dict[RecordKey, StoredRecord]:
    """Return the live record or tombstone of each key that has one."""
    candidates: list[StoredRecord] = []
    parameters = {"install_hash": install.install_hash}
    for record_class, ids in (
        (Baby, _get_ids(keys, RecordType.BABY)),
        (Trial, _get_ids(keys, RecordType.TRIAL)),
        (Achievement, _get_ids(keys, RecordType.ACHIEVEMENT)),
        (Tombstone, [key.id for key in keys if key.id]),
    ):
        if ids:
            rows = session.execute(
                statements.build_ids_query(record_class), {**parameters, "ids": ids}
            )
            candidates += _convert_rows(record_class, rows)
    if RecordKey(RecordType.SETTINGS) in keys:
        rows = session.execute(statements.build_install_query(Settings), parameters)
        candidates += _convert_rows(Settings, rows)
    # An id is not a whole key: it also matches the same achievement of another baby.
    return {stored.record.key: stored for stored in candidates if stored.record.key in keys}


def find_stored_after(
    session: Session, install: Install, since: dt.datetime, limit: int
) -> list[StoredRecord]:
    """Return the first `limit` records of any type after `since`, in `stored_at` order."""
    candidates: list[StoredRecord] = []
    parameters = {"install_hash": install.install_hash, "since": since, "limit": limit}
    for record_class in statements.MODEL_BY_RECORD_CLASS:
        rows = session.execute(statements.build_stored_after_query(record_class), parameters)
        candidates += _convert_rows(record_class, rows)
    return sorted(candidates, key=lambda stored: stored.stored_at)[:limit]


def find_deleted_baby_ids(session: Session, install: Install, baby_ids: set[str]) -> set[str]:
    """Return the members of `baby_ids` that have a tombstone."""
    query = select(TombstoneRow.id).where(
        statements.match_install(TombstoneRow),
        statements.match_any(TombstoneRow.__table__.c.id, "ids"),
        TombstoneRow.record_type == RecordType.BABY,
    )
    return set(
        session.scalars(query, {"install_hash": install.install_hash, "ids": list(baby_ids)})
    )


def insert_records(session: Session, install: Install, records: Collection[Record]) -> None:
    """Insert `records`, each with a new `stored_at`, in one statement per table."""
    for record_class, model in statements.MODEL_BY_RECORD_CLASS.items():
        rows = [
            {**vars(record), "stored_at": allocate_stored_at(install)}
            for record in records
            if isinstance(record, record_class)
        ]
        if rows:
            parameters = {
                "install_hash": install.install_hash,
                "rows": json.dumps(rows, default=lambda value: value.isoformat()),
            }
            session.connection().execute(
                statements.build_insert_statement(record_class), parameters
            )
            adjust_counts(install, model, len(rows))


def delete_records(session: Session, install: Install, records: Collection[StoredRecord]) -> None:
    """Delete the rows of `records`, in one statement per table."""
    for record_class, model in statements.MODEL_BY_RECORD_CLASS.items():
        rows = [stored for stored in records if isinstance(stored.record, record_class)]
        if rows:
            parameters = {
                "install_hash": install.install_hash,
                "ids": [row.record.key.id for row in rows],
                "timestamps": [row.stored_at for row in rows],
            }
            session.connection().execute(
                statements.build_delete_statement(record_class), parameters
            )
            adjust_counts(install, model, -len(rows))


def delete_all_records(session: Session, install: Install) -> None:
    for model in statements.MODEL_BY_RECORD_CLASS.values():
        session.execute(delete(model).where(_match_all_rows(model, install)))
    install.live_baby_count = install.live_trial_count = install.row_count = 0


def replace_with_tombstones(
    session: Session,
    install: Install,
    model: type[TrialRow | AchievementRow],
    record_type: RecordType,
    baby_ids: set[str],
) -> None:
    """Replace the `model` rows of `baby_ids` with tombstones that keep each row's `updated_at`.

    The rows are moved by one statement inside PostgreSQL, because a baby can have 50,000 trials.
    """
    deleted = (
        delete(model)
        .where(_match_all_rows(model, install), model.baby_id.in_(baby_ids))
        .returning(model.install_hash, model.id, model.baby_id, model.updated_at)
        .cte()
    )
    stored_at_offset = literal(STORED_AT_STEP, Interval).op("*")(func.row_number().over())
    tombstones = select(
        *deleted.c,
        literal(record_type, TombstoneRow.record_type.type),
        literal(allocate_stored_at(install)) + stored_at_offset,
    )
    timestamps = session.scalars(
        insert(TombstoneRow)
        .from_select([*deleted.c.keys(), "record_type", "stored_at"], tombstones)
        .returning(TombstoneRow.stored_at)
    ).all()
    install.last_stored_at = max(timestamps, default=install.last_stored_at)
    adjust_counts(install, model, -len(timestamps))
    adjust_counts(install, TombstoneRow, len(timestamps))


def _get_ids(keys: Iterable[RecordKey], record_type: RecordType) -> list[str]:
    return [key.id for key in keys if key.id and key.record_type == record_type]


def _match_all_rows(model: type[RecordRow], install: Install) -> ColumnElement[bool]:
    """Match every row of `install`. The `stored_at` bound makes the partial index usable."""
    return (model.install_hash == install.install_hash) & (model.stored_at > EPOCH)


def _convert_rows(record_class: type[Record], rows: Result[*tuple[Any, ...]]) -> list[StoredRecord]:
    field_names = [field.name for field in fields(record_class)]
    return [
        StoredRecord(record_class(**dict(zip(field_names, values, strict=True))), stored_at)
        for stored_at, *values in rows.all()
    ]
