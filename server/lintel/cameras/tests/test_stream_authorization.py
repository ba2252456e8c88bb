"""These tests have no database access, so they fail if the hook runs a query."""

from uuid import UUID

import pytest

from lintel.cameras.tokens import issue_stream_token
from tests.support.accounts import JsonClient

CAMERA_ID = UUID(int=1)
OTHER_CAMERA_ID = UUID(int=2)

pytestmark = pytest.mark.time_machine("2027-01-08T12:00:00Z", tick=False)


@pytest.fixture
def hook_body():
    query = f"_HLS_msn=7&token={issue_stream_token(CAMERA_ID)}"
    return {"action": "read", "protocol": "hls", "path": str(CAMERA_ID), "query": query}


def get_hook_status(body):
    return JsonClient().post("/internal/mediamtx/auth", body).status_code


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(0, 204), (300, 204), (301, 401)])
def test_token_is_valid_for_five_minutes(age_seconds, expected_status, hook_body, time_machine):
    time_machine.shift(age_seconds)

    assert get_hook_status(hook_body) == expected_status


def test_token_of_other_camera_is_refused(hook_body):
    assert get_hook_status(hook_body | {"path": str(OTHER_CAMERA_ID)}) == 401


def test_token_with_replaced_camera_id_is_refused(hook_body):
    query = hook_body["query"].replace(str(CAMERA_ID), str(OTHER_CAMERA_ID))

    assert get_hook_status(hook_body | {"path": str(OTHER_CAMERA_ID), "query": query}) == 401


def test_token_does_not_allow_publishing(hook_body):
    assert get_hook_status(hook_body | {"action": "publish"}) == 401


@pytest.mark.parametrize(
    "query",
    ["", "token=", "token=a.b.c", "token=%ff.%00", None, 7, pytest.param("&" * 1000, id="long")],
)
def test_malformed_query_is_refused(query, hook_body):
    assert get_hook_status(hook_body | {"query": query}) == 401
