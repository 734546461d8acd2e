"""Turns a product into weighted terms and measured attributes."""

import re
from collections.abc import Mapping
from dataclasses import dataclass, field
from functools import lru_cache
from typing import Literal
from uuid import UUID

from candela.search.describe.lexicon import Concept, Phrase, load_lexicon
from candela.search.describe.measures import LENGTH_UNITS, Attribute, extract_ranges
from candela.search.describe.subject import find_subject
from candela.search.describe.text import normalize_model_number, normalize_text, split_tokens

Intervals = dict[Attribute, tuple[float, float]]
FieldKind = Literal["type", "name", "brand", "spec"]

SPEC_WEIGHT = 0.8
SECONDARY_SPEC_WEIGHT = 0.6
"""For items after the first in a list, such as the trim colour in "Matt black, brass"."""
SECONDARY_FINISH_WEIGHT = 0.85
"""For the second colour in a name, as in "Pendant, Black and Gold"."""
NAMED_FIXTURE_WEIGHT = 0.95
"""For a fixture in the name, so that products whose type says the same rank first."""

_DIMENSION = re.compile(
    r"(?:\b(h|ht|height)[ .:=-]*)?(\d+(?:\.\d+)?) ?(?:mm|cm)? ?(\(?h\b(?! ?\d))?"
)
_LENGTH_UNIT = re.compile(r"(?<![a-z])(mm|cm|mtr|m|inch(?:es)?|ft|feet)(?![a-z])|\"")
_LAMP_COUNT = re.compile(r"\b(\d{1,2}) ?x ?[a-z]")


@dataclass(frozen=True)
class ProductText:
    """The searchable fields of a product."""

    id: UUID
    model_no: str
    name: str
    brand: str = ""
    type: str = ""
    price: float | None = None
    wattage: float | None = None
    cct: str = ""
    dimensions: str = ""
    cut_out: str = ""
    beam_angle: str = ""
    ip_rating: str = ""
    extra_specs: Mapping[str, str] = field(default_factory=dict)


@dataclass(frozen=True)
class Document:
    product_id: UUID
    model_key: str
    terms: dict[str, float]
    """Word keys, phrase keys and concept terms, each with its weight in (0, 1]."""
    words: tuple[str, ...]
    intervals: Intervals


@dataclass(frozen=True)
class _FieldAnalysis:
    terms: dict[str, float]
    words: frozenset[str]
    intervals: Intervals


def get_concept_term(concept_name: str) -> str:
    return f"#{concept_name}"


def _weigh_concept(concept: Concept, kind: FieldKind, is_subject: bool) -> float:
    if kind == "brand":
        return 0
    if concept.group == "goods":
        return float(is_subject and kind != "spec")
    if concept.group == "fixture":
        return {"type": 1, "name": NAMED_FIXTURE_WEIGHT}.get(kind, 0)
    return 1


def _collect_terms(phrases: list[Phrase], kind: FieldKind) -> dict[str, float]:
    lexicon = load_lexicon()
    subject = find_subject(phrases)
    names_fixture = any(phrase.get_concepts("fixture") for phrase in phrases)
    # "LED Strip Driver" is a driver and not a strip light.
    is_goods = subject.goods is not None and kind == "name"
    terms: dict[str, float] = {}
    weight, has_finish = 1.0, False
    for phrase in phrases:
        if phrase.key == "," and kind == "spec":
            weight = SECONDARY_SPEC_WEIGHT / SPEC_WEIGHT
        is_finish = bool(phrase.get_concepts("finish")) and kind == "name"
        phrase_weight = SECONDARY_FINISH_WEIGHT if is_finish and has_finish else weight
        has_finish = is_finish or (has_finish and phrase.key != ",")
        keys = [key for key in phrase.key.split() if not lexicon.has_key(key)]
        for key in (phrase.key, *keys):
            terms.setdefault(key, phrase_weight)
        for concept in phrase.entry.concepts + ([] if names_fixture else phrase.entry.hints):
            if concept.group == "fixture" and is_goods:
                continue
            # A product of the type "Table" is a table lamp and not furniture.
            is_subject = phrase is subject.goods and not (kind == "type" and phrase.entry.hints)
            if concept_weight := _weigh_concept(concept, kind, is_subject):
                terms.setdefault(get_concept_term(concept.name), concept_weight * phrase_weight)
    return terms


@lru_cache(maxsize=8192)
def _analyze_field(text: str, kind: FieldKind) -> _FieldAnalysis:
    normalized = normalize_text(text)
    ranges, remainder = extract_ranges(normalized)
    tokens = split_tokens(remainder)
    if kind == "spec":
        tokens = [token for token in tokens if not token.isdigit()]
        tokens += _LAMP_COUNT.findall(normalized)
    phrases = load_lexicon().find_phrases(tokens)
    ranges += [
        concept.range
        for phrase in phrases
        for concept in phrase.get_concepts("feature")
        if concept.range and concept.range.attribute == "cct" and not ranges
    ]
    intervals: Intervals = {}
    for found in ranges:
        high = found.minimum if found.maximum == float("inf") else found.maximum
        low = found.minimum or high
        previous_low, previous_high = intervals.get(found.attribute, (low, high))
        intervals[found.attribute] = (min(low, previous_low), max(high, previous_high))
    words = frozenset(token for token in tokens if token.isalpha())
    return _FieldAnalysis(_collect_terms(phrases, kind), words, intervals)


@lru_cache(maxsize=8192)
def _measure_dimensions(text: str) -> dict[Attribute, float]:
    """Return the largest width, the height and the largest of both, in millimetres."""
    normalized = normalize_text(text)
    unit = _LENGTH_UNIT.search(normalized)
    factor = LENGTH_UNITS[unit[0]] if unit else 1
    matches = _DIMENSION.findall(normalized)
    heights = [float(value) * factor for before, value, after in matches if before or after]
    widths = [float(value) * factor for before, value, after in matches if not (before or after)]
    if not heights and len(widths) > 1:
        heights = [widths.pop()]
    lengths: dict[Attribute, list[float]] = {
        "width": widths,
        "height": heights,
        "size": widths + heights,
    }
    return {attribute: max(values) for attribute, values in lengths.items() if values}


def _format_spec(label: str, value: str) -> str:
    """Return the text of a spec that describes the product: "Dimmable: Yes" gives "Dimmable"."""
    answer = value.strip().lower()
    if answer in ("yes", "y", "true"):
        return label
    if answer in ("no", "n", "false", "none", "na", "n/a"):
        return ""
    if re.search(r"(?i)\bcri\b", label):
        return f"cri {value}"
    if re.search(r"(?i)lumen|flux", label) and answer.isdigit():
        return f"{value} lm"
    return value


def analyze_product(product: ProductText) -> Document:
    beam_text = re.sub(r"(\d)$", r"\1°", product.beam_angle.strip())
    fields: list[tuple[str, FieldKind]] = [
        (product.cct, "spec"),
        (re.sub(r"^(?=\d)", "IP", product.ip_rating.strip()), "spec"),
        (beam_text, "spec"),
        (product.type, "type"),
        (product.name, "name"),
        (product.brand, "brand"),
        *((_format_spec(label, value), "spec") for label, value in product.extra_specs.items()),
    ]
    values: dict[Attribute, float | None] = {
        "cut_out": _measure_dimensions(product.cut_out).get("size"),
        "price": product.price,
        "wattage": product.wattage,
    }
    values.update(_measure_dimensions(product.dimensions))
    intervals: Intervals = {name: (value, value) for name, value in values.items() if value}
    terms: dict[str, float] = {}
    words: set[str] = set()
    for text, kind in fields:
        analysis = _analyze_field(text, kind)
        field_weight = SPEC_WEIGHT if kind == "spec" else 1
        for term, weight in analysis.terms.items():
            terms[term] = max(terms.get(term, 0), weight * field_weight)
        words |= analysis.words
        intervals = analysis.intervals | intervals
    if "ø" in product.dimensions.lower():
        terms.setdefault(get_concept_term("round"), SECONDARY_SPEC_WEIGHT)
    model_key = normalize_model_number(product.model_no)
    return Document(product.id, model_key, terms, tuple(words), intervals)
