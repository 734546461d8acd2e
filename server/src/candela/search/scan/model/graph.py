"""Builds the ONNX graph of EfficientNet-Lite for inputs of any size."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from onnx import NodeProto, TensorProto, helper, numpy_helper

STRIDED_STAGES = (2, 3, 4, 6)
FINE_FEATURE_STAGE = 6


@dataclass(frozen=True)
class Layer:
    weight: NDArray[np.float32]
    """OIHW for a convolution, (class, channel) for the classifier."""
    bias: NDArray[np.float32]


@dataclass(frozen=True)
class Weights:
    convolutions: list[Layer]
    """In execution order, with batch normalization folded in."""
    classifier: Layer


class _GraphBuilder:
    def __init__(self) -> None:
        self.nodes: list[NodeProto] = []
        self.initializers: list[TensorProto] = []
        self._clip_bounds = [self._add_constant(np.array(bound, np.float32)) for bound in (0, 6)]

    def _add_constant(self, value: NDArray[np.float32]) -> str:
        name = f"constant{len(self.initializers)}"
        self.initializers.append(numpy_helper.from_array(value.astype(np.float32), name))
        return name

    def add_node(self, operator: str, inputs: list[str]) -> str:
        self.nodes.append(helper.make_node(operator, inputs, [f"node{len(self.nodes)}"]))
        return str(self.nodes[-1].output[0])

    def add_convolution(self, source: str, layer: Layer, stride: int = 1) -> str:
        output_channels, input_channels, kernel_size, _ = layer.weight.shape
        # TensorFlow's SAME padding puts the odd pixel at the end.
        padding = kernel_size - stride
        self.nodes.append(
            helper.make_node(
                "Conv",
                [source, self._add_constant(layer.weight), self._add_constant(layer.bias)],
                [f"node{len(self.nodes)}"],
                strides=[stride, stride],
                group=output_channels if input_channels == 1 else 1,
                pads=[padding // 2] * 2 + [padding - padding // 2] * 2,
            )
        )
        return str(self.nodes[-1].output[0])

    def add_activated_convolution(self, source: str, layer: Layer, stride: int = 1) -> str:
        return self.add_node(
            "Clip", [self.add_convolution(source, layer, stride), *self._clip_bounds]
        )


def write_model(weights: Weights, output_path: Path) -> None:
    """Write a model from "image" (NCHW) to the NHWC maps "fine", "coarse" and "logits"."""
    builder = _GraphBuilder()
    stem, first_depthwise, first_projection, *blocks, head = weights.convolutions
    current = builder.add_activated_convolution("image", stem, stride=2)
    current = builder.add_activated_convolution(current, first_depthwise)
    current = builder.add_convolution(current, first_projection)
    sources: dict[str, str] = {}
    stage = 1
    for start in range(0, len(blocks), 3):
        expansion, depthwise, projection = blocks[start : start + 3]
        starts_stage = projection.weight.shape[0] != expansion.weight.shape[1]
        stage += starts_stage
        expanded = builder.add_activated_convolution(current, expansion)
        if starts_stage and stage == FINE_FEATURE_STAGE:
            sources["fine"] = expanded
        stride = 2 if starts_stage and stage in STRIDED_STAGES else 1
        sources["coarse"] = builder.add_activated_convolution(expanded, depthwise, stride)
        projected = builder.add_convolution(sources["coarse"], projection)
        current = projected if starts_stage else builder.add_node("Add", [current, projected])
    # The classifier is linear, so averaging its output over a window classifies that window.
    classifier = Layer(weights.classifier.weight[:, :, None, None], weights.classifier.bias)
    head_output = builder.add_activated_convolution(current, head)
    sources["logits"] = builder.add_convolution(head_output, classifier)

    for name, source in sources.items():
        builder.nodes.append(helper.make_node("Transpose", [source], [name], perm=[0, 2, 3, 1]))
    graph = helper.make_graph(
        builder.nodes,
        "scan_encoder",
        [helper.make_tensor_value_info("image", TensorProto.FLOAT, [1, 3, "height", "width"])],
        [helper.make_tensor_value_info(name, TensorProto.FLOAT, None) for name in sources],
        builder.initializers,
    )
    model = helper.make_model(graph, opset_imports=[helper.make_opsetid("", 13)], ir_version=8)
    output_path.write_bytes(model.SerializeToString())
