from datetime import date
from decimal import Decimal

import pytest
from hypothesis import given, strategies

from cemre.loans.schedule import compute_quote
from cemre.loans.terms import RepaymentPlan

loan_terms = strategies.fixed_dictionaries(
    {
        "amount": strategies.decimals("0.01", "5000000", places=2),
        "rate": strategies.decimals("0", "0.2", places=6),
        "bsmv_rate": strategies.decimals("0", "0.2", places=2),
        "term_months": strategies.integers(3, 60),
        "repayment_plan": strategies.sampled_from(RepaymentPlan),
    }
)


def build_quote(**terms):
    defaults = {
        "amount": Decimal(100_000),
        "rate": Decimal("0.03"),
        "bsmv_rate": Decimal("0.05"),
        "term_months": 12,
        "repayment_plan": RepaymentPlan.MONTHLY,
        "start_date": date(2027, 5, 13),
    }
    return compute_quote(**{**defaults, **terms})


def test_monthly_instalment_includes_bsmv():
    assert build_quote().instalment == Decimal("10136.37")


def test_first_instalment_charges_interest_on_the_whole_amount():
    first = build_quote().schedule[0]

    assert (first.principal, first.interest, first.bsmv) == (Decimal("6986.37"), 3_000, 150)


def test_only_the_last_instalment_differs():
    *regular_instalments, last_instalment = build_quote().schedule

    assert [instalment.amount for instalment in regular_instalments] == [Decimal("10136.37")] * 11
    assert abs(last_instalment.amount - Decimal("10136.37")) < Decimal("0.15")


def test_repayment_at_maturity_is_one_payment_with_simple_interest():
    quote = build_quote(term_months=10, repayment_plan=RepaymentPlan.AT_MATURITY)

    (payment,) = quote.schedule
    assert (payment.amount, payment.due_date) == (Decimal("131500.00"), date(2028, 3, 13))


def test_interest_free_loan_is_divided_evenly():
    quote = build_quote(amount=Decimal(10_000), rate=Decimal(0), term_months=3)

    assert [str(row.amount) for row in quote.schedule] == ["3333.33", "3333.33", "3333.34"]


@pytest.mark.parametrize(("year", "last_february_day"), [(2027, 28), (2028, 29)])
def test_loan_drawn_on_31_january_falls_due_on_month_ends(year, last_february_day):
    schedule = build_quote(start_date=date(year, 1, 31), term_months=3).schedule

    assert [instalment.due_date for instalment in schedule] == [
        date(year, 2, last_february_day),
        date(year, 3, 31),
        date(year, 4, 30),
    ]


@given(loan_terms)
def test_principal_sums_to_the_amount_exactly(terms):
    assert sum(row.principal for row in build_quote(**terms).schedule) == terms["amount"]


@given(loan_terms)
def test_instalments_sum_to_the_total_repayment(terms):
    quote = build_quote(**terms)

    assert sum(instalment.amount for instalment in quote.schedule) == quote.total_repayment


@given(loan_terms)
def test_every_instalment_repays_principal_within_the_term(terms):
    schedule = build_quote(**terms).schedule

    assert len(schedule) <= terms["term_months"]
    assert min(instalment.principal for instalment in schedule) > 0
