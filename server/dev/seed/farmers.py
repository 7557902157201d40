from decimal import Decimal
from functools import cache

from sqlalchemy.orm import Session

from cemre.auth.credentials import hash_national_id, password_context
from cemre.card_loan.models import CardLoan
from cemre.core.clock import get_current_time
from cemre.runtime import Runtime
from cemre.settings import Settings
from cemre.users.models import User
from dev.seed.banking import seed_minimal_banking, seed_populated_banking
from dev.seed.budget import seed_budget
from dev.seed.fields import seed_fields
from dev.seed.insurance import seed_policies
from dev.seed.logins import Login, Scenario
from dev.seed.notes import seed_notes
from dev.seed.tickets import seed_tickets

MIN_BCRYPT_ROUNDS = 4


@cache
def hash_test_password(password: str) -> str:
    return password_context.copy(bcrypt_sha256__rounds=MIN_BCRYPT_ROUNDS).hash(password)


def build_user(settings: Settings, login: Login) -> User:
    return User(
        national_id_hash=hash_national_id(settings, login.national_id),
        customer_no=login.phone[-8:],
        first_name="Mehmet",
        last_name="Yılmaz",
        phone=login.phone,
        province="Konya",
        password_hash=hash_test_password(login.password),
    )


def create_farmer(database: Session, runtime: Runtime, *, login: Login, scenario: Scenario) -> None:
    user = build_user(runtime.settings, login)
    database.add(user)
    database.flush()
    database.add(
        CardLoan(
            user_id=user.id,
            total_limit=Decimal(100_000),
            used_amount=Decimal(35_000),
            available_limit=Decimal(65_000),
            synced_at=get_current_time(),
        )
    )
    if scenario == "minimal":
        seed_minimal_banking(database, user)
        return
    fields = seed_fields(database, runtime, user)
    seed_notes(database, runtime, user, fields)
    seed_budget(database, user, fields)
    seed_populated_banking(database, user)
    seed_policies(database, user)
    seed_tickets(database, user)
