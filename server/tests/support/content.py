import json
from contextlib import contextmanager

import psycopg
from openpyxl import Workbook
from typer.testing import CliRunner

from cemre.cli import cli
from cemre.core.events import EVENT_CHANNEL


def run_command(runtime, *arguments):
    environment = {"DATABASE_URL": runtime.settings.database_url}
    return CliRunner().invoke(
        cli, list(map(str, arguments)), env=environment, catch_exceptions=False
    )


def write_workbook(path, **sheets):
    workbook = Workbook(write_only=True)
    for title, rows in sheets.items():
        worksheet = workbook.create_sheet(title)
        for row in rows:
            worksheet.append(row)
    workbook.save(path)
    return path


@contextmanager
def record_event_topics(runtime):
    """Yield a list that holds, on exit, the topics of the events committed in the block."""
    topics = []
    with psycopg.connect(runtime.settings.database_url, autocommit=True) as connection:
        connection.execute(f"LISTEN {EVENT_CHANNEL}; LISTEN recording_end")
        yield topics
        # Notifications arrive in commit order, so this one follows all events of the block.
        connection.execute("NOTIFY recording_end")
        for notification in connection.notifies():
            if notification.channel != EVENT_CHANNEL:
                break
            topics.append(json.loads(notification.payload)["topic"])
