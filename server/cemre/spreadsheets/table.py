"""A file's data rows, addressed by column."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from pathlib import Path
from statistics import multimode
from typing import NamedTuple, TypeVar

from cemre.spreadsheets.cells import Cell, is_missing_value, trim_row
from cemre.spreadsheets.errors import SpreadsheetError
from cemre.spreadsheets.files import Sheet, read_sheets
from cemre.spreadsheets.headers import Column, Header, find_header

MIN_HEADER_COLUMN_COUNT = 2
MAX_QUOTED_VALUE_LENGTH = 60

ValueT = TypeVar("ValueT")


class Rejection(NamedTuple):
    row_number: int
    reason: str


@dataclass(slots=True)
class Row:
    # As a spreadsheet program shows it, counting titles and empty rows.
    number: int
    cells: dict[Column, Cell]

    def parse_optional_cell(self, column: Column, parse: Callable[[Cell], ValueT]) -> ValueT | None:
        """Return None for a missing value. A `ValueError` names the column and the value."""
        cell = self.cells.get(column, "")
        if is_missing_value(cell):
            return None
        try:
            return parse(cell)
        except ValueError as error:
            raise ValueError(f"{self.describe_cell(column)}: {error}") from error

    def parse_cell(
        self, column: Column, parse: Callable[[Cell], ValueT], *, default: ValueT | None = None
    ) -> ValueT:
        if (value := self.parse_optional_cell(column, parse)) is not None:
            return value
        if default is None:
            raise ValueError(f"{self.describe_cell(column)}: a value is required")
        return default

    def describe_cell(self, column: Column) -> str:
        return f"{column.name} {str(self.cells[column])[:MAX_QUOTED_VALUE_LENGTH]!r}"


@dataclass(frozen=True)
class Table:
    header_cells: list[Cell]
    headers: dict[Column, Cell]
    rows: list[Row]
    rejections: list[Rejection]

    def collect_values(self, *columns: Column) -> set[Cell]:
        return {row.cells.get(column, "") for row in self.rows for column in columns}

    def require_columns(self, hints: dict[Column, str]) -> None:
        """Refuse the file unless it has each column of `hints`, whose values state the fix."""
        problems = [
            f"missing column: {column.name} ({hint})"
            for column, hint in hints.items()
            if column not in self.headers
        ]
        if problems:
            headers = [str(cell)[:MAX_QUOTED_VALUE_LENGTH] for cell in self.header_cells if cell]
            raise SpreadsheetError("\n".join([*problems, f"headers found: {headers}"]))


def read_sheet(path: Path, columns: Sequence[Column], sheet_name: str | None) -> Sheet:
    def count_columns(sheet: Sheet) -> int:
        return len(find_header(sheet, columns).column_indexes)

    sheets = read_sheets(path, score_sheet=count_columns)
    if sheet_name is not None:
        if sheet_name not in sheets:
            raise SpreadsheetError(f"--sheet {sheet_name!r} is not one of {list(sheets)}")
        return sheets[sheet_name]
    names = [name for name in sheets if count_columns(sheets[name]) >= MIN_HEADER_COLUMN_COUNT]
    if len(names) > 1:
        raise SpreadsheetError(f"the sheets {names} each hold a table; select one with --sheet")
    return max(sheets.values(), key=count_columns, default=[])


def resolve_column_indexes(header: Header) -> dict[Column, int]:
    for column, indexes in header.column_indexes.items():
        if len(indexes) > 1:
            names = [header.cells[index] for index in indexes]
            raise SpreadsheetError(f"the headers {names} all name the {column.name}; keep one")
    return {column: indexes[0] for column, indexes in header.column_indexes.items()}


def read_table(path: Path, columns: Sequence[Column], *, sheet_name: str | None) -> Table:
    sheet = read_sheet(path, columns, sheet_name)
    header = find_header(sheet, columns)
    column_indexes = resolve_column_indexes(header)
    data_rows = {
        number: cells
        for number, cells in enumerate(sheet[header.row_index + 1 :], start=header.row_index + 2)
        if cells != header.cells and trim_row(cells)
    }
    if not data_rows:
        raise SpreadsheetError("expected a header with rows below it")

    # An unquoted separator in a value, as in `Arpa,kg,12,5`, shifts the cells after it.
    header_width = len(trim_row(header.cells))
    max_cell_count = max(len(header.cells), min(multimode(map(len, data_rows.values()))))
    rows, rejections = [], []
    for number, cells in data_rows.items():
        if len(cells) > max_cell_count or len(trim_row(cells)) > header_width:
            reason = "more cells than headers; name each column and quote values with a separator"
            rejections.append(Rejection(number, reason))
            continue
        padded_cells = cells + [""] * (header_width - len(cells))
        values = {column: padded_cells[index] for column, index in column_indexes.items()}
        rows.append(Row(number, values))
    headers = {column: header.cells[index] for column, index in column_indexes.items()}
    return Table(header.cells, headers, rows, rejections)
