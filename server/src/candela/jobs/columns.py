"""For migrations only. Released revisions depend on it, so it must never change."""

from typing import Any

from sqlalchemy import Column, DateTime, Double, Integer, Text, Uuid


def create_job_columns() -> list[Column[Any]]:
    """Return the columns of `JobMixin`, for `op.create_table`."""
    return [
        Column("id", Uuid, primary_key=True),
        Column("job_state", Text, nullable=False),
        Column("attempt_count", Integer, nullable=False),
        Column("progress", Double, nullable=False),
        Column("error", Text),
        Column("created_at", DateTime(timezone=True), nullable=False),
        Column("heartbeat_at", DateTime(timezone=True), nullable=False),
    ]
