"""Turns the photo of a page into positioned phrases and ruling lines."""

import re
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from statistics import median

import cv2
import numpy as np
from PIL import Image

from candela.boq.ocr.boxes import find_phrase_boxes
from candela.boq.ocr.ink import Box, Pixels, erase_rules, extract_ink
from candela.boq.ocr.networks import THREAD_COUNT, Reading, is_upside_down, recognize_line
from candela.boq.ocr.rectify import align_columns, rectify_page
from candela.boq.page import Page, Phrase, Rule, Word

# Bounds the time spent on a photo of something other than a table.
_MAX_PHRASE_COUNT = 1200
_ORIENTATION_SAMPLE_SIZE = 12
_STRETCH = 1.1
# The (margin, stretch) pairs with which a short cell is read again.
_REREADING_VARIANTS = ((0.3, 1.5), (0.45, 1.0))
_DISPUTED_CONFIDENCE = 0.4
_MAX_SHORT_CELL_LENGTH = 9


def _crop_line(ink: Pixels, box: Box, margin: int) -> Pixels:
    """Crop `box` with blank margins, so that no part of a neighbouring line is included."""
    border = min(2, box.top, box.left)
    crop = ink[box.top - border : box.bottom + border, box.left - border : box.right + border]
    return np.pad(crop, max(0, margin - border))


def _sharpen_image(ink: Pixels) -> Pixels:
    blurred = cv2.GaussianBlur(ink, (0, 0), 1.6)
    return np.asarray(cv2.addWeighted(ink, 2.0, blurred, -1.1, 0), np.uint8)


def _read_box(ink: Pixels, box: Box, margin: int, stretch: float) -> Reading:
    reading = recognize_line(_crop_line(ink, box, margin), stretch)
    offset = box.left - margin
    last_index = len(reading.words) - 1
    words = tuple(
        Word(
            word.text,
            box.left if index == 0 else offset + word.left,
            box.right if index == last_index else offset + word.right,
        )
        for index, word in enumerate(reading.words)
    )
    return replace(reading, words=words)


def _get_vote(reading: Reading) -> str:
    return re.sub(r"[^0-9A-Za-z]", "", reading.text).lower()


def _read_phrase(ink: Pixels, box: Box, text_height: float) -> Phrase | None:
    """Read `box`. A short cell may be a quantity, so it is read until two readings agree."""
    margin = max(3, round((text_height * 1.3 - box.height) / 2))
    reading = _read_box(ink, box, margin, _STRETCH)
    is_short = len(reading.text) <= _MAX_SHORT_CELL_LENGTH and box.width < 6 * text_height
    is_word = re.fullmatch(r"[A-Za-z]{3,}\.?", reading.text) and reading.confidence > 0.6
    if is_short and not is_word and reading.confidence < 0.99:
        readings = [reading]
        for margin_ratio, stretch in _REREADING_VARIANTS:
            readings.append(_read_box(ink, box, round(box.height * margin_ratio), stretch))
            if _get_vote(readings[-1]) == _get_vote(reading) != "":
                break
        votes = Counter(_get_vote(other) for other in readings if _get_vote(other))
        reading = max(readings, key=lambda other: (votes[_get_vote(other)], other.confidence))
        if len(votes) > 1 and votes[_get_vote(reading)] == 1:
            reading = replace(reading, confidence=min(reading.confidence, _DISPUTED_CONFIDENCE))
    if not _get_vote(reading):
        return None
    return Phrase(reading.words, box.top, box.bottom, reading.confidence)


def _turn_rules(rules: list[Rule], across: int, along: int) -> list[Rule]:
    return [Rule(across - rule.position, along - rule.end, along - rule.start) for rule in rules]


def _remove_stray_phrases(phrases: tuple[Phrase, ...], text_height: float) -> tuple[Phrase, ...]:
    """Drop uncertain readings away from the certain ones: desk texture, staples and page edges."""
    certain = [phrase for phrase in phrases if phrase.confidence > 0.9 and len(phrase.text) > 1]
    if not certain:
        return phrases
    margin = 2 * text_height
    left, right = min(p.left for p in certain) - margin, max(p.right for p in certain) + margin
    top, bottom = min(p.top for p in certain) - margin, max(p.bottom for p in certain) + margin
    return tuple(
        phrase
        for phrase in phrases
        if phrase.confidence > 0.75
        or len(phrase.text) > 20
        or (left < phrase.center_x < right and top < phrase.center_y < bottom)
    )


def _is_between_phrases(rule: Rule, phrases: tuple[Phrase, ...]) -> bool:
    beside = [phrase.center_x for phrase in phrases if rule.start < phrase.center_y < rule.end]
    return bool(beside) and min(beside) < rule.position < max(beside)


def read_page(photo: Image.Image) -> Page:
    """Read a photo taken at any rotation. A photo without print gives a page without phrases."""
    rectified = rectify_page(extract_ink(photo))
    if rectified is None:
        return Page(())
    ink, horizontal_rules, vertical_rules = erase_rules(rectified)
    boxes = find_phrase_boxes(ink, vertical_rules)
    if not boxes or len(boxes) > _MAX_PHRASE_COUNT:
        return Page(())

    widest_boxes = sorted(boxes, key=lambda box: -box.width)[:_ORIENTATION_SAMPLE_SIZE]
    if is_upside_down([_crop_line(ink, box, 4) for box in widest_boxes]):
        height, width = ink.shape
        ink = np.ascontiguousarray(ink[::-1, ::-1])
        boxes = [
            Box(width - box.right, height - box.bottom, width - box.left, height - box.top)
            for box in boxes
        ]
        horizontal_rules = _turn_rules(horizontal_rules, height, width)
        vertical_rules = _turn_rules(vertical_rules, width, height)

    ink = _sharpen_image(ink)
    text_height = median(box.height for box in boxes)
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        readings = executor.map(lambda box: _read_phrase(ink, box, text_height), boxes)
    phrases = _remove_stray_phrases(tuple(filter(None, readings)), text_height)
    page = Page(phrases, tuple(horizontal_rules), tuple(vertical_rules))
    has_column_rules = any(_is_between_phrases(rule, phrases) for rule in vertical_rules)
    return page if has_column_rules else align_columns(page)
