from contextlib import contextmanager
from unittest.mock import patch

import pytest
from django.core.cache import cache

from lintel.realtime.publishing import publisher


@pytest.fixture(autouse=True)
def isolate_storage(settings, tmp_path):
    settings.MEDIA_ROOT = str(tmp_path / "media")
    cache.clear()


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
