from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from cemre.users.models import User


def lock_user(database: Session, *, user_id: UUID) -> User:
    """Serialize this user's transactions until commit, without blocking foreign-key checks."""
    return database.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


def lock_users(database: Session, *, user_ids: Collection[UUID]) -> None:
    """Like `lock_user` for each of `user_ids`, in an order that cannot deadlock two batches."""
    database.execute(
        select(User.id)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
