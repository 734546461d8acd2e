"""The result type that Scan and Describe share."""

from dataclasses import dataclass
from uuid import UUID

import numpy as np
from numpy.typing import NDArray

MAX_HIT_COUNT = 12


@dataclass(frozen=True)
class Hit:
    product_id: UUID
    score: float
    """In (0, 1]."""


def select_top_indices(scores: NDArray[np.float32], count: int) -> NDArray[np.intp]:
    """Return the indices of the `count` highest `scores`, highest first and ties by index."""
    if len(scores) <= count:
        return np.argsort(-scores, kind="stable")
    candidates = np.flatnonzero(scores >= np.partition(scores, -count)[-count])
    return candidates[np.argsort(-scores[candidates], kind="stable")[:count]]
