import pytest

from tests.gateways.namespace import isolate_network


@pytest.fixture
def network_namespace(exit_stack):
    """Isolate the test. Request it before any fixture that starts a process or opens a socket."""
    return exit_stack.enter_context(isolate_network())
