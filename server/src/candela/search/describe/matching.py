"""Picks the one product that a specification describes, with a confidence."""

from dataclasses import dataclass
from uuid import UUID

from candela.search.describe.index import DescribeIndex, Ranking
from candela.search.describe.query import Criterion
from candela.search.hits import select_top_indices

CONFIDENT = 0.8
"""A match below this confidence needs a person to check it."""
MIN_CONFIDENCE = 0.3
MIN_SUBJECT_DEGREE = 0.65
MIN_MEASURE_DEGREE = 0.25
DECISIVE_MARGIN = 0.4
"""The lead over the runner-up, in criterion weight, at which the choice is unambiguous."""
TIE_FACTOR = 0.55
PENALTIES = {"measure": 0.6, "finish": 0.4, "material": 0.25, "form": 0.15, "feature": 0.15}
"""The share of confidence lost when the product wholly misses a criterion of that kind."""


@dataclass(frozen=True)
class ProductMatch:
    product_id: UUID
    confidence: float


def _rules_out(criterion: Criterion, degree: float) -> bool:
    """Return whether missing `criterion` makes the product a different item, not a variant."""
    if criterion.range and criterion.kind == "measure":
        is_defining = criterion.range.attribute in ("wattage", "size", "width", "cut_out")
        return is_defining and degree < MIN_MEASURE_DEGREE
    return False


def _measure_agreement(index: DescribeIndex, ranking: Ranking, product_index: int) -> float:
    """Return 1 if the product contradicts nothing in the query, down to 0 if it is ruled out."""
    agreement, subject_degrees, evidence = 1.0, [], 0.0
    for criterion, degrees in zip(ranking.query.criteria, ranking.degrees, strict=True):
        degree = float(degrees[product_index])
        if criterion.range and not index.has_value(criterion.range.attribute, product_index):
            continue
        if _rules_out(criterion, degree):
            return 0
        if criterion.kind in ("fixture", "goods") and not criterion.is_negated:
            subject_degrees.append(degree)
        evidence += criterion.weight * degree
        # Terms in secondary specs have degrees from 0.55, and they do not contradict.
        shortfall = 1 - (degree if criterion.kind == "measure" else min(degree / 0.55, 1))
        agreement *= 1 - PENALTIES.get(criterion.kind, 0) * shortfall
    if subject_degrees:
        return agreement if max(subject_degrees) >= MIN_SUBJECT_DEGREE else 0
    return agreement * min(evidence / 5, 1) if evidence >= 2.5 else 0


def match_product(index: DescribeIndex, text: str) -> ProductMatch | None:
    """Return the product that `text` specifies, or None if the catalog has no such product."""
    ranking = index.rank_products(text)
    top_indices = select_top_indices(ranking.scores, 2)
    if not top_indices.size or ranking.scores[top_indices[0]] == 0:
        return None
    best = int(top_indices[0])
    confidence = _measure_agreement(index, ranking, best)
    if len(top_indices) > 1 and ranking.scores[top_indices[1]] > 0:
        margin = sum(
            criterion.weight * float(degrees[best] - degrees[top_indices[1]])
            for criterion, degrees in zip(ranking.query.criteria, ranking.degrees, strict=True)
        )
        confidence *= TIE_FACTOR + (1 - TIE_FACTOR) * min(margin / DECISIVE_MARGIN, 1)
    if confidence < MIN_CONFIDENCE:
        return None
    return ProductMatch(index.product_ids[best], round(confidence, 3))
