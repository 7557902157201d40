"""Runs the alert rules for the farmers whose forecast has changed."""

from uuid import UUID

from sqlalchemy import select

from cemre.advisory.outlook import OutlookCache, load_outlooks
from cemre.alerts.hazard_alerts import apply_hazard_rules
from cemre.alerts.spraying_alerts import schedule_spraying_alert
from cemre.core.clock import get_current_time
from cemre.core.database import open_transaction
from cemre.core.events import EventTopic, publish_event
from cemre.core.logging import log_exception
from cemre.fields.models import Field
from cemre.runtime import Runtime
from cemre.users.locking import lock_user
from cemre.weather.models import WeatherCell
from cemre.weather.service import claim_due_cells, complete_alert_claim, list_cell_user_ids

CELLS_PER_TASK = 5


def decide_user_alerts(runtime: Runtime, user_id: UUID, outlook_cache: OutlookCache) -> None:
    with open_transaction(runtime.engine) as database:
        # Two workers can reach one farmer through different cells.
        user = lock_user(database, user_id=user_id)
        now = get_current_time()
        fields = database.scalars(
            select(Field).filter_by(user_id=user_id).order_by(Field.created_at, Field.id)
        ).all()
        outlooks = load_outlooks(database, fields, now, cache=outlook_cache)
        apply_hazard_rules(database, user, outlooks, now)
        schedule_spraying_alert(database, user, outlooks, now)
        publish_event(database, EventTopic.WEATHER, user_id=user_id)


def decide_due_alerts(runtime: Runtime) -> None:
    claim_time = get_current_time()
    with open_transaction(runtime.engine) as database:
        cell_ids = claim_due_cells(
            database, WeatherCell.alerts_due_at, now=claim_time, limit=CELLS_PER_TASK
        )
        user_ids = list_cell_user_ids(database, cell_ids)
        if len(cell_ids) == CELLS_PER_TASK:
            runtime.task_queue.enqueue_task(database, decide_due_alerts)
    outlook_cache: OutlookCache = {}
    for user_id in user_ids:
        try:
            decide_user_alerts(runtime, user_id, outlook_cache)
        except Exception as error:
            # The cell's next forecast makes this farmer due again.
            log_exception("alert_decision_failed", error)
    with open_transaction(runtime.engine) as database:
        complete_alert_claim(database, cell_ids, claim_time=claim_time)
