from uuid import uuid4

import pytest

from candela.catalog.signals import catalog_changed
from tests.builders import build_item, build_timestamp, create_product, create_quotation


@pytest.fixture
def put_product(admin_client):
    def put_with_defaults(product_id=None, **fields):
        body = {"modelNo": "LS-DL12", "name": "Halo", "price": 1000, "updatedAt": build_timestamp()}
        return admin_client.put(f"/docs/products/{product_id or uuid4()}", json=body | fields)

    return put_with_defaults


def test_saved_product_reaches_members(put_product, member_client):
    put_product(wattage=12.5, price=1234.1)

    [product] = member_client.get("/sync").json["products"]

    assert (product["wattage"], product["price"], product["gstRate"]) == (12.5, 1234.1, 18)


def test_duplicate_model_number_ignores_case_and_spaces(put_product):
    put_product()

    response = put_product(modelNo=" ls-dl12 ")

    assert (response.status_code, list(response.json["details"])) == (409, ["modelNo"])


def test_deleted_model_number_can_be_used_again(put_product):
    put_product(put_product().json["id"], deleted=True, version=1)

    assert put_product().status_code == 200


def test_reordering_extra_specs_is_an_edit(put_product, member_client):
    product_id = put_product(extraSpecs={"CRI": "90", "Finish": "White"}).json["id"]

    put_product(product_id, extraSpecs={"Finish": "White", "CRI": "90"}, version=1)

    [product] = member_client.get("/sync").json["products"]
    assert (list(product["extraSpecs"]), product["version"]) == (["Finish", "CRI"], 2)


@pytest.mark.parametrize("price", [-1, 1.005, 10_000_000])
def test_price_is_bounded_with_two_decimals(put_product, price):
    assert list(put_product(price=price).json["details"]) == ["price"]


def test_catalog_edit_leaves_quotations_unchanged(put_product, member, member_client):
    product = create_product(name="Halo")
    create_quotation(member, [build_item(product)])

    put_product(product.id, name="Renamed", price=5, deleted=True, version=1)

    [item] = member_client.get("/sync").json["quotations"][0]["items"]
    assert (item["nameSnapshot"], item["unitPrice"]) == ("Halo", 1000)


def test_write_signals_the_change_and_notifies_every_phone(put_product, events):
    senders = []

    with catalog_changed.connected_to(senders.append):
        put_product()

    assert len(senders) == 1
    assert [(event.name, event.user_id) for event in events.drain()] == [("sync", None)]
