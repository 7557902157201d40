from dataclasses import replace
from datetime import timedelta
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image
from sqlalchemy import select
from werkzeug import Response

from cemre.core.errors import ProviderError
from cemre.providers.radar import RadarSettings, RainViewerRadarProvider
from cemre.radar.models import RadarFrame
from cemre.radar.tasks import refresh_radar_frames
from tests.support.weather import NOW

INDEX_PATH = "/public/weather-maps.json"
SOURCE_TILE_PATH = "/v2/radar/a1/256/7/75/49/2/1_0.png"
RAIN_PIXEL = (0, 163, 224, 255)


def encode_tile():
    """Return a tile with rain in its top right quarter."""
    image = Image.new("RGBA", (256, 256))
    image.paste(RAIN_PIXEL, (128, 0, 256, 128))
    buffer = BytesIO()
    image.save(buffer, "PNG")
    return buffer.getvalue()


TILE = encode_tile()


@pytest.fixture
def runtime(runtime, httpserver, clock):
    clock.move_to(NOW)
    settings = RadarSettings(radar_api_url=httpserver.url_for(""), radar_source_name="LibreWXR")
    providers = replace(runtime.providers, radar=RainViewerRadarProvider(settings))
    return replace(runtime, providers=providers)


@pytest.fixture
def refresh_frames(runtime, httpserver):
    def refresh(path="/v2/radar/a1"):
        frames = [{"time": int(NOW.timestamp()), "path": path}]
        index = {"host": httpserver.url_for("/another-host"), "radar": {"past": frames}}
        httpserver.expect_oneshot_request(INDEX_PATH).respond_with_json(index)
        refresh_radar_frames(runtime)

    return refresh


@pytest.fixture
def get_tile(refresh_frames, farmer_client, client):
    """Request a tile of the one frame, without a session."""
    refresh_frames()
    [frame] = farmer_client.get("/radar").json()["frames"]
    return lambda z=7, x=75, y=49: client.get(frame["tileUrl"].format(z=z, x=x, y=y))


def test_frames_need_a_session(client):
    assert client.get("/radar").status_code == 401


def test_radar_names_its_source_and_maximum_zoom(farmer_client):
    source = farmer_client.get("/radar").json()["source"]

    assert (source["name"], source["isEstimate"], source["maxZoom"]) == ("LibreWXR", True, 7)


def test_known_frame_keeps_its_url(refresh_frames, farmer_client):
    refresh_frames()
    [frame] = farmer_client.get("/radar").json()["frames"]

    refresh_frames()

    assert farmer_client.get("/radar").json()["frames"] == [frame]


def test_old_frame_is_not_listed_while_the_source_is_down(
    refresh_frames, create_user_client, farmer, clock
):
    refresh_frames()

    clock.shift(timedelta(minutes=121))

    assert create_user_client(farmer).get("/radar").json()["frames"] == []


def test_refresh_deletes_old_frames(refresh_frames, fetch_rows, clock):
    refresh_frames()

    clock.shift(timedelta(minutes=121))
    refresh_frames()

    assert fetch_rows(select(RadarFrame)) == []


@pytest.mark.parametrize("path", ["/v2/../admin", "//v2/radar", "v2/radar", "/v2/radar?key="])
def test_frame_path_with_more_than_plain_segments_is_refused(refresh_frames, path):
    with pytest.raises(ProviderError, match="ValidationError"):
        refresh_frames(path)


def test_tile_comes_from_the_configured_origin(get_tile, httpserver):
    httpserver.expect_request(SOURCE_TILE_PATH).respond_with_data(TILE)

    response = get_tile()

    assert (response.headers["Content-Type"], response.content) == ("image/png", TILE)


def test_tile_is_downloaded_once(get_tile, httpserver):
    httpserver.expect_oneshot_request(SOURCE_TILE_PATH).respond_with_data(TILE)
    get_tile()

    assert get_tile().content == TILE


def test_no_database_connection_is_held_during_a_download(runtime, get_tile, httpserver):
    connection_counts = []

    def record_connection_count(_request):
        connection_counts.append(runtime.engine.pool.checkedout())
        return Response(TILE)

    httpserver.expect_request(SOURCE_TILE_PATH).respond_with_handler(record_connection_count)

    get_tile()

    assert connection_counts == [0]


def test_failed_download_is_not_cached(get_tile, httpserver):
    httpserver.expect_oneshot_request(SOURCE_TILE_PATH).respond_with_data(status=502)
    httpserver.expect_request(SOURCE_TILE_PATH).respond_with_data(TILE)

    assert [get_tile().status_code, get_tile().status_code] == [503, 200]


def test_redirect_is_not_followed(get_tile, httpserver):
    httpserver.expect_request(SOURCE_TILE_PATH).respond_with_data(
        status=302, headers={"Location": "/moved.png"}
    )
    httpserver.expect_request("/moved.png").respond_with_data(TILE)

    assert get_tile().status_code == 503


def test_content_other_than_a_png_is_not_served(get_tile, httpserver):
    httpserver.expect_request(SOURCE_TILE_PATH).respond_with_data("<html></html>")

    assert get_tile().status_code == 503


@pytest.mark.parametrize(
    ("x", "y", "has_rain"), [(151, 98, True), (150, 98, False), (151, 99, False)]
)
def test_tile_above_the_maximum_zoom_enlarges_its_parent(get_tile, httpserver, x, y, has_rain):
    httpserver.expect_request(SOURCE_TILE_PATH).respond_with_data(TILE)

    image = Image.open(BytesIO(get_tile(z=8, x=x, y=y).content))

    assert (image.getpixel((128, 128)) == RAIN_PIXEL) == has_rain


@pytest.mark.parametrize("tile", [{"z": 10}, {"x": 128}, {"y": 128}])
def test_tile_out_of_range_is_not_found(get_tile, tile):
    assert get_tile(**tile).status_code == 404


def test_tile_of_an_unknown_frame_is_not_found(client):
    assert client.get(f"/radar/tiles/{uuid4()}/7/75/49.png").status_code == 404
