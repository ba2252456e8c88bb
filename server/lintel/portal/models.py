from django.db import models


class SignInLink(models.Model):
    """An unused sign-in link. Only the SHA-256 digest of its token is stored."""

    token_digest = models.CharField(max_length=64, unique=True)
    email = models.EmailField(db_index=True)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return f"SignInLink #{self.pk}"
