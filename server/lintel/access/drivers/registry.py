from lintel.access.drivers.axis import AxisDriver
from lintel.access.drivers.base import Driver
from lintel.access.drivers.dahua import DahuaDriver
from lintel.access.drivers.generic import GenericDriver
from lintel.access.drivers.hikvision import HikvisionDriver
from lintel.access.drivers.shelly import ShellyDriver
from lintel.access.drivers.two_n import TwoNDriver
from lintel.access.drivers.unifi import UnifiDriver
from lintel.access.models import AccessPoint

DRIVERS: dict[str, type[Driver]] = {
    AccessPoint.Driver.GENERIC: GenericDriver,
    AccessPoint.Driver.TWO_N: TwoNDriver,
    AccessPoint.Driver.AXIS: AxisDriver,
    AccessPoint.Driver.DAHUA: DahuaDriver,
    AccessPoint.Driver.HIKVISION: HikvisionDriver,
    AccessPoint.Driver.SHELLY: ShellyDriver,
    AccessPoint.Driver.UNIFI: UnifiDriver,
}
