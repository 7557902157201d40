from fastapi import APIRouter

from cemre.auth.dependencies import SignedInUser
from cemre.core.dependencies import Database
from cemre.core.routing import ApiRoute
from cemre.users import service
from cemre.users.models import User
from cemre.users.schemas import ProfileRead, ProfileUpdate

router = APIRouter(prefix="/profile", tags=["profile"], route_class=ApiRoute)


@router.get("", response_model=ProfileRead)
def get_profile(user: SignedInUser, database: Database) -> User:
    return database.get_one(User, user.id)


@router.patch("", response_model=ProfileRead)
def update_profile(body: ProfileUpdate, user: SignedInUser, database: Database) -> User:
    return service.update_profile(database, user_id=user.id, changes=body)
