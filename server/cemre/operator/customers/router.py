from fastapi import APIRouter, Request

from cemre.core.dependencies import ApiRuntime, Database
from cemre.core.routing import ApiRoute
from cemre.operator.customers import service
from cemre.operator.customers.dependencies import AuditedCustomer
from cemre.operator.customers.schemas import (
    CustomerCreate,
    CustomerDetails,
    CustomerUpdate,
    IssuedPassword,
)
from cemre.operator.dependencies import require_scope, set_audited_customer
from cemre.operator.models import OperatorScope
from cemre.operator.value_types import CustomerNo
from cemre.users.models import User

router = APIRouter(
    prefix="/customers", dependencies=[require_scope(OperatorScope.CUSTOMERS)], route_class=ApiRoute
)


@router.post("", status_code=201)
def enrol_customer(
    body: CustomerCreate, request: Request, database: Database, runtime: ApiRuntime
) -> IssuedPassword:
    """Enrol a customer. The temporary password is returned only here."""
    issued_password = service.enrol_customer(database, runtime.settings, body)
    set_audited_customer(request, user_id=issued_password.customer.id)
    return issued_password


@router.get("/{customer_no}", response_model=CustomerDetails)
def get_customer(customer_no: CustomerNo, database: Database) -> User:
    return service.get_customer(database, customer_no=customer_no)


@router.patch("/{customer_no}", response_model=CustomerDetails)
def update_customer(body: CustomerUpdate, customer: AuditedCustomer, database: Database) -> User:
    """Change a customer's details. A new phone number ends their sessions."""
    service.update_customer(database, customer, body)
    return customer


@router.post("/{customer_no}/reset-password")
def reset_customer_password(customer: AuditedCustomer, database: Database) -> IssuedPassword:
    """Issue a temporary password, clear the lockout, and end sessions and device tokens."""
    return service.reset_password(database, customer)


@router.post("/{customer_no}/block", response_model=CustomerDetails)
def block_customer(customer: AuditedCustomer, database: Database) -> User:
    """Refuse the customer's sign-ins, and end their sessions and device tokens."""
    service.block_customer(database, customer)
    return customer


@router.post("/{customer_no}/unblock", response_model=CustomerDetails)
def unblock_customer(customer: AuditedCustomer) -> User:
    service.unblock_customer(customer)
    return customer
