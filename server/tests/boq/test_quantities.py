from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from candela.boq.page import Page, Phrase, Rule, Word
from candela.boq.table.cells import parse_quantity
from candela.boq.table.quantities import Quantity, read_quantity
from candela.boq.table.rows import extract_rows


def build_cell(text, confidence=1.0, left=0, top=0):
    return Phrase((Word(text, left, left + 10 * len(text)),), top, top + 20, confidence)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("24", "24"),
        ("24.00", "24"),
        ("24,00", "24"),
        ("24.000", "24"),
        ("1,200", "1200"),
        ("1,23,456.50", "123456.50"),
        ("9.790.00", "9790"),
        ("9.5", "9.5"),
        ("1O", "10"),
        ("24 Nos.", "24"),
        ("21 Mur", "21"),
    ],
)
def test_quantity_is_parsed(text, expected):
    assert parse_quantity(text) == Decimal(expected)


@pytest.mark.parametrize("text", ["RO", "Nos", "12W", "20 mm", "3000K", "2 x 10", "1.2.3", "-"])
def test_other_text_is_not_a_quantity(text):
    assert parse_quantity(text) is None


def test_disputed_reading_is_left_empty():
    assert read_quantity([build_cell("8", confidence=0.4)], [], 0) == Quantity(None)


def test_amount_confirms_a_disputed_reading():
    prices = [build_cell("2,100"), build_cell("16,800")]

    assert read_quantity([build_cell("8", confidence=0.4)], prices, 0) == Quantity(8)


def test_quantity_that_disagrees_with_the_amount_is_doubtful():
    prices = [build_cell("2,100"), build_cell("16,800")]

    assert read_quantity([build_cell("3")], prices, 0) == Quantity(3, is_doubtful=True)


def test_letter_read_as_a_digit_is_doubtful():
    assert read_quantity([build_cell("S Nos")], [], 0) == Quantity(5, is_doubtful=True)


def test_lost_decimal_point_is_restored_and_doubtful():
    assert read_quantity([build_cell("700")], [], 2) == Quantity(7, is_doubtful=True)


TEXTS = ["Qty", "Description", "Unit", "Rate", "GF", "Total", "Nos", "RO", "a)", "1", "24.00", "0"]
TEXTS += ["Wall light", "Note:", "the following", "-do-", "9" * 40, ".", "1. Lamp - 2 Nos"]
positions = st.integers(0, 12)
cells = st.builds(
    lambda text, column, line: build_cell(text, left=column * 70, top=line * 14),
    st.sampled_from(TEXTS),
    positions,
    positions,
)
rules = st.lists(positions.map(lambda position: Rule(position * 30, 0, 900)), max_size=4).map(tuple)
pages = st.builds(Page, st.lists(cells, max_size=25).map(tuple), rules, rules)


@settings(max_examples=120, derandomize=True, deadline=None, database=None)
@given(st.lists(pages, max_size=3))
def test_any_arrangement_of_text_gives_only_valid_quantities(pages):
    for row in extract_rows(pages):
        assert row.quantity.value is None or 1 <= row.quantity.value <= 9999
