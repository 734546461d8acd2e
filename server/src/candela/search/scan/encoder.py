"""Runs the image model."""

import hashlib
import os
from dataclasses import dataclass
from pathlib import Path

import numpy as np

from candela.search.scan.arrays import Floats, Pixels

# ONNX Runtime reads this on import, and otherwise sends telemetry.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"

import onnxruntime

COARSE_STRIDE = 32
FINE_STRIDE = 16


@dataclass(frozen=True)
class Features:
    """Maps of row × column × channel."""

    fine: Floats
    coarse: Floats
    logits: Floats
    """ImageNet logits at the coarse stride."""


def normalize_pixels(image: Pixels) -> Floats:
    return (np.asarray(image, np.float32) - 127) / np.float32(128)


class Encoder:
    """EfficientNet-Lite with a variable input size. Safe to share between threads."""

    def __init__(self, model_path: Path) -> None:
        model = model_path.read_bytes()
        self.digest = hashlib.sha256(model).hexdigest()[:16]
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = 1
        # The memory planner keeps one plan for every input size that it has seen.
        options.enable_mem_pattern = False
        self._session = onnxruntime.InferenceSession(model, options, ["CPUExecutionProvider"])

    def extract_features(self, image: Pixels) -> Features:
        """`image` is RGB, and both sides are multiples of COARSE_STRIDE."""
        batch = np.ascontiguousarray(normalize_pixels(image).transpose(2, 0, 1)[None])
        outputs = self._session.run(["fine", "coarse", "logits"], {"image": batch})
        return Features(*(output[0] for output in outputs))
