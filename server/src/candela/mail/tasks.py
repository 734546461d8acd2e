from datetime import timedelta

from flask_mail import Message
from sqlalchemy import delete

from candela.clock import get_current_time
from candela.database import session
from candela.jobs.periodic import run_periodically
from candela.jobs.runner import handle_job
from candela.mail.models import EmailJob
from candela.mail.smtp import send_message

EMAIL_RETENTION = timedelta(days=7)


@handle_job(EmailJob, timeout_seconds=120)
def send_email(job: EmailJob) -> None:
    if job.recipient.active:
        send_message(Message(job.subject, [job.recipient.email], job.text_body, job.html_body))


@run_periodically(seconds=6 * 3600)
def prune_email_jobs() -> None:
    cutoff = get_current_time() - EMAIL_RETENTION
    session.execute(delete(EmailJob).where(EmailJob.created_at < cutoff))
