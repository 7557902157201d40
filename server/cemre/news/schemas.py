from datetime import UTC, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, AwareDatetime, Field, model_validator

from cemre.core.schemas import ResponseModel, TrimmedText
from cemre.news.models import NewsKind
from cemre.operator.value_types import OperatorRequest


def validate_publication_time(published_at: datetime) -> datetime:
    if not 2000 <= published_at.year < 2100:
        raise ValueError("expected a year from 2000 to 2099")
    return published_at.astimezone(UTC)


Title = Annotated[TrimmedText, Field(max_length=160)]
Body = Annotated[TrimmedText, Field(max_length=20_000)]
PublicationTime = Annotated[AwareDatetime, AfterValidator(validate_publication_time)]


class NewsSummary(ResponseModel):
    id: UUID
    kind: NewsKind
    title: str
    image_url: str | None
    thumbnail_url: str | None
    published_at: datetime


class NewsItemRead(NewsSummary):
    body: str = Field(description="Plain text. An empty line separates paragraphs.")


class OperatorNewsItemRead(NewsItemRead):
    title_en: str | None
    body_en: str | None
    is_withdrawn: bool


class NewsItemWrite(OperatorRequest):
    kind: NewsKind
    title: Title
    body: Body
    title_en: Title | None = None
    body_en: Body | None = None
    published_at: PublicationTime | None = Field(
        default=None,
        description="The item is hidden until then. Defaults to now, or to the stored value.",
    )

    @model_validator(mode="after")
    def validate_translation(self) -> Self:
        if (self.title_en is None) != (self.body_en is None):
            raise ValueError("expected both titleEn and bodyEn, or neither")
        return self
