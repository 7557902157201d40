from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from cemre.core.errors import NotFoundError
from cemre.core.events import EventTopic, publish_event, publish_user_events
from cemre.core.rows import RowValues, fetch_row_values, lock_table, select_owned, update_row
from cemre.insurance.models import Policy
from cemre.insurance.schemas import PolicyBatchResult, PolicyUpsert
from cemre.operator.customers.service import find_user_ids

POLICIES_QUERY = select_owned(Policy).order_by(Policy.end_date.desc(), Policy.policy_no)


def list_policies(database: Session, *, user_id: UUID) -> list[RowValues]:
    return fetch_row_values(database, POLICIES_QUERY, user_id=user_id)


def upsert_policies(database: Session, records: Sequence[PolicyUpsert]) -> PolicyBatchResult:
    customer_numbers = {record.customer_no for record in records}
    user_ids = find_user_ids(database, customer_numbers)
    # Serializes concurrent batches, which would both insert a new policy.
    lock_table(database, Policy)
    rows = database.scalars(select(Policy).where(Policy.user_id.in_(list(user_ids.values()))))
    stored_policies = {(policy.user_id, policy.policy_no): policy for policy in rows}

    result = PolicyBatchResult(unknown_customer_numbers=sorted(customer_numbers - user_ids.keys()))
    changed_user_ids = set()
    for record in records:
        user_id = user_ids.get(record.customer_no)
        if user_id is None:
            continue
        policy = stored_policies.get((user_id, record.policy_no))
        values = record.model_dump(exclude={"customer_no"})
        if policy is None:
            database.add(Policy(user_id=user_id, **values))
            result.created_count += 1
            changed_user_ids.add(user_id)
        elif update_row(policy, values):
            result.updated_count += 1
            changed_user_ids.add(user_id)
        else:
            result.unchanged_count += 1
    publish_user_events(database, EventTopic.INSURANCE, user_ids=changed_user_ids)
    return result


def delete_policy(database: Session, *, user_id: UUID, policy_no: str) -> None:
    lock_table(database, Policy)
    policy = database.scalar(select(Policy).filter_by(user_id=user_id, policy_no=policy_no))
    if policy is None:
        raise NotFoundError(f"policy_no not found for user_id={user_id}")
    database.delete(policy)
    publish_event(database, EventTopic.INSURANCE, user_id=user_id)
