from datetime import timedelta
from decimal import Decimal

import pytest

from cemre.banking.models import Liability
from cemre.core.clock import get_current_date
from tests.support.fields import build_field
from tests.support.observations import build_observation
from tests.support.queries import count_queries


@pytest.fixture
def count_home_queries(runtime, farmer_client):
    farmer_client.headers["X-Background-Request"] = "1"
    return lambda: count_queries(runtime.engine, lambda: farmer_client.get("/home"))


def test_new_farmer_has_an_empty_home(farmer_client):
    home = farmer_client.get("/home").json()

    assert home == {"cardLoan": None, "weather": None, "todayItems": [], "news": []}


@pytest.mark.parametrize(
    ("days_until_due", "expected_kinds"), [(-1, ["instalment"]), (5, ["instalment"]), (6, [])]
)
def test_instalment_is_listed_from_five_days_before(
    clock, farmer_client, farmer, insert_row, days_until_due, expected_kinds
):
    insert_row(
        Liability(
            user_id=farmer.id,
            product="Traktör kredisi",
            principal=Decimal(1000),
            outstanding=Decimal(500),
            next_instalment=Decimal(100),
            next_due_date=get_current_date() + timedelta(days=days_until_due),
        )
    )

    items = farmer_client.get("/home").json()["todayItems"]

    assert [item["kind"] for item in items] == expected_kinds


def test_query_count_is_the_same_for_1_and_50_fields(farmer, insert_row, count_home_queries):
    insert_row(build_observation(insert_row(build_field(farmer))))
    single_field_count = count_home_queries()
    for index in range(49):
        insert_row(build_observation(insert_row(build_field(farmer, centroid_lng=27 + index / 4))))

    assert count_home_queries() == single_field_count


def test_unchanged_guest_home_is_304(client):
    etag = client.get("/guest-home").headers["ETag"]

    assert client.get("/guest-home", headers={"If-None-Match": etag}).status_code == 304
