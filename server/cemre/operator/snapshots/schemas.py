from datetime import UTC, datetime
from enum import StrEnum, auto
from typing import Annotated, Self

from pydantic import AfterValidator, AwareDatetime, Field, model_validator
from stdnum import iban

from cemre.banking.models import AccountKind
from cemre.core.clock import MAX_CLOCK_SKEW, get_current_time
from cemre.core.schemas import Amount, ResponseModel
from cemre.operator.value_types import (
    BankNumber,
    ContractDate,
    CustomerNo,
    DisplayName,
    NonNegativeAmount,
    OperatorRequest,
    reject_duplicates,
)

# Every customer of a batch stays locked until it commits.
MAX_BATCH_SIZE = 100
MAX_RECORD_COUNT = 100
MIN_SNAPSHOT_TIME = datetime(2000, 1, 1, tzinfo=UTC)


def validate_snapshot_time(snapshot_at: datetime) -> datetime:
    # A time in the future would make every correct snapshot stale until then.
    if not MIN_SNAPSHOT_TIME <= snapshot_at <= get_current_time() + MAX_CLOCK_SKEW:
        raise ValueError("expected a time from the year 2000 to 5 minutes after serverTime")
    return snapshot_at


def parse_iban(text: str) -> str:
    return iban.validate(text)


Iban = Annotated[str, Field(pattern=r"^[A-Za-z0-9 ]{15,42}$"), AfterValidator(parse_iban)]


class CardLoanSnapshot(OperatorRequest):
    total_limit: NonNegativeAmount
    used_amount: NonNegativeAmount
    available_limit: Amount


class AccountSnapshot(OperatorRequest):
    account_no: BankNumber
    kind: AccountKind
    name: DisplayName
    iban: Iban | None = None
    balance: Amount
    currency: str = Field(pattern=r"^[A-Z]{3}$")


class LiabilitySnapshot(OperatorRequest):
    loan_no: BankNumber
    # Identifies a loan drawn in the app.
    drawdown_reference: BankNumber | None = None
    product: DisplayName
    principal: NonNegativeAmount
    outstanding: NonNegativeAmount
    next_due_date: ContractDate
    next_instalment: NonNegativeAmount


class CustomerSnapshot(OperatorRequest):
    """A customer's complete ledger. Omitted records are removed, so no member has a default."""

    customer_no: CustomerNo
    snapshot_at: Annotated[AwareDatetime, AfterValidator(validate_snapshot_time)]
    last_drawdown_reference: BankNumber | None
    card_loan: CardLoanSnapshot | None
    accounts: list[AccountSnapshot] = Field(max_length=MAX_RECORD_COUNT)
    liabilities: list[LiabilitySnapshot] = Field(max_length=MAX_RECORD_COUNT)

    @property
    def liability_references(self) -> list[str]:
        return [loan.drawdown_reference for loan in self.liabilities if loan.drawdown_reference]

    @model_validator(mode="after")
    def validate_unique_numbers(self) -> Self:
        reject_duplicates("accountNo", (account.account_no for account in self.accounts))
        reject_duplicates("loanNo", (liability.loan_no for liability in self.liabilities))
        reject_duplicates("drawdownReference", self.liability_references)
        return self


class SnapshotBatch(OperatorRequest):
    snapshots: list[CustomerSnapshot] = Field(max_length=MAX_BATCH_SIZE)

    @model_validator(mode="after")
    def validate_unique_customers(self) -> Self:
        reject_duplicates("customerNo", (snapshot.customer_no for snapshot in self.snapshots))
        return self


class SnapshotRefusalReason(StrEnum):
    UNKNOWN_CUSTOMER = auto()
    STALE_SNAPSHOT = auto()
    UNKNOWN_DRAWDOWN = auto()
    DRAWDOWN_NOT_BOOKED = auto()
    DRAWDOWN_LIABILITY_MISSING = auto()


class SnapshotRefusal(ResponseModel):
    customer_no: str
    reason: SnapshotRefusalReason


class SnapshotBatchResult(ResponseModel):
    applied_count: int
    refusals: list[SnapshotRefusal]
