from lintel.access.views import AccessEventViewSet
from lintel.core.routers import build_routes

urlpatterns = build_routes("access-events", AccessEventViewSet)
