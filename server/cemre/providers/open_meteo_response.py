"""Conversion of an Open-Meteo response to forecasts, by the units that the response declares."""

from collections.abc import Mapping
from datetime import UTC, datetime, timedelta, timezone

from pydantic import BaseModel, ConfigDict, Field, FiniteFloat, TypeAdapter, ValidationError

from cemre.agronomy.forecast import HOUR, DayWeather, Forecast, HourWeather, WeatherCondition
from cemre.core.errors import ProviderError

# The supported units of a variable, each with its factor to the unit that the models use.
UnitFactors = Mapping[str, float]
# The known values of one time step, by variable name.
Values = dict[str, float]

TEMPERATURE_UNITS: UnitFactors = {"°C": 1}
DEPTH_UNITS: UnitFactors = {"mm": 1}
SPEED_UNITS: UnitFactors = {"m/s": 1, "km/h": 1 / 3.6}
CODE_UNITS: UnitFactors = {"wmo code": 1}

CURRENT_VARIABLES: dict[str, UnitFactors] = {
    "temperature_2m": TEMPERATURE_UNITS,
    "relative_humidity_2m": {"%": 1},
    "wind_speed_10m": SPEED_UNITS,
    "weather_code": CODE_UNITS,
    "is_day": {"": 1},
}
HOURLY_VARIABLES = {
    **CURRENT_VARIABLES,
    "precipitation": DEPTH_UNITS,
    "wind_gusts_10m": SPEED_UNITS,
}
DAILY_VARIABLES = {
    "weather_code": CODE_UNITS,
    "temperature_2m_min": TEMPERATURE_UNITS,
    "temperature_2m_max": TEMPERATURE_UNITS,
    "precipitation_sum": DEPTH_UNITS,
    "et0_fao_evapotranspiration": DEPTH_UNITS,
}

WMO_CODES = {
    WeatherCondition.CLEAR: (0, 1),
    WeatherCondition.PARTLY_CLOUDY: (2,),
    WeatherCondition.CLOUDY: (3,),
    WeatherCondition.FOG: (45, 48),
    WeatherCondition.DRIZZLE: (51, 53, 55),
    WeatherCondition.RAIN: (61, 63, 80, 81),
    WeatherCondition.HEAVY_RAIN: (65, 82),
    WeatherCondition.FREEZING_RAIN: (56, 57, 66, 67),
    WeatherCondition.SNOW: (71, 73, 75, 77, 85, 86),
    WeatherCondition.THUNDERSTORM: (95, 96, 97, 99),
}


class CurrentSection(BaseModel):
    model_config = ConfigDict(extra="allow")

    time: datetime


class SeriesSection(BaseModel):
    """Each extra field is a variable, with one value for each of `time`."""

    model_config = ConfigDict(extra="allow")

    time: list[datetime] = []


class LocationResponse(BaseModel):
    utc_offset_seconds: int = Field(gt=-86_400, lt=86_400)
    current: CurrentSection | None = None
    current_units: dict[str, str] = {}
    hourly: SeriesSection = SeriesSection()
    hourly_units: dict[str, str] = {}
    daily: SeriesSection = SeriesSection()
    daily_units: dict[str, str] = {}


RESPONSE_ADAPTER = TypeAdapter[list[LocationResponse] | LocationResponse](
    list[LocationResponse] | LocationResponse
)
COLUMN_ADAPTER = TypeAdapter(list[FiniteFloat | None])


def read_series(
    section: SeriesSection, units: dict[str, str], variables: dict[str, UnitFactors], zone: timezone
) -> dict[datetime, Values]:
    """Return the converted values by UTC time. Nulls and absent variables are left out."""
    # An ISO time is local and has no offset; a Unix time is parsed as UTC.
    times = [time.replace(tzinfo=time.tzinfo or zone).astimezone(UTC) for time in section.time]
    series: dict[datetime, Values] = {time: {} for time in times}
    for name, factors in variables.items():
        column = COLUMN_ADAPTER.validate_python(getattr(section, name, [None] * len(times)))
        if len(column) != len(times):
            raise ProviderError(f"Open-Meteo {name}: length={len(column)}, expected {len(times)}")
        unit = units.get(name, "")
        for time, value in zip(times, column, strict=True):
            if value is None:
                continue
            if unit not in factors:
                raise ProviderError(f"Open-Meteo {name}: unit={unit!r}, expected {list(factors)}")
            series[time][name] = round(value * factors[unit], 2)
    return series


def read_condition(values: Values) -> WeatherCondition | None:
    code = values.get("weather_code")
    return next((condition for condition, codes in WMO_CODES.items() if code in codes), None)


def build_hour(at: datetime, values: Values, next_values: Values) -> HourWeather:
    humidity = values.get("relative_humidity_2m")
    return HourWeather(
        at=at,
        temp_c=values.get("temperature_2m"),
        humidity=None if humidity is None else round(humidity),
        wind_ms=values.get("wind_speed_10m"),
        # Open-Meteo stamps precipitation and gusts with the end of their hour.
        gust_ms=next_values.get("wind_gusts_10m"),
        rain_mm=next_values.get("precipitation"),
        condition=read_condition(values),
        is_day=values.get("is_day") != 0,
    )


def build_day(local_midnight: datetime, values: Values) -> DayWeather:
    return DayWeather(
        date=local_midnight.date(),
        condition=read_condition(values),
        min_temp_c=values.get("temperature_2m_min"),
        max_temp_c=values.get("temperature_2m_max"),
        rain_mm=values.get("precipitation_sum"),
        et0_mm=values.get("et0_fao_evapotranspiration"),
    )


def read_current(response: LocationResponse, zone: timezone) -> HourWeather | None:
    if response.current is None:
        return None
    section = SeriesSection.model_validate({name: [value] for name, value in response.current})
    [(at, values)] = read_series(section, response.current_units, CURRENT_VARIABLES, zone).items()
    return build_hour(at, values, next_values={})


def build_forecast(response: LocationResponse, fetched_at: datetime) -> Forecast:
    zone = timezone(timedelta(seconds=response.utc_offset_seconds))
    hourly = read_series(response.hourly, response.hourly_units, HOURLY_VARIABLES, zone)
    daily = read_series(response.daily, response.daily_units, DAILY_VARIABLES, zone)
    return Forecast(
        fetched_at=fetched_at,
        hours=[build_hour(at, values, hourly.get(at + HOUR, {})) for at, values in hourly.items()],
        days=[build_day(at.astimezone(zone), values) for at, values in daily.items()],
        current=read_current(response, zone),
    )


def parse_forecasts(content: bytes, *, fetched_at: datetime) -> list[Forecast]:
    try:
        body = RESPONSE_ADAPTER.validate_json(content)
        responses = body if isinstance(body, list) else [body]
        return [build_forecast(response, fetched_at) for response in responses]
    except ValidationError as error:
        error_types = sorted({detail["type"] for detail in error.errors()})
        raise ProviderError(f"Open-Meteo response is malformed: {error_types}") from None
