import pytest

from lintel.packages.tests.factories import PackageFactory
from lintel.units.tests.factories import ResidentFactory, UnitFactory


@pytest.fixture
def list_descriptions(staff_client):
    def fetch_descriptions(**parameters):
        packages = staff_client.get("/packages", parameters).json()["results"]
        return [package["description"] for package in packages]

    return fetch_descriptions


@pytest.fixture
def packages(site, unit, post_package, staff_client):
    """Books is delivered in unit 1204; Lamp is pending in unit 4B."""
    ResidentFactory(site=site, unit=unit, name="Inés Muñoz")
    books = post_package(description="Books", trackingNumber="1Z 84A 7E2").json()
    staff_client.post(f"/packages/{books['id']}/hand-over", {"receivedBy": "Hugo Rossi"})
    post_package(
        unitId=UnitFactory(site=site, label="4B").id,
        description="Lamp",
        trackingNumber="99120455",
        receivedAt="2027-03-10T14:00:00Z",
    )


def test_list_starts_with_latest_state_change(packages, list_descriptions):
    assert list_descriptions() == ["Books", "Lamp"]


def test_list_filters_by_state(packages, list_descriptions):
    assert list_descriptions(state="received") == ["Lamp"]


def test_list_filters_by_unit(packages, list_descriptions, unit):
    assert list_descriptions(unitId=unit.id) == ["Books"]


@pytest.mark.parametrize(
    ("search", "expected_descriptions"),
    [
        pytest.param("1204", ["Books"], id="unit label that is in a tracking number"),
        pytest.param("4b", ["Lamp"], id="short unit label"),
        pytest.param("munoz INES", ["Books"], id="resident"),
        pytest.param("rossi", ["Books"], id="receiver"),
        pytest.param("1z84a7e2", ["Books"], id="tracking number"),
        pytest.param("di", ["Lamp"], id="two characters match only pending packages"),
        pytest.param("zzz", [], id="no match"),
    ],
)
def test_search(packages, list_descriptions, search, expected_descriptions):
    assert list_descriptions(search=search) == expected_descriptions


def test_list_query_count(site, list_descriptions, django_assert_num_queries):
    PackageFactory.create_batch(3, site=site, delivered=True)

    with django_assert_num_queries(2):
        list_descriptions()


def test_carriers_are_ranked_by_case_insensitive_count(staff_client, post_package):
    post_package(carrier="dhl", receivedAt="2027-03-10T10:00:00Z")
    post_package(carrier="DHL", receivedAt="2027-03-10T11:00:00Z")
    post_package(carrier="UPS", receivedAt="2027-03-10T12:00:00Z")

    assert staff_client.get("/packages/carriers").json() == {"carriers": ["DHL", "UPS"]}


def test_carriers_omit_blank_carrier(staff_client, post_package):
    post_package(carrier="")

    assert staff_client.get("/packages/carriers").json() == {"carriers": []}
