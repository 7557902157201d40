"""The operator's reads and writes of news items, published or not."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from cemre.core.clock import get_current_time
from cemre.core.events import EventTopic, publish_event
from cemre.core.language import Language
from cemre.core.pagination import Page, fetch_page
from cemre.core.rows import lock_row, update_row
from cemre.news.models import NewsItem
from cemre.news.schemas import NewsItemWrite, OperatorNewsItemRead
from cemre.news.service import build_article


def build_operator_article(item: NewsItem) -> OperatorNewsItemRead:
    return OperatorNewsItemRead(
        **dict(build_article(item, Language.TR)),
        title_en=item.title_en,
        body_en=item.body_en,
        is_withdrawn=item.is_withdrawn,
    )


def list_items(database: Session, *, cursor: str | None) -> Page[OperatorNewsItemRead]:
    page = fetch_page(
        database,
        select(NewsItem),
        time_column=NewsItem.published_at,
        id_column=NewsItem.id,
        cursor=cursor,
    )
    articles = [build_operator_article(item) for item in page.items]
    return Page[OperatorNewsItemRead](items=articles, next_cursor=page.next_cursor)


def save_item(database: Session, item: NewsItem, *, body: NewsItemWrite) -> OperatorNewsItemRead:
    """Write `body` to a new or stored `item`."""
    update_row(item, body.model_dump(exclude={"published_at"}))
    if body.published_at is not None:
        item.published_at = body.published_at
        item.is_scheduled = body.published_at > get_current_time()
    database.add(item)
    database.flush()
    publish_event(database, EventTopic.NEWS)
    return build_operator_article(item)


def set_withdrawal(database: Session, *, news_id: UUID, is_withdrawn: bool) -> None:
    lock_row(database, NewsItem, news_id).is_withdrawn = is_withdrawn
    publish_event(database, EventTopic.NEWS)
