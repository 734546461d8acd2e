from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from candela.database import Base


class Company(Base):
    """The single company profile, which the first migration inserts."""

    __tablename__ = "company"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False, default=1)
    name: Mapped[str] = mapped_column(server_default="")
    logo_url: Mapped[str | None]
    address: Mapped[str] = mapped_column(server_default="")
    phone: Mapped[str | None]
    email: Mapped[str | None]
    gstin: Mapped[str | None]
    time_zone: Mapped[str] = mapped_column(server_default="Asia/Kolkata")
    default_terms: Mapped[str] = mapped_column(server_default="")
    default_validity_days: Mapped[int] = mapped_column(server_default="30")
