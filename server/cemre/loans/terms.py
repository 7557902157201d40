"""What a loan is for, how it is repaid, and the limits of an application."""

from decimal import Decimal
from enum import StrEnum, auto

LOAN_CURRENCY = "TRY"
MIN_LOAN_AMOUNT = Decimal(5_000)
MAX_LOAN_AMOUNT = Decimal(5_000_000)
MIN_TERM_MONTHS = 3
MAX_TERM_MONTHS = 60


class LoanPurpose(StrEnum):
    WORKING_CAPITAL = auto()
    MACHINERY = auto()
    LIVESTOCK = auto()
    IRRIGATION = auto()
    GREENHOUSE = auto()
    LAND = auto()


class RepaymentPlan(StrEnum):
    MONTHLY = auto()
    AT_MATURITY = auto()
