import secrets
from pathlib import Path

from sqlalchemy import make_url

from cemre.core.database import build_driver_url
from cemre.settings import EnvironmentSettings, Settings

DATA_ROOT = Path(__file__).parent.parent / ".data"


class DevSettings(EnvironmentSettings):
    database_url: str = "postgresql:///cemre_dev"
    # 0.0.0.0 opens the API to a phone on the same network.
    dev_api_host: str = "127.0.0.1"
    dev_api_port: int = 8000
    dev_preview_port: int = 8082

    @property
    def data_directory(self) -> Path:
        return DATA_ROOT / str(make_url(self.database_url).database)


def build_settings(dev_settings: DevSettings) -> Settings:
    """Return settings with new random secrets."""
    driver_url = build_driver_url(dev_settings.database_url).render_as_string(hide_password=False)
    preview_port = dev_settings.dev_preview_port
    return Settings(
        database_url=dev_settings.database_url,
        session_secret=secrets.token_hex(32),
        national_id_keys={1: secrets.token_hex(32)},
        celery_broker_url=f"sqla+{driver_url}",
        storage_url=str(dev_settings.data_directory / "files"),
        contact_center_phone="0850 000 00 00",
        allowed_origins=[f"http://localhost:{preview_port}", f"http://127.0.0.1:{preview_port}"],
        sign_in_attempts_per_address_per_minute=1000,
    )
