"""A crop's disease risks: the infection models, gated by growth stage and observed canopy."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum, auto

from cemre.agronomy.cercospora import assess_cercospora_risk
from cemre.agronomy.crop_stage import OUT_OF_SEASON_STAGES, CropStage
from cemre.agronomy.crops import Crop
from cemre.agronomy.diseases import CROP_DISEASES, DailyRisk, Disease
from cemre.agronomy.forecast import Forecast
from cemre.agronomy.magarey import assess_magarey_risk

# A lower NDVI is bare soil or stubble.
MIN_CANOPY_HEALTH_INDEX = 0.2
# A crop can emerge within this time, so an older image does not show that the soil is still bare.
MAX_CANOPY_OBSERVATION_AGE = timedelta(days=14)


class DiseaseModelStatus(StrEnum):
    ACTIVE = auto()
    NO_MODEL = auto()
    OUT_OF_SEASON = auto()
    NO_CANOPY = auto()


@dataclass(frozen=True)
class CanopyObservation:
    date: date
    health_index: float


def decide_model_status(
    crop: Crop, crop_stage: CropStage, canopy: CanopyObservation | None, today: date
) -> DiseaseModelStatus:
    if crop not in CROP_DISEASES:
        return DiseaseModelStatus.NO_MODEL
    if crop_stage in OUT_OF_SEASON_STAGES:
        return DiseaseModelStatus.OUT_OF_SEASON
    if (
        canopy is not None
        and today - canopy.date <= MAX_CANOPY_OBSERVATION_AGE
        and canopy.health_index < MIN_CANOPY_HEALTH_INDEX
    ):
        return DiseaseModelStatus.NO_CANOPY
    return DiseaseModelStatus.ACTIVE


def assess_disease_risks(crop: Crop, forecast: Forecast, on_date: date) -> list[DailyRisk]:
    """Return one risk for each disease of `crop`, which must have a model."""
    return [
        assess_cercospora_risk(forecast, on_date)
        if disease == Disease.CERCOSPORA_LEAF_SPOT
        else assess_magarey_risk(disease, forecast, on_date)
        for disease in CROP_DISEASES[crop]
    ]
