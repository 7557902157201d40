"""Operator API keys. Only the SHA-256 digest of a key is stored."""

import secrets
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from cemre.auth.credentials import compute_token_digest
from cemre.core.clock import get_current_time
from cemre.core.errors import NotFoundError
from cemre.operator.models import OperatorKey, OperatorScope


def create_operator_key(database: Session, *, name: str, scopes: Iterable[OperatorScope]) -> str:
    api_key = f"cemre_{secrets.token_urlsafe(32)}"
    digest = compute_token_digest(api_key)
    database.add(OperatorKey(name=name, key_digest=digest, scopes=[str(scope) for scope in scopes]))
    return api_key


def find_active_key(database: Session, *, api_key: str) -> OperatorKey | None:
    digest = compute_token_digest(api_key)
    return database.scalar(select(OperatorKey).filter_by(key_digest=digest, revoked_at=None))


def list_operator_keys(database: Session) -> Sequence[OperatorKey]:
    return database.scalars(select(OperatorKey).order_by(OperatorKey.created_at)).all()


def revoke_operator_key(database: Session, *, key_id: UUID) -> OperatorKey:
    operator_key = database.get(OperatorKey, key_id)
    if operator_key is None:
        raise NotFoundError(f"key_id={key_id} not found")
    operator_key.revoked_at = operator_key.revoked_at or get_current_time()
    return operator_key
