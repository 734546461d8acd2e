"""Runs the production web server and the worker as child processes on loopback."""

import http.client
import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import IO, TypeVar

from candela.settings import Settings
from tests.support.databases import SERVER_DIRECTORY

SECRET_KEY = "a-secret-key-for-tests-and-benchmarks-only"

Result = TypeVar("Result")


@dataclass(frozen=True)
class WebServer:
    port: int
    process: subprocess.Popen

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"


def wait_until(condition: Callable[[], Result], timeout_seconds: float = 60) -> Result:
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after {timeout_seconds} s")
        time.sleep(0.05)
    return result


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def build_environment(database_url: str, media_directory: Path, **variables: str) -> dict[str, str]:
    """Return an environment that inherits none of the caller's Candela settings."""
    inherited = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in Settings.model_fields
    }
    return {
        **inherited,
        "DATABASE_URL": database_url,
        "SECRET_KEY": SECRET_KEY,
        "PUBLIC_URL": "http://127.0.0.1",
        "MEDIA_DIRECTORY": str(media_directory),
        **variables,
    }


@contextmanager
def run_python(
    arguments: list[str], environment: Mapping[str, str], output: IO | None = None
) -> Iterator[subprocess.Popen]:
    """Run the interpreter in its own process group, and kill that group on exit."""
    process = subprocess.Popen(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        stdout=output,
        stderr=output,
        start_new_session=True,
    )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def run_web_server(environment: Mapping[str, str], output: IO | None = None) -> Iterator[WebServer]:
    port = find_free_port()
    address = {"HOST": "127.0.0.1", "PORT": str(port), "PUBLIC_URL": f"http://127.0.0.1:{port}"}
    arguments = ["-m", "gunicorn", "--log-level", "warning"]
    with run_python(arguments, {**environment, **address}, output) as process:
        wait_until(lambda: process.poll() is not None or is_healthy(port))
        if process.returncode is not None:
            raise RuntimeError(f"gunicorn exited with status {process.returncode}")
        yield WebServer(port, process)


@contextmanager
def run_worker(
    environment: Mapping[str, str], output: IO | None = None
) -> Iterator[subprocess.Popen]:
    with run_python(["-m", "candela.worker"], environment, output) as process:
        yield process


def is_healthy(port: int) -> bool:
    connection = http.client.HTTPConnection("127.0.0.1", port, timeout=10)
    try:
        connection.request("GET", "/health")
        return connection.getresponse().status == 200
    except OSError:
        return False
    finally:
        connection.close()
