"""Records which items a visit had on screen, and for how long."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import insert

from candela.catalog.models import Product
from candela.database import session
from candela.engagement.models import ItemView, Visit
from candela.engagement.schemas import ItemReport
from candela.engagement.viewing_time import merge_item_seconds
from candela.quotations.models import QuoteItem
from candela.sharing.models import LookbookItem

REPORTED_ID = any_(bindparam("reported_ids", type_=ARRAY(Uuid)))

QUOTATION_ITEMS = (
    select(QuoteItem.id, QuoteItem.product_id, QuoteItem.name_snapshot.label("name"))
    .where(
        QuoteItem.quotation_id == bindparam("quotation_id"),
        (QuoteItem.id == REPORTED_ID) | (QuoteItem.product_id == REPORTED_ID),
    )
    .order_by(QuoteItem.position)
)
LOOKBOOK_ITEMS = (
    select(Product.id, LookbookItem.product_id, Product.name)
    .join(LookbookItem, LookbookItem.product_id == Product.id)
    .where(LookbookItem.link_id == bindparam("link_id"), Product.id == REPORTED_ID)
)
STORED_SECONDS = select(ItemView.item_id, ItemView.seconds).where(
    ItemView.visit_id == bindparam("visit_id")
)
UPSERT_VIEW = insert(ItemView).on_conflict_do_update(
    index_elements=["visit_id", "item_id"], set_={"seconds": insert(ItemView).excluded.seconds}
)


def record_item_views(visit: Visit, reports: Sequence[ItemReport]) -> None:
    """Merge `reports` into the locked `visit`, ignoring items that its page does not hold."""
    reported_ids = [report.item_id or report.product_id for report in reports]
    if not any(reported_ids):
        return
    connection = session.connection()
    items = connection.execute(
        QUOTATION_ITEMS if visit.quotation_id else LOOKBOOK_ITEMS,
        {
            "quotation_id": visit.quotation_id,
            "link_id": visit.link_id,
            "reported_ids": reported_ids,
        },
    ).all()
    # A product that is in several rooms resolves to its first item.
    items_by_id = {item.product_id: item for item in reversed(items) if item.product_id}
    items_by_id |= {item.id: item for item in items}
    reported_seconds: dict[UUID, int] = {
        items_by_id[reported_id].id: int(report.seconds)
        for reported_id, report in zip(reported_ids, reports, strict=True)
        if reported_id in items_by_id
    }

    stored_seconds = dict(connection.execute(STORED_SECONDS, {"visit_id": visit.id}).all())
    merged_seconds = merge_item_seconds(stored_seconds, reported_seconds, visit.seconds)
    changed_views = [
        {
            "visit_id": visit.id,
            "item_id": item_id,
            "product_id": items_by_id[item_id].product_id,
            "name": items_by_id[item_id].name,
            "seconds": seconds,
        }
        for item_id, seconds in merged_seconds.items()
        if seconds != stored_seconds.get(item_id)
    ]
    if changed_views:
        connection.execute(UPSERT_VIEW, changed_views)
