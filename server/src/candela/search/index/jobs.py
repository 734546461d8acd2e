"""Requests index work and reports its progress."""

from datetime import timedelta
from pathlib import Path

from sqlalchemy import delete, select

from candela.clock import get_current_time
from candela.database import session
from candela.errors import ConflictError
from candela.jobs.queue import enqueue_job
from candela.search.index.photos import count_indexed_photos, count_photos, find_generation
from candela.search.models import JobKind, ScanJob
from candela.search.schemas import IndexState, SearchIndexStatus
from candela.settings import get_settings

FIT_SHARE = 0.4
"""The part of a rebuild's progress that stands for fitting the projections."""
JOB_RETENTION = timedelta(hours=1)

_IS_UNFINISHED = ScanJob.job_state.in_(("queued", "running"))


def get_model_path() -> Path:
    if model_path := get_settings().scan_model_path:
        return model_path
    raise ConflictError("scan_not_configured", "Scan is not set up. Ask your admin.")


def find_unfinished_job(kind: JobKind, other_than: ScanJob | None = None) -> ScanJob | None:
    jobs = select(ScanJob).where(ScanJob.kind == kind, _IS_UNFINISHED)
    if other_than:
        jobs = jobs.where(ScanJob.id != other_than.id)
    return session.scalar(jobs.limit(1))


def request_update() -> None:
    """Index the photos that this transaction adds, once it commits."""
    if get_settings().scan_model_path is None:
        return
    # The row lock keeps a worker from claiming that job before this transaction commits.
    queued = select(ScanJob.id).where(ScanJob.kind == "update", ScanJob.job_state == "queued")
    if session.scalar(queued.limit(1).with_for_update()) is None:
        enqueue_job(ScanJob(kind="update"))


def request_rebuild() -> None:
    if find_unfinished_job("rebuild") is None:
        enqueue_job(ScanJob(kind="rebuild"))


def start_reindex() -> None:
    get_model_path()
    request_rebuild()


def delete_old_jobs() -> None:
    is_old = ScanJob.created_at < get_current_time() - JOB_RETENTION
    session.execute(delete(ScanJob).where(is_old, ~_IS_UNFINISHED))


def _find_last_error() -> str | None:
    finished = select(ScanJob.error).where(~_IS_UNFINISHED)
    return session.scalar(finished.order_by(ScanJob.heartbeat_at.desc()).limit(1))


def get_index_status() -> SearchIndexStatus:
    rebuild = find_unfinished_job("rebuild")
    generation = find_generation(is_active=rebuild is None)
    photo_count = count_photos()
    indexed_count = count_indexed_photos(generation.id) if generation else 0
    progress = indexed_count / photo_count if photo_count else 1
    error = None
    state: IndexState
    if get_settings().scan_model_path is None:
        state = "notConfigured"
    elif rebuild:
        state = "indexing"
        progress = (
            FIT_SHARE + (1 - FIT_SHARE) * progress if generation else FIT_SHARE * rebuild.progress
        )
    elif error := _find_last_error():
        state = "failed"
    else:
        state = "indexing" if indexed_count < photo_count else "ready"
    return SearchIndexStatus(
        state=state,
        progress=round(progress, 3),
        photo_count=photo_count,
        indexed_count=indexed_count,
        error=error,
    )
