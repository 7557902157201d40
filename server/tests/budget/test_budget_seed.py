from datetime import UTC, date, datetime

from sqlalchemy import select

from cemre.budget.models import BudgetEntry
from cemre.core.database import open_transaction
from dev.seed.budget import seed_budget


def test_sample_entries_end_today_on_the_first_of_a_month(runtime, farmer, fetch_rows, clock):
    clock.move_to(datetime(2027, 2, 28, 21, 40, tzinfo=UTC))

    with open_transaction(runtime.engine) as database:
        seed_budget(database, farmer, [])

    assert max(fetch_rows(select(BudgetEntry.date))) == date(2027, 3, 1)
