"""Separates the product in a catalog photo from its backdrop."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from candela.search.scan.arrays import Floats, Pixels, scale_image

PACKSHOT_SIDE = 448
"""The long side at which catalog photos are segmented."""
VIEW_SIDE = 224
"""The side of every image that indexing passes to the model."""
MARGIN = 0.15
MAX_BACKDROP_NOISE = 12
MIN_PRODUCT_AREA = 0.003
_KERNEL = np.ones((5, 5), np.uint8)


@dataclass(frozen=True)
class Packshot:
    image: Pixels
    alpha: Floats
    box: tuple[int, int, int, int]
    """Left, top, right and bottom of the product, in pixels."""
    is_segmented: bool


@dataclass(frozen=True)
class View:
    """A VIEW_SIDE square image of a product."""

    image: Pixels
    box: Floats
    """Left, top, right and bottom of the product, as fractions of the side."""


def _fit_backdrop(smoothed: Pixels) -> tuple[Floats, float]:
    """Return a quadratic surface fitted to the border's inliers, and the residual noise."""
    height, width = smoothed.shape[:2]
    x, y = np.meshgrid(*(np.linspace(-1, 1, side, dtype=np.float32) for side in (width, height)))
    basis = np.stack([np.ones_like(x), x, y, x * x, y * y, x * y], axis=-1)
    is_border = np.maximum(abs(x), abs(y)) > 0.92
    design, colors = basis[is_border][::5], smoothed[is_border][::5]
    ridge = np.diag([0, 1, 1, 1, 1, 1]) * len(design) * 1e-3
    is_inlier = np.ones(len(design), np.bool_)
    for _ in range(3):
        rows = design[is_inlier]
        coefficients = np.linalg.solve(rows.T @ rows + ridge, rows.T @ colors[is_inlier])
        residuals = abs(design @ coefficients - colors).max(axis=1)
        noise = float(np.percentile(residuals, 75))
        is_inlier = residuals <= max(2, noise)
    return basis @ coefficients.astype(np.float32), noise


def _find_foreground(smoothed: Pixels, backdrop: Floats, noise: float) -> NDArray[np.uint8]:
    """Return a mask of the edges and of the enclosed regions that differ from `backdrop`."""
    difference = abs(smoothed - backdrop).max(axis=2)
    gradient = np.hypot(cv2.Sobel(smoothed, -1, 1, 0), cv2.Sobel(smoothed, -1, 0, 1)).max(2) / 8
    is_edge = (gradient > 1 + noise / 3) | (difference > 35 + 2 * noise)
    edges = cv2.morphologyEx(is_edge.astype(np.uint8), cv2.MORPH_CLOSE, _KERNEL)
    region_count, regions = cv2.connectedComponents(1 - edges, connectivity=4)
    labels = regions.astype(np.intp)
    totals = np.bincount(labels.ravel(), difference.ravel(), region_count)
    areas = np.bincount(labels.ravel(), minlength=region_count)
    is_foreground = totals > (3 + noise) * areas
    is_foreground[np.concatenate([labels[0], labels[-1], labels[:, 0], labels[:, -1]])] = False
    is_foreground[0] = True  # Label 0 is the edges themselves.
    return is_foreground[labels].astype(np.uint8)


def _keep_large_parts(mask: NDArray[np.uint8]) -> NDArray[np.uint8]:
    """Return `mask` without its small components, such as captions and logos."""
    labels = cv2.connectedComponents(mask)[1].astype(np.intp)
    areas = np.bincount(labels.ravel())
    areas[0] = 0
    is_kept: NDArray[np.bool_] = areas > 0.15 * areas.max()
    return is_kept[labels].astype(np.uint8)


def segment_packshot(image: Pixels) -> Packshot:
    """Return the product in `image`, or the whole image if it has no smooth backdrop."""
    height, width = image.shape[:2]
    whole = Packshot(image, np.ones((height, width), np.float32), (0, 0, width, height), False)
    smoothed = cv2.GaussianBlur(image.astype(np.float32), (0, 0), 1.0)
    backdrop, noise = _fit_backdrop(smoothed)
    if noise > MAX_BACKDROP_NOISE:
        return whole
    mask = _keep_large_parts(_find_foreground(smoothed, backdrop, noise))
    if mask.mean() < MIN_PRODUCT_AREA:
        return whole
    interior = cv2.GaussianBlur(cv2.erode(mask, _KERNEL).astype(np.float32), (0, 0), 0.7)
    contrast = np.clip((abs(image - backdrop).max(axis=2) - 8) / 50, 0, 1)
    alpha = np.maximum(interior, mask * contrast).astype(np.float32)
    # Percentiles rather than extremes, so that a long cord does not stretch the box.
    (left, right), (top, bottom) = (
        np.searchsorted(np.cumsum(mask.sum(axis)) / mask.sum(), (0.01, 0.99)).tolist()
        for axis in (0, 1)
    )
    return Packshot(image, alpha, (left, top, right + 1, bottom + 1), True)


def center_packshot(packshot: Packshot) -> tuple[View, Pixels]:
    """Return the product centred with MARGIN on its longer axis, and its alpha in that view."""
    left, top, right, bottom = packshot.box
    extent = np.array([right - left, bottom - top])
    scale = VIEW_SIDE / ((1 + 2 * MARGIN) * extent.max())
    offset = np.round((VIEW_SIDE - np.array([left + right, top + bottom]) * scale) / 2)
    matrix = np.column_stack([np.eye(2), offset])
    size = (VIEW_SIDE, VIEW_SIDE)
    image = cv2.warpAffine(
        scale_image(packshot.image, scale), matrix, size, borderMode=cv2.BORDER_REPLICATE
    )
    alpha = cv2.warpAffine(scale_image(packshot.alpha, scale), matrix, size)
    half_extent = extent * scale / VIEW_SIDE / 2
    box = np.concatenate([0.5 - half_extent, 0.5 + half_extent]).astype(np.float32)
    return View(image, box), alpha
