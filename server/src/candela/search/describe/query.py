"""Parses a description into weighted criteria."""

from collections.abc import Callable
from dataclasses import dataclass, field
from typing import Literal

from candela.search.describe.documents import get_concept_term
from candela.search.describe.lexicon import Concept, Group, Phrase, Preference, load_lexicon
from candela.search.describe.measures import Range, extract_ranges
from candela.search.describe.subject import PUNCTUATION, Subject, find_subject
from candela.search.describe.text import normalize_text, split_tokens

CriterionKind = Group | Literal["hint", "word", "measure"]

WEIGHTS: dict[CriterionKind, float] = {
    "fixture": 2.5,
    "goods": 2.5,
    "hint": 2.0,
    "measure": 1.6,
    "form": 1.4,
    "finish": 1.2,
    "material": 1.2,
    "feature": 1.2,
    "use": 1.2,
    "word": 1.0,
}
CONTEXT_WEIGHT = 0.5
"""For a fixture, hint or goods that is not the subject."""
PREFERENCE_WEIGHT = 0.8
SECONDARY_PREFERENCE_WEIGHT = 0.3
SYNONYM_DEGREE = 0.92
"""How well a synonym satisfies a phrase, so that the literal word ranks first."""
LIGHTING_ATTRIBUTES = {"wattage", "cct", "ip_water", "cut_out", "lumens"}
LAMP_TERMS = {get_concept_term(name): 1.0 for name in ("table_lamp", "desk_lamp", "floor_lamp")}


@dataclass
class Criterion:
    """One requirement, satisfied to the best degree of `terms`, `range` and `preference`."""

    kind: CriterionKind
    weight: float
    terms: dict[str, float] = field(default_factory=dict)
    range: Range | None = None
    preference: Preference | None = None
    is_negated: bool = False
    is_required: bool = False


@dataclass(frozen=True)
class Query:
    criteria: list[Criterion]
    subject_terms: dict[str, float]
    """A result must have one of these terms, unless there are none."""
    mentions_lighting: bool


def _expand_concepts(concepts: list[Concept], degree: float = 1) -> dict[str, float]:
    terms: dict[str, float] = {}
    for concept in concepts:
        for name, relatedness in {concept.name: 1.0, **concept.related}.items():
            term = get_concept_term(name)
            terms[term] = max(terms.get(term, 0), relatedness * degree)
    return terms


def _build_concept_criteria(phrase: Phrase, concepts: list[Concept]) -> list[Criterion]:
    concept = concepts[0]
    weight = WEIGHTS[concept.group]
    if concept.group == "fixture":
        terms = _expand_concepts(concepts)
    else:
        terms = _expand_concepts(concepts, SYNONYM_DEGREE) | {phrase.key: 1.0}
    main = Criterion(concept.group, weight, terms, is_required=concept.is_required)
    criteria = [main]
    if concept.range and concept.group == "feature":
        main.range = concept.range
    elif concept.range:
        # A product that is named for the purpose needs no stated value to prove it.
        own_terms = {get_concept_term(concept.name): 1.0}
        main.is_required = False
        criteria.append(
            Criterion(
                "use", WEIGHTS["use"], own_terms, concept.range, is_required=concept.is_required
            )
        )
    if concept.preference and concept.group == "feature" and not concept.range:
        main.preference, main.weight = concept.preference, PREFERENCE_WEIGHT
        main.terms = {term: degree * 0.9 for term, degree in terms.items()}
    elif concept.preference:
        criteria.append(
            Criterion(concept.group, SECONDARY_PREFERENCE_WEIGHT, preference=concept.preference)
        )
    return criteria


def _build_criteria(phrase: Phrase, subject: Subject) -> list[Criterion]:
    if phrase is subject.goods:
        return [
            Criterion("goods", WEIGHTS["goods"], _expand_concepts(phrase.get_concepts("goods")))
        ]
    if fixtures := phrase.get_concepts("fixture"):
        criteria = _build_concept_criteria(phrase, fixtures)
        if subject.goods or (subject.fixtures and phrase not in subject.fixtures):
            criteria[0].kind, criteria[0].weight = "hint", CONTEXT_WEIGHT
        return criteria
    if concepts := phrase.get_concepts("finish", "material", "form", "feature", "use"):
        return _build_concept_criteria(phrase, concepts)
    if phrase.entry.hints:
        weight = CONTEXT_WEIGHT if subject.fixtures else WEIGHTS["hint"]
        return [Criterion("hint", weight, _expand_concepts(phrase.entry.hints))]
    if phrase.entry.concepts:
        return [Criterion("word", CONTEXT_WEIGHT, {phrase.key: 1.0})]
    if phrase.entry.role or phrase.key in PUNCTUATION:
        return []
    return [Criterion("word", WEIGHTS["word"], {phrase.key: 1.0})]


def _combine_criteria(phrases: list[Phrase], subject: Subject) -> list[Criterion]:
    """Return the criteria of `phrases`, with negations and alternatives applied."""
    criteria: list[Criterion] = []
    is_negated = is_alternative = False
    for phrase in phrases:
        built = _build_criteria(phrase, subject)
        if not built:
            is_negated = phrase.entry.role == "negation" or (
                is_negated and phrase.entry.role == "filler"
            )
            is_alternative |= phrase.entry.role == "alternative"
            continue
        main = built[0]
        if is_alternative and criteria and criteria[-1].kind == main.kind and not main.range:
            criteria[-1].terms = main.terms | criteria[-1].terms
            criteria[-1].terms |= {term: 1.0 for term, degree in main.terms.items() if degree == 1}
        elif is_negated:
            main.is_negated, main.is_required = True, False
            main.terms = {
                term: 1 for term, degree in main.terms.items() if degree >= SYNONYM_DEGREE
            }
            criteria.append(main)
        else:
            criteria += [criterion for criterion in built if criterion not in criteria]
        is_negated = is_alternative = False
    return criteria


def parse_query(text: str, correct_token: Callable[[str], str]) -> Query:
    lexicon = load_lexicon()
    words = normalize_text(text).split(" ")
    ranges, remainder = extract_ranges(" ".join(_replace_number_words(words, lexicon.numbers)))
    tokens = [correct_token(token) for token in split_tokens(remainder)]
    phrases = lexicon.find_phrases(tokens)
    subject = find_subject(phrases)
    criteria = _combine_criteria(phrases, subject)
    # "Warm white 3000K" states one requirement, and the number is the more exact form.
    stated_attributes = {found.attribute for found in ranges}
    criteria = [
        criterion
        for criterion in criteria
        if not (criterion.range and criterion.range.attribute in stated_attributes)
    ]
    criteria += [
        Criterion("measure", WEIGHTS["measure"], range=found) for found in dict.fromkeys(ranges)
    ]
    names_fixture = any(criterion.kind in ("fixture", "hint") for criterion in criteria)
    if not names_fixture and not {"lamp", "lamps"}.isdisjoint(tokens):
        criteria.append(Criterion("use", CONTEXT_WEIGHT, LAMP_TERMS))
    heads = [criterion for criterion in criteria if criterion.kind in ("fixture", "goods")]
    heads = [criterion for criterion in heads if not criterion.is_negated]
    mentions_lighting = bool(
        heads or "light" in map(lexicon.get_key, tokens) or stated_attributes & LIGHTING_ATTRIBUTES
    )
    subject_terms = heads[-1].terms if heads else {}
    if subject.other_noun and not mentions_lighting:
        # "White cotton shirt" asks for a shirt, and "brass Luna" for the range of that name.
        subject_terms = {subject.other_noun.key: 1.0}
    return Query(criteria, subject_terms, mentions_lighting)


def _replace_number_words(words: list[str], numbers: dict[str, str]) -> list[str]:
    """Return `words` with digits for the number words that precede a unit: "five thousand"."""
    units = ("watt", "thousand", "lakh", "hazar", "inch", "feet", "foot")
    following_words = [*words[1:], ""]
    return [
        {"one": "1", "a": "1", **numbers}.get(word, word) if following.startswith(units) else word
        for word, following in zip(words, following_words, strict=True)
    ]
