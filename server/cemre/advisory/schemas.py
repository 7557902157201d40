from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from cemre.agronomy.crop_stage import CropStage
from cemre.agronomy.disease_risk import DiseaseModelStatus
from cemre.agronomy.diseases import Disease, RiskLevel
from cemre.agronomy.forecast import WeatherCondition
from cemre.agronomy.hazards import FrostSeverity
from cemre.agronomy.spraying import SprayingReason, SprayingStatus
from cemre.agronomy.tractor import TractorReason, TractorStatus
from cemre.core.schemas import ResponseModel


class ForecastDay(ResponseModel):
    date: date
    condition: WeatherCondition | None
    min_temp_c: float | None
    max_temp_c: float | None
    rain_mm: float | None


class WeatherSnapshot(ResponseModel):
    field_id: UUID
    at: datetime
    temp_c: float | None
    wind_ms: float | None
    humidity: int | None
    rain_1h_mm: float | None = Field(serialization_alias="rain1hMm")
    condition: WeatherCondition | None
    is_day: bool
    forecast: list[ForecastDay] = Field(description="Seven days from today.")


class SprayingRead(ResponseModel):
    status: SprayingStatus
    reasons: list[SprayingReason]
    is_rain_expected: bool | None


class TractorRead(ResponseModel):
    status: TractorStatus
    reason: TractorReason
    past_rain_mm: float | None


class AdvisoryHour(ResponseModel):
    at: datetime
    temp_c: float | None
    wind_ms: float | None
    humidity: int | None
    rain_mm: float | None = Field(description="During the hour that starts at `at`.")
    condition: WeatherCondition | None
    is_day: bool
    spraying: SprayingRead
    tractor: TractorRead


class StormRead(ResponseModel):
    starts_at: datetime
    ends_at: datetime
    has_thunder: bool
    peak_wind_ms: float | None


class FrostRead(ResponseModel):
    starts_at: datetime
    ends_at: datetime
    coldest_at: datetime
    min_temp_c: float
    severity: FrostSeverity


class IrrigationStatus(StrEnum):
    AVAILABLE = auto()
    NOT_IRRIGATED = auto()
    UNKNOWN_CROP = auto()
    OUT_OF_SEASON = auto()
    NO_DATA = auto()


class WaterBalanceRead(ResponseModel):
    irrigation_mm: float
    crop_need_mm: float
    rain_mm: float
    daily_et0_mm: float
    crop_coefficient: float


class IrrigationRead(ResponseModel):
    status: IrrigationStatus
    balance: WaterBalanceRead | None = None


class InfectionWeatherRead(ResponseModel):
    wet_hour_count: int
    mean_temp_c: float
    rain_mm: float
    required_wet_hours: float | None
    infection_value: int | None


class DiseaseRisk(ResponseModel):
    field_id: UUID
    date: date
    disease: Disease
    level: RiskLevel | None = Field(description="Null when the weather is incomplete.")
    cause: InfectionWeatherRead | None


class CanopyRead(ResponseModel):
    date: date
    health_index: float


class Advisory(ResponseModel):
    """Without a forecast, and from `expiresAt` on, it holds nothing that depends on weather."""

    computed_at: datetime
    weather_updated_at: datetime | None = Field(description="Null until the first forecast.")
    expires_at: datetime | None
    crop_stage: CropStage
    canopy: CanopyRead | None
    disease_model_status: DiseaseModelStatus
    irrigation: IrrigationRead
    weather: WeatherSnapshot | None = None
    hours: list[AdvisoryHour] = Field(default=[], description="48 hours from the current hour.")
    storm: StormRead | None = None
    frost: FrostRead | None = None
    disease_risks: list[DiseaseRisk] = Field(default=[], description="Five days from today.")
