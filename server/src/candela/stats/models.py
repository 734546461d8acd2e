from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from candela.database import Base


class StoredRanking(Base):
    """One product's figure in a ranking that the worker calculated. It can always be rebuilt."""

    __tablename__ = "stored_rankings"
    __table_args__ = (CheckConstraint("kind IN ('quoted', 'viewed')", name="kind"),)

    period: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[str] = mapped_column(primary_key=True)
    product_id: Mapped[UUID] = mapped_column(primary_key=True)
    value: Mapped[int] = mapped_column(BigInteger)
    calculated_at: Mapped[datetime]
