"""The database tables. Every key and index starts with the install."""

import datetime as dt
from collections.abc import Iterable
from typing import Annotated

from sqlalchemy import (
    CheckConstraint,
    DateTime,
    Enum,
    ForeignKey,
    Index,
    MetaData,
    PrimaryKeyConstraint,
    SmallInteger,
    String,
    Uuid,
    text,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from three_spoons import limits
from three_spoons.records import AMOUNTS, DELETABLE_RECORD_TYPES, PREFERENCES

EPOCH = dt.datetime(1970, 1, 1, tzinfo=dt.UTC)

Identifier = Annotated[str, mapped_column(String(limits.MAX_IDENTIFIER_LENGTH))]
Timestamp = Annotated[dt.datetime, mapped_column(DateTime(timezone=True))]
UuidString = Annotated[str, mapped_column(Uuid(as_uuid=False))]


def _create_enum_type(name: str, values: Iterable[str]) -> Enum:
    return Enum(*map(str, values), name=name)


def _create_stored_at_index(table_name: str) -> Index:
    """Index every row. The condition keeps the planner from using it for a lookup by id."""
    return Index(
        f"uq_{table_name}_install_hash_stored_at",
        "install_hash",
        "stored_at",
        unique=True,
        postgresql_where=text("stored_at > '-infinity'"),
    )


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )


class Install(Base):
    """One install id, shared by linked phones. Its row lock serializes their writes."""

    __tablename__ = "installs"
    __table_args__ = (
        CheckConstraint("octet_length(install_hash) = 32", name="install_hash_is_sha256"),
        CheckConstraint(
            "live_baby_count >= 0 AND live_trial_count >= 0 AND row_count >= 0",
            name="counts_not_negative",
        ),
    )

    install_hash: Mapped[bytes] = mapped_column(primary_key=True)
    is_revoked: Mapped[bool] = mapped_column(default=False)
    last_stored_at: Mapped[Timestamp] = mapped_column(default=EPOCH)
    # Running counts keep the cost of a limit check independent of the install's size.
    live_baby_count: Mapped[int] = mapped_column(default=0)
    live_trial_count: Mapped[int] = mapped_column(default=0)
    row_count: Mapped[int] = mapped_column(default=0)


class RecordRow(Base):
    """Columns of every record table.

    No `baby_id` is a foreign key, because a record can arrive in an earlier push than its baby.
    """

    __abstract__ = True

    install_hash: Mapped[bytes] = mapped_column(ForeignKey(Install.install_hash), sort_order=-1)
    updated_at: Mapped[Timestamp]
    stored_at: Mapped[Timestamp]


class BabyRow(RecordRow):
    __tablename__ = "babies"
    __table_args__ = (
        PrimaryKeyConstraint("install_hash", "id"),
        _create_stored_at_index(__tablename__),
        CheckConstraint("name <> ''", name="name_not_empty"),
    )

    id: Mapped[UuidString]
    name: Mapped[str] = mapped_column(String(limits.MAX_NAME_LENGTH))
    birth_date: Mapped[dt.date]
    avatar: Mapped[str | None] = mapped_column(String(limits.MAX_AVATAR_LENGTH))
    created_at: Mapped[Timestamp]


class TrialRow(RecordRow):
    __tablename__ = "trials"
    __table_args__ = (
        PrimaryKeyConstraint("install_hash", "id"),
        _create_stored_at_index(__tablename__),
        CheckConstraint("food_id <> ''", name="food_id_not_empty"),
        CheckConstraint(
            f"trial_number BETWEEN 1 AND {limits.MAX_TRIAL_NUMBER}", name="trial_number_in_range"
        ),
    )

    id: Mapped[UuidString]
    baby_id: Mapped[UuidString]
    food_id: Mapped[Identifier]
    date: Mapped[dt.date]
    trial_number: Mapped[int] = mapped_column(SmallInteger)
    amount: Mapped[str] = mapped_column(_create_enum_type("amount", AMOUNTS))
    preference: Mapped[str] = mapped_column(_create_enum_type("preference", PREFERENCES))
    possible_reaction: Mapped[bool]
    reaction_notes: Mapped[str | None] = mapped_column(String(limits.MAX_NOTES_LENGTH))
    reaction_updated_at: Mapped[Timestamp | None]
    notes: Mapped[str | None] = mapped_column(String(limits.MAX_NOTES_LENGTH))
    dish_name: Mapped[str | None] = mapped_column(String(limits.MAX_DISH_NAME_LENGTH))
    created_at: Mapped[Timestamp]


class AchievementRow(RecordRow):
    __tablename__ = "achievements"
    __table_args__ = (
        PrimaryKeyConstraint("install_hash", "id", "baby_id"),
        _create_stored_at_index(__tablename__),
        CheckConstraint("id <> ''", name="id_not_empty"),
    )

    id: Mapped[Identifier]
    baby_id: Mapped[UuidString]
    unlocked_at: Mapped[Timestamp]


class SettingsRow(RecordRow):
    __tablename__ = "settings"
    __table_args__ = (
        PrimaryKeyConstraint("install_hash"),
        CheckConstraint("theme_id <> ''", name="theme_id_not_empty"),
    )

    theme_id: Mapped[Identifier]


class TombstoneRow(RecordRow):
    __tablename__ = "tombstones"
    __table_args__ = (
        PrimaryKeyConstraint("install_hash", "id", "record_type", "baby_id"),
        _create_stored_at_index(__tablename__),
        # baby_id is part of an achievement's key only.
        Index(
            "uq_tombstones_baby_or_trial",
            "install_hash",
            "id",
            "record_type",
            unique=True,
            postgresql_where=text("record_type <> 'achievement'"),
        ),
    )

    record_type: Mapped[str] = mapped_column(
        _create_enum_type("record_type", DELETABLE_RECORD_TYPES)
    )
    id: Mapped[Identifier]
    baby_id: Mapped[UuidString]
