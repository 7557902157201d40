from fastapi import APIRouter, UploadFile

from cemre.auth.dependencies import SignedInUser
from cemre.core.dependencies import Database
from cemre.core.request_language import RequestLanguage
from cemre.core.routing import ApiRoute
from cemre.field_imports import service
from cemre.field_imports.schemas import ImportedShape
from cemre.users.models import User
from cemre.users.provinces import PROVINCE_CENTERS

router = APIRouter(tags=["field_imports"], route_class=ApiRoute)


@router.post("/field-imports")
def preview_field_import(
    file: UploadFile, user: SignedInUser, database: Database, language: RequestLanguage
) -> list[ImportedShape]:
    """Read the boundaries of a GeoJSON, KML or KMZ file of at most 5 MB. Nothing is saved."""
    province = database.get_one(User, user.id).province
    return service.read_shapes(
        file.file.read(), language=language, province_center=PROVINCE_CENTERS[province]
    )
