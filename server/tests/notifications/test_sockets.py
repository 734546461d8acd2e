"""Sockets on the production web server."""

import os
from contextlib import ExitStack

import pytest
from sqlalchemy import text
from websocket import WebSocketBadStatusException, WebSocketConnectionClosedException

from candela.database import session
from candela.notifications.events import publish_event
from tests.builders import build_quotation_body, create_access_token, create_user
from tests.support.processes import build_environment, is_healthy, run_web_server
from tests.support.sockets import SocketClient, open_websocket

pytestmark = pytest.mark.skipif(os.name == "nt", reason="gunicorn does not run on Windows")


@pytest.fixture(scope="module")
def port(database_url, media_directory):
    with run_web_server(build_environment(database_url, media_directory)) as server:
        yield server.port


@pytest.fixture
def member_socket(port, member):
    with SocketClient(port, create_access_token(member)) as client:
        yield client


def commit_event(name, payload=None, user_id=None):
    publish_event(name, payload, user_id)
    session.commit()


def test_write_in_another_process_reaches_the_owner(member_socket, member_client):
    body = build_quotation_body()

    member_client.put(f"/docs/quotations/{body['id']}", json=body)

    assert member_socket.receive_event() == ["sync"]


def test_event_for_another_user_is_not_delivered(member_socket, member):
    commit_event("engagement", {"owner": "colleague"}, create_user().id)
    commit_event("engagement", {"owner": "member"}, member.id)

    assert member_socket.receive_event() == ["engagement", {"owner": "member"}]


def test_rolled_back_event_is_not_delivered(member_socket):
    publish_event("engagement", {"committed": False})
    session.rollback()
    commit_event("engagement", {"committed": True})

    assert member_socket.receive_event() == ["engagement", {"committed": True}]


def test_invalid_token_is_refused(port):
    with SocketClient(port, "not-a-token") as client:
        assert client.refusal == "unauthorized"


def test_disabled_user_is_refused(port, app):
    with SocketClient(port, create_access_token(create_user(active=False))) as client:
        assert client.refusal == "access_removed"


@pytest.mark.parametrize("changes", [{"active": False}, {"password": "a new password"}])
def test_revocation_disconnects_the_socket(member_socket, member, admin_client, changes):
    admin_client.patch(f"/users/{member.id}", json=changes)

    received = [member_socket.receive_event(), member_socket.receive_event()]

    assert received == [["sync"], ["disconnect"]]


def test_lost_listener_reconnects_and_tells_phones_to_sync(member_socket):
    session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND application_name = 'candela-relay'"
        )
    )

    assert member_socket.receive_event() == ["sync"]


def test_excess_and_silent_sockets_do_not_stop_http(server_environment, member):
    environment = {**server_environment, "MAX_SOCKET_COUNT": "3"}
    with run_web_server(environment) as server, ExitStack() as stack:
        signed_in = stack.enter_context(SocketClient(server.port, create_access_token(member)))
        silent_sockets = [open_websocket(server.port) for _ in range(2)]
        for silent_socket in silent_sockets:
            stack.callback(silent_socket.shutdown)

        with pytest.raises(WebSocketBadStatusException, match="503"):
            open_websocket(server.port)
        assert is_healthy(server.port)

        # The server closes a socket that never signs in, and keeps the one that did.
        silent_sockets[0].recv()
        with pytest.raises(WebSocketConnectionClosedException):
            silent_sockets[0].recv()
        commit_event("sync")
        assert signed_in.receive_event() == ["sync"]
