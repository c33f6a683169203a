"""Builders of valid request bodies, for tests and benchmarks."""

import datetime as dt
from typing import Any
from uuid import uuid4

JsonObject = dict[str, Any]

BABY_ID = "00000000-0000-4000-8000-00000000000a"
OTHER_BABY_ID = "00000000-0000-4000-8000-00000000000b"


def create_timestamp(offset_ms: int) -> str:
    """Return the time `offset_ms` after a fixed instant, formatted like `toISOString()`."""
    timestamp = dt.datetime(2026, 3, 9, tzinfo=dt.UTC) + dt.timedelta(milliseconds=offset_ms)
    return timestamp.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def create_baby(**overrides: Any) -> JsonObject:
    return {
        "id": BABY_ID,
        "name": "Mina",
        "birthDate": "2025-08-14",
        "avatar": None,
        "createdAt": create_timestamp(0),
        "updatedAt": create_timestamp(0),
        "deleted": False,
        **overrides,
    }


def create_trial(**overrides: Any) -> JsonObject:
    return {
        "id": str(uuid4()),
        "babyId": BABY_ID,
        "foodId": "carrot",
        "date": "2026-03-09",
        "trialNumber": 1,
        "amount": "small",
        "preference": "neutral",
        "possibleReaction": False,
        "reactionNotes": None,
        "reactionUpdatedAt": None,
        "notes": None,
        "dishName": None,
        "createdAt": create_timestamp(0),
        "updatedAt": create_timestamp(0),
        "deleted": False,
        **overrides,
    }


def create_trials(count: int, **overrides: Any) -> list[JsonObject]:
    return [create_trial(**overrides) for _ in range(count)]


def create_achievement(**overrides: Any) -> JsonObject:
    return {
        "id": "firstTrial",
        "babyId": BABY_ID,
        "unlockedAt": create_timestamp(0),
        "updatedAt": create_timestamp(0),
        "deleted": False,
        **overrides,
    }


def create_settings(**overrides: Any) -> JsonObject:
    return {"themeId": "peach", "updatedAt": create_timestamp(0), **overrides}


def edit_record(record: JsonObject, offset_ms: int, **changes: Any) -> JsonObject:
    """Return another version of `record`, with `updatedAt` at `create_timestamp(offset_ms)`."""
    return {**record, "updatedAt": create_timestamp(offset_ms), **changes}


def create_push_body(**overrides: Any) -> JsonObject:
    return {"babies": [], "trials": [], "achievements": [], "settings": None, **overrides}
