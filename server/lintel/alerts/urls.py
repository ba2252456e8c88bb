from lintel.alerts.views import AlertViewSet
from lintel.core.routers import build_routes

urlpatterns = build_routes("alerts", AlertViewSet)
