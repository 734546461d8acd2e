import importlib
from pathlib import Path

import pytest

from candela.search.scan.encoder import Encoder

ROOT_DIRECTORY = Path(__file__).parents[3]
CATALOG_DIRECTORY = ROOT_DIRECTORY / "dev" / "demo" / "catalog"


@pytest.fixture(scope="session")
def scan_model_script():
    with pytest.MonkeyPatch.context() as patch:
        patch.syspath_prepend(ROOT_DIRECTORY / "dev")
        return importlib.import_module("scan_model")


@pytest.fixture(scope="session")
def model_path(scan_model_script, tmp_path_factory):
    return scan_model_script.write_development_model(tmp_path_factory.mktemp("model") / "scan.onnx")


@pytest.fixture(scope="session")
def encoder(model_path):
    return Encoder(model_path)


@pytest.fixture(scope="session")
def read_packshot():
    return lambda model_no: (CATALOG_DIRECTORY / "catalog" / f"{model_no}.jpg").read_bytes()


@pytest.fixture(scope="session")
def read_phone_photo():
    directory = ROOT_DIRECTORY / "benchmarks" / "data" / "scan"
    return lambda model_no: (directory / f"{model_no}__a.jpg").read_bytes()
