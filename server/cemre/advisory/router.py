from uuid import UUID

from fastapi import APIRouter

from cemre.advisory import service
from cemre.advisory.schemas import Advisory
from cemre.auth.dependencies import SignedInUser
from cemre.core.dependencies import Database
from cemre.core.routing import ApiRoute
from cemre.fields.ownership import get_owned_field

router = APIRouter(tags=["advisory"], route_class=ApiRoute)


@router.get("/fields/{field_id}/advisory")
def get_advisory(field_id: UUID, user: SignedInUser, database: Database) -> Advisory:
    """Compute the field's advice from the stored forecast. No provider is called."""
    field = get_owned_field(database, user_id=user.id, field_id=field_id)
    return service.build_advisory(database, field)
