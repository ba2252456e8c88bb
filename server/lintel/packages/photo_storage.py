import logging
from uuid import uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from rest_framework import status

from lintel.core.errors import ApiError
from lintel.core.files import delete_stored_file
from lintel.packages.images import process_upload
from lintel.packages.models import Package
from lintel.packages.services import lock_package, publish_package

logger = logging.getLogger(__name__)


class StorageUnavailableError(ApiError):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "storage_unavailable"
    default_detail = "The photo could not be written to file storage."


def store_package_photo(package: Package, upload: bytes) -> Package:
    """Replace the photo of `package`. Any failure leaves its previous photo in place."""
    images = process_upload(upload)
    photo_name, thumbnail_name = generate_file_name(package), generate_file_name(package)
    try:
        write_file(photo_name, images.photo)
        write_file(thumbnail_name, images.thumbnail)
        replace_file_names(package, photo_name=photo_name, thumbnail_name=thumbnail_name)
    except Exception:
        delete_files([photo_name, thumbnail_name])
        raise
    return package


@transaction.atomic
def replace_file_names(package: Package, *, photo_name: str, thumbnail_name: str) -> None:
    lock_package(package)
    previous_names = [file.name for file in (package.photo, package.thumbnail) if file.name]
    package.photo = photo_name
    package.thumbnail = thumbnail_name
    package.save(update_fields=["photo", "thumbnail", "updated_at"])
    publish_package(package)
    transaction.on_commit(lambda: delete_files(previous_names), robust=True)


def generate_file_name(package: Package) -> str:
    return f"packages/{package.site_id}/{package.created_at:%Y-%m}/{uuid4().hex}.jpg"


def write_file(file_name: str, content: bytes) -> None:
    try:
        default_storage.save(file_name, ContentFile(content))
    except OSError as error:
        logger.exception("Writing %s failed.", file_name)
        raise StorageUnavailableError from error


def delete_files(file_names: list[str]) -> None:
    for file_name in file_names:
        delete_stored_file(file_name)
