import pytest
from django.db import connection


@pytest.mark.django_db
def test_timestamp_is_loaded_in_utc():
    with connection.cursor() as cursor:
        cursor.execute("SELECT '2027-03-01 12:00:00.5-03'::timestamptz")
        [timestamp] = cursor.fetchone()

    assert timestamp.isoformat() == "2027-03-01T15:00:00.500000+00:00"
