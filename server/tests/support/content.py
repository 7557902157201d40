from openpyxl import Workbook
from typer.testing import CliRunner

from cemre.cli import cli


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
