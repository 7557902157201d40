from datetime import datetime
from uuid import UUID

from pydantic import Field

from cemre.core.schemas import ResponseModel
from cemre.operator.value_types import OperatorRequest


class AuditQuery(OperatorRequest):
    user_id: UUID | None = None
    operator_key_id: UUID | None = None
    action: str | None = Field(default=None, max_length=100)
    cursor: str | None = Field(default=None, max_length=200)


class AuditEventRead(ResponseModel):
    id: UUID
    action: str
    user_id: UUID | None
    operator_key_id: UUID | None
    subject: str | None
    created_at: datetime
