"""Compares a query with indexed catalog photos."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import partial

import numpy as np
from numpy.typing import NDArray

from candela.search.scan.arrays import Floats
from candela.search.scan.parallel import map_in_parallel
from candela.search.scan.query import QueryDescription

CELL_SCALE = 254
"""Components of a unit cell vector are rarely beyond ±0.5, so they use all of int8."""
CELL_SHARE = 2 / 3
CELL_BATCH_SIZE = 320
"""Stored cells per matrix product, which bounds the similarity matrix to about 4 MB."""
EMBEDDING_BATCH_SIZE = 750
"""Embeddings per matrix product, so that the similarity matrix stays in the CPU cache."""


@dataclass(frozen=True)
class Signature:
    """What the index holds for one catalog photo."""

    embedding: Floats
    cells: NDArray[np.int8]
    """In random order."""
    cell_weights: Floats
    """Sums to 1."""
    baseline: float
    """The photo's mean similarity to scenes without a fixture."""


def sample_cells(signature: Signature, cell_count: int) -> Signature:
    """Return `signature` with a random sample of at most `cell_count` of its cells."""
    weights = signature.cell_weights[:cell_count]
    return replace(
        signature, cells=signature.cells[:cell_count], cell_weights=weights / weights.sum()
    )


def score_windows(query: QueryDescription, embeddings: Floats) -> Floats:
    """Return each embedding's best cosine with a window of the query."""

    def score_batch(batch: Floats) -> Floats:
        scores: Floats = (query.windows @ batch.T).max(axis=0)
        return scores

    starts = range(EMBEDDING_BATCH_SIZE, len(embeddings), EMBEDDING_BATCH_SIZE)
    return np.concatenate(map_in_parallel(score_batch, np.split(embeddings, starts)))


def _score_cells(query: QueryDescription, signatures: Sequence[Signature]) -> Floats:
    """Return, per signature, the weighted mean of each cell's best cosine in the query."""
    cells = np.concatenate([signature.cells for signature in signatures], dtype=np.float32)
    weights = np.concatenate([signature.cell_weights for signature in signatures])
    best_cosines = (cells @ query.cells.T).max(axis=1) / CELL_SCALE
    starts = np.cumsum([0, *(len(signature.cells) for signature in signatures[:-1])])
    return np.add.reduceat(best_cosines * weights, starts)


def measure_margins(query: QueryDescription, signatures: Sequence[Signature]) -> Floats:
    """Return how far each signature's similarity to the query exceeds its baseline.

    Plain products resemble every wall, and the level of all similarities shifts with the fitted
    projections. The margin removes both effects, so that one threshold serves any catalog.
    """
    batch_size = CELL_BATCH_SIZE // max(len(signature.cells) for signature in signatures)
    starts = range(0, len(signatures), batch_size)
    batches = [signatures[start : start + batch_size] for start in starts]
    cell_scores = np.concatenate(map_in_parallel(partial(_score_cells, query), batches))
    window_scores = score_windows(query, np.array([item.embedding for item in signatures]))
    baselines = np.array([signature.baseline for signature in signatures], np.float32)
    margins: Floats = CELL_SHARE * cell_scores + (1 - CELL_SHARE) * window_scores - baselines
    return margins
