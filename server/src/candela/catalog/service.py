from sqlalchemy import exists, func, select
from sqlalchemy.orm.attributes import flag_modified

from candela.catalog.models import Product
from candela.catalog.schemas import ProductContent, ProductInput
from candela.catalog.signals import catalog_changed
from candela.database import session
from candela.errors import ConflictError
from candela.notifications.events import publish_event
from candela.sync.documents import Conflict
from candela.sync.writes import DocumentWriter


def announce_catalog_change() -> None:
    """Notify phones and `catalog_changed` receivers. Every write to products ends with this."""
    publish_event("sync")
    catalog_changed.send()


class ProductWriter(DocumentWriter[Product, ProductInput]):
    model = Product
    content_schema = ProductContent

    def save(self) -> tuple[Product, Conflict | None]:
        saved = super().save()
        announce_catalog_change()
        return saved

    def build_row(self) -> Product:
        return Product()

    def validate(self, stored: Product | None) -> None:
        is_duplicate = exists().where(
            func.lower(Product.model_no) == func.lower(self.incoming.model_no),
            ~Product.deleted,
            Product.id != self.document_id,
        )
        if not self.incoming.deleted and session.scalar(select(is_duplicate)):
            raise ConflictError(
                "duplicate_model_no", "Another product has this model number.", field="modelNo"
            )

    def apply_content(self, document: Product) -> None:
        super().apply_content(document)
        # A reordered mapping compares equal, so SQLAlchemy would skip the column.
        flag_modified(document, "extra_specs")
