"""Acceptance of snapshots. One that is behind the ledger could erase a drawdown, so is refused."""

from collections.abc import Sequence

from sqlalchemy.orm import Session

from cemre.core.events import EventTopic, publish_user_events
from cemre.operator.customers.service import find_user_ids
from cemre.operator.snapshots.ledger import Ledger, lock_ledgers
from cemre.operator.snapshots.schemas import (
    CustomerSnapshot,
    SnapshotBatchResult,
    SnapshotRefusal,
    SnapshotRefusalReason,
)
from cemre.operator.snapshots.writes import replace_ledger


def find_unbooked_references(ledger: Ledger) -> set[str]:
    """Return the references of the drawdowns that no applied snapshot has included."""
    booked_sequence_number = ledger.checkpoint.drawdown_sequence_number if ledger.checkpoint else 0
    return {
        reference
        for reference, drawdown in ledger.drawdowns_by_reference.items()
        if drawdown.sequence_number > booked_sequence_number
    }


def find_refusal_reason(ledger: Ledger, snapshot: CustomerSnapshot) -> SnapshotRefusalReason | None:
    if ledger.checkpoint and snapshot.snapshot_at < ledger.checkpoint.snapshot_at:
        return SnapshotRefusalReason.STALE_SNAPSHOT
    references = {snapshot.last_drawdown_reference, *snapshot.liability_references} - {None}
    if not references.issubset(ledger.drawdowns_by_reference):
        return SnapshotRefusalReason.UNKNOWN_DRAWDOWN
    latest_drawdown = ledger.latest_drawdown
    if latest_drawdown and latest_drawdown.reference != snapshot.last_drawdown_reference:
        return SnapshotRefusalReason.DRAWDOWN_NOT_BOOKED
    if not find_unbooked_references(ledger).issubset(snapshot.liability_references):
        return SnapshotRefusalReason.DRAWDOWN_LIABILITY_MISSING
    return None


def apply_snapshots(
    database: Session, snapshots: Sequence[CustomerSnapshot]
) -> SnapshotBatchResult:
    """Apply or refuse each customer's snapshot independently of the others."""
    user_ids = find_user_ids(database, (snapshot.customer_no for snapshot in snapshots))
    ledgers = lock_ledgers(database, list(user_ids.values()))
    refusals = []
    applied_user_ids = []
    for snapshot in snapshots:
        customer_no = snapshot.customer_no
        user_id = user_ids.get(customer_no)
        if user_id is None:
            unknown_customer = SnapshotRefusalReason.UNKNOWN_CUSTOMER
            refusals.append(SnapshotRefusal(customer_no=customer_no, reason=unknown_customer))
        elif reason := find_refusal_reason(ledgers[user_id], snapshot):
            refusals.append(SnapshotRefusal(customer_no=customer_no, reason=reason))
        else:
            replace_ledger(database, ledgers[user_id], snapshot)
            applied_user_ids.append(user_id)
    publish_user_events(database, EventTopic.CARD_LOAN, user_ids=applied_user_ids)
    publish_user_events(database, EventTopic.BANKING, user_ids=applied_user_ids)
    return SnapshotBatchResult(applied_count=len(applied_user_ids), refusals=refusals)
