from dev.seed.doors import seed_doors
from lintel.access.models import AccessPoint
from lintel.access.tasks import check_access_points
from lintel.alerts.models import Incident


def create_door(simulator, site):
    return simulator.post("/", json={"siteId": str(site.id), "name": "Lobby"}).json()["id"]


def test_simulator_counts_open_commands(start_simulator, site, staff_client):
    simulator = start_simulator("controllers")
    door_id = create_door(simulator, site)

    staff_client.post(f"/access-points/{door_id}/open")

    assert simulator.get(f"/{door_id}").json()["openCount"] == 1


def test_simulated_event_reaches_webhook(start_simulator, server, site):
    simulator = start_simulator("controllers", PUBLIC_URL=server.url)

    simulator.post(f"/{create_door(simulator, site)}/events", json={"kind": "forced"})

    assert Incident.objects.get().location == "Lobby"


def test_only_service_door_of_demo_site_is_offline(start_simulator, staff_user):
    start_simulator("controllers")
    seed_doors(staff_user)

    check_access_points()

    assert AccessPoint.objects.get(online=False).name == "Service door"
