"""SQL for the record tables. Functions that write take a locked install and update its counts."""

import datetime as dt
from collections.abc import Collection, Iterable
from dataclasses import fields
from typing import Any

from sqlalchemy import Interval, Select, delete, func, insert, literal, select
from sqlalchemy.orm import Session

from three_spoons.models import (
    AchievementRow,
    BabyRow,
    Install,
    RecordRow,
    SettingsRow,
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
from three_spoons.sync.installs import STORED_AT_STEP, adjust_counts, allocate_stored_at

MODEL_BY_RECORD_CLASS: dict[type[Record], type[RecordRow]] = {
    Baby: BabyRow,
    Trial: TrialRow,
    Achievement: AchievementRow,
    Settings: SettingsRow,
    Tombstone: TombstoneRow,
}


def find_by_keys(
    session: Session, install: Install, keys: set[RecordKey]
) -> dict[RecordKey, StoredRecord]:
    """Return the live record or tombstone of each key that has one."""
    candidates: list[StoredRecord] = []
    for record_class, id_column, ids in (
        (Baby, BabyRow.id, _get_ids(keys, RecordType.BABY)),
        (Trial, TrialRow.id, _get_ids(keys, RecordType.TRIAL)),
        (Achievement, AchievementRow.id, _get_ids(keys, RecordType.ACHIEVEMENT)),
        (Tombstone, TombstoneRow.id, {key.id for key in keys if key.id}),
    ):
        if ids:
            query = _select_records(install, record_class).where(id_column.in_(ids))
            candidates += _fetch_records(session, record_class, query)
    if RecordKey(RecordType.SETTINGS) in keys:
        candidates += _fetch_records(session, Settings, _select_records(install, Settings))
    # An id is not a whole key: it also matches the same achievement of another baby.
    return {stored.record.key: stored for stored in candidates if stored.record.key in keys}


def find_stored_after(
    session: Session, install: Install, since: dt.datetime, limit: int
) -> list[StoredRecord]:
    """Return the first `limit` records of any type after `since`, in `stored_at` order."""
    candidates: list[StoredRecord] = []
    for record_class, model in MODEL_BY_RECORD_CLASS.items():
        query = (
            _select_records(install, record_class)
            .where(model.stored_at > since)
            .order_by(model.stored_at)
            .limit(limit)
        )
        candidates += _fetch_records(session, record_class, query)
    return sorted(candidates, key=lambda stored: stored.stored_at)[:limit]


def find_deleted_baby_ids(session: Session, install: Install, baby_ids: set[str]) -> set[str]:
    """Return the members of `baby_ids` that have a tombstone."""
    query = select(TombstoneRow.id).where(
        TombstoneRow.install_hash == install.install_hash,
        TombstoneRow.id.in_(baby_ids),
        TombstoneRow.record_type == RecordType.BABY,
    )
    return set(session.scalars(query))


def insert_records(session: Session, install: Install, records: Collection[Record]) -> None:
    """Insert `records`, each with a new `stored_at`, in one statement per table."""
    for record_class, model in MODEL_BY_RECORD_CLASS.items():
        rows = [
            {
                **vars(record),
                "install_hash": install.install_hash,
                "stored_at": allocate_stored_at(install),
            }
            for record in records
            if isinstance(record, record_class)
        ]
        if rows:
            # Without render_nulls, the ORM starts a new statement whenever the NULL columns differ.
            session.execute(insert(model).execution_options(render_nulls=True), rows)
            adjust_counts(install, model, len(rows))


def delete_records(session: Session, install: Install, records: Collection[StoredRecord]) -> None:
    """Delete the rows of `records`, identified by `stored_at`, in one statement per table."""
    for record_class, model in MODEL_BY_RECORD_CLASS.items():
        timestamps = [
            stored.stored_at for stored in records if isinstance(stored.record, record_class)
        ]
        if timestamps:
            session.execute(
                delete(model).where(
                    model.install_hash == install.install_hash, model.stored_at.in_(timestamps)
                )
            )
            adjust_counts(install, model, -len(timestamps))


def delete_all_records(session: Session, install: Install) -> None:
    for model in MODEL_BY_RECORD_CLASS.values():
        session.execute(delete(model).where(model.install_hash == install.install_hash))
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
        .where(model.install_hash == install.install_hash, model.baby_id.in_(baby_ids))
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


def _get_ids(keys: Iterable[RecordKey], record_type: RecordType) -> set[str]:
    return {key.id for key in keys if key.id and key.record_type == record_type}


def _select_records(install: Install, record_class: type[Record]) -> Select[*tuple[Any, ...]]:
    model = MODEL_BY_RECORD_CLASS[record_class]
    columns = [getattr(model, field.name) for field in fields(record_class)]
    return select(model.stored_at, *columns).where(model.install_hash == install.install_hash)


def _fetch_records(
    session: Session, record_class: type[Record], query: Select[*tuple[Any, ...]]
) -> list[StoredRecord]:
    field_names = [field.name for field in fields(record_class)]
    return [
        StoredRecord(record_class(**dict(zip(field_names, values, strict=True))), stored_at)
        for stored_at, *values in session.execute(query)
    ]
