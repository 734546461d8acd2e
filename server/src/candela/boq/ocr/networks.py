"""Runs the PP-OCRv4 detector, orientation classifier and recogniser that RapidOCR bundles.

The networks are called directly because table reading needs the recogniser's per-frame
probabilities: they give word positions, recover dropped spaces and exclude Chinese characters.
"""

import os
from dataclasses import dataclass
from functools import cache
from importlib.metadata import distribution

import cv2
import numpy as np
from numpy.typing import NDArray

from candela.boq.ocr.ink import INK_THRESHOLD, Pixels
from candela.boq.page import Word

os.environ["ORT_DISABLE_TELEMETRY"] = "1"
import onnxruntime

THREAD_COUNT = 2
_DETECTOR = "ch_PP-OCRv4_det_mobile"
_CLASSIFIER = "ch_ppocr_mobile_v2.0_cls_mobile"
_RECOGNIZER = "ch_PP-OCRv4_rec_mobile"
_LINE_HEIGHT = 48
_FRAME_WIDTH = 8
_CLASSIFIER_WIDTH = 192
# The recogniser often prefers the blank class to a space, so a space needs less than a majority.
_SPACE_PROBABILITY = 0.3
_SPACE_PROBABILITY_AT_GAP = 0.01
_GAP_RATIO = 0.16
_EXTRA_CHARACTERS = "°×Ø₹"


@dataclass(frozen=True)
class Reading:
    words: tuple[Word, ...]
    # The probability of the least certain character.
    confidence: float

    @property
    def text(self) -> str:
        return " ".join(word.text for word in self.words)


@cache
def _load_session(name: str) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    # Lines are too small to share between threads, so the reader recognises several at once.
    options.intra_op_num_threads = 1 if name == _RECOGNIZER else THREAD_COUNT
    # Input sizes differ from call to call, so there is no allocation pattern to reuse.
    options.enable_mem_pattern = False
    options.add_session_config_entry("session.intra_op.allow_spinning", "0")
    path = distribution("rapidocr").locate_file(f"rapidocr/models/{name}.onnx")
    return onnxruntime.InferenceSession(str(path), options, providers=["CPUExecutionProvider"])


def _run_network(name: str, images: list[Pixels]) -> NDArray[np.float32]:
    batch = 1 - np.stack(images).astype(np.float32) / 127.5
    session = _load_session(name)
    inputs = {session.get_inputs()[0].name: np.repeat(batch[:, np.newaxis], 3, axis=1)}
    return np.asarray(session.run(None, inputs)[0], np.float32)


@cache
def _load_alphabet() -> tuple[list[int], list[str]]:
    """Return the usable class indices and their characters: blank first and space last."""
    metadata = _load_session(_RECOGNIZER).get_modelmeta().custom_metadata_map
    characters = ["", *metadata["character"].splitlines(), " "]
    indices = [
        index
        for index, character in enumerate(characters)
        if character.isascii() or character in _EXTRA_CHARACTERS
    ]
    return indices, [characters[index] for index in indices]


def _resize_image(image: Pixels, width: int, height: int) -> Pixels:
    interpolation = cv2.INTER_AREA if height < image.shape[0] else cv2.INTER_CUBIC
    return np.asarray(cv2.resize(image, (width, height), interpolation=interpolation), np.uint8)


def detect_text(ink: Pixels, scale: float) -> NDArray[np.bool_]:
    """Return a mask, of the size of `ink`, that covers the middle of each text line."""
    height, width = ink.shape
    input_width, input_height = (max(1, round(side * scale / 32)) * 32 for side in (width, height))
    resized = _resize_image(ink, input_width, input_height)
    probabilities = _run_network(_DETECTOR, [resized])[0, 0]
    return np.asarray(cv2.resize(probabilities, (width, height)) > 0.3)


def is_upside_down(lines: list[Pixels]) -> bool:
    """Compare how upright `lines` look as they are and after a half turn."""
    crops = [
        _resize_image(line[:, : line.shape[0] * 5], _CLASSIFIER_WIDTH, _LINE_HEIGHT)
        for line in lines
    ]
    turned = [crop[::-1, ::-1] for crop in crops]
    upright = _run_network(_CLASSIFIER, crops + turned)[:, 0]
    return bool(upright[len(crops) :].sum() > upright[: len(crops)].sum())


def _find_gap_frames(line: Pixels, frame_width: float, frame_count: int) -> NDArray[np.bool_]:
    """Mark the frames at which `line` has a blank gap as wide as a space."""
    gap_width = max(2, round(line.shape[0] * _GAP_RATIO))
    is_blank = line.max(axis=0) < INK_THRESHOLD
    is_gap = np.convolve(is_blank, np.ones(gap_width), "same") == gap_width
    is_near_gap = np.convolve(is_gap, np.ones(round(2 * frame_width) + 1), "same") > 0
    centers = ((np.arange(frame_count) + 0.5) * frame_width).astype(np.intp)
    return np.asarray(is_near_gap[centers.clip(max=len(is_near_gap) - 1)])


def recognize_line(line: Pixels, stretch: float) -> Reading:
    """Read one line of text. Word positions are in pixels of `line`.

    `stretch` widens the line: the network was trained on square glyphs and drops narrow ones.
    """
    height, width = line.shape
    input_width = max(_FRAME_WIDTH, round(width * stretch * _LINE_HEIGHT / height))
    resized = _resize_image(line, input_width, _LINE_HEIGHT)
    padded = np.pad(resized, ((0, 0), (0, max(0, _LINE_HEIGHT - input_width))))
    indices, characters = _load_alphabet()
    probabilities = _run_network(_RECOGNIZER, [padded])[0][:, indices]
    classes = probabilities.argmax(axis=1)
    space_class = len(characters) - 1
    frame_width = _FRAME_WIDTH * width / input_width
    thresholds = np.where(
        _find_gap_frames(line, frame_width, len(classes)),
        _SPACE_PROBABILITY_AT_GAP,
        _SPACE_PROBABILITY,
    )
    classes[(classes == 0) & (probabilities[:, space_class] > thresholds)] = space_class

    words: list[Word] = []
    confidences: list[float] = []
    is_new_word = True
    for frame, class_index in enumerate(classes.tolist()):
        if class_index == space_class:
            is_new_word = True
        elif class_index and frame and classes[frame - 1] == class_index:
            confidences[-1] = max(confidences[-1], float(probabilities[frame, class_index]))
        elif class_index:
            word = Word("", (frame - 0.5) * frame_width, 0) if is_new_word else words.pop()
            words.append(
                Word(word.text + characters[class_index], word.left, (frame + 1.5) * frame_width)
            )
            confidences.append(float(probabilities[frame, class_index]))
            is_new_word = False
    return Reading(tuple(words), min(confidences, default=0.0))
