from fastapi import APIRouter

from cemre.core.dependencies import Database
from cemre.core.routing import ApiRoute
from cemre.merchants import service
from cemre.merchants.schemas import MerchantBatch
from cemre.operator.dependencies import require_scope
from cemre.operator.models import OperatorScope
from cemre.operator.value_types import UpsertCounts

router = APIRouter(
    prefix="/operator",
    tags=["operator"],
    dependencies=[require_scope(OperatorScope.BANK_DATA)],
    route_class=ApiRoute,
)


@router.put("/merchants")
def upsert_merchants(body: MerchantBatch, database: Database) -> UpsertCounts:
    """Create or update merchants. `active: false` removes one from the app."""
    return service.upsert_merchants(database, body.merchants)
