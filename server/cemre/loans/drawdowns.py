"""The drawdown protocol. Locks are taken in the order user, offer, challenge."""

from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from cemre.audit.models import AuditEvent
from cemre.auth import challenges
from cemre.auth.models import ChallengePurpose
from cemre.auth.schemas import ChallengeRead
from cemre.banking.models import Account, Liability
from cemre.core.errors import NotFoundError
from cemre.core.events import EventTopic, publish_event
from cemre.core.language import Language
from cemre.loans.errors import AccountNotFoundError, IneligibleAccountError, RequestIdReusedError
from cemre.loans.models import Drawdown, LoanOffer
from cemre.loans.offers import get_offer, validate_drawable_amount
from cemre.loans.schemas import DrawdownCreate, DrawdownDetails, DrawdownResolutionCreate
from cemre.loans.texts import PRODUCT_NAMES, build_drawdown_sms
from cemre.runtime import Runtime
from cemre.users.locking import lock_user
from cemre.users.models import User


def get_target_account(database: Session, *, user_id: UUID, account_id: UUID) -> Account:
    account = database.scalar(select(Account).filter_by(id=account_id, user_id=user_id))
    if account is None:
        raise AccountNotFoundError(f"account_id={account_id} not found")
    if not account.accepts_drawdowns:
        raise IneligibleAccountError(f"account_id={account_id} is not a TRY deposit account")
    return account


def build_binding(offer_id: UUID, details: DrawdownDetails) -> str:
    return f"{offer_id}|{details.amount:.2f}|{details.account_id}"


def issue_drawdown_challenge(
    database: Session,
    runtime: Runtime,
    *,
    user_id: UUID,
    offer_id: UUID,
    details: DrawdownDetails,
    language: Language,
) -> ChallengeRead:
    offer = get_offer(database, user_id=user_id, offer_id=offer_id)
    account = get_target_account(database, user_id=user_id, account_id=details.account_id)
    validate_drawable_amount(offer, details.amount)
    return challenges.issue_challenge(
        database,
        runtime,
        user=database.get_one(User, user_id),
        purpose=ChallengePurpose.DRAWDOWN,
        binding=build_binding(offer_id, details),
        build_text=lambda code: build_drawdown_sms(code, details.amount, account, language),
    )


def find_drawdown_by_request_id(
    database: Session, *, user_id: UUID, client_request_id: UUID
) -> Drawdown | None:
    return database.scalar(
        select(Drawdown).filter_by(user_id=user_id, client_request_id=client_request_id)
    )


def build_liability(drawdown: Drawdown, language: Language) -> Liability:
    quote = drawdown.quote
    return Liability(
        id=drawdown.liability_id,
        user_id=drawdown.user_id,
        product=PRODUCT_NAMES[drawdown.purpose].get_text(language),
        principal=drawdown.amount,
        outstanding=drawdown.amount,
        next_due_date=quote.first_due_date,
        next_instalment=quote.instalment,
        drawdown_id=drawdown.id,
        purpose=drawdown.purpose,
    )


def write_ledger_entries(
    database: Session, *, user: User, offer: LoanOffer, account: Account, body: DrawdownCreate
) -> Drawdown:
    offer.remaining_amount -= body.amount
    account.balance += body.amount
    drawdown = Drawdown(
        user_id=user.id,
        client_request_id=body.client_request_id,
        offer=offer,
        amount=body.amount,
        account_id=account.id,
        account_name=account.name,
        account_iban=account.iban,
        liability_id=uuid4(),
        account_balance_after=account.balance,
        offer_remaining_after=offer.remaining_amount,
    )
    database.add(drawdown)
    database.flush()
    database.add(build_liability(drawdown, user.language))
    database.add(AuditEvent(action="drawdown.completed", user_id=user.id, subject=str(drawdown.id)))
    publish_event(database, EventTopic.BANKING, user_id=user.id)
    return drawdown


def create_drawdown(
    database: Session, runtime: Runtime, *, user_id: UUID, offer_id: UUID, body: DrawdownCreate
) -> Drawdown:
    user = lock_user(database, user_id=user_id)
    offer = get_offer(database, user_id=user_id, offer_id=offer_id, for_update=True)
    # A replay is answered before the other checks: its code is consumed and its offer reduced.
    if original := find_drawdown_by_request_id(
        database, user_id=user_id, client_request_id=body.client_request_id
    ):
        original_values = (original.offer_id, original.amount, original.account_id)
        if original_values != (offer_id, body.amount, body.account_id):
            raise RequestIdReusedError(
                f"client_request_id={body.client_request_id} exists with other values"
            )
        return original
    account = get_target_account(database, user_id=user_id, account_id=body.account_id)
    validate_drawable_amount(offer, body.amount)
    challenges.consume_challenge(
        database,
        runtime,
        user=user,
        purpose=ChallengePurpose.DRAWDOWN,
        answer=body,
        binding=build_binding(offer_id, body),
    )
    return write_ledger_entries(database, user=user, offer=offer, account=account, body=body)


def resolve_drawdown(
    database: Session, *, user_id: UUID, offer_id: UUID, body: DrawdownResolutionCreate
) -> Drawdown | None:
    """Return the request's drawdown, or None after making sure that it can never complete."""
    # The locks wait for a request that is executing; the invalidation stops one still in transit.
    lock_user(database, user_id=user_id)
    get_offer(database, user_id=user_id, offer_id=offer_id, for_update=True)
    challenges.invalidate_challenge(database, user_id=user_id, challenge_id=body.challenge_id)
    return find_drawdown_by_request_id(
        database, user_id=user_id, client_request_id=body.client_request_id
    )


def get_drawdown(database: Session, *, user_id: UUID, drawdown_id: UUID) -> Drawdown:
    drawdown = database.scalar(select(Drawdown).filter_by(id=drawdown_id, user_id=user_id))
    if drawdown is None:
        raise NotFoundError(f"drawdown_id={drawdown_id} not found")
    return drawdown
