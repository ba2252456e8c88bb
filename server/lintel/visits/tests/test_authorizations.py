from datetime import date, time

import pytest
from django.core.exceptions import ValidationError

from lintel.visits.tests.factories import RecurringAuthorizationFactory
from tests.support.accounts import create_client


def list_authorizations(client):
    return client.get("/recurring-authorizations").json()["results"]


def test_list_holds_schedule(staff_client, site):
    RecurringAuthorizationFactory(site=site, weekdays=[2, 7], start_time=time(9), end_time=time(13))

    [row] = list_authorizations(staff_client)

    assert (row["weekdays"], row["startTime"], row["endTime"]) == ([2, 7], "09:00:00", "13:00:00")


@pytest.mark.parametrize(
    ("now", "expected_count"), [("2027-03-01T23:59:00-03:00", 1), ("2027-03-02T00:00:00-03:00", 0)]
)
def test_last_day_ends_at_midnight_of_site(staff_user, time_machine, now, expected_count):
    RecurringAuthorizationFactory(site=staff_user.site, valid_until=date(2027, 3, 1))
    time_machine.move_to(now, tick=False)

    assert len(list_authorizations(create_client(staff_user))) == expected_count


def test_authorization_that_starts_later_is_listed(staff_client, site):
    RecurringAuthorizationFactory(site=site, valid_from=date(2027, 4, 1))

    assert len(list_authorizations(staff_client)) == 1


def test_authorization_of_inactive_unit_is_not_listed(staff_client, site):
    RecurringAuthorizationFactory(site=site, unit__active=False)

    assert list_authorizations(staff_client) == []


def test_list_takes_two_queries(staff_client, site, django_assert_num_queries):
    RecurringAuthorizationFactory.create_batch(3, site=site)

    with django_assert_num_queries(2):
        list_authorizations(staff_client)


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"valid_until": date(2026, 12, 31)}, "last day cannot be before"),
        ({"start_time": time(9)}, "Enter both times"),
        ({"start_time": time(9), "end_time": time(9)}, "Enter both times"),
        ({"weekdays": []}, "weekdays"),
        ({"weekdays": [0]}, "weekdays"),
        ({"plate": "A1"}, "4 to 10 letters and digits"),
    ],
)
def test_invalid_authorization_is_rejected(site, unit, fields, expected_message):
    authorization = RecurringAuthorizationFactory.build(site=site, unit=unit, **fields)

    with pytest.raises(ValidationError, match=expected_message):
        authorization.full_clean()
