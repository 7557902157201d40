from uuid import UUID

from fastapi import APIRouter, Depends

from cemre.auth.dependencies import require_permanent_password
from cemre.core.dependencies import Database
from cemre.core.pagination import Page, RowPage
from cemre.core.routing import ApiRoute
from cemre.core.rows import RowValues
from cemre.merchants import service
from cemre.merchants.schemas import MerchantCoverage, MerchantRead
from cemre.operator.value_types import Province

router = APIRouter(
    tags=["merchants"], dependencies=[Depends(require_permanent_password)], route_class=ApiRoute
)


@router.get("/merchants", response_model=Page[MerchantRead])
def list_merchants(
    province: Province, database: Database, cursor: UUID | None = None
) -> RowPage[RowValues]:
    """List the active merchants of a province, 1,000 a page."""
    return service.list_province_merchants(database, province=province, after_id=cursor)


@router.get("/merchants/coverage", response_model=list[MerchantCoverage])
def list_merchant_coverage(database: Database) -> list[RowValues]:
    """Summarize merchants by province and category.

    The app selects the provinces to request from this, so it never sends a position.
    """
    return service.list_coverage(database)
