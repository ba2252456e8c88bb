from lintel.alerts.views import AlertViewSet, IncidentViewSet
from lintel.core.routers import build_routes

urlpatterns = [*build_routes("alerts", AlertViewSet), *build_routes("incidents", IncidentViewSet)]
