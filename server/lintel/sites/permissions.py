from typing import TYPE_CHECKING, cast

from django.http import HttpRequest
from rest_framework.exceptions import PermissionDenied
from rest_framework.permissions import BasePermission
from rest_framework.request import Request

if TYPE_CHECKING:
    from rest_framework.views import APIView

    from lintel.accounts.models import StaffUser


class SiteNotConfiguredError(PermissionDenied):
    default_code = "site_not_configured"
    default_detail = "The user has no site, or the site is not configured."


def get_request_user(request: HttpRequest) -> "StaffUser":
    """Return the user of an authenticated API or console request."""
    return cast("StaffUser", request.user)


class HasConfiguredSite(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        if not get_request_user(request).has_configured_site:
            raise SiteNotConfiguredError
        return True
