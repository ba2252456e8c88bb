import pytest

from lintel.console.tests.pages import get_form_errors, list_messages, list_rows
from lintel.sites.admin_base.scoping import get_row_url
from lintel.units.models import Resident, Unit
from lintel.units.tests.factories import ResidentFactory, UnitFactory
from lintel.visits.models import ParkingSpace
from lintel.visits.tests.factories import VisitFactory

LIST_URL = "/console/units/unit/"


def add_unit(client, label, resident_name=""):
    values = {
        "label": label,
        "residents-TOTAL_FORMS": 1,
        "residents-INITIAL_FORMS": 0,
        "residents-0-name": resident_name,
        "residents-0-receives_mail": True,
    }
    return client.post(f"{LIST_URL}add/", values)


def add_unit_range(client, **overrides):
    return client.post(
        f"{LIST_URL}range/", {"first_number": "01", "last_number": "02", **overrides}
    )


def list_labels(model):
    return list(model.objects.order_by("label").values_list("label", flat=True))


def test_resident_is_added_with_unit(site, console_client):
    add_unit(console_client, "7B", resident_name="Asha Nair")

    assert Resident.objects.get(site=site, unit__label="7B").name == "Asha Nair"


def test_duplicate_label_is_rejected_ignoring_case(site, console_client):
    UnitFactory(site=site, label="7B")

    assert get_form_errors(add_unit(console_client, "7b")) == {"label": ["“7b” already exists."]}


def test_label_of_other_site_is_available(console_client):
    UnitFactory(label="7B")

    assert add_unit(console_client, "7B").status_code == 302


def test_search_finds_unit_by_resident_name(site, unit, console_client):
    ResidentFactory(site=site, unit=unit, name="José Muñoz")

    assert list_rows(console_client.get(LIST_URL, {"q": "munoz"})) == [unit]


def test_removed_unit_is_not_listed_in_app(unit, console_client, staff_client):
    console_client.post(LIST_URL, {"action": "deactivate_rows", "_selected_action": [unit.id]})

    assert staff_client.get("/units").json()["results"] == []


def test_removed_unit_keeps_its_visits(site, unit, console_client, staff_client):
    visit = VisitFactory(site=site, unit=unit)

    console_client.post(LIST_URL, {"action": "deactivate_rows", "_selected_action": [unit.id]})

    assert staff_client.get(f"/visits/{visit.id}").json()["unitLabel"] == "1204"


def test_resident_is_deleted(site, console_client):
    console_client.post(get_row_url(ResidentFactory(site=site), "delete"), {"post": "yes"})

    assert Resident.objects.count() == 0


def test_range_creates_parking_spaces(console_client):
    values = {"label_prefix": "V", "first_number": "9", "last_number": "11"}

    console_client.post("/console/visits/parkingspace/range/", values)

    assert list_labels(ParkingSpace) == ["V9", "V10", "V11"]


def test_range_keeps_space_between_prefix_and_number(console_client):
    add_unit_range(console_client, label_prefix=" Apt ")

    assert list_labels(Unit) == ["Apt 01", "Apt 02"]


def test_range_repeats_numbers_on_each_floor(console_client):
    add_unit_range(console_client, first_floor=9, last_floor=10)

    assert list_labels(Unit) == ["901", "902", "1001", "1002"]


def test_range_skips_existing_label(site, console_client):
    UnitFactory(site=site, label="01")

    assert list_messages(add_unit_range(console_client)) == [
        "01 to 02. Added: 1. Already there: 1."
    ]


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"last_number": "0"}, "The last number cannot be lower than the first."),
        ({"last_number": "2001"}, "Add at most 2000 at a time."),
        ({"last_number": "ten"}, "Enter a number of up to six digits."),
        ({"first_floor": 1}, "Enter both floors"),
        ({"label_prefix": "x" * 39}, "it can have 40 characters"),
    ],
)
def test_invalid_range_is_rejected(overrides, expected_message, console_client):
    assert expected_message in add_unit_range(console_client, **overrides).text
