"""The base schemas of every synced document."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from candela.schemas import Reply, Schema, Timestamp

# Whether a write that raced with another device's edit won or lost.
Conflict = Literal["won", "lost"]


class DocumentContent(Schema):
    """The fields that a content edit changes; the last write wins over all of them together."""

    deleted: bool = False


class DocumentInput(Schema):
    write_id: UUID | None = None
    version: int = Field(default=0, ge=0, le=1_000_000_000, description="The base version.")
    updated_at: Timestamp


class Document(Reply):
    id: UUID
    version: int
    revision: int
    updated_at: datetime


class SavedDocument(Reply):
    conflict: Conflict | None = None
