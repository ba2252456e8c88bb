from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from lintel.access.models import AccessPoint
from lintel.access.services.controller_events import ControllerReport, record_controller_event
from lintel.access.webhook.authentication import ControllerTokenAuthentication
from lintel.access.webhook.generic import parse_generic_event
from lintel.access.webhook.hikvision import (
    MultipartNotificationParser,
    is_hikvision_notification,
    parse_hikvision_notification,
)
from lintel.core.parsers import JSONObjectParser
from lintel.core.rate_limits import RateLimit

EVENT_RATE_LIMIT = RateLimit("controller-events", max_count=120, window_seconds=60)


# The OpenAPI file describes the app's API. docs/doors.md describes this endpoint.
@extend_schema(exclude=True)
class ControllerEventView(APIView):
    authentication_classes = (ControllerTokenAuthentication,)
    permission_classes = ()
    parser_classes = (JSONObjectParser, MultipartNotificationParser)
    http_method_names = ["get", "post"]

    def get(self, request: Request) -> Response:
        # Most devices can call an action URL only with GET.
        return self.post(request)

    def post(self, request: Request) -> Response:
        report = parse_report(request)
        if report and not report.is_replay:
            # Counted per kind, so that a burst of denials cannot suppress a forced event.
            EVENT_RATE_LIMIT.check_request(f"{report.access_point_id}:{report.kind}")
            record_controller_event(report)
        return Response({"result": "ok"}, headers={"Cache-Control": "no-store"})


def parse_report(request: Request) -> ControllerReport | None:
    access_point = cast(AccessPoint, request.auth)
    if "kind" in request.query_params:
        return parse_generic_event(access_point, request.query_params)
    body = dict(request.data)
    if is_hikvision_notification(body):
        return parse_hikvision_notification(access_point, body)
    return parse_generic_event(access_point, body)
