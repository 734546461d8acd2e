"""PostgreSQL serializes a sync page, and Pydantic the reply to a PUT. They must agree."""

from datetime import UTC, datetime
from decimal import Decimal
from uuid import uuid4

import pytest

from candela.basket import schemas as basket_schemas
from candela.basket.models import Basket
from candela.catalog.schemas import Product
from candela.customers.schemas import Customer
from candela.quotations.schemas import Quotation
from candela.sync.schemas import SyncPage
from tests.builders import build_item, create_customer, create_product, create_quotation, save_row

SPECIAL_TEXT = 'Ø 75 "mm" \\ \n\t </script> ₹ दीप 💡'
WHOLE_SECOND = datetime(2027, 1, 31, 18, 30, tzinfo=UTC)


@pytest.fixture
def assert_pulled(member_client):
    def assert_page_holds(field, schema, row):
        page = member_client.get("/sync").json
        SyncPage.model_validate(page)
        assert page[field] == [schema.model_validate(row).model_dump(mode="json", by_alias=True)]
        return page[field][0]

    return assert_page_holds


def test_product_matches_its_schema_and_keeps_the_order_of_specs(assert_pulled):
    product = create_product(
        name=SPECIAL_TEXT,
        wattage=7.3,
        price=Decimal("9999999.99"),
        extra_specs={"Finish": SPECIAL_TEXT, "CRI": "90"},
        render_image_urls=["/media/a/large.jpg", "/media/b/large.jpg"],
    )

    assert list(assert_pulled("products", Product, product)["extraSpecs"]) == ["Finish", "CRI"]


def test_customer_matches_its_schema(member, assert_pulled):
    assert_pulled("customers", Customer, create_customer(member, address=SPECIAL_TEXT))


def test_basket_matches_its_schema(member, assert_pulled):
    basket = save_row(Basket(id=member.id, owner_id=member.id, product_ids=[uuid4(), uuid4()]))

    assert_pulled("baskets", basket_schemas.Basket, basket)


def test_empty_draft_matches_its_schema(member, assert_pulled):
    assert_pulled("quotations", Quotation, create_quotation(member, items=[], customer=None))


@pytest.mark.parametrize("timestamp", [WHOLE_SECOND, WHOLE_SECOND.replace(microsecond=120_000)])
@pytest.mark.parametrize("note", [None, SPECIAL_TEXT])
def test_accepted_quotation_matches_its_schema(member, assert_pulled, timestamp, note):
    specs = [{"label": "CCT", "value": SPECIAL_TEXT}]
    quotation = create_quotation(
        member,
        items=[build_item(qty=qty, unit_price="1024.85", specs=specs) for qty in range(1, 9)],
        state="viewed",
        sent_at=timestamp,
        response_kind="accepted",
        response_note=note,
        response_version=1,
        response_grand_total=Decimal("512.43"),
        response_at=timestamp,
    )

    assert_pulled("quotations", Quotation, quotation)
