import hashlib

from django.db.models import QuerySet
from django.utils.crypto import get_random_string

from lintel.calls.models import Intercom
from lintel.devices.tokens import issue_device_token

# Must equal SIP_REALM in deploy/kamailio.cfg.
SIP_REALM = "lintel"
# Letters and digits only, and short enough for the password field of an intercom: 95 bits.
SIP_PASSWORD_LENGTH = 16


def issue_intercom_secret(intercom: Intercom) -> str:
    """Replace and return the SIP password or the token of `intercom`. Only its hash is kept."""
    if intercom.protocol == Intercom.Protocol.WEBSOCKET:
        return issue_device_token(intercom)
    password = get_random_string(SIP_PASSWORD_LENGTH)
    intercom.sip_ha1 = compute_ha1(intercom.sip_username, password)
    intercom.save(update_fields=["sip_ha1"])
    return password


def select_sip_intercoms() -> QuerySet[Intercom]:
    """Return the intercoms that can authenticate by SIP."""
    return Intercom.objects.filter(protocol=Intercom.Protocol.SIP, active=True).exclude(sip_ha1="")


def compute_ha1(username: str, password: str) -> str:
    """Return the HA1 of SIP digest authentication (RFC 2617), which requires MD5."""
    return hashlib.md5(f"{username}:{SIP_REALM}:{password}".encode()).hexdigest()
