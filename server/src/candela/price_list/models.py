from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from candela.clock import get_current_time
from candela.database import Base


class PriceListUpload(Base):
    """The cells of an uploaded file, kept so that each preview neither uploads nor parses it."""

    __tablename__ = "price_list_uploads"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # `list[Sheet]`, whose named tuples are stored as arrays.
    sheets: Mapped[list[Any]] = mapped_column(JSON)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
