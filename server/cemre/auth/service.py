"""The sign-in steps and the password change."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from cemre.audit.models import AuditEvent
from cemre.auth import challenges, lockout, sessions
from cemre.auth.credentials import hash_password, list_national_id_hashes, verify_password
from cemre.auth.errors import (
    ChallengeExpiredError,
    CustomerBlockedError,
    InvalidCredentialsError,
    PasswordExpiredError,
    UnchangedPasswordError,
    WrongPasswordError,
)
from cemre.auth.models import Challenge, ChallengePurpose
from cemre.auth.schemas import (
    ChallengeAnswer,
    ChallengeRead,
    Credentials,
    PasswordChange,
    SessionRead,
)
from cemre.core.clock import get_current_time
from cemre.core.errors import RateLimitError
from cemre.core.language import Language, LocalizedText
from cemre.runtime import Runtime
from cemre.users.models import User
from cemre.users.schemas import ProfileRead

SIGN_IN_SMS = LocalizedText(
    tr="Cemre giriş kodunuz: {code}. Bu kodu kimseyle paylaşmayın.",
    en="Your Cemre sign-in code: {code}. Do not share it with anyone.",
)


def send_sign_in_code(
    database: Session, runtime: Runtime, *, user: User, language: Language
) -> ChallengeRead:
    return challenges.issue_challenge(
        database,
        runtime,
        user=user,
        purpose=ChallengePurpose.SIGN_IN,
        build_text=lambda code: SIGN_IN_SMS.get_text(language).format(code=code),
    )


def start_sign_in(
    database: Session, runtime: Runtime, *, credentials: Credentials, language: Language
) -> ChallengeRead:
    id_hashes = list_national_id_hashes(runtime.settings, credentials.national_id)
    # Unknown IDs are counted and timed like known ones, so no response reveals a customer.
    counter = lockout.begin_attempt(database, key=id_hashes[0])
    user = database.scalar(select(User).where(User.national_id_hash.in_(id_hashes)))
    if user is not None:
        # Also after a wrong password, so that the stored hash is always the lockout key.
        user.national_id_hash = id_hashes[0]
    is_valid = verify_password(credentials.password, user.password_hash if user else None)
    if user is None or not is_valid:
        database.add(AuditEvent(action="sign_in.failed", user_id=user.id if user else None))
        lockout.reject_attempt(counter, InvalidCredentialsError("credentials do not match"))
    if user.is_blocked:
        raise CustomerBlockedError(f"user_id={user.id} is blocked")
    if user.password_expires_at is not None and user.password_expires_at <= get_current_time():
        raise PasswordExpiredError(f"password_expires_at={user.password_expires_at} has passed")
    return send_sign_in_code(database, runtime, user=user, language=language)


def get_sign_in_challenge(database: Session, *, challenge_id: str) -> tuple[Challenge, User]:
    row = database.execute(
        select(Challenge, User)
        .filter(Challenge.id == challenge_id, Challenge.purpose == ChallengePurpose.SIGN_IN)
        .join(User, User.id == Challenge.user_id)
        .where(~User.is_blocked)
    ).first()
    if row is None:
        raise ChallengeExpiredError("challenge_id is unknown or consumed")
    challenge, user = row
    return challenge, user


def resend_sign_in_code(
    database: Session, runtime: Runtime, *, challenge_id: str, language: Language
) -> ChallengeRead:
    challenge, user = get_sign_in_challenge(database, challenge_id=challenge_id)
    age = get_current_time() - challenge.created_at
    if age < challenges.RESEND_DELAY:
        retry_at = challenge.created_at + challenges.RESEND_DELAY
        raise RateLimitError(f"challenge age={age} is below RESEND_DELAY", retry_at=retry_at)
    if age > sessions.IDLE_TIMEOUT:
        raise ChallengeExpiredError(f"challenge age={age} exceeds IDLE_TIMEOUT")
    return send_sign_in_code(database, runtime, user=user, language=language)


def complete_sign_in(
    database: Session, runtime: Runtime, *, answer: ChallengeAnswer, language: Language
) -> SessionRead:
    _, user = get_sign_in_challenge(database, challenge_id=answer.challenge_id)
    challenges.consume_challenge(
        database, runtime, user=user, purpose=ChallengePurpose.SIGN_IN, answer=answer
    )
    user.language = language
    database.add(AuditEvent(action="sign_in.completed", user_id=user.id))
    token = sessions.create_session_token(database, runtime.settings, user_id=user.id)
    return SessionRead(token=token, profile=ProfileRead.model_validate(user))


def get_password_change_lockout_key(user_id: UUID) -> str:
    return f"password_change:{user_id}"


def clear_password_lockouts(database: Session, user: User) -> None:
    lockout.reset_failures(database, key=user.national_id_hash)
    lockout.reset_failures(database, key=get_password_change_lockout_key(user.id))


def change_password(
    database: Session, *, session_user: sessions.SessionUser, change: PasswordChange
) -> User:
    counter = lockout.begin_attempt(database, key=get_password_change_lockout_key(session_user.id))
    user = database.get_one(User, session_user.id)
    if not verify_password(change.current_password, user.password_hash):
        lockout.reject_attempt(counter, WrongPasswordError("current_password does not match"))
    if change.new_password == change.current_password:
        raise UnchangedPasswordError("new_password equals current_password")
    counter.failure_count = 0
    user.password_hash = hash_password(change.new_password)
    user.must_change_password = False
    user.password_expires_at = None
    sessions.revoke_user_sessions(
        database, user_id=user.id, except_session_id=session_user.session_id
    )
    database.add(AuditEvent(action="password.changed", user_id=user.id))
    return user
