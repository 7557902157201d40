from datetime import date, timedelta
from decimal import Decimal

from sqlalchemy.orm import Session

from cemre.core.clock import get_current_date
from cemre.insurance.models import Policy, PolicyStatus, PolicyType
from cemre.users.models import User


def build_annual_period(*, remaining_days: int) -> dict[str, date]:
    end_date = get_current_date() + timedelta(days=remaining_days)
    return {"start_date": end_date - timedelta(days=365), "end_date": end_date}


def seed_policies(database: Session, user: User) -> None:
    policies = [
        Policy(
            policy_no="BU-48210937",
            type=PolicyType.NON_LIFE,
            product="Bitkisel Ürün Sigortası",
            insurer="Harman Sigorta",
            status=PolicyStatus.ACTIVE,
            premium=Decimal("18450.00"),
            insured_amount=Decimal(920_000),
            **build_annual_period(remaining_days=214),
        ),
        Policy(
            policy_no="TK-77305162",
            type=PolicyType.NON_LIFE,
            product="Traktör Kaskosu",
            insurer="Harman Sigorta",
            status=PolicyStatus.ACTIVE,
            premium=Decimal("12780.50"),
            insured_amount=Decimal(1_450_000),
            **build_annual_period(remaining_days=18),
        ),
        Policy(
            policy_no="HY-10592846",
            type=PolicyType.LIFE,
            product="Çiftçi Hayat Sigortası",
            insurer="Harman Hayat",
            status=PolicyStatus.ACTIVE,
            premium=Decimal("3240.00"),
            insured_amount=Decimal(500_000),
            **build_annual_period(remaining_days=131),
        ),
        Policy(
            policy_no="BH-39018475",
            type=PolicyType.NON_LIFE,
            product="Büyükbaş Hayvan Sigortası",
            insurer="Harman Sigorta",
            status=PolicyStatus.EXPIRED,
            premium=Decimal("21600.00"),
            insured_amount=Decimal(720_000),
            **build_annual_period(remaining_days=-74),
        ),
    ]
    for policy in policies:
        policy.user_id = user.id
    database.add_all(policies)
