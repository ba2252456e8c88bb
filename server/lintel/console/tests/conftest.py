import pytest

from lintel.accounts.tests.factories import StaffUserFactory
from lintel.console.tests.pages import create_console_client


@pytest.fixture
def administrator(site):
    return StaffUserFactory(site=site, role="admin", name="Irene Soto")


@pytest.fixture
def console_client(administrator):
    return create_console_client(administrator)


@pytest.fixture
def operator_client(db):
    return create_console_client(StaffUserFactory(site=None, is_superuser=True))
