"""Bilingual user-facing text."""

from dataclasses import dataclass
from enum import StrEnum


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
