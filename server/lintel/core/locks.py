from django.db import connection
from django.db.models import Model


def lock_row(model: type[Model], **lookups: object) -> None:
    """Lock the row that matches `lookups` until the transaction ends, or raise DoesNotExist."""
    # no_key=True leaves inserts that reference the row unblocked.
    model._default_manager.select_for_update(no_key=True).values("pk").get(**lookups)


def lock_key(key: str) -> None:
    """Take an advisory lock until the transaction ends, for a `key` that may have no row."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext(%s))", [key])
