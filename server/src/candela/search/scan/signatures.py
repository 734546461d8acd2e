"""Computes the signature of a catalog photo."""

from dataclasses import replace

import numpy as np

from candela.search.scan.arrays import Floats, Pixels, scale_image
from candela.search.scan.composites import generate_composite
from candela.search.scan.descriptors import Projections, describe_windows
from candela.search.scan.encoder import FINE_STRIDE, Encoder
from candela.search.scan.packshots import Packshot, center_packshot, segment_packshot
from candela.search.scan.query import describe_query
from candela.search.scan.scenes import generate_background
from candela.search.scan.similarity import CELL_SCALE, Signature, measure_margins

COMPOSITE_COUNT = 8
MAX_CELL_COUNT = 64
MIN_COVERAGE = 0.1
REFERENCE_SCENE_COUNT = 8
REFERENCE_SCENE_SIDE = 560
SEED = 0


class PhotoIndexer:
    """Deterministic: equal photos give equal signatures."""

    def __init__(self, encoder: Encoder, projections: Projections) -> None:
        self._encoder = encoder
        self._projections = projections
        rng = np.random.default_rng(SEED)
        self._reference_scenes = [
            describe_query(encoder, projections, generate_background(rng, REFERENCE_SCENE_SIDE))
            for _ in range(REFERENCE_SCENE_COUNT)
        ]

    def compute_signature(self, photo: Pixels) -> Signature:
        rng = np.random.default_rng(SEED)
        packshot = segment_packshot(photo)
        view, alpha = center_packshot(packshot)
        features = self._encoder.extract_features(view.image)
        window = describe_windows(features, [view.box])[0]
        mean_window = (window + self._describe_composites(rng, packshot)) / 2

        coverage = scale_image(alpha, 1 / FINE_STRIDE).ravel()
        indices = np.flatnonzero(coverage >= min(MIN_COVERAGE, coverage.max() / 2))
        indices = rng.choice(indices, min(len(indices), MAX_CELL_COUNT), replace=False)
        cells = self._projections.cell.project_cells(features)[indices]
        weights = np.sqrt(np.maximum(coverage[indices], 1e-6))
        signature = Signature(
            embedding=self._projections.window.project_rows(mean_window),
            cells=np.clip(np.round(cells * CELL_SCALE), -127, 127).astype(np.int8),
            cell_weights=weights / weights.sum(),
            baseline=0,
        )
        similarities = [measure_margins(scene, [signature]) for scene in self._reference_scenes]
        return replace(signature, baseline=float(np.mean(similarities)))

    def _describe_composites(self, rng: np.random.Generator, packshot: Packshot) -> Floats:
        composites = (generate_composite(rng, packshot) for _ in range(COMPOSITE_COUNT))
        windows = [
            describe_windows(self._encoder.extract_features(composite.image), [composite.box])[0]
            for composite in composites
        ]
        mean_window: Floats = np.mean(windows, axis=0)
        return mean_window
