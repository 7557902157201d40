from datetime import datetime, time, timedelta
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session, joinedload

from cemre.contact.errors import (
    DailyTicketLimitError,
    TicketClosedError,
    TicketRequestMismatchError,
)
from cemre.contact.models import ContactTicket, TicketStatus
from cemre.contact.schemas import TicketCreate
from cemre.contact.tasks import send_ticket_mails
from cemre.core.clock import ISTANBUL, get_current_time
from cemre.core.events import EventTopic, publish_event
from cemre.core.pagination import RowPage, fetch_page
from cemre.core.rows import lock_row
from cemre.runtime import Runtime
from cemre.users.locking import lock_user

MAX_TICKETS_PER_DAY = 5


def enforce_daily_limit(database: Session, *, user_id: UUID, now: datetime) -> None:
    day_start = datetime.combine(now.astimezone(ISTANBUL).date(), time.min, ISTANBUL)
    ticket_count = database.execute(
        select(func.count()).where(
            ContactTicket.user_id == user_id, ContactTicket.created_at >= day_start
        )
    ).scalar_one()
    if ticket_count >= MAX_TICKETS_PER_DAY:
        raise DailyTicketLimitError(
            f"ticket_count={ticket_count}, limit={MAX_TICKETS_PER_DAY}",
            retry_at=day_start + timedelta(days=1),
        )


def create_ticket(
    database: Session, runtime: Runtime, *, user_id: UUID, body: TicketCreate
) -> ContactTicket:
    # The lock serializes the replay lookup and the daily count with concurrent sends.
    lock_user(database, user_id=user_id)
    ticket = database.scalar(
        select(ContactTicket).filter_by(user_id=user_id, client_request_id=body.client_request_id)
    )
    if ticket is not None:
        if (ticket.module, ticket.type, ticket.message) != (body.module, body.type, body.message):
            raise TicketRequestMismatchError(
                f"client_request_id={body.client_request_id} was used with other content"
            )
        return ticket

    now = get_current_time()
    enforce_daily_limit(database, user_id=user_id, now=now)
    ticket = ContactTicket(user_id=user_id, created_at=now, mail_due_at=now, **body.model_dump())
    database.add(ticket)
    database.flush()
    publish_event(database, EventTopic.CONTACT, user_id=user_id)
    runtime.task_queue.enqueue_task(database, send_ticket_mails)
    return ticket


def fetch_ticket_page(
    database: Session, statement: Select[ContactTicket], *, cursor: str | None
) -> RowPage[ContactTicket]:
    return fetch_page(
        database,
        statement,
        time_column=ContactTicket.created_at,
        id_column=ContactTicket.id,
        cursor=cursor,
    )


def list_user_tickets(
    database: Session, *, user_id: UUID, cursor: str | None
) -> RowPage[ContactTicket]:
    statement = select(ContactTicket).filter_by(user_id=user_id)
    return fetch_ticket_page(database, statement, cursor=cursor)


def list_tickets_by_status(
    database: Session, *, status: TicketStatus, cursor: str | None
) -> RowPage[ContactTicket]:
    statement = (
        select(ContactTicket).filter_by(status=status).options(joinedload(ContactTicket.customer))
    )
    return fetch_ticket_page(database, statement, cursor=cursor)


def answer_ticket(database: Session, *, ticket_id: UUID, reply: str) -> ContactTicket:
    ticket = lock_row(database, ContactTicket, ticket_id)
    if ticket.status is TicketStatus.CLOSED:
        raise TicketClosedError(f"ticket_id={ticket_id}: status=closed")
    ticket.status = TicketStatus.ANSWERED
    ticket.reply = reply
    ticket.answered_at = get_current_time()
    publish_event(database, EventTopic.CONTACT, user_id=ticket.user_id)
    return ticket


def close_ticket(database: Session, *, ticket_id: UUID) -> ContactTicket:
    ticket = lock_row(database, ContactTicket, ticket_id)
    ticket.status = TicketStatus.CLOSED
    publish_event(database, EventTopic.CONTACT, user_id=ticket.user_id)
    return ticket
