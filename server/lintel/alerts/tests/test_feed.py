import pytest

from lintel.alerts.models import Incident
from lintel.alerts.services import acknowledge_incident, raise_incident, resolve_incident


@pytest.fixture
def incident(site, staff_user):
    return raise_incident(
        Incident(site=site, kind="manual", title="Water leak", reported_by=staff_user)
    )


@pytest.fixture
def resolved_incident(incident, staff_user):
    acknowledge_incident(incident.id, actor=staff_user)
    return resolve_incident(incident.id, actor=staff_user, note="Valve closed")


def get_alerts_by_kind(client):
    return {alert["kind"]: alert for alert in client.get("/alerts").json()["results"]}


def test_only_raising_is_audible(resolved_incident, staff_client):
    alerts = get_alerts_by_kind(staff_client)

    assert alerts["incident_raised"]["isAudible"] is True
    assert alerts["incident_resolved"]["isAudible"] is False


def test_alert_names_title_and_actor(resolved_incident, staff_client):
    alert = get_alerts_by_kind(staff_client)["incident_resolved"]

    assert (alert["subjectName"], alert["actorName"]) == ("Water leak", "Camila Rojas")


def test_subject_of_alert_is_incident(incident, staff_client):
    alert = get_alerts_by_kind(staff_client)["incident_raised"]

    assert (alert["subjectType"], alert["subjectId"]) == ("incident", str(incident.id))


def test_alert_names_incident_kind_and_device_type(site, staff_client):
    raise_incident(Incident(site=site, kind="device_offline", subject_type="camera"))

    alert = get_alerts_by_kind(staff_client)["incident_raised"]

    assert (alert["incidentKind"], alert["incidentSubjectType"]) == ("device_offline", "camera")


@pytest.mark.parametrize("url", ["/alerts", "/incidents"])
def test_list_takes_two_queries(resolved_incident, staff_client, django_assert_num_queries, url):
    with django_assert_num_queries(2):
        staff_client.get(url)
