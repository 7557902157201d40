from fastapi import APIRouter

from cemre.auth.dependencies import SignedInUser
from cemre.core.dependencies import ApiRuntime, Database
from cemre.core.http_cache import PublicRoute
from cemre.core.request_language import RequestLanguage
from cemre.core.routing import ApiRoute
from cemre.home import service
from cemre.home.schemas import GuestHomeRead, HomeRead
from cemre.markets.service import list_headline_prices
from cemre.news.service import list_latest_news

router = APIRouter(tags=["home"], route_class=ApiRoute)
public_router = APIRouter(route_class=PublicRoute)


@router.get("/home")
def get_home(user: SignedInUser, database: Database, language: RequestLanguage) -> HomeRead:
    return service.build_home(database, user_id=user.id, language=language)


@public_router.get("/guest-home")
def get_guest_home(
    database: Database, runtime: ApiRuntime, language: RequestLanguage
) -> GuestHomeRead:
    return GuestHomeRead(
        contact_center_phone=runtime.settings.contact_center_phone,
        prices=list_headline_prices(database, language=language),
        news=list_latest_news(database, language=language),
    )


router.include_router(public_router)
