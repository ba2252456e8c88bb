from lintel.console.tests.pages import get_form_errors
from lintel.sites.admin_base.scoping import get_row_url
from lintel.units.tests.factories import UnitFactory
from lintel.visits.models import DenyListEntry, DenyListMatch, RecurringAuthorization
from lintel.visits.tests.factories import DenyListEntryFactory, VisitFactory


def add_authorization(client, unit, **overrides):
    values = {
        "visitor_name": "Rosa Vidal",
        "unit": unit.id,
        "weekdays": [2, 5],
        "valid_from": "2027-03-01",
    }
    return client.post("/console/visits/recurringauthorization/add/", {**values, **overrides})


def add_deny_list_entry(client, **values):
    return client.post("/console/visits/denylistentry/add/", {"reason": "Theft", **values})


def test_authorization_stores_selected_weekdays(unit, console_client):
    add_authorization(console_client, unit)

    assert RecurringAuthorization.objects.get().weekdays == [2, 5]


def test_authorization_rejects_reversed_dates(unit, console_client):
    response = add_authorization(console_client, unit, valid_until="2027-02-28")

    assert get_form_errors(response)["__all__"] == ["The last day cannot be before the first day."]


def test_deny_list_entry_belongs_to_site_of_administrator(site, console_client):
    add_deny_list_entry(console_client, plate="AB-12 CD")

    assert DenyListEntry.objects.get().site == site


def test_deny_list_entry_requires_identifier(console_client):
    errors = get_form_errors(add_deny_list_entry(console_client))

    assert errors["__all__"] == ["Enter a name, an ID document or a licence plate."]


def test_matched_deny_list_entry_is_deleted(site, console_client):
    entry = DenyListEntryFactory(site=site)
    visit = VisitFactory(site=site)
    DenyListMatch.objects.create(site=site, entry=entry, visit=visit, is_overridden=True)

    console_client.post(get_row_url(entry, "delete"), {"post": "yes"})

    assert DenyListEntry.objects.count() == 0


def test_form_keeps_stored_inactive_unit_selected(site, console_client):
    entry = DenyListEntryFactory(site=site, unit=UnitFactory(site=site, active=False))

    assert (
        f'<option value="{entry.unit_id}" selected>' in console_client.get(get_row_url(entry)).text
    )


def test_new_entry_rejects_inactive_unit(site, console_client):
    unit = UnitFactory(site=site, active=False)

    response = add_deny_list_entry(console_client, plate="AB12CD", unit=unit.id)

    assert list(get_form_errors(response)) == ["unit"]
