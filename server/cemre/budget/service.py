from datetime import datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from cemre.budget.errors import ProductInUseError, ProductNotFoundError
from cemre.budget.models import BudgetEntry, Product
from cemre.budget.schemas import BudgetEntryWrite, ProductWrite
from cemre.fields.models import Field
from cemre.fields.ownership import get_owned_field
from cemre.sync.models import RecordVersion
from cemre.sync.writes import RecordWriter, republish_records


def save_product(
    database: Session, *, user_id: UUID, product_id: UUID, body: ProductWrite
) -> Product | RecordVersion:
    writer = RecordWriter(database, Product, user_id=user_id, record_id=product_id)
    return writer.find_winner(body.updated_at) or writer.save_record(body)


def delete_product(
    database: Session, *, user_id: UUID, product_id: UUID, updated_at: datetime
) -> Product | RecordVersion:
    writer = RecordWriter(database, Product, user_id=user_id, record_id=product_id)
    if winner := writer.find_winner(updated_at):
        return winner
    if database.scalar(select(BudgetEntry.id).filter_by(product_id=product_id).limit(1)):
        raise ProductInUseError(f"product_id={product_id} has entries")
    return writer.delete_record(updated_at)


def resolve_field_id(database: Session, *, user_id: UUID, field_id: UUID | None) -> UUID | None:
    """Return None for a field that the farmer has deleted, as its stored entries have."""
    tombstone = select(RecordVersion.id).filter_by(id=field_id, user_id=user_id, is_deleted=True)
    if field_id is None or database.scalar(tombstone):
        return None
    return get_owned_field(database, user_id=user_id, field_id=field_id).id


def save_entry(
    database: Session, *, user_id: UUID, entry_id: UUID, body: BudgetEntryWrite
) -> BudgetEntry | RecordVersion:
    writer = RecordWriter(database, BudgetEntry, user_id=user_id, record_id=entry_id)
    if winner := writer.find_winner(body.updated_at):
        return winner
    if not database.scalar(select(Product.id).filter_by(id=body.product_id, user_id=user_id)):
        raise ProductNotFoundError(f"product_id={body.product_id} not found")
    field_id = resolve_field_id(database, user_id=user_id, field_id=body.field_id)
    return writer.save_record(body, field_id=field_id)


def delete_entry(
    database: Session, *, user_id: UUID, entry_id: UUID, updated_at: datetime
) -> BudgetEntry | RecordVersion:
    writer = RecordWriter(database, BudgetEntry, user_id=user_id, record_id=entry_id)
    return writer.find_winner(updated_at) or writer.delete_record(updated_at)


def detach_field_entries(database: Session, *, field: Field) -> None:
    # `updated_at` is unchanged, so an edit that is waiting on another phone still wins.
    entry_ids = select(BudgetEntry.id).filter_by(field_id=field.id)
    republish_records(database, entry_ids, user_id=field.user_id)
    database.execute(update(BudgetEntry).filter_by(field_id=field.id).values(field_id=None))
