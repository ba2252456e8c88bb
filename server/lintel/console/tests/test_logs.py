from datetime import UTC, datetime

import pytest
from django.core.files.base import ContentFile

from lintel.access.tests.factories import AccessEventFactory
from lintel.alerts.tests.factories import IncidentFactory
from lintel.calls.tests.factories import CallLogFactory
from lintel.console.tests.pages import list_rows
from lintel.packages.tests.factories import PackageFactory
from lintel.sites.admin_base.scoping import get_row_url
from lintel.visits.tests.factories import VisitFactory

VISITS_URL = "/console/visits/visit/"


@pytest.mark.parametrize(
    ("url", "factory"),
    [
        (VISITS_URL, VisitFactory),
        ("/console/packages/package/", PackageFactory),
        ("/console/access/accessevent/", AccessEventFactory),
        ("/console/calls/calllog/", CallLogFactory),
        ("/console/alerts/incident/", IncidentFactory),
    ],
)
def test_list_reads_rows_with_one_query(
    url, factory, site, console_client, django_assert_num_queries
):
    factory.create_batch(3, site=site)

    # The other three load the session, the user and the site.
    with django_assert_num_queries(4):
        console_client.get(url)


def test_list_shows_time_of_site(site, console_client):
    VisitFactory(site=site, start_at=datetime(2027, 1, 15, 2, 30, tzinfo=UTC))

    assert "Jan. 14, 2027, 11:30 p.m." in console_client.get(VISITS_URL).text


def test_search_matches_normalized_plate(site, console_client):
    visit = VisitFactory(site=site, plate="AB-12 CD")
    VisitFactory(site=site, plate="ZZ9999")

    assert list_rows(console_client.get(VISITS_URL, {"q": "ab12"})) == [visit]


def test_search_requires_three_characters(console_client):
    assert "Type at least three" in console_client.get(VISITS_URL, {"q": "ab"}).text


def test_package_page_embeds_photo(site, console_client):
    package = PackageFactory(site=site, photo=ContentFile(b"photo", name="photo.jpg"))

    assert "data:image/jpeg;base64,cGhvdG8=" in console_client.get(get_row_url(package)).text


def test_date_filter_omits_earlier_rows(site, console_client):
    VisitFactory(site=site, start_at=datetime(2027, 1, 14, tzinfo=UTC))
    visit = VisitFactory(site=site, start_at=datetime(2027, 1, 16, tzinfo=UTC))

    response = console_client.get(VISITS_URL, {"start_at__gte": "2027-01-15 00:00:00-03:00"})

    assert list_rows(response) == [visit]
