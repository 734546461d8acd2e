"""The search routes on a server without a Scan model."""

import io

import pytest

from tests.builders import create_image_bytes, create_product, save_row


def find_ids(client, description):
    return [hit["productId"] for hit in client.post("/search/text", json={"q": description}).json]


def test_describe_returns_ids_with_scores(member_client):
    chandelier = create_product(name="Orbit Chandelier", type="Chandelier")
    create_product()

    response = member_client.post("/search/text", json={"q": "jhoomar"})

    assert response.json == [{"productId": str(chandelier.id), "score": 1}]


def test_describe_returns_twelve_matches_at_most(member_client):
    for _ in range(13):
        create_product()

    assert len(find_ids(member_client, "downlight")) == 12


def test_describe_answers_for_an_empty_catalog(member_client):
    assert find_ids(member_client, "cheap warm pendant under 5k") == []


def test_describe_sees_an_edit_at_once(member_client):
    product = create_product()
    assert find_ids(member_client, "bollard") == []

    product.name = product.type = "Bollard"
    save_row(product)

    assert find_ids(member_client, "bollard") == [str(product.id)]


def test_describe_omits_a_deleted_product(member_client):
    product = create_product()
    assert find_ids(member_client, "downlight") == [str(product.id)]

    product.deleted = True
    save_row(product)

    assert find_ids(member_client, "downlight") == []


@pytest.mark.parametrize("description", ["", "   ", "a" * 301, "a\x00", None])
def test_describe_refuses_an_invalid_description(member_client, description):
    response = member_client.post("/search/text", json={"q": description})

    assert response.status_code == 422
    assert "q" in response.json["details"]


def test_scan_says_that_it_is_not_set_up(member_client):
    image = (io.BytesIO(create_image_bytes()), "photo.jpg")

    response = member_client.post("/search/image", data={"image": image})

    assert (response.status_code, response.json["code"]) == (409, "scan_not_configured")


def test_index_status_says_that_scan_is_not_set_up(admin_client):
    assert admin_client.get("/admin/reindex").json["state"] == "notConfigured"
    assert admin_client.post("/admin/reindex").json["code"] == "scan_not_configured"


@pytest.mark.parametrize("path", ["/search/text", "/search/image", "/admin/reindex"])
def test_requires_a_session(client, path):
    assert client.post(path).status_code == 401


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_reindex_is_for_admins(member_client, method):
    assert member_client.open("/admin/reindex", method=method).status_code == 403
