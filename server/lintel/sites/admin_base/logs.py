import base64
from datetime import timedelta
from typing import Any

from django.contrib import admin
from django.db.models import Model, QuerySet
from django.db.models.fields.files import FieldFile
from django.http import HttpRequest, HttpResponseBase, StreamingHttpResponse
from django.utils import timezone
from django.utils.html import format_html
from django.utils.text import slugify
from django.utils.translation import gettext_lazy as _
from django_stubs_ext import StrOrPromise
from unfold.decorators import action
from unfold.paginator import InfinitePaginator

from lintel.core.search import (
    MAX_SEARCH_LENGTH,
    build_indexed_filter,
    has_trigram,
    split_search_words,
)
from lintel.sites.admin_base.export import build_column, stream_csv
from lintel.sites.admin_base.export_form import ExportForm
from lintel.sites.admin_base.roles import get_console_site
from lintel.sites.admin_base.scoping import SiteScopedAdmin

DEFAULT_EXPORT_PERIOD = timedelta(days=30)


class DayFilter(admin.DateFieldListFilter):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.title = _("date")


class LogAdmin(SiteScopedAdmin):
    """A read-only list of any size: it never counts rows, and sorts only by its index."""

    # The model needs an index on (site, -time_field, -id).
    time_field: str
    paginator = InfinitePaginator
    show_full_result_count = False
    sortable_by = ()

    def has_add_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return False

    def get_ordering(self, request: HttpRequest) -> tuple[str, ...]:
        return f"-{self.time_field}", "-id"

    def get_list_filter(self, request: HttpRequest) -> list[Any]:
        return [(self.time_field, DayFilter), *self.list_filter]

    def lookup_allowed(self, lookup: str, value: str, request: HttpRequest) -> bool:
        is_day_filter = lookup in (f"{self.time_field}__gte", f"{self.time_field}__lt")
        return is_day_filter or super().lookup_allowed(lookup, value, request)

    def change_view(self, request: HttpRequest, object_id: str, *args: Any, **kwargs: Any) -> Any:
        return super().change_view(request, object_id, extra_context={"show_history": False})

    def render_image(self, jpeg_file: FieldFile, description: StrOrPromise) -> str:
        """Embed `jpeg_file` in the page, so that it needs no URL with its own access check."""
        if not jpeg_file.name or not jpeg_file.storage.exists(jpeg_file.name):
            return self.get_empty_value_display()
        with jpeg_file.open() as file:
            encoded_image = base64.b64encode(file.read()).decode()
        html = '<img class="console-image" alt="{}" src="data:image/jpeg;base64,{}">'
        return format_html(html, description, encoded_image)


class ExportableLogAdmin(LogAdmin):
    export_fields: tuple[str, ...]
    actions_list = ("export_rows",)

    @action(  # type: ignore[untyped-decorator]
        description=_("Export"), icon="download", url_path="export", permissions=["view"]
    )
    def export_rows(self, request: HttpRequest) -> HttpResponseBase:
        today = timezone.localdate()
        initial = {"first_day": today - DEFAULT_EXPORT_PERIOD, "last_day": today}
        form = ExportForm(request.POST or None, initial=initial)
        if form.is_valid():
            return self.build_export_response(request, form)
        return self.render_page(
            request,
            "sites/form_page.html",
            title=_("Export"),
            introduction=_("Download these days as a CSV file, which any spreadsheet opens."),
            form=form,
            submit_label=_("Download"),
        )

    def build_export_response(self, request: HttpRequest, form: ExportForm) -> HttpResponseBase:
        zone = get_console_site(request).zone_info
        start_at, end_at = form.get_interval(zone)
        rows = self.get_queryset(request).filter(
            **{f"{self.time_field}__gte": start_at, f"{self.time_field}__lt": end_at}
        )
        columns = [build_column(self.model, path, zone) for path in self.export_fields]
        first_day, last_day = form.cleaned_data["first_day"], form.cleaned_data["last_day"]
        file_name = f"{slugify(str(self.opts.verbose_name_plural))}_{first_day}_{last_day}.csv"
        return StreamingHttpResponse(
            stream_csv(rows, self.time_field, columns),
            content_type="text/csv; charset=utf-8",
            headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
        )


class SearchableLogAdmin(ExportableLogAdmin):
    """A log whose model has a `search_text` column with a trigram index."""

    search_fields = ("search_text",)

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Any], search_term: str
    ) -> tuple[QuerySet[Any], bool]:
        if not search_term:
            return queryset, False
        words = split_search_words(search_term[:MAX_SEARCH_LENGTH])
        if not has_trigram(words):
            self.message_user(request, _("Type at least three letters or digits."))
            return queryset.none(), False
        return queryset.filter(build_indexed_filter(words)), False
