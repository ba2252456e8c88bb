from django.db.models import QuerySet
from rest_framework.mixins import RetrieveModelMixin
from rest_framework.permissions import IsAuthenticated
from rest_framework.viewsets import GenericViewSet

from lintel.sites.models import Site
from lintel.sites.permissions import get_request_user
from lintel.sites.serializers import SiteSerializer


class SiteViewSet(RetrieveModelMixin, GenericViewSet[Site]):
    queryset = Site.objects.all()
    serializer_class = SiteSerializer
    permission_classes = (IsAuthenticated,)
    lookup_value_converter = "uuid"

    def filter_queryset(self, queryset: QuerySet[Site]) -> QuerySet[Site]:  # type: ignore[override]
        return queryset.filter(staff_users=get_request_user(self.request))
