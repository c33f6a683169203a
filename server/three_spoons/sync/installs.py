"""An install's row: its lock, its `stored_at` sequence and its limits."""

import datetime as dt

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from three_spoons import limits
from three_spoons.limits import LimitExceededError
from three_spoons.models import BabyRow, Install, RecordRow, TrialRow

STORED_AT_STEP = dt.timedelta(microseconds=1)


class InstallRevokedError(Exception):
    """The install's cloud copy was deleted, so its id can no longer push or pull."""


def lock_install(session: Session, install_hash: bytes) -> Install:
    """Return the install, created if absent, with its row locked until the transaction ends."""
    session.execute(insert(Install).values(install_hash=install_hash).on_conflict_do_nothing())
    return session.get_one(Install, install_hash, with_for_update=True)


def check_not_revoked(install: Install) -> None:
    if install.is_revoked:
        raise InstallRevokedError


def allocate_stored_at(install: Install) -> dt.datetime:
    """Return the locked install's next `stored_at`, which increases even if the clock does not."""
    install.last_stored_at = max(dt.datetime.now(dt.UTC), install.last_stored_at + STORED_AT_STEP)
    return install.last_stored_at


def adjust_counts(install: Install, model: type[RecordRow], row_delta: int) -> None:
    """Update the running counts after `row_delta` rows of `model` were inserted or deleted."""
    install.row_count += row_delta
    if model is BabyRow:
        install.live_baby_count += row_delta
    elif model is TrialRow:
        install.live_trial_count += row_delta


def check_limits(install: Install) -> None:
    for field, count_name, count, maximum in (
        ("babies", "live_baby_count", install.live_baby_count, limits.MAX_LIVE_BABIES),
        ("trials", "live_trial_count", install.live_trial_count, limits.MAX_LIVE_TRIALS),
        ("body", "row_count", install.row_count, limits.MAX_INSTALL_ROWS),
    ):
        if count > maximum:
            raise LimitExceededError(
                field, f"{count_name}={count} exceeds the per-install limit of {maximum}."
            )
