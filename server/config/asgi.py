import gc
import os

import django

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
django.setup()

# The router imports models, which requires the populated app registry.
from config.routing import application  # noqa: E402

# A full garbage collection would otherwise scan every imported object and delay all requests.
gc.freeze()
# At the default of 700 allocations, sending one event to many sockets triggers many collections.
gc.set_threshold(20_000)

__all__ = ["application"]
