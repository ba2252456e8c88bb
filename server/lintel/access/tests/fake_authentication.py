"""The server side of the HTTP authentication schemes that controllers use."""

import base64
import hashlib
from urllib.request import parse_http_list, parse_keqv_list

USERNAME = "admin"
PASSWORD = "controller-password"
API_TOKEN = "controller-api-token"


class BearerScheme:
    challenge = "Bearer"

    def is_authorized(self, method, target, authorization):
        return authorization == f"Bearer {API_TOKEN}"


class BasicScheme:
    challenge = 'Basic realm="controller"'

    def is_authorized(self, method, target, authorization):
        credentials = base64.b64encode(f"{USERNAME}:{PASSWORD}".encode()).decode()
        return authorization == f"Basic {credentials}"


class DigestScheme:
    """RFC 7616 with qop=auth."""

    def __init__(self, algorithm="MD5"):
        self.hash_name = algorithm.replace("-", "").lower()
        self.challenge = f'Digest qop="auth", realm="door", nonce="60dc59c6", algorithm={algorithm}'

    def is_authorized(self, method, target, authorization):
        if not authorization.startswith("Digest "):
            return False
        fields = parse_keqv_list(parse_http_list(authorization.removeprefix("Digest ")))
        secret_hash = self.hash_values(USERNAME, "door", PASSWORD)
        request_hash = self.hash_values(method, target)
        return fields["response"] == self.hash_values(
            secret_hash, "60dc59c6", fields["nc"], fields["cnonce"], "auth", request_hash
        )

    def hash_values(self, *values):
        return hashlib.new(self.hash_name, ":".join(values).encode()).hexdigest()
