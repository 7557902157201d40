"""Store each drawdown's reference"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.add_column("drawdowns", sa.Column("reference", sa.Text()))
    # Customers and the bank hold the references that revision 0002 derived from these columns.
    op.execute("""
        UPDATE drawdowns SET reference = concat(
            to_char(created_at AT TIME ZONE 'Europe/Istanbul', '"CMR-"YYMMDD-'),
            lpad(sequence_number::text, greatest(4, length(sequence_number::text)), '0')
        )
    """)
    op.alter_column("drawdowns", "reference", nullable=False)
    op.create_unique_constraint(op.f("uq_drawdowns_reference"), "drawdowns", ["reference"])


def downgrade() -> None:
    op.drop_column("drawdowns", "reference")
