from tests.support.banking import get_refusal


def test_replay_returns_the_original_although_the_offer_is_used(borrower):
    body = borrower.authorize_drawdown("20000")
    original = borrower.submit_drawdown(body).json()

    replay = borrower.submit_drawdown(body).json()

    assert (replay["id"], replay["reference"]) == (original["id"], original["reference"])
    assert set(borrower.fetch_ledger_totals().values()) == {20_000}


def test_replay_with_a_new_code_draws_once(borrower):
    request_id = borrower.draw_amount("5000")["clientRequestId"]

    borrower.submit_drawdown({**borrower.authorize_drawdown("5000"), "clientRequestId": request_id})

    assert borrower.fetch_offer()["remainingAmount"] == "15000.00"


def test_request_id_with_a_different_amount_is_refused(borrower):
    request_id = borrower.draw_amount("5000")["clientRequestId"]
    body = {**borrower.authorize_drawdown("6000"), "clientRequestId": request_id}

    assert get_refusal(borrower.submit_drawdown(body)) == (422, "request_id_reused")


def test_request_id_is_scoped_to_its_farmer(borrower, create_borrower):
    request_id = create_borrower().draw_amount("5000")["clientRequestId"]

    borrower.submit_drawdown({**borrower.authorize_drawdown("6000"), "clientRequestId": request_id})

    assert borrower.fetch_offer()["remainingAmount"] == "14000.00"


def test_wrong_code_does_not_consume_the_request_id(borrower):
    body = borrower.authorize_drawdown("5000")
    borrower.submit_wrong_code(body)

    assert borrower.submit_drawdown(body).status_code == 201


def test_lost_response_resolves_to_the_completed_drawdown(borrower):
    body = borrower.authorize_drawdown("5000")
    reference = borrower.submit_drawdown(body).json()["reference"]

    resolution = borrower.resolve_drawdown(body)

    assert (resolution["status"], resolution["drawdown"]["reference"]) == ("completed", reference)


def test_request_resolved_as_failed_is_refused_when_it_arrives_late(borrower):
    body = borrower.authorize_drawdown("5000")

    resolution = borrower.resolve_drawdown(body)

    assert resolution == {"status": "failed", "drawdown": None}
    assert get_refusal(borrower.submit_drawdown(body)) == (422, "challenge_expired")
