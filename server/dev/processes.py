"""Starts local server processes for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from typing import TypeVar
from urllib.parse import urlsplit

from django.conf import settings
from django.db import connection

from config.settings.environment import BASE_DIR

Result = TypeVar("Result")

STARTUP_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class DaphneServer:
    url: str
    process: subprocess.Popen[bytes]


def wait_until(condition: Callable[[], Result], *, timeout_seconds: float = 30) -> Result:
    """Return the first truthy result of `condition`, or raise TimeoutError."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was still false after {timeout_seconds} seconds.")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def find_free_port() -> int:
    """Return a port in TIME_WAIT, which a server with SO_REUSEADDR can bind.

    While that state lasts, 60 seconds on Linux, the kernel assigns the port to no other socket.
    """
    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        socket.create_connection(listener.getsockname()),
    ):
        # The side that closes first enters TIME_WAIT.
        accepted_socket, _ = listener.accept()
        accepted_socket.close()
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def build_database_url(database_name: str) -> str:
    """Return DATABASE_URL with its database replaced by `database_name`."""
    url = urlsplit(os.environ["DATABASE_URL"])
    return f"{url.scheme}://{url.netloc}/{database_name}?{url.query}"


@contextmanager
def run_process(
    command: Sequence[str], environment: Mapping[str, str] | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `command` on this process's database, Redis namespace and media directory."""
    shared_environment = {
        "DATABASE_URL": build_database_url(connection.settings_dict["NAME"]),
        "REDIS_KEY_PREFIX": settings.REDIS_KEY_PREFIX,
        "MEDIA_ROOT": settings.MEDIA_ROOT,
    }
    process_environment = {**os.environ, **shared_environment, **(environment or {})}
    with subprocess.Popen(command, cwd=BASE_DIR, env=process_environment) as process:
        try:
            yield process
        finally:
            process.kill()


@contextmanager
def run_daphne(
    *, port: int | None = None, environment: Mapping[str, str] | None = None
) -> Iterator[DaphneServer]:
    port = port or find_free_port()
    url = f"http://127.0.0.1:{port}"
    command = [sys.executable, "-m", "daphne", "-v0", f"--port={port}", "config.asgi:application"]
    with run_process(command, {"PUBLIC_URL": url, **(environment or {})}) as process:
        wait_until(lambda: is_port_open(port), timeout_seconds=STARTUP_TIMEOUT_SECONDS)
        yield DaphneServer(url, process)
