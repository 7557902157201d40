import asyncio

from cemre.radar.tile_cache import TileCache


def list_downloads(request_batches, *, max_tile_count):
    """Request each batch of keys concurrently, and return the keys that were downloaded."""
    cache = TileCache(max_tile_count)
    downloaded_keys = []

    async def request_tile(key):
        async def download_tile():
            downloaded_keys.append(key)
            return b"tile"

        await cache.load_tile(key, download_tile)

    async def request_all_batches():
        for keys in request_batches:
            await asyncio.gather(*map(request_tile, keys))

    asyncio.run(request_all_batches())
    return downloaded_keys


def test_concurrent_requests_share_one_download():
    assert list_downloads([[1, 1, 1]], max_tile_count=2) == [1]


def test_least_recently_used_tile_is_evicted():
    assert list_downloads([[1], [2], [1], [3], [1], [2]], max_tile_count=2) == [1, 2, 3, 2]
