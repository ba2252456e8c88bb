"""Tokens that name one row in a URL. A token is valid only for the `purpose` it was signed for."""

from uuid import UUID

from django.core.signing import BadSignature, Signer


def sign_id(row_id: UUID, *, purpose: str) -> str:
    return create_signer(purpose).sign(row_id.hex)


def read_signed_id(token: str, *, purpose: str) -> UUID | None:
    try:
        return UUID(create_signer(purpose).unsign(token))
    except BadSignature:
        return None


def create_signer(purpose: str) -> Signer:
    return Signer(salt=purpose, sep=".")
