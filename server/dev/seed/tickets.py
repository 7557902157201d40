from sqlalchemy.orm import Session

from cemre.users.models import User


def seed_tickets(database: Session, user: User) -> None: ...
