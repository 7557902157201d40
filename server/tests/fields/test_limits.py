import json
from pathlib import Path

import pytest

from tests.support.boundaries import build_circle, build_points
from tests.support.concurrency import run_concurrently
from tests.support.fields import build_field

# The app's tests read the same file, which keeps the rules of both sides equal.
BOUNDARY_CASES = json.loads(Path(__file__).with_name("boundary_cases.json").read_bytes())


@pytest.fixture
def insert_fields(insert_row, farmer):
    def insert(field_count):
        for _ in range(field_count):
            insert_row(build_field(farmer))

    return insert


@pytest.mark.parametrize("case", BOUNDARY_CASES, ids=lambda case: case["title"])
def test_boundary_is_accepted_or_refused_with_its_problem(put_field, case):
    response = put_field(polygon=build_points(case["ring"]))

    assert response.status_code == (422 if case["problem"] else 200)
    assert response.json().get("code") == case["problem"]


@pytest.mark.parametrize(
    ("point_count", "expected_status"), [(2, 422), (3, 200), (100, 200), (101, 422)]
)
def test_boundary_has_3_to_100_points(put_field, point_count, expected_status):
    response = put_field(polygon=build_points(build_circle(point_count)))

    assert response.status_code == expected_status


def test_51st_field_is_refused(insert_fields, put_field):
    insert_fields(50)

    response = put_field()

    assert (response.status_code, response.json()["code"]) == (422, "field_limit_reached")


def test_concurrent_writes_admit_only_the_50th_field(insert_fields, put_field, farmer_client):
    insert_fields(49)

    responses = run_concurrently([put_field] * 4)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]
    assert len(farmer_client.get("/fields").json()) == 50


def test_field_can_be_edited_at_the_limit(insert_fields, put_field, field_id):
    insert_fields(49)

    assert put_field(field_id, name="Renamed").json()["name"] == "Renamed"


def test_deleted_field_does_not_count(insert_fields, put_field, delete_field, field_id):
    insert_fields(49)

    delete_field(field_id)

    assert put_field().status_code == 200


def test_limit_is_per_farmer(insert_fields, put_field, other_farmer_client):
    insert_fields(50)

    assert put_field(client=other_farmer_client).status_code == 200
