"""Lets an end-to-end test take the stand-in loan officer's steps itself."""

from fastapi import APIRouter

from cemre.core.dependencies import Database
from cemre.core.schemas import RequestModel
from cemre.loans.models import LoanApplication
from dev.loan_officer import advance_application, select_open_applications

router = APIRouter(prefix="/dev", include_in_schema=False)


class FarmerReference(RequestModel):
    phone: str


@router.post("/loan-applications/advance", status_code=204)
def advance_farmer_applications(body: FarmerReference, database: Database) -> None:
    """Move each open application of the farmer with `phone` to its next status."""
    is_owned = LoanApplication.customer.has(phone=body.phone)
    for application in database.scalars(select_open_applications().where(is_owned)).all():
        advance_application(database, application)
