from fastapi import APIRouter

from cemre.auth.dependencies import SignedInUser
from cemre.card_loan.models import CardLoan
from cemre.card_loan.schemas import CardLoanRead
from cemre.core.dependencies import Database
from cemre.core.routing import ApiRoute

router = APIRouter(tags=["card_loan"], route_class=ApiRoute)


@router.get("/card-loan", response_model=CardLoanRead | None)
def get_card_loan(user: SignedInUser, database: Database) -> CardLoan | None:
    """Return the farmer's card loan, or null when they have none."""
    return database.get(CardLoan, user.id)
