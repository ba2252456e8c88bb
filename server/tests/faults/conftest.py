import sys
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import psutil
import pytest

from dev.processes import run_process
from lintel.access.tests.factories import AccessPointFactory


@pytest.fixture
def environment():
    """The environment of daphne and the worker. A module extends it with a private service."""
    return {"DJANGO_SETTINGS_MODULE": "tests.faults.settings"}


@pytest.fixture
def server(start_server, environment):
    return start_server(environment=environment)


@pytest.fixture
def phone(connect_http, server, staff_user):
    return connect_http(server, staff_user)


@pytest.fixture
def run_worker(environment, transactional_db):
    """Return a context manager that runs a Celery worker with beat, and ends it with SIGKILL."""

    @contextmanager
    def run():
        arguments = ["--app", "config", "--quiet", "worker", "--beat", "--concurrency=1"]
        with run_process([sys.executable, "-m", "celery", *arguments], environment) as process:
            worker = psutil.Process(process.pid)
            try:
                yield
            finally:
                # A running main process would replace its killed children.
                worker.suspend()
                for child in worker.children(recursive=True):
                    child.kill()

    return run


@pytest.fixture
def open_path(site, controller):
    access_point = AccessPointFactory(site=site, base_url=controller.url, is_default=True)
    return f"/access-points/{access_point.id}/open"


@pytest.fixture
def executor(exit_stack):
    return exit_stack.enter_context(ThreadPoolExecutor(max_workers=10))
