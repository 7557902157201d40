import numpy as np
import pytest

from tests.support.scenes import build_raster, build_rectangle, locate_pixel

TRANSPARENT, OPAQUE = 0, 255


def sample_overlay(field, column, row, layer="health"):
    """Return the RGBA colour that the map shows at a position in the scene."""
    image, bounds = field.get_overlay(layer), field.get_latest()["overlay"]["bounds"]
    point = locate_pixel(column, row)
    x = (point["lng"] - bounds["west"]) / (bounds["east"] - bounds["west"]) * image.width
    y = (bounds["north"] - point["lat"]) / (bounds["north"] - bounds["south"]) * image.height
    return image.getpixel((int(x), int(y)))


def test_health_is_the_mean_ndvi_inside_the_boundary(catalogue, analyse_field):
    ndvi = build_raster(0.1, np.s_[10:40, 10:40], 0.8)
    ndvi[10:25, 10:40] = 0.6
    catalogue.add_scene(ndvi=ndvi)

    assert analyse_field().get_latest()["healthIndex"] == pytest.approx(0.7, abs=0.001)


def test_negative_ndvi_gives_zero_health(catalogue, analyse_field):
    catalogue.add_scene(ndvi=-0.2)

    assert analyse_field().list_health_indices() == [0]


def test_cloudy_pixels_are_left_out_of_the_mean(catalogue, analyse_field):
    catalogue.add_scene(ndvi=0.7, is_cloud=build_raster(False, np.s_[:14], True))

    observation = analyse_field().get_latest()

    assert observation["healthIndex"] == pytest.approx(0.7, abs=0.001)
    assert observation["clearShare"] == pytest.approx(26 / 30, abs=0.001)


def test_date_under_80_percent_clear_has_no_observation(catalogue, analyse_field):
    catalogue.add_scene(is_cloud=build_raster(False, np.s_[:18], True))

    field = analyse_field()

    assert field.list_observations() == []
    assert field.get_analysis()["status"] == "up_to_date"


@pytest.mark.parametrize(("left", "expected"), [(-3, [0.7]), (33, [0.7]), (-15, []), (70, [])])
def test_pixels_beyond_the_raster_count_as_missing(catalogue, analyse_field, left, expected):
    catalogue.add_scene(ndvi=0.7)

    field = analyse_field(build_rectangle(left=left, right=left + 30))

    assert field.list_health_indices() == expected
    assert field.get_analysis()["status"] == "up_to_date"


def test_small_field_has_an_area_weighted_mean_of_low_confidence(catalogue, analyse_field):
    catalogue.add_scene(ndvi=build_raster(0.2, np.s_[:, :12], 0.8))

    observation = analyse_field(build_rectangle(10, 10, 12.4, 13)).get_latest()

    assert observation["healthIndex"] == pytest.approx((2 * 0.8 + 0.4 * 0.2) / 2.4, abs=0.001)
    assert observation["isLowConfidence"] is True


def test_strip_between_pixel_centres_is_measured(catalogue, analyse_field):
    catalogue.add_scene(ndvi=0.7)

    assert analyse_field(build_rectangle(10.6, 10, 11.4, 40)).list_health_indices() == [0.7]


def test_overlay_shows_a_patch_within_a_pixel_of_its_position(catalogue, analyse_field):
    catalogue.add_scene(ndvi=build_raster(0.75, np.s_[4:8, 50:54], 0.25))
    weak_color = pytest.approx((0xE0, 0xDC, 0x6E, OPAQUE), abs=6)
    healthy_color = pytest.approx((0x41, 0x9A, 0x4C, OPAQUE), abs=6)

    field = analyse_field(build_rectangle(1, 1, 59, 59))

    assert sample_overlay(field, 50.8, 4.8) == weak_color
    assert sample_overlay(field, 53.2, 7.2) == weak_color
    assert sample_overlay(field, 49.2, 6) == healthy_color
    assert sample_overlay(field, 52, 8.8) == healthy_color


def test_overlay_is_transparent_outside_the_boundary(catalogue, analyse_field):
    catalogue.add_scene()

    field = analyse_field(build_rectangle()[:3])

    assert sample_overlay(field, 25.4, 24.6)[3] == OPAQUE
    assert sample_overlay(field, 24.6, 25.4)[3] == TRANSPARENT


def test_overlay_is_transparent_under_a_cloud(catalogue, analyse_field):
    catalogue.add_scene(is_cloud=build_raster(False, np.s_[20:26, 20:26], True))

    field = analyse_field()

    assert sample_overlay(field, 23, 23)[3] == TRANSPARENT
    assert sample_overlay(field, 27, 23)[3] == OPAQUE


def test_bare_part_of_a_green_field_is_left_out_of_water_stress(catalogue, analyse_field):
    bare_part = np.s_[10:20, 10:20]
    catalogue.add_scene(
        ndvi=build_raster(0.8, bare_part, 0.15), ndmi=build_raster(0.4, bare_part, -0.2)
    )

    field = analyse_field()

    assert field.get_latest()["waterStressIndex"] == pytest.approx(0, abs=0.001)
    assert sample_overlay(field, 15, 15, "water_stress")[3] == TRANSPARENT
