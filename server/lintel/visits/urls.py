from lintel.core.routers import build_routes
from lintel.visits.views import ParkingSpaceViewSet, RecurringAuthorizationViewSet, VisitViewSet

urlpatterns = [
    *build_routes("visits", VisitViewSet),
    *build_routes("parking-spaces", ParkingSpaceViewSet),
    *build_routes("recurring-authorizations", RecurringAuthorizationViewSet),
]
