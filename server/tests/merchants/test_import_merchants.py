import pytest

from tests.support.content import run_command

HEADER = "Üye İş Yeri No;İş Yeri Adı;Kategori;Enlem;Boylam;İl;Aktif"
ROW = "100234;Işık Tarım;ZİRAİ İLAÇ;37,871;32.4846°D;KONYA;Evet"


@pytest.fixture
def import_merchants(runtime, tmp_path):
    def run_import(*lines, options=()):
        path = tmp_path / "merchants.csv"
        path.write_text("\n".join(lines), encoding="cp1254")
        return run_command(runtime, "import-merchants", path, *options)

    return run_import


@pytest.fixture
def fetch_merchants(farmer_client):
    def fetch():
        items = farmer_client.get("/merchants?province=Konya").json()["items"]
        return [(item["name"], item["category"], item["lat"], item["lng"]) for item in items]

    return fetch


@pytest.mark.parametrize(
    "lines",
    [
        (HEADER, ROW),
        ("name,category,lat,lng,province", "Işık Tarım,pesticide,37.871,32.4846,Konya"),
    ],
)
def test_imported_merchant_is_listed(import_merchants, fetch_merchants, lines):
    import_merchants(*lines)

    assert fetch_merchants() == [("Işık Tarım", "pesticide", 37.871, 32.4846)]


@pytest.mark.parametrize("number", ["100234", "100234.0", "100.234", "100,234.00"])
def test_second_import_changes_nothing(import_merchants, number):
    import_merchants(HEADER, ROW)

    result = import_merchants(HEADER, ROW.replace("100234", number))

    assert "0 created, 0 updated, 1 unchanged" in result.stdout


def test_inactive_row_hides_the_merchant(import_merchants, fetch_merchants):
    import_merchants(HEADER, ROW)

    import_merchants(HEADER, ROW.replace("Evet", "HAYIR"))

    assert fetch_merchants() == []


def test_dry_run_reports_without_storing(import_merchants, fetch_merchants):
    result = import_merchants(HEADER, ROW, options=["--dry-run"])

    assert "Dry run, nothing stored: 1 created" in result.stdout
    assert fetch_merchants() == []


@pytest.mark.parametrize(
    ("original", "replacement", "expected_reason"),
    [
        ("37,871;32.4846°D", "32,48;37,87", "lat '32,48'"),
        ("37,871", "37°52'15", "expected decimal degrees"),
        ("KONYA", "Meram", "province 'Meram'"),
        ("ZİRAİ İLAÇ", "Market", "category 'Market'"),
        ("100234", "1,00E+11", "scientific notation"),
        ("Evet", "", "active '': a value is required"),
    ],
)
def test_invalid_row_is_reported(import_merchants, original, replacement, expected_reason):
    result = import_merchants(HEADER, ROW.replace(original, replacement))

    assert result.stderr.startswith("row 2: ")
    assert expected_reason in result.stderr


def test_missing_column_is_named(import_merchants):
    result = import_merchants("Ad;Kategori;Enlem;Boylam", "Işık Tarım;Yem;37,8;32,4")

    assert "missing column: province" in result.stderr
