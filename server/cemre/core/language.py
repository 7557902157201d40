"""Language negotiation and bilingual user-facing text."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection


class Language(StrEnum):
    TR = "tr"
    EN = "en"


@dataclass(frozen=True)
class LocalizedText:
    tr: str
    en: str

    def get_text(self, language: Language) -> str:
        return self.en if language is Language.EN else self.tr


def select_translation(language: Language, turkish: str, english: str | None) -> str:
    """Return stored text in `language`, or in Turkish when it has no translation."""
    return english if language is Language.EN and english else turkish


async def get_request_language(connection: HTTPConnection) -> Language:
    """Return English when it is the first tag of `Accept-Language`, otherwise Turkish."""
    header = connection.headers.get("accept-language", "")
    return Language.EN if header.lower().startswith("en") else Language.TR


RequestLanguage = Annotated[Language, Depends(get_request_language)]
