from lintel.calls.tests.factories import CallLogFactory, IntercomFactory
from lintel.calls.tests.samples import OFFER_SDP


def test_ringing_filter_omits_ended_call(site, ringing_call, staff_client):
    CallLogFactory(site=site)

    results = staff_client.get("/call-logs?state=ringing").json()["results"]

    assert [call["id"] for call in results] == [str(ringing_call.id)]


def test_ringing_call_includes_offer(ringing_call, staff_client):
    results = staff_client.get("/call-logs?state=ringing").json()["results"]

    assert results[0]["offer"]["sdp"] == OFFER_SDP


def test_answered_call_has_no_offer(active_call, staff_client):
    assert staff_client.get(f"/call-logs/{active_call.id}").json()["offer"] is None


def test_unknown_state_is_refused(staff_client):
    assert staff_client.get("/call-logs?state=held").status_code == 400


def test_history_takes_three_queries(staff_user, staff_client, django_assert_num_queries):
    CallLogFactory.create_batch(5, site=staff_user.site, answered_by=staff_user)

    with django_assert_num_queries(3):
        staff_client.get("/call-logs")


def test_intercom_list_omits_inactive_intercom(site, staff_client):
    IntercomFactory(site=site, active=False)

    assert staff_client.get("/intercoms").json()["results"] == []


def test_intercom_response_has_no_credentials(intercom, staff_client):
    assert staff_client.get(f"/intercoms/{intercom.id}").json() == {
        "id": str(intercom.id),
        "siteId": str(intercom.site_id),
        "name": "Main entrance",
        "accessPointId": None,
        "cameraId": None,
        "hasDisplay": False,
        "online": True,
    }
