from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from candela.database import Base
from candela.sync.models import DocumentMixin


class Customer(DocumentMixin, Base):
    __tablename__ = "customers"
    __table_args__ = (Index(None, "owner_id", "revision", "id"),)

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str]
    phone: Mapped[str] = mapped_column(default="")
    email: Mapped[str | None]
    gstin: Mapped[str | None]
    address: Mapped[str | None]
    source_contact_id: Mapped[str | None]
