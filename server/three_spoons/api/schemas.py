"""Request and response bodies. They validate input, serialize output and define openapi.json.

An optional field may be absent from a request, and is always present in a response.
"""

from typing import Any

from marshmallow import EXCLUDE, Schema, fields, post_load, pre_load, validate

from three_spoons import limits
from three_spoons.api.fields import CalendarDate, StrictBoolean, Text, Timestamp, Uuid
from three_spoons.limits import LimitExceededError
from three_spoons.records import (
    AMOUNTS,
    DELETABLE_RECORD_TYPES,
    PREFERENCES,
    Achievement,
    Baby,
    Record,
    Settings,
    Trial,
    create_tombstone,
)


class CamelCaseSchema(Schema):
    class Meta:
        # An unknown field from a newer app must not block its sync.
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        first_word, *other_words = field_name.split("_")
        field_obj.data_key = first_word + "".join(word.title() for word in other_words)


class RequiredFieldsSchema(CamelCaseSchema):
    """Marks inherited optional fields as required, to derive a response from a request schema."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True


class DeletableRecordSchema(CamelCaseSchema):
    record_class: type[Baby | Trial | Achievement]

    updated_at = Timestamp(required=True)
    deleted = StrictBoolean(
        required=True,
        dump_default=False,
        metadata={"description": "Always false in a pull, where a deletion is a tombstone."},
    )

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        """Skip the default accessor's checks for mappings and dotted paths, which slow a pull."""
        return getattr(obj, attr, default)

    @post_load
    def create_record(self, data: dict[str, Any], **kwargs: Any) -> Record:
        """Reduce a deleted record to its tombstone, so that its content is never stored."""
        is_deleted = data.pop("deleted")
        record = self.record_class(**data)
        return create_tombstone(record) if is_deleted else record


class BabyInputSchema(DeletableRecordSchema):
    record_class = Baby

    id = Uuid(required=True)
    name = Text(required=True, min_length=1, max_length=limits.MAX_NAME_LENGTH)
    birth_date = CalendarDate(required=True)
    avatar = Text(allow_none=True, max_length=limits.MAX_AVATAR_LENGTH)
    created_at = Timestamp(required=True)


class BabySchema(BabyInputSchema, RequiredFieldsSchema):
    pass


class TrialInputSchema(DeletableRecordSchema):
    record_class = Trial

    id = Uuid(required=True)
    baby_id = Uuid(required=True)
    food_id = Text(required=True, min_length=1, max_length=limits.MAX_IDENTIFIER_LENGTH)
    date = CalendarDate(required=True)
    trial_number = fields.Integer(
        required=True, strict=True, validate=validate.Range(1, limits.MAX_TRIAL_NUMBER)
    )
    amount = fields.String(required=True, validate=validate.OneOf(AMOUNTS))
    preference = fields.String(required=True, validate=validate.OneOf(PREFERENCES))
    possible_reaction = StrictBoolean(required=True)
    reaction_notes = Text(allow_none=True, max_length=limits.MAX_NOTES_LENGTH)
    reaction_updated_at = Timestamp(allow_none=True)
    notes = Text(allow_none=True, max_length=limits.MAX_NOTES_LENGTH)
    dish_name = Text(allow_none=True, max_length=limits.MAX_DISH_NAME_LENGTH)
    created_at = Timestamp(required=True)


class TrialSchema(TrialInputSchema, RequiredFieldsSchema):
    pass


class AchievementSchema(DeletableRecordSchema):
    record_class = Achievement

    id = Text(required=True, min_length=1, max_length=limits.MAX_IDENTIFIER_LENGTH)
    baby_id = Uuid(required=True)
    unlocked_at = Timestamp(required=True)


class SettingsSchema(CamelCaseSchema):
    theme_id = Text(required=True, min_length=1, max_length=limits.MAX_IDENTIFIER_LENGTH)
    updated_at = Timestamp(required=True)

    @post_load
    def create_record(self, data: dict[str, Any], **kwargs: Any) -> Settings:
        return Settings(**data)


class TombstoneSchema(CamelCaseSchema):
    record_type = fields.String(required=True, validate=validate.OneOf(DELETABLE_RECORD_TYPES))
    id = fields.String(required=True)
    baby_id = Uuid(required=True)
    updated_at = Timestamp(required=True)


class PushRequestSchema(CamelCaseSchema):
    babies = fields.List(fields.Nested(BabyInputSchema), required=True)
    trials = fields.List(fields.Nested(TrialInputSchema), required=True)
    achievements = fields.List(fields.Nested(AchievementSchema), required=True)
    settings = fields.Nested(SettingsSchema, allow_none=True)

    @pre_load
    def check_record_count(self, body: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        """Count before validating, which bounds the validation work of one request."""
        collections = (body.get(name) for name in ("babies", "trials", "achievements"))
        record_count = sum(len(records) for records in collections if isinstance(records, list))
        if body.get("settings") is not None:
            record_count += 1
        if record_count > limits.MAX_PUSH_RECORDS:
            raise LimitExceededError(
                "body", f"{record_count=} exceeds MAX_PUSH_RECORDS={limits.MAX_PUSH_RECORDS}."
            )
        return body

    @post_load
    def flatten_records(self, data: dict[str, Any], **kwargs: Any) -> list[Record]:
        records = [*data["babies"], *data["trials"], *data["achievements"]]
        if data.get("settings") is not None:
            records.append(data["settings"])
        return records


class PushResponseSchema(CamelCaseSchema):
    received_count = fields.Integer(
        required=True,
        metadata={"description": "Records in the request, including those that changed nothing."},
    )


class PullQuerySchema(CamelCaseSchema):
    since = Timestamp(
        precision="microseconds",
        metadata={"description": "The previous page's cursor. Omitted on the first pull."},
    )


class PullResponseSchema(CamelCaseSchema):
    babies = fields.Nested(BabySchema, many=True, required=True)
    trials = fields.Nested(TrialSchema, many=True, required=True)
    achievements = fields.Nested(AchievementSchema, many=True, required=True)
    settings = fields.Nested(SettingsSchema, required=True, allow_none=True)
    tombstones = fields.Nested(TombstoneSchema, many=True, required=True)
    cursor = Timestamp(
        required=True,
        precision="microseconds",
        metadata={"description": "Opaque. Send it unchanged as `since` in the next pull."},
    )
    has_more = fields.Boolean(required=True)


class HealthResponseSchema(CamelCaseSchema):
    status = fields.String(required=True, validate=validate.OneOf(["ok"]))


class FieldErrorSchema(CamelCaseSchema):
    field = fields.String(
        required=True,
        metadata={"description": "A path such as `trials.0.notes`, a parameter name, or `body`."},
    )
    message = fields.String(required=True)


class ErrorSchema(CamelCaseSchema):
    status = fields.Integer(required=True)
    message = fields.String(required=True)
    errors = fields.Nested(FieldErrorSchema, many=True, required=True)
