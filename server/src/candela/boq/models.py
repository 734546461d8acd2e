from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from candela.database import Base
from candela.jobs.models import JobMixin

BoqStatus = Literal["processing", "review", "imported", "failed"]


class BoqScan(JobMixin, Base):
    __tablename__ = "boq_scans"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The private storage key of each page image, in page order.
    page_keys: Mapped[list[str]]
    imported_at: Mapped[datetime | None]
    rows: Mapped[list["BoqRow"]] = relationship(
        order_by="BoqRow.position", cascade="all, delete-orphan"
    )

    @property
    def status(self) -> BoqStatus:
        if self.job_state == "done":
            return "imported" if self.imported_at else "review"
        return "failed" if self.job_state == "failed" else "processing"

    @property
    def page_urls(self) -> list[str]:
        return [f"/boq/{self.id}/pages/{index}" for index in range(len(self.page_keys))]


class BoqRow(Base):
    __tablename__ = "boq_rows"
    __table_args__ = (
        CheckConstraint("qty BETWEEN 1 AND 9999", name="qty"),
        CheckConstraint("confidence BETWEEN 0 AND 1", name="confidence"),
    )

    scan_id: Mapped[UUID] = mapped_column(
        ForeignKey("boq_scans.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    page_index: Mapped[int]
    raw_text: Mapped[str]
    summary: Mapped[str]
    qty: Mapped[int | None]
    matched_product_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("products.id", ondelete="SET NULL")
    )
    confidence: Mapped[float]
    is_product_doubtful: Mapped[bool]
    is_qty_doubtful: Mapped[bool]
