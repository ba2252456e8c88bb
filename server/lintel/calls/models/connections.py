from datetime import timedelta
from typing import Any, Self

from django.db import models
from django.utils import timezone

from lintel.accounts.models import StaffUser
from lintel.calls.models.intercom import Intercom

HEARTBEAT_INTERVAL_SECONDS = 5
CONNECTION_TIMEOUT = timedelta(seconds=20)


class ConnectionQuerySet(models.QuerySet[Any]):
    def filter_live(self) -> Self:
        return self.filter(renewed_at__gt=timezone.now() - CONNECTION_TIMEOUT)


class Connection(models.Model):
    """A lease on an open socket. Its process renews it every HEARTBEAT_INTERVAL_SECONDS."""

    renewed_at = models.DateTimeField(default=timezone.now)

    objects = ConnectionQuerySet.as_manager()

    class Meta:
        abstract = True


class PhoneConnection(Connection):
    sid = models.CharField(primary_key=True, max_length=32)
    user = models.ForeignKey(StaffUser, models.CASCADE, related_name="+")

    def __str__(self) -> str:
        return self.sid


class IntercomConnection(Connection):
    channel_name = models.CharField(primary_key=True, max_length=100)
    intercom = models.OneToOneField(Intercom, models.CASCADE, related_name="+")

    def __str__(self) -> str:
        return self.channel_name
