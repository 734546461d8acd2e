"""Base classes and bounded field types for request and reply schemas."""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, Any, Literal

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from candela.clock import normalize_timestamp


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, from_attributes=True, allow_inf_nan=False
    )


def _require_all_properties(json_schema: dict[str, Any]) -> None:
    json_schema["required"] = list(json_schema["properties"])


class Reply(Schema):
    """A reply always carries every field, including those that have a default in a request."""

    model_config = ConfigDict(json_schema_extra=_require_all_properties)


def limit_text(max_length: int, *, required: bool = False) -> StringConstraints:
    """Constrain a string to what PostgreSQL stores: no NUL and no lone surrogate.

    With `required`, surrounding whitespace is stripped and the rest must not be empty.
    """
    return StringConstraints(
        min_length=1 if required else None,
        max_length=max_length,
        strip_whitespace=required,
        pattern=r"^[^\x00]*$",
    )


Text = Annotated[str, limit_text(200)]
RequiredText = Annotated[str, limit_text(200, required=True)]
LongText = Annotated[str, limit_text(10_000)]
Phone = Annotated[str, limit_text(40)]
Address = Annotated[str, limit_text(1000)]
MediaUrl = Annotated[str, StringConstraints(pattern=r"^/media/[A-Za-z0-9_-]{1,64}/large\.jpg$")]
MediaUrls = Annotated[list[MediaUrl], Field(max_length=12)]

_serialize_as_number = PlainSerializer(float, return_type=float, when_used="json")

# A calculated total, which can exceed the bound on a price.
Amount = Annotated[Decimal, _serialize_as_number, WithJsonSchema({"type": "number"})]
Money = Annotated[
    Decimal,
    Field(ge=0, le=Decimal("9999999.99"), decimal_places=2),
    _serialize_as_number,
    WithJsonSchema({"type": "number", "minimum": 0, "maximum": 9999999.99}),
]
Percentage = Annotated[
    Decimal,
    Field(ge=0, le=100, decimal_places=2),
    _serialize_as_number,
    WithJsonSchema({"type": "number", "minimum": 0, "maximum": 100}),
]
GstRate = Literal[0, 5, 12, 18, 28]

Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC)),
    AfterValidator(normalize_timestamp),
]
CalendarDate = Annotated[date, Field(ge=date(1970, 1, 1), lt=date(2200, 1, 1))]
