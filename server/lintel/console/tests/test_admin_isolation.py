"""Walks the admin registry. Registering a model without a factory fails these tests."""

import pytest
from django.contrib import admin
from django.urls import reverse

from lintel.accounts.models import StaffUser
from lintel.accounts.tests.factories import StaffUserFactory
from lintel.console.tests.pages import create_console_client, list_rows
from lintel.sites.admin_base.logs import LogAdmin
from lintel.sites.admin_base.scoping import get_row_url
from lintel.sites.models import Site
from lintel.sites.tests.factories import SiteFactory
from lintel.units.tests.factories import UnitFactory
from tests.test_site_isolation import FACTORIES_BY_MODEL

MODELS = list(admin.site._registry)
SITE_DATA_MODELS = [model for model in MODELS if model not in (Site, StaffUser)]
LOG_MODELS = [model for model in MODELS if isinstance(admin.site.get_model_admin(model), LogAdmin)]
EDITABLE_MODELS = [model for model in SITE_DATA_MODELS if model not in LOG_MODELS]
ROW_ROUTES = [
    (model, f"admin:{route.name}")
    for model in MODELS
    for route in admin.site.get_model_admin(model).urls
    if route.name and "object_id" in route.pattern.converters
]
FOREIGN_KEYS = [
    field
    for model in EDITABLE_MODELS
    for field in model._meta.fields
    if field.is_relation and field.name != "site"
]


def create_row(model, site):
    return site if model is Site else FACTORIES_BY_MODEL[model](site=site)


def get_model_url(model, view_name):
    return reverse(f"admin:{model._meta.app_label}_{model._meta.model_name}_{view_name}")


@pytest.mark.parametrize("model", MODELS)
def test_list_includes_row_of_own_site(model, site, console_client):
    row = create_row(model, site)

    assert row in list_rows(console_client.get(get_model_url(model, "changelist")))


@pytest.mark.parametrize("model", MODELS)
def test_list_omits_row_of_other_site(model, console_client):
    row = create_row(model, SiteFactory())

    assert row not in list_rows(console_client.get(get_model_url(model, "changelist")))


@pytest.mark.parametrize("model", MODELS)
def test_no_list_filter_offers_related_rows(model):
    filters = admin.site.get_model_admin(model).list_filter

    assert [name for name in filters if model._meta.get_field(name).is_relation] == []


@pytest.mark.parametrize("model", MODELS)
def test_row_of_own_site_opens(model, site, console_client):
    assert console_client.get(get_row_url(create_row(model, site))).status_code == 200


@pytest.mark.parametrize(("model", "route_name"), ROW_ROUTES)
@pytest.mark.parametrize("method", ["GET", "POST"])
def test_row_route_denies_row_of_other_site(model, route_name, method, console_client):
    url = reverse(route_name, args=[create_row(model, SiteFactory()).pk])

    response = console_client.generic(method, url)

    # Django responds to a missing row with a redirect to the home page.
    assert response.status_code in (403, 404) or response.url == "/console/"


@pytest.mark.parametrize("field", FOREIGN_KEYS, ids=str)
def test_foreign_key_accepts_only_rows_of_own_site(field, site, console_client):
    own_row = create_row(field.related_model, site)
    create_row(field.related_model, SiteFactory())

    form = console_client.get(get_model_url(field.model, "add")).context["adminform"].form

    assert list(form.fields[field.name].queryset) == [own_row]


def test_autocomplete_offers_only_active_units_of_own_site(site, unit, console_client):
    UnitFactory(label="1205")
    UnitFactory(site=site, label="1206", active=False)
    query = {"app_label": "units", "model_name": "resident", "field_name": "unit", "term": "12"}

    response = console_client.get("/console/autocomplete/", query)

    assert response.json()["results"] == [{"id": str(unit.id), "text": "1204"}]


def test_bulk_action_ignores_row_of_other_site(unit, console_client):
    other_unit = UnitFactory()

    console_client.post(
        "/console/units/unit/", {"action": "deactivate_rows", "_selected_action": [other_unit.id]}
    )

    other_unit.refresh_from_db()
    assert other_unit.active


def test_query_string_cannot_filter_by_password_hash(console_client):
    response = console_client.get("/console/accounts/staffuser/?password__startswith=md5")

    assert response.status_code == 400


@pytest.mark.parametrize("model", MODELS)
def test_desk_staff_are_redirected_to_sign_in(model, staff_user):
    response = create_console_client(staff_user).get(get_model_url(model, "changelist"))

    assert response.url.startswith("/console/login/")


def test_administrator_without_site_is_redirected_to_sign_in(db):
    client = create_console_client(StaffUserFactory(site=None, role="admin"))

    assert client.get("/console/").url.startswith("/console/login/")


@pytest.mark.parametrize("model", SITE_DATA_MODELS)
def test_operator_cannot_list_site_data(model, operator_client):
    assert operator_client.get(get_model_url(model, "changelist")).status_code == 403


@pytest.mark.parametrize("model", LOG_MODELS)
@pytest.mark.parametrize("view_name", ["change", "delete"])
def test_log_row_is_read_only(model, view_name, site, console_client):
    assert console_client.post(get_row_url(create_row(model, site), view_name)).status_code == 403


@pytest.mark.parametrize("model", LOG_MODELS)
def test_log_row_cannot_be_added(model, console_client):
    assert console_client.post(get_model_url(model, "add")).status_code == 403
