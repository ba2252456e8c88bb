from django.conf import settings
from django.http import HttpRequest, HttpResponse, HttpResponseForbidden
from django.shortcuts import get_object_or_404
from django.utils.crypto import constant_time_compare
from django.views.decorators.http import require_GET

from lintel.calls.credentials import select_sip_intercoms


@require_GET
def get_ha1(request: HttpRequest, username: str) -> HttpResponse:
    """Give Kamailio the HA1 with which it checks the digest credentials of `username`."""
    if not has_hook_secret(request):
        return HttpResponseForbidden()
    intercom = get_object_or_404(select_sip_intercoms(), sip_username=username)
    return HttpResponse(intercom.sip_ha1, content_type="text/plain")


def has_hook_secret(request: HttpRequest) -> bool:
    authorization = request.headers.get("Authorization", "")
    secret = settings.SIP_HOOK_SECRET
    return bool(secret) and constant_time_compare(authorization, f"Bearer {secret}")
