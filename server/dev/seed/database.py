from sqlalchemy import select

from cemre.core.database import open_transaction
from cemre.radar.tasks import refresh_radar_frames
from cemre.runtime import Runtime
from cemre.users.models import User
from dev.seed.farmers import create_farmer
from dev.seed.loan_rates import seed_loan_rates
from dev.seed.logins import TEST_LOGINS
from dev.seed.markets import seed_prices
from dev.seed.merchants import seed_merchants
from dev.seed.news import seed_news
from dev.seed.useful_info import seed_useful_info


def seed_empty_database(runtime: Runtime) -> None:
    """Add sample content and the test farmers, unless the database already has a user."""
    with open_transaction(runtime.engine) as database:
        if database.scalar(select(User.id).limit(1)) is not None:
            return
        runtime.task_queue.enqueue_task(database, refresh_radar_frames)
        seed_loan_rates(database)
        seed_merchants(database)
        seed_prices(database)
        seed_news(database, runtime)
        seed_useful_info(database)
        for scenario, login in TEST_LOGINS.items():
            create_farmer(database, runtime, login=login, scenario=scenario)
