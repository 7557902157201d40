from decimal import Decimal

from sqlalchemy.orm import Session

from cemre.loans.models import LoanRate
from cemre.loans.terms import LoanPurpose

BSMV_RATE = Decimal("0.05")
MONTHLY_RATES = {
    LoanPurpose.WORKING_CAPITAL: Decimal("0.03"),
    LoanPurpose.MACHINERY: Decimal("0.0279"),
    LoanPurpose.LIVESTOCK: Decimal("0.0269"),
    LoanPurpose.IRRIGATION: Decimal("0.025"),
    LoanPurpose.GREENHOUSE: Decimal("0.0275"),
    LoanPurpose.LAND: Decimal("0.0289"),
}


def seed_loan_rates(database: Session) -> None:
    database.add_all(
        LoanRate(purpose=purpose, rate=rate, bsmv_rate=BSMV_RATE)
        for purpose, rate in MONTHLY_RATES.items()
    )
