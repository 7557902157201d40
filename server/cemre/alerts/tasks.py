from datetime import timedelta

from sqlalchemy import delete

from cemre.alerts.models import Alert
from cemre.core.clock import get_current_time
from cemre.core.database import open_transaction
from cemre.core.tasks import TaskDefinition
from cemre.runtime import Runtime

ALERT_RETENTION = timedelta(days=7)


def prune_expired_alerts(runtime: Runtime) -> None:
    with open_transaction(runtime.engine) as database:
        database.execute(
            delete(Alert).where(Alert.expires_at < get_current_time() - ALERT_RETENTION)
        )


TASKS = [TaskDefinition(prune_expired_alerts, interval=timedelta(hours=1))]
