from datetime import timedelta

from sqlalchemy import select

from candela.clock import get_current_time
from candela.database import session
from candela.jobs.queue import trigger_job
from candela.jobs.runner import FAILURE_MESSAGE, MAX_ATTEMPT_COUNT, job_handlers
from candela.settings import get_settings


def recover_stalled_jobs() -> None:
    """Trigger the jobs whose message was lost or whose worker died, or fail them for good."""
    now = get_current_time()
    cutoff = now - timedelta(seconds=get_settings().job_stall_seconds)
    for handler in job_handlers.values():
        model = handler.model
        stalled_jobs = session.scalars(
            select(model)
            .where(model.job_state.in_(["queued", "running"]), model.heartbeat_at < cutoff)
            .with_for_update(skip_locked=True)
        )
        for job in stalled_jobs:
            if job.attempt_count >= MAX_ATTEMPT_COUNT:
                job.job_state = "failed"
                job.error = FAILURE_MESSAGE
            else:
                job.job_state = "queued"
                job.heartbeat_at = now
                trigger_job(model, job.id)
