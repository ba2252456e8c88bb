import pytest

pytestmark = pytest.mark.gateway

KIBIBYTE = 1024
MEBIBYTE = 1024 * KIBIBYTE
PHOTO_PATH = "/packages/00000000-0000-4000-8000-000000000000/photo"
WRONG_CREDENTIALS = {"email": "camila@example.com", "password": "wrong password"}

for_each_body_limit = pytest.mark.parametrize(
    ("method", "path", "max_bytes"),
    [
        ("POST", "/visits", 256 * KIBIBYTE),
        ("POST", "/controller-events", 2 * MEBIBYTE),
        ("POST", "/console/login/", 15 * MEBIBYTE),
        ("PUT", PHOTO_PATH, 15 * MEBIBYTE),
    ],
)


def send_requests(request_count, client, method, path, **options):
    """Return the distinct status codes of `request_count` identical requests."""
    return {client.request(method, path, **options).status_code for _ in range(request_count)}


@for_each_body_limit
def test_body_at_limit_reaches_daphne(https_client, method, path, max_bytes):
    response = https_client.request(method, path, content=bytes(max_bytes))

    assert "X-Server-Time" in response.headers


@for_each_body_limit
def test_body_past_limit_is_refused(https_client, method, path, max_bytes):
    response = https_client.request(method, path, content=bytes(max_bytes + 1))

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_post_cannot_use_limit_of_photo(https_client):
    assert https_client.post(PHOTO_PATH).json()["code"] == "method_not_allowed"


def test_oversized_url_is_refused(https_client):
    response = https_client.get("/visits", params={"search": "a" * 8 * KIBIBYTE})

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


def test_500_consecutive_writes_are_not_throttled(https_client):
    assert send_requests(500, https_client, "POST", "/visits") == {401}


def test_sign_in_burst_is_throttled(https_client):
    responses = [https_client.post("/auth/login") for _ in range(150)]

    codes = {response.json()["code"] for response in responses}
    assert codes == {"validation_failed", "throttled"}


def test_sign_in_burst_does_not_throttle_desk(https_client, phone):
    send_requests(150, https_client, "POST", "/auth/login")

    assert phone.get("/visits").status_code == 200


def test_forged_forwarded_address_does_not_avoid_lockout(https_client):
    send_requests(5, https_client, "POST", "/auth/login", json=WRONG_CREDENTIALS)

    headers = {"X-Forwarded-For": "192.0.2.1"}
    response = https_client.post("/auth/login", json=WRONG_CREDENTIALS, headers=headers)

    assert response.status_code == 429


def test_lockout_does_not_affect_other_address(connect_https):
    send_requests(5, connect_https("127.0.0.1"), "POST", "/auth/login", json=WRONG_CREDENTIALS)

    response = connect_https("127.0.0.2").post("/auth/login", json=WRONG_CREDENTIALS)

    assert response.status_code == 401
