"""Converts Google's float32 EfficientNet-Lite .tflite file to the ONNX model that Scan loads."""

# mypy: allow-untyped-calls

import argparse
import struct
import sys
from pathlib import Path
from typing import Any

import numpy as np
from ai_edge_litert import schema_py_generated as schema
from ai_edge_litert.interpreter import Interpreter
from numpy.typing import NDArray

from candela.search.scan.encoder import Encoder, normalize_pixels
from candela.search.scan.model.graph import Layer, Weights, write_model
from candela.search.scan.scenes import generate_background

MAX_LOGIT_ERROR = 0.05
AXES_BY_OPERATOR = {
    schema.BuiltinOperator.CONV_2D: (0, 3, 1, 2),
    schema.BuiltinOperator.DEPTHWISE_CONV_2D: (3, 0, 1, 2),
    schema.BuiltinOperator.FULLY_CONNECTED: (0, 1),
}


class ConversionError(Exception):
    pass


def _read_tensor(model: Any, tensor_index: int) -> NDArray[np.float32]:
    tensor = model.subgraphs[0].tensors[tensor_index]
    data = model.buffers[tensor.buffer].data
    if tensor.type != schema.TensorType.FLOAT32 or data is None:
        raise ConversionError(
            f"tensor {tensor.name!r} is not a float32 constant; use the fp32 file"
        )
    return np.frombuffer(bytes(data), "<f4").reshape(tensor.shape)


def read_tflite_weights(source_path: Path) -> Weights:
    content = source_path.read_bytes()
    if not schema.Model.ModelBufferHasIdentifier(content, 0):
        raise ConversionError(f"{source_path} is not a .tflite file")
    model = schema.ModelT.InitFromPackedBuf(content, 0)
    layers = []
    for operator in model.subgraphs[0].operators:
        code = model.operatorCodes[operator.opcodeIndex]
        if axes := AXES_BY_OPERATOR.get(max(code.builtinCode, code.deprecatedBuiltinCode)):
            weight, bias = (_read_tensor(model, index) for index in operator.inputs[1:3])
            layers.append(Layer(weight.transpose(axes), bias))
    # A stem, a two-layer first block, three layers per later block, a head and a classifier.
    if len(layers) < 20 or (len(layers) - 5) % 3:
        raise ConversionError(f"{source_path} has {len(layers)} layers; expected EfficientNet-Lite")
    return Weights(layers[:-1], layers[-1])


def measure_logit_error(source_path: Path, model_path: Path) -> float:
    """Return the largest difference between both models' centred logits on a test image."""
    interpreter = Interpreter(model_path=str(source_path))
    interpreter.allocate_tensors()
    (input_details,) = interpreter.get_input_details()
    image = generate_background(np.random.default_rng(1), int(input_details["shape"][1]))
    interpreter.set_tensor(input_details["index"], normalize_pixels(image)[None])
    interpreter.invoke()
    expected = interpreter.get_tensor(interpreter.get_output_details()[0]["index"]).ravel()
    if expected.min() >= 0:
        expected = np.log(expected)  # The model ends in a softmax.
    encoder = Encoder(model_path)
    actual = encoder.compute_logits(encoder.extract_features(image).coarse).mean((0, 1))
    return float(np.abs((actual - actual.mean()) - (expected - expected.mean())).max())


def convert_model(source_path: Path, output_path: Path) -> None:
    """Write `output_path` only if it computes the same logits as `source_path`."""
    temporary_path = output_path.with_name(f"{output_path.name}.unverified")
    try:
        write_model(read_tflite_weights(source_path), temporary_path)
        error = measure_logit_error(source_path, temporary_path)
        if not error <= MAX_LOGIT_ERROR:
            raise ConversionError(
                f"logits differ from LiteRT's by {error:.3g}; nothing was written"
            )
        temporary_path.replace(output_path)
    finally:
        temporary_path.unlink(missing_ok=True)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("source_path", type=Path, help="efficientnet-lite0-fp32.tflite")
    parser.add_argument("output_path", type=Path, help="the file to name in SCAN_MODEL_PATH")
    arguments = parser.parse_args()
    try:
        convert_model(arguments.source_path, arguments.output_path)
    except (ConversionError, OSError, struct.error) as error:
        sys.exit(f"Conversion failed: {error}")
    print(f"Wrote {arguments.output_path}; its output matches LiteRT's.")


if __name__ == "__main__":
    main()
