"""Replacement of a ledger by an accepted snapshot.

Row ids are derived from the bank's numbers, so an id that the app holds survives the snapshot.
"""

from uuid import uuid5

from sqlalchemy.orm import Session

from cemre.banking.models import Account, Liability
from cemre.card_loan.models import CardLoan
from cemre.core.rows import update_row
from cemre.operator.models import SnapshotCheckpoint
from cemre.operator.snapshots.ledger import Ledger
from cemre.operator.snapshots.schemas import CustomerSnapshot, LiabilitySnapshot


def replace_card_loan(database: Session, ledger: Ledger, snapshot: CustomerSnapshot) -> None:
    if snapshot.card_loan is not None:
        card_loan = ledger.card_loan or CardLoan(user_id=ledger.user_id)
        update_row(card_loan, snapshot.card_loan.model_dump())
        card_loan.synced_at = snapshot.snapshot_at
        database.add(card_loan)
    elif ledger.card_loan is not None:
        database.delete(ledger.card_loan)


def replace_accounts(database: Session, ledger: Ledger, snapshot: CustomerSnapshot) -> None:
    omitted_accounts = dict(ledger.accounts_by_id)
    for record in snapshot.accounts:
        account_id = uuid5(ledger.user_id, f"account:{record.account_no}")
        new_account = Account(id=account_id, user_id=ledger.user_id)
        account = omitted_accounts.pop(account_id, new_account)
        update_row(account, record.model_dump(exclude={"account_no"}))
        database.add(account)
    database.delete_all(omitted_accounts.values())


def build_liability(ledger: Ledger, record: LiabilitySnapshot) -> Liability:
    """Return an unsaved liability that holds only the identity of `record`."""
    if record.drawdown_reference is None:
        liability_id = uuid5(ledger.user_id, f"liability:{record.loan_no}")
        return Liability(id=liability_id, user_id=ledger.user_id)
    drawdown = ledger.drawdowns_by_reference[record.drawdown_reference]
    return Liability(
        id=drawdown.liability_id,
        user_id=ledger.user_id,
        drawdown_id=drawdown.id,
        purpose=drawdown.offer.purpose,
    )


def replace_liabilities(database: Session, ledger: Ledger, snapshot: CustomerSnapshot) -> None:
    omitted_liabilities = dict(ledger.liabilities_by_id)
    for record in snapshot.liabilities:
        new_liability = build_liability(ledger, record)
        liability = omitted_liabilities.pop(new_liability.id, new_liability)
        update_row(liability, record.model_dump(exclude={"loan_no", "drawdown_reference"}))
        database.add(liability)
    database.delete_all(omitted_liabilities.values())


def advance_checkpoint(database: Session, ledger: Ledger, snapshot: CustomerSnapshot) -> None:
    drawdown = ledger.latest_drawdown
    checkpoint = ledger.checkpoint or SnapshotCheckpoint(user_id=ledger.user_id)
    checkpoint.snapshot_at = snapshot.snapshot_at
    checkpoint.drawdown_sequence_number = drawdown.sequence_number if drawdown else 0
    database.add(checkpoint)


def replace_ledger(database: Session, ledger: Ledger, snapshot: CustomerSnapshot) -> None:
    replace_card_loan(database, ledger, snapshot)
    replace_accounts(database, ledger, snapshot)
    replace_liabilities(database, ledger, snapshot)
    advance_checkpoint(database, ledger, snapshot)
