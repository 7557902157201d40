import numpy as np
import pytest
import rasterio
from shapely import Point
from sqlalchemy import select

from cemre.core.database import open_transaction
from cemre.fields.models import Field
from cemre.imagery.geometry import build_polygon
from cemre.imagery.queries import list_new_problem_zones
from tests.support.scenes import build_raster, build_rectangle, locate_pixel

WEAK_NDVI = build_raster(0.7, np.s_[20:24, 20:25], 0.3)


def generate_noise(seed):
    return np.random.default_rng(seed).normal(0, 0.04, WEAK_NDVI.shape)


def list_zone_areas(field):
    return [zone["areaHa"] for zone in field.get_latest()["problemZones"]]


def list_new_zone_areas(runtime):
    with open_transaction(runtime.engine) as database:
        zones = list_new_problem_zones(database, database.scalars(select(Field)).all())
    return [[zone["area_ha"] for zone in field_zones] for field_zones in zones.values()]


@pytest.mark.parametrize("radius_meters", [25, 45, 80])
def test_planted_patch_is_found_within_15_percent_of_its_area(
    catalogue, analyse_field, radius_meters
):
    rows, columns = np.indices(WEAK_NDVI.shape) + 0.5
    is_planted = np.hypot(columns - 27.3, rows - 22.1) * 10 < radius_meters
    catalogue.add_scene(ndvi=build_raster(0.7, is_planted, 0.45) + generate_noise(radius_meters))

    (zone,) = analyse_field().get_latest()["problemZones"]

    center = locate_pixel(27.3, 22.1)
    assert zone["areaHa"] == pytest.approx(np.pi * radius_meters**2 / 10_000, rel=0.15)
    assert build_polygon(zone["polygon"]).contains(Point(center["lng"], center["lat"]))


def test_uniform_noisy_field_has_no_zone(catalogue, analyse_field):
    for seed in range(20):
        catalogue.add_scene(ndvi=0.7 + generate_noise(seed), age_days=seed)

    observations = analyse_field().list_observations()

    assert [(row["problemZones"], row["zoneLimitation"]) for row in observations] == [
        ([], None)
    ] * 20


def test_zones_are_listed_largest_first(catalogue, analyse_field):
    catalogue.add_scene(ndvi=build_raster(WEAK_NDVI, np.s_[30:36, 30:36], 0.3))

    assert list_zone_areas(analyse_field()) == [0.36, 0.2]


def test_patch_under_five_pixels_is_no_zone(catalogue, analyse_field):
    catalogue.add_scene(ndvi=build_raster(0.7, np.s_[20:22, 20:22], 0.3))

    assert list_zone_areas(analyse_field()) == []


@pytest.mark.parametrize("bare_column_count", [10, 15, 20])
def test_large_bare_part_of_an_uneven_crop_is_a_zone(catalogue, analyse_field, bare_column_count):
    uneven_crop = np.tile(np.linspace(0.35, 0.8, 60)[:, None], 60)
    catalogue.add_scene(ndvi=build_raster(uneven_crop, np.s_[:, : 10 + bare_column_count], 0.2))

    # The interior is 28 rows high and starts at the field's second column.
    assert list_zone_areas(analyse_field()) == [28 * (bare_column_count - 1) / 100]


def test_bare_field_with_a_patch_of_weeds_has_no_zone(catalogue, analyse_field):
    catalogue.add_scene(ndvi=build_raster(0.15, np.s_[20:30, 20:30], 0.6) + generate_noise(0))

    observation = analyse_field().get_latest()

    assert (observation["problemZones"], observation["zoneLimitation"]) == ([], "sparse_canopy")


def test_weak_field_edge_is_no_zone(catalogue, analyse_field):
    catalogue.add_scene(ndvi=build_raster(0.2, np.s_[12:38, 12:38], 0.7))

    assert list_zone_areas(analyse_field()) == []


def test_weak_30_meter_strip_along_one_side_is_no_zone(catalogue, analyse_field):
    catalogue.add_scene(ndvi=build_raster(0.7, np.s_[:, :13], 0.2))

    assert list_zone_areas(analyse_field()) == []


def test_zone_does_not_spread_along_the_weak_edge_that_it_touches(catalogue, analyse_field):
    weak_edge = build_raster(0.2, np.s_[12:38, 12:38], 0.7)
    catalogue.add_scene(ndvi=build_raster(weak_edge, np.s_[20:26, 12:18], 0.2))

    # The 36 pixels of the patch, and the 8 interior pixels of the edge that touch it.
    assert list_zone_areas(analyse_field()) == [0.44]


def test_failed_section_of_a_narrow_field_is_a_zone(catalogue, analyse_field):
    catalogue.add_scene(ndvi=build_raster(0.7, np.s_[20:26], 0.2))

    assert list_zone_areas(analyse_field(build_rectangle(right=14))) == [0.12]


def test_unclassified_rim_of_a_cloud_is_no_zone(catalogue, analyse_field):
    catalogue.add_scene(
        ndvi=build_raster(0.7, np.s_[18:28, 18:28], 0.35),
        is_cloud=build_raster(False, np.s_[20:26, 20:26], True),
    )

    assert list_zone_areas(analyse_field()) == []


def test_swath_edge_is_no_zone(catalogue, analyse_field):
    scene = catalogue.add_scene(ndvi=build_raster(0.7, np.s_[:, 35], 0.1))
    with rasterio.open(scene.red.url, "r+") as dataset:
        dataset.write(build_raster(dataset.read(1), np.s_[:, 36:], 0), 1)

    assert list_zone_areas(analyse_field()) == []


def test_center_of_a_ring_lies_on_the_ring(catalogue, analyse_field):
    ring = build_raster(build_raster(0.7, np.s_[18:30, 18:30], 0.3), np.s_[20:28, 20:28], 0.7)
    catalogue.add_scene(ndvi=ring)

    (zone,) = analyse_field().get_latest()["problemZones"]

    center = Point(zone["center"]["lng"], zone["center"]["lat"])
    assert build_polygon(zone["polygon"]).contains(center)
    assert not build_polygon(build_rectangle(20, 20, 28, 28)).contains(center)


@pytest.mark.parametrize(
    ("ndvi", "field_attributes", "expected_limitation"),
    [
        (WEAK_NDVI * 0.4, {}, "sparse_canopy"),
        (WEAK_NDVI, {"days_since_sowing": 225}, "ripening"),
        (WEAK_NDVI, {"polygon": build_rectangle(16, 16, 23, 23)}, "small_field"),
    ],
)
def test_field_that_is_not_assessable_gives_the_reason_and_no_zone(
    catalogue, analyse_field, ndvi, field_attributes, expected_limitation
):
    catalogue.add_scene(ndvi=ndvi)

    observation = analyse_field(**field_attributes).get_latest()

    assert observation["zoneLimitation"] == expected_limitation
    assert observation["problemZones"] == []


def test_only_a_zone_absent_from_the_previous_image_is_new(catalogue, analyse_field, runtime):
    catalogue.add_scene(ndvi=WEAK_NDVI, age_days=6)
    catalogue.add_scene(ndvi=build_raster(WEAK_NDVI, np.s_[30:36, 30:36], 0.3))

    zones = analyse_field().get_latest()["problemZones"]

    assert [zone["isNew"] for zone in zones] == [True, False]
    assert list_new_zone_areas(runtime) == [[0.36]]


@pytest.mark.parametrize(("age_days", "days_since_sowing"), [(11, 185), (1, 225)])
def test_new_zones_omit_old_images_and_ripening_crops(
    catalogue, analyse_field, runtime, age_days, days_since_sowing
):
    catalogue.add_scene(ndvi=WEAK_NDVI, age_days=age_days)

    analyse_field(days_since_sowing=days_since_sowing)

    assert list_new_zone_areas(runtime) == []
