from typing import Annotated

from fastapi import APIRouter, Query

from cemre.auth.dependencies import SignedInUser
from cemre.core.dependencies import Database
from cemre.core.routing import ApiRoute
from cemre.sync import service
from cemre.sync.schemas import ChangePage

router = APIRouter(tags=["sync"], route_class=ApiRoute)


@router.get("/sync/changes")
def list_changes(
    user: SignedInUser,
    database: Database,
    cursor: Annotated[str, Query(pattern=r"^[0-9]{0,18}$")] = "",
) -> ChangePage:
    """Return the records and tombstones written after `cursor`, oldest first."""
    return service.list_changes(database, user_id=user.id, after_revision=int(cursor or 0))
