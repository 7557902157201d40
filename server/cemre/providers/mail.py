"""Mail to the contact centre over SMTP."""

import asyncio
from typing import Literal, Protocol, Self

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import EmailStr, SecretStr, model_validator

from cemre.core.errors import ProviderError
from cemre.settings import LOOPBACK_HOSTS, EnvironmentSettings

TIMEOUT_SECONDS = 15


class MailProvider(Protocol):
    def send_mail(self, *, subject: str, text: str) -> None:
        """Send plain `text` to the contact centre, or raise `ProviderError`."""


class MailSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: EmailStr
    # The contact centre's address.
    smtp_recipient: EmailStr

    @model_validator(mode="after")
    def reject_remote_cleartext(self) -> Self:
        if self.smtp_security == "none" and self.smtp_host not in LOOPBACK_HOSTS:
            raise ValueError("SMTP_SECURITY=none requires a loopback SMTP_HOST")
        return self


class SmtpMailProvider:
    def __init__(self, settings: MailSettings) -> None:
        self._recipient = settings.smtp_recipient
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_STARTTLS=settings.smtp_security == "starttls",
                MAIL_SSL_TLS=settings.smtp_security == "tls",
                VALIDATE_CERTS=True,
                USE_CREDENTIALS=bool(settings.smtp_username),
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                MAIL_FROM=settings.smtp_sender,
                MAIL_FROM_NAME="Cemre",
                TIMEOUT=TIMEOUT_SECONDS,
            )
        )

    def send_mail(self, *, subject: str, text: str) -> None:
        message = MessageSchema(
            recipients=[self._recipient], subject=subject, body=text, subtype=MessageType.plain
        )
        try:
            asyncio.run(self._client.send_message(message))
        except (ConnectionErrors, SMTPException) as error:
            raise ProviderError(f"SMTP delivery failed: {type(error).__name__}") from error
