from django.conf import settings
from django.urls import path, reverse

from lintel.access.webhook.views import ControllerEventView

urlpatterns = [path("controller-events", ControllerEventView.as_view(), name="controller-events")]


def build_webhook_url(token: str) -> str:
    # The token is not part of the path, because Django logs the path of a rejected request.
    return settings.PUBLIC_URL + reverse("controller-events", query={"token": token})
