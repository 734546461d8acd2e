"""Fits the projections that suppress background, lighting and pose and keep product identity."""

from collections.abc import Iterable, Iterator

import cv2
import numpy as np

from candela.search.scan.arrays import Floats, Pixels
from candela.search.scan.composites import generate_composite
from candela.search.scan.descriptors import (
    Projection,
    Projections,
    describe_cells,
    describe_windows,
    pool_boxes,
)
from candela.search.scan.encoder import FINE_STRIDE, Encoder
from candela.search.scan.packshots import PACKSHOT_SIDE, VIEW_SIDE, Packshot, segment_packshot
from candela.search.scan.scenes import generate_background, generate_fixture

MIN_PHOTO_COUNT = 24
"""A smaller sample is filled up with generic fixtures, so that one product is enough."""
COMPOSITE_COUNT = 16
BACKGROUND_COUNT = 100
POINT_COUNT = 32
SPREAD_POINT_COUNT = 8
WINDOW_DIMENSION = 512
CELL_DIMENSION = 256
WINDOW_SHRINKAGE = 0.1
CELL_SHRINKAGE = 0.3
SEED = 0


class _SecondMoment:
    """Accumulates the mean outer product of rows, in memory that is independent of their count."""

    def __init__(self, dimension: int) -> None:
        self._pending: list[Floats] = []
        self._row_count = 0
        self._row_sum = np.zeros(dimension, np.float32)
        self._product_sum = np.zeros((dimension, dimension), np.float32)

    def add_rows(self, rows: Floats) -> None:
        self._pending.append(rows)
        if sum(map(len, self._pending)) >= 1024:
            self._flush_rows()

    def _flush_rows(self) -> None:
        if self._pending:
            rows = np.concatenate(self._pending)
            self._pending = []
            self._row_count += len(rows)
            self._row_sum += rows.sum(axis=0)
            self._product_sum += rows.T @ rows

    def compute_moment(self) -> Floats:
        self._flush_rows()
        return self._product_sum / np.float32(self._row_count)

    def compute_covariance(self) -> Floats:
        moment = self.compute_moment()
        mean = self._row_sum / np.float32(self._row_count)
        return moment - np.outer(mean, mean)


def _solve_projection(
    signal: Floats, noise: Floats, fine_channel_count: int, shrinkage: float, dimension: int
) -> Floats:
    """Return the matrix that whitens `noise` and keeps the principal directions of `signal`."""
    layers = np.split(np.diag(noise), [fine_channel_count])
    scale = np.concatenate([np.full_like(layer, layer.sum() ** -0.5) for layer in layers])
    balanced = noise * np.outer(scale, scale)
    balanced[np.diag_indices_from(balanced)] += shrinkage * np.diag(balanced).mean()
    whitening = scale[:, None] * np.linalg.inv(np.linalg.cholesky(balanced)).T
    eigenvectors = np.linalg.eigh(whitening.T @ signal @ whitening).eigenvectors
    return np.ascontiguousarray(whitening @ eigenvectors[:, -dimension:], np.float32)


def _describe_backgrounds(encoder: Encoder, rng: np.random.Generator) -> tuple[Floats, Floats, int]:
    """Return the mean window and mean cell of empty scenes, and the fine layer's channel count."""
    windows, cells = [], []
    for _ in range(BACKGROUND_COUNT):
        features = encoder.extract_features(generate_background(rng, VIEW_SIDE))
        windows.append(describe_windows(features, [(0.15, 0.15, 0.85, 0.85)])[0])
        cells.append(describe_cells(features)[1:-1, 1:-1].mean(axis=(0, 1)))
    return np.mean(windows, axis=0), np.mean(cells, axis=0), features.fine.shape[2]


def _sample_product_points(rng: np.random.Generator, packshot: Packshot) -> Floats:
    left, top, right, bottom = packshot.box
    alpha = packshot.alpha[top:bottom, left:right]
    blur_size = max(alpha.shape) // 11 + 1
    density = cv2.blur(alpha, (blur_size, blur_size))
    points = np.argwhere(density >= 0.1 * density.max())[:, ::-1] + (left, top)
    return rng.choice(points, POINT_COUNT).astype(np.float32)


def _describe_composites(
    encoder: Encoder, rng: np.random.Generator, packshot: Packshot
) -> tuple[Floats, Floats]:
    """Return, per composite, the product's window and the cells at fixed points on it."""
    points = _sample_product_points(rng, packshot)
    half_cell = FINE_STRIDE / VIEW_SIDE / 2
    windows, cells = [], []
    for _ in range(COMPOSITE_COUNT):
        composite = generate_composite(rng, packshot)
        features = encoder.extract_features(composite.image)
        moved_points = cv2.perspectiveTransform(points[None], composite.homography)[0]
        centers = np.clip(moved_points / VIEW_SIDE, 0, 1)
        boxes = np.hstack([centers - half_cell, centers + half_cell])
        windows.append(describe_windows(features, [composite.box])[0])
        cells.append(pool_boxes(describe_cells(features), boxes))
    return np.array(windows), np.array(cells)


def _pad_photos(rng: np.random.Generator, photos: Iterable[Pixels]) -> Iterator[Pixels]:
    photo_count = 0
    for photo in photos:
        photo_count += 1
        yield photo
    for _ in range(photo_count, MIN_PHOTO_COUNT):
        yield generate_fixture(rng, PACKSHOT_SIDE)


def fit_projections(encoder: Encoder, photos: Iterable[Pixels]) -> Projections:
    """Return projections for a catalog of which `photos`, possibly none, are a sample."""
    rng = np.random.default_rng(SEED)
    window_mean, cell_mean, fine_channel_count = _describe_backgrounds(encoder, rng)
    window_signal, window_noise, cell_signal, cell_noise = (
        _SecondMoment(len(window_mean)) for _ in range(4)
    )
    for photo in _pad_photos(rng, photos):
        windows, cells = _describe_composites(encoder, rng, segment_packshot(photo))
        cells -= cell_mean
        window_signal.add_rows(windows - window_mean)
        window_noise.add_rows(windows - windows.mean(axis=0))
        cell_signal.add_rows(cells.mean(axis=0))
        cell_noise.add_rows(cells[:, :SPREAD_POINT_COUNT].reshape(-1, len(cell_mean)))

    def solve(
        signal: _SecondMoment, noise: _SecondMoment, shrinkage: float, dimension: int
    ) -> Floats:
        moments = signal.compute_moment(), noise.compute_covariance()
        return _solve_projection(*moments, fine_channel_count, shrinkage, dimension)

    return Projections(
        Projection(
            solve(window_signal, window_noise, WINDOW_SHRINKAGE, WINDOW_DIMENSION), window_mean
        ),
        Projection(solve(cell_signal, cell_noise, CELL_SHRINKAGE, CELL_DIMENSION), cell_mean),
    )
