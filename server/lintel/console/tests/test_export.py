import csv
import io
from datetime import UTC, datetime

import pytest
from asgiref.sync import async_to_sync

from lintel.access.tests.factories import AccessEventFactory
from lintel.alerts.tests.factories import IncidentFactory
from lintel.calls.tests.factories import CallLogFactory
from lintel.packages.tests.factories import PackageFactory
from lintel.sites.admin_base import export
from lintel.visits.tests.factories import VisitFactory

pytestmark = pytest.mark.time_machine(datetime(2027, 1, 15, 15, tzinfo=UTC), tick=False)


def request_export(client, log_path="visits/visit", **overrides):
    days = {"first_day": "2027-01-15", "last_day": "2027-01-15", **overrides}
    return client.post(f"/console/{log_path}/export/", days)


@async_to_sync
async def read_content(response):
    return b"".join([chunk async for chunk in response.streaming_content])


def export_rows(client, log_path="visits/visit"):
    text = read_content(request_export(client, log_path)).decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text)))


def export_visitor_names(client):
    return [row["Visitor"] for row in export_rows(client)]


@pytest.mark.parametrize(
    ("log_path", "factory"),
    [
        ("visits/visit", VisitFactory),
        ("packages/package", PackageFactory),
        ("access/accessevent", AccessEventFactory),
        ("calls/calllog", CallLogFactory),
        ("alerts/incident", IncidentFactory),
    ],
)
def test_export_holds_only_rows_of_own_site(log_path, factory, site, console_client):
    factory(site=site)
    factory()

    assert len(export_rows(console_client, log_path)) == 1


def test_export_covers_whole_days_of_site(site, console_client):
    VisitFactory(
        site=site, visitor_name="Before", start_at=datetime(2027, 1, 15, 2, 59, tzinfo=UTC)
    )
    VisitFactory(site=site, visitor_name="First", start_at=datetime(2027, 1, 15, 3, tzinfo=UTC))
    VisitFactory(site=site, visitor_name="Last", start_at=datetime(2027, 1, 16, 2, 59, tzinfo=UTC))
    VisitFactory(site=site, visitor_name="After", start_at=datetime(2027, 1, 16, 3, tzinfo=UTC))

    assert export_visitor_names(console_client) == ["First", "Last"]


def test_export_writes_time_of_site(site, console_client):
    VisitFactory(site=site)

    assert export_rows(console_client)[0]["From (America/Santiago)"] == "2027-01-15 12:00:00"


def test_export_writes_label_of_choice(site, console_client):
    VisitFactory(site=site, kind="walkin")

    assert export_rows(console_client)[0]["Kind"] == "Walk-in"


def test_formula_stays_text(site, console_client):
    VisitFactory(site=site, visitor_name="=1+1")

    assert export_visitor_names(console_client) == ["'=1+1"]


def test_rows_with_equal_time_are_exported_once_across_batches(site, console_client, monkeypatch):
    monkeypatch.setattr(export, "BATCH_SIZE", 2)
    VisitFactory.create_batch(5, site=site)

    assert len(export_rows(console_client)) == 5


def test_export_starts_with_byte_order_mark(console_client):
    assert read_content(request_export(console_client)).startswith(b"\xef\xbb\xbf")


def test_reversed_days_are_rejected(console_client):
    response = request_export(console_client, last_day="2027-01-14")

    assert "The last day cannot be before the first day." in response.text


def test_day_out_of_range_is_rejected(console_client):
    response = request_export(console_client, last_day="9999-12-31")

    assert list(response.context["form"].errors) == ["last_day"]
