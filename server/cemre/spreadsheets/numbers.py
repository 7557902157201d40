"""Numbers with a decimal comma or point, thousands separators and a lira sign."""

import re
from collections.abc import Iterable
from decimal import Decimal
from enum import StrEnum, auto

from cemre.spreadsheets.cells import Cell
from cemre.spreadsheets.conventions import infer_convention, select_interpretation


class DecimalSeparator(StrEnum):
    COMMA = auto()
    POINT = auto()


def compile_number_pattern(*, decimal_sign: str, thousands_signs: str) -> re.Pattern[str]:
    integer = rf"\d+|[1-9]\d{{0,2}}(?:[{thousands_signs}]\d{{3}})+(?![eE])"
    return re.compile(rf"([-+]?)({integer})(?:[{decimal_sign}](\d+))?([eE][-+]?\d{{1,2}})?")


CURRENCY_AFFIX = re.compile(r"^(₺|TL|TRY) ?| ?(₺|TL\.?|TRY)$", re.IGNORECASE)
NUMBER_PATTERNS = {
    DecimalSeparator.COMMA: compile_number_pattern(decimal_sign=",", thousands_signs=". '’"),
    DecimalSeparator.POINT: compile_number_pattern(decimal_sign=".", thousands_signs=", '’"),
}


def interpret_number(cell: Cell) -> dict[DecimalSeparator, Decimal]:
    """Return the value of `cell` under each separator that fits it."""
    if isinstance(cell, Decimal):
        return dict.fromkeys(DecimalSeparator, cell)
    text = CURRENCY_AFFIX.sub("", str(cell))
    interpretations = {}
    for separator, pattern in NUMBER_PATTERNS.items():
        if match := pattern.fullmatch(text):
            sign, grouped_digits, fraction, exponent = match.groups(default="")
            digits = "".join(filter(str.isdigit, grouped_digits))
            interpretations[separator] = Decimal(f"{sign}{digits}.{fraction}{exponent}")
    return interpretations


class NumberParser:
    """Parses the cells of a column, deciding ambiguous ones by `separator` or by the others."""

    def __init__(self, cells: Iterable[Cell], separator: DecimalSeparator | None) -> None:
        self._interpretations = {cell: interpret_number(cell) for cell in cells}
        self._separator = separator or infer_convention(self._interpretations.values())

    def parse_number(self, cell: Cell) -> Decimal:
        interpretations = self._interpretations[cell]
        if not interpretations:
            raise ValueError("expected a number such as 1.250,75")
        number = select_interpretation(interpretations, self._separator)
        if number is None:
            values = " or ".join(f"{value.normalize():f}" for value in interpretations.values())
            raise ValueError(f"could be {values}; pass --decimal-separator comma or point")
        return number
