from sqlalchemy.orm import Session

from cemre.users.models import User


def seed_policies(database: Session, user: User) -> None: ...
