"""Pools feature maps into descriptors of windows and cells, and projects them."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import ArrayLike

from candela.search.scan.arrays import Floats, normalize_rows
from candela.search.scan.encoder import Features

WINDOW_SHAPES = ((5, 5), (5, 2.5), (2.5, 5))
"""Widths and heights in coarse cells. An indexed product spans about five."""
WINDOW_STEP = 2
MAX_RESIZE_CHANNELS = 128


def generate_windows(coarse: Floats) -> Floats:
    """Return sliding boxes of every shape in WINDOW_SHAPES, as fractions of the image."""
    row_count, column_count = coarse.shape[:2]

    def slide(length: float, limit: int) -> list[tuple[float, float]]:
        slack = max(limit - length, 0)
        starts = np.linspace(0, slack, int(np.ceil(slack / WINDOW_STEP)) + 1)
        return [(start / limit, min(start + length, limit) / limit) for start in starts]

    boxes = [
        (left, top, right, bottom)
        for width, height in WINDOW_SHAPES
        for top, bottom in slide(height, row_count)
        for left, right in slide(width, column_count)
    ]
    return np.array(boxes, np.float32)


def pool_boxes(feature_map: Floats, boxes: ArrayLike) -> Floats:
    """Return the mean of `feature_map` over each fractional (left, top, right, bottom) box."""
    left, top, right, bottom = np.asarray(boxes, np.float32).T[:, :, None]

    def measure_overlap(start: Floats, end: Floats, cell_count: int) -> Floats:
        edges = np.linspace(0, 1, cell_count + 1, dtype=np.float32)
        overlap: Floats = np.minimum(end, edges[1:]) - np.maximum(start, edges[:-1])
        return overlap.clip(min=0)

    row_count, column_count, channel_count = feature_map.shape
    rows = measure_overlap(top, bottom, row_count)
    columns = measure_overlap(left, right, column_count)
    weights = (rows[:, :, None] * columns[:, None, :]).reshape(len(rows), -1)
    weights /= weights.sum(axis=1, keepdims=True)
    return weights @ feature_map.reshape(-1, channel_count)


def describe_windows(features: Features, boxes: ArrayLike) -> Floats:
    pooled = [pool_boxes(features.fine, boxes), pool_boxes(features.coarse, boxes)]
    return np.sqrt(np.hstack(pooled))


def _upsample_map(feature_map: Floats) -> Floats:
    """Double the resolution bilinearly, in slices because cv2.resize limits the channel count."""
    starts = range(MAX_RESIZE_CHANNELS, feature_map.shape[2], MAX_RESIZE_CHANNELS)
    parts = np.split(feature_map, starts, axis=2)
    return np.concatenate([cv2.resize(part, None, fx=2, fy=2) for part in parts], axis=2)


def describe_cells(features: Features) -> Floats:
    """Return both layers as one map at the fine stride."""
    return np.concatenate([np.sqrt(features.fine), _upsample_map(np.sqrt(features.coarse))], 2)


@dataclass(frozen=True)
class Projection:
    matrix: Floats
    mean: Floats

    def project_rows(self, rows: Floats) -> Floats:
        return normalize_rows((rows - self.mean) @ self.matrix)

    def project_cells(self, features: Features) -> Floats:
        """Return `describe_cells` as projected rows. Projecting before upsampling is faster."""

        def project_map(feature_map: Floats, matrix: Floats) -> Floats:
            rows = np.sqrt(feature_map).reshape(-1, len(matrix)) @ matrix
            return rows.reshape(*feature_map.shape[:2], -1)

        fine_matrix, coarse_matrix = np.split(self.matrix, [features.fine.shape[2]])
        cells = project_map(features.fine, fine_matrix)
        cells += _upsample_map(project_map(features.coarse, coarse_matrix))
        return normalize_rows(cells.reshape(-1, cells.shape[2]) - self.mean @ self.matrix)


@dataclass(frozen=True)
class Projections:
    window: Projection
    cell: Projection
