from datetime import timedelta

from sqlalchemy import delete, func, select

from candela.clock import get_current_time
from candela.database import session
from candela.jobs.periodic import run_periodically
from candela.sync.models import DocumentWrite, SyncRevision

# After this period a repeated write has the same content or loses by time, and a phone that has
# not synced starts from the beginning. Both are safe.
HISTORY_RETENTION = timedelta(days=180)


@run_periodically(seconds=6 * 3600)
def prune_sync_history() -> None:
    cutoff = get_current_time() - HISTORY_RETENTION
    latest_revision = select(func.max(SyncRevision.revision)).scalar_subquery()
    session.execute(delete(DocumentWrite).where(DocumentWrite.created_at < cutoff))
    session.execute(
        delete(SyncRevision).where(
            SyncRevision.created_at < cutoff, SyncRevision.revision < latest_revision
        )
    )
