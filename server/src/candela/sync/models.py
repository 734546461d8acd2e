from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from candela.clock import get_current_time
from candela.database import Base


class DocumentMixin:
    """The columns of a row that phones sync."""

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Counts content changes.
    version: Mapped[int] = mapped_column(default=1)
    # The SyncRevision of the last change of any kind.
    revision: Mapped[int] = mapped_column(BigInteger)
    # The time of the last content edit, by which the last write wins.
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deleted: Mapped[bool] = mapped_column(default=False)


class SyncRevision(Base):
    """One write transaction. Revisions are allocated under a lock, so they follow commit order."""

    __tablename__ = "sync_revisions"

    revision: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # A restored database reuses revision numbers, but never with the same token.
    token: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class DocumentWrite(Base):
    """A processed PUT, and the document's version and edit time after it."""

    __tablename__ = "document_writes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    document_id: Mapped[UUID] = mapped_column(index=True)
    write_id: Mapped[UUID | None]
    version: Mapped[int]
    updated_at: Mapped[datetime]
    conflict: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class DocumentRemoval(Base):
    """Tells a former owner's phones to drop a transferred document."""

    __tablename__ = "document_removals"
    __table_args__ = (Index(None, "owner_id", "revision", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    type: Mapped[str]
    revision: Mapped[int] = mapped_column(BigInteger)
