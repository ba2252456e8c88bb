import ipaddress
import socket
from collections.abc import Sequence


class AddressNotAllowedError(Exception):
    """The host resolves to no address inside the site's `device_networks`."""


def resolve_device_address(host: str, device_networks: Sequence[str]) -> str:
    """Return the first IP address of `host` that is inside `device_networks`.

    Connect to the result, not to `host`: a second DNS lookup can return another address.
    Raises AddressNotAllowedError if there is none, and OSError if `host` does not resolve.
    """
    networks = [ipaddress.ip_network(network) for network in device_networks]
    try:
        address_records = socket.getaddrinfo(host, None, type=socket.SOCK_STREAM)
    except UnicodeError as error:
        raise socket.gaierror("host is not a valid DNS name.") from error
    for *_, socket_address in address_records:
        address = ipaddress.ip_address(socket_address[0])
        if any(address in network for network in networks):
            return str(address)
    raise AddressNotAllowedError("host resolves to no address inside device_networks.")
