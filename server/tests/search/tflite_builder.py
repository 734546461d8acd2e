"""Writes EfficientNet-Lite weights as a .tflite file, laid out as TensorFlow exports it."""

import flatbuffers
import numpy as np
from ai_edge_litert import schema_py_generated as schema

INPUT_SIDE = 224
STRIDED_BLOCKS = (0, 2, 4, 10)


class TfliteBuilder:
    def __init__(self):
        self.graph = schema.SubGraphT(tensors=[], operators=[])
        self.model = schema.ModelT(
            version=3, subgraphs=[self.graph], buffers=[schema.BufferT()], operatorCodes=[]
        )

    def add_tensor(self, shape, value=None):
        tensor = schema.TensorT(shape=list(shape), type=schema.TensorType.FLOAT32, name="tensor")
        if value is not None:
            if value.dtype == np.int32:
                tensor.type = schema.TensorType.INT32
            tensor.buffer = len(self.model.buffers)
            self.model.buffers.append(schema.BufferT(data=np.frombuffer(value.tobytes(), np.uint8)))
        self.graph.tensors.append(tensor)
        return len(self.graph.tensors) - 1

    def add_operator(self, name, sources, options, constants=()):
        code = getattr(schema.BuiltinOperator, name)
        self.model.operatorCodes.append(
            schema.OperatorCodeT(builtinCode=code, deprecatedBuiltinCode=code)
        )
        operator = schema.OperatorT(
            opcodeIndex=len(self.model.operatorCodes) - 1,
            inputs=[*sources, *(self.add_tensor(value.shape, value) for value in constants)],
            # The interpreter infers the shapes of intermediate tensors.
            outputs=[self.add_tensor([])],
            builtinOptionsType=getattr(schema.BuiltinOptions, type(options).__name__[:-1]),
            builtinOptions=options,
        )
        self.graph.operators.append(operator)
        return operator.outputs[0]

    def add_convolution(self, source, layer, activation, stride=1):
        options = {"strideH": stride, "strideW": stride, "fusedActivationFunction": activation}
        if layer.weight.shape[1] == 1:
            name, axes = "DEPTHWISE_CONV_2D", (1, 2, 3, 0)
            options = schema.DepthwiseConv2DOptionsT(depthMultiplier=1, **options)
        else:
            name, axes = "CONV_2D", (0, 2, 3, 1)
            options = schema.Conv2DOptionsT(**options)
        return self.add_operator(
            name, [source], options, [layer.weight.transpose(axes), layer.bias]
        )


def build_tflite(weights, activation=schema.ActivationFunctionType.RELU6):
    linear = schema.ActivationFunctionType.NONE
    builder = TfliteBuilder()
    stem, first_depthwise, first_projection, *blocks, head = weights.convolutions
    image = builder.add_tensor([1, INPUT_SIDE, INPUT_SIDE, 3])
    current = builder.add_convolution(image, stem, activation, stride=2)
    current = builder.add_convolution(current, first_depthwise, activation)
    current = builder.add_convolution(current, first_projection, linear)
    for block in range(len(blocks) // 3):
        expansion, depthwise, projection = blocks[3 * block : 3 * block + 3]
        output = builder.add_convolution(current, expansion, activation)
        output = builder.add_convolution(
            output, depthwise, activation, 1 + (block in STRIDED_BLOCKS)
        )
        output = builder.add_convolution(output, projection, linear)
        if projection.weight.shape[0] == expansion.weight.shape[1]:
            output = builder.add_operator("ADD", [current, output], schema.AddOptionsT())
        current = output
    current = builder.add_convolution(current, head, activation)
    spatial_axes = np.array([1, 2], np.int32)
    current = builder.add_operator("MEAN", [current], schema.ReducerOptionsT(), [spatial_axes])
    classifier = [weights.classifier.weight, weights.classifier.bias]
    options = schema.FullyConnectedOptionsT()
    current = builder.add_operator("FULLY_CONNECTED", [current], options, classifier)
    current = builder.add_operator("SOFTMAX", [current], schema.SoftmaxOptionsT(beta=1.0))
    builder.graph.inputs, builder.graph.outputs = [image], [current]
    serializer = flatbuffers.Builder()
    serializer.Finish(builder.model.Pack(serializer), b"TFL3")
    return bytes(serializer.Output())
