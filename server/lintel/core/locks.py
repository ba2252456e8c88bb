from django.db.models import Model


def lock_row(model: type[Model], **lookups: object) -> None:
    """Lock the row that matches `lookups` until the transaction ends, or raise DoesNotExist."""
    # no_key=True leaves inserts that reference the row unblocked.
    model._default_manager.select_for_update(no_key=True).values("pk").get(**lookups)
