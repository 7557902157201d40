"""Fourteen months of the populated farm's budget, dated relative to today."""

import csv
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

from dateutil.relativedelta import relativedelta
from sqlalchemy.orm import Session

from cemre.budget.models import ProductKind
from cemre.budget.schemas import BudgetEntryWrite, ProductWrite
from cemre.budget.service import save_entry, save_product
from cemre.core.clock import get_current_date, get_current_time
from cemre.fields.models import Field
from cemre.users.models import User

ENTRIES_PATH = Path(__file__).with_name("budget_entries.csv")
PRODUCT_KINDS = {
    "Buğday": ProductKind.PLANT,
    "Süt": ProductKind.ANIMAL,
    "Mısır": ProductKind.PLANT,
    "Şeker pancarı": ProductKind.PLANT,
    "Arpa": ProductKind.PLANT,
}


def seed_budget(database: Session, user: User, fields: list[Field]) -> None:
    today = get_current_date()
    start_time = get_current_time() - timedelta(hours=1)
    field_ids = {field.crop.value: field.id for field in fields}
    product_ids = {name: uuid4() for name in PRODUCT_KINDS}

    for index, (name, kind) in enumerate(PRODUCT_KINDS.items()):
        product = ProductWrite(
            name=name, kind=kind, updated_at=start_time + timedelta(seconds=index)
        )
        save_product(database, user_id=user.id, product_id=product_ids[name], body=product)

    rows = csv.DictReader(ENTRIES_PATH.read_text(encoding="utf-8").splitlines())
    for index, row in enumerate(rows):
        entry_date = today + relativedelta(months=-int(row["months_ago"]), day=int(row["day"]))
        entry = BudgetEntryWrite(
            product_id=product_ids[row["product"]],
            field_id=field_ids.get(row["crop"]),
            type=row["type"],
            category=row["category"],
            amount=row["amount"],
            date=min(entry_date, today),
            quantity=row["quantity"] or None,
            unit=row["unit"] or None,
            note=row["note"] or None,
            updated_at=start_time + timedelta(seconds=index),
        )
        save_entry(database, user_id=user.id, entry_id=uuid4(), body=entry)
