"""Recognition of the header row and its columns."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from cemre.core.text_folding import fold_text
from cemre.spreadsheets.cells import Cell
from cemre.spreadsheets.files import Sheet

MAX_HEADER_ROW_NUMBER = 50


@dataclass(frozen=True, eq=False)
class Column:
    name: str
    # Regular expressions for the whole of `normalize_header(header)`, most specific first.
    patterns: tuple[str, ...]


@dataclass(frozen=True)
class Header:
    row_index: int
    cells: list[Cell]
    # Several indexes for one column mean that it is ambiguous.
    column_indexes: dict[Column, list[int]]


def normalize_header(cell: Cell) -> str:
    """Map `En Düşük Fiyat (₺)`, `EnDusukFiyatTL` and `EN_DUSUK_FIYAT_TL` to `endusukfiyattl`."""
    return re.sub(r"[^a-z0-9$€£%]", "", fold_text(str(cell)).replace("₺", "tl"))


def match_columns(cells: list[Cell], columns: Sequence[Column]) -> dict[Column, list[int]]:
    names = [normalize_header(cell) for cell in cells]
    column_indexes = {}
    for column in columns:
        for pattern in column.patterns:
            if indexes := [
                index for index, name in enumerate(names) if re.fullmatch(pattern, name)
            ]:
                column_indexes[column] = indexes
                break
    return column_indexes


def find_header(sheet: Sheet, columns: Sequence[Column]) -> Header:
    """Return the first row that names the most `columns`. Rows above it are titles."""
    candidates = (
        Header(row_index, cells, match_columns(cells, columns))
        for row_index, cells in enumerate(sheet[:MAX_HEADER_ROW_NUMBER])
        if any(cells)
    )
    return max(candidates, key=lambda header: len(header.column_indexes), default=Header(0, [], {}))
