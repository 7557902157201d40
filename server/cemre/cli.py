"""The `cemre` command.

The API and the worker take seconds to import, so only the commands that use them import them.
"""

import json
from pathlib import Path

import typer

from cemre.markets.cli import cli as markets_cli
from cemre.merchants.cli import cli as merchants_cli
from cemre.operator.cli import cli as operator_cli
from cemre.settings import DatabaseSettings

SHUTDOWN_TIMEOUT_SECONDS = 20

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(markets_cli)
cli.add_typer(merchants_cli)
cli.add_typer(operator_cli)


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the latest schema."""
    from cemre.migrations.runner import upgrade_database

    upgrade_database(DatabaseSettings().database_url)


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, processes: int = 1) -> None:
    """Serve the HTTP API."""
    import uvicorn

    uvicorn.run(
        "cemre.production:create_production_api",
        factory=True,
        host=host,
        port=port,
        workers=processes,
        # At INFO, uvicorn logs URLs and client addresses.
        log_level="warning",
        log_config=None,
        access_log=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


@cli.command("worker")
def run_worker(concurrency: int = 2) -> None:
    """Run background tasks."""
    from cemre.production import create_production_worker

    create_production_worker().start(["--quiet", "worker", f"--concurrency={concurrency}"])


@cli.command("scheduler")
def run_scheduler() -> None:
    """Enqueue periodic tasks. Run one per deployment."""
    from cemre.production import create_production_worker

    create_production_worker().start(["--quiet", "beat"])


@cli.command("export-openapi")
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document."""
    from cemre.api import define_api

    document = json.dumps(define_api().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(f"{document}\n", encoding="utf-8")
