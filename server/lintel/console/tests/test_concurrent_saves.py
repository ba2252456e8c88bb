from functools import partial

import pytest

from lintel.console.tests.pages import get_form_errors
from lintel.core.tests.concurrency import run_overlapping

pytestmark = pytest.mark.django_db(transaction=True)


def post_twice(client, url, values):
    post_form = partial(client.post, url, values)
    return run_overlapping(post_form, post_form)


def test_concurrent_duplicate_label_is_rejected(console_client):
    response = post_twice(console_client, "/console/visits/parkingspace/add/", {"label": "V1"})

    assert list(get_form_errors(response)) == ["label"]


def test_concurrent_duplicate_staff_email_is_rejected(console_client):
    values = {"name": "Omar Haddad", "email": "omar@example.com", "role": "staff"}

    response = post_twice(console_client, "/console/accounts/staffuser/add/", values)

    assert list(get_form_errors(response)) == ["email"]


def test_concurrent_duplicate_administrator_email_is_rejected(operator_client):
    values = {
        "name": "Cedar Court",
        "timezone": "Europe/Madrid",
        "language": "en",
        "retention_days": 90,
        "administrator_email": "irene@example.com",
    }

    response = post_twice(operator_client, "/console/sites/site/add/", values)

    assert list(get_form_errors(response)) == ["administrator_email"]
