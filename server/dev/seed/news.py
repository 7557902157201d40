import tomllib
from datetime import timedelta
from pathlib import Path

from sqlalchemy.orm import Session

from cemre.core.clock import get_current_time
from cemre.news.images import replace_image
from cemre.news.models import NewsItem
from cemre.runtime import Runtime
from dev.seed.illustrations import render_illustration

ARTICLES_PATH = Path(__file__).with_name("articles.toml")


def seed_news(database: Session, runtime: Runtime) -> None:
    for article in tomllib.loads(ARTICLES_PATH.read_text("utf-8"))["articles"]:
        illustration_name = article.pop("illustration", None)
        published_at = get_current_time() - timedelta(hours=article.pop("age_hours"))
        item = NewsItem(**article, published_at=published_at)
        database.add(item)
        if illustration_name:
            source = render_illustration(illustration_name)
            replace_image(database, runtime.storage, item, source=source)
