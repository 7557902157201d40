from uuid import UUID

from fastapi import APIRouter, Response

from cemre.auth.dependencies import SignedInUser
from cemre.core.dependencies import ApiRuntime, Database
from cemre.core.routing import ApiRoute
from cemre.fields.ownership import get_owned_field
from cemre.imagery import service
from cemre.imagery.models import OverlayLayer
from cemre.imagery.schemas import FieldAnalysisRead, FieldHealthRead, FieldObservationRead

router = APIRouter(tags=["imagery"], route_class=ApiRoute)


@router.get("/field-health")
def list_field_health(user: SignedInUser, database: Database) -> list[FieldHealthRead]:
    """Return the analysis status and the latest health of each of the farmer's fields."""
    return service.list_field_health(database, user_id=user.id)


@router.get("/fields/{field_id}/analysis")
def get_field_analysis(field_id: UUID, user: SignedInUser, database: Database) -> FieldAnalysisRead:
    field = get_owned_field(database, user_id=user.id, field_id=field_id)
    return service.get_analysis(database, field)


@router.get("/fields/{field_id}/observations")
def list_field_observations(
    field_id: UUID, user: SignedInUser, database: Database
) -> list[FieldObservationRead]:
    """Return one observation for each clear date of the last 12 months, oldest first."""
    field = get_owned_field(database, user_id=user.id, field_id=field_id)
    return service.list_observations(database, field)


@router.get(
    "/fields/{field_id}/overlays/{overlay_id}/{layer}",
    response_class=Response,
    responses={200: {"content": {"image/png": {}}}},
)
def get_field_overlay(
    field_id: UUID,
    overlay_id: UUID,
    layer: OverlayLayer,
    user: SignedInUser,
    database: Database,
    runtime: ApiRuntime,
) -> Response:
    """Return a Web Mercator PNG that spans the bounding box of the boundary."""
    field = get_owned_field(database, user_id=user.id, field_id=field_id)
    png = service.read_overlay(database, runtime.storage, field, overlay_id=overlay_id, layer=layer)
    return Response(png, media_type="image/png")
