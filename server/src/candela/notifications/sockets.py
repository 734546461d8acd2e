"""The Socket.IO endpoint. Each socket joins a room for its user and one for its session."""

from typing import Any

from flask import Flask, request
from flask_socketio import SocketIO, join_room
from socketio.exceptions import ConnectionRefusedError

from candela.auth.sessions import authenticate_token
from candela.auth.tokens import read_token
from candela.errors import ApiError
from candela.notifications.connection_limits import ConnectionLimiter, mark_authenticated
from candela.notifications.relay import Relay
from candela.settings import Settings

PING_INTERVAL_SECONDS = 25
PING_TIMEOUT_SECONDS = 20


def init_sockets(app: Flask, settings: Settings) -> None:
    socketio = SocketIO(  # type: ignore[call-arg]
        app,
        async_mode="threading",
        transports=["websocket"],
        # Any origin is safe: the token travels in the handshake, never in a cookie.
        cors_allowed_origins="*",
        ping_interval=PING_INTERVAL_SECONDS,
        ping_timeout=PING_TIMEOUT_SECONDS,
        max_http_buffer_size=16_384,
    )
    relay = Relay(socketio, settings.database_url)

    def accept_socket(auth: Any = None) -> None:
        token = str(auth.get("token")) if isinstance(auth, dict) else ""
        try:
            # Listen for this session's revocation before checking it, so that none is missed.
            join_room(str(read_token(token, "access").session_id))
            relay.start()
            principal = authenticate_token(token, "access")
        except ApiError as error:
            raise ConnectionRefusedError(error.code) from None
        join_room(str(principal.user.id))
        mark_authenticated(request.environ)

    socketio.on_event("connect", accept_socket)
    app.wsgi_app = ConnectionLimiter(app.wsgi_app, settings.max_socket_count)  # type: ignore[method-assign]
