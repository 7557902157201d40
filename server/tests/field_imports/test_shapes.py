from random import Random

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from shapely import Polygon

from cemre.field_imports.simplification import simplify_boundary
from cemre.fields.boundary import compute_area_ha, validate_boundary
from tests.support.boundaries import (
    RECTANGLE,
    RECTANGLE_AREA_HA,
    SELF_INTERSECTING_RING,
    build_circle,
    build_feature,
    build_geojson,
    build_kml,
    build_kml_polygon,
    build_radial_ring,
    build_square,
)

POINT_FEATURE = {"geometry": {"type": "Point", "coordinates": [32.7, 37.8]}}
SANLIURFA_SQUARE = build_square(0.002, west=39.0, south=36.9)
AUSTRALIAN_SQUARE = build_square(0.002, west=142.2, south=-37.8)


def swap_axes(ring):
    return [(y, x) for x, y in ring]


UNUSABLE_FEATURES = {
    "point": (POINT_FEATURE, "not_a_polygon"),
    "open line": ({"geometry": {"type": "LineString", "coordinates": RECTANGLE}}, "not_a_polygon"),
    "null geometry": ({"geometry": None}, "not_a_polygon"),
    "empty ring": (build_feature([]), "too_few_points"),
    "two points": (build_feature(RECTANGLE[:2]), "too_few_points"),
    "crossing edges": (build_feature(SELF_INTERSECTING_RING), "self_intersecting"),
    "98 square metres": (build_feature(build_square(0.0001)), "area_too_small"),
    "9,800 hectares": (build_feature(build_square(0.1)), "area_too_large"),
    "null coordinate": (build_feature([*RECTANGLE, (None, 37.8)]), "invalid_coordinates"),
    "NaN": (build_feature([*RECTANGLE, (float("nan"), 37.8)]), "invalid_coordinates"),
    "UTM metres": (
        build_feature(build_square(300, west=473_500, south=4_183_000)),
        "unsupported_crs",
    ),
    "latitude first": (build_feature(swap_axes(RECTANGLE)), "swapped_coordinates"),
    "latitude beyond 90": (build_feature(swap_axes(AUSTRALIAN_SQUARE)), "swapped_coordinates"),
    "5,001 vertices": (build_feature(build_circle(5001)), "too_complex"),
    "shallow zigzag": (build_feature(build_radial_ring([0.003, 0.004] * 100)), "too_complex"),
    "deep zigzag": (build_feature(build_radial_ring([0.001, 0.004] * 150)), "too_complex"),
}


@pytest.mark.parametrize("title", UNUSABLE_FEATURES)
def test_unusable_shape_has_its_reason_and_does_not_stop_the_rest(upload_file, title):
    feature, expected_error = UNUSABLE_FEATURES[title]

    shapes = upload_file(build_geojson(feature, build_feature())).json()

    assert [(shape["error"], len(shape["polygon"])) for shape in shapes] == [
        (expected_error, 0),
        (None, 4),
    ]


def test_too_small_shape_reports_its_area(import_shape):
    shape = import_shape(build_geojson(build_feature(build_square(0.0002))))

    assert shape["areaHa"] == pytest.approx(0.0391, abs=0.0001)


def test_degrees_of_another_datum_are_not_read_as_wgs84(import_shape):
    content = build_geojson(build_feature(), crs={"properties": {"name": "EPSG:4230"}})

    assert import_shape(content)["error"] == "unsupported_crs"


def test_decimal_commas_in_kml_are_not_misread(import_shape):
    content = build_kml(build_kml_polygon("32,7,37,8 32,704,37,8 32,704,37,803"))

    assert import_shape(content)["error"] == "invalid_coordinates"


def test_field_outside_turkiye_is_accepted(import_shape):
    assert import_shape(build_geojson(build_feature(AUSTRALIAN_SQUARE)))["error"] is None


@pytest.mark.parametrize(
    ("ring", "expected_error"),
    [(SANLIURFA_SQUARE, None), (swap_axes(SANLIURFA_SQUARE), "swapped_coordinates")],
)
def test_province_decides_when_both_axis_orders_are_in_turkiye(
    import_shape, create_user, create_user_client, ring, expected_error
):
    client = create_user_client(create_user(province="Şanlıurfa"))

    shape = import_shape(build_geojson(build_feature(ring)), client=client)

    assert shape["error"] == expected_error


@pytest.mark.parametrize(
    "content",
    [
        build_geojson(build_feature(RECTANGLE, build_square(0.001, west=32.701, south=37.801))),
        build_kml().replace(
            b"</Polygon>",
            b"<innerBoundaryIs><LinearRing><coordinates>32.701,37.801 32.702,37.801 32.702,37.802"
            b"</coordinates></LinearRing></innerBoundaryIs></Polygon>",
        ),
    ],
    ids=["GeoJSON", "KML"],
)
def test_hole_is_dropped_and_reported(import_shape, content):
    shape = import_shape(content)

    assert shape["droppedHoleCount"] == 1
    assert shape["areaHa"] == pytest.approx(RECTANGLE_AREA_HA, abs=0.005)


def test_outline_of_100_points_is_unchanged(import_shape):
    shape = import_shape(build_geojson(build_feature(build_circle(100))))

    assert (len(shape["polygon"]), shape["isSimplified"]) == (100, False)


@pytest.mark.parametrize("vertex_count", [101, 360, 5000])
def test_simplified_outline_can_be_saved_with_its_area(import_shape, farmer_client, vertex_count):
    ring = build_circle(vertex_count)
    shape = import_shape(build_geojson(build_feature(ring)))

    response = farmer_client.post("/fields", json={**shape, "crop": "maize", "irrigation": "none"})

    assert shape["isSimplified"] is True
    assert response.json()["areaHa"] == pytest.approx(compute_area_ha(Polygon(ring)), rel=0.01)


@settings(max_examples=30)
@given(vertex_count=st.integers(101, 1000), seed=st.integers())
def test_noisy_gps_track_is_simplified_within_one_percent(vertex_count, seed):
    random = Random(seed)
    radii = [0.002 + random.uniform(-0.00003, 0.00003) for _ in range(vertex_count)]
    polygon = Polygon(build_radial_ring(radii))

    points = simplify_boundary(polygon)

    assert len(points) <= 100
    assert validate_boundary(points).area == pytest.approx(polygon.area, rel=0.01)
