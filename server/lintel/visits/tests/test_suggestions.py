from datetime import datetime

import factory
import pytest

from lintel.visits.tests.factories import VisitFactory

LAST_YEAR = datetime.fromisoformat("2026-03-01T15:00:00Z")


@pytest.fixture
def list_suggested_values(staff_client):
    def list_values(field_name, search):
        visits = staff_client.get("/visits/suggestions", {"search": search}).json()["results"]
        return [visit[field_name] for visit in visits]

    return list_values


@pytest.mark.parametrize("search", ["mat", "DIA", "ab1"])
def test_three_characters_of_name_or_plate_match(site, list_suggested_values, search):
    VisitFactory(site=site, visitor_name="Mateo Díaz", plate="AB-12 CD", start_at=LAST_YEAR)
    VisitFactory(site=site, visitor_name="Owen Clarke", plate="PX4471")

    assert list_suggested_values("visitorName", search) == ["Mateo Díaz"]


def test_two_characters_suggest_nobody(site, list_suggested_values):
    VisitFactory(site=site, visitor_name="Mateo Díaz")

    assert list_suggested_values("id", "ma") == []


def test_visitor_is_suggested_once_with_latest_visit(site, list_suggested_values):
    VisitFactory(site=site, visitor_name="DIAZ, Mateo", reason="Lunch", start_at=LAST_YEAR)
    VisitFactory(site=site, visitor_name="Mateo Díaz", reason="Dinner")

    assert list_suggested_values("reason", "mat") == ["Dinner"]


def test_document_separates_visitors_of_same_name(site, list_suggested_values):
    VisitFactory(site=site, document="111", start_at=LAST_YEAR)
    VisitFactory(site=site, document="222")

    assert list_suggested_values("document", "mat") == ["222", "111"]


def test_cancelled_visit_is_not_suggested(site, list_suggested_values):
    VisitFactory(site=site, state="cancelled")

    assert list_suggested_values("id", "mat") == []


def test_at_most_eight_visitors_are_suggested(site, list_suggested_values):
    VisitFactory.create_batch(9, site=site, document=factory.Sequence(str))

    assert len(list_suggested_values("id", "mat")) == 8


@pytest.mark.parametrize("search", ["", "a\x00b", "x" * 101])
def test_invalid_search_names_parameter(staff_client, search):
    response = staff_client.get("/visits/suggestions", {"search": search})

    assert list(response.json()["fields"]) == ["search"]


def test_suggestions_take_three_queries(site, list_suggested_values, django_assert_num_queries):
    VisitFactory.create_batch(3, site=site, document=factory.Sequence(str))

    with django_assert_num_queries(3):
        list_suggested_values("id", "mat")
