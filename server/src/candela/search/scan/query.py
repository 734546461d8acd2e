"""Describes a phone photo at several scales."""

from dataclasses import dataclass

import numpy as np

from candela.search.scan.arrays import Floats, Pixels, resize_image
from candela.search.scan.descriptors import (
    Projections,
    describe_windows,
    generate_windows,
    pool_boxes,
)
from candela.search.scan.encoder import COARSE_STRIDE, Encoder
from candela.search.scan.parallel import map_in_parallel

PYRAMID_SIDES = (640, 480, 352, 256)
"""Largest first: it takes as long as the other three, which share the second core."""
QUERY_SIDE = max(PYRAMID_SIDES)
LAMP_CLASSES = (619, 818, 846)
"""ImageNet's lampshade, spotlight and table lamp."""


@dataclass(frozen=True)
class QueryDescription:
    windows: Floats
    cells: Floats
    coarse_maps: list[Floats]
    """One per pyramid level, for `measure_lamp_probability`."""


def _resize_to_stride(photo: Pixels, long_side: int) -> Pixels:
    scale = long_side / max(photo.shape[:2])
    height, width = (
        COARSE_STRIDE * max(2, round(side * scale / COARSE_STRIDE)) for side in photo.shape[:2]
    )
    return resize_image(photo, width, height)


def describe_query(encoder: Encoder, projections: Projections, photo: Pixels) -> QueryDescription:
    def describe_level(long_side: int) -> QueryDescription:
        features = encoder.extract_features(_resize_to_stride(photo, long_side))
        boxes = generate_windows(features.coarse)
        return QueryDescription(
            windows=projections.window.project_rows(describe_windows(features, boxes)),
            cells=projections.cell.project_cells(features),
            coarse_maps=[features.coarse],
        )

    levels = map_in_parallel(describe_level, PYRAMID_SIDES)
    return QueryDescription(
        windows=np.concatenate([level.windows for level in levels]),
        cells=np.concatenate([level.cells for level in levels]),
        coarse_maps=[coarse for level in levels for coarse in level.coarse_maps],
    )


def measure_lamp_probability(encoder: Encoder, query: QueryDescription) -> float:
    """Return the highest probability of LAMP_CLASSES in any window of `query`."""

    def measure_level(coarse: Floats) -> float:
        logits = pool_boxes(encoder.compute_logits(coarse), generate_windows(coarse))
        exponentials = np.exp(logits - logits.max(axis=1, keepdims=True))
        return float((exponentials[:, LAMP_CLASSES].sum(axis=1) / exponentials.sum(axis=1)).max())

    return max(map_in_parallel(measure_level, query.coarse_maps))
