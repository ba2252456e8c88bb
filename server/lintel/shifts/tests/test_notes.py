from datetime import datetime
from uuid import uuid4

import pytest

from lintel.shifts.services import confirm_shift_note
from lintel.shifts.tests.factories import ShiftNoteFactory

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def note(site):
    return ShiftNoteFactory(site=site, text="Lift B is out.")


def list_texts(client, **query):
    return [note["text"] for note in client.get("/shift-notes", query).json()["results"]]


def test_created_note_names_its_author(staff_client):
    response = staff_client.post("/shift-notes", {"text": "Lift B is out."})

    assert (response.status_code, response.json()["authorName"]) == (201, "Camila Rojas")


def test_repeated_id_returns_stored_note(staff_client):
    note_id = uuid4()
    staff_client.post("/shift-notes", {"id": note_id, "text": "First"})

    response = staff_client.post("/shift-notes", {"id": note_id, "text": "Second"})

    assert (response.status_code, response.json()["text"]) == (200, "First")


@pytest.mark.parametrize("text", ["  ", None, "a\x00b", pytest.param("x" * 2001, id="too long")])
def test_invalid_text_names_field(staff_client, text):
    assert list(staff_client.post("/shift-notes", {"text": text}).json()["fields"]) == ["text"]


def test_list_is_newest_first(staff_client, site):
    ShiftNoteFactory(site=site, text="Old", created_at=datetime.fromisoformat("2027-01-01T00:00Z"))
    ShiftNoteFactory(site=site, text="New")

    assert list_texts(staff_client) == ["New", "Old"]


def test_created_note_is_published(staff_client, capture_events):
    with capture_events() as payloads_by_event:
        response = staff_client.post("/shift-notes", {"text": "Lift B is out."})

    assert payloads_by_event["shift_note_updated"] == [response.json()]


def test_confirmed_note_is_published(staff_client, note, capture_events):
    with capture_events() as payloads_by_event:
        response = staff_client.post(f"/shift-notes/{note.id}/confirm")

    assert payloads_by_event["shift_note_updated"] == [response.json()]


@pytest.mark.parametrize(
    ("created_at", "expected_count"), [("2027-02-22T15:01:00Z", 1), ("2027-02-22T15:00:00Z", 0)]
)
def test_recent_covers_7_days(staff_client, site, created_at, expected_count):
    ShiftNoteFactory(site=site, created_at=datetime.fromisoformat(created_at))

    assert len(list_texts(staff_client, recent="true")) == expected_count


def test_confirmation_records_user_and_time(staff_client, staff_user, note):
    response = staff_client.post(f"/shift-notes/{note.id}/confirm")

    assert response.json()["confirmations"] == [
        {
            "userId": str(staff_user.id),
            "userName": "Camila Rojas",
            "confirmedAt": "2027-03-01T15:00:00Z",
        }
    ]


def test_repeated_confirmation_keeps_first_time(staff_client, note, time_machine):
    staff_client.post(f"/shift-notes/{note.id}/confirm")
    time_machine.move_to("2027-03-01T15:05:00Z", tick=False)

    [confirmation] = staff_client.post(f"/shift-notes/{note.id}/confirm").json()["confirmations"]

    assert confirmation["confirmedAt"] == "2027-03-01T15:00:00Z"


def test_list_takes_three_queries(staff_client, staff_user, site, note, django_assert_num_queries):
    confirm_shift_note(note.id, user=staff_user)
    ShiftNoteFactory.create_batch(2, site=site)

    with django_assert_num_queries(3):
        list_texts(staff_client)
