"""Playback tokens of relayed streams.

MediaMTX has a token verified about 8 times a second per viewer, so a token is a signature and
not a database row.
"""

from datetime import timedelta
from uuid import UUID

from django.core.signing import BadSignature, TimestampSigner

STREAM_TOKEN_LIFETIME = timedelta(minutes=5)

signer = TimestampSigner(salt="lintel.cameras.stream", sep=".")


def issue_stream_token(camera_id: UUID) -> str:
    return signer.sign(str(camera_id))


def is_valid_stream_token(token: str, *, path_name: str) -> bool:
    """Return whether `token` is unexpired and was issued for the camera whose id is `path_name`."""
    try:
        return signer.unsign(token, max_age=STREAM_TOKEN_LIFETIME) == path_name
    except BadSignature:
        return False
