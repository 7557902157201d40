"""Precipitation imagery from a server that speaks the RainViewer protocol."""

from dataclasses import dataclass
from typing import Protocol

import httpx
from pydantic import AwareDatetime, BaseModel, Field, ValidationError

from cemre.core.errors import ProviderError
from cemre.settings import EnvironmentSettings, ProviderUrl

TIMEOUT_SECONDS = 8
TILE_SIZE = 256
MAX_TILE_BYTES = 512 * 1024
PNG_SIGNATURE = b"\x89PNG\r\n\x1a\n"
# Colour scheme 2 (Universal Blue), which every compatible server has; smoothed; snow as rain.
TILE_STYLE = "2/1_0"
# That scheme from 15 to 50 dBZ, in steps of 5.
LEGEND_COLORS = (
    "#88DDEE",
    "#00A3E0",
    "#0077AA",
    "#005588",
    "#FFEE00",
    "#FFAA00",
    "#FF4400",
    "#C10000",
)


@dataclass(frozen=True)
class RadarSource:
    name: str
    # True when the images are derived from satellites instead of ground radar.
    is_estimate: bool
    max_zoom: int
    # From light to heavy precipitation.
    legend_colors: tuple[str, ...]


@dataclass(frozen=True)
class TileIndex:
    z: int
    x: int
    y: int


class ProviderFrame(BaseModel):
    time: AwareDatetime
    # Plain segments only, so that a path cannot select another host or leave its directory.
    path: str = Field(pattern=r"^(/[A-Za-z0-9_-]+)+$", max_length=200)


class RadarSection(BaseModel):
    past: list[ProviderFrame]


class FrameIndex(BaseModel):
    radar: RadarSection


class RadarProvider(Protocol):
    source: RadarSource

    def fetch_frames(self) -> list[ProviderFrame]:
        """Return the available past frames, or raise `ProviderError`."""

    async def fetch_tile(self, frame_path: str, tile: TileIndex) -> bytes:
        """Return a PNG, or raise `ProviderError`."""


class RadarSettings(EnvironmentSettings):
    radar_api_url: ProviderUrl
    # For a source that serves tiles from another origin. The `host` in its index is ignored.
    radar_tile_url: ProviderUrl | None = None
    radar_source_name: str | None = None
    radar_is_estimate: bool = True
    radar_max_zoom: int = Field(default=7, ge=5, le=12)


class RainViewerRadarProvider:
    def __init__(self, settings: RadarSettings) -> None:
        self.source = RadarSource(
            name=settings.radar_source_name or httpx.URL(settings.radar_api_url).host,
            is_estimate=settings.radar_is_estimate,
            max_zoom=settings.radar_max_zoom,
            legend_colors=LEGEND_COLORS,
        )
        self._index_client = httpx.Client(base_url=settings.radar_api_url, timeout=TIMEOUT_SECONDS)
        # Asynchronous, so that a slow source occupies none of the API's threads.
        self._tile_client = httpx.AsyncClient(
            base_url=settings.radar_tile_url or settings.radar_api_url, timeout=TIMEOUT_SECONDS
        )

    def fetch_frames(self) -> list[ProviderFrame]:
        try:
            response = self._index_client.get("/public/weather-maps.json").raise_for_status()
            return FrameIndex.model_validate_json(response.content).radar.past
        except (httpx.HTTPError, ValidationError) as error:
            raise ProviderError(f"Radar index request failed: {type(error).__name__}") from error

    async def fetch_tile(self, frame_path: str, tile: TileIndex) -> bytes:
        path = f"{frame_path}/{TILE_SIZE}/{tile.z}/{tile.x}/{tile.y}/{TILE_STYLE}.png"
        try:
            content = (await self._tile_client.get(path)).raise_for_status().content
        except httpx.HTTPError as error:
            raise ProviderError(f"Radar tile request failed: {type(error).__name__}") from error
        if not content.startswith(PNG_SIGNATURE) or len(content) > MAX_TILE_BYTES:
            raise ProviderError(f"Radar tile: expected a PNG of at most {MAX_TILE_BYTES} bytes")
        return content
