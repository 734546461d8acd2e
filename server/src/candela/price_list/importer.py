"""Writing of a price list to the catalog."""

from uuid import uuid4

from pydantic_core import to_json
from sqlalchemy import JSON, cast, column, func, literal, select
from sqlalchemy.dialects.postgresql import insert

from candela.catalog.models import Product
from candela.catalog.service import announce_catalog_change
from candela.clock import get_current_time
from candela.database import session
from candela.price_list.fields import LABELS_BY_ATTRIBUTE
from candela.price_list.plan import PlannedRow, ProductValues, plan_import
from candela.price_list.rows import parse_rows
from candela.price_list.schemas import ImportSettings
from candela.price_list.sheets import Sheet
from candela.sync.revisions import allocate_revision

# Bounds the size of one statement's JSON parameter.
UPSERT_BATCH_SIZE = 2000
UPDATED_ATTRIBUTES = ["version", "revision", "updated_at", *LABELS_BY_ATTRIBUTE]


def import_sheet(sheet: Sheet, settings: ImportSettings) -> list[PlannedRow]:
    """Upsert the valid rows of `sheet` in the current transaction, and return the plan."""
    rows = parse_rows(sheet, settings.fields)
    # Planned under the write lock, so that a concurrent edit is neither duplicated nor undone.
    stamp = {"revision": allocate_revision(), "updated_at": get_current_time()}
    plan = plan_import(rows, settings)

    products = [
        row.values | stamp | _build_identity(row.stored)
        for row in plan
        if row.status in ("new", "changed")
    ]
    for start in range(0, len(products), UPSERT_BATCH_SIZE):
        _upsert_products(products[start : start + UPSERT_BATCH_SIZE])
    if products:
        announce_catalog_change()
    return plan


def _build_identity(stored: ProductValues | None) -> ProductValues:
    """Return the `id` and `version` of the product after the import."""
    if stored is None:
        return {"id": uuid4(), "version": 1}
    return {"id": stored["id"], "version": stored["version"] + 1}


def _upsert_products(products: list[ProductValues]) -> None:
    """Write `products` in one statement. One JSON parameter is faster than `executemany`."""
    attributes = ["id", *UPDATED_ATTRIBUTES]
    records = (
        func.json_to_recordset(cast(literal(to_json(products).decode()), JSON))
        .table_valued(*(column(name, Product.__table__.c[name].type) for name in attributes))
        .render_derived(with_types=True)
    )
    statement = insert(Product).from_select(attributes, select(records))
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[Product.id],
            set_={name: statement.excluded[name] for name in UPDATED_ATTRIBUTES},
        )
    )
