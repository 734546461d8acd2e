"""The rules that the app also implements, checked against the case files that both share."""

import json
from datetime import date, datetime
from decimal import Decimal
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from candela.phones import get_whatsapp_number
from candela.quotations.expiry import is_expired
from candela.quotations.models import QuoteItem
from candela.quotations.rooms import group_by_room
from candela.quotations.schemas import QuoteItemInput
from candela.quotations.totals import GstRow, calculate_totals
from candela.rupees import format_rupees, format_rupees_short

CASE_DIRECTORY = Path(__file__).parents[3] / "test-cases"


def read_cases(name):
    return json.loads((CASE_DIRECTORY / name).read_text(encoding="utf-8"), parse_float=Decimal)


def build_priced_item(**fields):
    return QuoteItemInput(**{"name_snapshot": "Lamp", "qty": 1} | fields)


@pytest.mark.parametrize("case", read_cases("totals.json"), ids=lambda case: case["name"])
def test_totals(case):
    items = [build_priced_item(**item) for item in case["items"]]

    totals = calculate_totals(items, Decimal(case["quoteDiscountPct"]))

    assert {
        "lineTotals": totals.line_totals,
        "lineTaxes": totals.line_taxes,
        "subtotal": totals.subtotal,
        "discountTotal": totals.discount_total,
        "taxTotal": totals.tax_total,
        "grandTotal": totals.grand_total,
    } == case["expected"]


def test_gst_has_one_row_per_rate():
    prices_and_rates = [(6000, 18), (2000, 5), (4000, 18)]
    items = [build_priced_item(unit_price=price, gst_rate=rate) for price, rate in prices_and_rates]

    assert calculate_totals(items, Decimal(10)).gst_rows == [GstRow(5, 90), GstRow(18, 1620)]


percentages = st.decimals(0, 100, places=2)
priced_items = st.builds(
    build_priced_item,
    qty=st.integers(1, 9999),
    unit_price=st.decimals(0, "9999999.99", places=2),
    discount_pct=percentages,
    gst_rate=st.sampled_from([0, 5, 12, 18, 28]),
)


@given(st.lists(priced_items, max_size=10), percentages)
@settings(derandomize=True, deadline=None, database=None, suppress_health_check=["too_slow"])
def test_printed_rows_add_up_to_the_total(items, quote_discount_pct):
    totals = calculate_totals(items, quote_discount_pct)

    rows = [*totals.line_totals, -totals.discount_total, *(row.amount for row in totals.gst_rows)]
    assert sum(rows) == totals.grand_total >= 0


@pytest.mark.parametrize("case", read_cases("rupees.json"))
def test_rupee_format(case):
    amount = Decimal(case["amount"])

    assert (format_rupees(amount), format_rupees_short(amount)) == (case["exact"], case["short"])


@pytest.mark.parametrize("case", read_cases("expiry.json"))
def test_expiry(case):
    valid_until, now = date.fromisoformat(case["validUntil"]), datetime.fromisoformat(case["now"])

    assert is_expired(valid_until, case["timeZone"], now) is case["expired"]


@pytest.mark.parametrize("case", read_cases("whatsapp-numbers.json"))
def test_whatsapp_number(case):
    assert get_whatsapp_number(case["phone"]) == case["expected"]


def test_rooms_keep_their_order_with_unassigned_items_last():
    items = [
        QuoteItem(room=room, qty=qty, unit_price=Decimal(100), discount_pct=0)
        for room, qty in [(None, 1), ("Living", 8), ("Bedroom", 4), ("Living", 2), ("", 1)]
    ]

    groups = [(group.room, group.subtotal) for group in group_by_room(items)]

    assert groups == [("Living", 1000), ("Bedroom", 400), (None, 200)]
