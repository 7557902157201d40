"""Tiles from the configured source, cached in the memory of each API process."""

from io import BytesIO
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from PIL import Image

from cemre.core.database import open_transaction
from cemre.core.errors import NotFoundError
from cemre.providers.radar import TileIndex
from cemre.radar.models import RadarFrame
from cemre.radar.tile_cache import TileCache
from cemre.runtime import Runtime

# On a dense display, a map can request tiles above its own zoom level.
MAX_OVERZOOM_LEVELS = 2

# Türkiye is about 20 tiles at zoom 7 and 70 at zoom 8, for each of 12 frames.
tile_cache = TileCache(max_tile_count=2000)


def get_provider_path(runtime: Runtime, frame_id: UUID) -> str:
    with open_transaction(runtime.engine) as database:
        frame = database.get(RadarFrame, frame_id)
    if frame is None:
        raise NotFoundError(f"frame_id={frame_id} not found")
    return frame.provider_path


def enlarge_quadrant(parent_content: bytes, tile: TileIndex) -> bytes:
    """Return the quarter of its parent tile that `tile` covers, at the parent's size."""
    with Image.open(BytesIO(parent_content), formats=["PNG"]) as parent:
        half_size = parent.width // 2
        left, top = tile.x % 2 * half_size, tile.y % 2 * half_size
        quadrant = (left, top, left + half_size, top + half_size)
        image = parent.convert("RGBA").resize(parent.size, Image.Resampling.BILINEAR, quadrant)
    buffer = BytesIO()
    image.save(buffer, "PNG")
    return buffer.getvalue()


async def load_tile(runtime: Runtime, frame_id: UUID, tile: TileIndex) -> bytes:
    provider = runtime.providers.radar
    max_zoom = provider.source.max_zoom
    if tile.z > max_zoom + MAX_OVERZOOM_LEVELS or max(tile.x, tile.y) >= 2**tile.z:
        raise NotFoundError(f"{tile} is out of range for max_zoom={max_zoom}")

    async def produce_tile() -> bytes:
        if tile.z > max_zoom:
            parent = await load_tile(
                runtime, frame_id, TileIndex(tile.z - 1, tile.x // 2, tile.y // 2)
            )
            return await run_in_threadpool(enlarge_quadrant, parent, tile)
        provider_path = await run_in_threadpool(get_provider_path, runtime, frame_id)
        return await provider.fetch_tile(provider_path, tile)

    return await tile_cache.load_tile((frame_id, tile), produce_tile)
