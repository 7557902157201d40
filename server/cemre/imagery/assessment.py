"""What a measurement means for the crop. Applied on reading: crop and sowing date can change."""

from cemre.agronomy.crop_stage import CropStage, compute_crop_state
from cemre.agronomy.crops import CROP_PROFILES, Crop
from cemre.fields.models import Field
from cemre.imagery.geometry import build_polygon
from cemre.imagery.models import FieldObservation, Limitation, ProblemZone
from cemre.imagery.schemas import HealthLevel, WaterStressLevel

MIN_MODERATE_HEALTH = 0.4
MIN_GOOD_HEALTH = 0.6
MIN_MEDIUM_WATER_STRESS = 0.35
MIN_HIGH_WATER_STRESS = 0.65
# Levels follow the figure that the farmer sees: 0.596 is shown as 0.60 and is good.
DISPLAYED_DECIMALS = 2

ANNUAL_CROPS = {crop for crop, profile in CROP_PROFILES.items() if profile.restart_month is None}
# The soil between the rows lowers NDMI, so no absolute water stress level applies.
ORCHARD_CROPS = {Crop.GRAPE, Crop.OLIVE, Crop.APPLE, Crop.CITRUS, Crop.HAZELNUT}


def compute_observed_stage(field: Field, observation: FieldObservation) -> CropStage:
    return compute_crop_state(field.crop, field.sowing_date, observation.date).stage


def classify_health(health_index: float, stage: CropStage) -> HealthLevel | None:
    if stage != CropStage.MID_SEASON:
        return None
    displayed_index = round(health_index, DISPLAYED_DECIMALS)
    if displayed_index >= MIN_GOOD_HEALTH:
        return HealthLevel.GOOD
    return HealthLevel.MODERATE if displayed_index >= MIN_MODERATE_HEALTH else HealthLevel.WEAK


def classify_water_stress(
    stress_index: float | None, crop: Crop, stage: CropStage
) -> WaterStressLevel | None:
    if stress_index is None or stage != CropStage.MID_SEASON or crop in ORCHARD_CROPS:
        return None
    displayed_index = round(stress_index, DISPLAYED_DECIMALS)
    if displayed_index >= MIN_HIGH_WATER_STRESS:
        return WaterStressLevel.HIGH
    if displayed_index >= MIN_MEDIUM_WATER_STRESS:
        return WaterStressLevel.MEDIUM
    return WaterStressLevel.LOW


def find_water_stress_limitation(
    observation: FieldObservation, crop: Crop, stage: CropStage
) -> Limitation | None:
    if crop in ANNUAL_CROPS and stage == CropStage.INITIAL:
        return Limitation.EMERGING
    if crop in ANNUAL_CROPS and stage == CropStage.LATE_SEASON:
        return Limitation.RIPENING
    return Limitation.SPARSE_CANOPY if observation.water_stress_index is None else None


def find_zone_limitation(
    observation: FieldObservation, crop: Crop, stage: CropStage
) -> Limitation | None:
    if crop in ANNUAL_CROPS and stage == CropStage.LATE_SEASON:
        return Limitation.RIPENING
    return observation.zone_limitation


def is_new_zone(zone: ProblemZone, earlier_observations: list[FieldObservation]) -> bool:
    """Whether `zone` overlaps no zone of the last assessable one of `earlier_observations`."""
    previous_zones = next(
        (
            observation.problem_zones
            for observation in reversed(earlier_observations)
            if observation.zone_limitation is None
        ),
        [],
    )
    outline = build_polygon(zone["polygon"])
    return not any(outline.intersects(build_polygon(other["polygon"])) for other in previous_zones)
