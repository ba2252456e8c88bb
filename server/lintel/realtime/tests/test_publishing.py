from unittest.mock import patch
from uuid import UUID

import redis
from django.db import transaction

from lintel.realtime.publishing import publish_event, publisher
from lintel.visits.tests.factories import VisitFactory


def test_payload_is_rendered_like_http_response(site, capture_events):
    with capture_events() as events:
        publish_event(site.id, "alert", {"subject_id": UUID(int=1)})

    assert events == {"alert": [{"subjectId": "00000000-0000-0000-0000-000000000001"}]}


def test_rolled_back_transaction_publishes_nothing(site, capture_events):
    with capture_events() as events, transaction.atomic():
        publish_event(site.id, "alert", {})
        transaction.set_rollback(True)

    assert events == {}


def test_redis_outage_fails_no_write(transactional_db, site, staff_client):
    visit = VisitFactory(site=site)

    with patch.object(publisher, "emit", side_effect=redis.ConnectionError):
        response = staff_client.post(f"/visits/{visit.id}/entry")

    assert response.status_code == 200
