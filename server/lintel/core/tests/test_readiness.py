from lintel.core.tasks import record_worker_heartbeat


def test_recent_heartbeat_is_ready(anonymous_client):
    record_worker_heartbeat()

    response = anonymous_client.get("/internal/ready")

    assert response.status_code == 200
    assert response.json() == {"postgresql": True, "redis": True, "worker": True}


def test_heartbeat_expires_after_30_seconds(anonymous_client, time_machine):
    time_machine.move_to("2027-03-01T15:00:00Z", tick=False)
    record_worker_heartbeat()
    time_machine.shift(30)

    response = anonymous_client.get("/internal/ready")

    assert response.status_code == 503
    assert response.json() == {"postgresql": True, "redis": True, "worker": False}
