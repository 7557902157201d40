"""Environment settings. Each provider adapter declares its own beside its implementation."""

from typing import Annotated
from urllib.parse import urlsplit

from pydantic import AfterValidator, Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

LOOPBACK_HOSTS = frozenset({"localhost", "127.0.0.1", "::1"})
MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


def validate_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(
            f"expected at least {MIN_SECRET_LENGTH} random characters: run `openssl rand -hex 32`"
        )
    return secret


def validate_provider_url(url: str) -> str:
    parts = urlsplit(url)
    is_loopback_http = parts.scheme == "http" and parts.hostname in LOOPBACK_HOSTS
    if not is_loopback_http and not (parts.scheme == "https" and parts.hostname):
        raise ValueError("expected an https URL, or an http URL on loopback")
    return url.rstrip("/")


Secret = Annotated[SecretStr, AfterValidator(validate_secret)]
ProviderUrl = Annotated[str, AfterValidator(validate_provider_url)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://")
    database_pool_size: int = Field(default=10, ge=1)


class Settings(DatabaseSettings):
    session_secret: Secret
    # HMAC keys by version. The highest version writes; lower versions are only read.
    national_id_keys: dict[int, Secret] = Field(min_length=1)
    celery_broker_url: str
    storage_url: str
    contact_center_phone: str
    allowed_origins: list[str] = []
    sign_in_attempts_per_address_per_minute: int = Field(default=60, ge=1)
