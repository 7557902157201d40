"""Indicative rates, and the quotes that farmers see before they apply."""

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from cemre.core.clock import get_current_date
from cemre.loans.errors import RateNotSetError
from cemre.loans.models import LoanRate
from cemre.loans.operator_schemas import LoanRateWrite
from cemre.loans.schedule import Quote, compute_quote
from cemre.loans.schemas import LoanRequest
from cemre.loans.terms import LoanPurpose


def get_loan_rate(database: Session, purpose: LoanPurpose) -> LoanRate:
    loan_rate = database.get(LoanRate, purpose)
    if loan_rate is None:
        raise RateNotSetError(f"purpose={purpose} has no rate")
    return loan_rate


def save_loan_rate(database: Session, purpose: LoanPurpose, body: LoanRateWrite) -> LoanRate:
    rates = body.model_dump()
    return database.scalars(
        insert(LoanRate)
        .values(purpose=purpose, **rates)
        .on_conflict_do_update(index_elements=[LoanRate.purpose], set_=rates)
        .returning(LoanRate)
    ).one()


def compute_indicative_quote(database: Session, request: LoanRequest) -> Quote:
    loan_rate = get_loan_rate(database, request.purpose)
    return compute_quote(
        amount=request.amount,
        rate=loan_rate.rate,
        bsmv_rate=loan_rate.bsmv_rate,
        term_months=request.term_months,
        repayment_plan=request.repayment_plan,
        start_date=get_current_date(),
    )
