from typing import Any

from django.conf import settings
from django.utils.module_loading import import_string
from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema
from rest_framework.views import APIView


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
    return {**result, "components": generator.registry.build({}), "x-socket-messages": references}
