from typing import Any

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import AccessToken

from lintel.accounts.tokens import load_session


class SessionTokenAuthentication(JWTAuthentication):
    """Bearer authentication that sets `request.auth` to the token's StaffSession."""

    def authenticate(self, request: Request) -> tuple[Any, Any] | None:
        header = self.get_header(request)
        encoded_token = self.get_raw_token(header) if header else None
        if encoded_token is None:
            return None
        session = load_session(AccessToken, encoded_token)
        return session.user, session


class SessionTokenScheme(SimpleJWTScheme):
    target_class = "lintel.accounts.authentication.SessionTokenAuthentication"
