"""Reads over many fields, each in one query."""

from collections import defaultdict
from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, true
from sqlalchemy.orm import Session, aliased

from cemre.core.clock import get_current_date
from cemre.fields.models import Field
from cemre.imagery.assessment import compute_observed_stage, find_zone_limitation, is_new_zone
from cemre.imagery.models import FieldObservation, ProblemZone

MAX_NEW_ZONE_AGE = timedelta(days=10)
# The latest observation, and enough earlier ones to find an assessable one.
COMPARED_OBSERVATION_COUNT = 4


def list_recent_observations(
    database: Session, field_ids: Collection[UUID], *, count_per_field: int
) -> dict[UUID, list[FieldObservation]]:
    """Return the last `count_per_field` observations of each field that has any, oldest first."""
    recent_rows = (
        select(FieldObservation)
        .where(FieldObservation.field_id == Field.id)
        .order_by(FieldObservation.date.desc())
        .limit(count_per_field)
        .lateral()
    )
    statement = (
        select(aliased(FieldObservation, recent_rows))
        .select_from(Field)
        .join(recent_rows, true())
        .where(Field.id.in_(field_ids))
        .order_by(recent_rows.c.date)
    )
    observations = defaultdict(list)
    for observation in database.scalars(statement):
        observations[observation.field_id].append(observation)
    return dict(observations)


def list_latest_observations(
    database: Session, field_ids: Collection[UUID]
) -> dict[UUID, FieldObservation]:
    observations = list_recent_observations(database, field_ids, count_per_field=1)
    return {field_id: latest for field_id, (latest,) in observations.items()}


def list_new_problem_zones(
    database: Session, fields: Collection[Field]
) -> dict[UUID, list[ProblemZone]]:
    """Return the zones that first appear in a field's latest observation, if that is recent.

    Fields without such a zone are omitted.
    """
    fields_by_id = {field.id: field for field in fields}
    observations = list_recent_observations(
        database, list(fields_by_id), count_per_field=COMPARED_OBSERVATION_COUNT
    )
    oldest_date = get_current_date() - MAX_NEW_ZONE_AGE
    zones_by_field_id = {}
    for field_id, (*earlier, latest) in observations.items():
        field = fields_by_id[field_id]
        stage = compute_observed_stage(field, latest)
        if latest.date < oldest_date or find_zone_limitation(latest, field.crop, stage):
            continue
        if zones := [zone for zone in latest.problem_zones if is_new_zone(zone, earlier)]:
            zones_by_field_id[field_id] = zones
    return zones_by_field_id
