"""A stand-in loan officer: reviews each application, then approves it unless it is very large."""

from contextlib import suppress
from datetime import timedelta
from decimal import Decimal

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from cemre.core.clock import get_current_time
from cemre.core.database import open_transaction
from cemre.core.tasks import TaskDefinition
from cemre.loans import review
from cemre.loans.errors import RateNotSetError
from cemre.loans.models import OPEN_STATUSES, ApplicationStatus, LoanApplication
from cemre.loans.operator_schemas import ApplicationApproval
from cemre.runtime import Runtime

# Long enough to try cancelling a new application.
STEP_DELAY = timedelta(seconds=20)
MAX_APPROVED_AMOUNT = Decimal(3_000_000)
REJECTION_REASON = "İstenen tutar, işletmenizin geri ödeme gücünü aşıyor."


def select_open_applications() -> Select[LoanApplication]:
    return (
        select(LoanApplication).where(LoanApplication.status.in_(OPEN_STATUSES)).with_for_update()
    )


def advance_application(database: Session, application: LoanApplication) -> None:
    if application.status is ApplicationStatus.SUBMITTED:
        review.start_review(database, application_id=application.id)
    elif application.amount > MAX_APPROVED_AMOUNT:
        review.reject_application(database, application_id=application.id, reason=REJECTION_REASON)
    else:
        review.approve_application(
            database, application_id=application.id, approval=ApplicationApproval()
        )


def advance_due_applications(runtime: Runtime) -> None:
    is_due = LoanApplication.updated_at <= get_current_time() - STEP_DELAY
    with open_transaction(runtime.engine) as database:
        for application in database.scalars(select_open_applications().where(is_due)).all():
            # An unseeded database has no rates, so its applications stay under review.
            with suppress(RateNotSetError), database.begin_nested():
                advance_application(database, application)


TASKS = [TaskDefinition(advance_due_applications, interval=timedelta(seconds=5))]
