import pytest

from tests.support.boundaries import (
    RECTANGLE,
    build_feature,
    build_geojson,
    build_kml,
    build_kml_polygon,
    build_square,
)


@pytest.mark.parametrize(
    ("properties", "expected_name"),
    [
        ({"Mahalle": "Karakaya", "Ada": "112", "ParselNo": "7", "name": "x"}, "Karakaya 112/7"),
        ({"ADA_NO": 112, "PARSEL_NO": 7.0}, "112/7"),
        ({"Mahalle": "Karakaya", "Ada": "", "ParselNo": "7"}, "Karakaya 0/7"),
        ({"Mahalle": "a" * 80, "Ada": "112", "ParselNo": "7"}, "a" * 54 + " 112/7"),
        ({"Tarla Adı": " Dere\n Kenarı "}, "Dere Kenarı"),
        ({"İSİM": "So\u0308g\u0306u\u0308t"}, "Söğüt"),
        ({"name": "a\x00b\ud800"}, "a b"),
        ({"name": "a" * 80}, "a" * 60),
        ({"name": None}, "Tarla 1"),
    ],
)
def test_name_comes_from_the_properties(import_shape, properties, expected_name):
    assert import_shape(build_geojson(build_feature(**properties)))["name"] == expected_name


@pytest.mark.parametrize(
    ("elements", "expected_name"),
    [
        ("<name><![CDATA[Bağ & Bahçe]]></name>", "Bağ & Bahçe"),
        (
            '<name>x</name><ExtendedData><Data name="Ada"><value>112</value></Data>'
            '<Data name="ParselNo"><value>7</value></Data></ExtendedData>',
            "112/7",
        ),
        (
            '<ExtendedData><SchemaData><SimpleData name="ada">112</SimpleData>'
            '<SimpleData name="parsel">7</SimpleData></SchemaData></ExtendedData>',
            "112/7",
        ),
    ],
)
def test_name_comes_from_the_placemark(import_shape, elements, expected_name):
    assert import_shape(build_kml(elements + build_kml_polygon()))["name"] == expected_name


def test_kml_is_decoded_with_its_declared_encoding(import_shape):
    kml = build_kml(f"<name>Söğütlü</name>{build_kml_polygon()}").decode()
    content = f'<?xml version="1.0" encoding="windows-1254"?>{kml}'.encode("cp1254")

    assert import_shape(content)["name"] == "Söğütlü"


def test_default_name_is_in_the_request_language(import_shape):
    assert import_shape(build_geojson(build_feature()), language="en")["name"] == "Field 1"


def test_parts_of_a_multipolygon_are_numbered(upload_file):
    parts = [[RECTANGLE], [build_square(0.002, west=32.71)]]
    feature = {
        "properties": {"name": "Bağ"},
        "geometry": {"type": "MultiPolygon", "coordinates": parts},
    }

    shapes = upload_file(build_geojson(feature)).json()

    assert [shape["name"] for shape in shapes] == ["Bağ (1)", "Bağ (2)"]
