from lintel.packages.tests.factories import PackageFactory

COVERED_ROUTES = {"packages-carriers"}


def test_carriers_omit_other_site(site, outsider_client):
    PackageFactory(site=site, carrier="DHL")

    assert outsider_client.get("/packages/carriers").json() == {"carriers": []}


def test_unit_of_other_site_is_rejected(unit, outsider_client):
    response = outsider_client.post("/packages", {"unitId": unit.id})

    assert list(response.json()["fields"]) == ["unitId"]


def test_package_id_of_other_site_is_rejected(post_package):
    assert list(post_package(id=PackageFactory().id).json()["fields"]) == ["id"]


def test_photo_requires_authentication(package_url, anonymous_client):
    assert anonymous_client.get(f"{package_url}/photo").status_code == 401
