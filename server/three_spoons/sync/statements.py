"""SQL statements whose cost does not depend on the number of rows that an install has."""

from dataclasses import fields
from functools import cache
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Delete,
    Insert,
    Select,
    String,
    Uuid,
    any_,
    bindparam,
    delete,
    func,
    insert,
    select,
)

from three_spoons.models import (
    AchievementRow,
    BabyRow,
    RecordRow,
    SettingsRow,
    TombstoneRow,
    TrialRow,
)
from three_spoons.records import (
    Achievement,
    Baby,
    Settings,
    Tombstone,
    Trial,
)

RecordQuery = Select[*tuple[Any, ...]]

MODEL_BY_RECORD_CLASS: dict[type, type[RecordRow]] = {
    Baby: BabyRow,
    Trial: TrialRow,
    Achievement: AchievementRow,
    Settings: SettingsRow,
    Tombstone: TombstoneRow,
}


def match_install(model: type[RecordRow]) -> ColumnElement[bool]:
    """Match rows of the bound `install_hash`.

    The subquery hides the value from the planner, which takes an install absent from its statistics
    to be empty, and then prefers reading all of the install's rows to looking up each id.
    """
    return model.install_hash == select(bindparam("install_hash")).scalar_subquery()


def match_any(column: ColumnElement[Any], parameter_name: str) -> ColumnElement[bool]:
    """Match rows whose `column` is in the list bound to `parameter_name`.

    The subquery hides the list's length from the planner, which scans the table for a long list.
    """
    values = func.unnest(bindparam(parameter_name, type_=ARRAY(column.type)))
    return column == any_(func.array(select(values).scalar_subquery()))


def _cast_uuid_to_text(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Avoid parsing each UUID in psycopg2 only to format it again in SQLAlchemy."""
    return column.cast(String) if isinstance(column.type, Uuid) else column


# The statements are cached, because building one takes longer than PostgreSQL takes to run it.
@cache
def build_install_query(record_class: type) -> RecordQuery:
    """Select `stored_at` and then the fields of `record_class`, for the bound `install_hash`."""
    model = MODEL_BY_RECORD_CLASS[record_class]
    table = model.__table__
    columns = [_cast_uuid_to_text(table.c[field.name]) for field in fields(record_class)]
    return select(table.c.stored_at, *columns).where(match_install(model))


@cache
def build_ids_query(record_class: type) -> RecordQuery:
    table = MODEL_BY_RECORD_CLASS[record_class].__table__
    return build_install_query(record_class).where(match_any(table.c.id, "ids"))


@cache
def build_stored_after_query(record_class: type) -> RecordQuery:
    query = build_install_query(record_class)
    stored_at = query.selected_columns.stored_at
    # Given a constant limit above its row estimate, PostgreSQL reads and sorts every row after
    # `since`. Given a subquery, it plans for a partial result and reads in index order.
    limit = select(bindparam("limit")).scalar_subquery()
    return query.where(stored_at > bindparam("since")).order_by(stored_at).limit(limit)


@cache
def build_insert_statement(record_class: type) -> Insert:
    """Insert from the JSON array bound to `rows`, which is faster than binding each value."""
    model = MODEL_BY_RECORD_CLASS[record_class]
    columns = [column for column in model.__table__.c if column.name != "install_hash"]
    rows = func.json_to_recordset(bindparam("rows")).table_valued(*columns)
    source = select(bindparam("install_hash"), rows.render_derived(with_types=True))
    return insert(model).from_select(["install_hash", *rows.c.keys()], source)


@cache
def build_delete_statement(record_class: type) -> Delete:
    model = MODEL_BY_RECORD_CLASS[record_class]
    statement = delete(model).where(match_install(model))
    if record_class is Settings:
        return statement
    # `id` selects the index entries, and `stored_at` distinguishes rows that share an id.
    columns = model.__table__.c
    return statement.where(match_any(columns.id, "ids"), match_any(columns.stored_at, "timestamps"))
