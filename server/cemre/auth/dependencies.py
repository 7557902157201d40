import asyncio
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request, Security
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from cemre.auth import device_tokens, sessions
from cemre.auth.credentials import compute_digest
from cemre.auth.errors import InvalidSessionError, PasswordChangeRequiredError
from cemre.auth.sessions import SessionUser
from cemre.core.dependencies import ApiRuntime, Database
from cemre.core.rate_limit import enforce_rate_limit

bearer_scheme = HTTPBearer(scheme_name="SessionToken", auto_error=False)
Bearer = Annotated[HTTPAuthorizationCredentials | None, Security(bearer_scheme)]


def get_bearer_token(bearer: HTTPAuthorizationCredentials | None) -> str:
    if bearer is None:
        raise InvalidSessionError("Authorization header is missing")
    return bearer.credentials


async def authenticate_request(request: Request, bearer: Bearer, database: Database) -> SessionUser:
    settings = request.app.state.runtime.settings
    session_id = sessions.decode_session_id(settings, get_bearer_token(bearer))

    def read_session() -> SessionUser:
        user = sessions.get_session_user(database, session_id=session_id)
        if "X-Background-Request" not in request.headers:
            sessions.extend_session(database, user)
        return user

    return await asyncio.to_thread(read_session)


# Also admits a farmer who still has a temporary password.
AuthenticatedUser = Annotated[SessionUser, Depends(authenticate_request)]


def reject_temporary_password(user: SessionUser) -> None:
    if user.must_change_password:
        raise PasswordChangeRequiredError(f"user_id={user.id} has a temporary password")


async def require_permanent_password(
    request: Request, bearer: Bearer, database: Database
) -> SessionUser:
    # A direct call, because FastAPI solves each nested dependency anew on every request.
    user = await authenticate_request(request, bearer, database)
    reject_temporary_password(user)
    return user


SignedInUser = Annotated[SessionUser, Depends(require_permanent_password)]


def authenticate_alert_reader(bearer: Bearer, runtime: ApiRuntime, database: Database) -> UUID:
    token = get_bearer_token(bearer)
    if token.startswith(device_tokens.DEVICE_TOKEN_PREFIX):
        return device_tokens.get_device_owner_id(database, token=token)
    session_id = sessions.decode_session_id(runtime.settings, token)
    user = sessions.get_session_user(database, session_id=session_id)
    reject_temporary_password(user)
    return user.id


AlertReaderId = Annotated[UUID, Depends(authenticate_alert_reader)]


def throttle_source_address(request: Request, runtime: ApiRuntime, database: Database) -> None:
    """Count the request and commit before the route starts.

    Carriers put many phones behind one address, so its row must not stay locked during bcrypt.
    """
    address = request.client.host if request.client else ""
    enforce_rate_limit(
        database,
        key=f"sign_in:{compute_digest(runtime.settings.session_secret, address)}",
        limit=runtime.settings.sign_in_attempts_per_address_per_minute,
        window=timedelta(minutes=1),
    )
    database.commit()
