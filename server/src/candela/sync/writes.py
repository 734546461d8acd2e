"""The last-write-wins procedure that all document types share."""

from abc import ABC, abstractmethod
from typing import Generic, TypeVar, cast
from uuid import UUID

from sqlalchemy import ColumnElement, select

from candela.auth.ownership import check_ownership
from candela.clock import get_current_time
from candela.database import session
from candela.sync.documents import Conflict, DocumentContent, DocumentInput
from candela.sync.models import DocumentMixin, DocumentWrite
from candela.sync.revisions import allocate_revision, mark_changed
from candela.team.models import User

Row = TypeVar("Row", bound=DocumentMixin)
Input = TypeVar("Input", bound=DocumentInput)


class DocumentWriter(ABC, Generic[Row, Input]):
    """Applies one PUT. A subclass names its model and overrides the steps that have rules."""

    model: type[Row]
    content_schema: type[DocumentContent]

    def __init__(self, document_id: UUID, incoming: Input, user: User) -> None:
        self.document_id = document_id
        self.incoming = incoming
        self.user = user
        self.now = get_current_time()
        self.updated_at = min(incoming.updated_at, self.now)

    def save(self) -> tuple[Row, Conflict | None]:
        allocate_revision()
        stored = session.get(self.model, self.document_id)
        if stored is not None:
            if owner_id := getattr(stored, "owner_id", None):
                check_ownership(owner_id, self.user, write=True)
            if earlier_attempt := self._find_earlier_attempt():
                return stored, cast(Conflict | None, earlier_attempt.conflict)

        self.validate(stored)
        with session.no_autoflush:
            document, conflict = (self._insert(), None) if stored is None else self._merge(stored)
            self.finish(document)
            mark_changed(document)
        session.add(document)
        session.add(
            DocumentWrite(
                document_id=document.id,
                write_id=self.incoming.write_id,
                version=document.version,
                updated_at=document.updated_at,
                conflict=conflict,
            )
        )
        session.flush()
        return document, conflict

    @abstractmethod
    def build_row(self) -> Row:
        """Return a new row with the fields that are set only on insert."""

    def validate(self, stored: Row | None) -> None:
        """Raise an ApiError to refuse the write."""

    def apply_content(self, document: Row) -> None:
        for name in self.content_schema.model_fields:
            setattr(document, name, getattr(self.incoming, name))

    def preserve_content(self, stored: Row, conflict: Conflict | None) -> None:
        """Called before the stored content is replaced, or when the incoming content has lost."""

    def finish(self, document: Row) -> None:
        """Apply the changes that do not depend on which content won."""

    def _insert(self) -> Row:
        document = self.build_row()
        document.id = self.document_id
        document.version = self.incoming.version + 1
        document.updated_at = self.updated_at
        self.apply_content(document)
        return document

    def _merge(self, stored: Row) -> tuple[Row, Conflict | None]:
        if self._has_same_content(stored):
            stored.updated_at = max(stored.updated_at, self.updated_at)
            return stored, None
        if self.updated_at < stored.updated_at:
            if self._is_unedited_copy():
                return stored, None
            self.preserve_content(stored, "lost")
            return stored, "lost"
        conflict: Conflict | None = "won" if self.incoming.version < stored.version else None
        self.preserve_content(stored, conflict)
        self.apply_content(stored)
        # The base is ahead of the stored version after a restore from a backup.
        stored.version = max(stored.version, self.incoming.version) + 1
        stored.updated_at = self.updated_at
        return stored, conflict

    def _has_same_content(self, stored: Row) -> bool:
        # Compared as JSON text, because the order of a mapping's keys is content too.
        fields = set(self.content_schema.model_fields)
        stored_content = self.content_schema.model_validate(stored)
        return self.incoming.model_dump_json(include=fields) == stored_content.model_dump_json()

    def _is_unedited_copy(self) -> bool:
        """Report whether the incoming content is an earlier stored version, sent back unchanged."""
        return bool(
            self._find_write(
                DocumentWrite.version == self.incoming.version,
                DocumentWrite.updated_at == self.incoming.updated_at,
            )
        )

    def _find_earlier_attempt(self) -> DocumentWrite | None:
        if self.incoming.write_id is None:
            return None
        return self._find_write(DocumentWrite.write_id == self.incoming.write_id)

    def _find_write(self, *conditions: ColumnElement[bool]) -> DocumentWrite | None:
        return session.scalar(
            select(DocumentWrite)
            .where(DocumentWrite.document_id == self.document_id, *conditions)
            .limit(1)
        )
