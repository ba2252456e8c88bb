from datetime import datetime

from lintel.core.renderers import encode_json


def test_nested_keys_become_camel_case():
    assert encode_json({"all_rows": [{"unit_id": 1}]}) == b'{"allRows":[{"unitId":1}]}'


def test_values_keep_their_underscores():
    assert encode_json({"issue": "no_space"}) == b'{"issue":"no_space"}'


def test_utc_timestamp_ends_in_z():
    at = datetime.fromisoformat("2027-03-01T15:00:00+00:00")

    assert encode_json({"at": at}) == b'{"at":"2027-03-01T15:00:00Z"}'
