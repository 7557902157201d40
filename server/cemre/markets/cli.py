from collections.abc import Callable
from datetime import date
from functools import partial
from typing import Annotated

import typer

from cemre.markets.models import MarketCategory
from cemre.markets.price_list import PriceListOptions, parse_label, parse_price_list, parse_unit
from cemre.markets.publishing import upsert_listed_prices
from cemre.markets.schemas import validate_quote_date
from cemre.spreadsheets.cells import normalize_text
from cemre.spreadsheets.command import DryRunOption, FileArgument, SheetOption, run_import
from cemre.spreadsheets.dates import DateOrder, DateParser
from cemre.spreadsheets.numbers import DecimalSeparator
from cemre.spreadsheets.table import ValueT

cli = typer.Typer()


def parse_option(name: str, text: str, parse: Callable[[str], ValueT]) -> ValueT:
    try:
        return parse(normalize_text(text))
    except ValueError as error:
        raise typer.BadParameter(f"{text!r}: {error}", param_hint=name) from error


@cli.command("import-prices")
def import_prices(
    file: FileArgument,
    category: Annotated[MarketCategory, typer.Option(case_sensitive=False)],
    source: Annotated[str, typer.Option(help="The publisher of the prices, as farmers see it.")],
    date_text: Annotated[
        str | None, typer.Option("--date", help="For rows without a date, such as 31.12.2026.")
    ] = None,
    unit: Annotated[str | None, typer.Option(help="For rows without a unit, such as kg.")] = None,
    decimal_separator: Annotated[
        DecimalSeparator | None, typer.Option(help="Decides numbers such as 1.250.")
    ] = None,
    date_order: Annotated[
        DateOrder | None, typer.Option(help="Decides dates such as 03/04/2026.")
    ] = None,
    sheet: SheetOption = None,
    dry_run: DryRunOption = False,
) -> None:
    """Publish the prices of a spreadsheet to the database at DATABASE_URL."""

    def parse_date(text: str) -> date:
        return validate_quote_date(DateParser([text], date_order).parse_date(text))

    source = parse_option("--source", source, parse_label)
    options = PriceListOptions(
        default_date=parse_option("--date", date_text, parse_date) if date_text else None,
        default_unit=parse_option("--unit", unit, parse_unit) if unit else None,
        decimal_separator=decimal_separator,
        date_order=date_order,
        sheet_name=sheet,
    )
    run_import(
        partial(parse_price_list, file, options),
        partial(upsert_listed_prices, category=category, source=source),
        is_dry_run=dry_run,
    )
