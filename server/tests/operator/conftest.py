import pytest
from sqlalchemy import select

from cemre.banking.models import Account
from tests.support.banking import Borrower, build_offer
from tests.support.snapshots import build_snapshot, put_snapshots


@pytest.fixture
def put_snapshot(operator_client, farmer):
    return lambda **members: put_snapshots(operator_client, build_snapshot(farmer, **members))


@pytest.fixture
def borrower(put_snapshot, runtime, farmer, farmer_client, insert_row, fetch_rows):
    put_snapshot()
    return Borrower(
        client=farmer_client,
        sms=runtime.providers.sms,
        user=farmer,
        offer=insert_row(build_offer(farmer)),
        account=fetch_rows(select(Account))[0],
    )
