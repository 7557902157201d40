"""The resources that an entry point builds once and hands to the API and the worker."""

from dataclasses import dataclass

from sqlalchemy import Engine

from cemre.core.database import create_database_engine
from cemre.core.logging import configure_logging
from cemre.core.storage import FileStorage
from cemre.core.tasks import TaskQueue
from cemre.providers.imagery import ImageryProvider
from cemre.providers.mail import MailProvider
from cemre.providers.radar import RadarProvider
from cemre.providers.sms import SmsProvider
from cemre.providers.weather import WeatherProvider
from cemre.settings import Settings


@dataclass(frozen=True)
class Providers:
    sms: SmsProvider
    mail: MailProvider
    imagery: ImageryProvider
    weather: WeatherProvider
    radar: RadarProvider


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    providers: Providers
    engine: Engine
    storage: FileStorage
    task_queue: TaskQueue


def create_runtime(settings: Settings, providers: Providers) -> Runtime:
    configure_logging()
    return Runtime(
        settings=settings,
        providers=providers,
        engine=create_database_engine(settings),
        storage=FileStorage(settings.storage_url),
        task_queue=TaskQueue(settings.celery_broker_url),
    )
