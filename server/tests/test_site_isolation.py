"""Every route is isolated by site.

The standard routes of a SiteScopedViewSet are tested here with the factory of its model. An app
tests any other route itself and names it in COVERED_ROUTES of its tests/test_isolation.py.
"""

from importlib import import_module
from pathlib import Path

import pytest
from django.urls import URLResolver, get_resolver, reverse
from factory.django import DjangoModelFactory

from lintel.accounts.tests.factories import StaffUserFactory
from lintel.sites.viewsets import SiteScopedViewSet
from tests.support.accounts import create_client

APPS_DIRECTORY = Path(__file__).parents[1] / "lintel"


def import_test_modules(module_name):
    paths = APPS_DIRECTORY.glob(f"*/tests/{module_name}.py")
    return [import_module(f"lintel.{path.parts[-3]}.tests.{module_name}") for path in paths]


def list_routes(resolver):
    """Yield each URL pattern outside the admin site, whose registry has its own isolation test."""
    for pattern in resolver.url_patterns:
        if not isinstance(pattern, URLResolver):
            yield pattern
        elif pattern.namespace != "admin":
            yield from list_routes(pattern)


def is_site_scoped(route):
    return issubclass(getattr(route.callback, "cls", object), SiteScopedViewSet)


ROUTES = list(list_routes(get_resolver()))
SCOPED_ROUTES = [route for route in ROUTES if is_site_scoped(route)]
LIST_ROUTES = [route for route in SCOPED_ROUTES if route.callback.actions.get("get") == "list"]
DETAIL_ROUTES = [route for route in SCOPED_ROUTES if route.callback.initkwargs["detail"]]
FACTORIES_BY_MODEL = {
    factory._meta.model: factory
    for module in import_test_modules("factories")
    for factory in vars(module).values()
    if isinstance(factory, type) and issubclass(factory, DjangoModelFactory)
}

for_each_list_route = pytest.mark.parametrize("route", LIST_ROUTES, ids=lambda route: route.name)
for_each_detail_operation = pytest.mark.parametrize(
    ("route", "method"),
    [
        pytest.param(route, method, id=f"{method} {route.name}")
        for route in DETAIL_ROUTES
        for method in route.callback.actions
    ],
)


def create_row(route, site):
    return FACTORIES_BY_MODEL[route.callback.cls.queryset.model](site=site)


def test_every_route_has_isolation_test():
    covered_names = {route.name for route in LIST_ROUTES + DETAIL_ROUTES}.union(
        *(module.COVERED_ROUTES for module in import_test_modules("test_isolation"))
    )

    assert {route.name for route in ROUTES} - covered_names == set()


@for_each_list_route
def test_list_includes_row_of_own_site(route, site, staff_client):
    row = create_row(route, site)

    results = staff_client.get(reverse(route.name)).json()["results"]

    assert str(row.id) in [result["id"] for result in results]


@for_each_list_route
def test_list_omits_row_of_other_site(route, site, outsider_client):
    create_row(route, site)

    assert outsider_client.get(reverse(route.name)).json()["results"] == []


@for_each_list_route
def test_list_requires_authentication(route, anonymous_client):
    assert anonymous_client.get(reverse(route.name)).status_code == 401


@for_each_list_route
def test_list_requires_configured_site(route, db):
    client = create_client(StaffUserFactory(site__configured=False))

    assert client.get(reverse(route.name)).json()["code"] == "site_not_configured"


@for_each_detail_operation
def test_row_of_other_site_is_not_found(route, method, site, outsider_client):
    url = reverse(route.name, kwargs={"pk": create_row(route, site).id})

    assert outsider_client.generic(method, url).status_code == 404
