from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.utils.translation import gettext as _

from lintel.portal.passes import VisitorPass
from lintel.portal.queries import list_current_invitations, list_pending_packages
from lintel.portal.services import set_mail_subscription
from lintel.portal.views.base import UnitView


class UnitHomeView(UnitView):
    def get(self, request: HttpRequest) -> HttpResponse:
        passes = [VisitorPass(visit) for visit in list_current_invitations(self.resident.unit)]
        return self.render_unit_page(
            "unit",
            passes=sorted(passes, key=lambda visitor_pass: not visitor_pass.is_redeemable),
            packages=list_pending_packages(self.resident.unit),
            unit_count=self.unit_count,
        )


class MailSubscriptionView(UnitView):
    def post(self, request: HttpRequest) -> HttpResponse:
        receives_mail = "subscribe" in request.POST
        set_mail_subscription(self.resident, receives_mail=receives_mail)
        messages.success(request, _("Emails are on") if receives_mail else _("Emails are off"))
        return redirect("portal-unit", self.resident.unit_id)
