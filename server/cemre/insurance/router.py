from collections.abc import Sequence

from fastapi import APIRouter

from cemre.auth.dependencies import SignedInUser
from cemre.core.dependencies import Database
from cemre.core.routing import ApiRoute
from cemre.insurance import service
from cemre.insurance.models import Policy
from cemre.insurance.schemas import PolicyRead

router = APIRouter(tags=["insurance"], route_class=ApiRoute)


@router.get("/policies", response_model=list[PolicyRead])
def list_policies(user: SignedInUser, database: Database) -> Sequence[Policy]:
    """List the farmer's policies, latest end date first."""
    return service.list_policies(database, user_id=user.id)
