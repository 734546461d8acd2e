import email
import email.policy
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from urllib.request import ProxyHandler, Request, build_opener

import pytest
from aiosmtpd.controller import Controller
from sqlalchemy import func, select

from candela.database import session
from candela.mail.models import EmailJob
from tests.engagement.builders import ClientPage
from tests.support.processes import find_free_port, run_web_server, run_worker, wait_until


class Mailbox:
    def __init__(self):
        self.port = find_free_port()
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


@pytest.fixture
def mailbox():
    mailbox = Mailbox()
    controller = Controller(mailbox, hostname="127.0.0.1", port=mailbox.port, ready_timeout=60)
    controller.start()
    yield mailbox
    controller.stop()


@pytest.fixture
def mail_settings(mailbox):
    return {
        "mail_server": "127.0.0.1",
        "mail_port": str(mailbox.port),
        "mail_use_tls": "false",
        "mail_default_sender": "candela@example.com",
    }


@pytest.fixture
def app(create_test_app, mail_settings):
    app = create_test_app(**mail_settings)
    yield app
    app.extensions["engine"].dispose()


def open_concurrently(pages):
    barrier = Barrier(len(pages))

    def open_page(page):
        barrier.wait()
        return page.send_event("open").status_code

    with ThreadPoolExecutor(len(pages)) as executor:
        statuses = list(executor.map(open_page, pages))
    session.expire_all()
    return statuses


def test_only_the_first_open_is_emailed(page, quotation, member, mailbox, run_jobs):
    page.send_event("open")
    page.start_next_visit()

    run_jobs()

    [message] = mailbox.messages
    assert (message["To"], message["Subject"]) == (
        member.email,
        f"Sample Client opened {quotation.number}",
    )
    assert "₹2,360.00" in message.get_content()


def test_email_holds_no_link_that_would_count_as_an_open(page, mailbox, run_jobs):
    page.send_event("open")

    run_jobs()

    assert page.token not in mailbox.messages[0].get_content()


def test_response_email_quotes_the_note(page, quotation, mailbox, run_jobs):
    page.send_response("changesRequested", note="पीतल में चाहिए <b>please</b>")

    run_jobs()

    [message] = mailbox.messages
    assert message["Subject"] == f"Sample Client asked for changes to {quotation.number}"
    assert message.get_content_type() == "text/plain"
    assert "पीतल में चाहिए <b>please</b>" in message.get_content()


def test_line_break_in_a_customer_name_stays_in_the_subject(page, quotation, mailbox, run_jobs):
    quotation.customer.name = "Fern Court\r\nBcc: other@example.com"
    page.send_response()

    run_jobs()

    [message] = mailbox.messages
    assert message["Subject"].startswith("Fern Court Bcc: other@example.com accepted")
    assert message["Bcc"] is None


def test_disabled_member_gets_no_email(page, member, mailbox, run_jobs):
    member.active = False
    page.send_event("open")

    run_jobs()

    assert mailbox.messages == []


def test_fifty_concurrent_first_opens_give_fifty_opens_and_one_email(
    app, quotation, get_engagement, mailbox, run_jobs
):
    pages = [ClientPage(app.test_client(), quotation.share_token) for _ in range(50)]

    statuses = open_concurrently(pages)
    run_jobs()

    assert statuses == [204] * 50
    assert (quotation.open_count, get_engagement()["openCount"]) == (50, 50)
    assert len(mailbox.messages) == 1


def test_concurrent_repeats_of_one_open_give_one_open(app, quotation):
    pages = [ClientPage(app.test_client(), quotation.share_token) for _ in range(10)]
    for page in pages:
        page.ids = pages[0].ids

    assert open_concurrently(pages) == [204] * 10
    assert quotation.open_count == 1
    assert session.scalar(select(func.count()).select_from(EmailJob)) == 1


def test_worker_delivers_the_email(quotation, server_environment, mail_settings, mailbox):
    environment = server_environment | {
        name.upper(): value for name, value in mail_settings.items()
    }
    with run_web_server(environment) as server, run_worker(environment):
        request = Request(f"{server.url}/s/{quotation.share_token}/events", b'{"kind": "open"}')
        request.add_header("Content-Type", "application/json")
        build_opener(ProxyHandler({})).open(request).close()

        [message] = wait_until(lambda: mailbox.messages)

    assert message["Subject"] == f"Sample Client opened {quotation.number}"
