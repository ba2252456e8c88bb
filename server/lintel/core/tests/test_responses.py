def test_unknown_path_gets_json_error(staff_client):
    assert staff_client.get("/visits/not-a-uuid").json()["code"] == "not_found"


def test_response_carries_server_time(anonymous_client, time_machine):
    time_machine.move_to("2027-03-01T12:00:00Z", tick=False)

    assert anonymous_client.get("/health")["X-Server-Time"] == "2027-03-01T12:00:00.000+00:00"
