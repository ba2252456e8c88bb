from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from lintel.core.search import MAX_SEARCH_LENGTH
from lintel.units.models import Resident, Unit


class UnitFilter(filters.FilterSet):
    search = filters.CharFilter(method="filter_search", max_length=MAX_SEARCH_LENGTH)

    def filter_search(self, units: QuerySet[Unit], name: str, search: str) -> QuerySet[Unit]:
        residents = Resident.objects.filter(site=self.request.user.site)
        word_filters = [
            Q(label__unaccent__icontains=word)
            | Q(contact_name__unaccent__icontains=word)
            | Q(id__in=residents.filter(name__unaccent__icontains=word).values("unit_id"))
            for word in search.split()
        ]
        return units.filter(*word_filters)
