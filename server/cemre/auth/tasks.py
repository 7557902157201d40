from datetime import timedelta

from sqlalchemy import delete

from cemre.auth.models import Challenge, DeviceToken, FailureCounter, UserSession
from cemre.auth.sessions import IDLE_TIMEOUT
from cemre.core.clock import get_current_time
from cemre.core.database import open_transaction
from cemre.core.rate_limit import RateLimitWindow
from cemre.core.tasks import TaskDefinition
from cemre.runtime import Runtime

FAILURE_COUNTER_RETENTION = timedelta(days=1)


def prune_expired_credentials(runtime: Runtime) -> None:
    now = get_current_time()
    statements = [
        delete(UserSession).where(UserSession.expires_at < now),
        delete(DeviceToken).where(DeviceToken.expires_at < now),
        delete(Challenge).where(Challenge.created_at < now - IDLE_TIMEOUT),
        delete(FailureCounter).where(FailureCounter.updated_at < now - FAILURE_COUNTER_RETENTION),
        delete(RateLimitWindow).where(RateLimitWindow.ends_at < now),
    ]
    for statement in statements:
        with open_transaction(runtime.engine) as database:
            database.execute(statement)


TASKS = [TaskDefinition(prune_expired_credentials, interval=timedelta(minutes=15))]
