import email.policy
from collections.abc import Iterator
from contextlib import contextmanager
from email.message import EmailMessage
from threading import Event

from aiosmtpd.controller import Controller

from tests.support.processes import find_free_port


class Mailbox:
    """Collects what a loopback SMTP server receives."""

    def __init__(self, port: int):
        self.messages: list[EmailMessage] = []
        self.port = port
        # While cleared, the server records each message and never acknowledges it.
        self.is_responsive = Event()
        self.is_responsive.set()

    @property
    def settings(self) -> dict[str, str]:
        return {
            "mail_server": "127.0.0.1",
            "mail_port": str(self.port),
            "mail_use_tls": "false",
            "mail_default_sender": "quotes@example.com",
        }

    @property
    def variables(self) -> dict[str, str]:
        return {name.upper(): value for name, value in self.settings.items()}

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        self.is_responsive.wait(60)
        return "250 OK"


@contextmanager
def run_smtp_server(**options) -> Iterator[Mailbox]:
    mailbox = Mailbox(find_free_port())
    controller = Controller(
        mailbox, "127.0.0.1", mailbox.port, ready_timeout=30, server_hostname="localhost", **options
    )
    controller.start()
    try:
        yield mailbox
    finally:
        mailbox.is_responsive.set()
        controller.stop()
