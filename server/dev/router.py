"""Routes that exist only in development and end-to-end tests."""

from fastapi import APIRouter

from cemre.core.dependencies import ApiRuntime, Database
from cemre.core.schemas import RequestModel
from dev.providers.sms import FakeSmsProvider, SmsMessage
from dev.seed.farmers import create_farmer
from dev.seed.logins import Login, Scenario, generate_login

router = APIRouter(prefix="/dev", include_in_schema=False)


class FarmerCreate(RequestModel):
    scenario: Scenario


@router.post("/farmers")
def create_test_farmer(body: FarmerCreate, database: Database, runtime: ApiRuntime) -> Login:
    login = generate_login()
    create_farmer(database, runtime, login=login, scenario=body.scenario)
    return login


@router.get("/sms")
async def get_latest_sms(runtime: ApiRuntime, phone: str = "") -> SmsMessage | None:
    """Return the latest message to `phone`, or to any number when `phone` is omitted."""
    sms = runtime.providers.sms
    if not isinstance(sms, FakeSmsProvider):
        return None
    # An unescaped plus sign in a query string is decoded as a space.
    return sms.latest_messages.get(phone.replace(" ", "+") or sms.latest_phone)
