import re
from datetime import datetime
from unittest.mock import patch

import pytest

from lintel.visits.tests.factories import VisitFactory


def find_states(client, pass_code):
    visits = client.get("/visits", {"passCode": pass_code}).json()["results"]
    return [visit["state"] for visit in visits]


def test_invitation_gets_code_of_unambiguous_characters(post_visit):
    pass_code = post_visit(kind="invitation").json()["passCode"]

    assert re.fullmatch("[234679CDFHJKMNPRTVWX]{6}", pass_code)


def test_walkin_gets_no_code(post_visit):
    assert post_visit().json()["passCode"] == ""


def test_code_in_use_is_not_allocated_again(site, post_visit):
    VisitFactory(site=site, pass_code="K7M2XP")

    with patch("lintel.visits.pass_codes.get_random_string", side_effect=["K7M2XP", "C3D4FH"]):
        response = post_visit(kind="invitation")

    assert response.json()["passCode"] == "C3D4FH"


@pytest.mark.parametrize("typed_code", ["K7M2XP", "k7m2xp", " k7m-2xp "])
def test_lookup_ignores_case_and_separators(staff_client, site, typed_code):
    VisitFactory(site=site, pass_code="K7M2XP")
    VisitFactory(site=site, pass_code="C3D4FH", state="inside")

    assert find_states(staff_client, typed_code) == ["expected"]


@pytest.mark.parametrize("state", ["expected", "left", "cancelled"])
def test_lookup_covers_all_history(staff_client, site, state):
    last_year = datetime.fromisoformat("2026-03-01T15:00:00Z")
    VisitFactory(site=site, pass_code="K7M2XP", state=state, start_at=last_year)

    assert find_states(staff_client, "K7M2XP") == [state]


def test_code_of_only_separators_matches_no_walkin(staff_client, site):
    VisitFactory(site=site)

    assert find_states(staff_client, "---") == []
