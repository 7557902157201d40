from typing import Protocol

from cemre.settings import EnvironmentSettings


class ImageryProvider(Protocol): ...


class ImagerySettings(EnvironmentSettings): ...


class StacImageryProvider:
    def __init__(self, settings: ImagerySettings) -> None:
        self._settings = settings
