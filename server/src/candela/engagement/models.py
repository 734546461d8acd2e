from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from candela.database import Base

# Three missed heartbeats.
LIVE_TIMEOUT = timedelta(seconds=15)


class Visit(Base):
    """One sitting of one client with a link. Events update it in place and are not stored."""

    __tablename__ = "visits"
    __table_args__ = (
        UniqueConstraint("link_id", "visit_key"),
        CheckConstraint("device IN ('phone', 'tablet', 'computer')", name="device"),
        CheckConstraint("seconds >= 0", name="seconds"),
        Index(None, "quotation_id", "opened_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    link_id: Mapped[UUID] = mapped_column(ForeignKey("share_links.id", ondelete="CASCADE"))
    # A copy of the link's, because a quotation's engagement spans its revoked links too.
    quotation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("quotations.id", ondelete="CASCADE")
    )
    # The page's random `visitId` and `viewerId`.
    visit_key: Mapped[str | None]
    viewer_key: Mapped[str | None]
    device: Mapped[str | None]
    opened_at: Mapped[datetime] = mapped_column(index=True)
    last_event_at: Mapped[datetime]
    is_closed: Mapped[bool] = mapped_column(default=False)
    seconds: Mapped[int] = mapped_column(default=0)

    def is_live_at(self, now: datetime) -> bool:
        return not self.is_closed and now - self.last_event_at < LIVE_TIMEOUT


class ItemView(Base):
    """An item that was on screen during a visit."""

    __tablename__ = "item_views"
    __table_args__ = (CheckConstraint("seconds >= 0", name="seconds"),)

    visit_id: Mapped[UUID] = mapped_column(
        ForeignKey("visits.id", ondelete="CASCADE"), primary_key=True
    )
    # The quotation item's id, or the product's on a look-book. It has no foreign key, and `name`
    # is a snapshot, so that the time remains after the member removes the item.
    item_id: Mapped[UUID] = mapped_column(primary_key=True)
    product_id: Mapped[UUID | None]
    name: Mapped[str]
    seconds: Mapped[int]


class ResponseRecord(Base):
    """Every response that a client gave. The quotation itself holds only the latest."""

    __tablename__ = "response_records"
    __table_args__ = (CheckConstraint("kind IN ('accepted', 'changesRequested')", name="kind"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    quotation_id: Mapped[UUID] = mapped_column(
        ForeignKey("quotations.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[str]
    note: Mapped[str]
    version: Mapped[int]
    grand_total: Mapped[Decimal]
    at: Mapped[datetime]
