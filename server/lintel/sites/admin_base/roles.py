"""Who a console request comes from."""

from typing import TYPE_CHECKING, cast

from django.http import HttpRequest

from lintel.sites.models import Site

if TYPE_CHECKING:
    from lintel.accounts.models import StaffUser


def get_console_user(request: HttpRequest) -> "StaffUser":
    """Return the user of a request that passed AdminSite.has_permission()."""
    return cast("StaffUser", request.user)


def get_console_site(request: HttpRequest) -> Site:
    return get_console_user(request).get_site()


def is_site_administrator(request: HttpRequest) -> bool:
    return request.user.is_authenticated and get_console_user(request).is_site_administrator


def is_operator(request: HttpRequest) -> bool:
    return request.user.is_superuser
