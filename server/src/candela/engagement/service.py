"""What a member reads: one quotation's engagement, and the quotations to follow up."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import joinedload

from candela.database import session
from candela.engagement.insights import (
    FOLLOW_UP_DURATIONS,
    get_follow_up_sort_key,
    list_follow_up_insights,
    list_insights,
)
from candela.engagement.models import Visit
from candela.engagement.responses import get_latest_response
from candela.engagement.schemas import Engagement, EngagementVisit, FollowUp
from candela.engagement.summaries import PIPELINE_STATES, load_summaries
from candela.quotations.models import Quotation

MAX_VISIT_COUNT = 50
MAX_FOLLOW_UP_CANDIDATE_COUNT = 200

DEVICES = (
    select(
        Visit.viewer_key,
        func.row_number().over(order_by=func.min(Visit.opened_at)).label("number"),
    )
    .where(Visit.quotation_id == bindparam("quotation_id"), Visit.viewer_key.is_not(None))
    .group_by(Visit.viewer_key)
    .subquery()
)
LATEST_VISITS = (
    select(Visit, DEVICES.c.number)
    .outerjoin(DEVICES, DEVICES.c.viewer_key == Visit.viewer_key)
    .where(Visit.quotation_id == bindparam("quotation_id"))
    .order_by(Visit.opened_at.desc())
    .limit(MAX_VISIT_COUNT)
)


def get_engagement(quotation: Quotation) -> Engagement:
    [summary] = load_summaries([quotation])
    facts = summary.facts
    return Engagement(
        first_opened_at=facts.visits.first_opened_at,
        last_opened_at=facts.visits.last_opened_at,
        open_count=facts.visits.open_count,
        device_count=facts.visits.device_count,
        total_seconds=facts.visits.total_seconds,
        link_created_at=facts.link_created_at,
        items=summary.items,
        visits=list_latest_visits(quotation.id, facts.now),
        response=get_latest_response(quotation),
        is_response_outdated=facts.response is not None and not facts.response.is_current,
        insights=list_insights(facts),
        contact=summary.contact,
    )


def list_latest_visits(quotation_id: UUID, now: datetime) -> list[EngagementVisit]:
    return [
        EngagementVisit(
            id=visit.id,
            opened_at=visit.opened_at,
            seconds=visit.seconds,
            device=visit.device,
            device_number=device_number,
            is_live=visit.is_live_at(now),
        )
        for visit, device_number in session.execute(LATEST_VISITS, {"quotation_id": quotation_id})
    ]


def list_follow_ups(owner_id: UUID) -> list[FollowUp]:
    """Return the open quotations that need a next step, the most urgent first."""
    last_activity_at = func.greatest(
        Quotation.updated_at, Quotation.sent_at, Quotation.last_opened_at, Quotation.response_at
    )
    quotations = session.scalars(
        select(Quotation)
        .options(joinedload(Quotation.customer))
        .where(Quotation.owner_id == owner_id, Quotation.state.in_(PIPELINE_STATES))
        .order_by(last_activity_at.desc())
        .limit(MAX_FOLLOW_UP_CANDIDATE_COUNT)
    ).all()
    summaries = load_summaries(quotations, item_max_age=FOLLOW_UP_DURATIONS["topItem"])
    follow_ups = [
        FollowUp(quotation_id=quotation.id, contact=summary.contact, insights=insights)
        for quotation, summary in zip(quotations, summaries, strict=True)
        if summary.contact and (insights := list_follow_up_insights(summary.facts))
    ]
    return sorted(follow_ups, key=lambda follow_up: get_follow_up_sort_key(follow_up.insights[0]))
