from fastapi import APIRouter

from cemre.core.dependencies import Database
from cemre.core.routing import ApiRoute
from cemre.insurance import service
from cemre.insurance.schemas import PolicyBatch, PolicyBatchResult, PolicyNo
from cemre.operator.customers.dependencies import AuditedCustomer
from cemre.operator.dependencies import require_scope
from cemre.operator.models import OperatorScope

router = APIRouter(
    prefix="/operator",
    tags=["operator"],
    dependencies=[require_scope(OperatorScope.BANK_DATA)],
    route_class=ApiRoute,
)


@router.put("/policies")
def upsert_policies(body: PolicyBatch, database: Database) -> PolicyBatchResult:
    """Create or update policies, matched by customer number and policy number."""
    return service.upsert_policies(database, body.policies)


@router.delete("/customers/{customer_no}/policies/{policy_no:path}", status_code=204)
def delete_policy(policy_no: PolicyNo, customer: AuditedCustomer, database: Database) -> None:
    """Remove a policy that was sent in error."""
    service.delete_policy(database, user_id=customer.id, policy_no=policy_no)
