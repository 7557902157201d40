"""Commands that manage operator API keys. They need only DATABASE_URL."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated
from uuid import UUID

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from cemre.audit.models import AuditEvent
from cemre.core.database import create_database_engine, open_transaction
from cemre.core.errors import NotFoundError
from cemre.operator import keys
from cemre.operator.models import OperatorKey, OperatorScope
from cemre.settings import DatabaseSettings

cli = typer.Typer()


@contextmanager
def open_database() -> Iterator[Session]:
    try:
        engine = create_database_engine(DatabaseSettings())
    except ValidationError as error:
        violation = error.errors()[0]
        raise SystemExit(f"{str(violation['loc'][0]).upper()}: {violation['msg']}") from None
    try:
        with open_transaction(engine) as database:
            yield database
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise SystemExit(f"The database at DATABASE_URL is unavailable: {reason}") from None
    finally:
        engine.dispose()


def format_key(operator_key: OperatorKey) -> str:
    columns = [
        str(operator_key.id),
        "active" if operator_key.revoked_at is None else "revoked",
        operator_key.created_at.isoformat(timespec="seconds"),
        ",".join(operator_key.scopes),
        operator_key.name,
    ]
    return "\t".join(columns)


@cli.command("create-operator-key")
def create_key(
    name: Annotated[str, typer.Argument(help="The system or team that holds the key.")],
    scopes: Annotated[list[OperatorScope], typer.Option("--scope", help="Repeat for each scope.")],
) -> None:
    """Create an operator API key and print it. It cannot be shown again."""
    if not name.strip() or not name.isprintable():
        raise typer.BadParameter("expected one line of printable text", param_hint="NAME")
    with open_database() as database:
        api_key = keys.create_operator_key(database, name=name, scopes=sorted(set(scopes)))
        database.add(AuditEvent(action="operator_key.created", subject=name))
    typer.echo(api_key)


@cli.command("list-operator-keys")
def list_keys() -> None:
    """Print the id, status, creation time, scopes and name of each operator API key."""
    with open_database() as database:
        for operator_key in keys.list_operator_keys(database):
            typer.echo(format_key(operator_key))


@cli.command("revoke-operator-key")
def revoke_key(
    key_id: Annotated[UUID, typer.Argument(help="An id from list-operator-keys.")],
) -> None:
    """Revoke an operator API key with immediate effect."""
    with open_database() as database:
        try:
            operator_key = keys.revoke_operator_key(database, key_id=key_id)
        except NotFoundError as error:
            raise typer.BadParameter(str(error)) from None
        database.add(AuditEvent(action="operator_key.revoked", subject=operator_key.name))
    typer.echo(format_key(operator_key))
