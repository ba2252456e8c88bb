from uuid import uuid4

import pytest

from lintel.alerts.models import Incident
from lintel.core.tests.concurrency import run_overlapping
from lintel.visits.models import DenyListEntry, Visit
from lintel.visits.services.registration import create_visit
from lintel.visits.tests.factories import DenyListEntryFactory, VisitFactory

DENIED_NAME = "Víctor Salas"
OVERRIDE = {"denyListOverrideNote": "Escorted by police"}


@pytest.fixture(autouse=True)
def deny_list_entry(site):
    return DenyListEntryFactory(site=site, visitor_name=DENIED_NAME, reason="Restraining order")


@pytest.fixture
def post_denied_visit(post_visit):
    return lambda **fields: post_visit(visitorName=DENIED_NAME, **fields)


@pytest.fixture
def denied_visit_url(site):
    return f"/visits/{VisitFactory(site=site, visitor_name=DENIED_NAME).id}"


def test_create_is_refused_with_reasons(post_denied_visit):
    body = post_denied_visit().json()

    assert (body["code"], body["denyListReasons"]) == ("deny_list_match", ["Restraining order"])


def test_refused_create_stores_nothing(post_denied_visit):
    post_denied_visit()

    assert (Visit.objects.count(), Incident.objects.count()) == (0, 0)


def test_blank_note_does_not_override(post_denied_visit):
    assert post_denied_visit(denyListOverrideNote="  ").status_code == 409


def test_override_raises_incident_about_visit(post_denied_visit):
    visit_id = post_denied_visit(**OVERRIDE).json()["id"]

    incident = Incident.objects.get()
    assert (incident.kind, str(incident.subject_id)) == ("deny_list_match", visit_id)


def test_incident_holds_reason_and_note(post_denied_visit):
    post_denied_visit(**OVERRIDE)

    description = Incident.objects.get().description
    assert description == "Restraining order\nCamila Rojas: Escorted by police"


def test_override_succeeds_while_entry_is_deleted(
    transactional_db, deny_list_entry, post_denied_visit
):
    response = run_overlapping(deny_list_entry.delete, lambda: post_denied_visit(**OVERRIDE))

    assert response.status_code == 201


def test_entry_is_deleted_during_override(transactional_db, deny_list_entry, post_denied_visit):
    run_overlapping(lambda: post_denied_visit(**OVERRIDE), deny_list_entry.delete)

    assert not DenyListEntry.objects.exists()


def test_note_without_match_raises_no_incident(post_visit):
    post_visit(**OVERRIDE)

    assert not Incident.objects.exists()


def test_parking_conflict_rolls_back_incident(post_denied_visit):
    response = post_denied_visit(needsParking=True, plate="AB12CD", **OVERRIDE)

    assert (response.json()["code"], Incident.objects.count()) == ("parking_conflict", 0)


def test_edit_to_denied_name_is_refused(staff_client, site):
    visit = VisitFactory(site=site)

    response = staff_client.patch(f"/visits/{visit.id}", {"visitorName": DENIED_NAME})

    assert response.json()["code"] == "deny_list_match"


@pytest.mark.parametrize("body", [OVERRIDE, {"queued": True}])
def test_overridden_or_queued_edit_raises_incident(staff_client, denied_visit_url, body):
    response = staff_client.patch(denied_visit_url, {"reason": "Removal", **body})

    assert (response.json()["reason"], Incident.objects.count()) == ("Removal", 1)


def test_entry_is_refused(staff_client, denied_visit_url):
    assert staff_client.post(f"{denied_visit_url}/entry").json()["code"] == "deny_list_match"


@pytest.mark.parametrize("body", [OVERRIDE, {"queued": True}])
def test_overridden_or_queued_entry_raises_incident(staff_client, denied_visit_url, body):
    response = staff_client.post(f"{denied_visit_url}/entry", body)

    assert (response.json()["state"], Incident.objects.count()) == ("inside", 1)


def test_entry_ignores_overridden_match(staff_client, post_denied_visit):
    visit_id = post_denied_visit(**OVERRIDE).json()["id"]

    response = staff_client.post(f"/visits/{visit_id}/entry")

    assert (response.status_code, Incident.objects.count()) == (200, 1)


def test_entry_is_refused_for_match_added_after_override(staff_client, site, post_denied_visit):
    visit_id = post_denied_visit(**OVERRIDE).json()["id"]
    DenyListEntryFactory(site=site, visitor_name=DENIED_NAME, reason="Theft")

    assert staff_client.post(f"/visits/{visit_id}/entry").json()["denyListReasons"] == ["Theft"]


def test_override_does_not_apply_to_next_visit(post_denied_visit):
    post_denied_visit(**OVERRIDE)

    assert post_denied_visit().status_code == 409


def test_queued_create_raises_incident_without_reporter(post_denied_visit):
    response = post_denied_visit(queued=True)

    assert (response.status_code, Incident.objects.get().reported_by) == (201, None)


def test_repeated_queued_create_raises_one_incident(post_denied_visit):
    visit_id = uuid4()
    post_denied_visit(id=visit_id, queued=True)

    response = post_denied_visit(id=visit_id, queued=True)

    assert (response.status_code, Incident.objects.count()) == (200, 1)


def test_queued_create_and_entry_raise_one_incident(staff_client, post_denied_visit):
    visit_id = post_denied_visit(queued=True).json()["id"]

    staff_client.post(f"/visits/{visit_id}/entry", {"queued": True})

    assert Incident.objects.count() == 1


def test_direct_entry_after_queued_create_is_refused(staff_client, post_denied_visit):
    visit_id = post_denied_visit(queued=True).json()["id"]

    assert staff_client.post(f"/visits/{visit_id}/entry").status_code == 409


def test_invitation_of_resident_is_not_checked(site, unit):
    create_visit(VisitFactory.build(site=site, unit=unit, visitor_name=DENIED_NAME))

    assert (Visit.objects.count(), Incident.objects.count()) == (1, 0)


def test_exit_is_not_checked(staff_client, site):
    visit = VisitFactory(site=site, visitor_name=DENIED_NAME, state="inside")

    assert staff_client.post(f"/visits/{visit.id}/exit").status_code == 200
