"""Requests as the app sends them: a write keeps its id and is repeated until it is acknowledged."""

from uuid import uuid4

import httpx

from dev.processes import wait_until
from tests.support.bodies import build_visit_body

RECOVERY_TIMEOUT_SECONDS = 120


def post_until_acknowledged(phone, path, body):
    def attempt_post():
        try:
            response = phone.post(path, json=body)
        except httpx.TransportError:
            return None
        return None if response.is_server_error else response.raise_for_status()

    return wait_until(attempt_post, timeout_seconds=RECOVERY_TIMEOUT_SECONDS)


def check_in_visitor(phone, unit):
    """Register a visit, mark its entry and return its id."""
    visit_id = post_until_acknowledged(phone, "/visits", build_visit_body(unit)).json()["id"]
    post_until_acknowledged(phone, f"/visits/{visit_id}/entry", {"eventId": str(uuid4())})
    return visit_id


def start_check_ins(executor, phone, unit):
    """Start 40 check-ins, and return their futures as soon as the first is acknowledged."""
    futures = [executor.submit(check_in_visitor, phone, unit) for _ in range(40)]
    futures[0].result()
    return futures


def list_values(phone, path, field_name):
    """Return the sorted values of `field_name` on the first page of the list at `path`."""
    return sorted(row[field_name] for row in phone.get(path).json()["results"])


def wait_until_ready(phone):
    return wait_until(
        lambda: phone.get("/internal/ready").is_success, timeout_seconds=RECOVERY_TIMEOUT_SECONDS
    )
