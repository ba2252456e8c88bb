from unittest.mock import patch

import pytest
import segno

from lintel.core.rate_limits import RateLimit
from lintel.core.signed_ids import sign_id
from lintel.portal.passes import VisitorPass
from lintel.visits.models import Visit


@pytest.fixture
def pass_url(invitation):
    return VisitorPass(invitation).url


def test_pass_shows_short_code_without_session(client, pass_url):
    assert "K7M2PX" in client.get(pass_url).text


def test_qr_code_holds_prefixed_pass_code(client, pass_url):
    with patch("segno.make_qr", wraps=segno.make_qr) as make_qr:
        client.get(pass_url)

    assert make_qr.call_args.args == ("LINTEL:K7M2PX",)


@pytest.mark.parametrize(
    ("now", "state", "expected_text"),
    [
        ("2027-03-01T13:00:00Z", "expected", "This pass is valid from Mon 1 Mar, 12:00."),
        ("2027-03-01T15:00:00Z", "expected", "Show this code at the desk."),
        ("2027-03-01T17:00:00Z", "expected", "This pass has expired."),
        ("2027-03-01T16:00:00Z", "cancelled", "This invitation was cancelled"),
        ("2027-03-01T16:00:00Z", "inside", "This pass has already been used."),
        ("2027-03-01T18:00:00Z", "left", "This pass has already been used."),
    ],
)
def test_pass_names_its_status(client, pass_url, time_machine, now, state, expected_text):
    Visit.objects.update(state=state)
    time_machine.move_to(now, tick=False)

    assert expected_text in client.get(pass_url).text


def test_cancelled_pass_omits_code(client, pass_url):
    Visit.objects.update(state="cancelled")

    assert "K7M2PX" not in client.get(pass_url).text


@pytest.mark.parametrize("field_name", ["document", "reason"])
def test_pass_omits_field_that_staff_edit(client, pass_url, field_name):
    Visit.objects.update(**{field_name: "Confidential"})

    assert "Confidential" not in client.get(pass_url).text


def test_visitor_name_is_escaped(client, pass_url):
    Visit.objects.update(visitor_name="<b>Ana</b>")

    assert "<h1>&lt;b&gt;Ana&lt;/b&gt;</h1>" in client.get(pass_url).text


def test_unsigned_visit_id_is_not_found(client, invitation):
    assert client.get(f"/residents/pass/{invitation.id.hex}/").status_code == 404


def test_token_of_other_purpose_is_not_found(client, invitation):
    token = sign_id(invitation.id, purpose="other")

    assert client.get(f"/residents/pass/{token}/").status_code == 404


def test_pass_requests_are_rate_limited(client, pass_url):
    rate_limit = RateLimit("test", max_count=1, window_seconds=60)

    with patch("lintel.portal.views.base.PAGE_RATE_LIMIT", rate_limit):
        client.get("/residents/pass/invalid/")
        response = client.get(pass_url)

    assert response.status_code == 429
