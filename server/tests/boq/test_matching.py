from uuid import uuid4

import pytest

from candela.boq.matching.matcher import RowMatcher
from candela.boq.matching.wording import remove_boilerplate, repair_text, summarize_text
from candela.search.describe.documents import ProductText, analyze_product
from candela.search.describe.index import DescribeIndex
from candela.search.describe.matching import CONFIDENT

PRODUCTS = [
    ProductText(uuid4(), model_no, name, type=type_, wattage=wattage)
    for model_no, name, type_, wattage in [
        ("LS-DL12", "Halo 12W Recessed Downlight, White", "Downlight", 12),
        ("LS-DL18", "Halo 18W Recessed Downlight, White", "Downlight", 18),
        ("HS-PD40-TC", "Kupol Dome Pendant, Terracotta", "Pendant", 12),
        ("HS-PD40-SG", "Kupol Dome Pendant, Sage", "Pendant", 12),
        ("OV-WG15", "Luna Opal Globe Wall Light, Brass", "Wall light", 5),
        ("1200", "Sentry Garden Bollard", "Outdoor", 10),
    ]
]
MODEL_NUMBERS = {product.id: product.model_no for product in PRODUCTS}


@pytest.fixture(scope="module")
def match_row():
    matcher = RowMatcher(MODEL_NUMBERS, DescribeIndex([analyze_product(p) for p in PRODUCTS]))

    def describe_match(text, **context):
        match = matcher.match_row(text, **context)
        if match is None:
            return None
        return MODEL_NUMBERS[match.product_id], "sure" if match.confidence >= CONFIDENT else "check"

    return describe_match


@pytest.mark.parametrize(
    "text",
    ["OV-WG15", "ov wg15", "OVWG15", "0V-WGlS", "Wall light (Cat. No.OV- WG 15) or equivalent"],
)
def test_model_number_matches_despite_case_separators_and_confusions(match_row, text):
    assert match_row(text) == ("OV-WG15", "sure")


def test_model_number_that_the_description_contradicts_needs_checking(match_row):
    assert match_row("18W recessed downlight, white, LS-DL12") == ("LS-DL12", "check")


def test_model_number_with_an_unknown_suffix_needs_checking(match_row):
    assert match_row("Downlight LS-DL12-BK") == ("LS-DL12", "check")


def test_model_number_with_a_dropped_character_needs_checking(match_row):
    assert match_row("Cat. No. OV-W15") == ("OV-WG15", "check")


def test_nearly_equal_model_number_of_another_wattage_is_unmatched(match_row):
    assert match_row("30W downlight LS-DL30") is None


def test_description_chooses_between_the_variants_of_a_model(match_row):
    assert match_row("Dome pendant HS-PD40 in sage") == ("HS-PD40-SG", "sure")


def test_measure_is_not_taken_for_a_numeric_model_number(match_row):
    assert match_row("1200 mm sweep ceiling fan") is None


def test_numeric_model_number_matches_after_a_cue(match_row):
    assert match_row("Bollard, model no. 1200") == ("1200", "sure")


def test_row_without_a_model_number_matches_by_description(match_row):
    text = "SITC of 18W recessed downlight, including connections with 1.5 sq.mm copper wire."

    assert match_row(text) == ("LS-DL18", "sure")


def test_equivalent_of_another_makers_model_needs_checking(match_row):
    assert match_row("18W recessed downlight, Cat. No. ZX 193B") == ("LS-DL18", "check")


def test_sub_item_matches_through_its_parent(match_row):
    assert match_row("Terracotta", parent_text="Dome pendant in:") == ("HS-PD40-TC", "sure")


def test_sub_item_of_another_kind_ignores_its_parent(match_row):
    assert match_row("Ceiling fan", parent_text="12W recessed downlights") is None


def test_bare_rating_matches_through_its_section(match_row):
    assert match_row("18W", section="RECESSED DOWNLIGHTS") == ("LS-DL18", "sure")


@pytest.mark.parametrize("text", ["LED driver for LS-DL12 downlight", "Hook for dome pendant"])
def test_accessory_is_not_matched_to_the_light_that_it_serves(match_row, text):
    assert match_row(text) is None


def test_labour_is_not_matched_to_the_light_that_it_handles(match_row):
    assert match_row("Dismantling of existing 12W recessed downlights") is None


def test_long_specification_matches_by_its_opening(match_row):
    text = (
        "10 W LED bollard luminaire of extruded aluminium for the lawn, on a concrete foundation"
        " with bolts, a junction box, a cable gland and a 60 W surge protection device"
    )

    assert match_row(text)[0] == "1200"


def test_ocr_confusions_in_measures_are_repaired():
    assert repair_text("2oW,3oook,1P65,GUl0, 12 Walt") == "20W, 3000K, IP65, GU10, 12 Watt"


def test_boilerplate_is_removed_sentence_by_sentence():
    text = "Supplying and fixing of wall light including 1.5 sq.mm wire and earthing. Brass finish"

    assert remove_boilerplate(text) == "wall light , Brass finish"


def test_summary_starts_with_the_product():
    text = "Supply, installation, testing and commissioning of wall light."

    assert summarize_text(text) == "Wall light"
