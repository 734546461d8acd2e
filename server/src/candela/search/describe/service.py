"""Keeps each process's Describe index in step with the catalog."""

from threading import Lock
from uuid import UUID

from sqlalchemy import func, select

from candela.catalog.models import Product
from candela.database import session
from candela.search.describe.documents import Document, ProductText, analyze_product
from candela.search.describe.index import DescribeIndex
from candela.sync.models import SyncCounter

_SELECT_CATALOG_VERSION = select(
    SyncCounter.epoch, select(func.coalesce(func.max(Product.revision), 0)).scalar_subquery()
)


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
        self._epoch: UUID | None = None
        self._revision = -1
        self._documents: dict[UUID, Document] = {}
        self._index: DescribeIndex

    def get_index(self) -> DescribeIndex:
        with self._lock:
            epoch, revision = session.execute(_SELECT_CATALOG_VERSION).one()
            if epoch != self._epoch or revision < self._revision:
                # The database was restored, so earlier revisions say nothing about its rows.
                self._epoch, self._revision, self._documents = epoch, -1, {}
            if revision > self._revision:
                self._apply_changes()
                self._revision = revision
            return self._index

    def _apply_changes(self) -> None:
        changed = select(Product).where(Product.revision > self._revision)
        for product in session.scalars(changed.execution_options(yield_per=1000)):
            if product.deleted:
                self._documents.pop(product.id, None)
            else:
                self._documents[product.id] = _analyze_row(product)
        self._index = DescribeIndex(
            sorted(self._documents.values(), key=lambda document: document.model_key)
        )


_cache = _IndexCache()


def get_describe_index() -> DescribeIndex:
    """Return the index of the committed catalog. Only changed products are analyzed again."""
    return _cache.get_index()
