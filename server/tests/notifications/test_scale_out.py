"""Two web processes and a worker that share Redis. Runs when TEST_REDIS_URL is set."""

import os
from contextlib import ExitStack

import pytest
import requests

from tests.builders import create_access_token, create_quotation
from tests.support.processes import build_environment, run_web_server, run_worker, wait_until
from tests.support.smtp import run_smtp_server
from tests.support.sockets import SocketClient

REDIS_URL = os.environ.get("TEST_REDIS_URL", "")

pytestmark = pytest.mark.skipif(not REDIS_URL, reason="TEST_REDIS_URL is not set")


@pytest.fixture(scope="module")
def mailbox():
    with run_smtp_server() as mailbox:
        yield mailbox


@pytest.fixture(scope="module")
def servers(database_url, media_directory, mailbox):
    # With recovery out of reach, a job runs only if its message crosses Redis.
    variables = {"REDIS_URL": REDIS_URL, "JOB_STALL_SECONDS": "3600", **mailbox.variables}
    environment = build_environment(database_url, media_directory, **variables)
    with ExitStack() as stack:
        stack.enter_context(run_worker(environment))
        yield [stack.enter_context(run_web_server(environment)) for _ in range(2)]


@pytest.fixture
def http():
    with requests.Session() as http_session:
        http_session.trust_env = False
        yield http_session


@pytest.fixture
def link_token(member, member_client):
    body = {"quotationId": str(create_quotation(member).id)}
    return member_client.post("/share/quote", json=body).json["token"]


def test_open_on_one_process_reaches_a_socket_on_the_other(servers, member, link_token, http):
    with SocketClient(servers[0].port, create_access_token(member)) as socket:
        http.post(f"{servers[1].url}/s/{link_token}/events", json={"kind": "open"})

        assert {socket.receive_event()[0], socket.receive_event()[0]} == {"sync", "engagement"}


def test_job_from_a_web_process_reaches_the_worker(servers, member, link_token, http, mailbox):
    http.post(f"{servers[0].url}/s/{link_token}/events", json={"kind": "open"})

    assert wait_until(lambda: member.email in [message["To"] for message in mailbox.messages])


def test_failed_sign_ins_are_counted_across_processes(servers, app, http):
    body = {"email": f"{os.urandom(8).hex()}@example.com", "password": "wrong"}

    responses = [
        http.post(f"{servers[index % 2].url}/auth/login", json=body) for index in range(11)
    ]

    assert [response.status_code for response in responses[-2:]] == [401, 429]
