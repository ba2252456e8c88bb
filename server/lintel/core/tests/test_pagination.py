import pytest

from lintel.units.tests.factories import UnitFactory


@pytest.mark.parametrize("cursor", ["é", "cD1ub3QtYS1kYXRl"])
def test_invalid_cursor_names_parameter(staff_client, cursor):
    assert list(staff_client.get("/visits", {"cursor": cursor}).json()["fields"]) == ["cursor"]


def test_next_is_cursor_of_following_page(staff_client, site):
    UnitFactory.create_batch(51, site=site)
    cursor = staff_client.get("/units").json()["next"]

    assert len(staff_client.get("/units", {"cursor": cursor}).json()["results"]) == 1
