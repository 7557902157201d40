from datetime import timedelta

import pytest

from tests.support.change_events import record_topics
from tests.support.content import run_command

PRICE_LIST = "Tarih;Ürün;Birim;Fiyat\n12.05.2026;Çilek;kg;40\n13.05.2026;Çilek;kg;50,5\n"


@pytest.fixture
def import_prices(runtime, tmp_path):
    def run_import(text, *options):
        path = tmp_path / "prices.csv"
        path.write_text(text, encoding="cp1254")
        return run_command(
            runtime, "import-prices", path, "--category=wholesale", "--source=Ova Hali", *options
        )

    return run_import


@pytest.fixture
def fetch_prices(client):
    return lambda: client.get("/markets/wholesale").json()


def test_imported_prices_are_published(import_prices, fetch_prices):
    result = import_prices(PRICE_LIST)

    [item] = fetch_prices()
    assert result.exit_code == 0
    assert (item["name"], item["price"], item["changePct"]) == ("Çilek", "50.5000", 26.25)


def test_second_import_changes_nothing(runtime, import_prices, fetch_prices, clock):
    import_prices(PRICE_LIST)
    original_prices = fetch_prices()
    clock.shift(timedelta(hours=1))

    with record_topics(runtime) as topics:
        result = import_prices(PRICE_LIST.upper())

    assert "0 created, 0 updated, 2 unchanged" in result.stdout
    assert (fetch_prices(), topics) == (original_prices, [])


def test_corrected_price_replaces_the_stored_one(import_prices, fetch_prices):
    import_prices(PRICE_LIST)

    result = import_prices(PRICE_LIST.replace("50,5", "45"))

    assert "0 created, 1 updated, 1 unchanged" in result.stdout
    assert fetch_prices()[0]["price"] == "45.0000"


def test_dry_run_reports_without_storing(import_prices, operator_client):
    result = import_prices(PRICE_LIST, "--dry-run")

    assert "Dry run, nothing stored: 2 created" in result.stdout
    assert operator_client.get("/operator/price-items?category=wholesale").json() == []


def test_options_supply_missing_columns(import_prices, fetch_prices):
    import_prices(
        "Ürün;Fiyat\nÜre;24.500", "--date=03.04.2026", "--unit=TON", "--decimal-separator=comma"
    )

    [item] = fetch_prices()
    assert (item["quotedOn"], item["unit"], item["price"]) == ("2026-04-03", "ton", "24500.0000")


def test_rejected_row_is_reported_and_the_others_are_imported(import_prices, fetch_prices):
    result = import_prices(f"Hal fiyatları\n\n{PRICE_LIST}13.05.2026;Dut;kg;0")

    assert result.exit_code == 3
    assert "row 6: price '0': zero or a negative number is not a price" in result.stderr
    assert [item["name"] for item in fetch_prices()] == ["Çilek"]


def test_refused_file_exits_with_status_1(import_prices):
    result = import_prices("Ürün;Birim;Fiyat\nÇilek;kg;40")

    assert result.exit_code == 1
    assert "missing column: date" in result.stderr


@pytest.mark.parametrize("option", ["--date=03/04/2026", "--date=2999-01-01", "--source= "])
def test_invalid_option_is_a_usage_error(import_prices, option):
    assert import_prices(PRICE_LIST, option).exit_code == 2


def test_import_does_not_restore_a_withdrawn_item(import_prices, fetch_prices, operator_client):
    import_prices(PRICE_LIST)
    operator_client.delete(f"/operator/price-items/{fetch_prices()[0]['id']}")

    import_prices(PRICE_LIST.replace("50,5", "45"))

    assert fetch_prices() == []
