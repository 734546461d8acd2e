import smtplib
import ssl

from flask import Flask, current_app
from flask_mail import Connection, Mail, Message

from candela.settings import Settings, get_settings

SMTP_TIMEOUT_SECONDS = 20


class VerifiedConnection(Connection):
    """Adds the timeout and the certificate verification that Flask-Mail omits."""

    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        address = (settings.mail_server or "", settings.mail_port)
        context = ssl.create_default_context()
        host = (
            smtplib.SMTP_SSL(*address, timeout=SMTP_TIMEOUT_SECONDS, context=context)
            if settings.mail_use_ssl
            else smtplib.SMTP(*address, timeout=SMTP_TIMEOUT_SECONDS)
        )
        try:
            if settings.mail_use_tls and not settings.mail_use_ssl:
                host.starttls(context=context)
            if settings.mail_username and settings.mail_password:
                host.login(settings.mail_username, settings.mail_password.get_secret_value())
        except OSError:
            host.close()
            raise
        return host


def init_mail(app: Flask, settings: Settings) -> None:
    app.config.update(MAIL_DEFAULT_SENDER=settings.mail_default_sender, MAIL_SUPPRESS_SEND=False)
    Mail(app)


def send_message(message: Message) -> None:
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)
