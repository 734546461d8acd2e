"""Create the table of stored product rankings"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "stored_rankings",
        sa.Column("period", sa.Text(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("value", sa.BigInteger(), nullable=False),
        sa.Column("calculated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("kind IN ('quoted', 'viewed')", name=op.f("ck_stored_rankings_kind")),
        sa.PrimaryKeyConstraint("period", "kind", "product_id", name=op.f("pk_stored_rankings")),
    )


def downgrade() -> None:
    op.drop_table("stored_rankings")
