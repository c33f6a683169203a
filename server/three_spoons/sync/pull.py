"""Reading one page of changes."""

import datetime as dt
from dataclasses import dataclass

from sqlalchemy.orm import Session

from three_spoons import limits
from three_spoons.models import Install
from three_spoons.records import Achievement, Baby, Settings, StoredRecord, Tombstone, Trial
from three_spoons.sync import storage
from three_spoons.sync.installs import check_not_revoked


@dataclass(frozen=True, kw_only=True)
class Page:
    babies: list[Baby]
    trials: list[Trial]
    achievements: list[Achievement]
    settings: Settings | None
    tombstones: list[Tombstone]
    cursor: dt.datetime
    has_more: bool


def read_page(session: Session, install_hash: bytes, since: dt.datetime) -> Page:
    """Return the oldest records whose `stored_at` is after `since`."""
    with session.begin():
        # All tables are read from one snapshot. Otherwise a push that commits between two of the
        # queries could move the cursor past its rows in a table that was already read.
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        install = session.get(Install, install_hash)
        if install is None:
            return _build_page([], since)
        check_not_revoked(install)
        if install.last_stored_at <= since:
            return _build_page([], since)
        # The extra record shows whether another page follows.
        candidates = storage.find_stored_after(session, install, since, limits.MAX_PAGE_RECORDS + 1)
    return _build_page(candidates, since)


def _build_page(candidates: list[StoredRecord], since: dt.datetime) -> Page:
    included = candidates[: limits.MAX_PAGE_RECORDS]
    records = [stored.record for stored in included]
    return Page(
        babies=[record for record in records if isinstance(record, Baby)],
        trials=[record for record in records if isinstance(record, Trial)],
        achievements=[record for record in records if isinstance(record, Achievement)],
        settings=next((record for record in records if isinstance(record, Settings)), None),
        tombstones=[record for record in records if isinstance(record, Tombstone)],
        cursor=included[-1].stored_at if included else since,
        has_more=len(candidates) > len(included),
    )
