"""Conflict resolution between two versions of a record."""

from collections.abc import Iterable, Mapping
from dataclasses import replace

from three_spoons.records import Record, RecordKey, Trial


def compute_changes(stored: Mapping[RecordKey, Record], pushed: Iterable[Record]) -> list[Record]:
    """Merge `pushed` into `stored` in order, and return the records that differ, one per key."""
    merged = dict(stored)
    for record in pushed:
        current = merged.get(record.key)
        merged[record.key] = record if current is None else merge_versions(current, record)
    return [record for key, record in merged.items() if record != stored.get(key)]


def merge_versions(stored: Record, pushed: Record) -> Record:
    """Return the version with the greater `updated_at`, or `stored` in a tie.

    Between two live trials, the reaction fields are resolved separately.
    """
    newer, older = (pushed, stored) if pushed.updated_at > stored.updated_at else (stored, pushed)
    if isinstance(newer, Trial) and isinstance(older, Trial):
        return _keep_newest_reaction(newer, older)
    return newer


def _keep_newest_reaction(newer: Trial, older: Trial) -> Trial:
    """Prevent an edit made from a stale copy of a trial from erasing its reaction."""
    if not _has_newer_reaction(older, newer):
        return newer
    return replace(
        newer,
        possible_reaction=older.possible_reaction,
        reaction_notes=older.reaction_notes,
        reaction_updated_at=older.reaction_updated_at,
    )


def _has_newer_reaction(trial: Trial, other: Trial) -> bool:
    """Compare `reaction_updated_at`, where None is older than any timestamp."""
    if trial.reaction_updated_at is None:
        return False
    if other.reaction_updated_at is None:
        return True
    return trial.reaction_updated_at > other.reaction_updated_at
