import json
import struct
from contextlib import suppress
from zipfile import ZIP_BZIP2

import pytest
from hypothesis import given
from hypothesis import strategies as st

from cemre.core.errors import ApiError
from cemre.field_imports.files import MAX_FILE_BYTES, read_features
from tests.support.boundaries import (
    RECTANGLE,
    RECTANGLE_AREA_HA,
    build_archive,
    build_circle,
    build_feature,
    build_geojson,
    build_kml,
    build_kml_polygon,
    build_points,
)

GEOJSON = build_geojson(build_feature())
KML = build_kml()
KMZ = build_archive({"doc.kml": KML})
OVERSIZED_KML = KML + b" " * MAX_FILE_BYTES
CLOSED_RING = [*RECTANGLE, RECTANGLE[0]]

FILES_OF_THE_RECTANGLE = {
    "feature collection": GEOJSON,
    "bare feature": json.dumps(build_feature()).encode(),
    "bare geometry": json.dumps(build_feature()["geometry"]).encode(),
    "closed ring": build_geojson(build_feature(CLOSED_RING)),
    "repeated points": build_geojson(
        build_feature([vertex for vertex in CLOSED_RING for _ in range(2)])
    ),
    "altitudes": build_geojson(build_feature([(*vertex, 1016) for vertex in RECTANGLE])),
    "quoted numbers": build_geojson(build_feature([(str(x), str(y)) for x, y in RECTANGLE])),
    "closed line": build_geojson({"geometry": {"type": "LineString", "coordinates": CLOSED_RING}}),
    "EPSG:4326": build_geojson(build_feature(), crs={"properties": {"name": "EPSG:4326"}}),
    "unnamed CRS": build_geojson(build_feature(), crs={"properties": {"name": ""}}),
    "CRS84": build_geojson(
        build_feature(), crs={"properties": {"name": "urn:ogc:def:crs:OGC:1.3:CRS84"}}
    ),
    "GeoJSON with a byte order mark": GEOJSON.decode().encode("utf-8-sig"),
    "GeoJSON in UTF-16": GEOJSON.decode().encode("utf-16"),
    "KML": KML,
    "KML in UTF-16": KML.decode().encode("utf-16"),
    "KML after a blank line": b'\r\n<?xml version="1.0"?>' + KML,
    "legacy KML namespace": build_kml(namespace="http://earth.google.com/kml/2.1"),
    "spaces after commas": build_kml(
        build_kml_polygon("\n".join(f"{x}, {y}" for x, y in RECTANGLE))
    ),
    "polygon with a label point": build_kml(
        f"<MultiGeometry><Point/>{build_kml_polygon()}</MultiGeometry>"
    ),
    "KMZ": KMZ,
    "archive made on macOS": build_archive({"a/Tarla.KML": KML, "__MACOSX/a/._Tarla.KML": b"\0"}),
}

REFUSED_FILES = {
    "empty file": (b"", "no_shapes"),
    "no features": (build_geojson(), "no_shapes"),
    "PDF": (b"%PDF-1.7", "unsupported_file"),
    "other JSON": (b'{"message": "error"}', "unsupported_file"),
    "other XML": (b"<gpx/>", "unsupported_file"),
    "zipped shapefile": (build_archive({"parsel.shp": b"\0"}), "unsupported_file"),
    "bzip2 archive": (build_archive({"doc.kml": KML}, ZIP_BZIP2), "unsupported_file"),
    "truncated GeoJSON": (GEOJSON[:-20], "malformed_file"),
    "truncated KML": (KML[:-20], "malformed_file"),
    "truncated KMZ": (KMZ[:-20], "malformed_file"),
    "unknown XML encoding": (b'<?xml version="1.0" encoding="x"?>' + KML, "malformed_file"),
    "deeply nested JSON": (b'{"features":' + b"[" * 200_000, "malformed_file"),
    "deeply nested KML": (
        build_kml("<MultiGeometry>" * 5000 + "</MultiGeometry>" * 5000),
        "malformed_file",
    ),
    "Windows-1254 GeoJSON": ('{"name": "Söğüt"}'.encode("cp1254"), "unsupported_encoding"),
    "XML entity": (b'<!DOCTYPE kml [<!ENTITY a "aaaa">]><kml>&a;</kml>', "xml_entities"),
    "attribute default": (b'<!DOCTYPE kml [<!ATTLIST a b CDATA "c">]>' + KML, "xml_entities"),
    "201 shapes": (build_geojson(*[build_feature()] * 201), "too_many_shapes"),
    "50,001 positions": (build_geojson(build_feature(build_circle(50_001))), "too_many_shapes"),
}


def test_guest_is_refused(upload_file, client):
    assert upload_file(GEOJSON, client=client).status_code == 401


def test_import_saves_nothing(upload_file, farmer_client):
    upload_file(GEOJSON).raise_for_status()

    assert farmer_client.get("/fields").json() == []


@pytest.mark.parametrize("title", FILES_OF_THE_RECTANGLE)
def test_every_form_of_a_file_gives_the_same_boundary(import_shape, title):
    shape = import_shape(FILES_OF_THE_RECTANGLE[title])

    assert shape["polygon"] == build_points(RECTANGLE)
    assert shape["areaHa"] == pytest.approx(RECTANGLE_AREA_HA, abs=0.005)


@pytest.mark.parametrize("title", REFUSED_FILES)
def test_unusable_file_is_refused_with_its_reason(upload_file, title):
    content, expected_code = REFUSED_FILES[title]

    response = upload_file(content)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


def test_oversized_file_is_refused(upload_file):
    assert upload_file(OVERSIZED_KML).status_code == 413


def test_archive_that_expands_beyond_the_limit_is_refused(upload_file):
    assert upload_file(build_archive({"doc.kml": OVERSIZED_KML})).status_code == 413


def test_archive_that_understates_its_size_is_refused(upload_file):
    archive = build_archive({"doc.kml": OVERSIZED_KML})
    actual_size, stated_size = struct.pack("<I", len(OVERSIZED_KML)), struct.pack("<I", len(KML))

    response = upload_file(archive.replace(actual_size, stated_size))

    assert response.json()["code"] == "malformed_file"


def test_external_entity_is_refused(upload_file, tmp_path):
    path = tmp_path / "name.txt"
    path.write_text("Tarla")
    declaration = f'<!DOCTYPE kml [<!ENTITY name SYSTEM "{path.as_uri()}">]>'.encode()

    response = upload_file(declaration + build_kml("<name>&name;</name>"))

    assert response.json()["code"] == "xml_entities"


@pytest.mark.parametrize("content", [GEOJSON, KML, KMZ], ids=["GeoJSON", "KML", "KMZ"])
@given(replacements=st.dictionaries(st.integers(0, 1000), st.integers(0, 255), max_size=4))
def test_corrupted_file_raises_only_api_errors(content, replacements):
    corrupted = bytearray(content)
    for offset, value in replacements.items():
        corrupted[offset % len(content)] = value

    with suppress(ApiError):
        assert read_features(bytes(corrupted))
