import pytest
from hypothesis import given
from hypothesis import strategies as st

from cemre.spreadsheets.errors import SpreadsheetError
from cemre.spreadsheets.headers import Column
from cemre.spreadsheets.table import read_table
from tests.support.content import write_workbook

NAME = Column("name", ("urun|name",))
PRICE = Column("price", ("fiyat|price",))
NAMES = [
    "Arpa",
    "Çilek",
    "Buğday",
    "Mısır",
    "İncir",
    "Şeker",
    "Üre",
    "SOĞAN",
    "Süt",
    "Piliç",
    "Börülce",
]


@pytest.fixture(scope="module")
def read_content(tmp_path_factory):
    path = tmp_path_factory.mktemp("tables") / "table.csv"

    def read(content):
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        return read_table(path, [NAME, PRICE], sheet_name=None)

    return read


def list_values(table):
    return [(row.cells[NAME], row.cells[PRICE]) for row in table.rows]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1254"])
@given(
    names=st.lists(st.sampled_from(NAMES), min_size=1), ascii_row_count=st.sampled_from([0, 400])
)
def test_turkish_letters_survive_the_encoding(read_content, encoding, names, ascii_row_count):
    all_names = ["Arpa"] * ascii_row_count + names + ["Arpa"] * ascii_row_count
    text = "name;price\r\n" + "".join(f"{name};12,5\r\n" for name in all_names)

    assert list_values(read_content(text.encode(encoding))) == [
        (name, "12,5") for name in all_names
    ]


@pytest.mark.parametrize("delimiter", [";", ",", "\t", "|"])
def test_delimiter_is_found_from_the_header(read_content, delimiter):
    table = read_content(f'Hal; sebze, meyve\nÜrün{delimiter}Fiyat\nArpa{delimiter}"12,5"')

    assert list_values(table) == [("Arpa", "12,5")]


def test_row_numbers_count_titles_empty_rows_and_repeated_headers(read_content):
    table = read_content("Hal fiyatları\n\nÜrün;Fiyat\nArpa;12\n;\nÜrün;Fiyat\nMısır;14\n")

    assert [row.number for row in table.rows] == [4, 7]


def test_invisible_characters_are_removed(read_content):
    table = read_content("Ürün;Fiyat\n çi\u0307lek\u00a0\u200b(dökme) ;12")

    assert list_values(table) == [("çilek (dökme)", "12")]


@pytest.mark.parametrize(
    "content", ["name,price\nArpa,12,5\nMısır,14", "name,price,note\nArpa,12,5,\nMısır,14,"]
)
def test_row_with_an_unquoted_separator_is_rejected(read_content, content):
    table = read_content(content)

    assert list_values(table) == [("Mısır", "14")]
    assert table.rejections[0].row_number == 2


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        ("", "expected a header with rows"),
        ("Ürün;Fiyat\n", "expected a header with rows"),
        ("Ürün;Fiyat;Price\nArpa;1;2", "all name the price"),
        ('Ürün;Fiyat\n"Arpa;1\nMısır;2', "check the quotation marks"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1", "save it as plain XLSX"),
        (b"PK\x03\x04truncated", "not a readable XLSX"),
    ],
)
def test_unreadable_file_is_refused(read_content, content, expected_message):
    with pytest.raises(SpreadsheetError, match=expected_message):
        read_content(content)


@pytest.mark.parametrize("limit", ["MAX_FILE_BYTES", "MAX_UNCOMPRESSED_BYTES", "MAX_ROW_COUNT"])
def test_file_over_a_limit_is_refused(tmp_path, monkeypatch, limit):
    monkeypatch.setattr(f"cemre.spreadsheets.files.{limit}", 1)
    path = write_workbook(tmp_path / "table.xlsx", Hal=[["Ürün", "Fiyat"], ["Arpa", 12]])

    with pytest.raises(SpreadsheetError, match="split it"):
        read_table(path, [NAME, PRICE], sheet_name=None)


def test_sheet_without_a_table_is_skipped(tmp_path):
    path = write_workbook(
        tmp_path / "table.xlsx", Kapak=[["Fiyat"]], Hal=[["Ürün", "Fiyat"], ["Arpa", 0]]
    )

    assert list_values(read_table(path, [NAME, PRICE], sheet_name=None)) == [("Arpa", 0)]


def test_several_tables_need_a_sheet_name(tmp_path):
    header = ["Ürün", "Fiyat"]
    path = write_workbook(
        tmp_path / "table.xlsx", Hal=[header, ["Dut", 9]], Yem=[header, ["Saman", 5]]
    )

    with pytest.raises(SpreadsheetError, match="--sheet"):
        read_table(path, [NAME, PRICE], sheet_name=None)
    assert list_values(read_table(path, [NAME, PRICE], sheet_name="Yem")) == [("Saman", 5)]
