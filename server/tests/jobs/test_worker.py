"""The worker as a real process."""

import os

import pytest
from sqlalchemy import select

from candela.database import session
from candela.mail.models import EmailJob
from tests.builders import save_row
from tests.support.processes import run_worker, wait_until
from tests.support.smtp import run_smtp_server

pytestmark = pytest.mark.skipif(os.name == "nt", reason="Windows has no process groups")


def test_job_of_a_killed_worker_is_finished_by_the_next(server_environment, member):
    # No message announces this row, so it also shows that a lost message is recovered.
    job = save_row(EmailJob(recipient_id=member.id, subject="Subject", text_body="Body"))
    with run_smtp_server() as mailbox:
        environment = {**server_environment, **mailbox.variables, "JOB_STALL_SECONDS": "3"}
        mailbox.is_responsive.clear()
        with run_worker(environment):
            wait_until(lambda: mailbox.messages)
        assert session.scalar(select(EmailJob.job_state)) == "running"
        mailbox.is_responsive.set()

        with run_worker(environment):
            wait_until(lambda: session.scalar(select(EmailJob.job_state)) == "done")

    session.refresh(job)
    assert job.attempt_count == 2
