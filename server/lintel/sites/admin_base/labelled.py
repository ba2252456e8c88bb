"""The admin of rows that have a `label` and an `active` flag: units and parking spaces."""

from typing import Any

from django import forms
from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.utils.translation import gettext_lazy as _
from unfold.decorators import action

from lintel.core.locks import lock_key
from lintel.sites.admin_base.label_ranges import LabelRangeForm
from lintel.sites.admin_base.roles import get_console_site
from lintel.sites.admin_base.scoping import SiteScopedAdmin, SiteScopedForm
from lintel.sites.models import Site


def create_missing_labels(model: type[Any], site: Site, labels: list[str]) -> int:
    """Create a row for each label that `site` lacks, ignoring case. Return the row count."""
    stored_labels = model.objects.filter(site=site).values_list("label", flat=True)
    stored_keys = {label.casefold() for label in stored_labels}
    new_labels = [label for label in labels if label.casefold() not in stored_keys]
    rows = [model(site=site, label=label) for label in new_labels]
    model.objects.bulk_create(rows, ignore_conflicts=True)
    return len(rows)


class LabelledForm(SiteScopedForm):
    def clean_label(self) -> str:
        label: str = self.cleaned_data["label"]
        lock_key(f"{self.site.id}:{label.casefold()}")
        site_rows = type(self.instance).objects.filter(site=self.site)
        if site_rows.filter(label__iexact=label).exclude(id=self.instance.id).exists():
            raise forms.ValidationError(_("“%(label)s” already exists."), params={"label": label})
        return label


class LabelledAdmin(SiteScopedAdmin):
    form = LabelledForm
    range_form_class = LabelRangeForm
    ordering = ("label",)
    list_filter = ("active",)
    actions = ("deactivate_rows", "activate_rows")
    actions_list: tuple[str, ...] = ("add_range",)

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Any], search_term: str
    ) -> Any:
        if request.resolver_match and request.resolver_match.url_name == "autocomplete":
            queryset = queryset.filter(active=True)
        return super().get_search_results(request, queryset, search_term)

    @admin.action(description=_("Remove from the app, keep the history"), permissions=["change"])
    def deactivate_rows(self, request: HttpRequest, rows: QuerySet[Any]) -> None:
        messages.success(request, _("Removed: %(count)s.") % {"count": rows.update(active=False)})

    @admin.action(description=_("Restore to the app"), permissions=["change"])
    def activate_rows(self, request: HttpRequest, rows: QuerySet[Any]) -> None:
        messages.success(request, _("Restored: %(count)s.") % {"count": rows.update(active=True)})

    @action(  # type: ignore[untyped-decorator]
        description=_("Add a range"), icon="playlist_add", url_path="range", permissions=["add"]
    )
    def add_range(self, request: HttpRequest) -> HttpResponse:
        max_label_length = self.model.label.field.max_length
        form = self.range_form_class(request.POST or None, max_label_length=max_label_length)
        if not form.is_valid():
            return self.render_page(
                request,
                "sites/form_page.html",
                title=_("Add a range"),
                form=form,
                submit_label=_("Add"),
            )

        labels = form.build_labels()
        added_count = create_missing_labels(self.model, get_console_site(request), labels)
        summary = {
            "first": labels[0],
            "last": labels[-1],
            "added": added_count,
            "existing": len(labels) - added_count,
        }
        message = _("%(first)s to %(last)s. Added: %(added)s. Already there: %(existing)s.")
        messages.success(request, message % summary)
        return self.redirect_to_list()
