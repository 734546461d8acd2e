"""Records the events that a client's page sends."""

from datetime import timedelta

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert

from candela.clock import get_current_time
from candela.database import session
from candela.engagement.activity import VISIT_ROWS, ActivityRow, publish_visit
from candela.engagement.emails import queue_first_open_email
from candela.engagement.item_views import record_item_views
from candela.engagement.models import Visit
from candela.engagement.schemas import ItemReport, ShareEvent
from candela.engagement.viewing_time import merge_visit_seconds
from candela.quotations.models import Quotation
from candela.sharing.models import ShareLink
from candela.sync.revisions import allocate_revision, mark_changed

ANONYMOUS_VISIT_TIMEOUT = timedelta(minutes=30)

# Heartbeats are the server's most frequent write, so their statements are built once.
LOCKED_VISITS = VISIT_ROWS.where(Visit.link_id == bindparam("link_id")).with_for_update(
    of=Visit, key_share=True
)
VISIT_BY_KEY = LOCKED_VISITS.where(Visit.visit_key == bindparam("visit_key"))
LATEST_ANONYMOUS_VISIT = (
    LOCKED_VISITS.where(Visit.visit_key.is_(None), Visit.last_event_at > bindparam("start"))
    .order_by(Visit.opened_at.desc())
    .limit(1)
)
VISIT_BY_ID = VISIT_ROWS.where(Visit.id == bindparam("visit_id"))


def record_event(link: ShareLink, event: ShareEvent) -> None:
    """Apply `event` to its visit. An event other than `open` for an unknown visit is ignored."""
    row = lock_visit(link, event)
    if row is None:
        if event.kind == "open":
            create_visit(link, event)
    elif event.kind == "itemView":
        report = ItemReport(item_id=event.item_id, product_id=event.product_id)
        record_item_views(row.Visit, [report])
    else:
        update_visit(row.Visit, event)
        publish_visit(row)


def lock_visit(link: ShareLink, event: ShareEvent) -> ActivityRow | None:
    if event.visit_id is not None:
        return session.execute(
            VISIT_BY_KEY, {"link_id": link.id, "visit_key": event.visit_id}
        ).first()
    if event.kind == "open":
        return None
    # Without a `visitId`, the event belongs to the latest visit that had none.
    start = get_current_time() - ANONYMOUS_VISIT_TIMEOUT
    return session.execute(LATEST_ANONYMOUS_VISIT, {"link_id": link.id, "start": start}).first()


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
    publish_visit(session.execute(VISIT_BY_ID, {"visit_id": visit.id}).one())


def count_open(quotation: Quotation, visit: Visit) -> None:
    if quotation.first_opened_at is None:
        quotation.first_opened_at = visit.opened_at
        queue_first_open_email(quotation)
    quotation.last_opened_at = visit.opened_at
    quotation.open_count += 1
    if quotation.state == "sent":
        quotation.state = "viewed"
    mark_changed(quotation)


def update_visit(visit: Visit, event: ShareEvent) -> None:
    now = get_current_time()
    visit.last_event_at = now
    visit.is_closed = event.kind == "close"
    if event.kind != "open":
        reported_seconds = int(event.seconds or 0)
        visit.seconds = merge_visit_seconds(visit.seconds, reported_seconds, now - visit.opened_at)
        record_item_views(visit, event.items)
