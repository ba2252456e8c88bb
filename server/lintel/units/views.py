from lintel.sites.viewsets import SiteScopedViewSet
from lintel.units.filters import UnitFilter
from lintel.units.models import Unit
from lintel.units.serializers import UnitSerializer


class UnitViewSet(SiteScopedViewSet[Unit]):
    queryset = Unit.objects.filter(active=True).prefetch_related("residents")
    serializer_class = UnitSerializer
    filterset_class = UnitFilter
    ordering = ("label",)
