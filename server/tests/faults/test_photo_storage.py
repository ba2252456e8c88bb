from contextlib import contextmanager
from pathlib import Path

import pytest

from lintel.packages.tests.factories import PackageFactory
from tests.support.bodies import build_photo_body


@pytest.fixture
def media_root(settings):
    media_root = Path(settings.MEDIA_ROOT)
    media_root.mkdir()
    return media_root


@pytest.fixture
def photo_path(transactional_db, site):
    return f"/packages/{PackageFactory(site=site).id}/photo"


@pytest.fixture
def upload_photo(staff_client, photo_path):
    return lambda: staff_client.put(photo_path, build_photo_body(), content_type="image/jpeg")


@contextmanager
def fail_storage(media_root):
    """Replace `media_root` with a file, so that every access fails with ENOTDIR, also for root."""
    moved_directory = media_root.rename(media_root.with_name("moved-media"))
    media_root.touch()
    yield
    media_root.unlink()
    moved_directory.rename(media_root)


def test_package_is_registered_during_failure(media_root, staff_client, unit):
    with fail_storage(media_root):
        assert staff_client.post("/packages", {"unitId": unit.id}).status_code == 201


def test_repeated_upload_stores_one_photo_and_one_thumbnail(media_root, upload_photo):
    with fail_storage(media_root):
        assert upload_photo().status_code == 503

    upload_photo()
    upload_photo()

    assert len(list(media_root.rglob("*.jpg"))) == 2


def test_failed_replacement_keeps_acknowledged_photo(
    media_root, staff_client, photo_path, upload_photo
):
    upload_photo()

    with fail_storage(media_root):
        upload_photo()

    assert staff_client.get(photo_path).status_code == 200
