from fastapi import APIRouter

from cemre.core.dependencies import Database
from cemre.core.http_cache import PublicRoute
from cemre.core.language import select_translation
from cemre.core.request_language import RequestLanguage
from cemre.useful_info import service
from cemre.useful_info.models import FaqItem, InfoLink
from cemre.useful_info.schemas import FaqItemRead, InfoLinkRead

router = APIRouter(tags=["useful_info"], route_class=PublicRoute)


@router.get("/faq")
def list_faq_items(database: Database, language: RequestLanguage) -> list[FaqItemRead]:
    """List the FAQ in the request's language. An untranslated item is returned in Turkish."""
    return [
        FaqItemRead(
            id=item.id,
            question=select_translation(language, item.question, item.question_en),
            answer=select_translation(language, item.answer, item.answer_en),
            order=item.order,
        )
        for item in service.list_items(database, FaqItem)
    ]


@router.get("/links")
def list_links(database: Database, language: RequestLanguage) -> list[InfoLinkRead]:
    """List the institutions' websites, named in the request's language."""
    return [
        InfoLinkRead(
            id=link.id, name=select_translation(language, link.name, link.name_en), url=link.url
        )
        for link in service.list_items(database, InfoLink)
    ]
