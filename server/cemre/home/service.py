from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from cemre.advisory.outlook import FieldOutlook, load_outlooks
from cemre.card_loan.models import CardLoan
from cemre.core.clock import get_current_time
from cemre.core.language import Language
from cemre.fields.service import list_fields
from cemre.home import today
from cemre.home.schemas import HomeRead, HomeWeather
from cemre.news.service import list_latest_news
from cemre.users.models import User


def find_field_weather(outlooks: list[FieldOutlook], field_id: UUID) -> HomeWeather | None:
    outlook = next((outlook for outlook in outlooks if outlook.field.id == field_id), None)
    if outlook is None:
        return None
    return HomeWeather(field_id=field_id, field_name=outlook.field.name, **vars(outlook.weather))


def build_home(database: Session, *, user_id: UUID, language: Language) -> HomeRead:
    now = get_current_time()
    default_field_id = database.scalar(select(User.default_field_id).filter_by(id=user_id))
    fields = list_fields(database, user_id=user_id)
    outlooks = load_outlooks(database, fields, now, cache={})
    today_items = [
        *today.list_weather_items(outlooks, now),
        *today.list_zone_items(database, fields, now),
        *today.list_instalment_items(database, user_id, now),
    ]
    return HomeRead(
        card_loan=database.get(CardLoan, user_id),
        weather=find_field_weather(outlooks, default_field_id or fields[0].id) if fields else None,
        today_items=today.group_items(today_items),
        news=list_latest_news(database, language=language),
    )
