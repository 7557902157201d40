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


async def get_bearer_token(
    bearer: Annotated[HTTPAuthorizationCredentials | None, Security(bearer_scheme)],
) -> str:
    if bearer is None:
        raise InvalidSessionError("Authorization header is missing")
    return bearer.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def authenticate_request(
    request: Request, token: BearerToken, runtime: ApiRuntime, database: Database
) -> SessionUser:
    session_id = sessions.decode_session_id(runtime.settings, token)
    user = sessions.get_session_user(database, session_id=session_id)
    if "X-Background-Request" not in request.headers:
        sessions.extend_session(database, user)
    return user


# Also admits a farmer who still has a temporary password.
AuthenticatedUser = Annotated[SessionUser, Depends(authenticate_request)]


def reject_temporary_password(user: SessionUser) -> None:
    if user.must_change_password:
        raise PasswordChangeRequiredError(f"user_id={user.id} has a temporary password")


async def require_permanent_password(user: AuthenticatedUser) -> SessionUser:
    reject_temporary_password(user)
    return user


SignedInUser = Annotated[SessionUser, Depends(require_permanent_password)]


def authenticate_alert_reader(token: BearerToken, runtime: ApiRuntime, database: Database) -> UUID:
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
