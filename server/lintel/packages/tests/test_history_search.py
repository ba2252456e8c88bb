import pytest

from lintel.packages.tests.factories import PackageFactory


@pytest.mark.parametrize("max_rare_match_count", [1, 3])
def test_search_of_two_words_finds_every_match(
    staff_client, site, monkeypatch, max_rare_match_count
):
    monkeypatch.setattr("lintel.packages.queries.MAX_RARE_MATCH_COUNT", max_rare_match_count)
    PackageFactory.create_batch(3, site=site, search_text=" blue box")
    PackageFactory(site=site, search_text=" blue envelope")

    assert len(staff_client.get("/packages?search=box blue").json()["results"]) == 3
