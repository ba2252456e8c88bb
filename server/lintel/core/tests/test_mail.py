from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import patch

import pytest
from django.core.mail.backends.locmem import EmailBackend
from django.db import connection
from django.utils import timezone

from lintel.core.mail import claim_due_mail
from lintel.core.models import PendingMail
from lintel.core.tasks import send_pending_mail
from lintel.core.tests.factories import PendingMailFactory


@pytest.fixture
def refused_connection():
    with patch.object(EmailBackend, "open", side_effect=ConnectionRefusedError) as open_connection:
        yield open_connection


@pytest.fixture(autouse=True)
def enqueue_task():
    with patch("lintel.core.tasks.enqueue_task") as mock:
        yield mock


def run_worker(worker_index):
    send_pending_mail()
    connection.close()


def test_sent_mail_is_deleted(db):
    PendingMailFactory()

    send_pending_mail()

    assert not PendingMail.objects.exists()


def test_full_batch_enqueues_next_batch(db, enqueue_task):
    PendingMailFactory.create_batch(21)

    send_pending_mail()

    enqueue_task.assert_called_once_with(send_pending_mail)


def test_partial_batch_enqueues_nothing(db, enqueue_task):
    PendingMailFactory.create_batch(19)

    send_pending_mail()

    enqueue_task.assert_not_called()


def test_outage_enqueues_nothing(db, refused_connection, enqueue_task):
    PendingMailFactory.create_batch(21)

    send_pending_mail()

    enqueue_task.assert_not_called()


def test_invalid_address_does_not_block_later_mail(db, mailoutbox):
    PendingMailFactory(recipient="invalid\n@example.com")
    PendingMailFactory(recipient="elena@example.com")

    send_pending_mail()

    assert [message.to for message in mailoutbox] == [["elena@example.com"]]


@pytest.mark.parametrize(("attempt_count", "expected_seconds"), [(0, 30), (2, 120), (20, 3600)])
def test_retry_delay_doubles_up_to_one_hour(
    db, refused_connection, clock, attempt_count, expected_seconds
):
    PendingMailFactory(attempt_count=attempt_count)

    send_pending_mail()

    delay = PendingMail.objects.get().next_attempt_at - timezone.now()
    assert delay.total_seconds() == expected_seconds


def test_outage_costs_one_connection_attempt_per_batch(db, refused_connection):
    PendingMailFactory.create_batch(3)

    send_pending_mail()

    assert refused_connection.call_count == 1


@pytest.mark.parametrize(("elapsed_minutes", "expected_count"), [(9, 0), (10, 1)])
def test_claim_of_crashed_worker_expires(db, mailoutbox, clock, elapsed_minutes, expected_count):
    PendingMailFactory()
    claim_due_mail()
    clock.shift(timedelta(minutes=elapsed_minutes))

    send_pending_mail()

    assert len(mailoutbox) == expected_count


def test_expired_mail_is_not_sent(db, mailoutbox):
    PendingMailFactory(expires_at=timezone.now() - timedelta(minutes=1))

    send_pending_mail()

    assert mailoutbox == []


def test_two_workers_send_each_message_once(transactional_db, mailoutbox):
    PendingMailFactory.create_batch(20)

    with ThreadPoolExecutor(2) as executor:
        list(executor.map(run_worker, range(2)))

    assert len(mailoutbox) == 20
