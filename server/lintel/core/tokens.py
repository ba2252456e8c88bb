import hashlib


def hash_token(token: str) -> str:
    """Return the stored form of a random `token`, which needs neither a salt nor a slow hash."""
    return hashlib.sha256(token.encode()).hexdigest()
