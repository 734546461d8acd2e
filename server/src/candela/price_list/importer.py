"""Writing of a price list to the catalog."""

from sqlalchemy import insert, update

from candela.catalog.models import Product
from candela.catalog.service import announce_catalog_change
from candela.clock import get_current_time
from candela.database import session
from candela.price_list.plan import PlannedRow, plan_import
from candela.price_list.rows import parse_rows
from candela.price_list.schemas import ImportSettings
from candela.price_list.sheets import Sheet
from candela.sync.revisions import allocate_revision


def import_sheet(sheet: Sheet, settings: ImportSettings) -> list[PlannedRow]:
    """Upsert the valid rows of `sheet` in the current transaction, and return the plan."""
    rows = parse_rows(sheet, settings.fields)
    # Planned under the write lock, so that a concurrent edit is neither duplicated nor undone.
    stamp = {"revision": allocate_revision(), "updated_at": get_current_time()}
    plan = plan_import(rows, settings)

    new_products = [row.values | stamp for row in plan if row.status == "new"]
    changed_products = [
        row.values | stamp | {"version": row.values["version"] + 1}
        for row in plan
        if row.status == "changed"
    ]
    if new_products:
        session.execute(insert(Product).execution_options(render_nulls=True), new_products)
    if changed_products:
        session.execute(update(Product), changed_products)
    if new_products or changed_products:
        announce_catalog_change()
    return plan
