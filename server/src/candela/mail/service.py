from candela.jobs.queue import enqueue_job
from candela.mail.models import EmailJob
from candela.settings import get_settings
from candela.team.models import User


def queue_email(
    recipient: User, subject: str, text_body: str, html_body: str | None = None
) -> None:
    """Send an email after the commit, unless mail is not configured or `recipient` is disabled."""
    if not get_settings().mail_server or not recipient.active:
        return
    enqueue_job(
        EmailJob(
            recipient_id=recipient.id,
            # Subjects quote user text, and a header cannot hold a line break.
            subject=" ".join(subject.split()),
            text_body=text_body,
            html_body=html_body,
        )
    )
