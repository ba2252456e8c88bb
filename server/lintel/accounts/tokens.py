from rest_framework import status
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token

from lintel.accounts.models import StaffSession
from lintel.core.errors import ApiError

SESSION_CLAIM = "sid"


class InvalidTokenError(ApiError):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = "invalid_token"
    default_detail = "The token is malformed, expired or revoked."
    auth_header = "Bearer"


def issue_refresh_token(session: StaffSession) -> RefreshToken:
    token = RefreshToken()
    token[SESSION_CLAIM] = str(session.id)
    return token


def load_session(token_class: type[Token], encoded_token: str | bytes) -> StaffSession:
    """Return the valid session that `encoded_token` names, with its user and site, in one query."""
    try:
        session_id = token_class(encoded_token)[SESSION_CLAIM]  # type: ignore[arg-type]
        return StaffSession.objects.filter_valid().select_related("user__site").get(id=session_id)
    except (TokenError, KeyError, StaffSession.DoesNotExist) as error:
        raise InvalidTokenError from error
