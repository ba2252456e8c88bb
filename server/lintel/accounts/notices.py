"""One-message pages in the layout of the console's sign-in page."""

from http import HTTPStatus

from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.translation import gettext as _
from django_stubs_ext import StrOrPromise


def render_notice(
    request: HttpRequest, title: StrOrPromise, notice: StrOrPromise, status: int = HTTPStatus.OK
) -> HttpResponse:
    context = {**admin.site.each_context(request), "title": title, "notice": notice}
    return render(request, "accounts/notice.html", context, status=status)


def render_throttled_notice(request: HttpRequest) -> HttpResponse:
    notice = _("Wait a few minutes and try again.")
    return render_notice(request, _("Too many attempts"), notice, HTTPStatus.TOO_MANY_REQUESTS)
