import logging
import re
from io import StringIO

import pytest
from django.db import IntegrityError

from lintel.accounts.tests.factories import StaffUserFactory
from lintel.core.log_redaction import RedactingFormatter
from lintel.core.request_ids import RequestIdFilter

REQUEST_ID = "0123456789abcdef0123456789abcdef"


@pytest.fixture
def log_stream():
    handler = logging.StreamHandler(StringIO())
    handler.addFilter(RequestIdFilter())
    handler.setFormatter(RedactingFormatter("%(request_id)s %(message)s"))
    logging.root.addHandler(handler)
    yield handler.stream
    logging.root.removeHandler(handler)


@pytest.fixture
def duplicate_email_error(db):
    user = StaffUserFactory(email="elena@example.com")
    with pytest.raises(IntegrityError, match="elena@") as raised:
        StaffUserFactory(email=user.email)
    return raised.value


def test_response_repeats_request_id(anonymous_client):
    response = anonymous_client.get("/health", headers={"X-Request-ID": REQUEST_ID})

    assert response["X-Request-ID"] == REQUEST_ID


def test_malformed_request_id_is_replaced(anonymous_client):
    response = anonymous_client.get("/health", headers={"X-Request-ID": "elena@example.com"})

    assert re.fullmatch("[0-9a-f]{32}", response["X-Request-ID"])


@pytest.mark.parametrize(
    ("path", "expected_message"),
    [
        ("/residents/pass/secret-token/", "GET /residents/pass/<token>/ 404"),
        ("/residents/pass/secret-token/extra", "GET (no route) 404"),
        ("/visits?search=Elena", "GET /visits 401"),
    ],
)
def test_rejected_request_is_logged_by_route(anonymous_client, log_stream, path, expected_message):
    anonymous_client.get(path, headers={"X-Request-ID": REQUEST_ID})

    assert log_stream.getvalue() == f"{REQUEST_ID} {expected_message}\n"


def test_exception_message_is_omitted(log_stream, duplicate_email_error):
    logger = logging.getLogger("daphne.server")

    logger.error("Exception: %s", duplicate_email_error, exc_info=duplicate_email_error)

    assert "django.db.utils.IntegrityError" in log_stream.getvalue()
    assert "elena@" not in log_stream.getvalue()


def test_database_error_names_its_constraint(log_stream, duplicate_email_error):
    logging.getLogger("lintel.accounts").error("Saving failed.", exc_info=duplicate_email_error)

    assert "UniqueViolation (accounts_staffuser_email_key)" in log_stream.getvalue()


def test_os_error_names_its_errno(log_stream):
    error = OSError(28, "No space left on device")

    logging.getLogger("lintel.packages").error("Writing failed.", exc_info=error)

    assert log_stream.getvalue().endswith("Writing failed.\nbuiltins.OSError (ENOSPC)\n")
