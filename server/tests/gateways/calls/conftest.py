import sys
from contextlib import ExitStack
from urllib.parse import urlsplit

import pytest

from dev.processes import STARTUP_TIMEOUT_SECONDS, run_process, wait_until
from lintel.calls.credentials import issue_intercom_secret
from lintel.calls.services.intercoms import is_connected
from lintel.calls.tests.factories import IntercomFactory
from tests.gateways.calls.baresip import run_baresip
from tests.gateways.calls.gateways import run_janus, run_kamailio
from tests.gateways.namespace import LAN_ADDRESS
from tests.support.webrtc import run_webrtc_phone

ENVIRONMENT = {
    "JANUS_API_SECRET": "janus-secret",
    "SIP_HOOK_SECRET": "hook-secret",
    "SIP_LAN_ADDRESS": LAN_ADDRESS,
}


@pytest.fixture
def server(network_namespace, start_server):
    return start_server(environment=ENVIRONMENT)


@pytest.fixture
def intercom(site):
    return IntercomFactory(site=site, protocol="sip")


@pytest.fixture
def sip_password(intercom):
    return issue_intercom_secret(intercom)


@pytest.fixture
def restart_janus(network_namespace, exit_stack, tmp_path):
    janus_stack = exit_stack.enter_context(ExitStack())

    def restart_process():
        janus_stack.close()
        janus_stack.enter_context(run_janus(ENVIRONMENT, tmp_path))

    return restart_process


@pytest.fixture
def gateways(server, restart_janus, exit_stack, tmp_path, intercom, sip_password):
    kamailio_environment = {**ENVIRONMENT, "SERVER_PORT": str(urlsplit(server.url).port)}
    exit_stack.enter_context(run_kamailio(kamailio_environment, tmp_path))
    restart_janus()
    bridge_command = [sys.executable, "manage.py", "run_sip_bridge"]
    exit_stack.enter_context(run_process(bridge_command, ENVIRONMENT))
    wait_until(lambda: is_connected(intercom), timeout_seconds=STARTUP_TIMEOUT_SECONDS)


@pytest.fixture
def start_baresip(gateways, exit_stack, tmp_path, intercom):
    return lambda password, **options: exit_stack.enter_context(
        run_baresip(tmp_path, intercom.sip_username, password, **options)
    )


@pytest.fixture
def baresip(start_baresip, sip_password):
    return start_baresip(sip_password)


@pytest.fixture
def phone(server, connect_socket, exit_stack, staff_user):
    socket = connect_socket(server, staff_user)
    return exit_stack.enter_context(run_webrtc_phone(socket, LAN_ADDRESS))
