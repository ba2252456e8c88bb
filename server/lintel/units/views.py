from django.db.models import Prefetch

from lintel.sites.viewsets import SiteScopedViewSet
from lintel.units.filters import UnitFilter
from lintel.units.models import Unit
from lintel.units.serializers import UnitSerializer


class UnitViewSet(SiteScopedViewSet[Unit]):
    # Django fills a cached_property through `to_attr`, which django-stubs reports as redefined.
    queryset = Unit.objects.filter(active=True).prefetch_related(  # type: ignore[no-redef]
        Prefetch("residents", to_attr="resident_list")
    )
    serializer_class = UnitSerializer
    filterset_class = UnitFilter
    ordering = ("label",)
