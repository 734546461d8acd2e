from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from candela.database import Base
from candela.jobs.models import JobMixin


class MotionJob(JobMixin, Base):
    __tablename__ = "motion_jobs"
    __table_args__ = (
        Index(None, "owner_id", "created_at"),
        CheckConstraint("duration_sec BETWEEN 3 AND 8", name="duration_sec"),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    off_image_url: Mapped[str]
    on_image_url: Mapped[str]
    thumbnail_url: Mapped[str]
    duration_sec: Mapped[int]
    video_url: Mapped[str | None]
    # The video's size in pixels, once it is rendered.
    width: Mapped[int | None]
    height: Mapped[int | None]

    @property
    def status(self) -> str:
        return "rendering" if self.job_state == "running" else self.job_state
