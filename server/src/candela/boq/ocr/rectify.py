"""Removes rotation, perspective and paper curl, so that lines are level and columns are plumb.

Each correction is the one that makes a projection profile of the ink sharpest. The page's corners
are not used, because they are often outside the photo.
"""

from collections.abc import Callable
from dataclasses import replace
from itertools import product

import cv2
import numpy as np
from numpy.typing import NDArray

from candela.boq.ocr.ink import INK_THRESHOLD, PAGE_LONG_SIDE, Pixels, find_components
from candela.boq.page import Page, Phrase, Word

Vector = NDArray[np.float64]
Terms = Callable[[Vector, Vector], Vector]

_MAX_POINT_COUNT = 12_000
_MIN_POINT_COUNT = 200
_MIN_ALIGNMENT_PHRASE_COUNT = 12
_UNIT = PAGE_LONG_SIDE / 2
_MARGIN = 48
_GRID_STEP = 16


def _sample_points(mask: NDArray[np.bool_]) -> tuple[Vector, Vector]:
    y, x = np.nonzero(mask)
    generator = np.random.default_rng(0)
    indices = generator.choice(len(x), min(len(x), _MAX_POINT_COUNT), replace=False)
    # Jitter keeps the pixel grid itself from looking like perfectly level lines.
    jitter = generator.uniform(-0.5, 0.5, (2, len(indices)))
    return x[indices] + jitter[0], y[indices] + jitter[1]


def _measure_sharpness(positions: Vector, bin_size: float) -> float:
    counts = np.bincount(((positions - positions.min()) / bin_size).astype(np.intp))
    padded = np.pad(counts, 3).astype(np.float64)
    smoothed = padded[:-1] + padded[1:]
    return float(np.square(smoothed[2:] - smoothed[:-2]).sum())


def _rotate_points(x: Vector, y: Vector, angle: float) -> tuple[Vector, Vector]:
    return x * np.cos(angle) + y * np.sin(angle), y * np.cos(angle) - x * np.sin(angle)


def _find_text_angle(characters: NDArray[np.bool_]) -> float:
    """Return the direction of the text lines in radians, modulo a half turn."""
    x, y = _sample_points(characters)
    angles = np.radians(np.arange(-45, 135, 1.0))
    # Tiles are short enough for perspective not to blur their lines.
    tiles = (x // 500) * 100 + y // 500
    tile_offsets = np.unique(tiles, return_inverse=True)[1] * 1000.0
    scores = [
        _measure_sharpness(_rotate_points(x, y, angle)[1] % 1000 + tile_offsets, 5)
        for angle in angles
    ]
    return float(angles[np.argmax(scores)])


def _get_line_terms(x: Vector, y: Vector) -> Vector:
    """Skew and perspective, then three terms for curl and folds."""
    x, y = x / _UNIT, y / _UNIT
    return np.stack([x, x * y, x * x, x * x * y, x * y * y], axis=-1)


def _get_column_terms(x: Vector, y: Vector) -> Vector:
    """Shear and perspective."""
    return np.stack([y / _UNIT, x * y / _UNIT**2], axis=-1)


def _fit_offsets(positions: Vector, terms: Vector) -> Vector:
    """Return the weights for which `positions + terms @ weights` has the sharpest profile."""

    def score_weights(weights: Vector, bin_size: float) -> float:
        # Among equally sharp profiles, the smaller correction wins.
        penalty = 1 + np.abs(weights[:2]).sum() / 3000 + np.abs(weights[2:]).sum() / 600
        return _measure_sharpness(positions + terms @ weights, bin_size) / float(penalty)

    if not positions.size:
        return np.zeros(terms.shape[1])
    basis = np.eye(terms.shape[1])
    grid = product(range(-96, 97, 8), range(-210, 211, 21))
    candidates = [basis[0] * skew + basis[1] * perspective for skew, perspective in grid]
    best: Vector = max(candidates, key=lambda weights: score_weights(weights, 5))
    for step, bin_size in ((16, 4), (8, 3), (4, 2), (2, 2)):
        for direction in [*basis, *basis]:
            candidates = [best + direction * step * count for count in (0, -1, 1, -2, 2)]
            best = max(candidates, key=lambda weights: score_weights(weights, bin_size))
    return best


def _find_column_edges(ink: Pixels) -> NDArray[np.bool_]:
    """Mark where runs of ink start and end on a level page: vertical rules and text margins."""
    runs = cv2.morphologyEx(
        (ink > INK_THRESHOLD // 2).astype(np.uint8), cv2.MORPH_CLOSE, np.ones((1, 21), np.uint8)
    )
    return np.asarray(runs != np.roll(runs, 1, axis=1))


def _remap_image(ink: Pixels, source_x: Vector, source_y: Vector) -> Pixels:
    """Sample `ink` at source coordinates given on a grid of `_GRID_STEP` pixels."""
    size = (source_x.shape[1] * _GRID_STEP, source_x.shape[0] * _GRID_STEP)
    map_x, map_y = (cv2.resize(grid.astype(np.float32), size) for grid in (source_x, source_y))
    return np.asarray(cv2.remap(ink, map_x, map_y, cv2.INTER_CUBIC), np.uint8)


def _create_grid(x: Vector, y: Vector) -> tuple[Vector, Vector]:
    grid_x, grid_y = np.meshgrid(
        np.arange(x.min() - _MARGIN, x.max() + _MARGIN + _GRID_STEP, _GRID_STEP),
        np.arange(y.min() - _MARGIN, y.max() + _MARGIN + _GRID_STEP, _GRID_STEP),
    )
    return grid_x, grid_y


def _invert_offsets(target: Vector, get_offsets: Callable[[Vector], Vector]) -> Vector:
    """Solve `source + get_offsets(source) == target` by fixed-point iteration."""
    source = target
    for _ in range(4):
        source = target - get_offsets(source)
    return source


def _is_in_range(positions: Vector, text_positions: Vector) -> NDArray[np.bool_]:
    """Select the `positions` near the text, so that the grain of a desk has no say."""
    low, high = np.percentile(text_positions, [1, 99])
    return np.asarray((positions > low - 40) & (positions < high + 40))


def rectify_page(ink: Pixels) -> Pixels | None:
    """Return the rectified page, which may be upside down, or None if it has no print."""
    labels, stats = find_components(ink > INK_THRESHOLD)
    longest_side, shortest_side = stats[:, 2:4].max(axis=1), stats[:, 2:4].min(axis=1)
    is_character = (shortest_side >= 5) & (longest_side >= 8) & (longest_side <= 120)
    is_character[0] = False
    characters = is_character[labels]
    if np.count_nonzero(characters) < _MIN_POINT_COUNT:
        return None

    angle = _find_text_angle(characters)
    x, y = _sample_points(ink > INK_THRESHOLD)
    text_x, text_y = _sample_points(characters)
    center_x, center_y = float(np.median(text_x)), float(np.median(text_y))
    x, y = _rotate_points(x - center_x, y - center_y, angle)
    text_x, text_y = _rotate_points(text_x - center_x, text_y - center_y, angle)
    is_in_text = _is_in_range(x, text_x) & _is_in_range(y, text_y)
    line_weights = _fit_offsets(y[is_in_text], _get_line_terms(x, y)[is_in_text])
    y = y + _get_line_terms(x, y) @ line_weights

    def warp_page(grid_x: Vector, grid_y: Vector) -> Pixels:
        source_y = _invert_offsets(grid_y, lambda y: _get_line_terms(grid_x, y) @ line_weights)
        source_x, source_y = _rotate_points(grid_x, source_y, -angle)
        return _remap_image(ink, source_x + center_x, source_y + center_y)

    edge_x, edge_y = _sample_points(_find_column_edges(warp_page(*_create_grid(x, y))))
    edge_x, edge_y = edge_x + x.min() - _MARGIN, edge_y + y.min() - _MARGIN
    is_in_text = _is_in_range(edge_x, text_x) & _is_in_range(edge_y, text_y)
    column_weights = _fit_offsets(edge_x[is_in_text], _get_column_terms(edge_x, edge_y)[is_in_text])
    grid_x, grid_y = _create_grid(x + _get_column_terms(x, y) @ column_weights, y)
    source_x = _invert_offsets(grid_x, lambda x: _get_column_terms(x, grid_y) @ column_weights)
    return warp_page(source_x, grid_y)


def align_columns(page: Page) -> Page:
    """Remove the shear that is left on a page without vertical rules, using the text's margins."""
    phrases = [phrase for phrase in page.phrases if len(phrase.text) > 1]
    if len(phrases) < _MIN_ALIGNMENT_PHRASE_COUNT:
        return page
    center_x = float(np.median([phrase.center_x for phrase in phrases]))
    center_y = float(np.median([phrase.center_y for phrase in phrases]))
    x = np.array([(phrase.left, phrase.right) for phrase in phrases], np.float64).ravel() - center_x
    y = np.repeat([phrase.center_y for phrase in phrases], 2) - center_y
    weights = _fit_offsets(x, _get_column_terms(x, y))

    def shift_phrase(phrase: Phrase) -> Phrase:
        edges = np.array([(word.left, word.right) for word in phrase.words], np.float64)
        y = np.full_like(edges, phrase.center_y - center_y)
        shifted = (edges + _get_column_terms(edges - center_x, y) @ weights).tolist()
        words = (Word(word.text, *pair) for word, pair in zip(phrase.words, shifted, strict=True))
        return replace(phrase, words=tuple(words))

    return Page(tuple(map(shift_phrase, page.phrases)), page.horizontal_rules)
