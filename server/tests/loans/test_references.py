import re

import pytest
from alembic import command
from sqlalchemy import update

from cemre.core.database import open_transaction
from cemre.loans.models import Drawdown
from cemre.migrations.runner import build_alembic_config


def test_reference_has_no_character_that_is_mistaken_for_another(borrower):
    reference = borrower.draw_amount("1000")["reference"]

    assert re.fullmatch("CMR-[2-9A-HJKMNP-TV-Z]{10}", reference)


def test_consecutive_references_do_not_count_up(borrower):
    references = [borrower.draw_amount("1000")["reference"] for _ in range(2)]

    assert references[0][:-2] != references[1][:-2]


@pytest.mark.parametrize(
    ("sequence_number", "expected_reference"),
    [(7, "CMR-270513-0007"), (123_456, "CMR-270513-123456")],
)
def test_migration_keeps_a_derived_reference(
    runtime, borrower, sequence_number, expected_reference
):
    drawdown_id = borrower.draw_amount("1000")["id"]
    with open_transaction(runtime.engine) as database:
        database.execute(update(Drawdown).values(sequence_number=sequence_number))
    config = build_alembic_config(runtime.settings.database_url)

    command.downgrade(config, "0002")
    command.upgrade(config, "head")

    response = borrower.client.get(f"/drawdowns/{drawdown_id}")
    assert response.json()["reference"] == expected_reference
