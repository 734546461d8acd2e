"""Queries that compare the catalog's photos with a generation's entries."""

from uuid import UUID

from sqlalchemy import any_, delete, exists, func, select

from candela.catalog.models import Product
from candela.database import session
from candela.search.models import ScanEntry, ScanGeneration

_PHOTOS = (
    select(
        Product.id.label("product_id"),
        func.unnest(Product.catalog_image_urls).label("image_url"),
        Product.revision,
        Product.model_no,
    )
    .where(~Product.deleted)
    .distinct()
    .subquery()
)

IS_IN_CATALOG = exists().where(
    Product.id == ScanEntry.product_id,
    ~Product.deleted,
    ScanEntry.image_url == any_(Product.catalog_image_urls),
)


def find_generation(*, is_active: bool) -> ScanGeneration | None:
    return session.scalar(select(ScanGeneration).where(ScanGeneration.is_active == is_active))


def count_photos() -> int:
    return session.execute(select(func.count()).select_from(_PHOTOS)).scalar_one()


def count_indexed_photos(generation_id: UUID) -> int:
    entries = select(func.count()).where(ScanEntry.generation_id == generation_id, IS_IN_CATALOG)
    return session.execute(entries.select_from(ScanEntry)).scalar_one()


def list_photo_urls() -> list[str]:
    return list(session.scalars(select(_PHOTOS.c.image_url).order_by(_PHOTOS.c.model_no)))


def find_missing_photos(generation_id: UUID, limit: int) -> list[tuple[UUID, str]]:
    """Return (product id, URL) pairs, newest first, so that an upload overtakes a large import."""
    is_indexed = exists().where(
        ScanEntry.generation_id == generation_id,
        ScanEntry.product_id == _PHOTOS.c.product_id,
        ScanEntry.image_url == _PHOTOS.c.image_url,
    )
    photos = select(_PHOTOS.c.product_id, _PHOTOS.c.image_url).where(~is_indexed)
    rows = session.execute(photos.order_by(_PHOTOS.c.revision.desc()).limit(limit))
    return [(product_id, image_url) for product_id, image_url in rows]


def delete_obsolete_entries(generation_id: UUID) -> None:
    session.execute(
        delete(ScanEntry).where(ScanEntry.generation_id == generation_id, ~IS_IN_CATALOG),
        execution_options={"synchronize_session": False},
    )
