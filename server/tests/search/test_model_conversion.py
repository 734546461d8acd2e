import numpy as np
import pytest

schema = pytest.importorskip("ai_edge_litert.schema_py_generated")

from candela.media.images import decode_image  # noqa: E402
from candela.search.scan.encoder import Encoder  # noqa: E402
from candela.search.scan.model.convert import ConversionError, convert_model  # noqa: E402
from tests.search.tflite_builder import build_tflite  # noqa: E402

IMAGENET_TABLE_LAMP_CLASSES = (619, 846)


@pytest.fixture(scope="module")
def weights(scan_model_script):
    return scan_model_script.read_development_weights()


def test_converted_model_recognizes_a_table_lamp(weights, read_packshot, tmp_path):
    (tmp_path / "source.tflite").write_bytes(build_tflite(weights))

    convert_model(tmp_path / "source.tflite", tmp_path / "scan.onnx")

    photo = np.asarray(decode_image(read_packshot("KV-TP48"), 224))
    encoder = Encoder(tmp_path / "scan.onnx")
    logits = encoder.compute_logits(encoder.extract_features(photo).coarse).mean((0, 1))
    assert logits.argmax() in IMAGENET_TABLE_LAMP_CLASSES


def test_refuses_a_model_that_computes_something_else(weights, tmp_path):
    source = build_tflite(weights, activation=schema.ActivationFunctionType.RELU)
    (tmp_path / "source.tflite").write_bytes(source)

    with pytest.raises(ConversionError, match="logits differ"):
        convert_model(tmp_path / "source.tflite", tmp_path / "scan.onnx")

    assert [path.name for path in tmp_path.iterdir()] == ["source.tflite"]


@pytest.mark.parametrize("content", [b"", b"an archive that was not unpacked"])
def test_refuses_another_kind_of_file(tmp_path, content):
    (tmp_path / "source.tflite").write_bytes(content)

    with pytest.raises(ConversionError, match=r"not a \.tflite file"):
        convert_model(tmp_path / "source.tflite", tmp_path / "scan.onnx")
