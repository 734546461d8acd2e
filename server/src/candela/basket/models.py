from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from candela.database import Base
from candela.sync.models import DocumentMixin


class Basket(DocumentMixin, Base):
    __tablename__ = "baskets"
    __table_args__ = (CheckConstraint("id = owner_id", name="id_is_owner_id"),)

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    product_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
