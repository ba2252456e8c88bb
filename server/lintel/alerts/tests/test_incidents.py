from uuid import uuid4

import pytest

from lintel.alerts.models import Alert, Incident
from lintel.alerts.tests.factories import IncidentFactory

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def post_transition(staff_client, site):
    def create_incident_and_post(action, *, state, note="Valve closed"):
        incident = IncidentFactory(site=site, state=state)
        return staff_client.post(f"/incidents/{incident.id}/{action}", {"note": note})

    return create_incident_and_post


def test_report_creates_open_incident(staff_client):
    response = staff_client.post("/incidents", {"title": "Water leak"})

    assert (response.status_code, response.json()["state"]) == (201, "open")


@pytest.mark.parametrize(
    ("field_name", "expected_value"),
    [
        ("kind", "manual"),
        ("source", "manual"),
        ("location", "Level -1"),
        ("subjectType", None),
        ("reportedByName", "Camila Rojas"),
    ],
)
def test_report_sets_field(staff_client, field_name, expected_value):
    response = staff_client.post("/incidents", {"title": "Water leak", "location": "Level -1"})

    assert response.json()[field_name] == expected_value


def test_report_is_published(staff_client, capture_events):
    with capture_events() as events:
        response = staff_client.post("/incidents", {"title": "Water leak"})

    assert events["incident"] == [response.json()]


@pytest.mark.parametrize("title", [" ", "x" * 121, None])
def test_invalid_title_names_field(staff_client, title):
    assert list(staff_client.post("/incidents", {"title": title}).json()["fields"]) == ["title"]


def test_repeated_id_changes_nothing(staff_client):
    incident_id = uuid4()
    staff_client.post("/incidents", {"id": incident_id, "title": "Water leak"})

    response = staff_client.post("/incidents", {"id": incident_id, "title": "Smoke"})

    assert (response.status_code, response.json()["title"]) == (200, "Water leak")
    assert Alert.objects.count() == 1


def test_id_of_other_site_is_rejected(staff_client):
    response = staff_client.post("/incidents", {"id": IncidentFactory().id, "title": "Smoke"})

    assert (response.status_code, Incident.objects.get().title) == (400, "Water leak")


def test_acknowledgement_records_user_and_time(post_transition):
    incident = post_transition("acknowledge", state="open").json()

    assert incident["state"] == "acknowledged"
    assert incident["acknowledgedByName"] == "Camila Rojas"
    assert incident["acknowledgedAt"] == "2027-03-01T15:00:00Z"


def test_resolution_records_user_time_and_note(post_transition):
    incident = post_transition("resolve", state="acknowledged").json()

    assert (incident["state"], incident["note"]) == ("resolved", "Valve closed")
    assert incident["resolvedByName"] == "Camila Rojas"
    assert incident["resolvedAt"] == "2027-03-01T15:00:00Z"


def test_resolution_requires_note(post_transition):
    response = post_transition("resolve", state="acknowledged", note=" ")

    assert list(response.json()["fields"]) == ["note"]


@pytest.mark.parametrize(
    ("action", "state"),
    [
        ("acknowledge", "acknowledged"),
        ("acknowledge", "resolved"),
        ("resolve", "open"),
        ("resolve", "resolved"),
    ],
)
def test_invalid_transition_is_conflict(post_transition, action, state):
    response = post_transition(action, state=state)

    assert (response.status_code, response.json()["code"]) == (409, "invalid_transition")


@pytest.mark.parametrize(
    ("action", "state"), [("acknowledge", "open"), ("resolve", "acknowledged")]
)
def test_transition_is_published(post_transition, capture_events, action, state):
    with capture_events() as events:
        response = post_transition(action, state=state)

    assert events["incident_updated"] == [response.json()]


def test_transition_advances_updated_at(staff_client, site, clock):
    incident = IncidentFactory(site=site)
    clock.shift(5)

    response = staff_client.post(f"/incidents/{incident.id}/acknowledge")

    assert response.json()["updatedAt"] == "2027-03-01T15:00:05Z"


@pytest.mark.parametrize(
    ("state", "expected_states"),
    [
        ("open", {"open"}),
        ("unresolved", {"open", "acknowledged"}),
        ("", {"open", "acknowledged", "resolved"}),
    ],
)
def test_list_filters_by_state(staff_client, site, state, expected_states):
    IncidentFactory(site=site, state="open")
    IncidentFactory(site=site, state="acknowledged")
    IncidentFactory(site=site, state="resolved")

    incidents = staff_client.get("/incidents", {"state": state}).json()["results"]

    assert {incident["state"] for incident in incidents} == expected_states
