from django.db.models import QuerySet
from django_filters import rest_framework as filters

from lintel.calls.models import CallLog


class CallLogFilter(filters.FilterSet):
    state = filters.ChoiceFilter(choices=CallLog.State.choices, method="filter_state")

    def filter_state(self, calls: QuerySet[CallLog], name: str, state: str) -> QuerySet[CallLog]:
        # The condition on ended_at lets PostgreSQL use the partial index of calls in progress.
        return calls.filter(state=state, ended_at__isnull=state != CallLog.State.ENDED)
