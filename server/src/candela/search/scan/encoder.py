"""Runs the image model."""

import hashlib
import os
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import onnx
from onnx.utils import Extractor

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


def normalize_pixels(image: Pixels) -> Floats:
    return (np.asarray(image, np.float32) - 127) / np.float32(128)


def _create_session(model: onnx.ModelProto) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    # The memory planner keeps one plan for every input size that it has seen.
    options.enable_mem_pattern = False
    return onnxruntime.InferenceSession(
        model.SerializeToString(), options, ["CPUExecutionProvider"]
    )


def _convert_to_batch(array: Floats) -> Floats:
    """Return a row × column × channel array as an NCHW batch of one."""
    return np.ascontiguousarray(array.transpose(2, 0, 1)[None])


class Encoder:
    """EfficientNet-Lite with a variable input size. Safe to share between threads."""

    def __init__(self, model_path: Path) -> None:
        data = model_path.read_bytes()
        self.digest = hashlib.sha256(data).hexdigest()[:16]
        # ONNX Runtime runs a whole graph whichever outputs are requested. The classifier head
        # is rarely needed, so it gets a session of its own.
        model = onnx.shape_inference.infer_shapes(data)
        (self._head_input_name,) = next(
            node.input for node in model.graph.node if "coarse" in node.output
        )
        extractor = Extractor(model)
        self._backbone = _create_session(extractor.extract_model(["image"], ["fine", "coarse"]))
        self._head = _create_session(extractor.extract_model([self._head_input_name], ["logits"]))

    def extract_features(self, image: Pixels) -> Features:
        """`image` is RGB, and both sides are multiples of COARSE_STRIDE."""
        batch = _convert_to_batch(normalize_pixels(image))
        fine, coarse = self._backbone.run(["fine", "coarse"], {"image": batch})
        return Features(fine[0], coarse[0])

    def compute_logits(self, coarse: Floats) -> Floats:
        """Return the ImageNet logits of each cell of `coarse`, a `Features.coarse` map."""
        (batch,) = self._head.run(["logits"], {self._head_input_name: _convert_to_batch(coarse)})
        logits: Floats = batch[0]
        return logits
