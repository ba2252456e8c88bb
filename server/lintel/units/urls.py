from lintel.core.routers import build_routes
from lintel.units.views import UnitViewSet

urlpatterns = build_routes("units", UnitViewSet)
