"""Valid request bodies for tests that call a server process."""

from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from django.utils import timezone
from PIL import Image


def build_visit_body(unit):
    now = timezone.now()
    return {
        "id": str(uuid4()),
        "visitorName": "Mateo Díaz",
        "unitId": str(unit.id),
        "startAt": now.isoformat(),
        "endAt": (now + timedelta(hours=2)).isoformat(),
    }


def build_photo_body():
    output = BytesIO()
    Image.radial_gradient("L").save(output, "JPEG")
    return output.getvalue()
