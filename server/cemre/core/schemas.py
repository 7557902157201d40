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


def require_decimal_format(pattern: str, description: str) -> BeforeValidator:
    """Accept only a string that matches `pattern`: a JSON number has been rounded to binary."""

    def validate_format(value: object) -> object:
        if not isinstance(value, str) or not re.fullmatch(pattern, value):
            raise ValueError(f"expected {description}")
        return value

    return BeforeValidator(validate_format)


# Money in a response.
Money = Annotated[Decimal, PlainSerializer(lambda amount: f"{amount:.2f}", return_type=str)]
# Money in a request.
Amount = Annotated[
    Decimal,
    require_decimal_format(
        AMOUNT_PATTERN, "a decimal string with at most 12 digits and 2 decimals"
    ),
    WithJsonSchema({"type": "string", "pattern": AMOUNT_PATTERN}),
]
PositiveAmount = Annotated[Amount, Field(gt=0)]
TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1)]


class Coordinate(BaseModel):
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)
