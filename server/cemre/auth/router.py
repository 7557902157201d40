from fastapi import APIRouter, Depends

from cemre.auth import service, sessions
from cemre.auth.dependencies import AuthenticatedUser, throttle_source_address
from cemre.auth.schemas import (
    ChallengeAnswer,
    ChallengeRead,
    ChallengeReference,
    Credentials,
    PasswordChange,
    SessionRead,
)
from cemre.core.dependencies import ApiRuntime, Database
from cemre.core.request_language import RequestLanguage
from cemre.core.routing import ApiRoute
from cemre.users.models import User
from cemre.users.schemas import ProfileRead

router = APIRouter(prefix="/auth", tags=["auth"], route_class=ApiRoute)


@router.post("/login", dependencies=[Depends(throttle_source_address)])
def start_sign_in(
    body: Credentials, database: Database, runtime: ApiRuntime, language: RequestLanguage
) -> ChallengeRead:
    """Check the national ID and password, and send an SMS code."""
    return service.start_sign_in(database, runtime, credentials=body, language=language)


@router.post("/resend", dependencies=[Depends(throttle_source_address)])
def resend_sign_in_code(
    body: ChallengeReference, database: Database, runtime: ApiRuntime, language: RequestLanguage
) -> ChallengeRead:
    """Replace a sign-in challenge with a new one."""
    return service.resend_sign_in_code(
        database, runtime, challenge_id=body.challenge_id, language=language
    )


@router.post("/verify", dependencies=[Depends(throttle_source_address)])
def complete_sign_in(
    body: ChallengeAnswer, database: Database, runtime: ApiRuntime, language: RequestLanguage
) -> SessionRead:
    """Exchange the SMS code for a session token."""
    return service.complete_sign_in(database, runtime, answer=body, language=language)


@router.post("/activity", status_code=204)
async def report_activity(_user: AuthenticatedUser) -> None:
    """Extend the idle deadline while the farmer uses the app without other requests."""


@router.post("/logout", status_code=204)
def revoke_session(user: AuthenticatedUser, database: Database) -> None:
    sessions.revoke_session(database, user)


@router.post("/password", response_model=ProfileRead)
def change_password(body: PasswordChange, user: AuthenticatedUser, database: Database) -> User:
    """Change the password and end the farmer's other sessions."""
    return service.change_password(database, session_user=user, change=body)
