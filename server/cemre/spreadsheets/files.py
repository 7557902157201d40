"""Reading of CSV and XLSX files as rows of cells."""

import csv
from collections.abc import Callable, Iterable
from datetime import date, datetime
from decimal import Decimal
from io import BytesIO, StringIO
from itertools import islice
from pathlib import Path
from typing import TYPE_CHECKING
from zipfile import ZipFile

from charset_normalizer import from_bytes

from cemre.spreadsheets.cells import Cell, normalize_text, trim_row
from cemre.spreadsheets.errors import SpreadsheetError

if TYPE_CHECKING:
    from openpyxl.worksheet._read_only import ReadOnlyWorksheet

MEGABYTE = 1024 * 1024
MAX_FILE_BYTES = 50 * MEGABYTE
MAX_UNCOMPRESSED_BYTES = 200 * MEGABYTE
MAX_ROW_COUNT = 250_000
MAX_COLUMN_COUNT = 200
ENCODINGS = ["utf_8", "utf_16", "cp1254"]
DELIMITERS = ";,\t|"
DELIMITER_SAMPLE_LENGTH = 20_000
XLSX_SIGNATURE = b"PK\x03\x04"
XLS_SIGNATURE = b"\xd0\xcf\x11\xe0"

Sheet = list[list[Cell]]


def read_sheets(path: Path, *, score_sheet: Callable[[Sheet], int]) -> dict[str, Sheet]:
    """Return the visible sheets by name. A CSV's delimiter is the one with the highest score."""
    with path.open("rb") as file:
        content = file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise SpreadsheetError(f"the file exceeds {MAX_FILE_BYTES // MEGABYTE} MB; split it")
    if content.startswith(XLS_SIGNATURE):
        raise SpreadsheetError("the file is XLS or has a password; save it as plain XLSX or CSV")
    if content.startswith(XLSX_SIGNATURE):
        return read_workbook(content)

    # threshold=1 because a table of numbers and separators does not look like prose.
    decoded_content = from_bytes(content, cp_isolation=ENCODINGS, threshold=1).best()
    if decoded_content is None:
        raise SpreadsheetError("the file is neither XLSX nor text in UTF-8, UTF-16 or Windows-1254")
    text = str(decoded_content)
    sample = text[:DELIMITER_SAMPLE_LENGTH]
    delimiter = max(DELIMITERS, key=lambda option: score_sheet(read_csv(sample, option)))
    return {path.stem: read_csv(text, delimiter, is_strict=True)}


def collect_rows(rows: Iterable[list[Cell]]) -> Sheet:
    sheet = list(islice(rows, MAX_ROW_COUNT + 1))
    if len(sheet) > MAX_ROW_COUNT:
        raise SpreadsheetError(f"the sheet exceeds {MAX_ROW_COUNT} rows; split it")
    return sheet


def read_csv(text: str, delimiter: str, *, is_strict: bool = False) -> Sheet:
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict
    )
    try:
        return collect_rows([normalize_text(value) for value in row] for row in reader)
    except csv.Error as error:
        raise SpreadsheetError(
            f"line {reader.line_num}: {error}; check the quotation marks up to that line"
        ) from error


def convert_workbook_value(value: object) -> Cell:
    if value is None:
        return ""
    if isinstance(value, date):
        return value.date() if isinstance(value, datetime) else value
    if isinstance(value, int | float) and not isinstance(value, bool):
        # Excel displays 15 significant digits; the rest is binary rounding error.
        return Decimal(f"{value:.15g}")
    return normalize_text(str(value))


def read_worksheet(worksheet: "ReadOnlyWorksheet") -> Sheet:
    # Some programs store dimensions that are too small, which would drop rows.
    worksheet.reset_dimensions()
    return collect_rows(
        trim_row([convert_workbook_value(value) for value in row[:MAX_COLUMN_COUNT]])
        for row in worksheet.values
    )


def read_workbook(content: bytes) -> dict[str, Sheet]:
    # With numpy and Pillow, which it loads, openpyxl would be a fifth of every command's startup.
    from openpyxl import load_workbook

    try:
        entries = ZipFile(BytesIO(content)).infolist()
        if sum(entry.file_size for entry in entries) > MAX_UNCOMPRESSED_BYTES:
            raise SpreadsheetError(
                f"the workbook expands beyond {MAX_UNCOMPRESSED_BYTES // MEGABYTE} MB; split it"
            )
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True)
        worksheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        return {worksheet.title: read_worksheet(worksheet) for worksheet in worksheets}
    except SpreadsheetError:
        raise
    # openpyxl passes on whatever zipfile, zlib and the XML parser raise for a damaged file.
    except Exception as error:
        raise SpreadsheetError("the file is not a readable XLSX workbook; save it again") from error
