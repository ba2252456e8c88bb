"""The console's import pages: upload, preview, confirmation and the template."""

import codecs
import csv
import uuid
from typing import Any

from django import forms
from django.contrib import messages
from django.core.cache import cache
from django.core.validators import FileExtensionValidator
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.utils.translation import gettext_lazy as _
from unfold.widgets import UnfoldAdminFileFieldWidget

from lintel.sites.admin_base.roles import get_console_site
from lintel.sites.admin_base.scoping import ConsoleAdmin
from lintel.units.roster.errors import CellError, RosterCellsError, RosterFileError
from lintel.units.roster.importing import Outcome, import_roster, plan_import
from lintel.units.roster.parsing import Roster, parse_roster

MAX_FILE_MEGABYTES = 5
MAX_DISPLAYED_ROW_COUNT = 200
PREVIEW_TIMEOUT_SECONDS = 60 * 60
TEMPLATE_HEADERS = [_("Unit"), _("Name"), _("Email"), _("Phone")]


class RosterUploadForm(forms.Form):
    file = forms.FileField(
        label=_("File"),
        help_text=_("CSV or Excel (XLSX). You will see a preview before anything is saved."),
        validators=[
            FileExtensionValidator(
                ["csv", "tsv", "txt", "xlsx"],
                _("This file cannot be read. Save it as CSV UTF-8 or XLSX."),
            )
        ],
        widget=UnfoldAdminFileFieldWidget({"accept": ".csv,.tsv,.txt,.xlsx"}),
    )

    def clean_file(self) -> bytes:
        file = self.cleaned_data["file"]
        if file.size > MAX_FILE_MEGABYTES * 1024 * 1024:
            raise forms.ValidationError(
                _("The file is larger than %(limit)s MB."), params={"limit": MAX_FILE_MEGABYTES}
            )
        return bytes(file.read())


def handle_import(request: HttpRequest, model_admin: ConsoleAdmin) -> HttpResponse:
    form = RosterUploadForm()
    cell_errors: list[CellError] = []
    try:
        if "preview_id" in request.POST:
            return confirm_import(request, model_admin)
        if request.method == "POST":
            form = RosterUploadForm(request.POST, request.FILES)
        if form.is_valid():
            return render_preview(request, model_admin, parse_roster(form.cleaned_data["file"]))
    except RosterFileError as error:
        form.add_error("file", str(error))
    except RosterCellsError as error:
        cell_errors = error.cell_errors

    return model_admin.render_page(
        request,
        "units/roster_upload.html",
        title=_("Import units and residents"),
        submit_label=_("Preview"),
        form=form,
        error_table=build_table([_("Row"), _("Column"), _("Problem")], cell_errors),
    )


def render_preview(request: HttpRequest, model_admin: ConsoleAdmin, roster: Roster) -> HttpResponse:
    plan = plan_import(get_console_site(request), roster)
    preview_id = uuid.uuid4().hex
    cache.set(build_cache_key(request), (preview_id, roster), PREVIEW_TIMEOUT_SECONDS)

    changes_first = sorted(plan.outcomes, key=lambda item: item[1] == Outcome.UNCHANGED)
    return model_admin.render_page(
        request,
        "units/roster_preview.html",
        title=_("Check before importing"),
        plan=plan,
        preview_id=preview_id,
        ignored_columns=roster.ignored_columns,
        entry_table=build_table(
            [_("Row"), *TEMPLATE_HEADERS, _("Result")],
            [(*entry, outcome.label) for entry, outcome in changes_first],
        ),
    )


def confirm_import(request: HttpRequest, model_admin: ConsoleAdmin) -> HttpResponse:
    preview_id, roster = cache.get(build_cache_key(request), (None, None))
    if preview_id != request.POST["preview_id"]:
        messages.error(request, _("That preview has expired. Choose the file again."))
        return redirect(request.path)

    plan = import_roster(get_console_site(request), roster)
    counts = {
        "units": len(plan.new_units),
        "residents": len(plan.new_residents),
        "updated": len(plan.updated_residents),
    }
    message = _(
        "Import finished. New units: %(units)s. New residents: %(residents)s. "
        "Updated residents: %(updated)s."
    )
    messages.success(request, message % counts)
    return model_admin.redirect_to_list()


def build_cache_key(request: HttpRequest) -> str:
    """Return the key of the user's latest preview."""
    return f"roster-preview:{get_console_site(request).id}:{request.user.pk}"


def build_table(headers: list[Any], rows: list[Any]) -> dict[str, Any]:
    return {
        "headers": headers,
        "rows": rows[:MAX_DISPLAYED_ROW_COUNT],
        "omitted_row_count": len(rows[MAX_DISPLAYED_ROW_COUNT:]),
    }


def render_template_file() -> HttpResponse:
    response = HttpResponse(codecs.BOM_UTF8, content_type="text/csv; charset=utf-8")
    response["Content-Disposition"] = f'attachment; filename="{_("residents")}.csv"'
    csv.writer(response).writerow(TEMPLATE_HEADERS)
    return response
