from lintel.access.models import AccessPoint
from lintel.sites.models import Site
from lintel.units.models import Unit
from lintel.visits.models import ParkingSpace


def count_site_resources(site: Site) -> dict[str, int]:
    return {
        "units": Unit.objects.filter(site=site, active=True).count(),
        "parking_spaces": ParkingSpace.objects.filter(site=site, active=True).count(),
        "doors": AccessPoint.objects.filter(site=site).count(),
    }
