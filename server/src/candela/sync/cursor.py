from dataclasses import dataclass
from typing import Self
from uuid import UUID

# Sorts after every id, so that a cursor holding it has consumed its whole revision.
LAST_ID = UUID(int=2**128 - 1)


@dataclass(frozen=True)
class Cursor:
    """A position in the order (revision, id), with the token that its revision had."""

    token: UUID
    revision: int
    document_id: UUID = LAST_ID

    def encode(self) -> str:
        return f"{self.token.hex}.{self.revision}.{self.document_id.hex}"

    @classmethod
    def decode(cls, text: str) -> Self | None:
        """Return None when `text` is not a cursor."""
        try:
            token, revision, document_id = text.split(".")
            return cls(UUID(token), int(revision), UUID(document_id))
        except ValueError:
            return None


# The token of a revision that precedes every recorded one.
NO_TOKEN = UUID(int=0)
FIRST_CURSOR = Cursor(NO_TOKEN, 0)
