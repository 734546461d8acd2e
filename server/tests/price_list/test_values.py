from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from candela.price_list import values
from candela.price_list.fields import FIELD_DEFINITIONS
from candela.rupees import format_rupees


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("1,23,456.50", "123456.50"),
        ("123,456.5", "123456.50"),
        ("₹ 1,250/-", "1250"),
        ("Rs. 950", "950"),
        ("950 INR", "950"),
        ("? 950", "950"),
        ("1 250", "1250"),
        ("₨ ９５０．５０", "950.50"),
        ("847.4576271", "847.46"),
        (847.455, "847.46"),
        (1250.0, "1250"),
    ],
)
def test_price_is_read_as_suppliers_write_it(cell, expected):
    assert values.parse_price(cell) == Decimal(expected)


@pytest.mark.parametrize(
    "cell",
    [
        "On request",
        "1.250",
        "12,50",
        "1.250,50",
        "950-1200",
        "$12",
        "-5",
        "0",
        -5.0,
        1e7,
        "1.23E+05",
    ],
)
def test_ambiguous_or_impossible_price_is_an_error(cell):
    with pytest.raises(values.CellError):
        values.parse_price(cell)


@settings(derandomize=True, database=None, deadline=None)
@given(st.decimals(min_value="0.01", max_value="9999999.99", places=2))
def test_formatted_price_round_trips(price):
    assert values.parse_price(format_rupees(price)) == price


@settings(derandomize=True, database=None, deadline=None)
@given(st.text("0123456789.,%xW eE+-/₹٣", max_size=40) | st.floats(-1e299, 1e299))
def test_parsers_raise_only_cell_errors(cell):
    for definition in FIELD_DEFINITIONS.values():
        try:
            result = definition.parse(cell)
        except values.CellError:
            continue
        assert result is not None


@pytest.mark.parametrize(
    ("field", "cell", "expected"),
    [
        ("wattage", "9W", 9),
        ("wattage", "7.5 Watts", 7.5),
        ("wattage", "2 x 18W", 36),
        ("wattage", "14.4W/m", 14.4),
        ("wattage", 12.0, 12),
        ("gstRate", "18%", 18),
        ("gstRate", "GST @ 5%", 5),
        ("gstRate", 0.18, 18),
        ("cct", 3000.0, "3000K"),
        ("cct", "Warm white", "Warm white"),
        ("beamAngle", "36", "36°"),
        ("ipRating", 65.0, "IP65"),
        ("hsnCode", "9405 11 00", "94051100"),
        ("hsnCode", 9405.10, "940510"),
        ("modelNo", '="00123"', "00123"),
        ("modelNo", 8901234567890.0, "8901234567890"),
    ],
)
def test_cell_is_normalized(field, cell, expected):
    assert FIELD_DEFINITIONS[field].parse(cell) == expected


@pytest.mark.parametrize(
    ("field", "cell"),
    [
        ("wattage", "7W/12W"),
        ("gstRate", "15%"),
        ("gstRate", "0.18%"),
        ("modelNo", "8.90123E+12"),
        ("modelNo", "2027-02-01"),
        ("name", "#REF!"),
    ],
)
def test_unusable_cell_is_an_error(field, cell):
    with pytest.raises(values.CellError):
        FIELD_DEFINITIONS[field].parse(cell)
