from datetime import date
from decimal import Decimal

import pytest

from cemre.markets.price_list import PriceListOptions, parse_price_list
from cemre.markets.publishing import ListedPrice, Quote
from cemre.spreadsheets.errors import SpreadsheetError
from tests.support.content import write_workbook

MAY_13 = date(2026, 5, 13)
STRAWBERRIES = ListedPrice("Çilek", "kg", Quote(MAY_13, Decimal(35), Decimal(20), Decimal(50)))
RANGE_HEADER = "Tarih;Ürün;Birim;En Düşük;En Yüksek"


@pytest.fixture
def parse_lines(tmp_path):
    def parse(*lines, **options):
        path = tmp_path / "prices.csv"
        path.write_text("\n".join(lines), encoding="utf-8")
        return parse_price_list(path, PriceListOptions(**options))

    return parse


@pytest.mark.parametrize(
    "header",
    [
        "Tarih;Ürün Adı;Birim;En Düşük Fiyat (TL);En Yüksek Fiyat (₺)",
        "TARİH;MAL_ADI;BIRIM;ASGARI_UCRET;AZAMI_UCRET",
        "tarih;UrunAd;birimi;EnDusukFiyat;EnYuksekFiyat",
        "DATE;Product name;unit;Min price;price_max",
    ],
)
def test_header_spelling_is_recognized(parse_lines, header):
    assert parse_lines(header, "13.05.2026;Çilek;KG;20,0 TL;50,0 TL").records == [STRAWBERRIES]


def test_workbook_dates_and_numbers_are_read_as_typed(tmp_path):
    rows = [RANGE_HEADER.split(";"), [MAY_13, "Çilek", "Kg", 20, 50.0]]
    path = write_workbook(tmp_path / "prices.xlsx", Hal=rows)

    assert parse_price_list(path, PriceListOptions()).records == [STRAWBERRIES]


def test_average_column_takes_precedence_over_the_midpoint(parse_lines):
    result = parse_lines(f"{RANGE_HEADER};ort_fiyat", "13.05.2026;Çilek;kg;20;50;41,123456")

    assert result.records[0].quote.price == Decimal("41.1235")


@pytest.mark.parametrize("prices", ["20;veri yok", "VERİ YOK;20", "20;", "-;20"])
def test_single_bound_is_the_price(parse_lines, prices):
    assert parse_lines(RANGE_HEADER, f"13.05.2026;Çilek;kg;{prices}").records[0].quote.price == 20


@pytest.mark.parametrize(
    ("line", "expected_reason"),
    [
        ("13.05.2026;Dut;kg;0;4,5", "minimum '0': zero or a negative number"),
        ("13.05.2026;Dut;kg;-3;4", "minimum '-3': zero or a negative number"),
        ("13.05.2026;Dut;kg;0,00001;4", "expected a price from 0.0001"),
        ("13.05.2026;Dut;kg;4;1E+40", "expected a price from 0.0001"),
        ("13.05.2026;Dut;kg;veri yok;veri yok", "no price: minimum 'veri yok'"),
        ("13.05.2026;Dut;kg;900;90", "minimum 900 is above maximum 90"),
        ("13.05.2026;Dut;kg;$4;5", "minimum '$4': expected a number"),
        ("13.05.2026;Dut;kg;1.250;2000", "minimum '1.250': could be 1250 or 1.25"),
        ("03/04/2026;Dut;kg;4;5", "date '03/04/2026': could be 2026-04-03 or 2026-03-04"),
        ("13.05.2999;Dut;kg;4;5", "date '13.05.2999': expected a date from"),
        ("13.05.2026;Dut;2;4;5", "unit '2': expected a unit name"),
        ("13.05.2026;;kg;4;5", "name '': a value is required"),
        ("13.05.2026;Du\x00t;kg;4;5", "control or replacement character"),
        ("13.05.2026;GENEL TOPLAM;kg;4;5", "a summary row"),
    ],
)
def test_invalid_row_is_rejected_with_its_reason(parse_lines, line, expected_reason):
    result = parse_lines(RANGE_HEADER, line)

    assert result.records == []
    assert expected_reason in result.rejections[0].reason


@pytest.mark.parametrize(
    ("header", "missing_column"),
    [
        ("Yıl;Hafta;Ürün;Birim;Fiyat", "date"),
        ("Tarih;Ürün;BirimTurId;Fiyat", "unit"),
        ("Tarih;Birim;Fiyat", "name"),
        ("Tarih;Ürün;Birim;En Düşük;Tavan", "price"),
        ("Tarih;Ürün;Birim;Fiyat ($)", "price"),
        ("Tarih;Ürün;Birim;Fiyat (kuruş)", "price"),
    ],
)
def test_missing_column_is_named(parse_lines, header, missing_column):
    with pytest.raises(SpreadsheetError, match=f"missing column: {missing_column}"):
        parse_lines(header, "1;2;3")


def test_defaults_do_not_override_cells(parse_lines):
    result = parse_lines(
        RANGE_HEADER, "13.05.2026;Çilek;kg;20;50", default_date=date(2026, 1, 1), default_unit="ton"
    )

    assert result.records == [STRAWBERRIES]


def test_price_header_supplies_the_unit(parse_lines):
    assert parse_lines("Tarih;Ürün;Fiyat (TL/ton)", "13.05.2026;Üre;24500").records[0].unit == "ton"


def test_unit_that_contradicts_the_price_header_is_rejected(parse_lines):
    result = parse_lines("Tarih;Ürün;Birim;Fiyat (TL/ton)", "13.05.2026;Üre;kg;24500")

    assert result.rejections == [(2, "unit 'kg' differs from 'ton' in the header")]


def test_foreign_currency_is_rejected(parse_lines):
    result = parse_lines("Tarih;Ürün;Birim;Fiyat;Para Birimi", "13.05.2026;Üre;ton;410;USD")

    assert result.rejections == [(2, "currency 'USD': expected TL")]


def test_equal_rows_of_one_item_and_day_count_once(parse_lines):
    result = parse_lines(RANGE_HEADER, "13.05.2026;Çilek;kg;20;50", "2026-05-13;CILEK;KG;20;50")

    assert (result.records, result.duplicate_count) == ([STRAWBERRIES], 1)


def test_different_rows_of_one_item_and_day_are_all_rejected(parse_lines):
    result = parse_lines(RANGE_HEADER, "13.05.2026;Çilek;kg;20;50", "13.05.2026;CILEK;kg;20;60")

    assert [rejection.row_number for rejection in result.rejections] == [2, 3]
