"""The background worker: `python -m candela.worker [Celery worker options]`."""

import sys
import time
from threading import Event
from typing import Any
from uuid import UUID

from celery.bootsteps import StartStopStep

from candela.app import create_app
from candela.jobs.broker import RUN_JOB_TASK, get_celery
from candela.jobs.periodic import PeriodicTask, periodic_tasks, start_periodic_task
from candela.jobs.recovery import recover_stalled_jobs
from candela.jobs.runner import run_job
from candela.settings import get_settings

# Threads need no fork and share one copy of each model.
DEFAULT_OPTIONS = ["--pool", "threads", "--concurrency", "2", "--loglevel", "WARNING"]
RECONNECT_DELAY_SECONDS = 2


class ReconnectDelay(StartStopStep):
    """Spaces out reconnections, which the PostgreSQL transport otherwise attempts in a loop."""

    def start(self, parent: Any) -> None:
        if parent.restart_count > 0:
            time.sleep(RECONNECT_DELAY_SECONDS)


def run_worker(options: list[str]) -> None:
    app = create_app()
    with app.app_context():
        celery = get_celery()
        recovery = PeriodicTask(recover_stalled_jobs, get_settings().job_stall_seconds / 3)

    @celery.task(name=RUN_JOB_TASK)
    def run_job_task(model_name: str, job_id: str) -> None:
        with app.app_context():
            run_job(model_name, UUID(job_id))

    celery.steps["consumer"].add(ReconnectDelay)
    stopped = Event()
    for task in [recovery, *periodic_tasks]:
        start_periodic_task(app, task, stopped)
    app.logger.info("The worker is running.")
    try:
        celery.worker_main(["--quiet", "worker", *DEFAULT_OPTIONS, *options])
    finally:
        stopped.set()


if __name__ == "__main__":
    run_worker(sys.argv[1:])
