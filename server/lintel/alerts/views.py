from lintel.alerts.models import Alert
from lintel.alerts.serializers import AlertSerializer
from lintel.sites.viewsets import SiteScopedViewSet


class AlertViewSet(SiteScopedViewSet[Alert]):
    queryset = Alert.objects.all()
    serializer_class = AlertSerializer
    ordering = ("-at", "-id")
