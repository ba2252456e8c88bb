"""Pages that need no session, because their path holds a signed token."""

from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.decorators import method_decorator
from django.views.decorators.csrf import csrf_exempt

from lintel.core.signed_ids import read_signed_id
from lintel.portal.passes import PASS_PURPOSE, VisitorPass
from lintel.portal.queries import select_invitations
from lintel.portal.services import set_mail_subscription
from lintel.portal.views.base import PortalView
from lintel.units.mail import UNSUBSCRIBE_PURPOSE
from lintel.units.models import Resident


class PassView(PortalView):
    def get(self, request: HttpRequest, token: str) -> HttpResponse:
        visit_id = read_signed_id(token, purpose=PASS_PURPOSE)
        visit = get_object_or_404(select_invitations(), id=visit_id)
        with timezone.override(visit.site.zone_info):
            return self.render_page(
                "pass", site=visit.site, visit=visit, visitor_pass=VisitorPass(visit)
            )


# A mail provider's one-click POST (RFC 8058) has no CSRF token.
@method_decorator(csrf_exempt, name="dispatch")
class UnsubscribeView(PortalView):
    def get(self, request: HttpRequest, token: str) -> HttpResponse:
        return self.render_page("unsubscribe", resident=self.get_resident(token))

    def post(self, request: HttpRequest, token: str) -> HttpResponse:
        resident = self.get_resident(token)
        set_mail_subscription(resident, receives_mail="subscribe" in request.POST)
        return self.render_page("unsubscribe", resident=resident)

    def get_resident(self, token: str) -> Resident:
        resident_id = read_signed_id(token, purpose=UNSUBSCRIBE_PURPOSE)
        return get_object_or_404(Resident.objects.select_related("unit"), id=resident_id)
