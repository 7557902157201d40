from uuid import UUID

from fastapi import APIRouter

from cemre.auth.dependencies import SignedInUser
from cemre.budget import service
from cemre.budget.models import BudgetEntry, Product
from cemre.budget.schemas import BudgetEntryRead, BudgetEntryWrite, ProductRead, ProductWrite
from cemre.core.dependencies import Database
from cemre.core.routing import ApiRoute
from cemre.sync.models import RecordVersion
from cemre.sync.record_schemas import DeletionTimestamp, Tombstone

router = APIRouter(tags=["budget"], route_class=ApiRoute)


@router.put("/products/{product_id}", response_model=ProductRead | Tombstone)
def save_product(
    product_id: UUID, body: ProductWrite, user: SignedInUser, database: Database
) -> Product | RecordVersion:
    return service.save_product(database, user_id=user.id, product_id=product_id, body=body)


@router.delete("/products/{product_id}", response_model=ProductRead | Tombstone)
def delete_product(
    product_id: UUID, updated_at: DeletionTimestamp, user: SignedInUser, database: Database
) -> Product | RecordVersion:
    """Delete a product that has no entries."""
    return service.delete_product(
        database, user_id=user.id, product_id=product_id, updated_at=updated_at
    )


@router.put("/budget-entries/{entry_id}", response_model=BudgetEntryRead | Tombstone)
def save_budget_entry(
    entry_id: UUID, body: BudgetEntryWrite, user: SignedInUser, database: Database
) -> BudgetEntry | RecordVersion:
    return service.save_entry(database, user_id=user.id, entry_id=entry_id, body=body)


@router.delete("/budget-entries/{entry_id}", response_model=BudgetEntryRead | Tombstone)
def delete_budget_entry(
    entry_id: UUID, updated_at: DeletionTimestamp, user: SignedInUser, database: Database
) -> BudgetEntry | RecordVersion:
    return service.delete_entry(database, user_id=user.id, entry_id=entry_id, updated_at=updated_at)
