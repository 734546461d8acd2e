from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
from sqlalchemy import event

from candela.database import get_engine
from tests.builders import build_item, create_customer, create_product, create_quotation, save_row
from tests.support.pages import fetch_page

RESPONSE = {
    "response_kind": "accepted",
    "response_note": "Go ahead",
    "response_version": 1,
    "response_grand_total": Decimal(1180),
    "response_at": datetime(2027, 1, 10, 20, 0, tzinfo=UTC),
}


@pytest.fixture
def open_page(client, member, share_quotation):
    def open_new_quotation(items=None, **fields):
        return fetch_page(client, share_quotation(create_quotation(member, items, **fields)))

    return open_new_quotation


def can_accept(page):
    return bool(page.find_all("dialog", id="accept"))


def build_image_url(name):
    return f"/media/{name:_<22}/large.jpg"


def test_page_shows_the_customer_items_and_totals(open_page):
    text = open_page([build_item(qty=2, discount_pct=10)]).text

    assert "Lighting quotation for Sample Client" in text
    assert "Halo 12W Recessed Downlight" in text
    assert "2 × ₹1,000 10% off ₹1,800.00" in text
    assert "Subtotal ₹1,800.00 GST 18% ₹324.00 Total ₹2,124.00" in text


def test_each_gst_rate_has_a_row(open_page):
    items = [build_item(unit_price=10_000), build_item(unit_price=2_000, gst_rate=5)]

    text = open_page(items, quote_discount_pct=Decimal(10)).text

    assert "Discount 10% −₹1,200.00 GST 5% ₹90.00 GST 18% ₹1,620.00 Total ₹12,510.00" in text


def test_half_a_paisa_rounds_up(open_page):
    text = open_page([build_item(unit_price="1024.85", discount_pct=50)]).text

    assert "Subtotal ₹512.43" in text


def test_zero_amount_has_no_minus_sign(open_page):
    items = [build_item(qty=3, unit_price="64.22", discount_pct=100)]

    text = open_page(items, quote_discount_pct=Decimal("2.5")).text

    assert "100% off ₹0.00 Subtotal ₹0.00 Discount 2.5% ₹0.00" in text


def test_rooms_have_headings_and_subtotals(open_page):
    items = [build_item(qty=8, room="Living"), build_item(), build_item(qty=4, room="Bedroom")]

    text = open_page(items).text

    headings = ["Living ₹8,000.00", "Bedroom ₹4,000.00", "Other items ₹1,000.00"]
    assert sorted(headings, key=text.index) == headings


def test_items_without_rooms_have_no_heading(open_page):
    assert "Other items" not in open_page().text


def test_item_details_hold_specs_and_tax_codes(open_page):
    specs = [{"label": "Wattage", "value": "12 W"}, {"label": "Beam angle", "value": "36°"}]

    text = open_page([build_item(specs=specs, brand="Lumsara", hsn_code="9405")]).text

    assert "LS-DL12 · 12 W" in text
    assert "Brand Lumsara Wattage 12 W Beam angle 36° HSN 9405 GST 18%" in text


def test_catalog_price_and_cost_specs_stay_private(client, member, share_quotation):
    specs = [{"label": "Dealer price", "value": "61234"}]
    quotation = create_quotation(member, [build_item(catalog_price=98765, specs=specs)])

    text = fetch_page(client, share_quotation(quotation)).text

    assert not any(amount in text for amount in ("98765", "98,765", "61234"))


def test_deleted_product_renders_from_its_snapshot(open_page):
    product = create_product(name="Renamed later", deleted=True)

    text = open_page([build_item(product, name_snapshot="Orbit Chandelier")]).text

    assert "Orbit Chandelier" in text
    assert "Renamed later" not in text


def test_hero_is_the_costliest_item_with_a_render(open_page):
    product = create_product(catalog_image_urls=[build_image_url("photo")])
    items = [
        build_item(unit_price=100, image_urls=[build_image_url("cheap")]),
        build_item(unit_price=500, image_urls=[build_image_url("showpiece")]),
        build_item(product, unit_price=900, image_urls=product.catalog_image_urls),
    ]

    assert "showpiece" in open_page(items).find_all("img", class_="hero-image")[0]["src"]


@pytest.mark.parametrize(
    ("now", "is_expired"),
    [("2027-01-31T18:29:59Z", False), ("2027-01-31T18:30:00Z", True)],
)
def test_expiry_follows_the_company_time_zone(open_page, monkeypatch, now, is_expired):
    monkeypatch.setattr(
        "candela.sharing.pages.quotation.get_current_time", lambda: datetime.fromisoformat(now)
    )

    page = open_page(valid_until=date(2027, 1, 31))

    assert "Valid until 31 Jan 2027" in page.text
    assert "Total ₹1,180.00" in page.text
    assert ("Expired" in page.text) is is_expired
    assert can_accept(page) is not is_expired


@pytest.mark.parametrize(
    ("state", "expected_notice"),
    [("won", "Your order is confirmed"), ("lost", "This quotation is closed")],
)
def test_closed_quotation_shows_but_cannot_be_accepted(open_page, state, expected_notice):
    page = open_page(state=state)

    assert expected_notice in page.text
    assert "Total ₹1,180.00" in page.text
    assert not can_accept(page)


def test_last_change_is_dated_in_the_company_time_zone(open_page):
    page = open_page(updated_at=datetime(2027, 1, 4, 19, 0, tzinfo=UTC))

    assert "Last updated 5 Jan 2027" in page.text


def test_current_acceptance_is_confirmed(open_page):
    page = open_page(**RESPONSE)

    assert "You accepted this quotation on 11 Jan 2027 “Go ahead”" in page.text
    assert not can_accept(page)


def test_acceptance_of_an_earlier_version_says_so(open_page):
    page = open_page(version=2, **RESPONSE)

    assert "You accepted an earlier version on 11 Jan 2027, at ₹1,180.00" in page.text
    assert can_accept(page)


def test_contact_is_the_member(open_page, member):
    member.phone = "098765-43210"
    save_row(member)

    page = open_page()

    assert "Showroom Member Your lighting consultant" in page.text
    assert "tel:+919876543210" in page.get_link_targets()
    assert page.get_link_targets()[0].startswith("https://wa.me/919876543210?text=Hello%2C")


def test_member_without_a_phone_gives_the_company_phone(open_page):
    assert "tel:+919000000000" in open_page().get_link_targets()


def test_disabled_member_is_replaced_by_the_company(client, member, share_quotation):
    path = share_quotation(create_quotation(member))
    member.phone, member.active = "98765 43210", False
    save_row(member)

    html = client.get(path).text

    assert "tel:+919000000000" in html
    assert not any(detail in html for detail in ("Showroom Member", "43210", member.email))


def test_shared_quotation_that_lost_its_items_and_customer_still_opens(
    client, member, share_quotation
):
    quotation = create_quotation(member)
    path = share_quotation(quotation)
    quotation.items, quotation.customer = [], None
    save_row(quotation)

    assert "Lighting quotation for you" in fetch_page(client, path).text


def test_link_previews_count_nothing(client, member, member_client, share_quotation):
    path = share_quotation(create_quotation(member))

    for _ in range(4):
        client.get(path)
    client.head(path)
    client.get(f"{path}/card.jpg")

    synced = member_client.get("/sync").json["quotations"][0]
    assert (synced["state"], synced["openCount"]) == ("sent", 0)


@pytest.mark.parametrize("item_count", [1, 60])
def test_page_takes_two_queries(client, member, share_quotation, item_count):
    items = [build_item(create_product()) for _ in range(item_count)]
    path = share_quotation(create_quotation(member, items, customer=create_customer(member)))
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(get_engine(), "before_cursor_execute", record_statement)
    client.get(path)
    event.remove(get_engine(), "before_cursor_execute", record_statement)

    assert len(statements) == 2
