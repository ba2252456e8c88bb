from contextlib import contextmanager
from unittest.mock import patch

import pytest
from django.core.cache import cache
from django.utils import translation

from lintel.realtime.publishing import publisher


@pytest.fixture(autouse=True)
def isolate_storage(settings, tmp_path):
    settings.MEDIA_ROOT = str(tmp_path / "media")
    cache.clear()


@pytest.fixture(autouse=True)
def reset_language():
    """LocaleMiddleware leaves the request's language active in the test's thread."""
    yield
    translation.deactivate()


@pytest.fixture
def clock(time_machine):
    """Freeze time at 12:00 in the time zone of SiteFactory, America/Santiago."""
    time_machine.move_to("2027-03-01T15:00:00Z", tick=False)
    return time_machine


@pytest.fixture
def capture_events(django_capture_on_commit_callbacks):
    """Return a context manager whose dict maps event names to payload lists after the block."""

    @contextmanager
    def capture():
        payloads_by_event = {}

        def record_event(event_name, payload, room):
            payloads_by_event.setdefault(event_name, []).append(payload)

        with (
            patch.object(publisher, "emit", record_event),
            django_capture_on_commit_callbacks(execute=True),
        ):
            yield payloads_by_event

    return capture
