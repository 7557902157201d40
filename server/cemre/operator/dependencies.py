import asyncio
from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Request, Security, params
from fastapi.security import APIKeyHeader

from cemre.audit.models import AuditEvent
from cemre.core.dependencies import Database, is_read_request
from cemre.operator.errors import InvalidOperatorKeyError, MissingScopeError
from cemre.operator.keys import find_active_key
from cemre.operator.models import OperatorScope

api_key_header = APIKeyHeader(name="X-Api-Key", scheme_name="OperatorKey", auto_error=False)


def require_scope(scope: OperatorScope) -> params.Depends:
    """Build a router dependency that requires `scope` and audits every write that commits."""

    async def authorize_operator(
        request: Request,
        database: Database,
        api_key: Annotated[str | None, Security(api_key_header)],
    ) -> AsyncIterator[None]:
        operator_key = await asyncio.to_thread(find_active_key, database, api_key=api_key or "")
        if operator_key is None:
            raise InvalidOperatorKeyError("X-Api-Key matches no active key")
        if scope not in operator_key.scopes:
            raise MissingScopeError(f"operator_key_id={operator_key.id} lacks scope={scope}")
        request.state.audit_event = AuditEvent(
            action=f"operator.{request.scope['route'].name}",
            operator_key_id=operator_key.id,
            subject=request.scope["raw_path"].decode("latin-1"),
        )
        yield
        # Added last: the table is append-only, and the route can still set `user_id`.
        if not is_read_request(request):
            database.add(request.state.audit_event)

    return params.Depends(authorize_operator, scope="function")


def set_audited_customer(request: Request, *, user_id: UUID) -> None:
    """Name the affected customer in the audit event of the current write."""
    request.state.audit_event.user_id = user_id
