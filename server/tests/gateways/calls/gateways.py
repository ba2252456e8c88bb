"""Runs Kamailio and Janus with the files in deploy/."""

import os
import signal
import subprocess
from contextlib import contextmanager
from pathlib import Path
from string import Template

from dev.processes import STARTUP_TIMEOUT_SECONDS, is_port_open, wait_until

DEPLOY_DIRECTORY = Path(__file__).parents[4] / "deploy"
JANUS_PORT = 8188


@contextmanager
def run_process_group(command, **options):
    with subprocess.Popen(
        command, stdin=subprocess.DEVNULL, start_new_session=True, **options
    ) as process:
        try:
            yield
        finally:
            os.killpg(process.pid, signal.SIGKILL)


def run_kamailio(environment, runtime_directory):
    command = ["kamailio", "-DD", "-f", DEPLOY_DIRECTORY / "kamailio.cfg", "-Y", runtime_directory]
    return run_process_group(command, env={**os.environ, **environment})


@contextmanager
def run_janus(environment, configuration_directory):
    for template_path in (DEPLOY_DIRECTORY / "janus").glob("*.jcfg"):
        configuration = Template(template_path.read_text()).substitute(environment)
        (configuration_directory / template_path.name).write_text(configuration)
    with run_process_group(["janus", f"--configs-folder={configuration_directory}"]):
        wait_until(lambda: is_port_open(JANUS_PORT), timeout_seconds=STARTUP_TIMEOUT_SECONDS)
        yield
