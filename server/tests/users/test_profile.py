import pytest

from cemre.users.provinces import PROVINCE_CENTERS
from tests.support.fields import build_field


def test_all_81_provinces_have_a_center():
    assert len(PROVINCE_CENTERS) == 81


def test_profile_has_the_center_of_the_province(farmer_client):
    center = farmer_client.get("/profile").json()["provinceCenter"]

    assert center == pytest.approx({"lat": 37.87, "lng": 32.49}, abs=0.02)


def test_update_keeps_the_members_that_it_omits(farmer_client):
    farmer_client.patch("/profile", json={"notifyStorm": False})

    profile = farmer_client.patch("/profile", json={"language": "en"}).json()

    assert (profile["notifyStorm"], profile["language"]) == (False, "en")


def test_own_field_becomes_the_default(farmer_client, farmer, insert_row):
    field_id = str(insert_row(build_field(farmer)).id)

    farmer_client.patch("/profile", json={"defaultFieldId": field_id})

    assert farmer_client.get("/profile").json()["defaultFieldId"] == field_id


def test_field_of_another_farmer_cannot_be_the_default(other_farmer_client, farmer, insert_row):
    field_id = str(insert_row(build_field(farmer)).id)

    response = other_farmer_client.patch("/profile", json={"defaultFieldId": field_id})

    assert response.status_code == 404
