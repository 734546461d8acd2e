"""Revisions order every change, so that a cursor never skips a late commit."""

from typing import cast
from uuid import uuid4

from sqlalchemy import update

from candela.database import get_transaction_state, session
from candela.notifications.events import publish_event
from candela.sync.models import DocumentMixin, SyncCounter

_INCREMENT_COUNTER = (
    update(SyncCounter).values(revision=SyncCounter.revision + 1).returning(SyncCounter.revision)
).execution_options(synchronize_session=False, autoflush=False)


def allocate_revision() -> int:
    """Return this transaction's revision, taking the global write lock until it ends.

    Call it before locking or reading the rows to change, and after any slow work.
    """
    state = get_transaction_state()
    if "revision" not in state:
        state["revision"] = session.execute(_INCREMENT_COUNTER).scalar_one()
    return cast(int, state["revision"])


def mark_changed(document: DocumentMixin) -> None:
    """Include `document` in the next sync of the phones that hold it, and notify them."""
    document.revision = allocate_revision()
    publish_event("sync", user_id=getattr(document, "owner_id", None))


def start_new_epoch() -> None:
    """Invalidate every cursor, so that phones sync from the start."""
    session.execute(update(SyncCounter).values(epoch=uuid4()))
    publish_event("sync")
