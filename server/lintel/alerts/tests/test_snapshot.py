from pathlib import Path

import pytest

from lintel.alerts.services import attach_snapshot
from lintel.alerts.tests.factories import IncidentFactory

JPEG_BYTES = b"\xff\xd8\xff\xd9"


@pytest.fixture
def snapshot_url(site, capture_events):
    with capture_events() as events:
        attach_snapshot(IncidentFactory(site=site).id, JPEG_BYTES)
    return events["incident_updated"][0]["snapshotUrl"]


@pytest.mark.parametrize("accept", ["*/*", "image/*"])
def test_staff_of_site_receive_snapshot(staff_client, snapshot_url, accept):
    response = staff_client.get(snapshot_url, headers={"Accept": accept})

    assert (response["Content-Type"], response.getvalue()) == ("image/jpeg", JPEG_BYTES)


def test_snapshot_url_is_relative_to_server_origin(snapshot_url):
    assert snapshot_url.startswith("/incidents/")


def test_snapshot_of_other_site_is_not_found(outsider_client, snapshot_url):
    assert outsider_client.get(snapshot_url).status_code == 404


def test_snapshot_requires_authentication(anonymous_client, snapshot_url):
    assert anonymous_client.get(snapshot_url).status_code == 401


def test_missing_snapshot_is_not_found(staff_client, site):
    incident = IncidentFactory(site=site)

    assert staff_client.get(f"/incidents/{incident.id}/snapshot").status_code == 404


def test_second_snapshot_stores_no_file(site, settings):
    incident = IncidentFactory(site=site)
    attach_snapshot(incident.id, JPEG_BYTES)

    attach_snapshot(incident.id, JPEG_BYTES)

    assert len(list(Path(settings.MEDIA_ROOT).rglob("*.jpg"))) == 1
