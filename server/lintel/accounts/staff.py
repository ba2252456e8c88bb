"""Writes to staff accounts that an administrator or operator makes."""

from django.db import transaction

from lintel.accounts.models import StaffUser
from lintel.accounts.passwords import change_password, send_invitation
from lintel.accounts.services import revoke_sessions


@transaction.atomic
def create_staff_user(user: StaffUser, *, password: str = "") -> None:
    """Store the unsaved `user`. If `password` is empty, mail a link to set one."""
    user.set_password(password or None)
    user.save()
    if not password:
        send_invitation(user)


@transaction.atomic
def update_staff_user(user: StaffUser, *, changed_fields: list[str], password: str = "") -> None:
    """Store the `changed_fields` of `user`. If `password` is empty, keep the current one."""
    user.save(update_fields=changed_fields)
    if password:
        change_password(user, password)
    if not user.is_active or "site" in changed_fields:
        revoke_sessions(user)
