"""Finds one box for each phrase on a rectified page."""

from itertools import pairwise
from statistics import median

import cv2
import numpy as np

from candela.boq.ocr.ink import INK_THRESHOLD, Box, Pixels, find_components
from candela.boq.ocr.networks import detect_text
from candela.boq.page import Rule

_DETECTOR_CHARACTER_HEIGHT = 9
_MAX_DETECTOR_PIXEL_COUNT = 1_800_000


def _choose_detector_scale(ink: Pixels) -> float:
    _, stats = find_components(ink > INK_THRESHOLD)
    heights = stats[(stats[:, 3] >= 8) & (stats[:, 3] <= 80) & (stats[:, 4] >= 30), 3]
    character_height = float(np.median(heights)) if heights.size else _DETECTOR_CHARACTER_HEIGHT
    max_scale = float(np.sqrt(_MAX_DETECTOR_PIXEL_COUNT / ink.size))
    return min(_DETECTOR_CHARACTER_HEIGHT / character_height, max_scale)


def _detect_line_boxes(ink: Pixels) -> list[Box]:
    """Grow each detected line core over the characters that it touches."""
    core_labels, cores = find_components(detect_text(ink, _choose_detector_scale(ink)))
    _, marks = find_components(ink > INK_THRESHOLD)
    marks = marks[1:][marks[1:, 4] >= 5]
    left, top = marks[:, 0], marks[:, 1]
    right, bottom = left + marks[:, 2], top + marks[:, 3]
    center_y = (top + bottom) / 2

    boxes = []
    for label, (x, y, width, height, area) in enumerate(cores.tolist()):
        thickness = area / width
        if label == 0 or thickness < 3:
            continue
        reach = max(thickness, 8)
        is_member = (
            (right > x - reach * 0.7)
            & (left < x + width + reach * 0.7)
            & (center_y > y - 2)
            & (center_y < y + height + 2)
            & (marks[:, 3] < height + reach * 2.2)
        )
        if is_member.any():
            rows = np.nonzero(core_labels[y : y + height, x : x + width] == label)[0]
            middle = y + rows.mean()
            # Marks that touch a neighbouring line are too tall to be members, so the core itself
            # sets the least extent.
            boxes.append(
                Box(
                    min(x, int(left[is_member].min())),
                    min(int(middle - thickness / 2), int(top[is_member].min())),
                    max(x + width, int(right[is_member].max())),
                    max(int(middle + thickness / 2), int(bottom[is_member].max())),
                )
            )
    return boxes


def _merge_overlapping_boxes(boxes: list[Box]) -> list[Box]:
    merged: list[Box] = []
    for box in sorted(boxes, key=lambda box: box.left):
        for index, other in enumerate(merged):
            shared_height = min(box.bottom, other.bottom) - max(box.top, other.top)
            if box.left < other.right + 4 and shared_height > 0.6 * min(box.height, other.height):
                top, bottom = min(box.top, other.top), max(box.bottom, other.bottom)
                merged[index] = Box(other.left, top, max(box.right, other.right), bottom)
                break
        else:
            merged.append(box)
    return merged


def _find_missed_boxes(ink: Pixels, boxes: list[Box], text_height: float) -> list[Box]:
    """Find short text that the detector overlooked, typically a lone digit in a cell."""
    remainder = (ink > INK_THRESHOLD).astype(np.uint8)
    for box in boxes:
        remainder[max(0, box.top - 3) : box.bottom + 3, max(0, box.left - 3) : box.right + 3] = 0
    joined = cv2.morphologyEx(remainder, cv2.MORPH_CLOSE, np.ones((1, 11), np.uint8))
    left_limit = min(box.left for box in boxes) - 4 * text_height
    right_limit = max(box.right for box in boxes) + 12 * text_height
    missed = []
    for x, y, width, height, area in find_components(joined > 0)[1][1:].tolist():
        is_text_sized = 0.5 * text_height < height < 1.3 * text_height and area > 1.5 * height
        if not (is_text_sized and left_limit < x < right_limit):
            continue
        margin = round(text_height / 3)
        surroundings = np.s_[
            max(0, y - margin) : y + height + margin, max(0, x - margin) : x + width + margin
        ]
        mark = ink[y : y + height, x : x + width]
        is_isolated = remainder[surroundings].sum() < 1.15 * (mark > INK_THRESHOLD).sum()
        if is_isolated and mark.max() > 1.4 * INK_THRESHOLD:
            missed.append(Box(x, y, x + width, y + height))
    return missed


def _split_box(ink: Pixels, box: Box, vertical_rules: list[Rule], text_height: float) -> list[Box]:
    """Split `box` at wide gaps and at vertical rules, and shrink each part to its ink."""
    mask = ink[box.top : box.bottom, box.left : box.right] > INK_THRESHOLD * 0.7
    columns = np.flatnonzero(mask.any(axis=0))
    if not columns.size:
        return []
    rule_positions = sorted(
        rule.position - box.left
        for rule in vertical_rules
        if rule.start < box.top + 4 and rule.end > box.bottom - 4
    )
    cell_indices = np.searchsorted(rule_positions, columns)
    is_cut = (np.diff(columns) > 0.9 * text_height) | (np.diff(cell_indices) > 0)
    parts = []
    for start, end in pairwise([0, *(np.flatnonzero(is_cut) + 1).tolist(), len(columns)]):
        left, right = int(columns[start]), int(columns[end - 1]) + 1
        rows = np.flatnonzero(mask[:, left:right].any(axis=1))
        top, bottom = int(rows[0]), int(rows[-1]) + 1
        if bottom - top > 0.4 * text_height and right - left > 2:
            parts.append(Box(box.left + left, box.top + top, box.left + right, box.top + bottom))
    return parts


def find_phrase_boxes(ink: Pixels, vertical_rules: list[Rule]) -> list[Box]:
    boxes = _merge_overlapping_boxes(_detect_line_boxes(ink))
    if not boxes:
        return []
    text_height = median(box.height for box in boxes)
    boxes = _merge_overlapping_boxes(boxes + _find_missed_boxes(ink, boxes, text_height))
    return [part for box in boxes for part in _split_box(ink, box, vertical_rules, text_height)]
