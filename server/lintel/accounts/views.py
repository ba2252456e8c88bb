from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView
from rest_framework_simplejwt.tokens import RefreshToken

from lintel.accounts import services
from lintel.accounts.models import StaffSession
from lintel.accounts.passwords import request_password_reset
from lintel.accounts.serializers import (
    AccessTokenSerializer,
    CredentialsSerializer,
    PasswordResetSerializer,
    ProfileUpdateSerializer,
    RefreshTokenSerializer,
    SignInResultSerializer,
    StaffUserSerializer,
)
from lintel.accounts.tokens import issue_refresh_token, load_session
from lintel.core.serializers import serialize_row, validate_body
from lintel.core.views import PublicView
from lintel.sites.permissions import get_request_user


class LoginView(PublicView):
    @extend_schema(
        operation_id="signIn", request=CredentialsSerializer, responses=SignInResultSerializer
    )
    def post(self, request: Request) -> Response:
        credentials = validate_body(CredentialsSerializer, request.data)
        # django-axes flags a lockout on Django's request, where its middleware reads it.
        session = services.sign_in(request._request, **credentials)
        refresh_token = issue_refresh_token(session)
        result = {
            "token": refresh_token.access_token,
            "refresh_token": refresh_token,
            "profile": session.user,
        }
        return Response(serialize_row(SignInResultSerializer, result))


class RefreshView(PublicView):
    @extend_schema(
        operation_id="refreshToken", request=RefreshTokenSerializer, responses=AccessTokenSerializer
    )
    def post(self, request: Request) -> Response:
        session = load_session_from_body(request)
        services.extend_session(session)
        return Response({"token": str(issue_refresh_token(session).access_token)})


class LogoutView(PublicView):
    @extend_schema(operation_id="signOut", request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        services.sign_out(load_session_from_body(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordResetView(PublicView):
    @extend_schema(
        operation_id="requestPasswordReset", request=PasswordResetSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        body = validate_body(PasswordResetSerializer, request.data)
        request_password_reset(body["email"], client_address=request.META["REMOTE_ADDR"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class ProfileView(APIView):
    permission_classes = (IsAuthenticated,)

    @extend_schema(operation_id="getProfile", responses=StaffUserSerializer)
    def get(self, request: Request) -> Response:
        return Response(serialize_row(StaffUserSerializer, request.user))

    @extend_schema(
        operation_id="updateProfile", request=ProfileUpdateSerializer, responses=StaffUserSerializer
    )
    def patch(self, request: Request) -> Response:
        changes = validate_body(ProfileUpdateSerializer, request.data)
        if "push_token" in changes:
            services.set_push_token(get_request_user(request), changes["push_token"])
        return self.get(request)


def load_session_from_body(request: Request) -> StaffSession:
    body = validate_body(RefreshTokenSerializer, request.data)
    return load_session(RefreshToken, body["refresh_token"])
