"""Runs a test in a network namespace of its own, from which no packet can leave."""

import ctypes
import os
import signal
import subprocess
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory
from urllib.parse import urlsplit

from django.conf import settings

from dev.processes import is_port_open, wait_until

CLONE_NEWNET = 0x40000000
CURRENT_NAMESPACE_PATH = Path("/proc/thread-self/ns/net")
LAN_INTERFACE = "lan0"
LAN_ADDRESS = "10.77.0.1"

# os.unshare() and os.setns() need Python 3.12.
libc = ctypes.CDLL(None, use_errno=True)


@dataclass(frozen=True)
class NetworkNamespace:
    path: str

    def run_command(self, *command):
        """Run `command` to completion in this namespace, whichever one the caller is in."""
        subprocess.run(["nsenter", f"--net={self.path}", *command], check=True)

    def add_address(self, address):
        self.run_command("ip", "address", "add", f"{address}/24", "dev", LAN_INTERFACE)


@contextmanager
def isolate_network():
    """Move this thread, and the threads and processes it starts, into a new namespace.

    The namespace has loopback, LAN_ADDRESS on LAN_INTERFACE and no default route. PostgreSQL and
    Redis stay reachable on their loopback ports through Unix sockets, which cross namespaces.
    """
    with ExitStack() as stack:
        socket_directory = Path(stack.enter_context(TemporaryDirectory()))
        paths_by_port = {port: socket_directory / str(port) for port in list_service_ports()}
        for port, path in paths_by_port.items():
            stack.enter_context(run_socat(f"UNIX-LISTEN:{path}", f"TCP:127.0.0.1:{port},nodelay"))
            wait_until(path.exists)

        namespace = stack.enter_context(enter_new_namespace())
        create_interfaces(namespace)
        for port, path in paths_by_port.items():
            listen_address = f"TCP4-LISTEN:{port},bind=127.0.0.1,nodelay"
            stack.enter_context(run_socat(listen_address, f"UNIX-CONNECT:{path}"))
            wait_until(partial(is_port_open, port))
        yield namespace


def list_service_ports():
    """Return the TCP ports of PostgreSQL and Redis. A URL without a host names a Unix socket."""
    services = [(urlsplit(os.environ["DATABASE_URL"]), 5432), (urlsplit(settings.REDIS_URL), 6379)]
    return [url.port or default_port for url, default_port in services if url.hostname]


@contextmanager
def run_socat(listen_address, target_address):
    command = ["socat", f"{listen_address},fork,backlog=128", target_address]
    with subprocess.Popen(command, start_new_session=True) as process:
        try:
            yield
        finally:
            # The process group includes the child that socat forks for each connection.
            os.killpg(process.pid, signal.SIGKILL)


@contextmanager
def enter_new_namespace():
    with CURRENT_NAMESPACE_PATH.open() as original_namespace:
        check_system_call("unshare", libc.unshare(CLONE_NEWNET))
        try:
            with CURRENT_NAMESPACE_PATH.open() as new_namespace:
                yield NetworkNamespace(f"/proc/{os.getpid()}/fd/{new_namespace.fileno()}")
        finally:
            check_system_call("setns", libc.setns(original_namespace.fileno(), CLONE_NEWNET))


def check_system_call(name, return_code):
    if return_code != 0:
        raise OSError(ctypes.get_errno(), f"{name}(CLONE_NEWNET) failed; it requires root.")


def create_interfaces(namespace):
    namespace.run_command("ip", "link", "set", "lo", "up")
    namespace.run_command("ip", "link", "add", LAN_INTERFACE, "type", "veth", "peer", "lan0-peer")
    namespace.run_command("ip", "link", "set", "lan0-peer", "multicast", "off", "up")
    namespace.run_command("ip", "link", "set", LAN_INTERFACE, "multicast", "off", "up")
    namespace.add_address(LAN_ADDRESS)
