"""SMS delivery through a Kannel gateway."""

from typing import Protocol

import httpx
from pydantic import SecretStr

from cemre.core.errors import ProviderError
from cemre.settings import EnvironmentSettings, ProviderUrl

TIMEOUT_SECONDS = 8
UCS2_CODING = 2


class SmsProvider(Protocol):
    def send_sms(self, *, phone: str, text: str) -> None:
        """Send `text` to the E.164 number `phone`, or raise `ProviderError`."""


class SmsSettings(EnvironmentSettings):
    sms_gateway_url: ProviderUrl
    sms_username: str
    sms_password: SecretStr
    sms_sender: str


class KannelSmsProvider:
    def __init__(self, settings: SmsSettings) -> None:
        self._settings = settings
        self._client = httpx.Client(base_url=settings.sms_gateway_url, timeout=TIMEOUT_SECONDS)

    def send_sms(self, *, phone: str, text: str) -> None:
        parameters: dict[str, str | int] = {
            "username": self._settings.sms_username,
            "password": self._settings.sms_password.get_secret_value(),
            "from": self._settings.sms_sender,
            # Kannel reads a space as a separator between recipients.
            "to": phone.replace(" ", ""),
            "text": text,
            "coding": UCS2_CODING,
            "charset": "UTF-8",
        }
        try:
            response = self._client.get("/cgi-bin/sendsms", params=parameters)
        except httpx.HTTPError as error:
            # `from None`: the httpx error holds the URL, with the password and the code.
            raise ProviderError(f"Kannel request failed: {type(error).__name__}") from None
        if response.status_code != httpx.codes.ACCEPTED:
            raise ProviderError(f"Kannel status={response.status_code}, expected 202")
