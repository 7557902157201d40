"""Revocable sessions: the bearer JWT names a row that every request checks."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID, uuid4

from jose import JWTError, jwt
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Session

from cemre.auth.errors import InvalidSessionError
from cemre.auth.models import Challenge, DeviceToken, UserSession
from cemre.core.clock import get_current_time
from cemre.core.events import EventTopic, publish_event
from cemre.settings import Settings
from cemre.users.locking import lock_user
from cemre.users.models import User

IDLE_TIMEOUT = timedelta(minutes=15)
SESSION_LIFETIME = timedelta(hours=12)
# Activity is written at this resolution, so that most reads write nothing.
ACTIVITY_RESOLUTION = timedelta(seconds=10)
TOKEN_ALGORITHM = "HS256"
TOKEN_AUDIENCE = "cemre-session"

SESSION_QUERY = (
    select(User.id, User.must_change_password, UserSession.last_active_at, UserSession.expires_at)
    .join(UserSession, UserSession.user_id == User.id)
    .where(UserSession.id == bindparam("session_id"), ~User.is_blocked)
)


@dataclass(frozen=True)
class SessionUser:
    id: UUID
    session_id: UUID
    must_change_password: bool
    last_active_at: datetime
    expires_at: datetime

    @property
    def deadline(self) -> datetime:
        """When the session ends without further activity."""
        return min(self.last_active_at + IDLE_TIMEOUT, self.expires_at)


def create_session_token(database: Session, settings: Settings, *, user_id: UUID) -> str:
    expires_at = get_current_time() + SESSION_LIFETIME
    session = UserSession(id=uuid4(), user_id=user_id, expires_at=expires_at)
    database.add(session)
    claims = {"sub": str(session.id), "aud": TOKEN_AUDIENCE, "exp": expires_at}
    return jwt.encode(claims, settings.session_secret.get_secret_value(), TOKEN_ALGORITHM)


def decode_session_id(settings: Settings, token: str) -> UUID:
    return verify_token(token, settings.session_secret.get_secret_value())


# A cached token cannot outlive its session: `get_session_user` checks the row's expiry.
@lru_cache(maxsize=10_000)
def verify_token(token: str, secret: str) -> UUID:
    try:
        claims = jwt.decode(
            token,
            secret,
            algorithms=[TOKEN_ALGORITHM],
            audience=TOKEN_AUDIENCE,
            options={"require_exp": True, "require_aud": True, "require_sub": True},
        )
    except JWTError as error:
        raise InvalidSessionError("token is malformed, forged or expired") from error
    return UUID(claims["sub"])


def get_session_user(database: Session, *, session_id: UUID) -> SessionUser:
    row = database.connection().execute(SESSION_QUERY, {"session_id": session_id}).first()
    user = SessionUser(session_id=session_id, **row._asdict()) if row else None
    if user is None or user.deadline <= get_current_time():
        raise InvalidSessionError(f"session_id={session_id} is revoked or expired")
    return user


def extend_session(database: Session, user: SessionUser) -> None:
    """Record activity and commit, so that a request never waits while it locks its session."""
    now = get_current_time()
    if now - user.last_active_at < ACTIVITY_RESOLUTION:
        return
    # A locked row is being extended or revoked by a concurrent request, so it is skipped.
    unlocked_session = (
        select(UserSession.id).filter_by(id=user.session_id).with_for_update(skip_locked=True)
    )
    database.execute(
        update(UserSession).where(UserSession.id.in_(unlocked_session)).values(last_active_at=now)
    )
    database.commit()


def revoke_session(database: Session, user: SessionUser) -> None:
    database.execute(delete(DeviceToken).filter_by(session_id=user.session_id))
    database.execute(delete(UserSession).filter_by(id=user.session_id))
    publish_event(database, EventTopic.SESSION, user_id=user.id)


def revoke_user_sessions(
    database: Session, *, user_id: UUID, except_session_id: UUID | None = None
) -> None:
    """End the user's sessions, device tokens and outstanding SMS codes."""
    # `consume_challenge` locks the user before the code. The opposite order would deadlock.
    lock_user(database, user_id=user_id)
    database.execute(
        delete(DeviceToken)
        .filter_by(user_id=user_id)
        .where(DeviceToken.session_id != except_session_id)
    )
    database.execute(delete(Challenge).filter_by(user_id=user_id))
    database.execute(
        delete(UserSession).filter_by(user_id=user_id).where(UserSession.id != except_session_id)
    )
    publish_event(database, EventTopic.SESSION, user_id=user_id)
