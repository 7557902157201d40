from typing import Protocol

from cemre.settings import EnvironmentSettings


class RadarProvider(Protocol): ...


class RadarSettings(EnvironmentSettings): ...


class RainViewerRadarProvider:
    def __init__(self, settings: RadarSettings) -> None:
        self._settings = settings
