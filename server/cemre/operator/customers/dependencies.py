from typing import Annotated

from fastapi import Depends, Request

from cemre.core.dependencies import Database
from cemre.operator.customers.service import get_customer
from cemre.operator.dependencies import set_audited_customer
from cemre.operator.value_types import CustomerNo
from cemre.users.models import User


def get_audited_customer(customer_no: CustomerNo, request: Request, database: Database) -> User:
    user = get_customer(database, customer_no=customer_no)
    set_audited_customer(request, user_id=user.id)
    return user


# The customer named by the path of a write.
AuditedCustomer = Annotated[User, Depends(get_audited_customer)]
