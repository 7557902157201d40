from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from cemre.core.database import build_driver_url
from cemre.core.models import Base
from cemre.settings import DatabaseSettings

BROKER_TABLE_PREFIXES = ("kombu_", "celery_")

# The routes and tasks import every model, which completes `Base.metadata`.
import_module("cemre.routers")
import_module("cemre.worker")


def is_application_object(name: str | None, object_type: str, _parents: object) -> bool:
    return not (object_type == "table" and str(name).startswith(BROKER_TABLE_PREFIXES))


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=is_application_object
    )
    with context.begin_transaction():
        context.run_migrations()
