import factory
from django.utils import timezone

from lintel.calls.models import RING_TIMEOUT, CallLog, Intercom
from lintel.sites.tests.factories import SiteScopedFactory


class IntercomFactory(SiteScopedFactory):
    class Meta:
        model = Intercom

    name = "Main entrance"
    protocol = Intercom.Protocol.WEBSOCKET


class CallLogFactory(SiteScopedFactory):
    """A missed call that has ended."""

    class Meta:
        model = CallLog

    intercom = factory.SubFactory(IntercomFactory, site=factory.SelfAttribute("..site"))
    state = CallLog.State.ENDED
    outcome = CallLog.Outcome.MISSED
    end_reason = CallLog.EndReason.TIMEOUT
    started_at = factory.LazyFunction(lambda: timezone.now() - RING_TIMEOUT)
    expires_at = factory.LazyAttribute(lambda call: call.started_at + RING_TIMEOUT)
    ended_at = factory.SelfAttribute("expires_at")
