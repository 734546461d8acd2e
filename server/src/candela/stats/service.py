"""The company's performance, aggregated by the database."""

from datetime import date, datetime, time
from decimal import Decimal
from typing import Any, get_args
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, func, select, text

from candela.company.service import get_company
from candela.database import session
from candela.engagement.summaries import PIPELINE_STATES
from candela.quotations.models import Quotation
from candela.stats.periods import Period, PeriodName, get_period
from candela.stats.rankings import get_ranking, store_rankings
from candela.stats.schemas import (
    Dashboard,
    DashboardBucket,
    MemberPerformance,
    Performance,
    StateCounts,
)
from candela.team.models import User

STATES = tuple(StateCounts.model_fields)


def get_dashboard(period_name: PeriodName, now: datetime) -> Dashboard:
    time_zone = ZoneInfo(get_company().time_zone)
    period = get_period(period_name, now.astimezone(time_zone).date())
    start = get_day_start(period.start, time_zone)
    members = list_member_performance(start)
    return Dashboard(
        totals=sum_performance(members),
        previous_won_value=get_won_value(get_day_start(period.previous_start, time_zone), start),
        bucket_unit=period.bucket_unit,
        buckets=list_buckets(period, time_zone),
        members=members,
        most_quoted=get_ranking("quoted", period_name, start, now),
        most_viewed=get_ranking("viewed", period_name, start, now),
    )


def refresh_rankings(now: datetime) -> None:
    # Every worker runs this. The lock orders them and does not block readers.
    session.execute(text("LOCK TABLE stored_rankings IN EXCLUSIVE MODE"))
    time_zone = ZoneInfo(get_company().time_zone)
    for period_name in get_args(PeriodName):
        period = get_period(period_name, now.astimezone(time_zone).date())
        store_rankings(period_name, get_day_start(period.start, time_zone), now)


def get_day_start(day: date, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time(), time_zone)


def sum_value(*conditions: ColumnElement[bool]) -> ColumnElement[Decimal]:
    return func.coalesce(func.sum(Quotation.grand_total).filter(*conditions), 0)


def list_member_performance(start: datetime) -> list[MemberPerformance]:
    """Return every member, disabled ones too, highest won value first."""
    is_won = (Quotation.state == "won") & (Quotation.state_changed_at >= start)
    is_lost = (Quotation.state == "lost") & (Quotation.state_changed_at >= start)
    count = func.count(Quotation.owner_id)
    rows = session.execute(
        select(
            User.id,
            User.name,
            User.active,
            sum_value(Quotation.state.in_(PIPELINE_STATES)).label("pipeline_value"),
            count.filter(Quotation.created_at >= start).label("quotation_count"),
            sum_value(is_won).label("won_value"),
            count.filter(is_won).label("won_count"),
            count.filter(is_lost).label("lost_count"),
            *(count.filter(Quotation.state == state).label(state) for state in STATES),
        )
        .outerjoin(Quotation, (Quotation.owner_id == User.id) & ~Quotation.deleted)
        .group_by(User.id)
    ).mappings()
    members = [MemberPerformance.model_validate({**row, "state_counts": dict(row)}) for row in rows]
    return sorted(members, key=lambda m: (-m.won_value, -m.pipeline_value, m.name))


def sum_performance(members: list[MemberPerformance]) -> Performance:
    state_counts = {
        state: sum(getattr(member.state_counts, state) for member in members) for state in STATES
    }
    return Performance(
        pipeline_value=sum((member.pipeline_value for member in members), Decimal()),
        state_counts=StateCounts(**state_counts),
        quotation_count=sum(member.quotation_count for member in members),
        won_value=sum((member.won_value for member in members), Decimal()),
        won_count=sum(member.won_count for member in members),
        lost_count=sum(member.lost_count for member in members),
    )


def get_won_value(start: datetime, end: datetime) -> Decimal:
    statement = select(func.coalesce(func.sum(Quotation.grand_total), 0)).where(
        Quotation.state == "won",
        Quotation.state_changed_at >= start,
        Quotation.state_changed_at < end,
    )
    return session.scalars(statement).one()


def list_buckets(period: Period, time_zone: ZoneInfo) -> list[DashboardBucket]:
    boundaries = [get_day_start(day, time_zone) for day in period.bucket_starts]

    def aggregate(timestamp: Any, value: ColumnElement[Any], condition: Any) -> dict[int, Any]:
        bucket_number = func.width_bucket(timestamp, boundaries).label("bucket_number")
        statement = select(bucket_number, value).where(condition, timestamp >= boundaries[0])
        return dict(session.execute(statement.group_by("bucket_number")).all())

    won_values = aggregate(
        Quotation.state_changed_at, func.sum(Quotation.grand_total), Quotation.state == "won"
    )
    quotation_counts = aggregate(Quotation.created_at, func.count(), ~Quotation.deleted)
    return [
        DashboardBucket(
            start=day,
            won_value=won_values.get(number, Decimal()),
            quotation_count=quotation_counts.get(number, 0),
        )
        for number, day in enumerate(period.bucket_starts, start=1)
    ]
