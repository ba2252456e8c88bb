from lintel.access.filters import AccessEventFilter
from lintel.access.models import AccessEvent
from lintel.access.serializers import AccessEventSerializer
from lintel.sites.viewsets import SiteScopedViewSet


class AccessEventViewSet(SiteScopedViewSet[AccessEvent]):
    queryset = AccessEvent.objects.select_related("access_point", "actor", "visit")
    serializer_class = AccessEventSerializer
    filterset_class = AccessEventFilter
    ordering = ("-at", "-id")
