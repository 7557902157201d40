from collections.abc import Iterable, Sequence
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Text, any_, delete, func, insert, literal, select
from sqlalchemy.orm import Session

from cemre.core.bulk_insert import build_bulk_insert
from cemre.core.events import EventTopic, publish_event
from cemre.core.pagination import RowPage
from cemre.core.rows import RowValues, fetch_row_values, lock_table, update_row
from cemre.merchants.models import Merchant, MerchantSummary
from cemre.merchants.schemas import MerchantUpsert
from cemre.operator.value_types import UpsertCounts

MERCHANT_PAGE_SIZE = 1000


def list_province_merchants(
    database: Session, *, province: str, after_id: UUID | None
) -> RowPage[RowValues]:
    statement = select(Merchant).filter_by(province=province, active=True).order_by(Merchant.id)
    if after_id is not None:
        statement = statement.where(Merchant.id > after_id)
    rows = fetch_row_values(database, statement.limit(MERCHANT_PAGE_SIZE + 1))
    items = rows[:MERCHANT_PAGE_SIZE]
    return RowPage(items, str(items[-1]["id"]) if len(rows) > len(items) else None)


def list_coverage(database: Session) -> list[RowValues]:
    statement = select(MerchantSummary).order_by(MerchantSummary.province, MerchantSummary.category)
    return fetch_row_values(database, statement)


def refresh_summaries(database: Session) -> None:
    summaries = (
        select(
            Merchant.province,
            Merchant.category,
            func.count().label("merchant_count"),
            func.avg(Merchant.lat).label("lat"),
            func.avg(Merchant.lng).label("lng"),
            func.min(Merchant.lat).label("south"),
            func.min(Merchant.lng).label("west"),
            func.max(Merchant.lat).label("north"),
            func.max(Merchant.lng).label("east"),
        )
        .where(Merchant.active)
        .group_by(Merchant.province, Merchant.category)
    )
    database.execute(delete(MerchantSummary))
    database.execute(
        insert(MerchantSummary).from_select(summaries.selected_columns.keys(), summaries)
    )


def find_stored_merchants(
    database: Session, records: Sequence[MerchantUpsert]
) -> Sequence[Merchant]:
    # An array is one bind parameter, whereas IN would exceed the limit of 65,535.
    numbers = literal([record.merchant_no for record in records if record.merchant_no], ARRAY(Text))
    natural_keys = literal([record.natural_key for record in records], ARRAY(Text))
    return database.scalars(
        select(Merchant)
        .where(
            (Merchant.merchant_no == any_(numbers)) | (Merchant.natural_key == any_(natural_keys))
        )
        .order_by(Merchant.id)
    ).all()


def deduplicate_records(merchants: Iterable[MerchantUpsert]) -> list[MerchantUpsert]:
    """Keep the last record of each key. A numbered record supersedes its unnumbered duplicate."""
    records = {merchant.key: merchant for merchant in merchants}.values()
    numbered_keys = {record.natural_key for record in records if record.merchant_no}
    return [record for record in records if record.key not in numbered_keys]


def upsert_merchants(database: Session, merchants: Iterable[MerchantUpsert]) -> UpsertCounts:
    """Create or update `merchants`; a repeated call changes nothing.

    A record matches a stored merchant by `merchant_no`, or by `natural_key` when either of the
    two has no number. The counts cover the records that remain after `deduplicate_records`.
    """
    records = deduplicate_records(merchants)
    # Serializes concurrent upserts, which would both insert a new merchant.
    lock_table(database, Merchant)
    stored = find_stored_merchants(database, records)
    by_number = {row.merchant_no: row for row in stored if row.merchant_no}
    by_natural_key = {row.natural_key: row for row in stored}
    unnumbered = {row.natural_key: row for row in stored if not row.merchant_no}

    counts = UpsertCounts()
    new_rows = []
    for record in records:
        if record.merchant_no is None:
            merchant = by_natural_key.get(record.natural_key)
        else:
            merchant = by_number.get(record.merchant_no) or unnumbered.pop(record.natural_key, None)
        values = {**record.model_dump(exclude_none=True), "natural_key": record.natural_key}
        if merchant is None:
            new_rows.append({"id": uuid4(), "merchant_no": None, **values})
            counts.created_count += 1
        elif update_row(merchant, values):
            counts.updated_count += 1
        else:
            counts.unchanged_count += 1
    if new_rows:
        database.execute(build_bulk_insert(Merchant, new_rows))
    if counts.created_count or counts.updated_count:
        database.flush()
        refresh_summaries(database)
        publish_event(database, EventTopic.MERCHANTS)
    return counts
