from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from cemre.agronomy.forecast import WeatherCondition
from cemre.card_loan.schemas import CardLoanRead
from cemre.core.schemas import ResponseModel
from cemre.markets.schemas import PriceSummary
from cemre.news.schemas import NewsSummary


class HomeWeather(ResponseModel):
    field_id: UUID
    field_name: str
    at: datetime
    temp_c: float | None
    condition: WeatherCondition | None
    is_day: bool
    today_rain_mm: float | None
    rain_starts_at: datetime | None


class TodayItemKind(StrEnum):
    """Most urgent first."""

    STORM = auto()
    FROST = auto()
    INSTALMENT = auto()
    DISEASE = auto()
    PROBLEM_ZONE = auto()
    SPRAY_WINDOW = auto()


class TodayItem(ResponseModel):
    """The earliest occurrence of one kind, with the number of fields or loans that it concerns."""

    kind: TodayItemKind
    # The name of the field or loan.
    subject: str
    subject_count: int = 1
    field_id: UUID | None = None
    starts_at: datetime
    # From this time on, a cached item no longer applies.
    ends_at: datetime


class HomeRead(ResponseModel):
    card_loan: CardLoanRead | None
    weather: HomeWeather | None
    today_items: list[TodayItem]
    news: list[NewsSummary]


class GuestHomeRead(ResponseModel):
    contact_center_phone: str
    prices: list[PriceSummary]
    news: list[NewsSummary]
