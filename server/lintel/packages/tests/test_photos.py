from io import BytesIO
from pathlib import Path
from unittest.mock import patch

import pytest
from django.core.files.storage import FileSystemStorage
from PIL import ExifTags, Image, ImageFile

ROTATE_90_CLOCKWISE = 6


def encode_image(size=(400, 300), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def build_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif


@pytest.fixture
def put_photo(staff_client, package_url):
    return lambda body: staff_client.put(f"{package_url}/photo", body, content_type="image/jpeg")


@pytest.fixture
def fetch_image(staff_client):
    def fetch_and_decode_image(path):
        return Image.open(BytesIO(staff_client.get(path, headers={"Accept": "image/*"}).content))

    return fetch_and_decode_image


@pytest.fixture
def failing_storage():
    with patch.object(FileSystemStorage, "save", side_effect=OSError):
        yield


@pytest.mark.parametrize(
    ("field_name", "expected_size"), [("photoUrl", (1440, 1080)), ("thumbnailUrl", (256, 192))]
)
def test_image_is_resized(put_photo, fetch_image, field_name, expected_size):
    package = put_photo(encode_image((4000, 3000))).json()

    assert fetch_image(package[field_name]).size == expected_size


def test_exif_orientation_is_applied(put_photo, fetch_image):
    upload = encode_image(exif=build_exif(ExifTags.Base.Orientation, ROTATE_90_CLOCKWISE))

    assert fetch_image(put_photo(upload).json()["photoUrl"]).size == (300, 400)


def test_metadata_is_stripped(put_photo, staff_client):
    upload = encode_image(
        exif=build_exif(ExifTags.Base.Artist, "private"), comment="private", xmp=b"private"
    )

    assert b"private" not in staff_client.get(put_photo(upload).json()["photoUrl"]).content


@pytest.mark.parametrize("mode", ["1", "I;16", "LA", "P", "RGBA"])
def test_png_is_converted_to_jpeg(put_photo, fetch_image, mode):
    package = put_photo(encode_image((3000, 30), "PNG", mode)).json()

    assert fetch_image(package["photoUrl"]).format == "JPEG"


@pytest.mark.parametrize(
    "body",
    [b"", b"<svg/>", encode_image(image_format="GIF"), encode_image()[:900]],
    ids=["empty", "svg", "gif", "truncated"],
)
def test_invalid_image_is_400(put_photo, body):
    response = put_photo(body)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_image")


@pytest.mark.parametrize(("byte_count", "expected_status"), [(15_728_640, 200), (15_728_641, 413)])
def test_byte_limit(put_photo, byte_count, expected_status):
    assert put_photo(encode_image().ljust(byte_count)).status_code == expected_status


def test_pixel_limit_is_checked_before_decoding(put_photo):
    upload = encode_image((5001, 5000), "PNG", "1")

    with patch.object(ImageFile.ImageFile, "load", side_effect=AssertionError):
        assert put_photo(upload).json()["code"] == "image_too_large"


def test_rejected_upload_keeps_previous_photo(put_photo, staff_client, package_url):
    package = put_photo(encode_image()).json()

    put_photo(b"invalid")

    assert staff_client.get(package_url).json() == package


def test_replacement_changes_photo_url(put_photo):
    previous_url = put_photo(encode_image()).json()["photoUrl"]

    assert put_photo(encode_image((30, 40))).json()["photoUrl"] != previous_url


def test_replacement_deletes_previous_files(
    put_photo, settings, django_capture_on_commit_callbacks
):
    put_photo(encode_image())

    with django_capture_on_commit_callbacks(execute=True):
        put_photo(encode_image())

    assert len(list(Path(settings.MEDIA_ROOT).rglob("*.jpg"))) == 2


def test_upload_is_published(put_photo, capture_events):
    with capture_events() as events:
        response = put_photo(encode_image())

    assert events == {"package_updated": [response.json()]}


def test_storage_failure_is_503(put_photo, failing_storage):
    assert put_photo(encode_image()).status_code == 503


def test_storage_failure_stores_no_photo_url(put_photo, failing_storage, staff_client, package_url):
    put_photo(encode_image())

    assert staff_client.get(package_url).json()["photoUrl"] is None


def test_absent_photo_is_404(staff_client, package_url):
    assert staff_client.get(f"{package_url}/photo").status_code == 404


def test_photo_is_not_cacheable(put_photo, staff_client):
    photo_url = put_photo(encode_image()).json()["photoUrl"]

    assert staff_client.get(photo_url)["Cache-Control"] == "no-store"
