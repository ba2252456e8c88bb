from lintel.cameras.checks import check_connection

# test_stream_authorization.py shows that a token is valid for one camera only.
COVERED_ROUTES = {"mediamtx-auth"}


def test_thumbnail_of_other_site_is_not_found(camera, outsider_client):
    check_connection(camera)

    assert outsider_client.get(f"/cameras/{camera.id}/thumbnail").status_code == 404


def test_thumbnail_requires_authentication(camera, anonymous_client):
    assert anonymous_client.get(f"/cameras/{camera.id}/thumbnail").status_code == 401
