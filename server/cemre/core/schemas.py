"""Base classes and value types of request and response bodies."""

import re
from decimal import Decimal
from typing import Annotated

from pydantic import (
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
    field_validator,
)
from pydantic.alias_generators import to_camel

AMOUNT_PATTERN = r"^-?[0-9]{1,12}(\.[0-9]{1,2})?$"
# PostgreSQL text cannot hold NUL or an unpaired surrogate.
UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, allow_inf_nan=False)

    @field_validator("*")
    @classmethod
    def reject_unstorable_text(cls, value: object) -> object:
        if isinstance(value, str) and UNSTORABLE_CHARACTERS.search(value):
            raise ValueError("text contains NUL or an unpaired surrogate")
        return value


def validate_amount_format(value: object) -> object:
    if not isinstance(value, str) or not re.fullmatch(AMOUNT_PATTERN, value):
        raise ValueError("expected a decimal string with at most 12 digits and 2 decimals")
    return value


# Money in a response.
Money = Annotated[Decimal, PlainSerializer(lambda amount: f"{amount:.2f}", return_type=str)]
# Money in a request.
Amount = Annotated[
    Decimal,
    BeforeValidator(validate_amount_format),
    WithJsonSchema({"type": "string", "pattern": AMOUNT_PATTERN}),
]
PositiveAmount = Annotated[Amount, Field(gt=0)]
TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]


class Coordinate(BaseModel):
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)
