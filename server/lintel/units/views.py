from django.db.models import Prefetch

from lintel.sites.viewsets import SiteScopedViewSet
from lintel.units.filters import UnitFilter
from lintel.units.models import Unit
from lintel.units.serializers import UnitSerializer


class UnitViewSet(SiteScopedViewSet[Unit]):
    queryset = Unit.objects.filter(active=True).prefetch_related(
        Prefetch("residents", to_attr="resident_list")
    )
    serializer_class = UnitSerializer
    filterset_class = UnitFilter
    ordering = ("label",)
