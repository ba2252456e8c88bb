"""Properties of POST /controller-events, which openapi.yaml does not describe."""

import json

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from lintel.access.models import AccessEvent, ControllerEvent
from lintel.access.tests.factories import AccessPointFactory
from lintel.devices.tokens import issue_device_token

property_settings = settings(
    max_examples=60, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)

# Includes NUL and lone surrogates, which PostgreSQL cannot store.
texts = st.text(st.characters() | st.sampled_from("\x00\ud800"), max_size=130)
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | texts,
    lambda children: st.lists(children) | st.dictionaries(texts, children),
    max_leaves=5,
)
kinds = st.sampled_from(ControllerEvent.Kind.values)
generic_events = st.fixed_dictionaries(
    {"kind": kinds}, optional={"id": json_values, "replay": json_values}
)
hikvision_events = st.fixed_dictionaries(
    {
        "AccessControllerEvent": st.fixed_dictionaries(
            {"majorEventType": st.just(5), "subEventType": st.sampled_from([1, 9, 27])},
            optional=dict.fromkeys(["serialNo", "doorNo", "currentEvent"], json_values),
        )
    },
    optional={"dateTime": json_values},
)
malformed_events = st.dictionaries(
    st.sampled_from(["kind", "id", "dateTime", "AccessControllerEvent"]), json_values
)
event_id_lists = st.lists(st.sampled_from("abc"), max_size=6)


@pytest.fixture
def post_events(anonymous_client, site):
    """Return a function that posts `bodies` for a new door, and returns it and the status codes."""

    def post(bodies):
        access_point = AccessPointFactory(site=site)
        url = f"/controller-events?token={issue_device_token(access_point)}"
        responses = [
            anonymous_client.post(url, json.dumps(body), content_type="application/json")
            for body in bodies
        ]
        return access_point, {response.status_code for response in responses}

    return post


@pytest.mark.parametrize(
    "bodies",
    [json_values, malformed_events, generic_events, hikvision_events],
    ids=["any JSON", "malformed", "generic", "Hikvision"],
)
@property_settings
@given(data=st.data())
def test_body_is_accepted_or_refused_with_400(post_events, bodies, data):
    _, status_codes = post_events([data.draw(bodies)])

    assert status_codes <= {200, 400}


@property_settings
@given(event_ids=event_id_lists, kind=st.sampled_from(["denied", "forced"]))
def test_each_event_id_is_logged_once(post_events, event_ids, kind):
    access_point, _ = post_events({"kind": kind, "id": event_id} for event_id in event_ids)

    assert AccessEvent.objects.filter(access_point=access_point).count() == len(set(event_ids))


@property_settings
@given(body=generic_events)
def test_replayed_event_stores_nothing(post_events, body):
    access_point, _ = post_events([body | {"replay": True}])

    assert access_point.controller_events.count() == 0
