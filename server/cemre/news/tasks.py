from datetime import timedelta

from sqlalchemy import update

from cemre.core.clock import get_current_time
from cemre.core.database import open_transaction
from cemre.core.events import EventTopic, publish_event
from cemre.core.tasks import TaskDefinition
from cemre.news.models import NewsItem
from cemre.runtime import Runtime


def announce_scheduled_news(runtime: Runtime) -> None:
    """Publish one event for the scheduled items whose `published_at` has passed."""
    with open_transaction(runtime.engine) as database:
        due_ids = database.scalars(
            update(NewsItem)
            .where(NewsItem.is_scheduled, NewsItem.published_at <= get_current_time())
            .values(is_scheduled=False)
            .returning(NewsItem.id)
        ).all()
        if due_ids:
            publish_event(database, EventTopic.NEWS)


TASKS = [TaskDefinition(announce_scheduled_news, interval=timedelta(minutes=1))]
