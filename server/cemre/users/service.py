from uuid import UUID

from sqlalchemy.orm import Session

from cemre.core.events import EventTopic, publish_event
from cemre.core.rows import update_row
from cemre.fields.ownership import get_owned_field
from cemre.users.locking import lock_user
from cemre.users.models import User
from cemre.users.schemas import ProfileUpdate


def update_profile(database: Session, *, user_id: UUID, changes: ProfileUpdate) -> User:
    user = lock_user(database, user_id=user_id)
    if changes.default_field_id is not None:
        get_owned_field(database, user_id=user_id, field_id=changes.default_field_id)
    update_row(user, changes.model_dump(exclude_unset=True))
    publish_event(database, EventTopic.PROFILE, user_id=user_id)
    return user
