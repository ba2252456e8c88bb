from django.contrib.auth.models import AnonymousUser
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from lintel.access.models import AccessPoint
from lintel.access.queries import select_access_points
from lintel.devices.tokens import find_device_by_token


class ControllerTokenAuthentication(BaseAuthentication):
    """Sets `request.auth` to the AccessPoint of the `token` parameter or the bearer token."""

    def authenticate(self, request: Request) -> tuple[AnonymousUser, AccessPoint]:
        bearer_token = request.headers.get("Authorization", "").removeprefix("Bearer ")
        token = request.query_params.get("token", bearer_token)
        access_point = find_device_by_token(select_access_points(), token)
        if access_point is None:
            raise AuthenticationFailed("token is not the token of an active access point.")
        return AnonymousUser(), access_point

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"
