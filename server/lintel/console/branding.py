"""Callbacks that the UNFOLD setting names."""

from django.http import HttpRequest
from django.templatetags.static import static


def get_site_name(request: HttpRequest) -> str:
    site = getattr(request.user, "site", None)
    return site.name if site else ""


def get_icon_url(request: HttpRequest) -> str:
    return static("console/icon.svg")


def get_stylesheet_url(request: HttpRequest) -> str:
    return static("console/console.css")
