import pytest

from lintel.units.tests.factories import UnitFactory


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


@pytest.mark.parametrize("cursor", ["é", "cD1ub3QtYS1kYXRl"])
def test_invalid_cursor_names_parameter(staff_client, cursor):
    assert list(staff_client.get("/visits", {"cursor": cursor}).json()["fields"]) == ["cursor"]


def test_next_is_cursor_of_following_page(staff_client, site):
    UnitFactory.create_batch(51, site=site)
    cursor = staff_client.get("/units").json()["next"]

    assert len(staff_client.get("/units", {"cursor": cursor}).json()["results"]) == 1


def test_unknown_path_gets_json_error(staff_client):
    assert staff_client.get("/visits/not-a-uuid").json()["code"] == "not_found"


def test_response_carries_server_time(anonymous_client, time_machine):
    time_machine.move_to("2027-03-01T12:00:00Z", tick=False)

    assert anonymous_client.get("/health")["X-Server-Time"] == "2027-03-01T12:00:00.000+00:00"
