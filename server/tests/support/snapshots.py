from cemre.core.clock import get_current_time


def build_account_record(**members):
    defaults = {
        "accountNo": "5001",
        "kind": "deposit",
        "name": "Vadesiz hesap",
        "iban": "TR33 0006 1005 1978 6457 8413 26",
        "balance": "1000.00",
        "currency": "TRY",
    }
    return {**defaults, **members}


def build_liability_record(**members):
    defaults = {
        "loanNo": "K-1",
        "product": "İşletme kredisi",
        "principal": "5000.00",
        "outstanding": "5000.00",
        "nextDueDate": "2027-06-15",
        "nextInstalment": "506.82",
    }
    return {**defaults, **members}


def build_snapshot(user, **members):
    """Return a current snapshot with one account of 1,000 and no booked drawdown."""
    defaults = {
        "customerNo": user.customer_no,
        "snapshotAt": get_current_time().isoformat(),
        "lastDrawdownReference": None,
        "cardLoan": None,
        "accounts": [build_account_record()],
        "liabilities": [],
    }
    return {**defaults, **members}


def put_snapshots(operator_client, *snapshots):
    return operator_client.put("/operator/snapshots", json={"snapshots": snapshots})


def list_refusal_reasons(response):
    return [refusal["reason"] for refusal in response.json()["refusals"]]


def list_balances(farmer_client):
    return [account["balance"] for account in farmer_client.get("/accounts").json()]
