import gc
import os

import django

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django.setup()

# The router imports models, which requires the populated app registry.
from config.routing import application  # noqa: E402

# A full garbage collection would otherwise scan every imported object and delay all requests.
gc.freeze()

__all__ = ["application"]
