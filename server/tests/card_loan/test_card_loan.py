from decimal import Decimal

import pytest

from cemre.card_loan.models import CardLoan
from cemre.core.clock import get_current_time


@pytest.fixture
def card_loan(insert_row, farmer):
    return insert_row(
        CardLoan(
            user_id=farmer.id,
            total_limit=Decimal(100_000),
            used_amount=Decimal(35_000),
            available_limit=Decimal(64_000),
            synced_at=get_current_time(),
        )
    )


def test_available_limit_is_the_figure_of_the_bank(farmer_client, card_loan):
    assert farmer_client.get("/card-loan").json()["availableLimit"] == "64000.00"


def test_card_loan_of_another_farmer_is_not_returned(other_farmer_client, card_loan):
    assert other_farmer_client.get("/card-loan").json() is None


def test_card_loan_is_not_cacheable(farmer_client, card_loan):
    assert farmer_client.get("/card-loan").headers["Cache-Control"] == "no-store"
