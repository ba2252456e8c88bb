import pytest
import socketio

from dev.processes import wait_until
from lintel.accounts.models import StaffUser
from lintel.accounts.tests.factories import StaffUserFactory
from lintel.visits.tests.factories import VisitFactory


def mark_new_visit_entry(http_client, site):
    visit = VisitFactory(site=site)
    http_client.post(f"/visits/{visit.id}/entry").raise_for_status()
    return str(visit.id)


def test_event_reaches_clients_of_two_processes(
    start_server, connect_socket, connect_http, staff_user
):
    first_server, second_server = start_server(), start_server()
    first_socket = connect_socket(first_server, staff_user)
    second_socket = connect_socket(second_server, staff_user)

    visit_id = mark_new_visit_entry(connect_http(first_server, staff_user), staff_user.site)

    assert first_socket.wait_for_event("access_event")["visitId"] == visit_id
    assert second_socket.wait_for_event("access_event")["visitId"] == visit_id


def test_client_receives_only_events_of_its_site(server, connect_socket, connect_http, staff_user):
    outsider = StaffUserFactory()
    outsider_socket = connect_socket(server, outsider)

    mark_new_visit_entry(connect_http(server, staff_user), staff_user.site)
    own_visit_id = mark_new_visit_entry(connect_http(server, outsider), outsider.site)

    assert outsider_socket.wait_for_event("visit_updated")["id"] == own_visit_id
    assert outsider_socket.payloads_by_event["visit_updated"] == []


def test_deactivated_user_receives_nothing(server, connect_socket, connect_http, staff_user):
    former_user = StaffUserFactory(site=staff_user.site)
    former_socket = connect_socket(server, former_user)
    active_socket = connect_socket(server, staff_user)

    StaffUser.objects.filter(id=former_user.id).update(is_active=False)
    wait_until(lambda: not former_socket.connected)
    mark_new_visit_entry(connect_http(server, staff_user), staff_user.site)
    active_socket.wait_for_event("alert")

    assert former_socket.payloads_by_event == {}


@pytest.mark.parametrize("user_fields", [{"is_active": False}, {"site__configured": False}])
def test_handshake_is_refused(server, connect_socket, user_fields):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(server, StaffUserFactory(**user_fields))
