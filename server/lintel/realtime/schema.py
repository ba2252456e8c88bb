from typing import Any

from django.conf import settings
from django.utils.module_loading import import_string
from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema
from rest_framework.views import APIView


def build_upgrade_operation(payload_references: list[dict[str, str]]) -> dict[str, Any]:
    """Describe the WebSocket upgrade of Socket.IO.

    The app's client generator emits only the components that an operation references.
    """
    component_paths = sorted({reference["$ref"] for reference in payload_references})
    schema = {"anyOf": [{"$ref": path} for path in component_paths]}
    return {
        "operationId": "upgrade_to_socket",
        "description": "Opens a phone's Socket.IO connection. Requires a Socket.IO client.",
        "responses": {
            "101": {
                "description": "The payloads of the messages in `x-socket-messages`.",
                "content": {"application/json": {"schema": schema}},
            }
        },
    }


def add_socket_messages(
    result: dict[str, Any], generator: SchemaGenerator, **kwargs: Any
) -> dict[str, Any]:
    """Postprocessing hook: add each serializer of SOCKET_MESSAGES as a component.

    The root extension `x-socket-messages` maps each message name to its component.
    """
    inspector = AutoSchema()
    inspector.view = APIView(request=None)
    inspector.registry = generator.registry

    references: dict[str, dict[str, Any]] = {}
    for (group_name, direction), paths_by_name in settings.SOCKET_MESSAGES.items():
        references[group_name] = {
            name: inspector.resolve_serializer(import_string(path), direction).ref
            for name, path in paths_by_name.items()
        }
    upgrade_operation = build_upgrade_operation(
        [*references["phoneToServer"].values(), *references["serverToPhone"].values()]
    )
    result["paths"]["/socket.io/"] = {"get": upgrade_operation}
    return {**result, "components": generator.registry.build({}), "x-socket-messages": references}
