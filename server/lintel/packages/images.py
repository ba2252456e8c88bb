"""Turns an uploaded image into a photo and a thumbnail without metadata."""

from io import BytesIO
from typing import NamedTuple

from PIL import Image, ImageOps
from rest_framework import status

from lintel.core.errors import ApiError
from lintel.core.jpeg import encode_jpeg

ACCEPTED_FORMATS = ["JPEG", "PNG"]
MAX_UPLOAD_BYTES = 15 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
# At most half the height of a 12-megapixel JPEG, which Pillow then decodes at half scale.
PHOTO_SIZE = (1440, 1440)
THUMBNAIL_SIZE = (256, 256)


class InvalidImageError(ApiError):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_image"
    default_detail = "Request body must be a complete JPEG or PNG image."


class ImageTooLargeError(ApiError):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "image_too_large"
    default_detail = f"Image exceeds {MAX_PIXEL_COUNT} pixels."


class ProcessedImages(NamedTuple):
    photo: bytes
    thumbnail: bytes


def process_upload(upload: bytes) -> ProcessedImages:
    """Raises InvalidImageError, or ImageTooLargeError before decoding any pixel."""
    try:
        photo = decode_photo(upload)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidImageError from error
    thumbnail = photo.copy()
    thumbnail.thumbnail(THUMBNAIL_SIZE)
    return ProcessedImages(encode_jpeg(photo), encode_jpeg(thumbnail))


def decode_photo(upload: bytes) -> Image.Image:
    """Return the upright RGB pixels of `upload`, reduced to fit PHOTO_SIZE."""
    with Image.open(BytesIO(upload), formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise ImageTooLargeError
        image.thumbnail(PHOTO_SIZE, reducing_gap=1)
        photo = ImageOps.exif_transpose(image).convert("RGB")
    # The JPEG encoder copies some metadata, such as the comment, from `info`.
    photo.info.clear()
    return photo
