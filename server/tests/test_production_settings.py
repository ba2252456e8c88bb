import subprocess
import sys

import pytest

from config.settings.environment import BASE_DIR
from tests.gateways.deployment.release import build_required_environment


def load_settings(environment):
    """Import the production settings in a new process and return its stderr."""
    command = [sys.executable, "-c", "import config.settings"]
    result = subprocess.run(command, cwd=BASE_DIR, env=environment, capture_output=True, text=True)
    return result.stderr


def test_required_variables_are_sufficient():
    assert load_settings(build_required_environment()) == ""


@pytest.mark.parametrize("name", list(build_required_environment()))
def test_missing_variable_stops_start_up(name):
    environment = build_required_environment()
    del environment[name]

    assert f"ImproperlyConfigured: Set the {name} environment" in load_settings(environment)


@pytest.mark.parametrize("name", ["SECRET_KEY", "DEVICE_CREDENTIAL_KEYS"])
@pytest.mark.parametrize("value", ["", "change-me"])
def test_invalid_secret_stops_start_up(name, value):
    environment = build_required_environment() | {name: value}

    assert f"ImproperlyConfigured: {name} must" in load_settings(environment)
