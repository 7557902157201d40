from uuid import uuid4

from cemre.core.clock import get_current_date, get_current_time
from cemre.imagery.models import FieldObservation


def build_observation(field, **attributes):
    """Return an unsaved observation of a healthy, uniform `field`, dated today."""
    defaults = {
        "date": get_current_date(),
        "overlay_id": uuid4(),
        "health_index": 0.72,
        "water_stress_index": 0.2,
        "problem_zones": [],
        "is_low_confidence": False,
        "clear_share": 1.0,
        "scene_processed_at": get_current_time(),
    }
    return FieldObservation(field_id=field.id, **{**defaults, **attributes})
