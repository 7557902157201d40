import pytest
from sqlalchemy import select

from cemre.core.database import open_transaction
from cemre.merchants.models import Merchant
from cemre.merchants.service import MERCHANT_PAGE_SIZE
from cemre.users.provinces import PROVINCE_CENTERS
from dev.seed.merchants import seed_merchants
from tests.support.concurrency import run_concurrently


def build_merchant(**members):
    defaults = {
        "name": "Işık Tarım",
        "category": "fertilizer",
        "lat": 37.88,
        "lng": 32.5,
        "province": "Konya",
    }
    return {**defaults, **members}


def build_counts(*, created=0, updated=0, unchanged=0):
    return {"createdCount": created, "updatedCount": updated, "unchangedCount": unchanged}


@pytest.fixture
def put_merchants(operator_client):
    return lambda *merchants: operator_client.put(
        "/operator/merchants", json={"merchants": merchants}
    )


@pytest.fixture
def list_names(farmer_client):
    def list_province_names(province="Konya"):
        page = farmer_client.get("/merchants", params={"province": province}).json()
        return sorted(merchant["name"] for merchant in page["items"])

    return list_province_names


@pytest.mark.parametrize("path", ["/merchants?province=Konya", "/merchants/coverage"])
def test_guest_is_refused(client, path):
    assert client.get(path).status_code == 401


def test_list_holds_only_the_requested_province(put_merchants, list_names):
    put_merchants(build_merchant(), build_merchant(name="Ova Yem", province="Karaman"))

    assert list_names("Karaman") == ["Ova Yem"]


@pytest.mark.parametrize("spelling", ["Şanlıurfa", "ŞANLIURFA", " sanliurfa "])
def test_province_matches_in_any_spelling(put_merchants, list_names, spelling):
    put_merchants(build_merchant(province="SANLIURFA"))

    assert list_names(spelling) == ["Işık Tarım"]


@pytest.mark.parametrize("query", ["", "province=Atlantis", "province=Konya%00"])
def test_missing_or_unknown_province_is_refused(farmer_client, query):
    assert farmer_client.get(f"/merchants?{query}").status_code == 422


def test_deactivated_merchant_is_not_listed(put_merchants, list_names):
    put_merchants(build_merchant())

    put_merchants(build_merchant(active=False))

    assert list_names() == []


def test_pages_are_bounded_and_complete(put_merchants, farmer_client):
    put_merchants(*(build_merchant(name=f"Bayi {index}") for index in range(MERCHANT_PAGE_SIZE)))
    put_merchants(build_merchant())

    first_page = farmer_client.get("/merchants?province=Konya").json()
    cursor = first_page["nextCursor"]
    last_page = farmer_client.get(f"/merchants?province=Konya&cursor={cursor}").json()

    assert len(first_page["items"]) == MERCHANT_PAGE_SIZE
    assert len(last_page["items"]) == 1
    assert last_page["items"][0] not in first_page["items"]
    assert last_page["nextCursor"] is None


def test_coverage_summarizes_active_merchants(put_merchants, farmer_client):
    put_merchants(
        build_merchant(lat=37, lng=32),
        build_merchant(lat=38, lng=34),
        build_merchant(lat=39, lng=35, active=False),
    )

    assert farmer_client.get("/merchants/coverage").json() == [
        {
            "province": "Konya",
            "category": "fertilizer",
            "merchantCount": 2,
            "lat": 37.5,
            "lng": 33,
            "south": 37,
            "west": 32,
            "north": 38,
            "east": 34,
        }
    ]


@pytest.mark.parametrize("merchant_no", [None, "M-1"])
def test_repeated_batch_changes_nothing(put_merchants, merchant_no):
    merchant = build_merchant(merchantNo=merchant_no)

    assert put_merchants(merchant).json() == build_counts(created=1)
    assert put_merchants(merchant).json() == build_counts(unchanged=1)


def test_numbered_merchant_can_be_renamed_and_moved(put_merchants, list_names):
    put_merchants(build_merchant(merchantNo="M-1"))

    response = put_merchants(build_merchant(merchantNo="M-1", name="Ova Yem", lat=38))

    assert response.json() == build_counts(updated=1)
    assert list_names() == ["Ova Yem"]


def test_unnumbered_merchant_matches_in_upper_case(put_merchants, list_names):
    put_merchants(build_merchant())

    put_merchants(build_merchant(name="IŞIK  TARIM"))

    assert list_names() == ["IŞIK  TARIM"]


def test_branches_with_one_name_stay_separate(put_merchants):
    response = put_merchants(build_merchant(), build_merchant(lat=37.9))

    assert response.json() == build_counts(created=2)


@pytest.mark.parametrize("numbers", [(None, "M-1"), ("M-1", None)])
def test_merchant_sent_with_and_without_its_number_is_stored_once(
    put_merchants, fetch_rows, numbers
):
    for merchant_no in numbers:
        put_merchants(build_merchant(merchantNo=merchant_no))

    assert fetch_rows(select(Merchant.merchant_no)) == ["M-1"]


def test_concurrent_batches_create_a_merchant_once(put_merchants, list_names):
    run_concurrently([lambda: put_merchants(build_merchant())] * 5)

    assert list_names() == ["Işık Tarım"]


def test_duplicate_in_a_batch_is_named(put_merchants):
    response = put_merchants(build_merchant(merchantNo="M-1"), build_merchant(merchantNo="M-1"))

    assert "'M-1' occurs 2 times" in response.json()["invalidParameters"][0]["reason"]


@pytest.mark.parametrize(
    ("member", "value"),
    [("lat", 32.5), ("lng", 0), ("name", " "), ("category", "fuel"), ("isActive", False)],
)
def test_invalid_merchant_refuses_the_whole_batch(put_merchants, list_names, member, value):
    response = put_merchants(build_merchant(name="Ova Yem"), build_merchant(**{member: value}))

    assert response.json()["invalidParameters"][0]["location"] == f"body.merchants.1.{member}"
    assert list_names() == []


def test_seed_has_merchants_in_every_province(runtime, fetch_rows):
    with open_transaction(runtime.engine) as database:
        seed_merchants(database)

    assert set(fetch_rows(select(Merchant.province))) == set(PROVINCE_CENTERS)
