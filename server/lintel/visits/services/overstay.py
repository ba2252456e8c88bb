from django.db import transaction
from django.utils import timezone

from lintel.alerts.models import Alert, SubjectType
from lintel.alerts.services import raise_alert
from lintel.visits.models import Visit


@transaction.atomic
def raise_overstay_alerts() -> None:
    """Raise one alert for each visitor who is inside after `end_at`."""
    overstayed_visits = Visit.objects.select_related("unit").filter(
        state=Visit.State.INSIDE, end_at__lte=timezone.now(), is_overstay_alerted=False
    )
    # A locked visit is being edited or alerted by another worker; the next run checks it again.
    for visit in overstayed_visits.select_for_update(of=["self"], no_key=True, skip_locked=True):
        visit.is_overstay_alerted = True
        visit.save(update_fields=["is_overstay_alerted"])
        raise_alert(
            Alert(
                site_id=visit.site_id,
                kind=Alert.Kind.OVERSTAY,
                subject_type=SubjectType.VISIT,
                subject_id=visit.id,
                subject_name=visit.visitor_name,
                location=visit.unit.label,
            )
        )
