"""The role and site of a console request's user."""

from django.http import HttpRequest

from lintel.sites.models import Site
from lintel.sites.permissions import get_request_user


def get_console_site(request: HttpRequest) -> Site:
    return get_request_user(request).get_site()


def is_site_administrator(request: HttpRequest) -> bool:
    return request.user.is_authenticated and get_request_user(request).is_site_administrator


def is_operator(request: HttpRequest) -> bool:
    return request.user.is_superuser
