from typing import Protocol

from cemre.settings import EnvironmentSettings


class MailProvider(Protocol): ...


class MailSettings(EnvironmentSettings): ...


class SmtpMailProvider:
    def __init__(self, settings: MailSettings) -> None:
        self._settings = settings
