from uuid import UUID

from pydantic import computed_field

from cemre.core.language import Language
from cemre.core.schemas import Coordinate, RequestModel, ResponseModel
from cemre.users.provinces import PROVINCE_CENTERS


class ProfileRead(ResponseModel):
    id: UUID
    customer_no: str
    first_name: str
    last_name: str
    province: str
    language: Language
    notify_storm: bool
    notify_spray: bool
    notify_disease: bool
    notify_loan: bool
    default_field_id: UUID | None
    must_change_password: bool

    @computed_field
    def province_center(self) -> Coordinate:
        return PROVINCE_CENTERS[self.province]


class ProfileUpdate(RequestModel):
    """Only the members present in the body are changed."""

    language: Language = Language.TR
    notify_storm: bool = True
    notify_spray: bool = True
    notify_disease: bool = True
    notify_loan: bool = True
    default_field_id: UUID | None = None
