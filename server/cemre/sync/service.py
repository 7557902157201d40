from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from cemre.budget.models import BudgetEntry, Product
from cemre.core.clock import get_current_time
from cemre.fields.models import Field
from cemre.notes.models import Note
from cemre.sync.models import RecordVersion
from cemre.sync.schemas import ChangePage

CHANGE_PAGE_SIZE = 200
# One statement, so that all four tables are read from one snapshot.
CHANGES_QUERY = (
    select(RecordVersion, Field, Note, Product, BudgetEntry)
    .outerjoin(Field, Field.id == RecordVersion.id)
    .outerjoin(Note, Note.id == RecordVersion.id)
    .outerjoin(Product, Product.id == RecordVersion.id)
    .outerjoin(BudgetEntry, BudgetEntry.id == RecordVersion.id)
    .where(RecordVersion.user_id == bindparam("user_id"))
    .where(RecordVersion.revision > bindparam("after_revision"))
    .order_by(RecordVersion.revision)
    .limit(bindparam("page_size"))
)


def list_changes(database: Session, *, user_id: UUID, after_revision: int) -> ChangePage:
    parameters = {
        "user_id": user_id,
        "after_revision": after_revision,
        "page_size": CHANGE_PAGE_SIZE,
    }
    rows = database.execute(CHANGES_QUERY, parameters).all()
    return ChangePage(
        items=[
            {"kind": version.kind, "record": field or note or product or entry or version}
            for version, field, note, product, entry in rows
        ],
        next_cursor=str(rows[-1].RecordVersion.revision if rows else after_revision),
        has_more=len(rows) == CHANGE_PAGE_SIZE,
        server_time=get_current_time(),
    )
