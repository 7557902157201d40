"""The stored rows that a snapshot is checked against and replaces."""

from collections.abc import Collection
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from cemre.banking.models import Account, Liability
from cemre.card_loan.models import CardLoan
from cemre.loans.models import Drawdown
from cemre.operator.models import SnapshotCheckpoint
from cemre.users.locking import lock_users


@dataclass
class Ledger:
    user_id: UUID
    checkpoint: SnapshotCheckpoint | None = None
    card_loan: CardLoan | None = None
    accounts_by_id: dict[UUID, Account] = field(default_factory=dict)
    liabilities_by_id: dict[UUID, Liability] = field(default_factory=dict)
    drawdowns_by_reference: dict[str, Drawdown] = field(default_factory=dict)

    @property
    def latest_drawdown(self) -> Drawdown | None:
        drawdowns = self.drawdowns_by_reference.values()
        return max(drawdowns, key=lambda drawdown: drawdown.sequence_number, default=None)


def lock_ledgers(database: Session, user_ids: Collection[UUID]) -> dict[UUID, Ledger]:
    """Lock the users against drawdowns until commit, then load their ledgers."""
    lock_users(database, user_ids=user_ids)
    ledgers = {user_id: Ledger(user_id) for user_id in user_ids}
    checkpoints = select(SnapshotCheckpoint).where(SnapshotCheckpoint.user_id.in_(user_ids))
    for checkpoint in database.scalars(checkpoints):
        ledgers[checkpoint.user_id].checkpoint = checkpoint
    for card_loan in database.scalars(select(CardLoan).where(CardLoan.user_id.in_(user_ids))):
        ledgers[card_loan.user_id].card_loan = card_loan
    for account in database.scalars(select(Account).where(Account.user_id.in_(user_ids))):
        ledgers[account.user_id].accounts_by_id[account.id] = account
    for liability in database.scalars(select(Liability).where(Liability.user_id.in_(user_ids))):
        ledgers[liability.user_id].liabilities_by_id[liability.id] = liability
    for drawdown in database.scalars(select(Drawdown).where(Drawdown.user_id.in_(user_ids))):
        ledgers[drawdown.user_id].drawdowns_by_reference[drawdown.reference] = drawdown
    return ledgers
