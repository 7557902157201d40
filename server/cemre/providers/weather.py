from typing import Protocol

from cemre.settings import EnvironmentSettings


class WeatherProvider(Protocol): ...


class WeatherSettings(EnvironmentSettings): ...


class OpenMeteoWeatherProvider:
    def __init__(self, settings: WeatherSettings) -> None:
        self._settings = settings
