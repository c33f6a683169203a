"""The synchronized records as immutable values, independent of HTTP and SQL."""

import datetime as dt
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import NamedTuple


class RecordType(StrEnum):
    BABY = auto()
    TRIAL = auto()
    ACHIEVEMENT = auto()
    SETTINGS = auto()


DELETABLE_RECORD_TYPES = (RecordType.BABY, RecordType.TRIAL, RecordType.ACHIEVEMENT)
AMOUNTS = ("tiny", "small", "medium", "large")
PREFERENCES = ("liked", "neutral", "disliked")


class RecordKey(NamedTuple):
    """Identifies a record within an install. A record and its tombstone have the same key."""

    record_type: str
    id: str | None = None
    baby_id: str | None = None


@dataclass(frozen=True, kw_only=True)
class Baby:
    id: str
    name: str
    birth_date: dt.date
    avatar: str | None = None
    created_at: dt.datetime
    updated_at: dt.datetime

    @property
    def key(self) -> RecordKey:
        return RecordKey(RecordType.BABY, self.id)


@dataclass(frozen=True, kw_only=True)
class Trial:
    id: str
    baby_id: str
    food_id: str
    date: dt.date
    trial_number: int
    amount: str
    preference: str
    possible_reaction: bool
    reaction_notes: str | None = None
    reaction_updated_at: dt.datetime | None = None
    notes: str | None = None
    dish_name: str | None = None
    created_at: dt.datetime
    updated_at: dt.datetime

    @property
    def key(self) -> RecordKey:
        # The key omits baby_id, because linking two phones can move a trial to another baby.
        return RecordKey(RecordType.TRIAL, self.id)


@dataclass(frozen=True, kw_only=True)
class Achievement:
    id: str
    baby_id: str
    unlocked_at: dt.datetime
    updated_at: dt.datetime

    @property
    def key(self) -> RecordKey:
        return RecordKey(RecordType.ACHIEVEMENT, self.id, self.baby_id)


@dataclass(frozen=True, kw_only=True)
class Settings:
    theme_id: str
    updated_at: dt.datetime

    @property
    def key(self) -> RecordKey:
        return RecordKey(RecordType.SETTINGS)


@dataclass(frozen=True, kw_only=True)
class Tombstone:
    """Marks a deleted record. A baby's `baby_id` is its own id."""

    record_type: str
    id: str
    baby_id: str
    updated_at: dt.datetime

    @property
    def key(self) -> RecordKey:
        if self.record_type == RecordType.ACHIEVEMENT:
            return RecordKey(self.record_type, self.id, self.baby_id)
        return RecordKey(self.record_type, self.id)


Record = Baby | Trial | Achievement | Settings | Tombstone


class StoredRecord(NamedTuple):
    """A record and the server time of its last write, which is unique within its install."""

    record: Record
    stored_at: dt.datetime


def create_tombstone(record: Baby | Trial | Achievement) -> Tombstone:
    return Tombstone(
        record_type=record.key.record_type,
        id=record.id,
        baby_id=record.id if isinstance(record, Baby) else record.baby_id,
        updated_at=record.updated_at,
    )
