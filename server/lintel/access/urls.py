from django.urls import include, path

from lintel.access.views import AccessEventViewSet, AccessPointViewSet
from lintel.core.routers import build_routes

urlpatterns = [
    *build_routes("access-points", AccessPointViewSet),
    *build_routes("access-events", AccessEventViewSet),
    path("", include("lintel.access.webhook.urls")),
]
