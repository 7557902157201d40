from datetime import timedelta

from sqlalchemy import select, update
from sqlalchemy.orm import joinedload

from cemre.contact.models import ContactTicket
from cemre.contact.ticket_mail import format_mail_subject, format_mail_text
from cemre.core.clock import get_current_time
from cemre.core.database import open_transaction
from cemre.core.errors import ProviderError
from cemre.core.logging import log_exception
from cemre.core.tasks import TaskDefinition
from cemre.runtime import Runtime

MAX_MAILS_PER_RUN = 100
# Longer than any SMTP exchange, so it also serves as the lease of the worker that is sending.
MAIL_RETRY_DELAY = timedelta(minutes=5)


def claim_due_ticket(runtime: Runtime) -> ContactTicket | None:
    """Postpone the next due mail by `MAIL_RETRY_DELAY` and return its ticket."""
    now = get_current_time()
    with open_transaction(runtime.engine) as database:
        ticket = database.scalar(
            select(ContactTicket)
            .options(joinedload(ContactTicket.customer))
            .where(ContactTicket.mail_due_at <= now)
            .order_by(ContactTicket.mail_due_at)
            .limit(1)
            .with_for_update(of=ContactTicket, skip_locked=True)
        )
        if ticket is not None:
            ticket.mail_due_at = now + MAIL_RETRY_DELAY
    return ticket


def send_ticket_mails(runtime: Runtime) -> None:
    """Mail each due ticket at least once. A delivery failure ends the run."""
    for _ in range(MAX_MAILS_PER_RUN):
        ticket = claim_due_ticket(runtime)
        if ticket is None:
            return
        try:
            runtime.providers.mail.send_mail(
                subject=format_mail_subject(ticket), text=format_mail_text(ticket)
            )
        except ProviderError as error:
            log_exception("ticket_mail_failed", error, ticket_id=str(ticket.id))
            return
        with open_transaction(runtime.engine) as database:
            database.execute(update(ContactTicket).filter_by(id=ticket.id).values(mail_due_at=None))


TASKS = [TaskDefinition(send_ticket_mails, interval=timedelta(minutes=1))]
