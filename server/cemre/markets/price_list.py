"""Parsing of a price list file. It needs no database."""

import re
from dataclasses import dataclass
from datetime import date
from decimal import ROUND_HALF_UP, Decimal
from functools import cache, lru_cache
from pathlib import Path

from cemre.core.text_folding import fold_text
from cemre.markets import price_columns as columns
from cemre.markets.publishing import MAX_ITEMS_PER_CATEGORY, ListedPrice, Quote, build_item_key
from cemre.markets.schemas import MAX_LABEL_LENGTH, validate_price_range, validate_quote_date
from cemre.markets.units import normalize_unit
from cemre.spreadsheets.cells import Cell, parse_text
from cemre.spreadsheets.dates import DateOrder, DateParser
from cemre.spreadsheets.errors import SpreadsheetError
from cemre.spreadsheets.headers import normalize_header
from cemre.spreadsheets.numbers import DecimalSeparator, NumberParser
from cemre.spreadsheets.records import ParseResult, parse_records
from cemre.spreadsheets.table import Row, Table, read_table

PRICE_PRECISION = Decimal("0.0001")
MAX_PRICE = Decimal(999_999_999)
LIRA_NAMES = {"tl", "try", "₺", "turk lirasi"}
SUMMARY_ROW_NAME = re.compile(r"((genel|ara|grand|sub) ?)?(toplam|ortalama|totals?|average):?")


@dataclass(frozen=True)
class PriceListOptions:
    default_date: date | None = None
    default_unit: str | None = None
    decimal_separator: DecimalSeparator | None = None
    date_order: DateOrder | None = None
    sheet_name: str | None = None


def parse_label(cell: Cell) -> str:
    text = parse_text(cell)
    if len(text) > MAX_LABEL_LENGTH or not any(character.isalnum() for character in text):
        raise ValueError(f"expected a name of 1 to {MAX_LABEL_LENGTH} characters")
    return text


@lru_cache(MAX_ITEMS_PER_CATEGORY)
def parse_item_name(cell: Cell) -> str:
    name = parse_label(cell)
    if SUMMARY_ROW_NAME.fullmatch(fold_text(name)):
        raise ValueError("a summary row is not an item")
    return name


@lru_cache
def parse_unit(cell: Cell) -> str:
    return normalize_unit(parse_text(cell))


def validate_currency(cell: Cell) -> None:
    if fold_text(str(cell)) not in LIRA_NAMES:
        raise ValueError("expected TL")


def find_header_unit(table: Table) -> str | None:
    units = {
        normalize_unit(match["unit"])
        for column in columns.PRICE_COLUMNS
        for pattern in column.patterns
        if (match := re.fullmatch(pattern, normalize_header(table.headers.get(column, ""))))
        and match["unit"]
    }
    if len(units) > 1:
        raise SpreadsheetError(f"the price headers state different units: {sorted(units)}")
    return units.pop() if units else None


class PriceRowParser:
    def __init__(self, table: Table, options: PriceListOptions) -> None:
        self._options = options
        self._header_unit = find_header_unit(table)
        self._dates = DateParser(table.collect_values(columns.DATE), options.date_order)
        price_cells = table.collect_values(*columns.PRICE_COLUMNS)
        self._numbers = NumberParser(price_cells, options.decimal_separator)

    def parse_row(self, row: Row) -> ListedPrice:
        name = row.parse_cell(columns.NAME, parse_item_name)
        row.parse_optional_cell(columns.CURRENCY, validate_currency)
        return ListedPrice(name=name, quote=self._parse_quote(row), unit=self._parse_unit(row))

    def _parse_unit(self, row: Row) -> str:
        default_unit = self._options.default_unit or self._header_unit
        unit = row.parse_cell(columns.UNIT, parse_unit, default=default_unit)
        if self._header_unit not in (None, unit):
            raise ValueError(f"unit {unit!r} differs from {self._header_unit!r} in the header")
        return unit

    def _parse_quote(self, row: Row) -> Quote:
        price, min_price, max_price = (
            row.parse_optional_cell(column, self._parse_price) for column in columns.PRICE_COLUMNS
        )
        if price is None and min_price and max_price:
            price = ((min_price + max_price) / 2).quantize(PRICE_PRECISION, ROUND_HALF_UP)
        price = price or min_price or max_price
        if price is None:
            cells = [
                row.describe_cell(column) for column in columns.PRICE_COLUMNS if column in row.cells
            ]
            raise ValueError(f"no price: {', '.join(cells)}")
        validate_price_range(price, min_price, max_price)
        quoted_on = row.parse_cell(
            columns.DATE, self._parse_date, default=self._options.default_date
        )
        return Quote(quoted_on, price, min_price, max_price)

    def _parse_date(self, cell: Cell) -> date:
        return validate_quote_date(self._dates.parse_date(cell))

    def _parse_price(self, cell: Cell) -> Decimal:
        price = self._numbers.parse_number(cell)
        if price <= 0:
            raise ValueError("zero or a negative number is not a price")
        if not PRICE_PRECISION <= price <= MAX_PRICE:
            raise ValueError(f"expected a price from {PRICE_PRECISION} to {MAX_PRICE}")
        return price.quantize(PRICE_PRECISION, ROUND_HALF_UP)


def require_price_list_columns(table: Table, options: PriceListOptions) -> None:
    hints = {columns.NAME: "add 'Ürün Adı' or 'Name'"}
    if columns.MIN_PRICE not in table.headers or columns.MAX_PRICE not in table.headers:
        hints[columns.PRICE] = "add 'Fiyat' or 'Price', or both 'En Düşük' and 'En Yüksek'"
    if options.default_date is None:
        hints[columns.DATE] = "add 'Tarih' or 'Date', or pass --date"
    if options.default_unit is None and find_header_unit(table) is None:
        hints[columns.UNIT] = "add 'Birim' or 'Unit', or pass --unit"
    table.require_columns(hints)


def parse_price_list(path: Path, options: PriceListOptions) -> ParseResult[ListedPrice]:
    table = read_table(path, columns.COLUMNS, sheet_name=options.sheet_name)
    require_price_list_columns(table, options)
    build_key = cache(build_item_key)
    return parse_records(
        table,
        PriceRowParser(table, options).parse_row,
        get_key=lambda price: (
            build_key(name=price.name, unit=price.unit, source=""),
            price.quote.quoted_on,
        ),
        get_values=lambda price: price.quote,
    )
