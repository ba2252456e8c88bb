"""A copy of the server as an operator runs it: no dev/, no tests and no dev dependency."""

import configparser
import secrets
import shlex
import shutil
import subprocess
import sysconfig
import tomllib
import venv
from importlib.metadata import distributions
from pathlib import Path

from cryptography.fernet import Fernet
from packaging.utils import canonicalize_name

from config.settings.environment import BASE_DIR

DEPLOY_DIRECTORY = BASE_DIR.parent / "deploy"


def build_required_environment():
    return {
        "SECRET_KEY": secrets.token_hex(32),
        "DEVICE_CREDENTIAL_KEYS": Fernet.generate_key().decode(),
        "DATABASE_URL": "postgres:///lintel",
        "REDIS_URL": "redis://redis.invalid/0",
        "PUBLIC_URL": "https://desk.example.com",
        "DEFAULT_FROM_EMAIL": "desk@example.com",
        "MEDIA_ROOT": "/var/lib/lintel/media",
    }


def install_release(server_directory):
    excluded_names = shutil.ignore_patterns("tests")
    for name in ["config", "lintel", "locale"]:
        shutil.copytree(BASE_DIR / name, server_directory / name, ignore=excluded_names)
    shutil.copy(BASE_DIR / "manage.py", server_directory)
    create_virtual_environment(server_directory / ".venv")


def create_virtual_environment(directory):
    """Link the installed packages of the lock file's main group, which needs no package index."""
    venv.create(directory, symlinks=True)
    site_packages = Path(sysconfig.get_path("purelib", "venv", {"base": directory}))
    for path in list_main_package_paths():
        (site_packages / path.name).symlink_to(path)


def list_main_package_paths():
    packages = tomllib.loads((BASE_DIR / "poetry.lock").read_text())["package"]
    main_names = {package["name"] for package in packages if "main" in package["groups"]}
    return {
        distribution.locate_file(file.parts[0])
        for distribution in distributions()
        if canonicalize_name(distribution.name) in main_names
        for file in distribution.files
        if file.parts[0] != ".."
    }


def create_database(postgresql):
    """Run deploy/create-database.sql on a private server and return the new DATABASE_URL."""
    script_path = DEPLOY_DIRECTORY / "create-database.sql"
    subprocess.run(["psql", "--file", script_path, postgresql.build_url()], check=True)
    return postgresql.build_url("lintel", "lintel")


def read_unit_command(unit_name, root_directory, instance=""):
    """Return ExecStart of a systemd unit, with its paths moved to `root_directory`."""
    unit = configparser.ConfigParser(interpolation=None)
    unit.read(DEPLOY_DIRECTORY / "systemd" / f"{unit_name}.service")
    command = unit["Service"]["ExecStart"].replace("%i", str(instance))
    for production_directory in ["/opt/lintel", "/var/lib/lintel"]:
        command = command.replace(production_directory, str(root_directory))
    return shlex.split(command)
