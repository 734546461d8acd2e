"""Create the Scan index"""

import sqlalchemy as sa
from alembic import op

from candela.jobs.columns import create_job_columns

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "scan_generations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("model_version", sa.Text(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("projections", sa.LargeBinary(), nullable=False),
        sa.Column("fitted_photo_count", sa.Integer(), nullable=False),
        sa.Column("added_photo_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("is_active"),
    )
    op.create_table(
        "scan_jobs",
        sa.Column("kind", sa.Text(), nullable=False),
        *create_job_columns(),
        sa.CheckConstraint("kind IN ('update', 'rebuild')", name=op.f("ck_scan_jobs_kind")),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "scan_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("generation_id", sa.Uuid(), nullable=False),
        sa.Column("product_id", sa.Uuid(), nullable=False),
        sa.Column("image_url", sa.Text(), nullable=False),
        sa.Column("is_readable", sa.Boolean(), nullable=False),
        sa.Column("embedding", sa.LargeBinary(), nullable=False),
        sa.Column("cells", sa.LargeBinary(), nullable=False),
        sa.Column("cell_weights", sa.LargeBinary(), nullable=False),
        sa.Column("baseline", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(["generation_id"], ["scan_generations.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["product_id"], ["products.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("generation_id", "product_id", "image_url"),
    )


def downgrade() -> None:
    op.drop_table("scan_entries")
    op.drop_table("scan_jobs")
    op.drop_table("scan_generations")
