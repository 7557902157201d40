from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

from cemre.banking.models import Account, AccountKind
from cemre.core.clock import get_current_date
from cemre.loans.models import LoanOffer
from cemre.loans.terms import LoanPurpose, RepaymentPlan
from tests.support.sign_in import replace_with_wrong_code

LOAN_REQUEST = {
    "purpose": "working_capital",
    "amount": "100000.00",
    "termMonths": 12,
    "repaymentPlan": "monthly",
}


def build_account(user, **attributes):
    """Return an unsaved TRY deposit account with a balance of 1,000."""
    defaults = {
        "kind": AccountKind.DEPOSIT,
        "name": "Vadesiz hesap",
        "iban": "TR330006100519786457841326",
        "balance": Decimal(1_000),
        "currency": "TRY",
    }
    return Account(user_id=user.id, **{**defaults, **attributes})


def build_offer(user, **attributes):
    """Return an unsaved offer of 20,000 over 12 months, at 3% a month with 5% BSMV."""
    defaults = {
        "purpose": LoanPurpose.WORKING_CAPITAL,
        "approved_amount": Decimal(20_000),
        "remaining_amount": attributes.get("approved_amount", Decimal(20_000)),
        "rate": Decimal("0.03"),
        "bsmv_rate": Decimal("0.05"),
        "term_months": 12,
        "repayment_plan": RepaymentPlan.MONTHLY,
        "expires_at": get_current_date() + timedelta(days=30),
    }
    return LoanOffer(user_id=user.id, **{**defaults, **attributes})


def build_application_body(**values):
    return {"clientRequestId": str(uuid4()), **LOAN_REQUEST, **values}


def get_refusal(response):
    return response.status_code, response.json().get("code")


class Borrower:
    """Takes the steps of the drawdown protocol for one farmer, offer and account."""

    def __init__(self, *, client, sms, user, offer, account):
        self.client = client
        self.sms = sms
        self.user = user
        self.offer = offer
        self.account = account

    def request_challenge(self, amount, *, account_id=None):
        body = {"amount": amount, "accountId": str(account_id or self.account.id)}
        return self.client.post(f"/offers/{self.offer.id}/drawdown-challenges", json=body)

    def authorize_drawdown(self, amount):
        """Return a drawdown body with a new request id and a valid code."""
        return {
            "clientRequestId": str(uuid4()),
            "amount": amount,
            "accountId": str(self.account.id),
            "challengeId": self.request_challenge(amount).json()["challengeId"],
            "code": self.get_latest_sms().code,
        }

    def submit_drawdown(self, body):
        return self.client.post(f"/offers/{self.offer.id}/drawdowns", json=body)

    def submit_wrong_code(self, body):
        return self.submit_drawdown(replace_with_wrong_code(body))

    def draw_amount(self, amount):
        return self.submit_drawdown(self.authorize_drawdown(amount)).json()

    def resolve_drawdown(self, body):
        identifiers = {name: body[name] for name in ("clientRequestId", "challengeId")}
        path = f"/offers/{self.offer.id}/drawdown-resolutions"
        return self.client.post(path, json=identifiers).json()

    def get_latest_sms(self):
        return self.sms.latest_messages[self.user.phone]

    def fetch_offer(self):
        return self.client.get(f"/offers/{self.offer.id}").json()

    def fetch_ledger_totals(self):
        """Return four independent totals of the drawn money, which must always be equal."""
        (account,) = self.client.get("/accounts").json()
        liabilities = self.client.get("/liabilities").json()
        drawdowns = self.client.get("/drawdowns").json()["items"]
        return {
            "offer": self.offer.approved_amount - Decimal(self.fetch_offer()["remainingAmount"]),
            "account": Decimal(account["balance"]) - self.account.balance,
            "liabilities": sum(Decimal(liability["principal"]) for liability in liabilities),
            "drawdowns": sum(Decimal(drawdown["amount"]) for drawdown in drawdowns),
        }
