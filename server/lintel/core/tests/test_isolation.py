COVERED_ROUTES = {"health", "readiness"}


def test_health_is_public_and_has_no_body(anonymous_client):
    response = anonymous_client.get("/health")

    assert (response.status_code, response.content) == (204, b"")
