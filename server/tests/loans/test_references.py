from itertools import pairwise

import pytest
from sqlalchemy import update

from cemre.core.database import open_transaction
from cemre.loans.models import Drawdown


def draw_reference_number(borrower):
    return int(borrower.draw_amount("1000")["reference"].split("-")[-1])


@pytest.fixture
def set_random_steps(monkeypatch):
    def set_steps(*steps):
        remaining_steps = iter(steps)
        monkeypatch.setattr("cemre.loans.references.randbelow", lambda _: next(remaining_steps))

    return set_steps


def test_number_does_not_depend_on_other_customers(create_borrower, set_random_steps):
    set_random_steps(499_999, 699, 99)
    draw_reference_number(create_borrower())
    borrower = create_borrower()

    assert [draw_reference_number(borrower) for _ in range(2)] == [700, 800]


def test_numbers_of_a_customer_rise_by_irregular_steps(borrower):
    numbers = [draw_reference_number(borrower) for _ in range(4)]

    steps = {later - earlier for earlier, later in pairwise(numbers)}
    assert len(steps) == 3
    assert min(steps) > 0


def test_number_of_another_drawdown_of_the_day_is_skipped(create_borrower, set_random_steps):
    set_random_steps(699, 699, 41)

    numbers = [draw_reference_number(create_borrower()) for _ in range(2)]

    assert numbers == [700, 42]


def test_stored_drawdown_with_a_consecutive_number_keeps_its_reference(runtime, borrower):
    drawdown_id = borrower.draw_amount("1000")["id"]
    with open_transaction(runtime.engine) as database:
        database.execute(update(Drawdown).values(sequence_number=7))

    assert borrower.client.get(f"/drawdowns/{drawdown_id}").json()["reference"] == "CMR-270513-0007"
