import pytest


def post_raw_body(client, body):
    return client.post("/visits", body, content_type="application/json")


@pytest.mark.parametrize("body", ["{", "[]", "null", b"\xff"])
def test_body_that_is_not_a_json_object_is_400(staff_client, body):
    assert post_raw_body(staff_client, body).json()["code"] == "parse_error"


@pytest.mark.parametrize("depth", [8, 50_000])
def test_deeply_nested_body_is_400(staff_client, depth):
    response = post_raw_body(staff_client, '{"reason":' + "[" * depth + "]" * depth + "}")

    assert response.json()["detail"] == "Request body is nested deeper than 8 levels."


def test_oversized_body_is_413(staff_client):
    response = staff_client.post("/visits", {"reason": "x" * 300_000})

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")
