import logging

from django.core.files.storage import default_storage

logger = logging.getLogger(__name__)


def delete_stored_file(file_name: str) -> bool:
    """Delete `file_name` from the default storage. Log a failure and return False."""
    try:
        default_storage.delete(file_name)
    except OSError:
        logger.exception("Deleting %s failed.", file_name)
        return False
    return True
