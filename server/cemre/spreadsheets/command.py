"""The options, transaction, report and exit status that the import commands share."""

from collections.abc import Callable
from pathlib import Path
from typing import Annotated, NoReturn

import typer
from sqlalchemy.orm import Session

from cemre.core.errors import ApiError
from cemre.operator.cli import open_database
from cemre.operator.value_types import UpsertCounts
from cemre.spreadsheets.errors import SpreadsheetError
from cemre.spreadsheets.records import ParseResult, RecordT, progress_console

EXIT_STATUS_REFUSED = 1
EXIT_STATUS_PARTIAL = 3

FileArgument = Annotated[
    Path, typer.Argument(exists=True, dir_okay=False, help="CSV or XLSX file.")
]
SheetOption = Annotated[str | None, typer.Option(help="The sheet, if several hold a table.")]
DryRunOption = Annotated[bool, typer.Option("--dry-run", help="Report the result; store nothing.")]


def refuse_import(reason: str) -> NoReturn:
    typer.echo(f"Nothing was imported: {reason}", err=True)
    raise typer.Exit(EXIT_STATUS_REFUSED)


def run_import(
    parse_file: Callable[[], ParseResult[RecordT]],
    store_records: Callable[[Session, list[RecordT]], UpsertCounts],
    *,
    is_dry_run: bool,
) -> None:
    try:
        with progress_console.status("Reading the file"):
            result = parse_file()
        for row_number, reason in result.rejections:
            typer.echo(f"row {row_number}: {reason}", err=True)
        if not result.records:
            refuse_import(f"every row was rejected ({len(result.rejections)})")
        with progress_console.status("Storing"), open_database() as database:
            counts = store_records(database, result.records)
            if is_dry_run:
                database.rollback()
    except (SpreadsheetError, ApiError) as error:
        refuse_import(str(error))

    typer.echo(
        f"{'Dry run, nothing stored' if is_dry_run else 'Imported'}: "
        f"{counts.created_count} created, {counts.updated_count} updated, "
        f"{counts.unchanged_count} unchanged, {result.duplicate_count} duplicate, "
        f"{len(result.rejections)} rejected"
    )
    if result.rejections:
        raise typer.Exit(EXIT_STATUS_PARTIAL)
