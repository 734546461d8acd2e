from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from candela.database import Base
from candela.jobs.models import JobMixin

JobKind = Literal["update", "rebuild"]


class ScanGeneration(Base):
    """One fit of the projections. At most one is active, and at most one is being built."""

    __tablename__ = "scan_generations"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    model_version: Mapped[str]
    is_active: Mapped[bool] = mapped_column(unique=True)
    # A NumPy .npz archive.
    projections: Mapped[bytes] = mapped_column(deferred=True)
    # The size of the catalog at the fit, and the photos indexed since activation.
    fitted_photo_count: Mapped[int]
    added_photo_count: Mapped[int] = mapped_column(default=0)


class ScanEntry(Base):
    """The signature of one catalog photo. Its arrays are empty if the file is unreadable."""

    __tablename__ = "scan_entries"
    __table_args__ = (UniqueConstraint("generation_id", "product_id", "image_url"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    generation_id: Mapped[UUID] = mapped_column(ForeignKey(ScanGeneration.id, ondelete="CASCADE"))
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id", ondelete="CASCADE"))
    image_url: Mapped[str]
    is_readable: Mapped[bool]
    embedding: Mapped[bytes] = mapped_column(default=b"")
    cells: Mapped[bytes] = mapped_column(default=b"")
    cell_weights: Mapped[bytes] = mapped_column(default=b"")
    baseline: Mapped[float] = mapped_column(default=0)


class ScanJob(JobMixin, Base):
    """One step of an index update or rebuild. It enqueues the next step if work remains."""

    __tablename__ = "scan_jobs"
    __table_args__ = (CheckConstraint("kind IN ('update', 'rebuild')", name="kind"),)

    kind: Mapped[JobKind] = mapped_column(Text)
