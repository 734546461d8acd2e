from uuid import UUID

from candela.clock import get_current_time
from candela.database import run_after_commit, session
from candela.jobs.broker import RUN_JOB_TASK, get_celery
from candela.jobs.models import JobMixin


def enqueue_job(job: JobMixin) -> None:
    """Store `job`, new or finished, as queued, and trigger it after the commit."""
    job.job_state = "queued"
    job.attempt_count = 0
    job.progress = 0
    job.error = None
    job.heartbeat_at = get_current_time()
    session.add(job)
    session.flush()
    trigger_job(type(job), job.id)


def trigger_job(model: type[JobMixin], job_id: UUID) -> None:
    """Send the Celery message. If it is lost, `recover_stalled_jobs` sends another."""
    run_after_commit(lambda: get_celery().send_task(RUN_JOB_TASK, (model.__name__, str(job_id))))
