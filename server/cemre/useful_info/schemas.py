from typing import Annotated, Self
from uuid import UUID

from pydantic import (
    AfterValidator,
    AnyUrl,
    Field,
    UrlConstraints,
    model_validator,
)

from cemre.core.schemas import ResponseModel, TrimmedText
from cemre.operator.value_types import OperatorRequest


def reject_url_credentials(url: AnyUrl) -> AnyUrl:
    # In https://bank.example@other.example the user name reads as the host.
    if url.username or url.password:
        raise ValueError("expected a URL without a user name or password")
    return url


Title = Annotated[TrimmedText, Field(max_length=200)]
Answer = Annotated[TrimmedText, Field(max_length=4000)]
Order = Annotated[int, Field(ge=0, le=100_000)]
HttpsUrl = Annotated[
    AnyUrl,
    UrlConstraints(allowed_schemes=["https"], host_required=True, max_length=2000),
    AfterValidator(reject_url_credentials),
]


class FaqItemWrite(OperatorRequest):
    question: Title
    answer: Answer
    question_en: Title | None = None
    answer_en: Answer | None = None
    order: Order

    @model_validator(mode="after")
    def reject_partial_translation(self) -> Self:
        if (self.question_en is None) != (self.answer_en is None):
            raise ValueError("expected both questionEn and answerEn, or neither")
        return self


class FaqItemRead(ResponseModel):
    id: UUID
    question: str
    answer: str
    order: int


class OperatorFaqItemRead(FaqItemRead):
    question_en: str | None
    answer_en: str | None


class InfoLinkWrite(OperatorRequest):
    name: Title
    name_en: Title | None = None
    url: HttpsUrl
    order: Order


class InfoLinkRead(ResponseModel):
    id: UUID
    name: str
    url: str


class OperatorInfoLinkRead(InfoLinkRead):
    name_en: str | None
    order: int
