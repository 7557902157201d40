from uuid import UUID

from fastapi import APIRouter, Response

from cemre.core.dependencies import ApiRuntime, Database
from cemre.core.errors import NotFoundError
from cemre.core.http_cache import PublicRoute
from cemre.core.images import IMAGE_MEDIA_TYPE
from cemre.core.pagination import Page
from cemre.core.request_language import RequestLanguage
from cemre.news import service
from cemre.news.images import NewsImageSize, read_image
from cemre.news.models import NewsKind
from cemre.news.schemas import NewsItemRead

# An image URL never changes its content. One day bounds how long a withdrawn image is cached.
IMAGE_CACHE_CONTROL = "public, max-age=86400, immutable"

router = APIRouter(prefix="/news", tags=["news"], route_class=PublicRoute)


@router.get("")
def list_news(
    language: RequestLanguage,
    database: Database,
    kind: NewsKind | None = None,
    cursor: str | None = None,
) -> Page[NewsItemRead]:
    """Return published items, newest first, with their bodies for offline reading."""
    return service.list_news(database, kind=kind, cursor=cursor, language=language)


@router.get("/{news_id}")
def get_news_item(news_id: UUID, language: RequestLanguage, database: Database) -> NewsItemRead:
    return service.build_article(service.get_published_item(database, news_id=news_id), language)


@router.get(
    "/{news_id}/images/{image_id}/{size}",
    response_class=Response,
    responses={200: {"content": {IMAGE_MEDIA_TYPE: {}}}},
)
def get_news_image(
    news_id: UUID, image_id: UUID, size: NewsImageSize, database: Database, runtime: ApiRuntime
) -> Response:
    item = service.get_published_item(database, news_id=news_id)
    if item.image_id != image_id:
        raise NotFoundError(f"image_id={image_id} is not the image of news_id={news_id}")
    return Response(
        read_image(runtime.storage, item, size),
        media_type=IMAGE_MEDIA_TYPE,
        headers={"Cache-Control": IMAGE_CACHE_CONTROL},
    )
