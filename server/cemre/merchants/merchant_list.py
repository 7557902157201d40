"""Parsing of a merchant list file. It needs no database."""

import re
from functools import partial
from pathlib import Path

from pydantic import ValidationError

from cemre.core.text_folding import fold_text
from cemre.merchants.models import MerchantCategory
from cemre.merchants.schemas import MerchantUpsert
from cemre.operator.value_types import parse_province
from cemre.spreadsheets.cells import Cell, parse_text
from cemre.spreadsheets.headers import Column
from cemre.spreadsheets.numbers import interpret_number
from cemre.spreadsheets.records import ParseResult, parse_records
from cemre.spreadsheets.table import Row, read_table

MERCHANT_WORD = "((uye)?isyeri|bayi|firma|magaza|merchant)"
NUMBER = Column("merchant_no", (f"{MERCHANT_WORD}(no|numarasi|kodu|number|code|id)",))
NAME = Column("name", (f"{MERCHANT_WORD}(adi|unvani|name)?", "unvani?", "adi?|isim|name"))
CATEGORY = Column("category", ("kategori(si)?|category", "sektor|turu?|type"))
LATITUDE = Column("lat", ("enlem|lat|latitude",))
LONGITUDE = Column("lng", ("boylam|lng|lon|long|longitude",))
PROVINCE = Column("province", ("ili?|iladi|province", "sehir|city"))
ACTIVE = Column("active", ("aktif(mi)?|(is)?active", "durumu?|status"))
COLUMNS = (NUMBER, NAME, CATEGORY, LATITUDE, LONGITUDE, PROVINCE, ACTIVE)
REQUIRED_COLUMN_HINTS = {
    NAME: "add 'İş Yeri Adı' or 'Name'",
    CATEGORY: "add 'Kategori' or 'Category'",
    LATITUDE: "add 'Enlem' or 'Latitude'",
    LONGITUDE: "add 'Boylam' or 'Longitude'",
    PROVINCE: "add 'İl' or 'Province'",
}

CATEGORY_PATTERNS = {
    MerchantCategory.FERTILIZER: "gubre|fertili[sz]ers?",
    MerchantCategory.SEED: "tohum|seeds?",
    MerchantCategory.PESTICIDE: "(zirai |tarim )?ilaci?|pesticides?",
    MerchantCategory.FEED: "yem|feed",
    MerchantCategory.MACHINERY: "(tarim )?makin[ae](si|l[ae]ri)?|machinery",
}
ACTIVE_TEXTS = {"evet", "aktif", "dogru", "e", "yes", "active", "true", "y", "1"}
INACTIVE_TEXTS = {"hayir", "pasif", "yanlis", "h", "no", "inactive", "false", "n", "0"}


def parse_merchant_number(cell: Cell) -> str:
    """Undo a numeric cell format, under which a stored merchant would look like a new one."""
    number = parse_text(cell)
    if re.fullmatch(r"\d([.,]\d+)?E\+\d+", number, re.IGNORECASE):
        raise ValueError("scientific notation drops digits; format the column as text")
    match = re.fullmatch(r"(\d+|[1-9]\d{0,2}(?:[., ]\d{3})+)(?:[.,]00?)?", number)
    return re.sub(r"\D", "", match[1]) if match else number


def parse_category(cell: Cell) -> MerchantCategory:
    text = fold_text(str(cell))
    for category, pattern in CATEGORY_PATTERNS.items():
        if re.fullmatch(pattern, text):
            return category
    raise ValueError("expected gübre, tohum, ilaç, yem or makine, or the English name")


def parse_degrees(cell: Cell, *, hemisphere_letters: str) -> float:
    interpretations = interpret_number(str(cell).upper().rstrip(f" °{hemisphere_letters}"))
    if not interpretations:
        raise ValueError("expected decimal degrees in Türkiye, such as 37,8714")
    # Degrees never reach the thousands, so of 37.871 and 37871 only the smaller can be meant.
    return float(min(interpretations.values()))


def parse_active_flag(cell: Cell) -> bool:
    text = fold_text(str(cell))
    if text not in ACTIVE_TEXTS and text not in INACTIVE_TEXTS:
        raise ValueError("expected evet or hayır, aktif or pasif, yes or no")
    return text in ACTIVE_TEXTS


def parse_merchant(row: Row) -> MerchantUpsert:
    try:
        return MerchantUpsert(
            merchant_no=row.parse_optional_cell(NUMBER, parse_merchant_number),
            name=row.parse_cell(NAME, parse_text),
            category=row.parse_cell(CATEGORY, parse_category),
            lat=row.parse_cell(LATITUDE, partial(parse_degrees, hemisphere_letters="KN")),
            lng=row.parse_cell(LONGITUDE, partial(parse_degrees, hemisphere_letters="DE")),
            province=row.parse_cell(PROVINCE, lambda cell: parse_province(str(cell))),
            active=ACTIVE not in row.cells or row.parse_cell(ACTIVE, parse_active_flag),
        )
    except ValidationError as error:
        violation = error.errors()[0]
        column = next(column for column in COLUMNS if column.name == violation["loc"][0])
        raise ValueError(f"{row.describe_cell(column)}: {violation['msg']}") from error


def parse_merchant_list(
    path: Path, *, sheet_name: str | None = None
) -> ParseResult[MerchantUpsert]:
    table = read_table(path, COLUMNS, sheet_name=sheet_name)
    table.require_columns(REQUIRED_COLUMN_HINTS)
    return parse_records(
        table,
        parse_merchant,
        get_key=lambda merchant: merchant.key,
        get_values=lambda merchant: (merchant.natural_key, merchant.category, merchant.active),
    )
