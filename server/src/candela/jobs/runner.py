"""Claims a job row, runs its handler and records the outcome."""

import logging
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from threading import Event, Thread
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Update, update
from sqlalchemy.exc import SQLAlchemyError

from candela.clock import get_current_time
from candela.database import get_engine, session
from candela.jobs.models import JobMixin
from candela.settings import get_settings

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 3
FAILURE_MESSAGE = "This could not be finished. Try again."

Job = TypeVar("Job", bound=JobMixin)


class JobError(Exception):
    """Fails the job without a retry. The message is shown to the user."""


@dataclass(frozen=True)
class JobHandler:
    model: type[JobMixin]
    function: Callable[[Any], None]
    timeout_seconds: float


# Keyed by the model's class name.
job_handlers: dict[str, JobHandler] = {}


def handle_job(
    model: type[Job], *, timeout_seconds: float
) -> Callable[[Callable[[Job], None]], Callable[[Job], None]]:
    """Register the function that runs rows of `model`. It can run again, so keep it idempotent.

    An attempt that exceeds `timeout_seconds` is treated like one whose worker died.
    """

    def register_handler(function: Callable[[Job], None]) -> Callable[[Job], None]:
        job_handlers[model.__name__] = JobHandler(model, function, timeout_seconds)
        return function

    return register_handler


def report_progress(job: JobMixin, progress: float) -> None:
    """Store `progress` in a transaction of its own. The handler must not have flushed `job`."""
    model = type(job)
    with get_engine().begin() as connection:
        connection.execute(update(model).where(model.id == job.id).values(progress=progress))


def run_job(model_name: str, job_id: UUID) -> None:
    handler = job_handlers[model_name]
    model = handler.model
    job = _claim_job(model, job_id)
    if job is None:
        return
    attempt_count = job.attempt_count
    # Matches nothing once the attempt has been given up as stalled.
    update_attempt = (
        update(model)
        .where(model.id == job_id, model.job_state == "running")
        .where(model.attempt_count == attempt_count)
    )
    try:
        with _send_heartbeats(update_attempt, handler.timeout_seconds):
            handler.function(job)
        _commit_outcome(model, update_attempt.values(job_state="done", progress=1))
    except JobError as error:
        session.rollback()
        _commit_outcome(model, update_attempt.values(job_state="failed", error=str(error)))
    except Exception:
        logger.exception("%s %s failed on attempt %d", model_name, job_id, attempt_count)
        session.rollback()
        if attempt_count < MAX_ATTEMPT_COUNT:
            # The recovery sweep triggers it again, which spaces the attempts out.
            outcome = update_attempt.values(job_state="queued", heartbeat_at=get_current_time())
        else:
            outcome = update_attempt.values(job_state="failed", error=FAILURE_MESSAGE)
        _commit_outcome(model, outcome)


def _claim_job(model: type[Job], job_id: UUID) -> Job | None:
    job = session.scalar(
        update(model)
        .where(model.id == job_id, model.job_state == "queued")
        .values(
            job_state="running",
            attempt_count=model.attempt_count + 1,
            progress=0,
            heartbeat_at=get_current_time(),
        )
        .returning(model)
    )
    session.commit()
    return job


def _commit_outcome(model: type[JobMixin], outcome: Update) -> None:
    if session.scalar(outcome.returning(model.id)):
        session.commit()
    else:
        session.rollback()


@contextmanager
def _send_heartbeats(update_attempt: Update, timeout_seconds: float) -> Iterator[None]:
    engine = get_engine()
    interval_seconds = get_settings().job_stall_seconds / 5
    deadline = time.monotonic() + timeout_seconds
    finished = Event()

    def send_until_finished() -> None:
        while not finished.wait(interval_seconds) and time.monotonic() < deadline:
            try:
                with engine.begin() as connection:
                    connection.execute(update_attempt.values(heartbeat_at=get_current_time()))
            except SQLAlchemyError as error:
                logger.warning("A job heartbeat failed: %s", error)

    Thread(target=send_until_finished, name="job-heartbeat", daemon=True).start()
    try:
        yield
    finally:
        finished.set()
