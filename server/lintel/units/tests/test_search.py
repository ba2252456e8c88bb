import pytest

from lintel.units.tests.factories import ResidentFactory, UnitFactory


def list_labels(client, **query):
    return [unit["label"] for unit in client.get("/units", query).json()["results"]]


@pytest.mark.parametrize("search", ["120", "diaz ANDRES", "elena"])
def test_search_matches_label_contact_or_resident(staff_client, site, unit, search):
    ResidentFactory(site=site, unit=unit, name="Elena Fuentes")
    UnitFactory(site=site, label="803", contact_name="Asha Nair")

    assert list_labels(staff_client, search=search) == ["1204"]


def test_labels_sort_naturally(staff_client, site):
    UnitFactory(site=site, label="1001")
    UnitFactory(site=site, label="201")

    assert list_labels(staff_client) == ["201", "1001"]


def test_inactive_unit_is_not_listed(staff_client, site):
    UnitFactory(site=site, active=False)

    assert list_labels(staff_client) == []
