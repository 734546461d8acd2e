"""Add BOQ scans and their rows."""

import sqlalchemy as sa
from alembic import op

from candela.jobs.columns import create_job_columns

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "boq_scans",
        *create_job_columns(),
        sa.Column("owner_id", sa.Uuid, sa.ForeignKey("users.id"), nullable=False, index=True),
        sa.Column("page_keys", sa.ARRAY(sa.Text), nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True)),
    )
    op.create_table(
        "boq_rows",
        sa.Column(
            "scan_id", sa.Uuid, sa.ForeignKey("boq_scans.id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("position", sa.Integer, primary_key=True),
        sa.Column("page_index", sa.Integer, nullable=False),
        sa.Column("raw_text", sa.Text, nullable=False),
        sa.Column("summary", sa.Text, nullable=False),
        sa.Column("qty", sa.Integer),
        sa.Column("matched_product_id", sa.Uuid, sa.ForeignKey("products.id", ondelete="SET NULL")),
        sa.Column("confidence", sa.Double, nullable=False),
        sa.Column("is_product_doubtful", sa.Boolean, nullable=False),
        sa.Column("is_qty_doubtful", sa.Boolean, nullable=False),
        sa.CheckConstraint("qty BETWEEN 1 AND 9999", name="qty"),
        sa.CheckConstraint("confidence BETWEEN 0 AND 1", name="confidence"),
    )


def downgrade() -> None:
    op.drop_table("boq_rows")
    op.drop_table("boq_scans")
