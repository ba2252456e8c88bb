"""The HTTP client for requests to devices."""

import asyncio
import ssl
from collections.abc import Sequence
from contextlib import aclosing
from functools import lru_cache
from typing import Any

import httpx

from lintel.devices.addresses import resolve_device_address

MAX_RESPONSE_BYTES = 256 * 1024


class ResponseTooLargeError(httpx.TransportError):
    pass


def create_device_client(
    device_networks: Sequence[str],
    *,
    certificate: str = "",
    max_response_bytes: int = MAX_RESPONSE_BYTES,
    **client_options: Any,
) -> httpx.AsyncClient:
    """Return a client that connects only inside `device_networks` and follows no redirect.

    `certificate` is the device's own, in PEM; without it, public authorities are trusted.
    The caller sets the deadline with asyncio.timeout(), because httpx's timeout is per read.
    """
    transport = DeviceTransport(device_networks, get_ssl_context(certificate), max_response_bytes)
    return httpx.AsyncClient(
        transport=transport, follow_redirects=False, trust_env=False, timeout=None, **client_options
    )


@lru_cache(maxsize=256)
def get_ssl_context(certificate: str) -> ssl.SSLContext:
    if not certificate:
        return httpx.create_ssl_context(trust_env=False)
    context = ssl.create_default_context(cadata=certificate)
    # The certificate itself identifies the device; it rarely names the device's address.
    context.check_hostname = False
    context.verify_flags = ssl.VERIFY_X509_PARTIAL_CHAIN
    return context


class DeviceTransport(httpx.AsyncHTTPTransport):
    def __init__(
        self, device_networks: Sequence[str], ssl_context: ssl.SSLContext, max_response_bytes: int
    ) -> None:
        super().__init__(verify=ssl_context)
        self.device_networks = device_networks
        self.max_response_bytes = max_response_bytes

    async def handle_async_request(self, request: httpx.Request) -> httpx.Response:
        host = request.url.raw_host.decode()
        address = await asyncio.to_thread(resolve_device_address, host, self.device_networks)
        checked_request = httpx.Request(
            request.method,
            request.url.copy_with(host=address),
            headers=request.headers,
            stream=request.stream,
            extensions={**request.extensions, "sni_hostname": host},
        )
        checked_request.headers["Accept-Encoding"] = "identity"
        async with aclosing(await super().handle_async_request(checked_request)) as response:
            content = await self.read_content(response)
        # Never decompress: a small compressed body can expand past max_response_bytes.
        response.headers.pop("Content-Encoding", None)
        return httpx.Response(response.status_code, headers=response.headers, content=content)

    async def read_content(self, response: httpx.Response) -> bytes:
        content = bytearray()
        async for chunk in response.aiter_raw():
            content += chunk
            if len(content) > self.max_response_bytes:
                raise ResponseTooLargeError(f"Response exceeds {self.max_response_bytes} bytes.")
        return bytes(content)
