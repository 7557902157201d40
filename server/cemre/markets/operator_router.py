from collections.abc import Sequence
from uuid import UUID

from fastapi import APIRouter

from cemre.core.dependencies import Database
from cemre.core.routing import ApiRoute
from cemre.markets import publishing
from cemre.markets.models import MarketCategory, PriceItem
from cemre.markets.schemas import OperatorPriceItemRead, PriceItemWrite, PriceQuoteWrite, QuoteDate
from cemre.operator.dependencies import require_scope
from cemre.operator.models import OperatorScope

router = APIRouter(
    prefix="/operator/price-items",
    tags=["operator"],
    dependencies=[require_scope(OperatorScope.CONTENT)],
    route_class=ApiRoute,
)


@router.get("", response_model=list[OperatorPriceItemRead])
def list_price_items(category: MarketCategory, database: Database) -> Sequence[PriceItem]:
    """Return the items of a category, including withdrawn ones and those without a quote."""
    return publishing.list_items(database, category=category)


@router.post("", status_code=201, response_model=OperatorPriceItemRead)
def create_price_item(body: PriceItemWrite, database: Database) -> PriceItem:
    """Add an item. The app lists it from its first quote."""
    return publishing.save_item(database, PriceItem(), body=body)


@router.put("/{item_id}", response_model=OperatorPriceItemRead)
def update_price_item(item_id: UUID, body: PriceItemWrite, database: Database) -> PriceItem:
    item = publishing.get_item(database, item_id=item_id)
    return publishing.save_item(database, item, body=body)


@router.delete("/{item_id}", status_code=204)
def withdraw_price_item(item_id: UUID, database: Database) -> None:
    """Hide the item from the app and keep its quotes."""
    publishing.withdraw_item(database, item_id=item_id)


@router.post("/{item_id}/restore", status_code=204)
def restore_price_item(item_id: UUID, database: Database) -> None:
    publishing.restore_item(database, item_id=item_id)


@router.put("/{item_id}/quotes/{quoted_on}", status_code=204)
def save_price_quote(
    item_id: UUID, quoted_on: QuoteDate, body: PriceQuoteWrite, database: Database
) -> None:
    """Publish or correct the price of one day."""
    item = publishing.get_item(database, item_id=item_id)
    quote = publishing.Quote(quoted_on, body.price, body.min_price, body.max_price)
    publishing.upsert_quotes(database, [(item.id, quote)])


@router.delete("/{item_id}/quotes/{quoted_on}", status_code=204)
def delete_price_quote(item_id: UUID, quoted_on: QuoteDate, database: Database) -> None:
    publishing.delete_quote(database, item_id=item_id, quoted_on=quoted_on)
