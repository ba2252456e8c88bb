from lintel.core.routers import build_routes
from lintel.visits.views import ParkingSpaceViewSet, VisitViewSet

urlpatterns = [
    *build_routes("visits", VisitViewSet),
    *build_routes("parking-spaces", ParkingSpaceViewSet),
]
