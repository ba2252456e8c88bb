import pytest
from django.db import connection

from lintel.units.models import Resident, Unit
from lintel.units.roster.errors import RosterCellsError
from lintel.units.roster.importing import import_roster
from lintel.units.roster.parsing import parse_roster
from lintel.units.tests.factories import ResidentFactory, UnitFactory


def import_rows(site, *rows):
    text = "\n".join(["Unit,Name,Email", *rows])
    return import_roster(site, parse_roster(text.encode()))


def list_residents(site):
    return list(Resident.objects.filter(site=site).values_list("unit__label", "name", "email"))


@pytest.fixture
def resident(site, unit):
    return ResidentFactory(site=site, unit=unit, name="José Muñoz", email="jose@example.com")


def test_two_residents_share_unit_and_email(site):
    import_rows(site, "7B,Asha,home@example.com", "7b,Ravi,home@example.com")

    assert list_residents(site) == [
        ("7B", "Asha", "home@example.com"),
        ("7B", "Ravi", "home@example.com"),
    ]


def test_second_import_changes_nothing(site):
    import_rows(site, "7B,Asha,asha@example.com", "8A,,")

    plan = import_rows(site, "7B,Asha,asha@example.com", "8A,,")

    assert [outcome for _, outcome in plan.outcomes] == ["unchanged", "unchanged"]


def test_email_is_updated_ignoring_name_spelling(site, resident):
    import_rows(site, "1204,MUNOZ JOSE,new@example.com")

    assert list_residents(site) == [("1204", "José Muñoz", "new@example.com")]


def test_empty_cell_keeps_stored_email(site, resident):
    import_rows(site, "1204,José Muñoz,")

    assert list_residents(site) == [("1204", "José Muñoz", "jose@example.com")]


def test_resident_absent_from_file_is_kept(site, resident):
    import_rows(site, "1204,Asha,")

    assert list_residents(site) == [
        ("1204", "Asha", ""),
        ("1204", "José Muñoz", "jose@example.com"),
    ]


def test_resident_of_other_site_is_unchanged(site):
    other_resident = ResidentFactory(unit__label="7B", name="Asha", email="old@example.com")

    import_rows(site, "7B,Asha,new@example.com")

    assert list_residents(other_resident.site) == [("7B", "Asha", "old@example.com")]


def test_inactive_unit_is_restored(site):
    UnitFactory(site=site, label="7B", active=False)

    import_rows(site, "7B,,")

    assert Unit.objects.get().active


def test_unit_that_lost_leading_zero_is_rejected(site):
    UnitFactory(site=site, label="0101")

    with pytest.raises(RosterCellsError) as error:
        import_rows(site, "101,Asha,")

    assert error.value.cell_errors == [
        (2, "Unit", "Is “101” the existing unit “0101”? Write it the same way.")
    ]


def test_import_succeeds_while_unit_with_resident_is_added(site):
    def add_resident_before_select(execute, sql, *arguments):
        if sql.startswith("SELECT"):
            ResidentFactory(site=site)
        return execute(sql, *arguments)

    with connection.execute_wrapper(add_resident_before_select):
        import_rows(site, "7B,Asha,")

    assert ("7B", "Asha", "") in list_residents(site)


def test_query_count_is_independent_of_row_count(site, django_assert_num_queries):
    rows = [f"{index},Resident {index}," for index in range(300)]

    with django_assert_num_queries(7):
        import_rows(site, *rows)


def test_first_resident_is_contact_of_imported_unit(site, staff_client):
    import_rows(site, "7B,Asha,")

    assert staff_client.get("/units").json()["results"][0]["contactName"] == "Asha"
