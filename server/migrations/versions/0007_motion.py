"""Create the Motion jobs and the price-list uploads"""

import sqlalchemy as sa
from alembic import op

from candela.jobs.columns import create_job_columns

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "motion_jobs",
        *create_job_columns(),
        sa.Column("owner_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("off_image_url", sa.Text(), nullable=False),
        sa.Column("on_image_url", sa.Text(), nullable=False),
        sa.Column("thumbnail_url", sa.Text(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("video_url", sa.Text()),
        sa.Column("width", sa.Integer()),
        sa.Column("height", sa.Integer()),
        sa.CheckConstraint("duration_sec BETWEEN 3 AND 8", name="duration_sec"),
    )
    op.create_index("ix_motion_jobs_owner_id_created_at", "motion_jobs", ["owner_id", "created_at"])
    op.create_table(
        "price_list_uploads",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("owner_id", sa.Uuid(), sa.ForeignKey("users.id"), nullable=False),
        sa.Column("sheets", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("price_list_uploads")
    op.drop_table("motion_jobs")
