"""Revisions order every change, so that a cursor never skips a late commit."""

from typing import cast

from sqlalchemy import func, text, update

from candela.database import get_transaction_state, session
from candela.notifications.events import publish_event
from candela.sync.models import DocumentMixin, SyncRevision

WRITE_LOCK_KEY = 0x63616E64

# The row is produced, and so numbered, only once the lock has been granted.
_LOCK_AND_INSERT_REVISION = text(
    "INSERT INTO sync_revisions (token) "
    f"SELECT gen_random_uuid() FROM pg_advisory_xact_lock({WRITE_LOCK_KEY}) "
    "RETURNING revision"
)


def allocate_revision() -> int:
    """Return this transaction's revision, taking the global write lock until it ends.

    Call it before locking or reading the rows to change, and after any slow work.
    """
    state = get_transaction_state()
    if "revision" not in state:
        state["revision"] = session.connection().execute(_LOCK_AND_INSERT_REVISION).scalar_one()
    return cast(int, state["revision"])


def mark_changed(document: DocumentMixin) -> None:
    """Include `document` in the next sync of the phones that hold it, and notify them."""
    document.revision = allocate_revision()
    publish_event("sync", user_id=getattr(document, "owner_id", None))


def invalidate_cursors() -> None:
    """Make every phone sync from the start."""
    allocate_revision()
    session.execute(update(SyncRevision).values(token=func.gen_random_uuid()))
    publish_event("sync")
