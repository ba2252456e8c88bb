from typing import Any

from django.contrib import admin
from django.db.models import Model, QuerySet
from django.http import HttpRequest
from django.shortcuts import redirect

from lintel.console.site_forms import NewSiteForm, SiteForm
from lintel.sites.admin_base.roles import get_console_site, is_operator
from lintel.sites.admin_base.scoping import ConsoleAdmin
from lintel.sites.models import Site

SETTINGS_FIELDS = ["name", "timezone", "language", "retention_days", "device_networks"]


@admin.register(Site)
class SiteAdmin(ConsoleAdmin):
    """An operator creates and edits every site; an administrator edits their own."""

    form = SiteForm
    list_display = ("name", "timezone", "configured", "created_at")
    ordering = ("name",)
    search_fields = ("name__unaccent",)

    def has_view_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return request.user.is_staff

    def has_add_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return is_operator(request)

    def get_queryset(self, request: HttpRequest) -> QuerySet[Site]:
        sites: QuerySet[Site] = super().get_queryset(request)
        return sites if is_operator(request) else sites.filter(id=get_console_site(request).id)

    def get_form(self, request: HttpRequest, obj: Site | None = None, **kwargs: Any) -> Any:
        return super().get_form(request, obj, form=self.form if obj else NewSiteForm, **kwargs)

    def get_fields(self, request: HttpRequest, obj: Site | None = None) -> list[Any]:
        if obj is None:
            return [*SETTINGS_FIELDS, "administrator_email", "administrator_name"]
        return SETTINGS_FIELDS

    def get_readonly_fields(self, request: HttpRequest, obj: Site | None = None) -> list[str]:
        # device_networks limits where an administrator can make the server connect.
        return [] if is_operator(request) else ["device_networks"]

    def save_model(self, request: HttpRequest, obj: Site, form: Any, change: bool) -> None:
        if change:
            obj.save(update_fields=form.changed_data)
        else:
            form.create_site()

    def response_post_save_change(self, request: HttpRequest, obj: Site) -> Any:
        return self.redirect_to_list() if is_operator(request) else redirect("admin:index")
