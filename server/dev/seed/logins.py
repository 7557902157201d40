import secrets
from typing import Literal

from stdnum.tr import tckimlik

from cemre.core.schemas import ResponseModel

Scenario = Literal["minimal", "populated"]

TEST_PASSWORD = "Bereket2027"


class Login(ResponseModel):
    national_id: str
    phone: str
    password: str = TEST_PASSWORD


TEST_LOGINS: dict[Scenario, Login] = {
    "populated": Login(national_id="12345678950", phone="+905320000047"),
    "minimal": Login(national_id="11111111110", phone="+905320000012"),
}


def generate_login() -> Login:
    digits = str(100_000_000 + secrets.randbelow(900_000_000))
    return Login(national_id=digits + tckimlik.calc_check_digits(digits), phone=f"+905{digits}")
