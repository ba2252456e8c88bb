from django.db import models
from django.utils.translation import gettext_lazy as _


class CameraFailure(models.TextChoices):
    ADDRESS_NOT_ALLOWED = (
        "address_not_allowed",
        _("The camera's address is outside this site's device networks."),
    )
    UNREACHABLE = (
        "unreachable",
        _("The camera did not answer. Check its power, its address and any certificate."),
    )
    CREDENTIALS_REJECTED = (
        "credentials_rejected",
        _("The camera rejected the user name or password."),
    )
    NO_VIDEO = "no_video", _("The camera sent no video. Check the end of its address.")
    FROZEN = "frozen", _("The camera's picture has stopped. Restart the camera.")
    RELAY_NOT_CONFIGURED = (
        "relay_not_configured",
        _("This camera needs the video relay. Ask whoever runs the server to set it up."),
    )


class CameraError(Exception):
    """A failed frame capture. Its text never includes a URL, which can hold a credential."""

    def __init__(self, failure: CameraFailure) -> None:
        super().__init__(failure.value)
        self.failure = failure
