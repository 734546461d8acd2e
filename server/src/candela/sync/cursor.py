from dataclasses import dataclass
from typing import Self
from uuid import UUID

# Sorts after every id, so that a cursor holding it has consumed its whole revision.
LAST_ID = UUID(int=2**128 - 1)


@dataclass(frozen=True)
class Cursor:
    """A position in the order (revision, id), valid within one epoch."""

    epoch: UUID
    revision: int = 0
    document_id: UUID = LAST_ID

    def encode(self) -> str:
        return f"{self.epoch.hex}.{self.revision}.{self.document_id.hex}"

    @classmethod
    def decode(cls, text: str) -> Self | None:
        """Return None when `text` is not a cursor."""
        try:
            epoch, revision, document_id = text.split(".")
            cursor = cls(UUID(epoch), int(revision), UUID(document_id))
        except ValueError:
            return None
        return cursor if cursor.revision >= 0 else None
