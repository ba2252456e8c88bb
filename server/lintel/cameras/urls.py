from django.urls import path

from lintel.cameras.views import CameraViewSet, StreamAuthorizationView
from lintel.core.routers import build_routes

urlpatterns = [
    *build_routes("cameras", CameraViewSet),
    path("internal/mediamtx/auth", StreamAuthorizationView.as_view(), name="mediamtx-auth"),
]
