from fastapi import APIRouter

from cemre.core.dependencies import Database
from cemre.core.http_cache import PublicRoute
from cemre.core.request_language import RequestLanguage
from cemre.markets import service
from cemre.markets.models import MarketCategory
from cemre.markets.schemas import PriceItemRead

router = APIRouter(tags=["markets"], route_class=PublicRoute)


@router.get("/markets/{category}")
def list_prices(
    category: MarketCategory, language: RequestLanguage, database: Database
) -> list[PriceItemRead]:
    """Return the latest price and the history of each published item."""
    return service.list_prices(database, category=category, language=language)
