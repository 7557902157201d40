from datetime import datetime
from typing import Literal

from cemre.core.schemas import Money, ResponseModel


class CardLoanRead(ResponseModel):
    total_limit: Money
    used_amount: Money
    available_limit: Money
    currency: Literal["TRY"] = "TRY"
    synced_at: datetime
