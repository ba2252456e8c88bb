"""Keeps one on-demand MediaMTX path per relayed camera, named after the camera's id."""

import logging
from typing import Any

import httpx
from cryptography import x509
from cryptography.hazmat.primitives.hashes import SHA256
from django.conf import settings

from lintel.cameras.models import Camera
from lintel.cameras.queries import select_connectable_cameras
from lintel.cameras.sources import build_checked_source_url
from lintel.devices.addresses import AddressNotAllowedError

logger = logging.getLogger(__name__)

API_TIMEOUT_SECONDS = 5
PATHS_PER_PAGE = 1000

PathConfiguration = dict[str, Any]


def reconcile_relay_paths() -> None:
    """Create, update and delete paths to match the cameras. MediaMTX loses them on restart."""
    if not settings.MEDIAMTX_API_URL:
        return
    base_url = f"{settings.MEDIAMTX_API_URL}/v3/config/paths"
    try:
        with httpx.Client(base_url=base_url, timeout=API_TIMEOUT_SECONDS, trust_env=False) as api:
            update_paths(api, fetch_paths(api), build_expected_paths())
    except httpx.HTTPError as error:
        logger.warning("Request to MEDIAMTX_API_URL failed: %s", error)


def update_paths(
    api: httpx.Client,
    actual_paths: dict[str, PathConfiguration],
    expected_paths: dict[str, PathConfiguration],
) -> None:
    for name in actual_paths.keys() - expected_paths.keys():
        log_rejection(name, api.delete(f"delete/{name}"))
    for name, expected_path in expected_paths.items():
        is_current = expected_path.items() <= actual_paths.get(name, {}).items()
        if not is_current:
            log_rejection(name, api.post(f"replace/{name}", json=expected_path))


def log_rejection(path_name: str, response: httpx.Response) -> None:
    # The body is omitted because it can quote `source`, which holds the password.
    if response.is_error:
        logger.warning("MediaMTX returned status %d for path %s.", response.status_code, path_name)


def fetch_paths(api: httpx.Client) -> dict[str, PathConfiguration]:
    paths: dict[str, PathConfiguration] = {}
    page_index, page_count = 0, 1
    while page_index < page_count:
        response = api.get("list", params={"page": page_index, "itemsPerPage": PATHS_PER_PAGE})
        page = response.raise_for_status().json()
        paths.update({path["name"]: path for path in page["items"]})
        page_index, page_count = page_index + 1, page["pageCount"]
    return paths


def build_expected_paths() -> dict[str, PathConfiguration]:
    """Return the path of each relayed camera that passes the address check."""
    paths = {}
    for camera in select_connectable_cameras().iterator():
        if not camera.is_relayed:
            continue
        try:
            paths[str(camera.id)] = build_path(camera)
        except (AddressNotAllowedError, OSError):
            # The camera's connection check reports this failure.
            continue
    return paths


def build_path(camera: Camera) -> PathConfiguration:
    return {
        "source": build_checked_source_url(camera),
        "sourceFingerprint": get_fingerprint(camera.certificate) if camera.certificate else "",
        "sourceOnDemand": True,
    }


def get_fingerprint(certificate: str) -> str:
    return x509.load_pem_x509_certificate(certificate.encode()).fingerprint(SHA256()).hex()
