import secrets
from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from cemre.auth.credentials import hash_password, list_national_id_hashes
from cemre.auth.service import clear_password_lockouts
from cemre.auth.sessions import revoke_user_sessions
from cemre.core.clock import get_current_time
from cemre.core.errors import NotFoundError
from cemre.core.events import EventTopic, publish_event
from cemre.core.rows import update_row
from cemre.operator.customers.schemas import (
    CustomerCreate,
    CustomerDetails,
    CustomerUpdate,
    IssuedPassword,
)
from cemre.operator.errors import CustomerExistsError
from cemre.settings import Settings
from cemre.users.models import User

# Lower case without look-alike characters, because staff read the password aloud. 57 bits.
TEMPORARY_PASSWORD_ALPHABET = "abcdefghkmnprstuvyz23456789"
TEMPORARY_PASSWORD_LENGTH = 12
TEMPORARY_PASSWORD_LIFETIME = timedelta(hours=72)


def generate_temporary_password() -> str:
    return "".join(
        secrets.choice(TEMPORARY_PASSWORD_ALPHABET) for _ in range(TEMPORARY_PASSWORD_LENGTH)
    )


def get_customer(database: Session, *, customer_no: str) -> User:
    user = database.scalar(select(User).filter_by(customer_no=customer_no))
    if user is None:
        raise NotFoundError("customer_no not found")
    return user


def find_user_ids(database: Session, customer_numbers: Iterable[str]) -> dict[str, UUID]:
    """Map each enrolled number among `customer_numbers` to its user id."""
    rows = database.execute(
        select(User.customer_no, User.id).where(User.customer_no.in_(set(customer_numbers)))
    )
    return {row.customer_no: row.id for row in rows}


def enrol_customer(
    database: Session, settings: Settings, details: CustomerCreate
) -> IssuedPassword:
    id_hashes = list_national_id_hashes(settings, details.national_id)
    # The unique constraint cannot detect a hash written under an earlier key version.
    if database.scalar(select(User.id).where(User.national_id_hash.in_(id_hashes))):
        raise CustomerExistsError("national_id is already enrolled")
    password = generate_temporary_password()
    user = database.scalar(
        insert(User)
        .values(
            **details.model_dump(exclude={"national_id"}),
            national_id_hash=id_hashes[0],
            password_hash=hash_password(password),
            must_change_password=True,
            password_expires_at=get_current_time() + TEMPORARY_PASSWORD_LIFETIME,
        )
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        raise CustomerExistsError("customer_no or national_id is already enrolled")
    return IssuedPassword(
        customer=CustomerDetails.model_validate(user), temporary_password=password
    )


def update_customer(database: Session, user: User, changes: CustomerUpdate) -> None:
    if changes.phone not in (None, user.phone):
        # The previous number can be in someone else's hands.
        revoke_user_sessions(database, user_id=user.id)
    if update_row(user, changes.model_dump(exclude_none=True)):
        publish_event(database, EventTopic.PROFILE, user_id=user.id)


def reset_password(database: Session, user: User) -> IssuedPassword:
    password = generate_temporary_password()
    password_hash = hash_password(password)
    # Sign-in locks its failure counter before the user, so this does too.
    clear_password_lockouts(database, user)
    revoke_user_sessions(database, user_id=user.id)
    user.password_hash = password_hash
    user.must_change_password = True
    user.password_expires_at = get_current_time() + TEMPORARY_PASSWORD_LIFETIME
    return IssuedPassword(
        customer=CustomerDetails.model_validate(user), temporary_password=password
    )


def block_customer(database: Session, user: User) -> None:
    revoke_user_sessions(database, user_id=user.id)
    user.is_blocked = True


def unblock_customer(user: User) -> None:
    user.is_blocked = False
