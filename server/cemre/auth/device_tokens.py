"""Tokens with which a closed app polls its alerts."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from cemre.auth.credentials import compute_token_digest
from cemre.auth.errors import InvalidSessionError
from cemre.auth.models import DeviceToken
from cemre.core.clock import get_current_time
from cemre.users.models import User

DEVICE_TOKEN_PREFIX = "device_"
DEVICE_TOKEN_LIFETIME = timedelta(days=90)


def create_device_token(database: Session, *, user_id: UUID, session_id: UUID) -> str:
    """Return a new token, which replaces any that the same session issued."""
    token = DEVICE_TOKEN_PREFIX + secrets.token_urlsafe(32)
    values = {
        "token_digest": compute_token_digest(token),
        "expires_at": get_current_time() + DEVICE_TOKEN_LIFETIME,
    }
    database.execute(
        insert(DeviceToken)
        .values(session_id=session_id, user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[DeviceToken.session_id], set_=values)
    )
    return token


def get_device_owner_id(database: Session, *, token: str) -> UUID:
    user_id = database.scalar(
        select(User.id)
        .join(DeviceToken)
        .where(
            DeviceToken.token_digest == compute_token_digest(token),
            DeviceToken.expires_at > get_current_time(),
            ~User.is_blocked,
        )
    )
    if user_id is None:
        raise InvalidSessionError("device token is revoked or expired")
    return user_id
