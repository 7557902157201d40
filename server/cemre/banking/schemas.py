from datetime import date
from uuid import UUID

from cemre.banking.models import AccountKind
from cemre.core.schemas import Money, ResponseModel
from cemre.loans.terms import LoanPurpose


class AccountRead(ResponseModel):
    id: UUID
    kind: AccountKind
    name: str
    iban: str | None
    balance: Money
    currency: str
    accepts_drawdowns: bool


class LiabilityRead(ResponseModel):
    id: UUID
    product: str
    purpose: LoanPurpose | None
    principal: Money
    outstanding: Money
    next_due_date: date
    next_instalment: Money
    drawdown_id: UUID | None
