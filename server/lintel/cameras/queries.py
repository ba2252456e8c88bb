from django.db.models import QuerySet

from lintel.cameras.models import Camera


def select_connectable_cameras() -> QuerySet[Camera]:
    """Return the cameras that the server and the relay may contact without an administrator.

    Rejected credentials are not sent again, because cameras lock the account after a few failures.
    """
    return Camera.objects.filter(active=True, credentials_rejected=False).select_related("site")
