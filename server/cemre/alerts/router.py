from fastapi import APIRouter

from cemre.alerts import service
from cemre.alerts.schemas import AlertRead, DeviceTokenRead
from cemre.auth import device_tokens
from cemre.auth.dependencies import AlertReaderId, SignedInUser
from cemre.core.dependencies import Database
from cemre.core.request_language import RequestLanguage
from cemre.core.routing import ApiRoute

router = APIRouter(tags=["alerts"], route_class=ApiRoute)


@router.post("/device-tokens", status_code=201)
def create_device_token(user: SignedInUser, database: Database) -> DeviceTokenRead:
    """Issue a bearer token that outlives the idle timeout and opens only `GET /alerts`."""
    token = device_tokens.create_device_token(database, user_id=user.id, session_id=user.session_id)
    return DeviceTokenRead(token=token)


@router.get("/alerts")
def list_alerts(
    user_id: AlertReaderId, database: Database, language: RequestLanguage
) -> list[AlertRead]:
    """Return the unexpired alerts of the enabled kinds, for a session or device token."""
    return service.list_active_alerts(database, user_id=user_id, language=language)
