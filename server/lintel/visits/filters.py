from django.db.models import QuerySet
from django_filters import rest_framework as filters

from lintel.core.search import MAX_SEARCH_LENGTH
from lintel.visits.models import Visit
from lintel.visits.queries import search_visits


class VisitFilter(filters.FilterSet):
    search = filters.CharFilter(
        max_length=MAX_SEARCH_LENGTH,
        help_text="Part of a name or plate. From three characters it covers all history.",
    )
    state = filters.ChoiceFilter(choices=Visit.State.choices)

    def filter_queryset(self, queryset: QuerySet[Visit]) -> QuerySet[Visit]:
        # django-filter skips an empty parameter, but an empty search selects the current visits.
        parameters = self.form.cleaned_data
        visits = search_visits(queryset, self.request.user.site, parameters["search"])
        return visits.filter(state=parameters["state"]) if parameters["state"] else visits
