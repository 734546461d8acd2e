import contextvars
import json
from dataclasses import dataclass

import psycopg
from flask import has_app_context
from flask.testing import FlaskClient

from candela.database import session
from candela.notifications.events import CHANNEL


class IsolatedClient(FlaskClient):
    """Runs each request in its own application context, as a server does.

    The test's session commits before the request and sees the request's changes after it.
    """

    def open(self, *args, **kwargs):
        if not has_app_context():
            # A redirect that is being followed.
            return super().open(*args, **kwargs)
        session.commit()
        kwargs.setdefault("buffered", True)
        response = contextvars.Context().run(super().open, *args, **kwargs)
        # Releases the temporary file in which a large upload was encoded.
        response.request.environ["wsgi.input"].close()
        session.expire_all()
        return response


@dataclass(frozen=True)
class PublishedEvent:
    name: str
    payload: dict | None
    user_id: str | None


class EventRecorder:
    """Records the socket events that committed transactions publish."""

    def __init__(self, connection: psycopg.Connection):
        self._connection = connection
        connection.execute(f"LISTEN {CHANNEL}")

    def drain(self) -> list[PublishedEvent]:
        """Return the events published since the previous call."""
        # Notifications arrive in commit order, so this marker follows all earlier ones.
        self._connection.execute(f"NOTIFY {CHANNEL}")
        events = []
        for notification in self._connection.notifies(timeout=30):
            if not notification.payload:
                break
            message = json.loads(notification.payload)
            if "name" in message:
                events.append(
                    PublishedEvent(message["name"], message["payload"], message["userId"])
                )
        return events
