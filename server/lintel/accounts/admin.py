from typing import Any

from django.contrib import admin, messages
from django.contrib.auth.models import Group
from django.db.models import Model, QuerySet
from django.http import HttpRequest
from django.utils.translation import gettext_lazy as _

from lintel.accounts.admin_forms import StaffUserForm
from lintel.accounts.models import StaffUser
from lintel.accounts.passwords import send_invitation
from lintel.accounts.staff import create_staff_user, update_staff_user
from lintel.sites.admin_base.roles import get_console_site, is_operator
from lintel.sites.admin_base.scoping import ConsoleAdmin

# Permissions derive from `role` and `is_superuser`; there are no groups.
admin.site.unregister(Group)


@admin.register(StaffUser)
class StaffUserAdmin(ConsoleAdmin):
    """An operator manages every account; an administrator, those of their own site."""

    form = StaffUserForm
    ordering = ("name",)
    list_filter = ("role", "is_active")
    list_select_related = ("site",)
    search_fields = ("name__unaccent", "email")
    actions = ("send_password_links",)

    def has_view_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        return request.user.is_staff

    def get_queryset(self, request: HttpRequest) -> QuerySet[StaffUser]:
        users: QuerySet[StaffUser] = super().get_queryset(request)
        if is_operator(request):
            return users
        # Editing an operator's email or password would give an administrator that account.
        return users.filter(site=get_console_site(request), is_superuser=False)

    def get_list_display(self, request: HttpRequest) -> list[str]:
        site_column = ["site"] if is_operator(request) else []
        return ["name", "email", *site_column, "role", "is_active", "last_login"]

    def get_fields(self, request: HttpRequest, obj: StaffUser | None = None) -> list[Any]:
        site_field = ["site"] if is_operator(request) else []
        active_field = ["is_active"] if obj else []
        return ["name", "email", *site_field, "role", "new_password", *active_field]

    def get_readonly_fields(self, request: HttpRequest, obj: StaffUser | None = None) -> list[str]:
        # Otherwise a site's last administrator could lock everyone out of the console.
        return ["role", "is_active"] if obj == request.user else []

    def save_model(self, request: HttpRequest, obj: StaffUser, form: Any, change: bool) -> None:
        password = form.cleaned_data["new_password"]
        if not is_operator(request):
            obj.site = get_console_site(request)
        if change:
            changed_fields = [name for name in form.changed_data if name != "new_password"]
            update_staff_user(obj, changed_fields=changed_fields, password=password)
        else:
            create_staff_user(obj, password=password)

    @admin.action(description=_("Email a link to set the password"), permissions=["change"])
    def send_password_links(self, request: HttpRequest, users: QuerySet[StaffUser]) -> None:
        active_users = users.filter(is_active=True)
        for user in active_users:
            send_invitation(user)
        messages.success(request, _("Links sent: %(count)s.") % {"count": len(active_users)})
