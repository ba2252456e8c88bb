from django.urls import path, re_path

from lintel.calls.sip.views import get_ha1
from lintel.calls.views import CallLogViewSet, IntercomViewSet, request_test_ring
from lintel.core.routers import build_routes

urlpatterns = [
    *build_routes("intercoms", IntercomViewSet),
    *build_routes("call-logs", CallLogViewSet),
    path("push/test-ring", request_test_ring, name="test-ring"),
    re_path(r"^internal/sip/ha1/(?P<username>[0-9]+)$", get_ha1, name="sip-ha1"),
]
