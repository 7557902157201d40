from datetime import date
from decimal import Decimal

from stdnum import iban

from cemre.banking.models import AccountKind, Liability
from cemre.core.database import open_transaction
from dev.seed.banking import seed_populated_banking
from tests.support.banking import build_account


def build_liability(user, *, product="Traktör kredisi", next_due_date=date(2027, 6, 15)):
    return Liability(
        user_id=user.id,
        product=product,
        principal=Decimal(285_000),
        outstanding=Decimal(142_500),
        next_due_date=next_due_date,
        next_instalment=Decimal(11_875),
    )


def test_account_has_its_iban_and_a_decimal_string_balance(farmer_client, farmer, insert_row):
    insert_row(build_account(farmer, balance=Decimal("48250.7")))

    (account,) = farmer_client.get("/accounts").json()

    assert (account["iban"], account["balance"]) == ("TR330006100519786457841326", "48250.70")


def test_only_lira_deposit_accounts_accept_drawdowns(farmer_client, farmer, insert_row):
    insert_row(build_account(farmer, name="Euro", currency="EUR"))
    insert_row(build_account(farmer, name="Fon", kind=AccountKind.INVESTMENT))
    insert_row(build_account(farmer, name="Vadesiz"))

    accounts = farmer_client.get("/accounts").json()

    eligibility = [(account["name"], account["acceptsDrawdowns"]) for account in accounts]
    assert eligibility == [("Vadesiz", True), ("Fon", False), ("Euro", False)]


def test_liabilities_are_ordered_by_next_due_date(farmer_client, farmer, insert_row):
    insert_row(build_liability(farmer, product="July", next_due_date=date(2027, 7, 1)))
    insert_row(build_liability(farmer, product="June", next_due_date=date(2027, 6, 1)))

    liabilities = farmer_client.get("/liabilities").json()

    assert [liability["product"] for liability in liabilities] == ["June", "July"]


def test_ledger_of_another_farmer_is_not_returned(other_farmer_client, farmer, insert_row):
    insert_row(build_account(farmer))
    insert_row(build_liability(farmer))

    assert other_farmer_client.get("/accounts").json() == []
    assert other_farmer_client.get("/liabilities").json() == []


def test_sample_accounts_have_valid_ibans(runtime, farmer_client, farmer):
    with open_transaction(runtime.engine) as database:
        seed_populated_banking(database, farmer)

    accounts = farmer_client.get("/accounts").json()

    assert [iban.is_valid(account["iban"]) for account in accounts if account["iban"]] == [True] * 3
