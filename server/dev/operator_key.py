"""The operator API key of the development server."""

from sqlalchemy.dialects.postgresql import insert

from cemre.auth.credentials import compute_token_digest
from cemre.core.database import open_transaction
from cemre.operator.models import OperatorKey, OperatorScope
from cemre.runtime import Runtime

DEV_OPERATOR_KEY = "development-only-operator-key"


def install_dev_operator_key(runtime: Runtime) -> None:
    """Store `DEV_OPERATOR_KEY` with every scope, reactivating it if it was revoked."""
    values = {"scopes": [str(scope) for scope in OperatorScope], "revoked_at": None}
    with open_transaction(runtime.engine) as database:
        database.execute(
            insert(OperatorKey)
            .values(name="development", key_digest=compute_token_digest(DEV_OPERATOR_KEY), **values)
            .on_conflict_do_update(index_elements=[OperatorKey.key_digest], set_=values)
        )
