"""The production runtime. It fails on a missing or unsafe setting."""

import gc

from celery import Celery
from fastapi import FastAPI

from cemre.api import create_api
from cemre.providers.imagery import ImagerySettings, StacImageryProvider
from cemre.providers.mail import MailSettings, SmtpMailProvider
from cemre.providers.radar import RadarSettings, RainViewerRadarProvider
from cemre.providers.sms import KannelSmsProvider, SmsSettings
from cemre.providers.weather import OpenMeteoWeatherProvider, WeatherSettings
from cemre.runtime import Providers, Runtime, create_runtime
from cemre.settings import Settings
from cemre.worker import create_worker

GC_ALLOCATION_THRESHOLD = 50_000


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
    api = create_api(create_production_runtime())
    # Startup objects are never garbage, and reference counting frees most of a request's.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return api


def create_production_worker() -> Celery:
    return create_worker(create_production_runtime())
