import asyncio
import json
import re

import httpx
import pytest
from websockets.asyncio.client import connect

from dev.processes import STARTUP_TIMEOUT_SECONDS, wait_until
from lintel.accounts.tests.factories import PASSWORD, StaffUserFactory
from lintel.calls.credentials import issue_intercom_secret
from lintel.calls.tests.factories import IntercomFactory
from tests.support.bodies import build_visit_body

pytestmark = pytest.mark.gateway


@pytest.fixture(autouse=True)
def use_production_hasher(settings):
    settings.PASSWORD_HASHERS = ["django.contrib.auth.hashers.PBKDF2PasswordHasher"]


@pytest.fixture
def intercom_secret(site):
    return issue_intercom_secret(IntercomFactory(site=site))


@pytest.mark.parametrize("module_name", ["dev", "pytest", "aiohttp"])
def test_dev_module_is_not_importable(deployment, module_name):
    assert "ModuleNotFoundError" in deployment.run_python("-c", f"import {module_name}").stderr


def test_deployment_check_is_clean(deployment):
    result = deployment.run_python("manage.py", "check", "--deploy")

    assert result.stderr + result.stdout == "System check identified no issues (0 silenced).\n"


def test_phone_signs_in(https_client, staff_user):
    credentials = {"email": staff_user.email, "password": PASSWORD}
    token = https_client.post("/auth/login", json=credentials).json()["token"]

    response = https_client.get("/auth/profile", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["name"] == "Camila Rojas"


def test_visit_event_reaches_both_processes(
    monkeypatch, nginx, connect_socket, phone, staff_user, unit
):
    monkeypatch.setenv("WEBSOCKET_CLIENT_CA_BUNDLE", str(nginx.certificate_path))
    # nginx alternates between the two processes.
    first_socket = connect_socket(nginx, staff_user)
    second_socket = connect_socket(nginx, staff_user)

    visit = phone.post("/visits", json=build_visit_body(unit)).json()

    assert first_socket.wait_for_event("visit_updated") == visit
    assert second_socket.wait_for_event("visit_updated") == visit


async def test_intercom_connects(nginx, ssl_context, intercom_secret):
    url = f"wss://127.0.0.1:{nginx.https_port}/ws/intercom"
    headers = {"Authorization": f"Bearer {intercom_secret}"}

    # The threaded client reads and writes one TLS socket concurrently, which can lose the request.
    async with connect(url, ssl=ssl_context, additional_headers=headers, proxy=None) as socket:
        message = await asyncio.wait_for(socket.recv(), timeout=30)

    assert json.loads(message)["type"] == "ready"


def test_administrator_signs_in_to_console(https_client, nginx, site):
    administrator = StaffUserFactory(site=site, role="admin")
    csrf_token = https_client.get("/console/login/").cookies["csrftoken"]

    response = https_client.post(
        "/console/login/",
        data={"username": administrator.email, "password": PASSWORD},
        headers={"Origin": nginx.url, "X-CSRFToken": csrf_token},
        follow_redirects=True,
    )

    assert (response.status_code, response.url.path) == (200, "/console/")


@pytest.mark.parametrize("page_path", ["/console/login/", "/residents/sign-in/"])
def test_static_files_of_page_are_served(https_client, page_path):
    static_paths = re.findall(r'"(/static/[^"]+)"', https_client.get(page_path).text)

    assert {https_client.get(path).status_code for path in static_paths} == {200}


def test_worker_and_beat_units_make_deployment_ready(deployment, transactional_db):
    url = f"http://127.0.0.1:{deployment.daphne_ports[0]}/internal/ready"

    with deployment.run_unit("lintel-worker"), deployment.run_unit("lintel-beat"):
        assert wait_until(
            lambda: httpx.get(url, timeout=60, trust_env=False).status_code == 200,
            timeout_seconds=STARTUP_TIMEOUT_SECONDS,
        )
