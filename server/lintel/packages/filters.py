from django.db.models import QuerySet
from django_filters import rest_framework as filters

from lintel.core.search import MAX_SEARCH_LENGTH
from lintel.packages.models import Package
from lintel.packages.queries import search_packages


class PackageFilter(filters.FilterSet):
    unitId = filters.UUIDFilter(field_name="unit_id")
    state = filters.ChoiceFilter(choices=Package.State.choices)
    search = filters.CharFilter(
        method="filter_search",
        max_length=MAX_SEARCH_LENGTH,
        help_text=(
            "A unit's label, or part of a resident's or receiver's name, tracking number, "
            "carrier or description."
        ),
    )

    def filter_search(
        self, packages: QuerySet[Package], name: str, search: str
    ) -> QuerySet[Package]:
        return search_packages(packages, self.request.user.site, search)
