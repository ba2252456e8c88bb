"""Private PostgreSQL and Redis servers on loopback, which a test can stop and start."""

import os
import shutil
import signal
import socket
import subprocess
from contextlib import contextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.processes import find_free_port, is_port_open, wait_until

# PostgreSQL refuses to run as root.
POSTGRESQL_USER = "postgres" if os.geteuid() == 0 else os.geteuid()


@contextmanager
def run_process_group(command, **options):
    """Run `command`, and afterwards kill it together with its child processes."""
    with subprocess.Popen(command, start_new_session=True, **options) as process:
        try:
            yield process
        finally:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)


@contextmanager
def reserve_port():
    """Yield a port that a server can bind, and that Linux does not assign to any other socket."""
    with socket.socket() as reservation:
        reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
        reservation.bind(("127.0.0.1", 0))
        yield reservation.getsockname()[1]


class PostgresqlServer:
    def __init__(self, data_directory):
        self.data_directory = data_directory
        self.port = find_free_port()

    def build_url(self, user="postgres", database_name="postgres"):
        return f"postgres://{user}@127.0.0.1:{self.port}/{database_name}"

    def initialize(self):
        shutil.chown(self.data_directory, POSTGRESQL_USER)
        self.run_pg_ctl("init", "-o", "--username=postgres --auth=trust --encoding=UTF8 --no-sync")

    def start(self):
        options = f"-h 127.0.0.1 -p {self.port} -c unix_socket_directories= -c fsync=off"
        self.run_pg_ctl("start", "-o", options)

    def crash(self):
        """Stop without a checkpoint, so that the next start replays the write-ahead log."""
        self.run_pg_ctl("stop", "--mode=immediate")

    def run_pg_ctl(self, *arguments):
        binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        command = [Path(binary_directory, "pg_ctl"), "--silent", "--pgdata=.", *arguments]
        subprocess.run(command, user=POSTGRESQL_USER, cwd=self.data_directory, check=True)


@contextmanager
def run_postgresql():
    with TemporaryDirectory() as data_directory:
        server = PostgresqlServer(data_directory)
        server.initialize()
        server.start()
        try:
            yield server
        finally:
            if is_port_open(server.port):
                server.crash()


class RedisServer:
    def __init__(self):
        self.port = find_free_port()
        self.url = f"redis://127.0.0.1:{self.port}/0"

    def start(self):
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self.process = subprocess.Popen(command, stdout=subprocess.DEVNULL)
        wait_until(lambda: is_port_open(self.port))

    def crash(self):
        """Kill the process, which loses every key."""
        self.process.kill()
        self.process.wait()


@contextmanager
def run_redis():
    server = RedisServer()
    server.start()
    try:
        yield server
    finally:
        server.crash()
