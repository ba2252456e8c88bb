from dataclasses import dataclass
from datetime import datetime

from django.db import transaction
from django.utils import timezone

from lintel.accounts.models import StaffUser
from lintel.core.errors import ConflictError
from lintel.core.search import build_search_text, split_search_words
from lintel.core.serializers import serialize_row
from lintel.packages.models import Package
from lintel.packages.serializers import PackageSerializer
from lintel.realtime.publishing import publish_event
from lintel.units.mail import notify_package_arrival

HAND_OVER_FIELDS = [
    "state",
    "delivered_at",
    "received_by",
    "delivered_by",
    "hand_over_sent_by",
    "hand_over_stored_at",
    "search_text",
    "updated_at",
]


class AlreadyHandedOverError(ConflictError):
    default_code = "already_handed_over"
    default_detail = "The package was already handed over with a different receivedBy."


@dataclass(frozen=True)
class HandOver:
    received_by: str
    delivered_at: datetime
    recorded_by: StaffUser
    sent_by: StaffUser


@transaction.atomic
def receive_package(package: Package) -> Package:
    """Store the unsaved `package` and enqueue mail to its unit's residents."""
    package.search_text = build_package_search_text(package)
    package.save()
    notify_package_arrival(
        package.site, package.unit, carrier=package.carrier, at=package.received_at
    )
    publish_package(package)
    return package


@transaction.atomic
def hand_over_package(package: Package, hand_over: HandOver) -> Package:
    """Move `package` to DELIVERED. Repeating the same `received_by` changes nothing.

    Raises AlreadyHandedOverError if it was delivered to someone else.
    """
    lock_package(package)
    if package.state == Package.State.DELIVERED:
        if split_search_words(package.received_by) != split_search_words(hand_over.received_by):
            raise AlreadyHandedOverError
        return package

    package.state = Package.State.DELIVERED
    # The clocks of the receiving phone and the delivering phone can differ.
    package.delivered_at = max(hand_over.delivered_at, package.received_at)
    package.received_by = hand_over.received_by
    package.delivered_by = hand_over.recorded_by
    package.hand_over_sent_by = hand_over.sent_by
    package.hand_over_stored_at = timezone.now()
    package.search_text += build_search_text(hand_over.received_by)
    package.save(update_fields=HAND_OVER_FIELDS)
    publish_package(package)
    return package


def build_package_search_text(package: Package) -> str:
    """Include the current residents, so that their packages are found after they move out."""
    unit = package.unit
    return build_search_text(
        unit.label,
        unit.contact_name,
        *[resident.name for resident in unit.resident_list],
        "".join(package.tracking_number.split()),
        package.carrier,
        package.description,
    )


def lock_package(package: Package) -> None:
    """Lock the row of `package` and reload the fields that a concurrent write can change."""
    package.refresh_from_db(
        fields=[*HAND_OVER_FIELDS, "photo", "thumbnail"],
        from_queryset=Package.objects.select_for_update(no_key=True),
    )


def publish_package(package: Package) -> None:
    publish_event(package.site_id, "package_updated", serialize_row(PackageSerializer, package))
