from django.core.exceptions import ValidationError
from django.db.models import Field


def validate_visible_text(text: str) -> None:
    """Reject `text` that has only whitespace and invisible characters, such as U+200B."""
    if not any(character.isprintable() and not character.isspace() for character in text):
        raise ValidationError(Field.default_error_messages["blank"], code="blank")
