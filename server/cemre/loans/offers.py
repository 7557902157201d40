from collections.abc import Sequence
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from cemre.core.clock import get_current_date
from cemre.core.events import EventTopic, publish_event
from cemre.core.rows import select_owned
from cemre.loans.errors import (
    AmountExceedsOfferError,
    OfferExpiredError,
    OfferNotFoundError,
    RequestIdReusedError,
)
from cemre.loans.models import LoanOffer, OfferStatus
from cemre.loans.operator_schemas import OfferConditions, OfferCreate
from cemre.loans.rates import get_loan_rate
from cemre.loans.terms import LoanPurpose, RepaymentPlan
from cemre.operator.customers.service import get_customer
from cemre.users.locking import lock_user

DEFAULT_OFFER_LIFETIME = timedelta(days=30)
OFFERS_QUERY = select_owned(LoanOffer).order_by(LoanOffer.expires_at, LoanOffer.id)


def list_offers(database: Session, *, user_id: UUID) -> Sequence[LoanOffer]:
    return database.scalars(OFFERS_QUERY, {"user_id": user_id}).all()


def get_offer(
    database: Session, *, user_id: UUID, offer_id: UUID, for_update: bool = False
) -> LoanOffer:
    statement = select(LoanOffer).filter_by(id=offer_id, user_id=user_id)
    offer = database.scalar(statement.with_for_update() if for_update else statement)
    if offer is None:
        raise OfferNotFoundError(f"offer_id={offer_id} not found")
    return offer


def validate_drawable_amount(offer: LoanOffer, amount: Decimal) -> None:
    if offer.status is OfferStatus.EXPIRED:
        raise OfferExpiredError(f"offer_id={offer.id}: expires_at={offer.expires_at} has passed")
    if amount > offer.remaining_amount:
        raise AmountExceedsOfferError(f"offer_id={offer.id}: amount exceeds remaining_amount")


def build_offer(
    database: Session,
    *,
    user_id: UUID,
    purpose: LoanPurpose,
    amount: Decimal,
    term_months: int,
    repayment_plan: RepaymentPlan,
    conditions: OfferConditions,
) -> LoanOffer:
    """Return an unsaved offer with a copy of the rates, so later rate changes do not reach it."""
    loan_rate = get_loan_rate(database, purpose)
    today = get_current_date()
    expires_at = conditions.expires_at or today + DEFAULT_OFFER_LIFETIME
    if expires_at < today:
        raise OfferExpiredError(f"expires_at={expires_at} is before today={today}")
    return LoanOffer(
        user_id=user_id,
        purpose=purpose,
        approved_amount=amount,
        remaining_amount=amount,
        rate=loan_rate.rate if conditions.rate is None else conditions.rate,
        bsmv_rate=loan_rate.bsmv_rate,
        term_months=term_months,
        repayment_plan=repayment_plan,
        expires_at=expires_at,
    )


def create_preapproved_offer(database: Session, *, offer_id: UUID, body: OfferCreate) -> LoanOffer:
    user_id = get_customer(database, customer_no=body.customer_no).id
    lock_user(database, user_id=user_id)
    if offer := database.get(LoanOffer, offer_id):
        is_replay = (
            (offer.user_id, offer.purpose, offer.approved_amount)
            == (user_id, body.purpose, body.amount)
            and (offer.term_months, offer.repayment_plan) == (body.term_months, body.repayment_plan)
            and body.rate in (None, offer.rate)
            and body.expires_at in (None, offer.expires_at)
        )
        if not is_replay:
            raise RequestIdReusedError(f"offer_id={offer_id} exists with other values")
        return offer
    offer = build_offer(
        database,
        user_id=user_id,
        purpose=body.purpose,
        amount=body.amount,
        term_months=body.term_months,
        repayment_plan=body.repayment_plan,
        conditions=body,
    )
    offer.id = offer_id
    database.add(offer)
    publish_event(database, EventTopic.BANKING, user_id=user_id)
    return offer
