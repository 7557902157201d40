from uuid import UUID

from fastapi import APIRouter

from cemre.contact import service
from cemre.contact.models import ContactTicket, TicketStatus
from cemre.contact.schemas import OperatorTicketRead, TicketReplyWrite
from cemre.core.dependencies import Database
from cemre.core.pagination import Page, RowPage
from cemre.core.routing import ApiRoute
from cemre.operator.dependencies import require_scope
from cemre.operator.models import OperatorScope

router = APIRouter(
    prefix="/operator",
    tags=["operator"],
    dependencies=[require_scope(OperatorScope.TICKETS)],
    route_class=ApiRoute,
)


@router.get("/tickets", response_model=Page[OperatorTicketRead])
def list_tickets_by_status(
    database: Database, status: TicketStatus = TicketStatus.OPEN, cursor: str | None = None
) -> RowPage[ContactTicket]:
    """List all farmers' tickets that have `status`, newest first."""
    return service.list_tickets_by_status(database, status=status, cursor=cursor)


@router.post("/tickets/{ticket_id}/answer", response_model=OperatorTicketRead)
def answer_ticket(ticket_id: UUID, body: TicketReplyWrite, database: Database) -> ContactTicket:
    """Set or replace the reply of a ticket that is not closed."""
    return service.answer_ticket(database, ticket_id=ticket_id, reply=body.reply)


@router.post("/tickets/{ticket_id}/close", response_model=OperatorTicketRead)
def close_ticket(ticket_id: UUID, database: Database) -> ContactTicket:
    return service.close_ticket(database, ticket_id=ticket_id)
