from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response

from cemre.auth.dependencies import SignedInUser
from cemre.core.dependencies import ApiRuntime, Database
from cemre.core.routing import ApiRoute
from cemre.providers.radar import TileIndex
from cemre.radar import service, tile_proxy
from cemre.radar.schemas import RadarFrameRead, RadarRead, RadarSourceRead

TILE_CACHE_CONTROL = f"public, max-age={service.FRAME_RETENTION.total_seconds():.0f}, immutable"

TileCoordinate = Annotated[int, Path(ge=0, lt=2**20)]

router = APIRouter(prefix="/radar", tags=["radar"], route_class=ApiRoute)


@router.get("")
def get_radar(_user: SignedInUser, database: Database, runtime: ApiRuntime) -> RadarRead:
    return RadarRead(
        source=RadarSourceRead.model_validate(runtime.providers.radar.source),
        frames=[
            RadarFrameRead(at=frame.at, tile_url=f"/radar/tiles/{frame.id}/{{z}}/{{x}}/{{y}}.png")
            for frame in service.list_frames(database)
        ],
    )


@router.get(
    "/tiles/{frame_id}/{z}/{x}/{y}.png",
    response_class=Response,
    responses={200: {"content": {"image/png": {}}}},
)
async def get_radar_tile(
    frame_id: UUID, z: TileCoordinate, x: TileCoordinate, y: TileCoordinate, runtime: ApiRuntime
) -> Response:
    """Needs no session, because a phone's map requests tiles without headers."""
    content = await tile_proxy.load_tile(runtime, frame_id, TileIndex(z, x, y))
    return Response(content, media_type="image/png", headers={"Cache-Control": TILE_CACHE_CONTROL})
