"""Turns similarities into the products and scores that Scan shows."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

import numpy as np
from numpy.typing import NDArray

from candela.search.hits import MAX_HIT_COUNT, Hit, select_top_indices
from candela.search.scan.arrays import Floats
from candela.search.scan.encoder import Encoder
from candela.search.scan.query import QueryDescription, measure_lamp_probability
from candela.search.scan.similarity import Signature, measure_margins, sample_cells, score_windows

COARSE_DIMENSION = 128
COARSE_SHORTLIST_SIZE = 1500
SHORTLIST_SIZE = 100
SAMPLE_CELL_COUNT = 12
"""Estimates a margin with a standard error of about 0.01."""
MIN_CANDIDATE_COUNT = 32
MIN_LAMP_PROBABILITY = 0.15
LAMP_SCORE_FACTOR = 0.75
"""Lowers the required score when the model recognizes a lamp in the photo."""
MIN_LISTED_SCORE = 0.05
# The same product in a room typically has a margin of 0.25 to 0.45, and a room alone 0.2.
MARGINS = (0.08, 0.225, 0.3, 0.38, 0.48, 0.7)
SCORES = (0, 0.45, 0.68, 0.85, 0.95, 1)


def select_shortlist(query: QueryDescription, embeddings: Floats) -> NDArray[np.intp]:
    """Return the rows with the best windows, after a cheaper pass over the main components."""
    # A projection's columns are in ascending order of variance.
    coarse_query = replace(query, windows=query.windows[:, -COARSE_DIMENSION:])
    coarse_scores = score_windows(coarse_query, embeddings[:, -COARSE_DIMENSION:])
    rows = select_top_indices(coarse_scores, COARSE_SHORTLIST_SIZE)
    return rows[select_top_indices(score_windows(query, embeddings[rows]), SHORTLIST_SIZE)]


def prune_candidates(
    query: QueryDescription, candidates: Sequence[tuple[UUID, Signature]]
) -> Sequence[tuple[UUID, Signature]]:
    """Return the best candidates by a sample of their cells, in their original order.

    It keeps MIN_CANDIDATE_COUNT photos, or as many more as MAX_HIT_COUNT products require.
    """
    if len(candidates) <= MIN_CANDIDATE_COUNT:
        return candidates
    samples = [sample_cells(signature, SAMPLE_CELL_COUNT) for _, signature in candidates]
    indices: list[int] = []
    product_ids: set[UUID] = set()
    for index in np.argsort(-measure_margins(query, samples), kind="stable"):
        indices.append(index)
        product_ids.add(candidates[index][0])
        if len(indices) >= MIN_CANDIDATE_COUNT and len(product_ids) >= MAX_HIT_COUNT:
            break
    return [candidates[index] for index in sorted(indices)]


def _is_match(encoder: Encoder, query: QueryDescription, score: float, min_score: float) -> bool:
    """The classifier runs only for a `score` that its result can decide."""
    return score >= min_score or (
        score >= min_score * LAMP_SCORE_FACTOR
        and measure_lamp_probability(encoder, query) >= MIN_LAMP_PROBABILITY
    )


def rank_products(
    encoder: Encoder,
    query: QueryDescription,
    candidates: Sequence[tuple[UUID, Signature]],
    min_score: float,
) -> list[Hit]:
    """Return each product once, by its best photo, or nothing if none reaches `min_score`."""
    if not candidates:
        return []
    candidates = prune_candidates(query, candidates)
    margins = measure_margins(query, [signature for _, signature in candidates])
    scores = np.interp(margins, MARGINS, SCORES)
    if not _is_match(encoder, query, scores.max(), min_score):
        return []
    hits: dict[UUID, Hit] = {}
    for index in np.argsort(-margins, kind="stable"):
        if scores[index] >= MIN_LISTED_SCORE:
            # A product is less likely to be the one in the photo when another fits much better.
            score = float(scores[index] * np.sqrt(margins[index] / margins.max()))
            product_id = candidates[index][0]
            hits.setdefault(product_id, Hit(product_id, score))
    return list(hits.values())[:MAX_HIT_COUNT]
