"""Maximum lengths, in characters, that models, serializers and forms share."""

MAX_DOCUMENT_LENGTH = 40
MAX_EMAIL_LENGTH = 254
MAX_NAME_LENGTH = 120
MAX_PASSWORD_LENGTH = 1024
MAX_REASON_LENGTH = 200
MAX_TYPED_PLATE_LENGTH = 20
