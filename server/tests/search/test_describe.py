from dataclasses import replace
from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from candela.search.describe.documents import ProductText, analyze_product
from candela.search.describe.index import DescribeIndex
from candela.search.describe.lexicon import MAX_PHRASE_LENGTH, load_lexicon
from candela.search.describe.matching import CONFIDENT, match_product


def build_product(model_no, name, type, **fields):
    return ProductText(uuid4(), model_no, name, type=type, **fields)


DOWNLIGHT = build_product(
    "DL-07", "Halo Downlight, White", "Downlight", cct="3000K", ip_rating="IP44"
)
PRODUCTS = [
    replace(DOWNLIGHT, wattage=7, cut_out="Ø75 mm", price=650),
    replace(
        DOWNLIGHT, id=uuid4(), model_no="DL-18", wattage=18, cct="Natural White", cut_out="5 inch"
    ),
    build_product("PD-BK", "Dome Pendant, Black", "Hangings", price=13_900, ip_rating="IP20"),
    build_product("PD-SG", "Dome Pendant, Sage", "Hangings", price=12_500, ip_rating="IP20"),
    build_product(
        "CH-08", "Orbit Eight-Globe", "Chandelier", price=58_000, extra_specs={"Body": "Brass"}
    ),
    build_product("WL-01", "Pleated Fan Wall Light", "Wall", ip_rating="20"),
    build_product("WL-02", "Portico Wall Lantern", "Exterior", ip_rating="54"),
    build_product("TL-01", "Matka", "Table", extra_specs={"Dimmable": "Yes", "Solar": "No"}),
    build_product("DR-60", "Downlight Driver", "Accessories"),
]
MODEL_NUMBERS = {product.id: product.model_no for product in PRODUCTS}


@pytest.fixture(scope="module")
def index():
    return DescribeIndex([analyze_product(product) for product in PRODUCTS])


@pytest.fixture(scope="module")
def search(index):
    return lambda text: [MODEL_NUMBERS[hit.product_id] for hit in index.search(text)]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("golden jhoomar", "CH-08"),
        ("झूमर", "CH-08"),
        ("8 ball light", "CH-08"),
        ("green hanging light", "PD-SG"),
        ("gate light", "WL-02"),
        ("fan shaped sconce", "WL-01"),
        ("lamp next to the sofa", "TL-01"),
        ("sofa ke paas lamp", "TL-01"),
        ("dimmable", "TL-01"),
        ("pendant, not black", "PD-SG"),
        ("cheapest pendant", "PD-SG"),
        ("orbit", "CH-08"),
        ("do you have pd-sg", "PD-SG"),
    ],
)
def test_understands_the_words_of_the_trade(search, text, expected):
    assert search(text)[0] == expected


@pytest.mark.parametrize("text", ["chandlier", "shandelier", "chandeleir", "zhumar"])
def test_corrects_spelling(search, text):
    assert search(text)[0] == "CH-08"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("20 watt cob", "DL-18"),
        ("down light 4000k", "DL-18"),
        ("warm white concealed light", "DL-07"),
        ("spot for 3 inch cutout", "DL-07"),
        ("downlight cut-out 125mm", "DL-18"),
    ],
)
def test_ranks_by_the_nearest_measure(search, text, expected):
    assert search(text)[0] == expected


def test_price_limit_excludes_dearer_products(search):
    assert search("pendant under 13k") == ["PD-SG"]


def test_ip_rating_excludes_less_protected_products(search):
    assert search("ip54 wall light") == ["WL-02"]


def test_alternatives_match_either_fixture(search):
    assert sorted(search("chandelier or pendant")) == ["CH-08", "PD-BK", "PD-SG"]


def test_accessory_is_found_only_as_the_subject(search):
    assert search("power supply for downlight") == ["DR-60"]
    assert search("downlight with driver") == ["DL-07", "DL-18"]


@pytest.mark.parametrize(
    "text",
    [
        "qwrtp zzkx",
        "ceiling fan with light",
        "led strip",
        "solar table lamp",
        "waterproof pendant",
        "pendant under 500",
        "black dining table",
        "white cotton shirt",
        "???",
    ],
)
def test_returns_nothing_that_the_shop_does_not_sell(search, text):
    assert search(text) == []


def test_exact_specification_matches_confidently(index):
    match = match_product(index, "Supply and fixing of 7W recessed downlight, white colour body")

    assert MODEL_NUMBERS[match.product_id] == "DL-07"
    assert match.confidence >= CONFIDENT


@pytest.mark.parametrize("text", ["dome pendant", "dome pendant in blue"])
def test_ambiguous_or_contradicted_specification_is_not_confident(index, text):
    assert match_product(index, text).confidence < CONFIDENT


@pytest.mark.parametrize(
    "text", ["40W downlight", "36W 2x2 panel light", "Wiring for light points"]
)
def test_specification_of_another_product_does_not_match(index, text):
    assert match_product(index, text) is None


FRAGMENTS = st.sampled_from(
    ["under", "not", "or", "ke", "0", "9.5", "99999999", "k", "w", "mm", "x", "-", ",", "₹", "ip00"]
) | st.sampled_from(sorted(load_lexicon().words))
TEXTS = st.text(max_size=60) | st.lists(FRAGMENTS, max_size=12).map(" ".join)


@given(TEXTS)
@settings(max_examples=300, derandomize=True, deadline=None, database=None)
def test_any_description_gives_ordered_scores_within_bounds(index, text):
    scores = [hit.score for hit in index.search(text)]

    assert scores == sorted(scores, reverse=True)
    assert all(0 < score <= 1 for score in scores)


@given(TEXTS)
@settings(max_examples=100, derandomize=True, deadline=None, database=None)
def test_any_field_content_can_be_indexed(text):
    fields = dict.fromkeys(("brand", "cct", "dimensions", "cut_out", "beam_angle"), text)
    product = build_product("A-1", text, text, extra_specs={text: text}, **fields)

    hits = DescribeIndex([analyze_product(product)]).search("big warm light, 75mm cutout A-1")

    assert [hit.product_id for hit in hits] == [product.id]


def test_related_concepts_exist():
    concepts = load_lexicon().concepts

    assert {name for concept in concepts.values() for name in concept.related} <= concepts.keys()


def test_every_phrase_is_short_enough_to_be_found():
    assert max(len(key.split()) for key in load_lexicon().entries) <= MAX_PHRASE_LENGTH
