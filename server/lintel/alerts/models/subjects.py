from django.db import models


class SubjectType(models.TextChoices):
    """The model that a `subject_id` refers to."""

    ACCESS_EVENT = "access_event"
    ACCESS_POINT = "access_point"
    CALL_LOG = "call_log"
    CAMERA = "camera"
    INCIDENT = "incident"
    INTERCOM = "intercom"
    VISIT = "visit"
