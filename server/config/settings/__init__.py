"""Production settings. A required environment variable that is unset stops the process."""

from config.settings.api import *
from config.settings.authentication import *
from config.settings.base import *
from config.settings.calls import *
from config.settings.cameras import *
from config.settings.console import *
from config.settings.devices import *
from config.settings.logs import *
from config.settings.mail import *
from config.settings.security import *
from config.settings.storage import *
from config.settings.tasks import *
