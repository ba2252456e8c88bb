"""Runs the commands of docs/deployment.md as they are written there."""

import re
import subprocess

import pytest

from config.settings.environment import BASE_DIR
from lintel.packages.tests.factories import PackageFactory
from tests.gateways.deployment.release import create_database
from tests.support.bodies import build_photo_body, build_visit_body
from tests.support.services import run_postgresql

pytestmark = pytest.mark.gateway

MANUAL_PATH = BASE_DIR.parent / "docs" / "deployment.md"


def run_documented_commands(heading, environment, working_directory):
    script = re.search(rf"# {heading}\n.*?```sh\n(.*?)```", MANUAL_PATH.read_text(), re.DOTALL)[1]
    subprocess.run(["bash", "-euc", script], env=environment, cwd=working_directory, check=True)


def dump_rows(environment):
    """Return the rows of every table and the value of every sequence, as SQL statements."""
    command = ["pg_dump", "--data-only", "--inserts", environment["DATABASE_URL"]]
    statements = subprocess.check_output(command, text=True)
    return sorted(re.findall(r"^(?:INSERT|SELECT).*", statements, re.MULTILINE))


@pytest.fixture
def restore_backup(exit_stack, deployment, tmp_path):
    """Return a function that copies the deployment to a new server and returns its environment."""

    def restore():
        postgresql = exit_stack.enter_context(run_postgresql())
        environment = deployment.environment | {
            "DATABASE_URL": create_database(postgresql),
            "MEDIA_ROOT": str(tmp_path / "restored-media"),
        }
        run_documented_commands("Backup", deployment.environment, tmp_path)
        run_documented_commands("Restore", environment, tmp_path)
        return environment

    return restore


@pytest.fixture
def photo_url(phone, site):
    path = f"/packages/{PackageFactory(site=site).id}/photo"
    return phone.put(path, content=build_photo_body()).json()["photoUrl"]


@pytest.mark.usefixtures("photo_url")
def test_restored_database_has_same_rows(deployment, phone, unit, restore_backup):
    visit_id = phone.post("/visits", json=build_visit_body(unit)).json()["id"]

    restored_rows = dump_rows(restore_backup())

    assert restored_rows == dump_rows(deployment.environment)
    assert visit_id in "".join(restored_rows)


def test_restored_server_returns_same_photo(phone, photo_url, restore_backup, start_server):
    restored_server = start_server(environment=restore_backup())

    response = phone.get(restored_server.url + photo_url)

    assert (response.status_code, response.content) == (200, phone.get(photo_url).content)
