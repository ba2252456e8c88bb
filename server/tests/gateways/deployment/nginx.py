"""Runs deploy/nginx.conf with only its addresses and file paths replaced."""

import getpass
import subprocess
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from dev.processes import find_free_port, is_port_open, wait_until
from tests.gateways.deployment.release import DEPLOY_DIRECTORY
from tests.support.services import run_process_group

MAIN_CONFIGURATION = f"""
daemon off;
user {getpass.getuser()};
pid nginx.pid;
error_log error.log info;
events {{}}
http {{
    client_body_temp_path client_body;
    fastcgi_temp_path fastcgi;
    proxy_temp_path proxy;
    scgi_temp_path scgi;
    uwsgi_temp_path uwsgi;
    access_log access.log;
    include lintel.conf;
}}
"""


@dataclass(frozen=True)
class Nginx:
    directory: Path
    http_port: int
    https_port: int

    @property
    def url(self):
        return f"https://127.0.0.1:{self.https_port}"

    @property
    def certificate_path(self):
        return self.directory / "fullchain.pem"

    def read_logs(self):
        return "".join(path.read_text() for path in self.directory.glob("*.log"))


@contextmanager
def run_nginx(directory, *, https_port, daphne_ports, relay_port):
    nginx = Nginx(directory, find_free_port(), https_port)
    replacements = {
        "listen 80": f"listen 127.0.0.1:{nginx.http_port}",
        "listen 443": f"listen 127.0.0.1:{https_port}",
        "listen [::]": "# listen [::]",
        "127.0.0.1:8000": f"127.0.0.1:{daphne_ports[0]}",
        "127.0.0.1:8001": f"127.0.0.1:{daphne_ports[1]}",
        "127.0.0.1:8888": f"127.0.0.1:{relay_port}",
        "/etc/lintel/tls": str(directory),
        "/var/log/nginx": str(directory),
    }
    configuration = (DEPLOY_DIRECTORY / "nginx.conf").read_text()
    for production_text, test_text in replacements.items():
        assert production_text in configuration
        configuration = configuration.replace(production_text, test_text)
    (directory / "lintel.conf").write_text(configuration)
    (directory / "nginx.conf").write_text(MAIN_CONFIGURATION)
    create_certificate(directory)

    with run_process_group(["nginx", "-p", directory, "-c", "nginx.conf", "-e", "stderr"]):
        wait_until(lambda: is_port_open(https_port))
        yield nginx


def create_certificate(directory):
    command = (
        "openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -noenc -subj /CN=lintel "
        "-addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)
