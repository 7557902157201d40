"""Conversion of a table's rows to records, with a reason for each row that is left out."""

from collections import defaultdict
from collections.abc import Callable, Hashable
from dataclasses import dataclass
from typing import Generic, TypeVar

from rich.console import Console
from rich.progress import track

from cemre.spreadsheets.table import Rejection, Row, Table

RecordT = TypeVar("RecordT")

progress_console = Console(stderr=True)


@dataclass(frozen=True)
class ParseResult(Generic[RecordT]):
    records: list[RecordT]
    rejections: list[Rejection]
    duplicate_count: int


def parse_records(
    table: Table,
    parse_row: Callable[[Row], RecordT],
    *,
    get_key: Callable[[RecordT], Hashable],
    get_values: Callable[[RecordT], object],
) -> ParseResult[RecordT]:
    """Parse each row. Rows with one key count once if their values agree, else all are rejected."""
    rejections = list(table.rejections)
    groups: dict[Hashable, dict[int, RecordT]] = defaultdict(dict)
    for row in track(
        table.rows,
        "Checking rows",
        console=progress_console,
        transient=True,
        disable=not progress_console.is_terminal,
    ):
        try:
            record = parse_row(row)
        except ValueError as error:
            rejections.append(Rejection(row.number, str(error)))
        else:
            groups[get_key(record)][row.number] = record

    records = []
    duplicate_count = 0
    for group in groups.values():
        (first_number, first_record), *duplicates = group.items()
        conflicting_numbers = [
            number
            for number, record in duplicates
            if get_values(record) != get_values(first_record)
        ]
        if not conflicting_numbers:
            records.append(first_record)
            duplicate_count += len(duplicates)
            continue
        for number in group:
            other_number = conflicting_numbers[0] if number == first_number else first_number
            reason = f"the record is also in row {other_number} and its rows differ; keep one"
            rejections.append(Rejection(number, reason))
    return ParseResult(records, sorted(rejections), duplicate_count)
