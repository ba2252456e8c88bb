import pytest
from django.core.exceptions import ValidationError

from lintel.units.tests.factories import UnitFactory
from lintel.visits.tests.factories import DenyListEntryFactory


@pytest.mark.parametrize(
    ("denied_name", "visitor_name"),
    [
        ("Víctor Salas", "VICTOR SALAS"),
        ("Victor Salas", "Salas, Víctor"),
        ("Salas,Víctor", "Victor Salas"),
        ("Víctor Salas", "Víctor Andrés Salas-Mora"),
        ("Sean O'Brien", "SEAN OBRIEN"),
        ("Sean O'Brien", "Sean O Brien"),
        ("Sean OBrien", "Sean O’Brien"),
        ("Søren Łukasz", "Soren Lukasz"),
    ],
)
def test_name_matches(site, post_visit, denied_name, visitor_name):
    DenyListEntryFactory(site=site, visitor_name=denied_name)

    assert post_visit(visitorName=visitor_name).status_code == 409


@pytest.mark.parametrize("visitor_name", ["Víctor", "Victoria Salas", "Víctor Mora", "?"])
def test_name_without_every_word_does_not_match(site, post_visit, visitor_name):
    DenyListEntryFactory(site=site, visitor_name="Víctor Salas")

    assert post_visit(visitorName=visitor_name).status_code == 201


def test_document_matches_without_case_or_punctuation(site, post_visit):
    DenyListEntryFactory(site=site, document="9.876.543-K")

    assert post_visit(document="9876543k").status_code == 409


def test_plate_matches_without_case_accents_or_separators(site, post_visit):
    DenyListEntryFactory(site=site, plate="GÖ-AB 123")

    assert post_visit(plate="goab123").status_code == 409


@pytest.mark.parametrize("fields", [{"plate": "ZXKP77"}, {"document": "9876543"}])
def test_empty_fields_of_entry_match_nobody(site, post_visit, fields):
    DenyListEntryFactory(site=site, visitor_name="", **fields)

    assert post_visit().status_code == 201


def test_entry_of_unit_matches_its_visitor(site, unit, post_visit):
    DenyListEntryFactory(site=site, visitor_name="Víctor Salas", unit=unit)

    assert post_visit(visitorName="Víctor Salas").status_code == 409


def test_entry_of_other_unit_does_not_match(site, post_visit):
    DenyListEntryFactory(site=site, visitor_name="Víctor Salas", unit=UnitFactory(site=site))

    assert post_visit(visitorName="Víctor Salas").status_code == 201


def test_entry_needs_name_document_or_plate(site):
    entry = DenyListEntryFactory.build(site=site, visitor_name="?")

    with pytest.raises(ValidationError, match="Enter a name"):
        entry.full_clean()
