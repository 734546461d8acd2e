"""A member's recent visits and responses, as a list and as live events."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, select

from candela.clock import get_current_time
from candela.customers.models import Customer
from candela.database import session
from candela.engagement.models import ItemView, ResponseRecord, Visit
from candela.engagement.schemas import ActivityEntry
from candela.notifications.events import publish_event
from candela.quotations.models import Quotation
from candela.sharing.models import LookbookItem, ShareLink

# A row of VISIT_ROWS or RESPONSE_ROWS.
ActivityRow = Row[*tuple[Any, ...]]

MAX_ENTRY_COUNT = 100
MAX_ENTRY_AGE = timedelta(days=60)
# Keeps the event within PostgreSQL's notification size whatever the note's characters.
NOTE_EXCERPT_LENGTH = 140

# A transferred quotation has a new owner, while its link keeps the member who made it.
VISIT_OWNER_ID = func.coalesce(Quotation.owner_id, ShareLink.owner_id)

MOST_VIEWED_PRODUCT_ID = (
    select(LookbookItem.product_id)
    .outerjoin(
        ItemView, (ItemView.item_id == LookbookItem.product_id) & (ItemView.visit_id == Visit.id)
    )
    .where(LookbookItem.link_id == Visit.link_id)
    .order_by(func.coalesce(ItemView.seconds, 0).desc(), LookbookItem.position)
    .limit(1)
    .correlate(Visit)
    .scalar_subquery()
)
PRODUCT_COUNT = (
    select(func.count()).where(LookbookItem.link_id == Visit.link_id).correlate(Visit)
).scalar_subquery()

VISIT_ROWS = (
    select(
        Visit,
        VISIT_OWNER_ID.label("owner_id"),
        ShareLink.kind.label("link_kind"),
        Quotation.number,
        Customer.name.label("customer_name"),
        MOST_VIEWED_PRODUCT_ID.label("product_id"),
        PRODUCT_COUNT.label("product_count"),
    )
    .join(ShareLink, ShareLink.id == Visit.link_id)
    .outerjoin(Quotation, Quotation.id == Visit.quotation_id)
    .outerjoin(Customer, Customer.id == Quotation.customer_id)
)
RESPONSE_ROWS = (
    select(
        ResponseRecord, Quotation.owner_id, Quotation.number, Customer.name.label("customer_name")
    )
    .join(Quotation, Quotation.id == ResponseRecord.quotation_id)
    .outerjoin(Customer, Customer.id == Quotation.customer_id)
)


def list_activity(owner_id: UUID) -> list[ActivityEntry]:
    start = get_current_time() - MAX_ENTRY_AGE
    visit_rows = session.execute(
        VISIT_ROWS.where(VISIT_ROWS.selected_columns.owner_id == owner_id, Visit.opened_at >= start)
        .order_by(Visit.opened_at.desc())
        .limit(MAX_ENTRY_COUNT)
    )
    response_rows = session.execute(
        RESPONSE_ROWS.where(Quotation.owner_id == owner_id, ResponseRecord.at >= start)
        .order_by(ResponseRecord.at.desc())
        .limit(MAX_ENTRY_COUNT)
    )
    entries = [*map(build_response_entry, response_rows), *map(build_visit_entry, visit_rows)]
    return sorted(entries, key=lambda entry: entry.at, reverse=True)[:MAX_ENTRY_COUNT]


def publish_visit(row: ActivityRow) -> None:
    publish_entry(build_visit_entry(row), row.owner_id)


def publish_response(record: ResponseRecord) -> None:
    row = session.execute(RESPONSE_ROWS.where(ResponseRecord.id == record.id)).one()
    publish_entry(build_response_entry(row), row.owner_id)


def publish_entry(entry: ActivityEntry, owner_id: UUID) -> None:
    publish_event("engagement", entry.model_dump(mode="json", by_alias=True), user_id=owner_id)


def build_visit_entry(row: ActivityRow) -> ActivityEntry:
    visit = row.Visit
    return ActivityEntry(
        id=visit.id,
        kind="opened",
        link_kind=row.link_kind,
        at=visit.opened_at,
        quotation_id=visit.quotation_id,
        quotation_number=row.number,
        customer_name=row.customer_name,
        product_id=row.product_id,
        product_count=row.product_count,
        seconds=visit.seconds,
        is_live=visit.is_live_at(get_current_time()),
        note_excerpt=None,
    )


def build_response_entry(row: ActivityRow) -> ActivityEntry:
    record = row.ResponseRecord
    return ActivityEntry(
        id=record.id,
        kind=record.kind,
        link_kind="quotation",
        at=record.at,
        quotation_id=record.quotation_id,
        quotation_number=row.number,
        customer_name=row.customer_name,
        product_id=None,
        product_count=0,
        seconds=0,
        is_live=False,
        note_excerpt=record.note[:NOTE_EXCERPT_LENGTH] or None,
    )
