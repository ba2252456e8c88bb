import subprocess

import pytest

from tests.gateways.deployment.release import create_database
from tests.support.services import run_postgresql

pytestmark = pytest.mark.gateway

FAILING_STATEMENTS = (
    "CREATE TABLE visit (name text UNIQUE); INSERT INTO visit VALUES ('Elena'), ('Elena')"
)


def test_failed_statement_is_logged_without_its_values(capfd):
    with run_postgresql() as postgresql:
        command = ["psql", "--command", FAILING_STATEMENTS, create_database(postgresql)]
        subprocess.run(command, capture_output=True)

    server_log = capfd.readouterr().out
    assert "visit_name_key" in server_log
    assert "Elena" not in server_log
