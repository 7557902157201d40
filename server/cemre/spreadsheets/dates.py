"""Dates as Turkish and English spreadsheets write them."""

import re
from collections.abc import Iterable
from contextlib import suppress
from datetime import date, datetime, timedelta
from enum import StrEnum

from cemre.core.clock import ISTANBUL
from cemre.core.text_folding import fold_text
from cemre.spreadsheets.cells import Cell
from cemre.spreadsheets.conventions import infer_convention, select_interpretation


class DateOrder(StrEnum):
    DAY_FIRST = "day-first"
    MONTH_FIRST = "month-first"


MONTH_NAMES = (
    "ocak subat mart nisan mayis haziran temmuz agustos eylul ekim kasim aralik",
    "january february march april may june july august september october november december",
)
MONTH_NUMBERS = {
    spelling: number
    for names in MONTH_NAMES
    for number, name in enumerate(names.split(), start=1)
    for spelling in (name, name[:3])
}
EXCEL_EPOCH = date(1899, 12, 30)
EXCEL_SERIAL_NUMBER = re.compile(r"([45]\d{4})(?:[.,]\d+)?")
TIME_SUFFIX = re.compile(r",? \d{1,2}:\d{2}(:\d{2})?( ?[ap]m)?$")
YEAR_FIRST_DATE = re.compile(r"(\d{4})[-./](\d{1,2})[-./](\d{1,2})")
YEAR_LAST_DATE = re.compile(r"(\d{1,2}|[a-z]+)[-./ ]+(\d{1,2}|[a-z]+)[-./, ]+(\d{4}|\d{2})")


def parse_unambiguous_date(text: str) -> date:
    """Parse an Excel serial number, a year-first date or an ISO 8601 timestamp."""
    if match := EXCEL_SERIAL_NUMBER.fullmatch(text):
        return EXCEL_EPOCH + timedelta(days=int(match[1]))
    if match := YEAR_FIRST_DATE.fullmatch(text):
        return date(*map(int, match.groups()))
    timestamp = datetime.fromisoformat(text.upper())
    return (timestamp.astimezone(ISTANBUL) if timestamp.tzinfo else timestamp).date()


def interpret_date(cell: Cell) -> dict[DateOrder, date]:
    """Return the value of `cell` under each order that fits it."""
    text = TIME_SUFFIX.sub("", fold_text(str(cell)))
    with suppress(ValueError, OverflowError):
        return dict.fromkeys(DateOrder, parse_unambiguous_date(text))
    match = YEAR_LAST_DATE.fullmatch(text)
    if match is None:
        return {}
    first, second, year = match.groups()
    full_year = int(year) if len(year) == 4 else 2000 + int(year)
    orders = {DateOrder.DAY_FIRST: (first, second), DateOrder.MONTH_FIRST: (second, first)}
    interpretations = {}
    for order, (day, month) in orders.items():
        with suppress(ValueError):
            interpretations[order] = date(
                full_year, MONTH_NUMBERS.get(month) or int(month), int(day)
            )
    has_month_name = not (first + second).isdigit()
    if has_month_name and interpretations:
        # The position of a month name says nothing about the order of numeric dates.
        return dict.fromkeys(DateOrder, interpretations.popitem()[1])
    return interpretations


def infer_date_order(column: dict[Cell, dict[DateOrder, date]]) -> DateOrder | None:
    ambiguous_cells = [cell for cell in column if len(set(column[cell].values())) > 1]
    if not all("." in str(cell) for cell in ambiguous_cells):
        return infer_convention(column.values())
    # Dots are the Turkish notation, which puts the day first. A cell that contradicts it can be a
    # typing error, so it leaves the order undecided instead of reversing every other date.
    is_contradicted = any(list(orders) == [DateOrder.MONTH_FIRST] for orders in column.values())
    return None if is_contradicted else DateOrder.DAY_FIRST


class DateParser:
    """Parses the cells of a column, deciding ambiguous ones by `order` or by the others."""

    def __init__(self, cells: Iterable[Cell], order: DateOrder | None) -> None:
        self._interpretations = {cell: interpret_date(cell) for cell in cells}
        self._order = order or infer_date_order(self._interpretations)

    def parse_date(self, cell: Cell) -> date:
        interpretations = self._interpretations[cell]
        if not interpretations:
            raise ValueError("expected a date such as 31.12.2026 or 2026-12-31")
        value = select_interpretation(interpretations, self._order)
        if value is None:
            values = " or ".join(map(str, interpretations.values()))
            raise ValueError(f"could be {values}; pass --date-order day-first or month-first")
        return value
