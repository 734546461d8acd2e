import math

import pytest

from candela.search.describe.measures import extract_ranges
from candela.search.describe.text import normalize_text


def read_ranges(text):
    ranges, _remainder = extract_ranges(normalize_text(text))
    return [(found.attribute, round(found.minimum), found.maximum) for found in ranges]


@pytest.mark.parametrize(
    ("text", "minimum", "maximum"),
    [
        ("under 5k", 0, 5000),
        ("below Rs. 1,200", 0, 1200),
        ("within ₹1,25,000", 0, 125_000),
        ("not more than 800/-", 0, 800),
        ("budget 3k", 0, 3000),
        ("6000 ke andar", 0, 6000),
        ("above 1.5 lakh", 150_000, math.inf),
        ("not less than 2000 rupees", 2000, math.inf),
        ("between 50k and 1 lakh", 50_000, 100_000),
        ("5-10k", 5000, 10_000),
        ("500 to 2k", 500, 2000),
        ("around 12k", 12_000, 12_000),
    ],
)
def test_reads_prices(text, minimum, maximum):
    assert read_ranges(text) == [("price", minimum, maximum)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("12W", ("wattage", 12, 12)),
        ("10 to 15 watts", ("wattage", 10, 15)),
        ("2 × 10W", ("wattage", 20, 20)),
        ("at least 20w", ("wattage", 20, math.inf)),
        ("3000K", ("cct", 3000, 3000)),
        ("4k", ("cct", 4000, 4000)),
        ("IP 65", ("ip_water", 5, math.inf)),
        ("24°", ("beam", 24, 24)),
        ("CRI 90", ("cri", 90, math.inf)),
        ("cut-out 75", ("cut_out", 75, 75)),
        ("95mm cutout", ("cut_out", 95, 95)),
        ("5 inch hole", ("cut_out", 127, 127)),
        ("Ø400 mm", ("width", 400, 400)),
        ("1.5 m tall", ("height", 1500, 1500)),
        ("under 60 cm", ("size", 0, 600)),
    ],
)
def test_reads_specs(text, expected):
    assert read_ranges(text) == [expected]


def test_reads_several_measures_in_one_text():
    assert read_ranges("12w 3000k cutout 95mm under 5k") == [
        ("wattage", 12, 12),
        ("cct", 3000, 3000),
        ("cut_out", 95, 95),
        ("price", 0, 5000),
    ]


@pytest.mark.parametrize("text", ["8 globes", "E27 holder", "230V 50Hz", "for a 10 ft ceiling"])
def test_ignores_numbers_that_do_not_constrain_the_product(text):
    assert read_ranges(text) == []
