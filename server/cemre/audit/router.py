from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy import select

from cemre.audit.models import AuditEvent
from cemre.audit.schemas import AuditEventRead, AuditQuery
from cemre.core.dependencies import Database
from cemre.core.pagination import Page, RowPage, fetch_page
from cemre.core.routing import ApiRoute
from cemre.operator.dependencies import require_scope
from cemre.operator.models import OperatorScope

router = APIRouter(dependencies=[require_scope(OperatorScope.AUDIT)], route_class=ApiRoute)


@router.get("/audit-events", response_model=Page[AuditEventRead])
def list_audit_events(
    query: Annotated[AuditQuery, Query()], database: Database
) -> RowPage[AuditEvent]:
    """List audit events, newest first."""
    filters = query.model_dump(exclude={"cursor"}, exclude_none=True)
    return fetch_page(
        database,
        select(AuditEvent).filter_by(**filters),
        time_column=AuditEvent.created_at,
        id_column=AuditEvent.id,
        cursor=query.cursor,
    )
