from datetime import timedelta

from sqlalchemy import delete

from candela.clock import get_current_time
from candela.database import session
from candela.jobs.periodic import run_periodically
from candela.sync.models import DocumentWrite

# A write repeated after this period is still safe: it has the same content, or loses by time.
WRITE_RETENTION = timedelta(days=180)


@run_periodically(seconds=6 * 3600)
def prune_document_writes() -> None:
    cutoff = get_current_time() - WRITE_RETENTION
    session.execute(delete(DocumentWrite).where(DocumentWrite.created_at < cutoff))
