"""Keeps each process's Describe index in step with the catalog."""

from datetime import datetime
from threading import Lock
from uuid import UUID

from sqlalchemy import select

from candela.catalog.models import Product
from candela.database import session
from candela.search.describe.documents import Document, ProductText, analyze_product
from candela.search.describe.index import DescribeIndex

# A restored database reuses revision numbers, so the edit time is part of a product's stamp.
_Stamp = tuple[UUID, int, datetime]
_SELECT_STAMPS = select(Product.id, Product.revision, Product.updated_at)
_SELECT_LATEST_STAMP = _SELECT_STAMPS.order_by(Product.revision.desc(), Product.id.desc()).limit(1)
BATCH_SIZE = 1000


def _analyze_row(product: Product) -> Document:
    return analyze_product(
        ProductText(
            id=product.id,
            model_no=product.model_no,
            name=product.name,
            brand=product.brand,
            type=product.type,
            price=float(product.price),
            wattage=product.wattage,
            cct=product.cct,
            dimensions=product.dimensions,
            cut_out=product.cut_out,
            beam_angle=product.beam_angle,
            ip_rating=product.ip_rating,
            extra_specs=product.extra_specs,
        )
    )


class _IndexCache:
    def __init__(self) -> None:
        self._lock = Lock()
        self._latest_stamp: object = None
        self._documents: dict[_Stamp, Document] = {}
        self._index: DescribeIndex | None = None

    def get_index(self) -> DescribeIndex:
        with self._lock:
            latest_stamp = session.execute(_SELECT_LATEST_STAMP).first()
            if self._index is None or latest_stamp != self._latest_stamp:
                self._refresh_documents()
                documents = sorted(self._documents.values(), key=lambda item: item.model_key)
                self._index, self._latest_stamp = DescribeIndex(documents), latest_stamp
            return self._index

    def _refresh_documents(self) -> None:
        stamps = {tuple(row) for row in session.execute(_SELECT_STAMPS.where(~Product.deleted))}
        documents = {stamp: item for stamp, item in self._documents.items() if stamp in stamps}
        changed_ids = [stamp[0] for stamp in stamps if stamp not in documents]
        for start in range(0, len(changed_ids), BATCH_SIZE):
            batch = select(Product).where(Product.id.in_(changed_ids[start : start + BATCH_SIZE]))
            for product in session.scalars(batch):
                documents[product.id, product.revision, product.updated_at] = _analyze_row(product)
        self._documents = documents


_cache = _IndexCache()


def get_describe_index() -> DescribeIndex:
    """Return the index of the committed catalog. Only changed products are analyzed again."""
    return _cache.get_index()
