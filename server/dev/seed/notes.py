from sqlalchemy.orm import Session

from cemre.fields.models import Field
from cemre.runtime import Runtime
from cemre.users.models import User


def seed_notes(database: Session, runtime: Runtime, user: User, fields: list[Field]) -> None: ...
