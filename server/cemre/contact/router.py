from fastapi import APIRouter

from cemre.auth.dependencies import SignedInUser
from cemre.contact import service
from cemre.contact.models import ContactTicket
from cemre.contact.schemas import ContactInfoRead, TicketCreate, TicketRead
from cemre.core.dependencies import ApiRuntime, Database
from cemre.core.http_cache import PublicRoute
from cemre.core.pagination import Page, RowPage
from cemre.core.routing import ApiRoute

router = APIRouter(tags=["contact"], route_class=ApiRoute)
public_router = APIRouter(route_class=PublicRoute)


@public_router.get("/contact-info")
async def get_contact_info(runtime: ApiRuntime) -> ContactInfoRead:
    return ContactInfoRead(phone=runtime.settings.contact_center_phone)


@router.post("/tickets", status_code=201, response_model=TicketRead)
def create_ticket(
    body: TicketCreate, user: SignedInUser, database: Database, runtime: ApiRuntime
) -> ContactTicket:
    """Create a ticket, at most five per Istanbul day. A repeated `clientRequestId` is replayed."""
    return service.create_ticket(database, runtime, user_id=user.id, body=body)


@router.get("/tickets", response_model=Page[TicketRead])
def list_tickets(
    user: SignedInUser, database: Database, cursor: str | None = None
) -> RowPage[ContactTicket]:
    """List the farmer's tickets, newest first."""
    return service.list_user_tickets(database, user_id=user.id, cursor=cursor)


router.include_router(public_router)
