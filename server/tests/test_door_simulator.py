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
from dev.seed.doors import seed_doors
from lintel.access.models import AccessPoint
from lintel.access.tasks import check_access_points
from lintel.alerts.models import Incident


@pytest.fixture
def start_simulator(exit_stack, settings):
    def start(**environment):
        port = find_free_port()
        settings.SIMULATOR_URL = f"http://127.0.0.1:{port}"
        settings.CONTROLLER_TIMEOUT_SECONDS = 60
        command = [sys.executable, "manage.py", "run_simulators"]
        exit_stack.enter_context(run_process(command, {"SIMULATOR_PORT": str(port), **environment}))
        wait_until(lambda: is_port_open(port), timeout_seconds=STARTUP_TIMEOUT_SECONDS)
        base_url = f"{settings.SIMULATOR_URL}/controllers"
        return exit_stack.enter_context(
            httpx.Client(base_url=base_url, timeout=60, trust_env=False)
        )

    return start


def create_door(simulator, site):
    return simulator.post("/", json={"siteId": str(site.id), "name": "Lobby"}).json()["id"]


def test_simulator_counts_open_commands(start_simulator, site, staff_client):
    simulator = start_simulator()
    door_id = create_door(simulator, site)

    staff_client.post(f"/access-points/{door_id}/open")

    assert simulator.get(f"/{door_id}").json()["openCount"] == 1


def test_simulated_event_reaches_webhook(start_simulator, server, site):
    simulator = start_simulator(PUBLIC_URL=server.url)

    simulator.post(f"/{create_door(simulator, site)}/events", json={"kind": "forced"})

    assert Incident.objects.get().location == "Lobby"


def test_only_service_door_of_demo_site_is_offline(start_simulator, staff_user):
    start_simulator()
    seed_doors(staff_user)

    check_access_points()

    assert AccessPoint.objects.get(online=False).name == "Service door"
