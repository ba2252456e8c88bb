from django.db.models import QuerySet
from django_filters import rest_framework as filters

from lintel.alerts.models import Incident
from lintel.alerts.queries import UNRESOLVED_STATES

UNRESOLVED = "unresolved"


class IncidentFilter(filters.FilterSet):
    state = filters.ChoiceFilter(
        choices=[*Incident.State.choices, (UNRESOLVED, "Unresolved")],
        method="filter_state",
        help_text="`unresolved` selects open and acknowledged incidents.",
    )

    def filter_state(
        self, incidents: QuerySet[Incident], name: str, value: str
    ) -> QuerySet[Incident]:
        return incidents.filter(state__in=UNRESOLVED_STATES if value == UNRESOLVED else [value])
