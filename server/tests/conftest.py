import sys

import httpx
import pytest

from dev.processes import (
    STARTUP_TIMEOUT_SECONDS,
    find_free_port,
    is_port_open,
    run_process,
    wait_until,
)


@pytest.fixture
def start_simulator(exit_stack, settings):
    """Return a function that starts run_simulators and returns a client of one simulator."""

    def start_process(simulator_name, **environment):
        port = find_free_port()
        settings.SIMULATOR_URL = f"http://127.0.0.1:{port}"
        settings.CONTROLLER_TIMEOUT_SECONDS = 60
        command = [sys.executable, "manage.py", "run_simulators"]
        exit_stack.enter_context(run_process(command, {"SIMULATOR_PORT": str(port), **environment}))
        wait_until(lambda: is_port_open(port), timeout_seconds=STARTUP_TIMEOUT_SECONDS)
        base_url = f"{settings.SIMULATOR_URL}/{simulator_name}"
        client = httpx.Client(base_url=base_url, timeout=60, trust_env=False)
        return exit_stack.enter_context(client)

    return start_process
