from datetime import date, datetime

from sqlalchemy.orm import Session

from cemre.advisory.outlook import load_canopies
from cemre.advisory.schemas import (
    Advisory,
    AdvisoryHour,
    DiseaseRisk,
    FrostRead,
    IrrigationRead,
    IrrigationStatus,
    StormRead,
    WeatherSnapshot,
)
from cemre.agronomy.crop_stage import CropState, compute_crop_state
from cemre.agronomy.crops import Crop
from cemre.agronomy.disease_risk import (
    DiseaseModelStatus,
    assess_disease_risks,
    decide_model_status,
)
from cemre.agronomy.forecast import DAY, Forecast, get_local_date
from cemre.agronomy.hazards import find_frost, find_storm
from cemre.agronomy.irrigation import IRRIGATION_DAY_COUNT, compute_water_balance
from cemre.agronomy.spraying import assess_spraying
from cemre.agronomy.tractor import assess_tractor
from cemre.agronomy.weather_summary import summarize_weather
from cemre.core.clock import get_current_time
from cemre.fields.models import Field, Irrigation
from cemre.weather.queries import get_field_cell_id, load_cell_forecasts

# Each hour carries its own results, so that a cached response stays correct as time passes.
ADVISORY_HOUR_COUNT = 48
DISEASE_DAY_COUNT = 5


def build_snapshot(field: Field, forecast: Forecast, now: datetime) -> WeatherSnapshot:
    days = forecast.list_days(get_local_date(now), IRRIGATION_DAY_COUNT)
    return WeatherSnapshot(
        field_id=field.id, forecast=days, **vars(summarize_weather(forecast, now))
    )


def build_hours(forecast: Forecast, now: datetime) -> list[AdvisoryHour]:
    return [
        AdvisoryHour(
            spraying=assess_spraying(forecast, hour.at),
            tractor=assess_tractor(forecast, hour.at),
            **vars(hour),
        )
        for hour in forecast.list_hours(now, ADVISORY_HOUR_COUNT)
    ]


def build_irrigation(
    field: Field, crop_state: CropState, forecast: Forecast | None, today: date
) -> IrrigationRead:
    if field.irrigation == Irrigation.NONE:
        return IrrigationRead(status=IrrigationStatus.NOT_IRRIGATED)
    if field.crop == Crop.OTHER:
        return IrrigationRead(status=IrrigationStatus.UNKNOWN_CROP)
    if crop_state.crop_coefficient is None:
        return IrrigationRead(status=IrrigationStatus.OUT_OF_SEASON)
    balance = forecast and compute_water_balance(forecast, today, crop_state.crop_coefficient)
    if balance is None:
        return IrrigationRead(status=IrrigationStatus.NO_DATA)
    return IrrigationRead(status=IrrigationStatus.AVAILABLE, balance=balance)


def build_disease_risks(field: Field, forecast: Forecast, today: date) -> list[DiseaseRisk]:
    return [
        DiseaseRisk(field_id=field.id, **vars(risk))
        for day_index in range(DISEASE_DAY_COUNT)
        for risk in assess_disease_risks(field.crop, forecast, today + day_index * DAY)
    ]


def build_advisory(database: Session, field: Field) -> Advisory:
    now = get_current_time()
    today = get_local_date(now)
    cell_id = get_field_cell_id(field)
    stored_forecast = load_cell_forecasts(database, [cell_id]).get(cell_id)
    forecast = stored_forecast if stored_forecast and not stored_forecast.is_expired(now) else None
    crop_state = compute_crop_state(field.crop, field.sowing_date, today)
    canopy = load_canopies(database, [field]).get(field.id)
    advisory = Advisory(
        computed_at=now,
        weather_updated_at=stored_forecast and stored_forecast.fetched_at,
        expires_at=stored_forecast and stored_forecast.expires_at,
        crop_stage=crop_state.stage,
        canopy=canopy,
        disease_model_status=decide_model_status(field.crop, crop_state.stage, canopy, today),
        irrigation=build_irrigation(field, crop_state, forecast, today),
    )
    if forecast is None:
        return advisory

    advisory.weather = build_snapshot(field, forecast, now)
    advisory.hours = build_hours(forecast, now)
    if storm := find_storm(forecast, now):
        advisory.storm = StormRead.model_validate(storm)
    if frost := find_frost(forecast, now, crop_state.stage):
        advisory.frost = FrostRead.model_validate(frost)
    if advisory.disease_model_status == DiseaseModelStatus.ACTIVE:
        advisory.disease_risks = build_disease_risks(field, forecast, today)
    return advisory
