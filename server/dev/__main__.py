"""The development entry point: prepares the database, then runs API, worker and scheduler."""

import os
import shutil
import signal
import subprocess
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager, suppress

import typer
import uvicorn

from cemre.api import create_api
from cemre.migrations.runner import upgrade_database
from cemre.runtime import Runtime
from dev.databases import create_missing_database, create_temporary_database
from dev.loan_router import router as dev_loan_router
from dev.logging import hide_successful_requests
from dev.operator_key import DEV_OPERATOR_KEY, install_dev_operator_key
from dev.router import router as dev_router
from dev.runtime import create_dev_runtime
from dev.seed.database import seed_empty_database
from dev.seed.logins import TEST_LOGINS
from dev.settings import DevSettings


def create_broker_tables(runtime: Runtime) -> None:
    """Create them before the worker starts: concurrent first use races on CREATE TABLE."""
    with runtime.task_queue.celery.connection_for_write() as connection:
        connection.SimpleQueue("celery").close()


@contextmanager
def start_worker(database_url: str, *, loan_officer: bool) -> Iterator[None]:
    option = "--loan-officer" if loan_officer else "--no-loan-officer"
    environment = {**os.environ, "DATABASE_URL": database_url}
    with subprocess.Popen([sys.executable, "-m", "dev.worker", option], env=environment) as worker:
        try:
            yield
        finally:
            # Tasks are idempotent, so there is no need to wait for them.
            worker.kill()


def print_addresses(dev_settings: DevSettings) -> None:
    typer.echo(f"API      http://{dev_settings.dev_api_host}:{dev_settings.dev_api_port}")
    typer.echo(f"Preview  http://localhost:{dev_settings.dev_preview_port}")
    for scenario, login in TEST_LOGINS.items():
        typer.echo(f"Login    {login.national_id} / {login.password} ({scenario} farm)")
    typer.echo(f"Operator X-Api-Key: {DEV_OPERATOR_KEY}")


def run_dev_server(temporary: bool = False, seed: bool = True, loan_officer: bool = True) -> None:
    """Run the server. --temporary uses a new database and drops it on exit."""
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    dev_settings = DevSettings()
    with suppress(KeyboardInterrupt), ExitStack() as resources:
        if temporary:
            temporary_database = create_temporary_database(dev_settings.database_url)
            dev_settings.database_url = resources.enter_context(temporary_database)
            resources.callback(shutil.rmtree, dev_settings.data_directory, ignore_errors=True)
        dev_settings.data_directory.mkdir(parents=True, exist_ok=True)
        create_missing_database(dev_settings.database_url)
        upgrade_database(dev_settings.database_url)
        runtime = create_dev_runtime(dev_settings)
        hide_successful_requests()
        create_broker_tables(runtime)
        resources.enter_context(start_worker(dev_settings.database_url, loan_officer=loan_officer))
        install_dev_operator_key(runtime)
        if seed:
            seed_empty_database(runtime)
            print_addresses(dev_settings)
        api = create_api(runtime)
        api.include_router(dev_router)
        api.include_router(dev_loan_router)
        uvicorn.run(
            api,
            host=dev_settings.dev_api_host,
            port=dev_settings.dev_api_port,
            log_level="warning",
            timeout_graceful_shutdown=1,
        )


if __name__ == "__main__":
    typer.run(run_dev_server)
