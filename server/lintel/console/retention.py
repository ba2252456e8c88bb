"""Erases personal data that is older than a site's retention period. Times and counts remain."""

from datetime import datetime, timedelta
from itertools import islice
from typing import Any

from django.contrib.admin.models import LogEntry
from django.db.models import QuerySet
from django.utils import timezone

from lintel.alerts.models import Alert, Incident, SubjectType
from lintel.cameras.models import Camera
from lintel.core.files import delete_stored_file
from lintel.packages.models import Package
from lintel.shifts.models import ShiftNote
from lintel.sites.models import Site
from lintel.visits.models import DenyListMatch, RecurringAuthorization, Visit

BATCH_SIZE = 1000


def erase_expired_data(site: Site) -> None:
    cutoff = timezone.now() - timedelta(days=site.retention_days)
    erase_visits(site, cutoff)
    erase_packages(site, cutoff)
    erase_incidents(site, cutoff)
    erase_camera_thumbnails(site, cutoff)
    clear_text(Alert.objects.filter(site=site, at__lt=cutoff), "subject_name")
    ShiftNote.objects.filter(site=site, created_at__lt=cutoff).delete()
    cutoff_day = timezone.localdate(cutoff, site.zone_info)
    RecurringAuthorization.objects.filter(site=site, valid_until__lt=cutoff_day).delete()
    # The console's change history names residents and visitors, also after they are deleted.
    LogEntry.objects.filter(user__site=site, action_time__lt=cutoff).delete()


def erase_visits(site: Site, cutoff: datetime) -> None:
    # current_until is end_at, except that it is unbounded while the visitor is inside.
    visits = Visit.objects.filter(site=site, current_until__lt=cutoff)
    clear_text(
        visits,
        "visitor_name",
        "document",
        "reason",
        "plate",
        "plate_norm",
        "pass_code",
        "search_text",
    )
    DenyListMatch.objects.filter(site=site, visit__current_until__lt=cutoff).delete()


def erase_packages(site: Site, cutoff: datetime) -> None:
    packages = Package.objects.filter(
        site=site, state=Package.State.DELIVERED, state_changed_at__lt=cutoff
    )
    clear_text(packages, "received_by", "description", "tracking_number", "search_text")
    delete_files(packages, "photo")
    delete_files(packages, "thumbnail")


def erase_incidents(site: Site, cutoff: datetime) -> None:
    incidents = Incident.objects.filter(site=site, at__lt=cutoff)
    delete_files(incidents, "snapshot")
    clear_text(incidents.filter(subject_type=SubjectType.VISIT), "subject_name")
    # The desk still needs the text of an unresolved incident.
    resolved_incidents = incidents.filter(state=Incident.State.RESOLVED)
    clear_text(resolved_incidents, "description", "note")
    clear_text(resolved_incidents.filter(kind=Incident.Kind.MANUAL), "title")


def erase_camera_thumbnails(site: Site, cutoff: datetime) -> None:
    """No check replaces the last thumbnail of an inactive or offline camera."""
    cameras = Camera.objects.filter(site=site, thumbnail_at__lt=cutoff)
    delete_files(cameras, "thumbnail")
    cameras.filter(thumbnail="").update(thumbnail_at=None, thumbnail_checksum="")


def clear_text(rows: QuerySet[Any], *field_names: str) -> None:
    """Set `field_names` to the empty string, locking at most BATCH_SIZE rows at a time."""
    empty_values = dict.fromkeys(field_names, "")
    row_ids = rows.exclude(**empty_values).values_list("id", flat=True).iterator()
    while batch := list(islice(row_ids, BATCH_SIZE)):
        rows.filter(id__in=batch).update(**empty_values)


def delete_files(rows: QuerySet[Any], field_name: str) -> None:
    """Delete each row's file. A row whose deletion fails keeps its file name for the next run."""
    empty_value = {field_name: ""}
    for row_id, file_name in rows.exclude(**empty_value).values_list("id", field_name).iterator():
        if delete_stored_file(file_name):
            rows.filter(id=row_id).update(**empty_value)
