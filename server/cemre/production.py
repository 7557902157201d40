"""The production runtime. It fails on a missing or unsafe setting."""

from fastapi import FastAPI

from cemre.api import create_api
from cemre.providers.imagery import ImagerySettings, StacImageryProvider
from cemre.providers.mail import MailSettings, SmtpMailProvider
from cemre.providers.radar import RadarSettings, RainViewerRadarProvider
from cemre.providers.sms import KannelSmsProvider, SmsSettings
from cemre.providers.weather import OpenMeteoWeatherProvider, WeatherSettings
from cemre.runtime import Providers, Runtime, create_runtime
from cemre.settings import Settings


def create_production_runtime() -> Runtime:
    settings = Settings()
    providers = Providers(
        sms=KannelSmsProvider(SmsSettings()),
        mail=SmtpMailProvider(MailSettings()),
        imagery=StacImageryProvider(ImagerySettings()),
        weather=OpenMeteoWeatherProvider(WeatherSettings()),
        radar=RainViewerRadarProvider(RadarSettings()),
    )
    return create_runtime(settings, providers)


def create_production_api() -> FastAPI:
    return create_api(create_production_runtime())
