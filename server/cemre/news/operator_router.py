from uuid import UUID

from fastapi import APIRouter, UploadFile

from cemre.core.dependencies import ApiRuntime, Database
from cemre.core.pagination import Page
from cemre.core.routing import ApiRoute
from cemre.core.rows import lock_row
from cemre.news import images, publishing
from cemre.news.models import NewsItem
from cemre.news.schemas import NewsItemWrite, OperatorNewsItemRead
from cemre.operator.dependencies import require_scope
from cemre.operator.models import OperatorScope

router = APIRouter(
    prefix="/operator/news",
    tags=["operator"],
    dependencies=[require_scope(OperatorScope.CONTENT)],
    route_class=ApiRoute,
)


@router.get("")
def list_news_items(database: Database, cursor: str | None = None) -> Page[OperatorNewsItemRead]:
    """Return all items in both languages, including scheduled and withdrawn ones."""
    return publishing.list_items(database, cursor=cursor)


@router.post("", status_code=201)
def create_news_item(body: NewsItemWrite, database: Database) -> OperatorNewsItemRead:
    return publishing.save_item(database, NewsItem(), body=body)


@router.put("/{news_id}")
def update_news_item(
    news_id: UUID, body: NewsItemWrite, database: Database
) -> OperatorNewsItemRead:
    item = lock_row(database, NewsItem, news_id)
    return publishing.save_item(database, item, body=body)


@router.delete("/{news_id}", status_code=204)
def withdraw_news_item(news_id: UUID, database: Database) -> None:
    """Hide the item and its image from the app."""
    publishing.set_withdrawal(database, news_id=news_id, is_withdrawn=True)


@router.post("/{news_id}/restore", status_code=204)
def restore_news_item(news_id: UUID, database: Database) -> None:
    publishing.set_withdrawal(database, news_id=news_id, is_withdrawn=False)


@router.put("/{news_id}/image")
def upload_news_image(
    news_id: UUID, file: UploadFile, database: Database, runtime: ApiRuntime
) -> OperatorNewsItemRead:
    """Set or replace the image from a JPEG, PNG or WebP file."""
    item = lock_row(database, NewsItem, news_id)
    images.replace_image(database, runtime.storage, item, source=file.file)
    return publishing.build_operator_article(item)


@router.delete("/{news_id}/image", status_code=204)
def delete_news_image(news_id: UUID, database: Database, runtime: ApiRuntime) -> None:
    images.delete_image(database, runtime.storage, lock_row(database, NewsItem, news_id))
