from django.db.models import QuerySet
from django_filters import rest_framework as filters

from lintel.core.search import MAX_SEARCH_LENGTH
from lintel.visits.models import RecurringAuthorization, Visit
from lintel.visits.queries import (
    exclude_cancelled_visits,
    filter_by_pass_code,
    filter_unexpired_authorizations,
    search_visits,
)


class VisitFilter(filters.FilterSet):
    search = filters.CharFilter(
        max_length=MAX_SEARCH_LENGTH,
        help_text="Part of a name or plate. From three characters it covers all history.",
    )
    state = filters.ChoiceFilter(choices=Visit.State.choices)
    passCode = filters.CharFilter(
        max_length=MAX_SEARCH_LENGTH,
        help_text="Finds an invitation in all history, also a cancelled one. Replaces `search`.",
    )
    unitId = filters.UUIDFilter(
        help_text="Lists the unit's visits of all history, current ones first. Replaces `search`."
    )

    def filter_queryset(self, queryset: QuerySet[Visit]) -> QuerySet[Visit]:
        # django-filter skips an empty parameter, but an empty search selects the current visits.
        parameters = self.form.cleaned_data
        if parameters["passCode"]:
            visits = filter_by_pass_code(queryset, parameters["passCode"])
        elif parameters["unitId"]:
            visits = exclude_cancelled_visits(queryset).filter(unit_id=parameters["unitId"])
        else:
            visits = search_visits(queryset, self.request.user.site, parameters["search"])
        return visits.filter(state=parameters["state"]) if parameters["state"] else visits


class RecurringAuthorizationFilter(filters.FilterSet):
    def filter_queryset(
        self, queryset: QuerySet[RecurringAuthorization]
    ) -> QuerySet[RecurringAuthorization]:
        return filter_unexpired_authorizations(queryset, self.request.user.site)
