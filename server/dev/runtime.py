"""The development runtime: a fake for each provider whose address is unset."""

import os
from dataclasses import replace
from pathlib import Path

from pydantic import SecretStr

from cemre.providers.imagery import ImagerySettings, StacImageryProvider
from cemre.providers.mail import MailSettings, SmtpMailProvider
from cemre.providers.radar import RadarSettings, RainViewerRadarProvider
from cemre.providers.sms import KannelSmsProvider, SmsSettings
from cemre.providers.weather import OpenMeteoWeatherProvider, WeatherSettings
from cemre.runtime import Providers, Runtime, create_runtime
from dev.providers.imagery import FakeImageryProvider
from dev.providers.mail import FakeMailProvider
from dev.providers.radar import FakeRadarProvider
from dev.providers.sms import FakeSmsProvider
from dev.providers.weather import FakeWeatherProvider
from dev.settings import DevSettings, build_settings

# Fixed, so that logins survive a restart, and too short for production to accept.
FIXED_SECRETS = {
    "session_secret": SecretStr("development"),
    "national_id_keys": {1: SecretStr("development")},
}


def create_fake_providers(data_directory: Path) -> Providers:
    return Providers(
        sms=FakeSmsProvider(),
        mail=FakeMailProvider(),
        imagery=FakeImageryProvider(data_directory / "scenes"),
        weather=FakeWeatherProvider(),
        radar=FakeRadarProvider(),
    )


def create_dev_runtime(dev_settings: DevSettings) -> Runtime:
    providers = create_fake_providers(dev_settings.data_directory)
    if os.getenv("SMS_GATEWAY_URL"):
        providers = replace(providers, sms=KannelSmsProvider(SmsSettings()))
    if os.getenv("SMTP_HOST"):
        providers = replace(providers, mail=SmtpMailProvider(MailSettings()))
    if os.getenv("IMAGERY_STAC_URL"):
        providers = replace(providers, imagery=StacImageryProvider(ImagerySettings()))
    if os.getenv("WEATHER_API_URL"):
        providers = replace(providers, weather=OpenMeteoWeatherProvider(WeatherSettings()))
    if os.getenv("RADAR_API_URL"):
        providers = replace(providers, radar=RainViewerRadarProvider(RadarSettings()))
    return create_runtime(build_settings(dev_settings).model_copy(update=FIXED_SECRETS), providers)
