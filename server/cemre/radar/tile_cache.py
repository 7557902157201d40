import asyncio
from collections import OrderedDict
from collections.abc import Awaitable, Callable, Hashable


class TileCache:
    """A least-recently-used cache. Concurrent misses of one key share one download."""

    def __init__(self, max_tile_count: int) -> None:
        self._max_tile_count = max_tile_count
        self._downloads: OrderedDict[Hashable, asyncio.Future[bytes]] = OrderedDict()

    async def load_tile(
        self, key: Hashable, download_tile: Callable[[], Awaitable[bytes]]
    ) -> bytes:
        if key not in self._downloads:
            self._downloads[key] = asyncio.ensure_future(download_tile())
        self._downloads.move_to_end(key)
        try:
            # A cancelled request must not cancel the download that others wait for.
            content = await asyncio.shield(self._downloads[key])
        except Exception:
            self._downloads.pop(key, None)
            raise
        while len(self._downloads) > self._max_tile_count:
            self._downloads.popitem(last=False)
        return content
