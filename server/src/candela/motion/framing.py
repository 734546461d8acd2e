"""Cropping and scaling of two photos to the same view, at the video's size."""

import cv2
import numpy as np

from candela.motion.alignment import (
    Homography,
    create_scaling,
    create_translation,
    estimate_homography,
    get_scale,
    match_centers,
)
from candela.motion.blend import RgbImage

MAX_LONG_SIDE = 1920
MAX_SHORT_SIDE = 1080
MIN_SIDE = 16
# Below this share of the smaller photo, the common view no longer shows the subject.
MIN_OVERLAP_FRACTION = 0.3
# Movement under this many pixels is measurement noise: photos from a tripod stay uncropped.
MIN_MOVEMENT = 3.0

Rectangle = tuple[float, float, float, float]
"""Left, top, right and bottom, in the lights-on photo's pixels."""


def frame_pair(off: RgbImage, on: RgbImage) -> tuple[RgbImage, RgbImage]:
    """Return the view that both photos cover, aligned and with equal, even sides."""
    off_to_on = _choose_homography(off, on)
    left, top, right, bottom = _find_overlap(off, on, off_to_on)

    # The sharper photo sets the resolution.
    scale = min(
        max(1, 1 / get_scale(off_to_on)),
        MAX_LONG_SIDE / max(right - left, bottom - top),
        MAX_SHORT_SIDE / min(right - left, bottom - top),
    )
    width, height = _round_side((right - left) * scale), _round_side((bottom - top) * scale)
    on_to_output = create_scaling(scale, scale) @ create_translation(-left, -top)
    return (
        _warp_image(off, on_to_output @ off_to_on, width, height),
        _warp_image(on, on_to_output, width, height),
    )


def _choose_homography(off: RgbImage, on: RgbImage) -> Homography:
    """Return the measured map from `off` to `on`, or the one that only matches their centers."""
    (off_height, off_width), (on_height, on_width) = off.shape[:2], on.shape[:2]
    centered = match_centers(off, on)
    measured = estimate_homography(off, on)
    if measured is None:
        return centered
    movement = np.abs(_map_corners(off, measured) - _map_corners(off, centered)).max()
    left, top, right, bottom = _find_overlap(off, on, measured)
    overlap_area = max(right - left, 0) * max(bottom - top, 0)
    smaller_area = min(on_width * on_height, off_width * off_height * get_scale(measured) ** 2)
    if movement < MIN_MOVEMENT or overlap_area < MIN_OVERLAP_FRACTION * smaller_area:
        return centered
    return measured


def _find_overlap(off: RgbImage, on: RgbImage, off_to_on: Homography) -> Rectangle:
    # The middle two coordinates of a slightly rotated quadrilateral bound a rectangle inside it.
    x_values, y_values = np.sort(_map_corners(off, off_to_on), axis=0).T
    height, width = on.shape[:2]
    return (
        max(x_values[1], 0),
        max(y_values[1], 0),
        min(x_values[2], width),
        min(y_values[2], height),
    )


def _map_corners(image: RgbImage, homography: Homography) -> np.ndarray:
    """Return the outer corners of `image` after `homography`, measured from the outer corner."""
    height, width = image.shape[:2]
    corners = np.array([[[0, 0], [width, 0], [width, height], [0, height]]], np.float64)
    return np.asarray(cv2.perspectiveTransform(corners - 0.5, homography)[0] + 0.5)


def _warp_image(image: RgbImage, homography: Homography, width: int, height: int) -> RgbImage:
    scale = get_scale(homography)
    if scale < 1:
        # A warp samples without averaging, so it would alias fine patterns while it shrinks.
        image_height, image_width = image.shape[:2]
        size = (max(round(image_width * scale), 1), max(round(image_height * scale), 1))
        image = np.asarray(cv2.resize(image, size, interpolation=cv2.INTER_AREA))
        homography = homography @ create_scaling(image_width / size[0], image_height / size[1])
    return np.asarray(
        cv2.warpPerspective(
            image,
            homography,
            (width, height),
            flags=cv2.INTER_CUBIC,
            borderMode=cv2.BORDER_REPLICATE,
        )
    )


def _round_side(length: float) -> int:
    """Round `length` down to an even number, as 4:2:0 chroma requires."""
    return max(round(length) // 2 * 2, MIN_SIDE)
