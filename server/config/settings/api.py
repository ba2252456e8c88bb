from typing import Literal

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["lintel.accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": [
        "rest_framework.permissions.IsAuthenticated",
        "lintel.sites.permissions.HasConfiguredSite",
    ],
    "DEFAULT_PARSER_CLASSES": ["lintel.core.parsers.JSONObjectParser"],
    "DEFAULT_RENDERER_CLASSES": ["lintel.core.renderers.CamelCaseJSONRenderer"],
    "DATETIME_FORMAT": None,
    "DEFAULT_FILTER_BACKENDS": ["django_filters.rest_framework.DjangoFilterBackend"],
    "DEFAULT_PAGINATION_CLASS": "lintel.core.pagination.ForwardCursorPagination",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "lintel.core.schema.ApiSchema",
    "EXCEPTION_HANDLER": "lintel.core.exception_handler.handle_exception",
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Lintel API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "lintel.realtime.schema.add_socket_messages",
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
    ],
}

# The serializer of each socket message, by group and OpenAPI direction. Events whose payload is a
# REST resource of another app are omitted: an HTTP operation already adds their component.
SOCKET_MESSAGES: dict[tuple[str, Literal["request", "response"]], dict[str, str]] = {
    ("phoneToServer", "request"): {
        "call_answer": "lintel.calls.payloads.CallAnswerSerializer",
        "call_candidate": "lintel.calls.payloads.CallCandidateSerializer",
        "call_decline": "lintel.calls.payloads.CallDeclineSerializer",
        "call_hangup": "lintel.calls.payloads.CallHangupSerializer",
    },
    ("serverToPhone", "response"): {
        "acknowledgement": "lintel.realtime.serializers.AcknowledgementSerializer",
        "call_ringing": "lintel.calls.serializers.CallLogSerializer",
        "call_answered": "lintel.calls.serializers.CallLogSerializer",
        "call_candidate": "lintel.calls.payloads.CallCandidateSerializer",
        "call_ended": "lintel.calls.serializers.CallLogSerializer",
        "test_ring": "lintel.calls.payloads.TestRingSerializer",
    },
    ("intercomToServer", "request"): {
        "ring": "lintel.calls.payloads.IntercomRingSerializer",
        "candidate": "lintel.calls.payloads.CallCandidateSerializer",
        "hangup": "lintel.calls.payloads.CallHangupSerializer",
    },
    ("serverToIntercom", "response"): {
        "ready": "lintel.calls.payloads.IntercomReadySerializer",
        "ringing": "lintel.calls.serializers.IntercomCallSerializer",
        "answer": "lintel.calls.payloads.CallAnswerSerializer",
        "candidate": "lintel.calls.payloads.CallCandidateSerializer",
        "door_opened": "lintel.calls.serializers.IntercomCallSerializer",
        "ended": "lintel.calls.serializers.IntercomCallSerializer",
        "error": "lintel.core.serializers.ErrorBodySerializer",
    },
}
