from datetime import date
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from cemre.spreadsheets.dates import DateOrder, DateParser
from cemre.spreadsheets.numbers import DecimalSeparator, NumberParser, interpret_number


def parse_number(cell, *other_cells):
    return NumberParser([cell, *other_cells], None).parse_number(cell)


def parse_date(cell, *other_cells, order=None):
    return DateParser([cell, *other_cells], order).parse_date(cell)


@pytest.mark.parametrize(
    "cell", ["1250.5", "1250,50", "1.250,5", "1,250.50", "1 250,5 TL", "₺1.250,50", "1,2505E+03"]
)
def test_number_spelling_is_read(cell):
    assert parse_number(cell) == Decimal("1250.5")


def test_leading_zero_marks_a_decimal():
    assert parse_number("0.722") == Decimal("0.722")


@pytest.mark.parametrize(("other_cell", "expected"), [("12,5", "1250"), ("12.5", "1.25")])
def test_column_decides_an_ambiguous_number(other_cell, expected):
    assert parse_number("1.250", other_cell) == Decimal(expected)


@pytest.mark.parametrize("other_cells", [[], ["900"], ["12,5", "12.5"], [Decimal("12.5")]])
def test_undecided_number_is_refused(other_cells):
    with pytest.raises(ValueError, match="--decimal-separator"):
        parse_number("1.250", *other_cells)


@pytest.mark.parametrize(
    "cell", ["1.25.0", "12,50,0", "20-30", "%5", "Infinity", date(2026, 5, 12)]
)
def test_malformed_number_is_refused(cell):
    with pytest.raises(ValueError, match="expected a number"):
        parse_number(cell)


@given(st.integers(0, 10**10), st.integers(0, 4), st.sampled_from(["", ","]))
def test_formatted_number_keeps_its_value_under_its_own_separator(digits, scale, grouping):
    number = Decimal(digits).scaleb(-scale)
    english_text = f"{number:{grouping}f}"
    turkish_text = english_text.translate(str.maketrans(",.", ".,"))

    assert interpret_number(english_text)[DecimalSeparator.POINT] == number
    assert interpret_number(turkish_text)[DecimalSeparator.COMMA] == number


@pytest.mark.parametrize(
    "cell",
    [
        "03.04.2026",
        "3.4.26",
        "03.04.2026 09:30",
        "2026-04-03",
        "2026/4/3",
        "2026-04-03 00:00:00",
        "2026-04-02T21:00:00Z",
        "20260403",
        "3 NİSAN 2026",
        "03-Apr-26",
        "April 3, 2026",
        Decimal(46115),
    ],
)
def test_date_spelling_is_read(cell):
    assert parse_date(cell) == date(2026, 4, 3)


@pytest.mark.parametrize(
    ("other_cell", "expected"), [("13/04/2026", date(2026, 4, 3)), ("03/13/2026", date(2026, 3, 4))]
)
def test_column_decides_an_ambiguous_date(other_cell, expected):
    assert parse_date("03/04/2026", other_cell) == expected


@pytest.mark.parametrize("other_cells", [[], ["13/04/2026", "04/13/2026"], ["5 Apr 2026"]])
def test_undecided_date_is_refused(other_cells):
    with pytest.raises(ValueError, match="--date-order"):
        parse_date("03/04/2026", *other_cells)


def test_mistyped_month_does_not_reverse_the_other_dotted_dates():
    with pytest.raises(ValueError, match="--date-order"):
        parse_date("03.04.2026", "03.14.2026")


def test_order_option_decides_an_ambiguous_date():
    assert parse_date("03/04/2026", order=DateOrder.DAY_FIRST) == date(2026, 4, 3)


@pytest.mark.parametrize("cell", ["31.02.2026", "Nisan 2026", "2026", "03.04", "dün"])
def test_malformed_date_is_refused(cell):
    with pytest.raises(ValueError, match="expected a date"):
        parse_date(cell)
