"""Converts between the Scan arrays and their stored form, and caches the loaded model."""

import io
from functools import lru_cache
from uuid import UUID

import numpy as np
from sqlalchemy import select

from candela.database import session
from candela.search.index.jobs import get_model_path
from candela.search.models import ScanEntry, ScanGeneration
from candela.search.scan.arrays import Floats
from candela.search.scan.descriptors import Projection, Projections
from candela.search.scan.encoder import Encoder
from candela.search.scan.similarity import Signature

METHOD_VERSION = 1
"""Raise it when signatures or their stored form change; the index then rebuilds itself."""
STORED_FLOAT = np.dtype("<f4")

_load_encoder = lru_cache(maxsize=1)(Encoder)


def get_encoder() -> Encoder:
    return _load_encoder(get_model_path())


def get_model_version() -> str:
    return f"{METHOD_VERSION}-{get_encoder().digest}"


def serialize_projections(projections: Projections) -> bytes:
    buffer = io.BytesIO()
    window, cell = projections.window, projections.cell
    np.savez(buffer, window.matrix, window.mean, cell.matrix, cell.mean)
    return buffer.getvalue()


@lru_cache(maxsize=2)
def load_projections(generation_id: UUID) -> Projections:
    query = select(ScanGeneration.projections).where(ScanGeneration.id == generation_id)
    with np.load(io.BytesIO(session.execute(query).scalar_one())) as archive:
        window_matrix, window_mean, cell_matrix, cell_mean = archive.values()
    return Projections(Projection(window_matrix, window_mean), Projection(cell_matrix, cell_mean))


def read_floats(data: bytes) -> Floats:
    return np.frombuffer(data, STORED_FLOAT)


def write_signature(entry: ScanEntry, signature: Signature) -> None:
    entry.embedding = signature.embedding.astype(STORED_FLOAT).tobytes()
    entry.cells = signature.cells.tobytes()
    entry.cell_weights = signature.cell_weights.astype(STORED_FLOAT).tobytes()
    entry.baseline = signature.baseline


def read_signature(entry: ScanEntry) -> Signature:
    cell_weights = read_floats(entry.cell_weights)
    cells = np.frombuffer(entry.cells, np.int8).reshape(len(cell_weights), -1)
    return Signature(read_floats(entry.embedding), cells, cell_weights, entry.baseline)
