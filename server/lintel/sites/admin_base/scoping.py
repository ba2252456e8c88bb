"""Base classes that limit each console page to the administrator's own site."""

from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.admin.options import BaseModelAdmin
from django.db.models import ForeignKey, Model, Q, QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.urls import reverse
from django.utils.translation import gettext as _
from unfold.admin import ModelAdmin, TabularInline

from lintel.core.search import MAX_SEARCH_LENGTH
from lintel.sites.admin_base.roles import get_console_site, is_site_administrator
from lintel.sites.admin_base.versioning import VersionedAdminMixin, VersionedForm
from lintel.sites.models import Site


def get_row_url(row: Model, view_name: str = "change") -> str:
    return reverse(f"admin:{row._meta.app_label}_{row._meta.model_name}_{view_name}", args=[row.pk])


class RolePermissionsMixin(BaseModelAdmin[Any]):
    """Derives every permission from has_view_permission(), instead of Django's permission table."""

    # A row that logs refer to is deactivated instead of deleted, which keeps its history.
    can_delete = False

    def has_view_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return False

    def has_module_permission(self, request: HttpRequest) -> bool:
        return self.has_view_permission(request)

    def has_add_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return self.has_view_permission(request)

    def has_change_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return self.has_view_permission(request)

    def has_delete_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return self.can_delete and self.has_view_permission(request)


class ConsoleAdmin(RolePermissionsMixin, VersionedAdminMixin, ModelAdmin):
    list_before_template = "sites/setup_reminder.html"
    list_per_page = 50
    show_facets = admin.ShowFacets.NEVER
    warn_unsaved_form = True

    class Media:
        js = ("sites/repeated_submit.js",)

    def lookup_allowed(self, lookup: str, value: str, request: HttpRequest) -> bool:
        """Allow only `list_filter`. Django accepts any column in the query string, hashes too."""
        is_listed = lookup.removesuffix("__exact") in self.list_filter
        return is_listed and super().lookup_allowed(lookup, value, request)

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Any], search_term: str
    ) -> Any:
        return super().get_search_results(request, queryset, search_term[:MAX_SEARCH_LENGTH])

    def render_page(self, request: HttpRequest, template_name: str, **context: Any) -> HttpResponse:
        page_context = {**self.admin_site.each_context(request), "opts": self.opts, **context}
        return TemplateResponse(request, template_name, page_context)

    def redirect_to_list(self) -> HttpResponse:
        return redirect(f"admin:{self.opts.app_label}_{self.opts.model_name}_changelist")


class SiteScopedForm(VersionedForm):
    """Sets the instance's site before validation. The admin sets `site` on each form class."""

    site: Site

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.instance.site = self.site
        if active_field := self.fields.get("active"):
            active_field.help_text = _("Switch off to remove it from the app. Its history is kept.")
        self.exclude_inactive_choices()

    def exclude_inactive_choices(self) -> None:
        """Keep the stored choice even if it is inactive, so that an edit does not clear it."""
        for name, field in self.fields.items():
            if not isinstance(field, forms.ModelChoiceField) or field.queryset is None:
                continue
            if hasattr(field.queryset.model, "active"):
                stored_id = getattr(self.instance, f"{name}_id")
                field.queryset = field.queryset.filter(Q(active=True) | Q(id=stored_id))


class SiteScopeMixin(RolePermissionsMixin):
    """Gives a site's administrators access to that site's rows, and nobody else."""

    form = SiteScopedForm

    def has_view_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return is_site_administrator(request)

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        rows = super().get_queryset(request)
        if not is_site_administrator(request):
            return rows.none()
        return rows.filter(site=get_console_site(request))

    def formfield_for_foreignkey(
        self, db_field: ForeignKey[Any, Any], request: HttpRequest, **kwargs: Any
    ) -> Any:
        related_model = db_field.remote_field.model
        choices = self.admin_site.get_model_admin(related_model).get_queryset(request)
        return super().formfield_for_foreignkey(db_field, request, queryset=choices, **kwargs)


class SiteScopedAdmin(SiteScopeMixin, ConsoleAdmin):
    def get_form(self, request: HttpRequest, obj: Model | None = None, **kwargs: Any) -> Any:
        # Django builds a new class on each call, so no request sees another's site.
        form_class = super().get_form(request, obj, **kwargs)
        form_class.site = get_console_site(request)
        return form_class


class SiteScopedInline(SiteScopeMixin, VersionedAdminMixin, TabularInline):
    def get_formset(self, request: HttpRequest, obj: Model | None = None, **kwargs: Any) -> Any:
        formset_class = super().get_formset(request, obj, **kwargs)
        formset_class.form.site = get_console_site(request)
        return formset_class
