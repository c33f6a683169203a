"""Applying a push."""

from collections.abc import Collection

from sqlalchemy.orm import Session

from three_spoons import limits
from three_spoons.models import AchievementRow, Install, TrialRow
from three_spoons.records import Achievement, Record, RecordKey, RecordType, Tombstone, Trial
from three_spoons.sync import storage
from three_spoons.sync.installs import check_limits, check_not_revoked, lock_install
from three_spoons.sync.merge import compute_changes


def apply_push(session: Session, install_hash: bytes, pushed: Collection[Record]) -> None:
    """Merge `pushed` into the install in one transaction, which any exception rolls back."""
    with session.begin():
        install = lock_install(session, install_hash)
        check_not_revoked(install)

        stored = storage.find_by_keys(session, install, {record.key for record in pushed})
        changes = compute_changes({key: row.record for key, row in stored.items()}, pushed)
        changes = _skip_new_tombstones_over_row_limit(install, stored.keys(), changes)

        replaced = [stored[record.key] for record in changes if record.key in stored]
        storage.delete_records(session, install, replaced)
        storage.insert_records(session, install, changes)
        _cascade_baby_deletions(session, install, changes)
        check_limits(install)


def _skip_new_tombstones_over_row_limit(
    install: Install, stored_keys: Collection[RecordKey], changes: list[Record]
) -> list[Record]:
    """Let an install at the row limit push deletions.

    A deletion adds a row only if its record was never stored. No phone can have pulled such a
    record, so its tombstone is omitted rather than refusing the other deletions in the push.
    """
    new_row_count = sum(record.key not in stored_keys for record in changes)
    if install.row_count + new_row_count <= limits.MAX_INSTALL_ROWS:
        return changes
    return [
        record
        for record in changes
        if record.key in stored_keys or not isinstance(record, Tombstone)
    ]


def _cascade_baby_deletions(session: Session, install: Install, changes: list[Record]) -> None:
    """Turn each live trial and achievement whose baby has a tombstone into a tombstone.

    Every earlier push did the same, so a baby is examined only if `changes` deletes it or holds
    one of its live records.
    """
    baby_ids = {
        record.baby_id
        for record in changes
        if isinstance(record, Trial | Achievement)
        or (isinstance(record, Tombstone) and record.record_type == RecordType.BABY)
    }
    deleted_ids = storage.find_deleted_baby_ids(session, install, baby_ids)
    if deleted_ids:
        storage.replace_with_tombstones(session, install, TrialRow, RecordType.TRIAL, deleted_ids)
        storage.replace_with_tombstones(
            session, install, AchievementRow, RecordType.ACHIEVEMENT, deleted_ids
        )
