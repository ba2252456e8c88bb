import socket

import pytest

from dev.processes import find_free_port


def test_free_port_stays_bound_until_its_server_starts():
    port = find_free_port()

    with socket.socket() as other_socket, pytest.raises(OSError, match="already in use"):
        other_socket.bind(("127.0.0.1", port))
