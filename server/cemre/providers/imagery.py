"""Scene search in a STAC API."""

from collections.abc import Sequence
from datetime import date
from itertools import islice
from typing import Protocol

import structlog
from pystac_client import ItemSearch
from pystac_client.stac_api_io import StacApiIO
from shapely import Polygon, total_bounds

from cemre.core.errors import ProviderError
from cemre.providers.scenes import Scene, parse_scene
from cemre.settings import EnvironmentSettings, ProviderUrl

TIMEOUT_SECONDS = 30
PAGE_SIZE = 100
MAX_PAGE_COUNT = 100
# Cloud cover describes a whole tile, so only nearly overcast scenes are left out.
MAX_CLOUD_COVER_PERCENT = 90


class ImageryProvider(Protocol):
    def search_scenes(self, polygons: Sequence[Polygon], *, start_date: date) -> list[Scene]:
        """Return the scenes since `start_date` around `polygons`, or raise `ProviderError`."""


class ImagerySettings(EnvironmentSettings):
    imagery_stac_url: ProviderUrl
    imagery_stac_collection: str = "sentinel-2-c1-l2a"


class SearchPageReader(StacApiIO):
    def json_loads(self, txt: str, *args: object, **kwargs: object) -> dict[str, object]:
        page = super().json_loads(txt, *args, **kwargs)
        # pystac-client would take any other JSON object for an empty result.
        if not isinstance(page["features"], list):
            raise TypeError("features is not a list")
        return page


class StacImageryProvider:
    def __init__(self, settings: ImagerySettings) -> None:
        self._search_url = f"{settings.imagery_stac_url}/search"
        self._collection = settings.imagery_stac_collection

    def search_scenes(self, polygons: Sequence[Polygon], *, start_date: date) -> list[Scene]:
        scenes, reasons = [], []
        for item in self._fetch_items(polygons, start_date):
            try:
                scenes.append(parse_scene(item, search_url=self._search_url))
            except ValueError as error:
                reasons.append(str(error))
        if reasons and not scenes:
            raise ProviderError(f"unsupported STAC catalogue: {reasons[0]}")
        if reasons:
            logger = structlog.get_logger()
            logger.warning("stac_items_skipped", item_count=len(reasons), reason=reasons[0])
        return scenes

    def _fetch_items(self, polygons: Sequence[Polygon], start_date: date) -> list[object]:
        search = ItemSearch(
            self._search_url,
            stac_io=SearchPageReader(timeout=TIMEOUT_SECONDS, max_retries=1),
            collections=[self._collection],
            bbox=total_bounds(polygons).tolist(),
            datetime=f"{start_date}/..",
            query={"eo:cloud_cover": {"lt": MAX_CLOUD_COVER_PERCENT}},
            limit=PAGE_SIZE,
        )
        try:
            pages = list(islice(search.pages_as_dicts(), MAX_PAGE_COUNT + 1))
            items = [item for page in pages for item in page["features"]]
        except Exception as error:
            # pystac-client raises arbitrary types for a malformed response.
            # `from None`: its message can quote the request, which holds field coordinates.
            raise ProviderError(f"STAC search failed: {type(error).__name__}") from None
        if len(pages) > MAX_PAGE_COUNT:
            raise ProviderError(f"STAC search returned more than {MAX_PAGE_COUNT} pages")
        return items
