import ssl
import subprocess
from contextlib import ExitStack, contextmanager
from functools import partial

import httpx
import pytest
from django.conf import settings
from django.db import connection

from dev.processes import (
    STARTUP_TIMEOUT_SECONDS,
    build_database_url,
    is_port_open,
    wait_until,
)
from lintel.access.tests.fake_controller import run_fake_controller
from tests.gateways.deployment.nginx import run_nginx
from tests.gateways.deployment.release import (
    build_required_environment,
    install_release,
    read_unit_command,
)
from tests.support.accounts import issue_access_token
from tests.support.services import reserve_port, run_process_group


class Deployment:
    """A release with production settings, on the test database."""

    def __init__(self, root_directory, https_port, daphne_ports):
        self.root_directory = root_directory
        self.server_directory = root_directory / "server"
        self.log_path = root_directory / "journal.log"
        self.https_port = https_port
        self.daphne_ports = daphne_ports
        self.environment = build_required_environment() | {
            "SECRET_KEY": settings.SECRET_KEY,
            "DATABASE_URL": build_database_url(connection.settings_dict["NAME"]),
            "REDIS_URL": settings.REDIS_URL,
            "REDIS_KEY_PREFIX": f"{settings.REDIS_KEY_PREFIX}-deployment",
            "PUBLIC_URL": f"https://127.0.0.1:{self.https_port}",
            "MEDIA_ROOT": str(root_directory / "media"),
        }

    def run_python(self, *arguments):
        command = [self.server_directory / ".venv/bin/python", *arguments]
        return subprocess.run(
            command, cwd=self.server_directory, env=self.environment, capture_output=True, text=True
        )

    @contextmanager
    def run_unit(self, unit_name, instance=""):
        command = read_unit_command(unit_name, self.root_directory, instance)
        with (
            self.log_path.open("a") as log,
            run_process_group(
                command, cwd=self.server_directory, env=self.environment, stdout=log, stderr=log
            ),
        ):
            yield


@pytest.fixture(scope="package")
def deployment(django_db_setup, tmp_path_factory):
    with ExitStack() as stack:
        https_port, *daphne_ports = [stack.enter_context(reserve_port()) for _ in range(3)]
        deployment = Deployment(tmp_path_factory.mktemp("release"), https_port, daphne_ports)
        install_release(deployment.server_directory)
        deployment.run_python("manage.py", "collectstatic", "--no-input").check_returncode()
        for port in deployment.daphne_ports:
            stack.enter_context(deployment.run_unit("lintel-daphne@", port))
        for port in deployment.daphne_ports:
            wait_until(partial(is_port_open, port), timeout_seconds=STARTUP_TIMEOUT_SECONDS)
        yield deployment


@pytest.fixture
def relay(exit_stack):
    """An HTTP server in the position of MediaMTX that records its requests."""
    return exit_stack.enter_context(run_fake_controller())


@pytest.fixture
def daphne_ports(deployment):
    return deployment.daphne_ports


@pytest.fixture
def nginx(exit_stack, tmp_path, deployment, daphne_ports, relay):
    """A new nginx for each test, with empty logs and rate counters."""
    return exit_stack.enter_context(
        run_nginx(
            tmp_path,
            https_port=deployment.https_port,
            daphne_ports=daphne_ports,
            relay_port=relay.server_port,
        )
    )


@pytest.fixture
def ssl_context(nginx):
    return ssl.create_default_context(cafile=nginx.certificate_path)


@pytest.fixture
def connect_https(exit_stack, nginx, ssl_context):
    def connect(local_address="127.0.0.1"):
        transport = httpx.HTTPTransport(verify=ssl_context, local_address=local_address)
        client = httpx.Client(base_url=nginx.url, transport=transport, timeout=60, trust_env=False)
        return exit_stack.enter_context(client)

    return connect


@pytest.fixture
def https_client(connect_https):
    return connect_https()


@pytest.fixture
def phone(connect_https, staff_user):
    client = connect_https()
    client.headers["Authorization"] = f"Bearer {issue_access_token(staff_user)}"
    return client
