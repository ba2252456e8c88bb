import pytest


@pytest.mark.parametrize(
    "path",
    [
        "visits/visit/?state__exact=%00",
        "visits/visit/?state__regex=.",
        "units/resident/add/?unit=1204",
        "autocomplete/?app_label=units&model_name=resident&field_name=unit&term=%00",
    ],
)
def test_malformed_query_is_400(console_client, path):
    assert console_client.get(f"/console/{path}").status_code == 400


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("units/unit/", {"action": "deactivate_rows", "_selected_action": "1204"}),
        ("units/resident/add/", {"name": "Asha Nair", "unit": "1204"}),
    ],
)
def test_malformed_id_in_body_is_400(console_client, path, body):
    assert console_client.post(f"/console/{path}", body).status_code == 400
