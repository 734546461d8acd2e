"""Aggregates the visits of any number of quotations in a fixed number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Integer, bindparam, case, cast, func, select

from candela.clock import get_current_time
from candela.company.service import get_company
from candela.database import session
from candela.engagement.insights import (
    RETURN_WINDOW,
    ItemTime,
    QuotationFacts,
    ResponseFacts,
    VisitSummary,
)
from candela.engagement.models import ItemView, Visit
from candela.engagement.responses import get_latest_response
from candela.engagement.schemas import ClientContact, EngagementItem
from candela.quotations.models import Quotation, QuoteItem
from candela.sharing.links import get_link_url
from candela.sharing.models import ShareLink

PIPELINE_STATES = ("sent", "viewed")

QUOTATION_IDS = bindparam("quotation_ids", expanding=True, type_=Visit.quotation_id.type)


def count_returns(start_name: str) -> ColumnElement[Any]:
    """Count one viewer's visits, except the first, since the time bound to `start_name`."""
    start = bindparam(start_name, type_=Visit.opened_at.type)
    return_count = func.count().filter(Visit.opened_at >= start) - cast(
        func.min(Visit.opened_at) >= start, Integer
    )
    # Visits without a `viewerId` cannot be attributed to one device.
    return case((Visit.viewer_key.is_(None), 0), else_=return_count)


VIEWERS = (
    select(
        Visit.quotation_id,
        Visit.viewer_key,
        func.count().label("open_count"),
        func.sum(Visit.seconds).label("seconds"),
        func.min(Visit.opened_at).label("first_opened_at"),
        func.max(Visit.opened_at).label("last_opened_at"),
        count_returns("today_start").label("today_return_count"),
        count_returns("recent_start").label("recent_return_count"),
    )
    .where(Visit.quotation_id.in_(QUOTATION_IDS))
    .group_by(Visit.quotation_id, Visit.viewer_key)
    .subquery()
)
# The columns after the first are in the order of VisitSummary's fields.
VISIT_SUMMARIES = select(
    VIEWERS.c.quotation_id,
    cast(func.sum(VIEWERS.c.open_count), Integer),
    cast(func.sum(VIEWERS.c.seconds), Integer),
    func.greatest(func.count(VIEWERS.c.viewer_key), 1),
    func.min(VIEWERS.c.first_opened_at),
    func.max(VIEWERS.c.last_opened_at),
    func.max(VIEWERS.c.first_opened_at),
    cast(func.sum(VIEWERS.c.today_return_count), Integer),
    cast(func.sum(VIEWERS.c.recent_return_count), Integer),
).group_by(VIEWERS.c.quotation_id)

ITEM_TOTALS = (
    select(
        Visit.quotation_id,
        ItemView.item_id,
        ItemView.product_id,
        ItemView.name,
        func.count().label("view_count"),
        func.sum(ItemView.seconds).label("seconds"),
    )
    .join(Visit, Visit.id == ItemView.visit_id)
    .where(Visit.quotation_id.in_(QUOTATION_IDS))
    .group_by(Visit.quotation_id, ItemView.item_id, ItemView.product_id, ItemView.name)
)
CURRENT_ITEMS = (
    select(
        QuoteItem.quotation_id,
        QuoteItem.id,
        QuoteItem.product_id,
        QuoteItem.name_snapshot,
        QuoteItem.room,
        QuoteItem.image_urls[1].label("image_url"),
    )
    .where(QuoteItem.quotation_id.in_(QUOTATION_IDS))
    .order_by(QuoteItem.position)
)
ACTIVE_LINKS = select(ShareLink).where(
    ShareLink.quotation_id.in_(QUOTATION_IDS), ShareLink.revoked_at.is_(None)
)


@dataclass(frozen=True)
class QuotationSummary:
    facts: QuotationFacts
    items: list[EngagementItem]
    contact: ClientContact | None


def load_summaries(
    quotations: Sequence[Quotation], item_max_age: timedelta | None = None
) -> list[QuotationSummary]:
    """Return one summary for each of `quotations`, in the same order.

    A quotation that was not opened within `item_max_age` gets no items, which are the slow part.
    """
    now = get_current_time().astimezone(ZoneInfo(get_company().time_zone))
    quotation_ids = [quotation.id for quotation in quotations]
    visits = load_visit_summaries(quotation_ids, now)
    items = load_items(
        [
            quotation.id
            for quotation in quotations
            if item_max_age is None
            or (quotation.last_opened_at and now - quotation.last_opened_at <= item_max_age)
        ]
    )
    links = {
        link.quotation_id: link
        for link in session.scalars(ACTIVE_LINKS, {"quotation_ids": quotation_ids})
    }
    return [
        build_summary(
            quotation,
            now,
            visits.get(quotation.id, VisitSummary()),
            items.get(quotation.id, []),
            links.get(quotation.id),
        )
        for quotation in quotations
    ]


def load_visit_summaries(
    quotation_ids: list[UUID], now: datetime
) -> dict[UUID | None, VisitSummary]:
    rows = session.execute(
        VISIT_SUMMARIES,
        {
            "quotation_ids": quotation_ids,
            "today_start": datetime.combine(now.date(), time(), now.tzinfo),
            "recent_start": now - RETURN_WINDOW,
        },
    )
    return {row[0]: VisitSummary(*row[1:]) for row in rows}


def load_items(quotation_ids: list[UUID]) -> dict[UUID, list[EngagementItem]]:
    """Return each quotation's current items and its removed items that were viewed."""
    parameters = {"quotation_ids": quotation_ids}
    items: defaultdict[UUID, dict[UUID, EngagementItem]] = defaultdict(dict)
    for row in session.execute(CURRENT_ITEMS, parameters):
        items[row.quotation_id][row.id] = EngagementItem(
            item_id=row.id,
            product_id=row.product_id,
            name=row.name_snapshot,
            room=row.room,
            image_url=row.image_url,
            view_count=0,
            seconds=0,
            is_removed=False,
        )
    for total in session.execute(ITEM_TOTALS, parameters):
        quotation_items = items[total.quotation_id]
        if total.item_id not in quotation_items:
            quotation_items[total.item_id] = EngagementItem(
                item_id=total.item_id,
                product_id=total.product_id,
                name=total.name,
                room=None,
                image_url=None,
                view_count=0,
                seconds=0,
                is_removed=True,
            )
        # A renamed item has one total for each of its names.
        quotation_items[total.item_id].view_count += total.view_count
        quotation_items[total.item_id].seconds += total.seconds
    return {
        quotation_id: sorted(by_id.values(), key=lambda item: (-item.seconds, -item.view_count))
        for quotation_id, by_id in items.items()
    }


def build_summary(
    quotation: Quotation,
    now: datetime,
    visits: VisitSummary,
    items: list[EngagementItem],
    link: ShareLink | None,
) -> QuotationSummary:
    response = get_latest_response(quotation)
    facts = QuotationFacts(
        now=now,
        is_open=quotation.state in PIPELINE_STATES,
        valid_until=quotation.valid_until,
        link_created_at=link.created_at if link else None,
        response=(
            ResponseFacts(response.kind, response.version == quotation.version, response.at)
            if response
            else None
        ),
        visits=visits,
        items=[ItemTime(item.name, item.seconds, item.is_removed) for item in items],
    )
    if quotation.customer is None:
        return QuotationSummary(facts, items, None)
    contact = ClientContact(
        name=quotation.customer.name,
        phone=quotation.customer.phone,
        quotation_number=quotation.number,
        link_url=get_link_url(link.token) if link else None,
    )
    return QuotationSummary(facts, items, contact)
