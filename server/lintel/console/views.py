from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound, PermissionDenied
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from lintel.accounts.models import StaffUser
from lintel.console.serializers import SiteSetupSerializer
from lintel.console.setup import count_site_resources
from lintel.core.serializers import serialize_row
from lintel.sites.permissions import get_request_user


class SiteSetupView(APIView):
    @extend_schema(operation_id="getSiteSetup", responses=SiteSetupSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        user = get_request_user(request)
        if pk != user.site_id:
            raise NotFound
        if user.role != StaffUser.Role.ADMIN:
            raise PermissionDenied(f"Expected role 'admin', got '{user.role}'.")
        return Response(serialize_row(SiteSetupSerializer, count_site_resources(user.get_site())))
