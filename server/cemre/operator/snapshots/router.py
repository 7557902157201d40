from fastapi import APIRouter

from cemre.core.dependencies import Database
from cemre.core.routing import ApiRoute
from cemre.operator.dependencies import require_scope
from cemre.operator.models import OperatorScope
from cemre.operator.snapshots import service
from cemre.operator.snapshots.schemas import SnapshotBatch, SnapshotBatchResult

router = APIRouter(dependencies=[require_scope(OperatorScope.BANK_DATA)], route_class=ApiRoute)


@router.put("/snapshots")
def apply_snapshots(body: SnapshotBatch, database: Database) -> SnapshotBatchResult:
    """Replace customers' card loans, accounts and liabilities. Check `refusals` in the result."""
    return service.apply_snapshots(database, body.snapshots)
