from typing import Any, cast

from django.db.models import QuerySet
from rest_framework import serializers


class SiteRelatedField(serializers.PrimaryKeyRelatedField[Any]):
    """The id of a row of `context["site"]`. Another site's id fails like an unknown one."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(pk_field=serializers.UUIDField(), **kwargs)

    def get_queryset(self) -> QuerySet[Any]:
        rows = cast("QuerySet[Any]", self.queryset)
        return rows.filter(site=self.context["site"])
