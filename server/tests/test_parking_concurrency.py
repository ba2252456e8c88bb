from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from django.utils import timezone

from lintel.visits.tests.factories import ParkingSpaceFactory


def test_200_parallel_requests_fill_20_spaces_once(server, connect_http, staff_user, unit):
    ParkingSpaceFactory.create_batch(20, site=unit.site)
    client = connect_http(server, staff_user)
    body = {
        "visitorName": "Mateo Díaz",
        "unitId": str(unit.id),
        "startAt": timezone.now().isoformat(),
        "endAt": (timezone.now() + timedelta(hours=1)).isoformat(),
        "needsParking": True,
        "plate": "AB12CD",
    }

    with ThreadPoolExecutor(200) as executor:
        results = list(executor.map(lambda _: client.post("/visits", json=body).json(), range(200)))

    assert Counter(result["parkingIssue"] for result in results) == {"none": 20, "no_space": 180}
    assert len({result.get("parkingSpaceId") for result in results} - {None}) == 20
