"""Forecasts from an Open-Meteo server."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Protocol

import httpx
from pydantic import PositiveFloat

from cemre.agronomy.forecast import Forecast
from cemre.core.clock import ISTANBUL, get_current_time
from cemre.core.errors import ProviderError
from cemre.core.schemas import Coordinate
from cemre.providers.open_meteo_response import (
    CURRENT_VARIABLES,
    DAILY_VARIABLES,
    HOURLY_VARIABLES,
    parse_forecasts,
)
from cemre.settings import EnvironmentSettings, ProviderUrl

PAST_DAY_COUNT = 2
# Irrigation needs seven days, also when the forecast is read after midnight.
FORECAST_DAY_COUNT = 8
MAX_RETRY_AFTER_SECONDS = 24 * 60 * 60


class WeatherProvider(Protocol):
    def fetch_forecasts(self, locations: Sequence[Coordinate]) -> list[Forecast]:
        """Return one forecast for each of `locations`, in order, or raise `ProviderError`."""


class WeatherSettings(EnvironmentSettings):
    weather_api_url: ProviderUrl
    weather_timeout_seconds: PositiveFloat = 30


def parse_retry_time(response: httpx.Response) -> datetime | None:
    seconds = response.headers.get("Retry-After", "")
    if not seconds.isdecimal():
        return None
    return get_current_time() + timedelta(seconds=min(int(seconds), MAX_RETRY_AFTER_SECONDS))


class OpenMeteoWeatherProvider:
    def __init__(self, settings: WeatherSettings) -> None:
        self._client = httpx.Client(
            base_url=settings.weather_api_url, timeout=settings.weather_timeout_seconds
        )

    def fetch_forecasts(self, locations: Sequence[Coordinate]) -> list[Forecast]:
        parameters: dict[str, str | int] = {
            "latitude": ",".join(str(location.lat) for location in locations),
            "longitude": ",".join(str(location.lng) for location in locations),
            "timezone": ISTANBUL.key,
            "timeformat": "unixtime",
            "wind_speed_unit": "ms",
            "past_days": PAST_DAY_COUNT,
            "forecast_days": FORECAST_DAY_COUNT,
            "current": ",".join(CURRENT_VARIABLES),
            "hourly": ",".join(HOURLY_VARIABLES),
            "daily": ",".join(DAILY_VARIABLES),
        }
        try:
            response = self._client.get("/v1/forecast", params=parameters)
        except httpx.HTTPError as error:
            # `from None`: the httpx error holds the URL, with the coordinates.
            raise ProviderError(f"Open-Meteo request failed: {type(error).__name__}") from None
        if response.status_code != httpx.codes.OK:
            raise ProviderError(
                f"Open-Meteo status={response.status_code}, expected 200",
                retry_at=parse_retry_time(response),
            )
        forecasts = parse_forecasts(response.content, fetched_at=get_current_time())
        if len(forecasts) != len(locations):
            raise ProviderError(
                f"Open-Meteo location_count={len(forecasts)}, expected {len(locations)}"
            )
        return forecasts
