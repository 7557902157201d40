import pytest

from tests.support.banking import get_refusal

QUOTE_QUERY = {
    "purpose": "working_capital",
    "amount": "100000",
    "termMonths": 12,
    "repaymentPlan": "monthly",
}
RATE_PATH = "/operator/loan-rates/working_capital"


def test_quote_itemizes_interest_bsmv_and_total(farmer_client, loan_rate):
    query = {**QUOTE_QUERY, "termMonths": 10, "repaymentPlan": "at_maturity"}

    quote = farmer_client.get("/loan-quote", params=query).json()

    totals = (quote["totalInterest"], quote["totalBsmv"], quote["totalRepayment"])
    assert totals == ("30000.00", "1500.00", "131500.00")


def test_quote_uses_the_latest_rate_of_the_operator(farmer_client, operator_client):
    operator_client.put(RATE_PATH, json={"rate": "0.04", "bsmvRate": "0"})
    operator_client.put(RATE_PATH, json={"rate": "0.03", "bsmvRate": "0.05"})

    assert farmer_client.get("/loan-quote", params=QUOTE_QUERY).json()["instalment"] == "10136.37"


def test_quote_without_a_rate_is_refused(farmer_client):
    response = farmer_client.get("/loan-quote", params=QUOTE_QUERY)

    assert get_refusal(response) == (409, "rate_not_set")


def test_operator_reads_the_rates(operator_client, loan_rate):
    assert operator_client.get("/operator/loan-rates").json() == [
        {"purpose": "working_capital", "rate": "0.03", "bsmvRate": "0.05"}
    ]


@pytest.mark.parametrize("rate", ["3", "0.99", "-0.01", "0,03", "0.0300001", "NaN", 0.03])
def test_rate_that_is_not_a_plausible_fraction_is_refused(operator_client, rate):
    response = operator_client.put(RATE_PATH, json={"rate": rate, "bsmvRate": "0.05"})

    assert get_refusal(response) == (422, "invalid_request")


def test_rate_change_leaves_an_existing_offer_unchanged(
    farmer_client, operator_client, decide_application
):
    decide_application("approve")

    operator_client.put(RATE_PATH, json={"rate": "0.04", "bsmvRate": "0.1"})

    (offer,) = farmer_client.get("/offers").json()
    assert (offer["rate"], offer["bsmvRate"]) == ("0.03", "0.05")


def test_drawdown_has_the_schedule_that_was_quoted(clock, borrower):
    quote = borrower.client.get(f"/offers/{borrower.offer.id}/quote?amount=12345.67").json()

    assert borrower.draw_amount("12345.67")["quote"] == quote
