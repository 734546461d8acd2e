from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.builders import create_product, create_quotation, create_user


def post_share(client, *products):
    return client.post("/share/lookbook", json={"productIds": [str(p.id) for p in products]})


def list_product_ids(client, **query):
    links = client.get("/share/links", query_string=query).json["links"]
    return [link["productIds"] for link in links]


def test_same_selection_returns_the_same_link(member_client):
    products = [create_product(), create_product()]

    assert post_share(member_client, *products).json == post_share(member_client, *products).json


def test_each_selection_order_and_member_has_its_own_link(member_client, admin_client):
    first, second = create_product(), create_product()

    replies = [
        post_share(member_client, first, second),
        post_share(member_client, first),
        post_share(member_client, second, first),
        post_share(admin_client, first),
    ]

    assert len({reply.json["token"] for reply in replies}) == 4


def test_five_simultaneous_requests_create_one_link(sign_in, member):
    product = create_product()
    clients = [sign_in(member) for _ in range(5)]

    with ThreadPoolExecutor(5) as executor:
        replies = list(executor.map(lambda client: post_share(client, product), clients))

    assert len({reply.json["token"] for reply in replies}) == 1


def test_repeated_and_deleted_products_are_left_out(member_client):
    product = create_product()

    post_share(member_client, product, create_product(deleted=True), product)

    assert list_product_ids(member_client) == [[str(product.id)]]


@pytest.mark.parametrize("product_count", [0, 1, 201])
def test_selection_without_a_known_product_is_refused(member_client, product_count):
    product_ids = [str(uuid4()) for _ in range(product_count)]

    reply = member_client.post("/share/lookbook", json={"productIds": product_ids})

    assert reply.status_code == 422


def test_sharing_after_revoking_creates_a_new_link(member_client):
    product = create_product()
    old_token = post_share(member_client, product).json["token"]
    member_client.delete(f"/share/links/{old_token}")

    assert post_share(member_client, product).json["token"] != old_token


def test_list_holds_only_own_active_lookbook_links(
    member_client, admin_client, member, share_quotation
):
    listed, revoked = create_product(), create_product()
    post_share(member_client, listed)
    member_client.delete(f"/share/links/{post_share(member_client, revoked).json['token']}")
    post_share(admin_client, revoked)
    share_quotation(create_quotation(member))

    assert list_product_ids(member_client) == [[str(listed.id)]]


def test_list_is_paged(member_client, monkeypatch):
    monkeypatch.setattr("candela.sharing.service.LINK_PAGE_SIZE", 2)
    tokens = {post_share(member_client, create_product()).json["token"] for _ in range(3)}

    first_page = member_client.get("/share/links").json
    second_page = member_client.get("/share/links?offset=2").json

    assert (first_page["nextOffset"], second_page["nextOffset"]) == (2, None)
    assert {link["token"] for link in first_page["links"] + second_page["links"]} == tokens


def test_admin_lists_a_members_links(member_client, admin_client, member):
    product = create_product()
    post_share(member_client, product)

    assert list_product_ids(admin_client, ownerId=member.id) == [[str(product.id)]]


def test_member_cannot_list_a_colleagues_links(member_client):
    assert member_client.get(f"/share/links?ownerId={create_user().id}").status_code == 404
