from uuid import UUID

from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect
from django.utils.translation import gettext as _

from lintel.core.errors import InvalidTransitionError
from lintel.core.rate_limits import RateLimit
from lintel.portal.forms import InvitationForm
from lintel.portal.passes import VisitorPass
from lintel.portal.queries import select_invitations
from lintel.portal.services import create_invitation
from lintel.portal.views.base import UnitView
from lintel.visits.services.parking import ParkingConflictError
from lintel.visits.services.registration import cancel_visit

INVITATION_RATE_LIMIT = RateLimit("portal-invitation", max_count=100, window_seconds=24 * 60 * 60)


class NewInvitationView(UnitView):
    def get(self, request: HttpRequest) -> HttpResponse:
        return self.render_unit_page("new_invitation", form=InvitationForm())

    def post(self, request: HttpRequest) -> HttpResponse:
        form = InvitationForm(request.POST)
        if not form.is_valid():
            return self.render_unit_page("new_invitation", form=form)
        if not INVITATION_RATE_LIMIT.allow_request(self.resident.unit_id):
            form.add_error(None, _("Your unit has reached its daily limit. Please ask the desk."))
            return self.render_unit_page("new_invitation", form=form, status=429)
        try:
            visit = create_invitation(
                form.build_visit(self.resident),
                accepted_parking_issue=form.cleaned_data["accepted_parking_issue"],
            )
        except ParkingConflictError as conflict:
            parking_issue = conflict.extra_fields["parking_issue"]
            return self.render_unit_page("new_invitation", form=form, parking_issue=parking_issue)
        return redirect("portal-invitation", visit.unit_id, visit.id)


class InvitationView(UnitView):
    def get(self, request: HttpRequest, visit_id: UUID) -> HttpResponse:
        visit = get_object_or_404(select_invitations(), id=visit_id, unit=self.resident.unit)
        return self.render_unit_page("invitation", visit=visit, visitor_pass=VisitorPass(visit))


class CancelInvitationView(UnitView):
    def post(self, request: HttpRequest, visit_id: UUID) -> HttpResponse:
        visit = get_object_or_404(select_invitations(), id=visit_id, unit=self.resident.unit)
        try:
            cancel_visit(visit.id, site=visit.site)
        except InvalidTransitionError:
            messages.warning(request, _("Your visitor has already arrived. Please call the desk."))
        else:
            messages.success(request, _("The invitation is cancelled."))
        return redirect("portal-unit", visit.unit_id)
