from uuid import UUID

from sqlalchemy.orm import Session

from cemre.users.models import User


def lock_user(database: Session, *, user_id: UUID) -> User:
    """Serialize this user's transactions until commit, without blocking foreign-key checks."""
    return database.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
