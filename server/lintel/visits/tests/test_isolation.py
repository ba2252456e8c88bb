from lintel.visits.tests.factories import DenyListEntryFactory, VisitFactory

COVERED_ROUTES = {"visits-suggestions"}


def test_suggestions_omit_visitor_of_other_site(site, outsider_client):
    VisitFactory(site=site, visitor_name="Mateo Díaz")

    assert outsider_client.get("/visits/suggestions?search=mateo").json()["results"] == []


def test_suggestions_require_authentication(anonymous_client):
    assert anonymous_client.get("/visits/suggestions?search=mateo").status_code == 401


def test_pass_code_of_other_site_is_not_found(site, outsider_client):
    VisitFactory(site=site, pass_code="K7M2XP")

    assert outsider_client.get("/visits?passCode=K7M2XP").json()["results"] == []


def test_deny_list_of_other_site_is_ignored(post_visit):
    DenyListEntryFactory(visitor_name="Víctor Salas")

    assert post_visit(visitorName="Víctor Salas").status_code == 201
