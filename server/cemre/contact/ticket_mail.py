"""The mail that announces a ticket to the contact centre, whose staff read Turkish."""

from cemre.contact.models import AppModule, ContactTicket, TicketType
from cemre.core.clock import ISTANBUL

TYPE_NAMES = {TicketType.REQUEST: "Talep", TicketType.SUGGESTION: "Öneri"}
MODULE_NAMES = {
    AppModule.CARD_LOAN: "Kart Kredisi",
    AppModule.BANKING: "Bankam",
    AppModule.FIELDS: "Tarlalarım",
    AppModule.BUDGET: "Bütçe",
    AppModule.MARKETS: "Piyasalar",
    AppModule.NEWS: "Haberler",
    AppModule.USEFUL_INFO: "Faydalı Bilgiler",
    AppModule.INSURANCE: "Sigorta",
    AppModule.CONTACT: "İletişim",
}


def format_mail_subject(ticket: ContactTicket) -> str:
    """Return a subject without user input, so that none reaches a mail header."""
    return f"[Cemre {ticket.id.hex[:8]}] {TYPE_NAMES[ticket.type]}: {MODULE_NAMES[ticket.module]}"


def format_mail_text(ticket: ContactTicket) -> str:
    customer = ticket.customer
    return (
        f"Talep no: {ticket.id}\n"
        f"Müşteri: {customer.first_name} {customer.last_name} ({customer.customer_no})\n"
        f"Tarih: {ticket.created_at.astimezone(ISTANBUL):%d.%m.%Y %H:%M}\n"
        f"\nMüşterinin mesajı:\n{ticket.message}\n"
    )
