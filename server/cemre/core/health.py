from fastapi import APIRouter
from sqlalchemy import select

from cemre.core.dependencies import Database
from cemre.core.routing import ApiRoute

router = APIRouter(prefix="/health", tags=["health"], route_class=ApiRoute)


@router.get("/live", status_code=204)
async def check_liveness() -> None:
    """Succeed while the process serves requests."""


@router.get("/ready")
def check_readiness(database: Database) -> dict[str, str]:
    """Succeed when the database answers."""
    database.execute(select(1))
    return {"status": "ready"}
