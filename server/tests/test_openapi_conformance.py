"""Sends valid and invalid requests, generated from openapi.yaml, to every HTTP operation."""

from datetime import timedelta

import pytest
import schemathesis
from django.core.handlers.wsgi import WSGIHandler
from django.core.signals import request_finished, request_started
from django.db import close_old_connections, connection, transaction
from django.utils import timezone
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from config.settings.environment import BASE_DIR
from lintel.access.tests.factories import AccessEventFactory, AccessPointFactory
from lintel.accounts.tests.factories import PASSWORD, StaffUserFactory
from lintel.accounts.tokens import issue_refresh_token
from lintel.alerts.tests.factories import AlertFactory, IncidentFactory
from lintel.calls.services.intercoms import connect_intercom, start_call
from lintel.calls.tests.factories import IntercomFactory
from lintel.calls.tests.samples import OFFER_SDP
from lintel.cameras.tests.factories import CameraFactory
from lintel.packages.photo_storage import store_package_photo
from lintel.packages.tests.factories import PackageFactory
from lintel.shifts.tests.factories import ShiftNoteFactory
from lintel.units.tests.factories import ResidentFactory
from lintel.visits.tests.factories import (
    ParkingSpaceFactory,
    RecurringAuthorizationFactory,
    VisitFactory,
)
from tests.support.accounts import issue_access_token
from tests.support.bodies import build_photo_body

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

generation_settings = settings(
    max_examples=15, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
config = schemathesis.Config.from_dict({"seed": 1, "generation": {"mode": "all"}})
complete_schema = schemathesis.openapi.from_path(BASE_DIR / "openapi.yaml", config=config)
complete_schema.app = WSGIHandler()
# /socket.io/ is a WebSocket upgrade, not a Django view.
schema = complete_schema.exclude(path="/socket.io/")


@pytest.fixture(autouse=True)
def keep_test_transaction():
    """Stop requests from closing the database connection, as Django's test client does."""
    request_started.disconnect(close_old_connections)
    request_finished.disconnect(close_old_connections)
    yield
    request_started.connect(close_old_connections)
    request_finished.connect(close_old_connections)


@pytest.fixture
def staff_user(site):
    return StaffUserFactory(site=site, role="admin")


@pytest.fixture
def rows_by_path_prefix(controller, site, unit, staff_user):
    """The row for the `id` parameter of a path. The first matching prefix applies."""
    access_point = AccessPointFactory(site=site, base_url=controller.url, is_default=True)
    intercom = IntercomFactory(site=site, access_point=access_point)
    package = store_package_photo(PackageFactory(site=site), build_photo_body())
    return {
        "/access-events": AccessEventFactory(site=site, access_point=access_point),
        "/access-points": access_point,
        "/alerts": AlertFactory(site=site),
        "/call-logs": start_call(connect_intercom(intercom, "channel"), sdp=OFFER_SDP),
        "/cameras": CameraFactory(
            site=site, source_url=controller.url, thumbnail=package.photo.name
        ),
        "/incidents/{id}/resolve": IncidentFactory(site=site, state="acknowledged"),
        "/incidents": IncidentFactory(site=site, snapshot=package.photo.name),
        "/intercoms": intercom,
        "/packages": package,
        "/parking-spaces": ParkingSpaceFactory(site=site),
        "/recurring-authorizations": RecurringAuthorizationFactory(site=site),
        "/shift-notes": ShiftNoteFactory(site=site),
        "/sites": site,
        "/units": ResidentFactory(site=site, unit=unit).unit,
        "/visits/{id}/exit": VisitFactory(site=site, state="inside", entered_at=timezone.now()),
        "/visits": VisitFactory(site=site),
    }


@pytest.fixture
def valid_fields(staff_user, unit):
    """Body fields that a generated value cannot satisfy."""
    return {
        "email": staff_user.email,
        "password": PASSWORD,
        "refreshToken": str(issue_refresh_token(staff_user.sessions.create())),
        "recordedBy": str(staff_user.id),
        "unitId": str(unit.id),
        "startAt": timezone.now().isoformat(),
        "endAt": (timezone.now() + timedelta(hours=1)).isoformat(),
    }


@pytest.fixture
def send_case(staff_user, rows_by_path_prefix):
    """Return a function that sends a case to a stored row, and rolls its changes back."""
    headers = {"Authorization": f"Bearer {issue_access_token(staff_user)}"}

    def send(case):
        if "{id}" in case.path:
            prefix = next(filter(case.path.startswith, rows_by_path_prefix))
            case.path_parameters = {"id": str(rows_by_path_prefix[prefix].id)}
        savepoint_id = transaction.savepoint()
        response = case.call(headers=headers, environ_base={"REMOTE_ADDR": "127.0.0.1"})
        connection.check_constraints()
        transaction.savepoint_rollback(savepoint_id)
        return response

    return send


def replace_fields(body, values_by_name):
    if not isinstance(body, dict):
        return body
    return {name: values_by_name.get(name, value) for name, value in body.items()}


@schema.parametrize()
@generation_settings
def test_response_to_generated_request_matches_schema(case, send_case):
    case.validate_response(send_case(case), checks=CHECKS)


@schema.include(method=["POST", "PATCH"]).parametrize()
@generation_settings
def test_response_to_valid_references_matches_schema(case, send_case, valid_fields):
    case.body = replace_fields(case.body, valid_fields)

    case.validate_response(send_case(case), checks=CHECKS)


def test_repeated_integer_id_returns_stored_row(staff_client):
    """UUIDField accepts an integer. No generated case repeats one, because each is rolled back."""
    body = {"id": 0, "text": "Lift B is out of service."}
    staff_client.post("/shift-notes", body)

    assert staff_client.post("/shift-notes", body).status_code == 200
