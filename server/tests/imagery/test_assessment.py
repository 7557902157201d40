import pytest


@pytest.mark.parametrize(
    ("ndvi", "expected_level"), [(0.39, "weak"), (0.4, "moderate"), (0.597, "good")]
)
def test_health_level_follows_the_displayed_index(catalogue, analyse_field, ndvi, expected_level):
    catalogue.add_scene(ndvi=ndvi)

    assert analyse_field().get_latest()["healthLevel"] == expected_level


def test_young_crop_has_a_stage_and_no_health_level(catalogue, analyse_field):
    catalogue.add_scene(ndvi=0.2)

    observation = analyse_field(days_since_sowing=20).get_latest()

    assert (observation["cropStage"], observation["healthLevel"]) == ("initial", None)


@pytest.mark.parametrize(
    ("ndmi", "expected_index", "expected_level"),
    [(0.5, 0, "low"), (0.19, 0.35, "medium"), (0.01, 0.65, "high"), (-0.3, 1, "high")],
)
def test_water_stress_follows_ndmi(catalogue, analyse_field, ndmi, expected_index, expected_level):
    catalogue.add_scene(ndmi=ndmi)

    observation = analyse_field().get_latest()

    assert observation["waterStressIndex"] == pytest.approx(expected_index, abs=0.001)
    assert observation["waterStressLevel"] == expected_level


@pytest.mark.parametrize(
    ("ndvi", "days_since_sowing", "expected_limitation"),
    [(0.35, 185, "sparse_canopy"), (0.7, 20, "emerging"), (0.7, 225, "ripening")],
)
def test_water_stress_that_is_not_assessable_gives_the_reason(
    catalogue, analyse_field, ndvi, days_since_sowing, expected_limitation
):
    catalogue.add_scene(ndvi=ndvi)

    observation = analyse_field(days_since_sowing=days_since_sowing).get_latest()

    assert observation["waterStressIndex"] is None
    assert observation["waterStressLimitation"] == expected_limitation


@pytest.mark.parametrize(
    "field_attributes", [{"crop": "olive"}, {"crop": "other"}, {"days_since_sowing": 100}]
)
def test_water_stress_has_no_level_outside_mid_season_field_crops(
    catalogue, analyse_field, field_attributes
):
    catalogue.add_scene(ndmi=0.1)

    observation = analyse_field(**field_attributes).get_latest()

    assert observation["waterStressIndex"] == pytest.approx(0.5, abs=0.001)
    assert observation["waterStressLevel"] is None


def test_corrected_sowing_date_applies_without_a_new_analysis(catalogue, analyse_field):
    catalogue.add_scene(ndmi=0.1)
    field = analyse_field(days_since_sowing=225)

    field.save_field(days_since_sowing=185)

    assert field.get_latest()["waterStressLevel"] == "medium"
