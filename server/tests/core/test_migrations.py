import io

from alembic import command

from cemre.migrations.runner import build_alembic_config
from dev.databases import create_temporary_database
from dev.settings import DevSettings


def test_migrations_reverse_and_match_the_models():
    with create_temporary_database(DevSettings().database_url) as database_url:
        config = build_alembic_config(database_url)
        config.stdout = output = io.StringIO()
        command.upgrade(config, "head")
        command.downgrade(config, "base")
        command.upgrade(config, "head")

        command.check(config)

    assert "No new upgrade operations detected" in output.getvalue()
