from collections.abc import Sequence

from fastapi import APIRouter
from sqlalchemy import func, select

from cemre.auth.dependencies import SignedInUser
from cemre.banking.models import Account, Liability
from cemre.banking.schemas import AccountRead, LiabilityRead
from cemre.core.dependencies import Database
from cemre.core.routing import ApiRoute
from cemre.loans.terms import LOAN_CURRENCY

router = APIRouter(tags=["banking"], route_class=ApiRoute)


@router.get("/accounts", response_model=list[AccountRead])
def list_accounts(user: SignedInUser, database: Database) -> Sequence[Account]:
    """Return the farmer's accounts, TRY deposit accounts first."""
    iban_without_check_digits = func.substr(Account.iban, 5)
    return database.scalars(
        select(Account)
        .filter_by(user_id=user.id)
        .order_by(
            Account.currency != LOAN_CURRENCY, Account.kind, iban_without_check_digits, Account.id
        )
    ).all()


@router.get("/liabilities", response_model=list[LiabilityRead])
def list_liabilities(user: SignedInUser, database: Database) -> Sequence[Liability]:
    """Return the farmer's loans by next due date. `GET /drawdowns/{id}` has a loan's schedule."""
    return database.scalars(
        select(Liability).filter_by(user_id=user.id).order_by(Liability.next_due_date, Liability.id)
    ).all()
