from datetime import UTC, date, datetime
from unittest.mock import patch

import pytest
from django.contrib.admin.models import DELETION, LogEntry
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import models

from lintel.alerts.tests.factories import AlertFactory, IncidentFactory
from lintel.cameras.tests.factories import CameraFactory
from lintel.console.tasks import apply_retention
from lintel.packages.tests.factories import PackageFactory
from lintel.portal.models import SignInLink
from lintel.shifts.tests.factories import ShiftNoteFactory
from lintel.visits.tests.factories import RecurringAuthorizationFactory, VisitFactory

EXPIRED_TIME = datetime(2026, 1, 14, tzinfo=UTC)
RETAINED_TIME = datetime(2026, 1, 16, tzinfo=UTC)

pytestmark = [pytest.mark.django_db, pytest.mark.time_machine(datetime(2027, 1, 15, tzinfo=UTC))]


def list_text_fields(model):
    text_types = models.CharField | models.TextField | models.FileField
    return [
        field.name
        for field in model._meta.fields
        if isinstance(field, text_types) and not field.choices
    ]


def list_retained_text_fields(factory, **fields):
    """Fill every free-text field of a new row, apply retention and return those left."""
    field_names = list_text_fields(factory._meta.model)
    row = reload_after_retention(factory(**dict.fromkeys(field_names, "text"), **fields))
    return [name for name in field_names if getattr(row, name)]


def reload_after_retention(row):
    apply_retention()
    return type(row).objects.filter(pk=row.pk).first()


def create_expired_package():
    photo = ContentFile(b"photo", name="photo.jpg")
    return PackageFactory(delivered=True, received_at=EXPIRED_TIME, photo=photo)


@pytest.mark.parametrize("state", ["expected", "left", "cancelled"])
def test_expired_visit_keeps_no_text(state):
    assert list_retained_text_fields(VisitFactory, state=state, start_at=EXPIRED_TIME) == []


def test_expired_package_keeps_only_carrier_and_location():
    fields = list_retained_text_fields(PackageFactory, delivered=True, received_at=EXPIRED_TIME)

    assert fields == ["carrier", "storage_location"]


def test_expired_alert_keeps_only_location():
    assert list_retained_text_fields(AlertFactory, at=EXPIRED_TIME) == ["location"]


def test_expired_incident_keeps_only_location():
    fields = list_retained_text_fields(
        IncidentFactory, state="resolved", subject_type="visit", at=EXPIRED_TIME
    )

    assert fields == ["location"]


def test_unresolved_incident_loses_only_visitor_name_and_snapshot():
    fields = list_retained_text_fields(IncidentFactory, subject_type="visit", at=EXPIRED_TIME)

    assert fields == ["title", "description", "location", "note"]


def test_visit_inside_is_retained():
    visit = VisitFactory(visitor_name="Mateo Díaz", state="inside", start_at=EXPIRED_TIME)

    assert reload_after_retention(visit).visitor_name == "Mateo Díaz"


def test_visit_within_period_is_retained():
    visit = VisitFactory(visitor_name="Mateo Díaz", start_at=RETAINED_TIME)

    assert reload_after_retention(visit).visitor_name == "Mateo Díaz"


def test_shorter_period_of_other_site_does_not_apply(site):
    visit = VisitFactory(visitor_name="Mateo Díaz", site__retention_days=400, start_at=EXPIRED_TIME)

    assert reload_after_retention(visit).visitor_name == "Mateo Díaz"


def test_pending_package_is_retained():
    package = PackageFactory(description="Shoes", received_at=EXPIRED_TIME)

    assert reload_after_retention(package).description == "Shoes"


def test_photo_file_is_deleted():
    package = create_expired_package()

    apply_retention()

    assert not default_storage.exists(package.photo.name)


def test_failed_deletion_keeps_file_name_for_next_run():
    package = create_expired_package()

    with patch.object(default_storage, "delete", side_effect=OSError):
        assert reload_after_retention(package).photo.name == "photo.jpg"


def test_expired_shift_note_is_deleted():
    assert reload_after_retention(ShiftNoteFactory(created_at=EXPIRED_TIME)) is None


def test_expired_authorization_is_deleted():
    authorization = RecurringAuthorizationFactory(
        valid_from=date(2025, 1, 1), valid_until=date(2026, 1, 1)
    )

    assert reload_after_retention(authorization) is None


def test_authorization_without_end_is_retained():
    authorization = RecurringAuthorizationFactory(valid_from=date(2025, 1, 1))

    assert reload_after_retention(authorization) == authorization


def test_expired_change_history_is_deleted(administrator):
    entry = LogEntry.objects.create(
        user=administrator, action_flag=DELETION, action_time=EXPIRED_TIME
    )

    assert reload_after_retention(entry) is None


def test_expired_camera_thumbnail_is_deleted():
    CameraFactory(thumbnail=ContentFile(b"frame", name="frame.jpg"), thumbnail_at=EXPIRED_TIME)

    apply_retention()

    assert not default_storage.exists("frame.jpg")


def test_expired_sign_in_link_is_deleted():
    link = SignInLink.objects.create(email="elena@example.com", expires_at=EXPIRED_TIME)

    assert reload_after_retention(link) is None
