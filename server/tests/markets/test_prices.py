from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from cemre.core.database import open_transaction
from cemre.core.language import Language
from cemre.markets.service import list_headline_prices
from tests.support.change_events import record_topics
from tests.support.concurrency import run_concurrently

ITEMS_URL = "/operator/price-items"
WHEAT = {"category": "exchange", "name": "Buğday", "unit": "kg", "source": "Ova Borsası"}


@pytest.fixture
def publish_item(operator_client):
    """Create an item with prices by date, and return its operator URL."""

    def publish(prices=None, **attributes):
        item = operator_client.post(ITEMS_URL, json=WHEAT | attributes).raise_for_status().json()
        item_url = f"{ITEMS_URL}/{item['id']}"
        for quoted_on, price in ({"2026-05-13": "16.4"} if prices is None else prices).items():
            operator_client.put(
                f"{item_url}/quotes/{quoted_on}", json={"price": price}
            ).raise_for_status()
        return item_url

    return publish


@pytest.fixture
def fetch_prices(client):
    return lambda language="tr": client.get(
        "/markets/exchange", headers={"Accept-Language": language}
    ).json()


def test_price_keeps_four_decimals(publish_item, fetch_prices):
    publish_item({"2026-05-13": "0.7182"})

    assert fetch_prices()[0]["price"] == "0.7182"


@pytest.mark.parametrize("previous_date", ["2026-05-12", "2026-05-08", "2026-01-05"])
def test_change_is_against_the_previous_quoted_day(publish_item, fetch_prices, previous_date):
    publish_item({"2026-05-13": "16.40", previous_date: "16.20", "2025-12-01": "10"})

    assert fetch_prices()[0]["changePct"] == 1.23


def test_first_quote_has_no_change(publish_item, fetch_prices):
    publish_item()

    assert fetch_prices()[0]["changePct"] is None


def test_history_is_the_30_days_up_to_the_latest_quote(publish_item, fetch_prices):
    publish_item({"2026-05-13": "16", "2026-04-14": "15", "2026-04-13": "14"})

    assert fetch_prices()[0]["history"] == [
        {"date": "2026-04-14", "price": "15.0000"},
        {"date": "2026-05-13", "price": "16.0000"},
    ]


def test_list_has_the_quoted_items_of_its_category_in_order(publish_item, fetch_prices):
    publish_item(name="Darı")
    publish_item(name="Çavdar")
    publish_item(name="Yulaf", order=1)
    publish_item({}, name="Arpa")
    publish_item(name="Motorin", category="fuel")

    assert [item["name"] for item in fetch_prices()] == ["Yulaf", "Çavdar", "Darı"]


def test_headline_prices_are_the_first_two_quoted_exchange_items(runtime, publish_item):
    publish_item({}, name="Arpa", order=0)
    for order, name in enumerate(["Yulaf", "Mısır", "Darı"], start=1):
        publish_item(name=name, order=order)

    with open_transaction(runtime.engine) as database:
        prices = list_headline_prices(database, language=Language.TR)

    assert [price.name for price in prices] == ["Yulaf", "Mısır"]


def test_english_falls_back_to_turkish(publish_item, fetch_prices):
    publish_item(nameEn="Wheat", unit="ÇUVAL")

    [item] = fetch_prices("en")

    assert (item["name"], item["unit"], item["source"]) == ("Wheat", "sack", "Ova Borsası")


def test_unchanged_list_is_not_sent_again(client, publish_item):
    publish_item()
    etag = client.get("/markets/exchange").headers["ETag"]

    assert client.get("/markets/exchange", headers={"If-None-Match": etag}).status_code == 304


def test_repeated_quote_keeps_its_update_time(operator_client, publish_item, fetch_prices, clock):
    item_url = publish_item()
    original_prices = fetch_prices()
    clock.shift(timedelta(hours=1))

    operator_client.put(f"{item_url}/quotes/2026-05-13", json={"price": "16.40"})

    assert fetch_prices() == original_prices


def test_deleting_the_latest_quote_restores_the_previous_price(
    operator_client, publish_item, fetch_prices
):
    item_url = publish_item({"2026-05-12": "16.2", "2026-05-13": "164"})

    operator_client.delete(f"{item_url}/quotes/2026-05-13")

    assert fetch_prices()[0]["price"] == "16.2000"


def test_withdrawn_item_is_hidden_until_restored(operator_client, publish_item, fetch_prices):
    item_url = publish_item()

    operator_client.delete(item_url)
    assert fetch_prices() == []

    operator_client.post(f"{item_url}/restore")
    assert fetch_prices()[0]["price"] == "16.4000"


def test_renamed_item_keeps_its_quotes(operator_client, publish_item, fetch_prices):
    operator_client.put(publish_item(name="BUGDAY"), json=WHEAT)

    assert [(item["name"], item["price"]) for item in fetch_prices()] == [("Buğday", "16.4000")]


def test_concurrent_spellings_of_one_item_create_it_once(operator_client):
    responses = run_concurrently(
        [
            lambda name=name: operator_client.post(ITEMS_URL, json=WHEAT | {"name": name})
            for name in ("Buğday", "BUGDAY")
        ]
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_item_beyond_the_category_limit_is_refused(operator_client, publish_item, monkeypatch):
    monkeypatch.setattr("cemre.markets.publishing.MAX_ITEMS_PER_CATEGORY", 1)
    publish_item(name="Arpa")

    assert operator_client.post(ITEMS_URL, json=WHEAT).json()["code"] == "price_item_limit_reached"


@pytest.mark.parametrize(
    "body",
    [
        {"price": "0"},
        {"price": "-1"},
        {"price": "1.00005"},
        {"price": "1000000000"},
        {"price": 16.4},
        {"price": "16", "minPrice": "20", "maxPrice": "10"},
        {"price": "16", "maxPrice": "15"},
    ],
)
def test_invalid_quote_is_refused(operator_client, publish_item, body):
    assert operator_client.put(f"{publish_item()}/quotes/2026-05-13", json=body).status_code == 422


@pytest.mark.parametrize(("quoted_on", "status"), [("2026-05-14", 204), ("2026-05-15", 422)])
def test_latest_quote_date_is_today_in_istanbul(
    operator_client, publish_item, clock, quoted_on, status
):
    clock.move_to(datetime(2026, 5, 13, 21, 30, tzinfo=UTC))

    response = operator_client.put(f"{publish_item()}/quotes/{quoted_on}", json={"price": "1"})

    assert response.status_code == status


def test_quote_of_an_unknown_item_is_not_found(operator_client):
    response = operator_client.put(f"{ITEMS_URL}/{uuid4()}/quotes/2026-05-13", json={"price": "1"})

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("PUT", "", WHEAT),
        ("DELETE", "", None),
        ("PUT", "/quotes/2026-05-13", {"price": "17"}),
        ("DELETE", "/quotes/2026-05-13", None),
    ],
)
def test_change_notifies_open_apps(runtime, operator_client, publish_item, method, suffix, body):
    item_url = publish_item()

    with record_topics(runtime) as topics:
        operator_client.request(method, item_url + suffix, json=body)

    assert topics == ["markets"]


def test_publishing_needs_the_content_scope(create_operator_client):
    assert create_operator_client("tickets").post(ITEMS_URL, json=WHEAT).status_code == 403
