from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from candela.clock import get_current_time


class JobMixin:
    """The columns of a background job. The row is the job; a Celery message only triggers it."""

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # One of queued, running, done and failed.
    job_state: Mapped[str] = mapped_column(default="queued")
    attempt_count: Mapped[int] = mapped_column(default=0)
    # From 0 to 1.
    progress: Mapped[float] = mapped_column(default=0)
    # Why the job failed, in words for the user.
    error: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # When the job was last triggered or, while it runs, when its worker was last alive.
    heartbeat_at: Mapped[datetime] = mapped_column(default=get_current_time)
