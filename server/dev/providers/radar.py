"""Rain bands that drift east. At start-up one of them is approaching Konya from the west."""

import math
from datetime import UTC, datetime
from io import BytesIO

import numpy as np
from fastapi.concurrency import run_in_threadpool
from numpy.typing import NDArray
from PIL import Image, ImageColor

from cemre.core.clock import get_current_time
from cemre.providers.radar import TILE_SIZE, ProviderFrame, RadarSource, TileIndex

FRAME_INTERVAL_SECONDS = 600
FRAME_COUNT = 12
RAIN_COLORS = ("#27598C", "#3C8FD0", "#6DBCE8", "#ABDDF0", "#FFF0A8")
# The lowest intensity of each colour.
INTENSITY_THRESHOLDS = [0.2, 0.42, 0.66, 0.88, 1.08]
RAIN_ALPHA = 215
BAND_CENTER_LAT = 37.95
BAND_CENTER_LNG = 31.55
BAND_SPACING_DEGREES = 4
DRIFT_DEGREES_PER_HOUR = 0.4
TEXTURE_WAVE_COUNT = 14

Grid = NDArray[np.float64]


def compute_pixel_coordinates(tile: TileIndex) -> tuple[Grid, Grid]:
    """Return the latitude of each row and the longitude of each column, shaped to broadcast."""
    offsets = (np.arange(TILE_SIZE) + 0.5) / TILE_SIZE
    lng = (tile.x + offsets) / 2**tile.z * 360 - 180
    lat = np.degrees(np.arctan(np.sinh(math.pi * (1 - 2 * (tile.y + offsets) / 2**tile.z))))
    return lat[:, np.newaxis], lng[np.newaxis, :]


def wrap_to_nearest_band(degrees: Grid) -> Grid:
    return (degrees + BAND_SPACING_DEGREES / 2) % BAND_SPACING_DEGREES - BAND_SPACING_DEGREES / 2


def compute_intensity(lat: Grid, lng: Grid, elapsed_hours: float) -> Grid:
    north = wrap_to_nearest_band(lat - BAND_CENTER_LAT)
    east = wrap_to_nearest_band(lng - BAND_CENTER_LNG - DRIFT_DEGREES_PER_HOUR * elapsed_hours)
    band = np.exp(-(((east - 0.55 * north) / 0.55) ** 2) - (north / 0.9) ** 2)
    waves = np.random.default_rng(seed=7).normal(scale=(14, 18, 1.5), size=(TEXTURE_WAVE_COUNT, 3))
    texture = sum(
        np.sin(east_frequency * east + north_frequency * north + speed * (elapsed_hours + 1))
        for east_frequency, north_frequency, speed in waves
    )
    intensity: Grid = band * (1 + 0.09 * texture)
    return intensity


def render_tile(tile: TileIndex, elapsed_hours: float) -> bytes:
    intensity = compute_intensity(*compute_pixel_coordinates(tile), elapsed_hours)
    colors = [(0, 0, 0, 0), *((*ImageColor.getrgb(color), RAIN_ALPHA) for color in RAIN_COLORS)]
    pixels = np.array(colors, dtype=np.uint8)[np.digitize(intensity, INTENSITY_THRESHOLDS)]
    buffer = BytesIO()
    Image.fromarray(pixels).save(buffer, "PNG")
    return buffer.getvalue()


class FakeRadarProvider:
    def __init__(self) -> None:
        self.source = RadarSource(
            "Cemre Demo", is_estimate=True, max_zoom=8, legend_colors=RAIN_COLORS
        )
        self._start_timestamp = get_current_time().timestamp()

    def fetch_frames(self) -> list[ProviderFrame]:
        latest_index = int(get_current_time().timestamp()) // FRAME_INTERVAL_SECONDS
        indices = range(latest_index - FRAME_COUNT + 1, latest_index + 1)
        return [
            ProviderFrame(time=datetime.fromtimestamp(timestamp, UTC), path=f"/{timestamp}")
            for timestamp in (index * FRAME_INTERVAL_SECONDS for index in indices)
        ]

    async def fetch_tile(self, frame_path: str, tile: TileIndex) -> bytes:
        elapsed_hours = (int(frame_path.removeprefix("/")) - self._start_timestamp) / 3600
        return await run_in_threadpool(render_tile, tile, elapsed_hours)
