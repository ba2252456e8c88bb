from typing import Any

from drf_spectacular.openapi import AutoSchema

from lintel.core.serializers import ErrorBodySerializer


class ApiSchema(AutoSchema):
    """Names list and retrieve operations after their model, and documents the error body."""

    def get_operation_id(self) -> str:
        view: Any = self.view
        action = getattr(view, "action", None)
        if action == "list":
            return f"list{view.queryset.model.__name__}s"
        if action == "retrieve":
            return f"get{view.queryset.model.__name__}"
        return super().get_operation_id()

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            error_body = self.resolve_serializer(ErrorBodySerializer, "response")
            operation["responses"]["4XX"] = {
                "description": "The request was rejected.",
                "content": {"application/json": {"schema": error_body.ref}},
            }
        return operation
