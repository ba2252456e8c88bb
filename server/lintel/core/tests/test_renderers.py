from datetime import datetime

from lintel.core.renderers import CamelCaseJSONRenderer


def render_json(data):
    return CamelCaseJSONRenderer().render(data)


def test_nested_keys_become_camel_case():
    assert render_json({"all_rows": [{"unit_id": 1}]}) == b'{"allRows":[{"unitId":1}]}'


def test_values_keep_their_underscores():
    assert render_json({"issue": "no_space"}) == b'{"issue":"no_space"}'


def test_timestamp_is_rendered_in_utc():
    at = datetime.fromisoformat("2027-03-01T12:00:00-03:00")

    assert render_json({"at": at}) == b'{"at":"2027-03-01T15:00:00Z"}'
