from collections.abc import Sequence

from fastapi import APIRouter
from sqlalchemy import func

from cemre.auth.dependencies import SignedInUser
from cemre.banking.models import Account, Liability
from cemre.banking.schemas import AccountRead, LiabilityRead
from cemre.core.dependencies import Database
from cemre.core.routing import ApiRoute
from cemre.core.rows import RowValues, fetch_row_values, select_owned
from cemre.loans.terms import LOAN_CURRENCY

IBAN_WITHOUT_CHECK_DIGITS = func.substr(Account.iban, 5)
ACCOUNTS_QUERY = select_owned(Account).order_by(
    Account.currency != LOAN_CURRENCY, Account.kind, IBAN_WITHOUT_CHECK_DIGITS, Account.id
)
LIABILITIES_QUERY = select_owned(Liability).order_by(Liability.next_due_date, Liability.id)

router = APIRouter(tags=["banking"], route_class=ApiRoute)


@router.get("/accounts", response_model=list[AccountRead])
def list_accounts(user: SignedInUser, database: Database) -> Sequence[Account]:
    """Return the farmer's accounts, TRY deposit accounts first."""
    return database.scalars(ACCOUNTS_QUERY, {"user_id": user.id}).all()


@router.get("/liabilities", response_model=list[LiabilityRead])
def list_liabilities(user: SignedInUser, database: Database) -> list[RowValues]:
    """Return the farmer's loans by next due date. `GET /drawdowns/{id}` has a loan's schedule."""
    return fetch_row_values(database, LIABILITIES_QUERY, user_id=user.id)
