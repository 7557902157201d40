import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from cemre.auth.schemas import NationalId
from cemre.core.schemas import ResponseModel
from cemre.operator.value_types import CustomerNo, DisplayName, OperatorRequest, Province

MOBILE_PHONE_PATTERN = re.compile(r"(?:\+90|0090|90|0)?(5[0-9]{9})")


def parse_mobile_phone(text: str) -> str:
    """Convert `0 (532) 123 45 67` and its usual variants to `+905321234567`."""
    match = MOBILE_PHONE_PATTERN.fullmatch(re.sub(r"[\s().-]", "", text))
    if match is None:
        raise ValueError("expected a Turkish mobile number such as +905321234567")
    return f"+90{match[1]}"


MobilePhone = Annotated[
    str, Field(max_length=32, examples=["+905321234567"]), AfterValidator(parse_mobile_phone)
]


class CustomerCreate(OperatorRequest):
    customer_no: CustomerNo
    national_id: NationalId
    first_name: DisplayName
    last_name: DisplayName
    phone: MobilePhone
    province: Province


class CustomerUpdate(OperatorRequest):
    """A member that is absent or null keeps its value."""

    first_name: DisplayName | None = None
    last_name: DisplayName | None = None
    phone: MobilePhone | None = None
    province: Province | None = None


class CustomerDetails(ResponseModel):
    id: UUID
    customer_no: str
    first_name: str
    last_name: str
    phone: str
    province: str
    is_blocked: bool
    must_change_password: bool
    created_at: datetime


class IssuedPassword(ResponseModel):
    customer: CustomerDetails
    temporary_password: str
