"""Published news, as the app reads it."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from cemre.core.clock import get_current_time
from cemre.core.errors import NotFoundError
from cemre.core.language import Language, select_translation
from cemre.core.pagination import Page, fetch_page
from cemre.news.images import NewsImageSize, get_image_url
from cemre.news.models import NewsItem, NewsKind
from cemre.news.schemas import NewsItemRead, NewsSummary

LATEST_NEWS_COUNT = 3


def select_published_items() -> Select[NewsItem]:
    return select(NewsItem).where(
        ~NewsItem.is_withdrawn, NewsItem.published_at <= get_current_time()
    )


def build_article(item: NewsItem, language: Language) -> NewsItemRead:
    return NewsItemRead(
        id=item.id,
        kind=item.kind,
        title=select_translation(language, item.title, item.title_en),
        body=select_translation(language, item.body, item.body_en),
        image_url=get_image_url(item, NewsImageSize.FULL),
        thumbnail_url=get_image_url(item, NewsImageSize.THUMBNAIL),
        published_at=item.published_at,
    )


def list_news(
    database: Session, *, kind: NewsKind | None, cursor: str | None, language: Language
) -> Page[NewsItemRead]:
    statement = select_published_items()
    page = fetch_page(
        database,
        statement.filter_by(kind=kind) if kind else statement,
        time_column=NewsItem.published_at,
        id_column=NewsItem.id,
        cursor=cursor,
    )
    articles = [build_article(item, language) for item in page.items]
    return Page[NewsItemRead](items=articles, next_cursor=page.next_cursor)


def list_latest_news(database: Session, *, language: Language) -> list[NewsSummary]:
    items = database.scalars(
        select_published_items()
        .order_by(NewsItem.published_at.desc(), NewsItem.id.desc())
        .limit(LATEST_NEWS_COUNT)
    )
    return [NewsSummary(**dict(build_article(item, language))) for item in items]


def get_published_item(database: Session, *, news_id: UUID) -> NewsItem:
    item = database.scalar(select_published_items().filter_by(id=news_id))
    if item is None:
        raise NotFoundError(f"news_id={news_id} is not published")
    return item
