import uuid
from datetime import datetime
from typing import Literal

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from candela.catalog.models import Product
from candela.clock import get_current_time
from candela.database import Base
from candela.quotations.models import Quotation
from candela.team.models import User

LinkKind = Literal["quotation", "lookbook", "product"]


class ShareLink(Base):
    """A client's link. A revoked link keeps its row, because its visits refer to it."""

    __tablename__ = "share_links"
    __table_args__ = (
        CheckConstraint("kind IN ('quotation', 'lookbook', 'product')", name="kind"),
        CheckConstraint("(kind = 'quotation') = (quotation_id IS NOT NULL)", name="target"),
        Index(
            "uq_share_links_active_quotation_id",
            "quotation_id",
            unique=True,
            postgresql_where=text("revoked_at IS NULL"),
        ),
    )

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    token: Mapped[str] = mapped_column(unique=True)
    kind: Mapped[LinkKind] = mapped_column(Text)
    # The member who created the link. A transferred quotation has a different owner.
    owner_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("users.id"), index=True)
    quotation_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("quotations.id"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    revoked_at: Mapped[datetime | None]
    preview_token: Mapped[str | None]
    preview_expires_at: Mapped[datetime | None]

    owner: Mapped[User] = relationship()
    quotation: Mapped[Quotation | None] = relationship()
    lookbook_items: Mapped[list["LookbookItem"]] = relationship(
        order_by="LookbookItem.position", cascade="all, delete-orphan"
    )


class LookbookItem(Base):
    """One product of a look-book link, or the only product of a product link."""

    __tablename__ = "lookbook_items"

    link_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("share_links.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    product_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("products.id"))

    product: Mapped[Product] = relationship()
