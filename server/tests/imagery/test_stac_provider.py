from datetime import date

import pytest
from shapely import box

from cemre.core.errors import ProviderError
from cemre.providers.imagery import ImagerySettings, StacImageryProvider

SCALING = {"raster:bands": [{"nodata": 0, "scale": 0.0001, "offset": -0.1}]}


def build_item(item_id="tile", *, asset=SCALING, properties=None, **attributes):
    return {
        "id": item_id,
        "geometry": box(32, 37, 33, 38).__geo_interface__,
        "properties": {"datetime": "2026-05-12T08:46:00Z", **(properties or {})},
        "assets": {
            key: {"href": f"{key}.tif", "type": "image/tiff; application=geotiff", **asset}
            for key in ("red", "nir", "swir16", "scl")
        },
        **attributes,
    }


@pytest.fixture
def search_scenes(httpserver):
    provider = StacImageryProvider(ImagerySettings(imagery_stac_url=httpserver.url_for("/")))
    polygons = [box(32.4, 37.8, 32.41, 37.81), box(32.49, 37.89, 32.5, 37.9)]
    return lambda: provider.search_scenes(polygons, start_date=date(2026, 5, 1))


@pytest.fixture
def serve_page(httpserver):
    def serve(*items, links=()):
        handler = httpserver.expect_oneshot_request("/search", method="POST")
        handler.respond_with_json({"features": items, "links": links})

    return serve


def test_one_search_covers_all_polygons(serve_page, search_scenes, httpserver):
    serve_page()

    search_scenes()

    ((request, _),) = httpserver.log
    assert request.json == {
        "collections": ["sentinel-2-c1-l2a"],
        "bbox": [32.4, 37.8, 32.5, 37.9],
        "datetime": "2026-05-01T00:00:00Z/..",
        "query": {"eo:cloud_cover": {"lt": 90}},
        "limit": 100,
    }


def test_next_links_are_followed_to_an_empty_last_page(serve_page, search_scenes, httpserver):
    link = {"rel": "next", "method": "POST", "href": httpserver.url_for("/search")}
    serve_page(build_item("first"), links=[{**link, "body": {"next": 1}}])
    serve_page(build_item("second"), links=[{**link, "body": {"next": 2}}])
    serve_page()

    assert [scene.id for scene in search_scenes()] == ["first", "second"]


@pytest.mark.parametrize(
    ("asset", "properties", "expected_scaling"),
    [
        (SCALING, {}, (0.0001, -0.1)),
        (SCALING, {"earthsearch:boa_offset_applied": True}, (0.0001, 0)),
        ({"raster:bands": [{"scale": 1, "offset": 0}]}, {"processing:version": "05.11"}, (1, 0)),
        ({"bands": [{"raster:scale": 0.0001, "raster:offset": -0.1}]}, {}, (0.0001, -0.1)),
        ({"raster:offset": -0.1, "bands": [{"name": "B04"}]}, {}, (0.0001, -0.1)),
        ({}, {"s2:processing_baseline": "04.00"}, (0.0001, -0.1)),
        ({}, {"s2:processing_baseline": "03.01"}, (0.0001, 0)),
    ],
)
def test_reflectance_scaling(serve_page, search_scenes, asset, properties, expected_scaling):
    serve_page(build_item(asset=asset, properties=properties))

    (scene,) = search_scenes()

    assert (scene.red.scale, scene.red.offset) == expected_scaling


def test_relative_jpeg_2000_asset_resolves_against_its_item(serve_page, search_scenes, httpserver):
    asset = {**SCALING, "href": "./R10m/B04.jp2", "type": "image/jp2"}
    self_link = {"rel": "self", "href": httpserver.url_for("/granule/item.json")}
    serve_page(build_item(asset=asset, links=[self_link]))

    (scene,) = search_scenes()

    assert scene.red.url == httpserver.url_for("/granule/R10m/B04.jp2")
    assert scene.red.driver == "JP2OpenJPEG"


def test_unsupported_item_does_not_stop_the_others(serve_page, search_scenes):
    serve_page(build_item("landsat", assets={}), None, build_item("sentinel"))

    assert [scene.id for scene in search_scenes()] == ["sentinel"]


@pytest.mark.parametrize(
    ("item", "expected_message"),
    [
        (build_item(assets={"B04_10m": {}}), "lacks the assets"),
        (build_item(geometry=None), "no valid geometry"),
        (build_item(asset={}), "neither a reflectance offset nor a processing baseline"),
        (build_item(asset={"raster:offset": -1000}), "expected reflectance"),
        (build_item(asset={**SCALING, "type": "application/xml"}), "type=application/xml"),
        (build_item(asset={**SCALING, "href": "file:///scene/B04.tif"}), "expected an https URL"),
    ],
)
def test_unsupported_catalogue_is_a_clear_error(serve_page, search_scenes, item, expected_message):
    serve_page(item)

    with pytest.raises(ProviderError, match=expected_message):
        search_scenes()


@pytest.mark.parametrize(
    ("status", "body"),
    [(500, "{}"), (200, "<html>"), (200, "null"), (200, "{}"), (200, '{"features": null}')],
)
def test_failed_or_malformed_response_is_a_provider_error(httpserver, search_scenes, status, body):
    httpserver.expect_request("/search").respond_with_data(body, status=status)

    with pytest.raises(ProviderError, match="STAC search failed"):
        search_scenes()
