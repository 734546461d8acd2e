"""Records the events that a client's page sends."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from candela.catalog.models import Product
from candela.clock import get_current_time
from candela.database import session
from candela.engagement.activity import publish_visit
from candela.engagement.emails import queue_first_open_email
from candela.engagement.models import ItemView, Visit
from candela.engagement.schemas import ItemReport, ShareEvent
from candela.engagement.viewing_time import merge_item_seconds, merge_visit_seconds
from candela.quotations.models import Quotation, QuoteItem
from candela.sharing.models import LookbookItem, ShareLink
from candela.sync.revisions import allocate_revision, mark_changed

ANONYMOUS_VISIT_TIMEOUT = timedelta(minutes=30)


@dataclass(frozen=True)
class PageItem:
    id: UUID
    product_id: UUID | None
    name: str


def record_event(link: ShareLink, event: ShareEvent) -> None:
    """Apply `event` to its visit. An event other than `open` for an unknown visit is ignored."""
    visit = lock_visit(link, event)
    if visit is not None:
        update_visit(link, visit, event)
    elif event.kind == "open":
        create_visit(link, event)


def lock_visit(link: ShareLink, event: ShareEvent) -> Visit | None:
    statement = select(Visit).where(Visit.link_id == link.id).with_for_update(key_share=True)
    if event.visit_id is not None:
        return session.scalar(statement.where(Visit.visit_key == event.visit_id))
    if event.kind == "open":
        return None
    # Without a `visitId`, the event belongs to the latest visit that had none.
    return session.scalar(
        statement.where(
            Visit.visit_key.is_(None),
            Visit.last_event_at > get_current_time() - ANONYMOUS_VISIT_TIMEOUT,
        )
        .order_by(Visit.opened_at.desc())
        .limit(1)
    )


def create_visit(link: ShareLink, event: ShareEvent) -> None:
    if link.quotation_id is not None:
        # The write lock must precede the row lock that the insert's foreign key takes.
        allocate_revision()
    now = get_current_time()
    visit = session.scalar(
        insert(Visit)
        .values(
            link_id=link.id,
            quotation_id=link.quotation_id,
            visit_key=event.visit_id,
            viewer_key=event.viewer_id,
            device=event.device,
            opened_at=now,
            last_event_at=now,
        )
        .on_conflict_do_nothing()
        .returning(Visit)
    )
    if visit is None:
        # A concurrent request with the same `visitId` created it.
        return
    if visit.quotation_id is not None:
        count_open(session.get_one(Quotation, visit.quotation_id, populate_existing=True), visit)
    publish_visit(visit)


def count_open(quotation: Quotation, visit: Visit) -> None:
    if quotation.first_opened_at is None:
        quotation.first_opened_at = visit.opened_at
        queue_first_open_email(quotation)
    quotation.last_opened_at = visit.opened_at
    quotation.open_count += 1
    if quotation.state == "sent":
        quotation.state = "viewed"
    mark_changed(quotation)


def update_visit(link: ShareLink, visit: Visit, event: ShareEvent) -> None:
    now = get_current_time()
    if event.kind == "itemView":
        report = ItemReport(item_id=event.item_id, product_id=event.product_id)
        record_item_views(link, visit, [report])
        return
    if event.kind != "open":
        reported_seconds = int(event.seconds or 0)
        visit.seconds = merge_visit_seconds(visit.seconds, reported_seconds, now - visit.opened_at)
        record_item_views(link, visit, event.items)
    visit.last_event_at = now
    visit.is_closed = event.kind == "close"
    publish_visit(visit)


def record_item_views(link: ShareLink, visit: Visit, reports: Sequence[ItemReport]) -> None:
    if not reports:
        return
    page_items = list_page_items(link)
    items_by_id = {item.id: item for item in page_items}
    # A product that is in several rooms resolves to its first item.
    items_by_product = {item.product_id: item for item in reversed(page_items) if item.product_id}

    reported_seconds: dict[UUID, int] = {}
    for report in reports:
        if report.item_id in items_by_id:
            reported_seconds[report.item_id] = int(report.seconds)
        elif report.item_id is None and report.product_id in items_by_product:
            reported_seconds[items_by_product[report.product_id].id] = int(report.seconds)

    views = {
        view.item_id: view
        for view in session.scalars(select(ItemView).where(ItemView.visit_id == visit.id))
    }
    stored_seconds = {item_id: view.seconds for item_id, view in views.items()}
    merged_seconds = merge_item_seconds(stored_seconds, reported_seconds, visit.seconds)
    for item_id, seconds in merged_seconds.items():
        if item_id in views:
            views[item_id].seconds = seconds
            continue
        item = items_by_id[item_id]
        session.add(
            ItemView(
                visit_id=visit.id,
                item_id=item_id,
                product_id=item.product_id,
                name=item.name,
                seconds=seconds,
            )
        )


def list_page_items(link: ShareLink) -> list[PageItem]:
    if link.quotation_id is not None:
        rows = session.execute(
            select(QuoteItem.id, QuoteItem.product_id, QuoteItem.name_snapshot)
            .where(QuoteItem.quotation_id == link.quotation_id)
            .order_by(QuoteItem.position)
        )
        return [PageItem(*row) for row in rows]
    products = session.execute(
        select(Product.id, Product.name)
        .join(LookbookItem, LookbookItem.product_id == Product.id)
        .where(LookbookItem.link_id == link.id)
        .order_by(LookbookItem.position)
    )
    return [PageItem(product_id, product_id, name) for product_id, name in products]
