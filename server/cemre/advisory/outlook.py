"""What needs attention on each of a farmer's fields. Home and the alert rules read it."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from cemre.agronomy.crop_stage import OUT_OF_SEASON_STAGES, CropStage, compute_crop_state
from cemre.agronomy.disease_risk import (
    CanopyObservation,
    DiseaseModelStatus,
    assess_disease_risks,
    decide_model_status,
)
from cemre.agronomy.diseases import Disease, RiskLevel
from cemre.agronomy.forecast import Forecast, get_local_date
from cemre.agronomy.hazards import Frost, Storm, find_frost, find_storm
from cemre.agronomy.spraying import SprayingWindow, list_spraying_windows
from cemre.agronomy.weather_summary import WeatherSummary, summarize_weather
from cemre.fields.models import Field
from cemre.imagery.queries import list_latest_observations
from cemre.weather.queries import get_field_cell_id, load_field_forecasts


@dataclass(frozen=True)
class FieldOutlook:
    field: Field
    forecast: Forecast
    weather: WeatherSummary
    storm: Storm | None
    frost: Frost | None
    high_risk_diseases: list[Disease]
    # Empty while the crop is out of season.
    spraying_windows: list[SprayingWindow]


# Outlooks by their inputs. Most neighbouring fields share their cell and crop, and so their result.
OutlookCache = dict[object, FieldOutlook]


def load_canopies(database: Session, fields: Sequence[Field]) -> dict[UUID, CanopyObservation]:
    observations = list_latest_observations(database, [field.id for field in fields])
    return {
        field_id: CanopyObservation(observation.date, observation.health_index)
        for field_id, observation in observations.items()
    }


def compute_outlook(
    field: Field, forecast: Forecast, now: datetime, *, stage: CropStage, runs_disease_model: bool
) -> FieldOutlook:
    today = get_local_date(now)
    risks = assess_disease_risks(field.crop, forecast, today) if runs_disease_model else []
    is_in_season = stage not in OUT_OF_SEASON_STAGES
    return FieldOutlook(
        field=field,
        forecast=forecast,
        weather=summarize_weather(forecast, now),
        storm=find_storm(forecast, now),
        frost=find_frost(forecast, now, stage),
        high_risk_diseases=[risk.disease for risk in risks if risk.level == RiskLevel.HIGH],
        spraying_windows=list_spraying_windows(forecast, now) if is_in_season else [],
    )


def load_outlooks(
    database: Session, fields: Sequence[Field], now: datetime, *, cache: OutlookCache
) -> list[FieldOutlook]:
    """Use two queries for all `fields`. A field without a current forecast is left out."""
    today = get_local_date(now)
    forecasts = load_field_forecasts(database, fields, now)
    canopies = load_canopies(database, fields)
    minute = now.replace(second=0, microsecond=0)

    def get_outlook(field: Field) -> FieldOutlook:
        stage = compute_crop_state(field.crop, field.sowing_date, today).stage
        model_status = decide_model_status(field.crop, stage, canopies.get(field.id), today)
        forecast = forecasts[field.id]
        key = (
            get_field_cell_id(field),
            forecast.fetched_at,
            minute,
            field.crop,
            stage,
            model_status,
        )
        if key not in cache:
            is_active = model_status == DiseaseModelStatus.ACTIVE
            cache[key] = compute_outlook(
                field, forecast, now, stage=stage, runs_disease_model=is_active
            )
        return replace(cache[key], field=field)

    return [get_outlook(field) for field in fields if field.id in forecasts]
