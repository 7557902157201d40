from fastapi import APIRouter

from cemre.auth.dependencies import SignedInUser
from cemre.core.dependencies import Database
from cemre.core.routing import ApiRoute
from cemre.core.rows import RowValues
from cemre.insurance import service
from cemre.insurance.schemas import PolicyRead

router = APIRouter(tags=["insurance"], route_class=ApiRoute)


@router.get("/policies", response_model=list[PolicyRead])
def list_policies(user: SignedInUser, database: Database) -> list[RowValues]:
    """List the farmer's policies, latest end date first."""
    return service.list_policies(database, user_id=user.id)
