from uuid import uuid4

import pytest

from tests.support.boundaries import RECTANGLE_AREA_HA, build_points, build_square


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", "/fields"), ("POST", "/fields"), ("PUT", "/fields/{}"), ("DELETE", "/fields/{}")],
)
def test_guest_is_refused(client, method, path):
    assert client.request(method, path.format(uuid4())).status_code == 401


def test_post_creates_a_field_with_its_computed_area(farmer_client, field_body):
    response = farmer_client.post("/fields", json=field_body)

    assert response.status_code == 201
    assert response.json()["areaHa"] == pytest.approx(RECTANGLE_AREA_HA, abs=0.005)
    assert farmer_client.get("/fields").json() == [response.json()]


def test_repeated_post_with_an_id_creates_one_field(farmer_client, field_body):
    body = {**field_body, "id": str(uuid4())}

    farmer_client.post("/fields", json=body)
    farmer_client.post("/fields", json=body)

    assert [field["id"] for field in farmer_client.get("/fields").json()] == [body["id"]]


def test_fields_are_listed_in_creation_order(farmer_client, put_field, field_id):
    put_field(name="Second")
    put_field(field_id, name="First")

    assert [field["name"] for field in farmer_client.get("/fields").json()] == ["First", "Second"]


def test_redrawn_field_has_its_area_recomputed(put_field, field_id):
    response = put_field(field_id, polygon=build_points(build_square(0.001)))

    assert response.json()["areaHa"] == pytest.approx(0.9775, abs=0.001)


def test_older_write_receives_the_stored_field(put_field, generate_timestamp):
    older_timestamp = generate_timestamp()
    field_id = put_field(name="Newer").json()["id"]

    response = put_field(field_id, name="Older", updatedAt=older_timestamp)

    assert response.json()["name"] == "Newer"


def test_name_is_trimmed(put_field):
    assert put_field(name="  Söğütlü ").json()["name"] == "Söğütlü"


@pytest.mark.parametrize(
    "overrides",
    [
        {"name": "   "},
        {"name": "a" * 61},
        {"name": "a\x00b"},
        {"crop": "banana"},
        {"irrigation": "rain"},
        {"sowingDate": "2027-02-30"},
        {"sowingDate": "0001-01-01"},
        {"sowingDate": "9999-12-31"},
        {"polygon": build_points(build_square(0.001, south=90))},
    ],
)
def test_invalid_value_is_refused(put_field, overrides):
    response = put_field(**overrides)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_area_in_the_body_is_ignored(put_field):
    assert put_field(areaHa=1999).json()["areaHa"] == pytest.approx(RECTANGLE_AREA_HA, abs=0.005)


def test_user_id_in_the_body_is_ignored(put_field, farmer, farmer_client, other_farmer_client):
    put_field(client=other_farmer_client, userId=str(farmer.id))

    assert farmer_client.get("/fields").json() == []
    assert len(other_farmer_client.get("/fields").json()) == 1


def test_another_farmer_cannot_replace_a_field(
    put_field, field_id, farmer_client, other_farmer_client
):
    response = put_field(field_id, client=other_farmer_client, name="Replaced")

    assert response.status_code == 404
    assert farmer_client.get("/fields").json()[0]["name"] == "Kuyubaşı"


def test_another_farmer_cannot_post_with_a_field_id(field_body, field_id, other_farmer_client):
    response = other_farmer_client.post("/fields", json={**field_body, "id": field_id})

    assert response.status_code == 404


def test_another_farmer_cannot_delete_a_field(
    delete_field, field_id, farmer_client, other_farmer_client
):
    assert delete_field(field_id, client=other_farmer_client).status_code == 404
    assert len(farmer_client.get("/fields").json()) == 1
