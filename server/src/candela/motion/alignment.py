"""Estimation of the camera movement between two hand-held photos of one scene.

A search over thumbnails gives the rough position, zoom and orientation. Maximizing the correlation
of the two images then adds tilt and perspective, from coarse to fine. Feature matching is not used
because a lamp reverses the contrast of too many features.
"""

import cv2
import numpy as np
from numpy.typing import NDArray

from candela.motion.blend import RgbImage

Homography = NDArray[np.float64]
GrayImage = NDArray[np.floating]

SEARCH_SIDE = 140
SEARCH_ZOOMS = np.geomspace(1 / 2, 2, 23)
# The share of each side of the source that may lie outside the target.
SEARCH_MARGIN = 0.3
# A blank image scores zero at every placement.
MIN_SEARCH_SCORE = 0.5

REFINEMENT_SIDES = (140, 320, 1000)
REFINEMENT_CRITERIA = (cv2.TERM_CRITERIA_COUNT | cv2.TERM_CRITERIA_EPS, 25, 1e-4)
MIN_CORRELATION = 0.2


def estimate_homography(source: RgbImage, target: RgbImage) -> Homography | None:
    """Return the map from `source` pixels to `target` pixels, or None if the scenes differ."""
    source_gray, target_gray = _convert_to_gray(source), _convert_to_gray(target)
    score, homography = _search_placement(source_gray, target_gray)
    if score < MIN_SEARCH_SCORE:
        return None
    try:
        for side in REFINEMENT_SIDES:
            correlation, homography = _refine_homography(source_gray, target_gray, homography, side)
    except cv2.error:
        # OpenCV reports images that do not correlate at all as a failure to converge.
        return None
    return homography if correlation >= MIN_CORRELATION else None


def match_centers(source: RgbImage, target: RgbImage) -> Homography:
    """Return the map from `source` to `target` for a camera that did not move."""
    (source_height, source_width), (height, width) = source.shape[:2], target.shape[:2]
    # One lens gives the same field of view along the long side in either orientation.
    scale = max(width, height) / max(source_width, source_height)
    translation = create_translation(
        (width - source_width * scale) / 2, (height - source_height * scale) / 2
    )
    return translation @ create_scaling(scale, scale)


def create_scaling(scale_x: float, scale_y: float) -> Homography:
    """Return the map of `cv2.resize`, which scales about the outer corner of the first pixel."""
    return np.array([[scale_x, 0, (scale_x - 1) / 2], [0, scale_y, (scale_y - 1) / 2], [0, 0, 1]])


def create_translation(x: float, y: float) -> Homography:
    return np.array([[1, 0, x], [0, 1, y], [0, 0, 1]], np.float64)


def get_scale(homography: Homography) -> float:
    return float(np.sqrt(abs(np.linalg.det(homography[:2, :2] / homography[2, 2]))))


def _convert_to_gray(image: RgbImage) -> GrayImage:
    return cv2.cvtColor(image, cv2.COLOR_RGB2GRAY).astype(np.float32)


def _resize_image(gray: GrayImage, side: int) -> tuple[GrayImage, Homography]:
    """Return `gray` with a longer side of `side`, and that scaling."""
    height, width = gray.shape
    scale = side / max(width, height)
    size = (max(round(width * scale), 1), max(round(height * scale), 1))
    resized = np.asarray(cv2.resize(gray, size, interpolation=cv2.INTER_AREA), np.float32)
    return resized, create_scaling(size[0] / width, size[1] / height)


def _extract_detail(gray: GrayImage, side: int) -> tuple[GrayImage, Homography]:
    """Return the local contrast, which lighting barely changes, at `side`, and that scaling."""
    resized, scaling = _resize_image(gray, side)
    # Light multiplies a surface's texture, so in the logarithm it is a smooth offset.
    log_gray = np.log(resized + 8)
    detail = log_gray - cv2.GaussianBlur(log_gray, (0, 0), 3)
    contrast = np.sqrt(cv2.GaussianBlur(detail * detail, (0, 0), 5))
    return detail / (contrast + 0.03), scaling


def _search_placement(source: GrayImage, target: GrayImage) -> tuple[float, Homography]:
    target_detail, target_scaling = _extract_detail(target, SEARCH_SIDE)
    best_score, best_homography = -np.inf, np.eye(3)
    source_thumbnail, thumbnail_scaling = _resize_image(source, 4 * SEARCH_SIDE)
    for zoom in SEARCH_ZOOMS:
        detail, homography = _extract_detail(source_thumbnail, round(SEARCH_SIDE * zoom))
        homography = homography @ thumbnail_scaling
        # A phone that points at the ceiling cannot tell which way is up, so try each quarter turn.
        for _ in range(4):
            score, translation = _find_translation(detail, target_detail)
            if score > best_score:
                best_score, best_homography = score, translation @ homography
            homography = np.array([[0, 1, 0], [-1, 0, detail.shape[1] - 1], [0, 0, 1]]) @ homography
            detail = np.rot90(detail).copy()
    return best_score, np.linalg.inv(target_scaling) @ best_homography


def _find_translation(source: GrayImage, target: GrayImage) -> tuple[float, Homography]:
    """Return the peak of the cross-correlation, and the translation of `source` that gives it."""
    overhang = np.maximum(np.subtract(source.shape, target.shape), 0)
    margin_y, margin_x = overhang + (np.array(source.shape) * SEARCH_MARGIN).astype(int)
    padded_target = np.pad(target, ((margin_y, margin_y), (margin_x, margin_x)))
    _, peak, _, (x, y) = cv2.minMaxLoc(cv2.matchTemplate(padded_target, source, cv2.TM_CCORR))
    # A chance peak grows with the root of the overlapping area.
    overlap_area = np.minimum(source.shape, target.shape).prod()
    return peak / np.sqrt(overlap_area), create_translation(x - margin_x, y - margin_y)


def _refine_homography(
    source: GrayImage, target: GrayImage, homography: Homography, side: int
) -> tuple[float, Homography]:
    # Both images need the same scale, or their details would be of different sizes.
    source_side = side * get_scale(homography) * max(source.shape) / max(target.shape)
    source_detail, source_scaling = _extract_detail(source, round(min(source_side, 2 * side)))
    target_detail, target_scaling = _extract_detail(target, side)
    scaled = target_scaling @ homography @ np.linalg.inv(source_scaling)
    correlation, refined = cv2.findTransformECC(
        source_detail,
        target_detail,
        (scaled / scaled[2, 2]).astype(np.float32),
        cv2.MOTION_HOMOGRAPHY,
        REFINEMENT_CRITERIA,
    )
    return correlation, np.linalg.inv(target_scaling) @ refined @ source_scaling
