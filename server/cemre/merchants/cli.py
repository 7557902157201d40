from functools import partial

import typer

from cemre.merchants.merchant_list import parse_merchant_list
from cemre.merchants.service import upsert_merchants
from cemre.spreadsheets.command import DryRunOption, FileArgument, SheetOption, run_import

cli = typer.Typer()


@cli.command("import-merchants")
def import_merchants(
    file: FileArgument, sheet: SheetOption = None, dry_run: DryRunOption = False
) -> None:
    """Add or update the merchants of a spreadsheet in the database at DATABASE_URL."""
    parse_file = partial(parse_merchant_list, file, sheet_name=sheet)
    run_import(parse_file, upsert_merchants, is_dry_run=dry_run)
