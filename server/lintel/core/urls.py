from django.urls import path

from lintel.core.readiness import get_readiness
from lintel.core.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view(), name="health"),
    path("internal/ready", get_readiness, name="readiness"),
]
