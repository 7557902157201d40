from typing import Annotated

from pydantic import AfterValidator, Field
from stdnum.tr import tckimlik

from cemre.core.schemas import RequestModel, ResponseModel
from cemre.users.schemas import ProfileRead

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

NationalId = Annotated[str, Field(pattern=r"^[0-9]{11}$"), AfterValidator(tckimlik.validate)]
Password = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
ChallengeId = Annotated[str, Field(pattern=r"^[0-9a-f]{32}$")]


class Credentials(RequestModel):
    national_id: NationalId
    password: Password


class ChallengeRead(ResponseModel):
    challenge_id: str
    masked_phone: str
    resend_delay_seconds: int


class ChallengeReference(RequestModel):
    challenge_id: ChallengeId


class ChallengeAnswer(ChallengeReference):
    code: str = Field(pattern=r"^[0-9]{6}$")


class SessionRead(ResponseModel):
    token: str
    profile: ProfileRead


class PasswordChange(RequestModel):
    current_password: Password
    new_password: str = Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
