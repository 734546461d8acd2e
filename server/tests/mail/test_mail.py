import shutil
import ssl
import subprocess

import pytest
from flask_mail import Message
from sqlalchemy import func, select

from candela.database import session
from candela.mail.models import EmailJob
from candela.mail.service import queue_email
from candela.mail.smtp import send_message
from tests.support.smtp import run_smtp_server


@pytest.fixture
def mailbox():
    with run_smtp_server() as mailbox:
        yield mailbox


@pytest.fixture
def app(create_test_app, mailbox):
    return create_test_app(**mailbox.settings)


def test_email_is_delivered(member, mailbox, run_jobs):
    queue_email(member, "Accepted: ₹2,124", "The client accepted ₹2,124.")

    run_jobs()

    [message] = mailbox.messages
    assert (message["To"], message["Subject"]) == (member.email, "Accepted: ₹2,124")
    assert message.get_content().strip() == "The client accepted ₹2,124."


def test_line_break_in_the_subject_adds_no_header(member, mailbox, run_jobs):
    queue_email(member, "Client\r\nBcc: other@example.com", "Body")

    run_jobs()

    assert mailbox.messages[0]["Subject"] == "Client Bcc: other@example.com"


def test_member_disabled_before_delivery_gets_no_email(member, mailbox, run_jobs):
    queue_email(member, "Subject", "Body")
    member.active = False

    run_jobs()

    assert mailbox.messages == []


def test_nothing_is_queued_without_a_mail_server(member, default_app):
    with default_app.app_context():
        queue_email(member, "Subject", "Body")

        assert session.scalar(select(func.count(EmailJob.id))) == 0


@pytest.mark.skipif(not shutil.which("openssl"), reason="openssl is not on PATH")
def test_untrusted_certificate_is_refused(create_test_app, tmp_path):
    certificate, key = tmp_path / "certificate.pem", tmp_path / "key.pem"
    request = ["openssl", "req", "-x509", "-newkey", "ed25519", "-nodes", "-subj", "/CN=untrusted"]
    subprocess.run([*request, "-out", certificate, "-keyout", key], check=True, capture_output=True)
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate, key)

    with (
        run_smtp_server(tls_context=context) as mailbox,
        create_test_app(**mailbox.settings | {"mail_use_tls": True}).app_context(),
        pytest.raises(ssl.SSLCertVerificationError),
    ):
        send_message(Message("Subject", ["member@example.com"], "Body"))
