import os

import django

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django.setup()

# The router imports models, which requires the populated app registry.
from config.routing import application  # noqa: E402

__all__ = ["application"]
