"""Cell values. CSV has only text; XLSX also has numbers and dates."""

import re
import unicodedata
from datetime import date
from decimal import Decimal

Cell = str | Decimal | date

# Zero-width and direction marks, and the dot that lowercasing `İ` leaves after `i`.
INVISIBLE_CHARACTERS = re.compile("[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]|(?<=i)\u0307")
MISSING_VALUE = re.compile("[-–—]*|(veri )?yok|no data|#?n/?a|#yok|nan|null|none", re.IGNORECASE)


def is_missing_value(cell: Cell) -> bool:
    return isinstance(cell, str) and MISSING_VALUE.fullmatch(cell) is not None


def trim_row(cells: list[Cell]) -> list[Cell]:
    """Return `cells` without its trailing empty cells."""
    width = len(cells)
    while width > 0 and cells[width - 1] == "":
        width -= 1
    return cells[:width]


def normalize_text(text: str) -> str:
    return " ".join(unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text)).split())


def parse_text(cell: Cell) -> str:
    text = str(cell)
    if not text.isprintable() or "\ufffd" in text:
        raise ValueError("contains a control or replacement character; type it again")
    return text
