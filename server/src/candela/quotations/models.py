from datetime import date, datetime
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from candela.clock import get_current_time
from candela.customers.models import Customer
from candela.database import Base
from candela.sync.models import DocumentMixin
from candela.team.models import User


class QuoteItem(Base):
    __tablename__ = "quote_items"
    __table_args__ = (
        CheckConstraint("qty BETWEEN 1 AND 9999", name="qty"),
        CheckConstraint("unit_price >= 0", name="unit_price"),
        CheckConstraint("discount_pct BETWEEN 0 AND 100", name="discount_pct"),
        CheckConstraint("gst_rate IN (0, 5, 12, 18, 28)", name="gst_rate"),
    )

    quotation_id: Mapped[UUID] = mapped_column(
        ForeignKey("quotations.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    position: Mapped[int]
    # No foreign key: after a restore, a phone may quote a product that the backup lacks.
    product_id: Mapped[UUID | None]
    name_snapshot: Mapped[str]
    model_no_snapshot: Mapped[str] = mapped_column(default="")
    qty: Mapped[int]
    unit_price: Mapped[Decimal]
    discount_pct: Mapped[Decimal] = mapped_column(default=0)
    gst_rate: Mapped[int] = mapped_column(default=18)
    line_total: Mapped[Decimal]
    room: Mapped[str | None]
    note: Mapped[str | None]
    brand: Mapped[str | None]
    hsn_code: Mapped[str | None]
    catalog_price: Mapped[Decimal | None]
    image_urls: Mapped[list[str]] = mapped_column(default=list)
    # A snapshot for display: [{"label": …, "value": …}].
    specs: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list)


class Quotation(DocumentMixin, Base):
    __tablename__ = "quotations"
    __table_args__ = (
        Index(None, "owner_id", "revision", "id"),
        CheckConstraint("state IN ('draft', 'sent', 'viewed', 'won', 'lost')", name="state"),
        CheckConstraint("NOT deleted OR state = 'draft'", name="only_drafts_are_deleted"),
        CheckConstraint("quote_discount_pct BETWEEN 0 AND 100", name="quote_discount_pct"),
        CheckConstraint("response_kind IN ('accepted', 'changesRequested')", name="response_kind"),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    number: Mapped[str] = mapped_column(unique=True)
    customer_id: Mapped[UUID | None] = mapped_column(ForeignKey("customers.id"), index=True)
    state: Mapped[str] = mapped_column(default="draft")
    state_changed_at: Mapped[datetime | None]
    quote_discount_pct: Mapped[Decimal] = mapped_column(default=0)
    terms: Mapped[str] = mapped_column(default="")
    valid_until: Mapped[date]
    subtotal: Mapped[Decimal] = mapped_column(default=0)
    discount_total: Mapped[Decimal] = mapped_column(default=0)
    tax_total: Mapped[Decimal] = mapped_column(default=0)
    grand_total: Mapped[Decimal] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    earlier_version_count: Mapped[int] = mapped_column(default=0)

    share_token: Mapped[str | None]
    sent_at: Mapped[datetime | None]
    first_opened_at: Mapped[datetime | None]
    last_opened_at: Mapped[datetime | None]
    open_count: Mapped[int] = mapped_column(default=0)
    response_kind: Mapped[str | None]
    response_note: Mapped[str | None]
    response_version: Mapped[int | None]
    response_grand_total: Mapped[Decimal | None]
    response_at: Mapped[datetime | None]

    owner: Mapped[User] = relationship()
    customer: Mapped[Customer | None] = relationship()
    items: Mapped[list[QuoteItem]] = relationship(
        order_by=QuoteItem.position, cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def response(self) -> dict[str, Any] | None:
        if self.response_kind is None:
            return None
        return {
            "kind": self.response_kind,
            "note": self.response_note or "",
            "version": self.response_version,
            "grand_total": self.response_grand_total,
            "at": self.response_at,
        }


IS_OPEN = Quotation.state.in_(["draft", "sent", "viewed"]) & ~Quotation.deleted


class QuotationVersion(Base):
    """Content that lost a conflict, or that a client could see before it was replaced."""

    __tablename__ = "quotation_versions"
    __table_args__ = (CheckConstraint("reason IN ('conflict', 'sharedEdit')", name="reason"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    quotation_id: Mapped[UUID] = mapped_column(
        ForeignKey("quotations.id", ondelete="CASCADE"), index=True
    )
    version: Mapped[int]
    reason: Mapped[str]
    # An immutable QuotationContent. Fields added to that schema need a default.
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)
    grand_total: Mapped[Decimal]
    updated_at: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
