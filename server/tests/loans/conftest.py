from decimal import Decimal

import pytest

from cemre.loans.models import LoanRate
from cemre.loans.terms import LoanPurpose
from tests.support.banking import Borrower, build_account, build_application_body, build_offer


@pytest.fixture
def create_borrower(runtime, create_user, create_user_client, insert_row):
    def create(**offer_attributes):
        user = create_user()
        return Borrower(
            client=create_user_client(user),
            sms=runtime.providers.sms,
            user=user,
            offer=insert_row(build_offer(user, **offer_attributes)),
            account=insert_row(build_account(user)),
        )

    return create


@pytest.fixture
def borrower(create_borrower):
    return create_borrower()


@pytest.fixture
def loan_rate(insert_row):
    purpose = LoanPurpose.WORKING_CAPITAL
    return insert_row(LoanRate(purpose=purpose, rate=Decimal("0.03"), bsmv_rate=Decimal("0.05")))


@pytest.fixture
def application_id(farmer_client, loan_rate):
    """The id of a submitted application for 100,000 of working capital."""
    return farmer_client.post("/loan-applications", json=build_application_body()).json()["id"]


@pytest.fixture
def decide_application(operator_client, application_id):
    def decide(action, **body):
        path = f"/operator/loan-applications/{application_id}/{action}"
        return operator_client.post(path, json=body)

    return decide
