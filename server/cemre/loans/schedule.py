"""Loan arithmetic, without database or clock. Rates are fractions, and `rate` is monthly."""

from calendar import monthrange
from dataclasses import dataclass
from datetime import date
from decimal import ROUND_HALF_UP, Decimal

from cemre.loans.terms import RepaymentPlan

MINOR_UNIT = Decimal("0.01")


@dataclass(frozen=True)
class Instalment:
    due_date: date
    principal: Decimal
    interest: Decimal
    bsmv: Decimal

    @property
    def amount(self) -> Decimal:
        return self.principal + self.interest + self.bsmv


@dataclass(frozen=True)
class Quote:
    amount: Decimal
    rate: Decimal
    bsmv_rate: Decimal
    term_months: int
    repayment_plan: RepaymentPlan
    schedule: list[Instalment]

    @property
    def instalment(self) -> Decimal:
        return self.schedule[0].amount

    @property
    def first_due_date(self) -> date:
        return self.schedule[0].due_date

    @property
    def total_interest(self) -> Decimal:
        return sum((instalment.interest for instalment in self.schedule), Decimal(0))

    @property
    def total_bsmv(self) -> Decimal:
        return sum((instalment.bsmv for instalment in self.schedule), Decimal(0))

    @property
    def total_repayment(self) -> Decimal:
        return self.amount + self.total_interest + self.total_bsmv


def round_amount(amount: Decimal) -> Decimal:
    return amount.quantize(MINOR_UNIT, ROUND_HALF_UP)


def add_months(start_date: date, month_count: int) -> date:
    """Return the same day `month_count` months later, or the last day of a shorter month."""
    year, month_index = divmod(start_date.year * 12 + start_date.month - 1 + month_count, 12)
    _, day_count = monthrange(year, month_index + 1)
    return date(year, month_index + 1, min(start_date.day, day_count))


def compute_annuity_payment(amount: Decimal, gross_rate: Decimal, term_months: int) -> Decimal:
    if gross_rate == 0:
        return round_amount(amount / term_months)
    return round_amount(amount * gross_rate / (1 - (1 + gross_rate) ** -term_months))


def compute_monthly_schedule(
    amount: Decimal, rate: Decimal, bsmv_rate: Decimal, term_months: int, start_date: date
) -> list[Instalment]:
    """Return equal instalments, of which the last absorbs the rounding differences."""
    payment = compute_annuity_payment(amount, rate * (1 + bsmv_rate), term_months)
    schedule: list[Instalment] = []
    balance = amount
    while balance > 0:
        month_number = len(schedule) + 1
        interest = round_amount(balance * rate)
        bsmv = round_amount(interest * bsmv_rate)
        # The lower bound applies only to amounts so small that the payment rounds to its interest.
        regular_principal = max(payment - interest - bsmv, MINOR_UNIT)
        principal = balance if month_number == term_months else min(regular_principal, balance)
        schedule.append(Instalment(add_months(start_date, month_number), principal, interest, bsmv))
        balance -= principal
    return schedule


def compute_quote(
    *,
    amount: Decimal,
    rate: Decimal,
    bsmv_rate: Decimal,
    term_months: int,
    repayment_plan: RepaymentPlan,
    start_date: date,
) -> Quote:
    if repayment_plan is RepaymentPlan.MONTHLY:
        schedule = compute_monthly_schedule(amount, rate, bsmv_rate, term_months, start_date)
    else:
        interest = round_amount(amount * rate * term_months)
        bsmv = round_amount(interest * bsmv_rate)
        schedule = [Instalment(add_months(start_date, term_months), amount, interest, bsmv)]
    return Quote(amount, rate, bsmv_rate, term_months, repayment_plan, schedule)
