from fastapi import APIRouter

from cemre.contact.schemas import ContactInfoRead
from cemre.core.dependencies import ApiRuntime
from cemre.core.http_cache import PublicRoute

router = APIRouter(tags=["contact"])
public_router = APIRouter(route_class=PublicRoute)


@public_router.get("/contact-info")
async def get_contact_info(runtime: ApiRuntime) -> ContactInfoRead:
    return ContactInfoRead(phone=runtime.settings.contact_center_phone)


router.include_router(public_router)
