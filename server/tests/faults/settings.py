"""Settings of the processes that fault tests start. They share their cache through Redis."""

from dev.settings import *  # noqa: F403
from dev.settings import MEDIA_ROOT

EMAIL_FILE_PATH = f"{MEDIA_ROOT}/mail"
CONTROLLER_TIMEOUT_SECONDS = 120
