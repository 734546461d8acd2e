"""Forwards PostgreSQL notifications to the sockets of this process."""

import json
import logging
import time
from threading import Event, Lock, Thread
from typing import Any

import psycopg
from flask_socketio import SocketIO

from candela.notifications.events import CHANNEL

logger = logging.getLogger(__name__)

RECONNECT_SECONDS = 1
LIVENESS_CHECK_SECONDS = 15


class Relay:
    def __init__(self, socketio: SocketIO, database_url: str) -> None:
        self._socketio = socketio
        self._database_url = database_url
        self._start_lock = Lock()
        self._listening = Event()
        self._has_missed_messages = False
        self._thread = Thread(target=self._run, name="notification-relay", daemon=True)

    def start(self) -> None:
        """Start listening, once. Processes that never hold a socket never call this."""
        with self._start_lock:
            if self._thread.ident is None:
                self._thread.start()
        self._listening.wait(timeout=5)

    def _run(self) -> None:
        while True:
            try:
                self._listen()
            except Exception as error:
                logger.warning("The notification listener is reconnecting: %s", error)
            self._listening.clear()
            time.sleep(RECONNECT_SECONDS)
            self._has_missed_messages = True

    def _listen(self) -> None:
        with psycopg.connect(
            self._database_url, autocommit=True, connect_timeout=5, application_name="candela-relay"
        ) as connection:
            connection.execute(f"LISTEN {CHANNEL}")
            self._listening.set()
            if self._has_missed_messages:
                self._socketio.emit("sync")
            while True:
                for notification in connection.notifies(timeout=LIVENESS_CHECK_SECONDS):
                    self._deliver(json.loads(notification.payload))
                connection.execute("SELECT 1")

    def _deliver(self, message: dict[str, Any]) -> None:
        if session_id := message.get("revokedSessionId"):
            server = self._socketio.server  # type: ignore[attr-defined]
            for socket_id, _ in list(server.manager.get_participants("/", session_id)):
                server.disconnect(socket_id)
            return
        arguments = [] if message["payload"] is None else [message["payload"]]
        self._socketio.emit(message["name"], *arguments, to=message["userId"])
