"""Separates print from paper, shadows and ruling lines.

An ink image is 8-bit, with 0 for paper and 255 for black print. Sizes assume `PAGE_LONG_SIDE`.
"""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray
from PIL import Image

from candela.boq.page import Rule

Pixels = NDArray[np.uint8]

PAGE_LONG_SIDE = 2200
INK_THRESHOLD = 80
_MASK_STEP = 4
_MAX_STROKE_WIDTH = 21
_RULE_THRESHOLD = 22
_MAX_RULE_THICKNESS = 9


@dataclass(frozen=True)
class Box:
    left: int
    top: int
    right: int
    bottom: int

    @property
    def width(self) -> int:
        return self.right - self.left

    @property
    def height(self) -> int:
        return self.bottom - self.top


def find_components(mask: NDArray[np.bool_]) -> tuple[NDArray[np.int32], NDArray[np.int32]]:
    """Return the label image and one `(left, top, width, height, area)` row per label."""
    _, labels, stats, _ = cv2.connectedComponentsWithStats(mask.astype(np.uint8))
    return np.asarray(labels, np.int32), np.asarray(stats, np.int32)


def _resize_image(image: Pixels, shape: tuple[int, ...], interpolation: int) -> Pixels:
    return np.asarray(cv2.resize(image, shape[::-1], interpolation=interpolation), np.uint8)


def _apply_morphology(image: Pixels, operation: int, size: int) -> Pixels:
    return np.asarray(cv2.morphologyEx(image, operation, np.ones((size, size), np.uint8)), np.uint8)


def _select_border_regions(mask: NDArray[np.bool_]) -> NDArray[np.bool_]:
    labels, _ = find_components(mask)
    return mask & np.isin(labels, np.concatenate([labels[[0, -1]], labels[:, [0, -1]]], axis=None))


def _enlarge_mask(mask: NDArray[np.bool_], shape: tuple[int, ...]) -> NDArray[np.bool_]:
    return _resize_image(mask.astype(np.uint8) * 255, shape, cv2.INTER_LINEAR) > 0


def _find_desk(ink: Pixels, paper: Pixels) -> NDArray[np.bool_]:
    """Mark the textured surface around the page: what is darker and outside its blank areas."""
    sample = np.asarray(cv2.blur(ink, (3, 3))[::_MASK_STEP, ::_MASK_STEP], np.uint8)
    brightness = np.ascontiguousarray(paper[::_MASK_STEP, ::_MASK_STEP])
    marks = _apply_morphology(sample, cv2.MORPH_DILATE, 7)
    is_even = _apply_morphology(brightness, cv2.MORPH_GRADIENT, 7) < 0.12 * brightness
    labels, stats = find_components(is_even & (marks <= np.percentile(marks, 10) + 14))
    is_large = stats[:, 4] > 0.008 * labels.size
    is_large[0] = False
    is_blank = is_large[labels]
    if not is_blank.any():
        return np.zeros(ink.shape, np.bool_)
    page = np.zeros(labels.shape, np.uint8)
    cv2.fillConvexPoly(page, cv2.convexHull(cv2.findNonZero(is_blank.astype(np.uint8))), (1,))
    paper_level = np.median(brightness[is_blank])
    labels, stats = find_components(page == 0)
    # In a tightly framed photo the table itself lies outside the blank areas.
    desk_labels = [
        label
        for label in range(1, len(stats))
        if np.median(brightness[labels == label]) < 0.85 * paper_level
    ]
    return _enlarge_mask(np.isin(labels, desk_labels), ink.shape)


def _find_dark_bands(gray: Pixels) -> NDArray[np.bool_]:
    """Mark table rows that are printed light on dark, as spreadsheet headers often are."""
    sample = np.ascontiguousarray(gray[::_MASK_STEP, ::_MASK_STEP])
    is_dark = sample < 0.55 * _apply_morphology(sample, cv2.MORPH_CLOSE, 41)
    despeckled = np.asarray(cv2.medianBlur(is_dark.astype(np.uint8), 3), np.uint8)
    solid = _apply_morphology(despeckled, cv2.MORPH_OPEN, 5)
    bands = _apply_morphology(solid, cv2.MORPH_CLOSE, 61) > 0
    bands &= _apply_morphology(is_dark.astype(np.uint8), cv2.MORPH_CLOSE, 7) > 0
    return _enlarge_mask(bands & ~_select_border_regions(bands), gray.shape)


def extract_ink(photo: Image.Image) -> Pixels:
    """Divide the photo by its local paper brightness, which removes shadows and shaded cells."""
    scale = PAGE_LONG_SIDE / max(photo.size)
    shape = (max(1, round(photo.height * scale)), max(1, round(photo.width * scale)))
    interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
    gray = _resize_image(np.asarray(photo.convert("L")), shape, interpolation)
    smoothed = np.asarray(cv2.blur(gray, (3, 3)), np.uint8)
    paper = _apply_morphology(smoothed, cv2.MORPH_CLOSE, _MAX_STROKE_WIDTH)
    contrast = cv2.subtract(paper, gray)
    in_dark_band = _find_dark_bands(smoothed)
    if in_dark_band.any():
        band_level = _apply_morphology(smoothed, cv2.MORPH_OPEN, _MAX_STROKE_WIDTH)
        contrast[in_dark_band] = cv2.subtract(gray, band_level)[in_dark_band]
    # The floor keeps the grain of a dark desk from being amplified into ink.
    floor = max(1, int(np.percentile(paper[::8, ::8], 90) * 0.5))
    ink = np.asarray(cv2.divide(contrast, np.maximum(paper, floor), scale=255), np.uint8)
    ink[_find_desk(ink, paper)] = 0
    # Faded and blurred print is stretched to the contrast of sharp print.
    sample = ink[::2, ::2]
    marks = sample[sample > 40]
    gain = min(2.5, 220 / float(np.percentile(marks, 95))) if marks.size else 1.0
    return np.asarray(cv2.convertScaleAbs(ink, alpha=gain), np.uint8)


def _erase_horizontal_rules(ink: Pixels, min_length: int) -> tuple[Pixels, list[Rule]]:
    # Thickening first lets a slightly bent rule survive the opening.
    thickened = cv2.dilate(cv2.blur(ink, (5, 1)), np.ones((3, 1), np.uint8))
    runs = cv2.morphologyEx(thickened, cv2.MORPH_OPEN, np.ones((1, 51), np.uint8))
    ridges = cv2.morphologyEx(runs, cv2.MORPH_TOPHAT, np.ones((_MAX_RULE_THICKNESS, 1), np.uint8))
    labels, stats = find_components(ridges > _RULE_THRESHOLD)
    erased = ink.copy()
    rules = []
    for label in np.flatnonzero(stats[1:, 2] >= min_length) + 1:
        left, top, width, height, _ = stats[label].tolist()
        window = np.s_[top : top + height, left : left + width]
        mask = labels[window] == label
        # Blurred words form runs too, but their ink varies along the run.
        if np.median(runs[window][mask] / np.maximum(thickened[window][mask], 1)) < 0.62:
            continue
        is_rule_only = mask & (ink[window] < runs[window].astype(np.int16) * 1.3 + 40)
        erased[window][is_rule_only] = 0
        rules.append(Rule(top + float(np.nonzero(mask)[0].mean()), left, left + width))
    return erased, rules


def erase_rules(ink: Pixels) -> tuple[Pixels, list[Rule], list[Rule]]:
    """Return `ink` without its ruling lines, then the horizontal and the vertical ones."""
    without_horizontal, horizontal_rules = _erase_horizontal_rules(ink, min_length=220)
    without_vertical, vertical_rules = _erase_horizontal_rules(
        np.ascontiguousarray(ink.T), min_length=60
    )
    return np.minimum(without_horizontal, without_vertical.T), horizontal_rules, vertical_rules
