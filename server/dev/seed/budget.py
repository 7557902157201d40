from sqlalchemy.orm import Session

from cemre.fields.models import Field
from cemre.users.models import User


def seed_budget(database: Session, user: User, fields: list[Field]) -> None: ...
