from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from cemre.contact.models import AppModule, TicketStatus, TicketType
from cemre.core.schemas import RequestModel, ResponseModel, TrimmedText
from cemre.operator.value_types import OperatorRequest


class ContactInfoRead(ResponseModel):
    phone: str


class TicketCreate(RequestModel):
    client_request_id: UUID
    module: AppModule
    type: TicketType
    message: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=10, max_length=2000)
    ]


class TicketReplyWrite(OperatorRequest):
    reply: Annotated[TrimmedText, Field(max_length=4000)]


class TicketRead(ResponseModel):
    id: UUID
    module: AppModule
    type: TicketType
    message: str
    status: TicketStatus
    reply: str | None
    created_at: datetime
    answered_at: datetime | None


class TicketCustomerRead(ResponseModel):
    customer_no: str
    first_name: str
    last_name: str


class OperatorTicketRead(TicketRead):
    customer: TicketCustomerRead
