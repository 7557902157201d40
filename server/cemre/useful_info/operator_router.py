from collections.abc import Sequence
from uuid import UUID

from fastapi import APIRouter

from cemre.core.dependencies import Database
from cemre.core.routing import ApiRoute
from cemre.core.rows import lock_row
from cemre.operator.dependencies import require_scope
from cemre.operator.models import OperatorScope
from cemre.useful_info import service
from cemre.useful_info.models import FaqItem, InfoLink
from cemre.useful_info.schemas import (
    FaqItemWrite,
    InfoLinkWrite,
    OperatorFaqItemRead,
    OperatorInfoLinkRead,
)

router = APIRouter(
    prefix="/operator",
    tags=["operator"],
    dependencies=[require_scope(OperatorScope.CONTENT)],
    route_class=ApiRoute,
)


@router.get("/faq", response_model=list[OperatorFaqItemRead])
def list_faq_items_with_translations(database: Database) -> Sequence[FaqItem]:
    return service.list_items(database, FaqItem)


@router.post("/faq", status_code=201, response_model=OperatorFaqItemRead)
def create_faq_item(body: FaqItemWrite, database: Database) -> FaqItem:
    return service.save_item(database, FaqItem(), body=body)


@router.put("/faq/{item_id}", response_model=OperatorFaqItemRead)
def update_faq_item(item_id: UUID, body: FaqItemWrite, database: Database) -> FaqItem:
    item = lock_row(database, FaqItem, item_id)
    return service.save_item(database, item, body=body)


@router.delete("/faq/{item_id}", status_code=204)
def delete_faq_item(item_id: UUID, database: Database) -> None:
    service.delete_item(database, FaqItem, item_id=item_id)


@router.get("/links", response_model=list[OperatorInfoLinkRead])
def list_links_with_translations(database: Database) -> Sequence[InfoLink]:
    return service.list_items(database, InfoLink)


@router.post("/links", status_code=201, response_model=OperatorInfoLinkRead)
def create_link(body: InfoLinkWrite, database: Database) -> InfoLink:
    return service.save_item(database, InfoLink(), body=body)


@router.put("/links/{link_id}", response_model=OperatorInfoLinkRead)
def update_link(link_id: UUID, body: InfoLinkWrite, database: Database) -> InfoLink:
    link = lock_row(database, InfoLink, link_id)
    return service.save_item(database, link, body=body)


@router.delete("/links/{link_id}", status_code=204)
def delete_link(link_id: UUID, database: Database) -> None:
    service.delete_item(database, InfoLink, item_id=link_id)
