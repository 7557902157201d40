from datetime import date
from decimal import Decimal
from typing import Annotated

from pydantic import Field, WithJsonSchema

from cemre.core.schemas import ResponseModel, TrimmedText, require_decimal_format
from cemre.loans.models import ApplicationStatus
from cemre.loans.schemas import (
    DrawdownRead,
    LoanAmount,
    LoanApplicationRead,
    LoanRequest,
    SerializedRate,
    TermMonths,
)
from cemre.loans.terms import LoanPurpose
from cemre.operator.value_types import OperatorRequest

RATE_PATTERN = r"^0(\.[0-9]{1,6})?$"
MAX_RATE = Decimal("0.2")

RateInput = Annotated[
    Decimal,
    Field(le=MAX_RATE),
    require_decimal_format(
        RATE_PATTERN, 'a fraction as a string with at most 6 decimals: "0.03" for 3%'
    ),
    WithJsonSchema({"type": "string", "pattern": RATE_PATTERN}),
]


class LoanRateWrite(OperatorRequest):
    rate: RateInput
    bsmv_rate: RateInput


class LoanRateRead(ResponseModel):
    purpose: LoanPurpose
    rate: SerializedRate
    bsmv_rate: SerializedRate


class OfferConditions(OperatorRequest):
    rate: RateInput | None = Field(None, description="Default: the rate of the purpose")
    expires_at: date | None = Field(None, description="Default: 30 days from today")


class ApplicationApproval(OfferConditions):
    approved_amount: LoanAmount | None = Field(None, description="Default: as applied for")
    term_months: TermMonths | None = Field(None, description="Default: as applied for")


class ApplicationRejection(OperatorRequest):
    reason: Annotated[TrimmedText, Field(max_length=500)]


class OfferCreate(LoanRequest, OfferConditions):
    customer_no: str


class ApplicationFilter(OperatorRequest):
    status: ApplicationStatus | None = None
    customer_no: str | None = None
    cursor: str | None = None


class DrawdownFilter(OperatorRequest):
    created_on: date | None = Field(None, description="A calendar date in Europe/Istanbul")
    customer_no: str | None = None
    cursor: str | None = None


class BorrowerRead(ResponseModel):
    customer_no: str
    first_name: str
    last_name: str


class OperatorApplicationRead(LoanApplicationRead):
    customer: BorrowerRead


class OperatorDrawdownRead(DrawdownRead):
    sequence_number: int
    customer: BorrowerRead
