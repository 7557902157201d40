from sqlalchemy.orm import Session

from cemre.users.models import User


def seed_minimal_banking(database: Session, user: User) -> None: ...


def seed_populated_banking(database: Session, user: User) -> None: ...
