from datetime import datetime

import pytest

from lintel.visits.models import Visit
from lintel.visits.tests.factories import VisitFactory
from tests.support.accounts import create_client

LAST_YEAR = datetime.fromisoformat("2026-03-01T15:00:00Z")


def list_names(client, **query):
    return [visit["visitorName"] for visit in client.get("/visits", query).json()["results"]]


def get_page(client, cursor=""):
    return client.get("/visits", {"pageSize": 500, "cursor": cursor}).json()


@pytest.mark.parametrize(
    ("state", "start_at", "expected_count"),
    [
        ("inside", "2026-03-01T12:00:00-03:00", 1),
        ("expected", "2027-03-09T12:00:00-03:00", 1),
        ("left", "2027-02-28T22:01:00-03:00", 1),
        ("left", "2027-02-28T22:00:00-03:00", 0),
        ("cancelled", "2027-03-01T12:00:00-03:00", 0),
    ],
)
def test_list_holds_current_visits(staff_client, site, state, start_at, expected_count):
    VisitFactory(site=site, state=state, start_at=datetime.fromisoformat(start_at))

    assert len(list_names(staff_client)) == expected_count


@pytest.mark.parametrize(
    ("now", "expected_count"), [("2027-03-02T04:59:00-03:00", 1), ("2027-03-02T05:00:00-03:00", 0)]
)
def test_expected_visit_stays_listed_6_hours_after_end(
    staff_user, time_machine, now, expected_count
):
    VisitFactory(site=staff_user.site, start_at=datetime.fromisoformat("2027-03-01T21:00:00-03:00"))
    time_machine.move_to(now, tick=False)

    assert len(list_names(create_client(staff_user))) == expected_count


def test_state_filters_list(staff_client, site):
    VisitFactory(site=site, visitor_name="Inside", state="inside")
    VisitFactory(site=site, visitor_name="Expected")

    assert list_names(staff_client, state="inside") == ["Inside"]


@pytest.mark.parametrize(
    "search", ["ab12", "AB-12 cd", "ab 12", "12c", "DIAZ mateo", "ía", "di ma"]
)
def test_search_matches_name_or_plate(staff_client, site, search):
    VisitFactory(site=site, visitor_name="Mateo Díaz", plate="AB12CD")
    VisitFactory(site=site, visitor_name="Owen Clarke", plate="PX4471")

    assert list_names(staff_client, search=search) == ["Mateo Díaz"]


def test_search_of_three_characters_covers_history(staff_client, site):
    VisitFactory(site=site, state="left", start_at=LAST_YEAR)

    assert list_names(staff_client, search="mat") == ["Mateo Díaz"]


def test_search_of_two_characters_omits_history(staff_client, site):
    VisitFactory(site=site, state="left", start_at=LAST_YEAR)

    assert list_names(staff_client, search="ma") == []


def test_search_lists_current_visits_first(staff_client, site):
    VisitFactory(site=site, visitor_name="Ana Inside", state="inside", start_at=LAST_YEAR)
    VisitFactory(
        site=site, visitor_name="Ana Past", state="left", start_at=LAST_YEAR.replace(day=9)
    )

    assert list_names(staff_client, search="ana") == ["Ana Inside", "Ana Past"]


def test_unit_filter_covers_history_of_that_unit(staff_client, site, unit):
    VisitFactory(site=site, unit=unit, visitor_name="Past", state="left", start_at=LAST_YEAR)
    VisitFactory(site=site, unit=unit, visitor_name="Current")
    VisitFactory(site=site, unit=unit, visitor_name="Cancelled", state="cancelled")
    VisitFactory(site=site, visitor_name="Other unit")

    assert list_names(staff_client, unitId=unit.id) == ["Current", "Past"]


def test_list_takes_two_queries(staff_client, site, django_assert_num_queries):
    VisitFactory.create_batch(3, site=site)

    with django_assert_num_queries(2):
        staff_client.get("/visits")


def test_pagination_ends_with_1501_visitors_inside(staff_client, site, unit):
    Visit.objects.bulk_create(VisitFactory.build_batch(1501, site=site, unit=unit, state="inside"))
    second_page = get_page(staff_client, get_page(staff_client)["next"])
    third_page = get_page(staff_client, second_page["next"])

    assert get_page(staff_client, third_page["next"])["next"] is None
