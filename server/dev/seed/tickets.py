from datetime import timedelta
from uuid import uuid4

from sqlalchemy.orm import Session

from cemre.contact.models import AppModule, ContactTicket, TicketStatus, TicketType
from cemre.core.clock import get_current_time
from cemre.users.models import User


def seed_tickets(database: Session, user: User) -> None:
    """Add one ticket of each status. None counts towards today's limit or is mailed."""
    now = get_current_time()
    tickets = [
        ContactTicket(
            module=AppModule.MARKETS,
            type=TicketType.SUGGESTION,
            message="Yem fiyatlarına pancar küspesini de ekler misiniz? Kışın çok alıyoruz.",
            created_at=now - timedelta(days=2, hours=3),
        ),
        ContactTicket(
            module=AppModule.CARD_LOAN,
            type=TicketType.REQUEST,
            message="Gübre alımından önce kart limitimi artırmak istiyorum. Hangi belge gerekli?",
            status=TicketStatus.ANSWERED,
            reply="Merhaba Mehmet Bey, güncel ÇKS belgeniz ve kimliğinizle şubenize uğramanız "
            "yeterli. Başvurunuzu iki iş günü içinde sonuçlandırıyoruz.",
            created_at=now - timedelta(days=9, hours=1),
            answered_at=now - timedelta(days=8, hours=2, minutes=25),
        ),
        ContactTicket(
            module=AppModule.INSURANCE,
            type=TicketType.REQUEST,
            message="Geçen hafta yaptırdığım dolu sigortası poliçelerimde görünmüyor.",
            status=TicketStatus.CLOSED,
            reply="Poliçeniz kayıtlarımıza işlendi; Sigorta bölümünde görebilirsiniz.",
            created_at=now - timedelta(days=41, hours=2),
            answered_at=now - timedelta(days=41, minutes=20),
        ),
    ]
    for ticket in tickets:
        ticket.user_id = user.id
        ticket.client_request_id = uuid4()
    database.add_all(tickets)
