from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, PlainSerializer

from cemre.auth.schemas import ChallengeAnswer, ChallengeReference
from cemre.core.schemas import Amount, Money, PositiveAmount, RequestModel, ResponseModel
from cemre.loans.models import ApplicationStatus, OfferStatus
from cemre.loans.terms import (
    MAX_LOAN_AMOUNT,
    MAX_TERM_MONTHS,
    MIN_LOAN_AMOUNT,
    MIN_TERM_MONTHS,
    LoanPurpose,
    RepaymentPlan,
)

LoanAmount = Annotated[Amount, Field(ge=MIN_LOAN_AMOUNT, le=MAX_LOAN_AMOUNT)]
TermMonths = Annotated[int, Field(ge=MIN_TERM_MONTHS, le=MAX_TERM_MONTHS)]
# A fraction in a response: "0.03" is 3%.
SerializedRate = Annotated[
    Decimal, PlainSerializer(lambda rate: f"{rate.normalize():f}", return_type=str)
]


class LoanRequest(RequestModel):
    purpose: LoanPurpose
    amount: LoanAmount
    term_months: TermMonths
    repayment_plan: RepaymentPlan


class InstalmentRead(ResponseModel):
    due_date: date
    amount: Money
    principal: Money
    interest: Money
    bsmv: Money


class QuoteRead(ResponseModel):
    amount: Money
    rate: SerializedRate
    bsmv_rate: SerializedRate
    term_months: int
    repayment_plan: RepaymentPlan
    instalment: Money
    first_due_date: date
    total_interest: Money
    total_bsmv: Money
    total_repayment: Money
    schedule: list[InstalmentRead]


class OfferRead(ResponseModel):
    id: UUID
    application_id: UUID | None
    purpose: LoanPurpose
    approved_amount: Money
    remaining_amount: Money
    rate: SerializedRate
    bsmv_rate: SerializedRate
    term_months: int
    repayment_plan: RepaymentPlan
    expires_at: date
    status: OfferStatus


class LoanApplicationCreate(LoanRequest):
    client_request_id: UUID
    field_id: UUID | None = None


class StatusChangeRead(ResponseModel):
    status: ApplicationStatus
    changed_at: datetime


class LoanApplicationRead(ResponseModel):
    id: UUID
    purpose: LoanPurpose
    amount: Money
    term_months: int
    repayment_plan: RepaymentPlan
    field_id: UUID | None
    status: ApplicationStatus
    timeline: list[StatusChangeRead]
    rejection_reason: str | None
    offer: OfferRead | None
    created_at: datetime
    updated_at: datetime


class DrawdownAmount(RequestModel):
    amount: PositiveAmount


class DrawdownDetails(DrawdownAmount):
    account_id: UUID


class DrawdownCreate(DrawdownDetails, ChallengeAnswer):
    client_request_id: UUID


class DrawdownSummaryRead(ResponseModel):
    id: UUID
    client_request_id: UUID
    reference: str
    status: Literal["completed"] = "completed"
    offer_id: UUID
    purpose: LoanPurpose
    amount: Money
    account_id: UUID
    account_name: str
    account_iban: str | None
    liability_id: UUID
    created_at: datetime


class DrawdownRead(DrawdownSummaryRead):
    account_balance_after: Money
    offer_remaining_after: Money
    quote: QuoteRead


class DrawdownResolutionCreate(ChallengeReference):
    client_request_id: UUID


class DrawdownResolutionRead(ResponseModel):
    status: Literal["completed", "failed"]
    drawdown: DrawdownRead | None
