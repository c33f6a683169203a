"""marshmallow fields for the wire formats, stricter than the built-in ones."""

import datetime as dt
import re
from typing import Any, Literal

from marshmallow import ValidationError, fields, validate

_UUID_PATTERN = re.compile("^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$")
_DATE_PATTERN = re.compile(r"\d{4}-\d{2}-\d{2}")
_TIMESTAMP_PATTERN = re.compile(r"\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}(\.\d+)?(Z|[+-]\d{2}:\d{2})")
_UNSTORABLE_CHARACTER_PATTERN = re.compile(r"[\x00\ud800-\udfff]")


def is_uuid(value: str) -> bool:
    return _UUID_PATTERN.fullmatch(value) is not None


def _validate_uuid(value: str) -> None:
    if not is_uuid(value):
        raise ValidationError("Not a lowercase, hyphenated UUID.")


def _validate_storable(value: str) -> None:
    if _UNSTORABLE_CHARACTER_PATTERN.search(value):
        raise ValidationError("Must not contain NUL or an unpaired surrogate.")


class Uuid(fields.String):
    """A UUID of any version in canonical form, so that it is returned exactly as it was sent."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            validate=_validate_uuid, metadata={"pattern": _UUID_PATTERN.pattern}, **kwargs
        )


class Text(fields.String):
    """Text that PostgreSQL can store. Lengths count Unicode code points."""

    def __init__(self, *, min_length: int = 0, max_length: int, **kwargs: Any) -> None:
        length_validator = validate.Length(min=min_length, max=max_length)
        super().__init__(validate=[length_validator, _validate_storable], **kwargs)


class StrictBoolean(fields.Boolean):
    """`true` or `false`, with no coercion from numbers or strings."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> bool:
        if not isinstance(value, bool):
            raise self.make_error("invalid")
        return value


class CalendarDate(fields.Date):
    """A date as `YYYY-MM-DD`, and in no other ISO 8601 form."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> dt.date:
        if not isinstance(value, str) or not _DATE_PATTERN.fullmatch(value):
            raise self.make_error("invalid")
        return super()._deserialize(value, *args, **kwargs)


class Timestamp(fields.DateTime):
    """An RFC 3339 timestamp, loaded from any offset and dumped in UTC with a `Z` suffix.

    At the default `precision`, the output equals JavaScript's `toISOString()`. Input is truncated
    to `precision`, so that the server compares the same values that it returns.
    """

    def __init__(
        self, *, precision: Literal["milliseconds", "microseconds"] = "milliseconds", **kwargs: Any
    ) -> None:
        super().__init__(**kwargs)
        self.precision = precision

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> dt.datetime:
        if not isinstance(value, str) or not _TIMESTAMP_PATTERN.fullmatch(value):
            raise ValidationError("Not an RFC 3339 timestamp.")
        try:
            timestamp = dt.datetime.fromisoformat(value).astimezone(dt.UTC)
        except (ValueError, OverflowError):
            raise ValidationError("Not a valid time in the years 0001 to 9999 UTC.") from None
        if self.precision == "milliseconds" and timestamp.microsecond % 1000:
            return timestamp.replace(microsecond=timestamp.microsecond // 1000 * 1000)
        return timestamp

    def _serialize(self, value: dt.datetime | None, *args: Any, **kwargs: Any) -> str | None:
        if value is None:
            return None
        return value.astimezone(dt.UTC).isoformat(timespec=self.precision).replace("+00:00", "Z")
