"""The job life cycle, with EmailJob rows and handlers written for each test."""

from datetime import timedelta

import pytest
from sqlalchemy import select, update

from candela.clock import get_current_time
from candela.database import get_engine, session
from candela.jobs.broker import get_celery
from candela.jobs.queue import enqueue_job
from candela.jobs.recovery import recover_stalled_jobs
from candela.jobs.runner import JobError, JobHandler, job_handlers, report_progress, run_job
from candela.mail.models import EmailJob
from tests.builders import save_row
from tests.support.processes import wait_until


@pytest.fixture
def app(create_test_app):
    return create_test_app(job_stall_seconds=0.5)


@pytest.fixture
def triggered_ids(app, monkeypatch):
    job_ids = []
    monkeypatch.setattr(get_celery(), "send_task", lambda _name, args: job_ids.append(args[1]))
    return job_ids


@pytest.fixture
def job(member):
    return save_row(EmailJob(recipient_id=member.id, subject="Original", text_body=""))


@pytest.fixture
def set_handler(monkeypatch):
    def replace_handler(function):
        monkeypatch.setitem(job_handlers, "EmailJob", JobHandler(EmailJob, function, 60))

    return replace_handler


def read_committed(column):
    with get_engine().connect() as connection:
        return connection.scalar(select(column))


def run_recovery(job, **fields):
    fields.setdefault("heartbeat_at", get_current_time() - timedelta(minutes=1))
    session.execute(update(EmailJob).values(**fields))
    recover_stalled_jobs()
    session.commit()
    session.refresh(job)


def test_job_is_triggered_only_after_the_commit(job, triggered_ids):
    enqueue_job(job)
    assert triggered_ids == []

    session.commit()

    assert triggered_ids == [str(job.id)]


def test_rolled_back_job_is_not_triggered(job, triggered_ids):
    enqueue_job(job)

    session.rollback()
    session.commit()

    assert triggered_ids == []


def test_broker_outage_keeps_the_job(job, monkeypatch):
    def refuse_connection(*_arguments):
        raise ConnectionRefusedError

    monkeypatch.setattr(get_celery(), "send_task", refuse_connection)
    job.job_state = "failed"

    enqueue_job(job)
    session.commit()

    assert read_committed(EmailJob.job_state) == "queued"


def test_changes_are_committed_with_the_outcome(job, set_handler, run_jobs):
    set_handler(lambda running_job: setattr(running_job, "subject", "Changed"))

    run_jobs()

    assert (job.job_state, job.progress, job.subject) == ("done", 1, "Changed")


def test_duplicate_message_runs_the_job_once(job, set_handler):
    calls = []
    set_handler(calls.append)

    run_job("EmailJob", job.id)
    run_job("EmailJob", job.id)

    assert len(calls) == 1


def test_progress_is_visible_while_the_job_runs(job, set_handler, run_jobs):
    observed = []

    def report_half(running_job):
        report_progress(running_job, 0.5)
        observed.append(read_committed(EmailJob.progress))

    set_handler(report_half)
    run_jobs()

    assert observed == [0.5]


def test_running_job_sends_heartbeats(job, set_handler, run_jobs):
    def wait_for_heartbeat(running_job):
        wait_until(lambda: read_committed(EmailJob.heartbeat_at) > running_job.heartbeat_at, 20)

    set_handler(wait_for_heartbeat)
    run_jobs()

    assert job.job_state == "done"


def test_job_error_fails_at_once_and_discards_changes(job, set_handler, run_jobs):
    def refuse_job(running_job):
        running_job.subject = "Changed"
        raise JobError("The photo is too dark.")

    set_handler(refuse_job)
    run_jobs()

    assert (job.job_state, job.error, job.subject) == (
        "failed",
        "The photo is too dark.",
        "Original",
    )


def test_crash_is_retried_and_fails_on_the_third_attempt(job, set_handler, run_jobs):
    set_handler(lambda _job: 1 / 0)
    states = []

    for _ in range(3):
        run_jobs()
        states.append(job.job_state)

    assert states == ["queued", "queued", "failed"]


def test_superseded_attempt_stores_nothing(job, set_handler, run_jobs):
    def finish_late(running_job):
        with get_engine().begin() as connection:
            connection.execute(update(EmailJob).values(attempt_count=2))
        running_job.subject = "Changed"

    set_handler(finish_late)
    run_jobs()

    assert (job.job_state, job.subject) == ("running", "Original")


@pytest.mark.parametrize("job_state", ["queued", "running"])
def test_stalled_job_is_triggered_again(job, triggered_ids, job_state):
    run_recovery(job, job_state=job_state)

    assert (job.job_state, triggered_ids) == ("queued", [str(job.id)])


def test_live_job_is_left_running(job, triggered_ids):
    run_recovery(job, job_state="running", heartbeat_at=get_current_time() + timedelta(minutes=1))

    assert (job.job_state, triggered_ids) == ("running", [])


def test_job_that_stalls_three_times_fails(job):
    run_recovery(job, job_state="running", attempt_count=3)

    assert job.job_state == "failed"
