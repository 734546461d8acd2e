from datetime import date
from uuid import UUID

from pydantic import Field

from candela.schemas import Amount, Reply, Schema
from candela.stats.periods import BucketUnit, PeriodName


class DashboardQuery(Schema):
    period: PeriodName = "30d"


class StateCounts(Reply):
    draft: int
    sent: int
    viewed: int
    won: int
    lost: int


class Performance(Reply):
    """Pipeline and `stateCounts` describe the present; the other figures describe the period."""

    pipeline_value: Amount
    state_counts: StateCounts
    quotation_count: int
    won_value: Amount
    won_count: int
    lost_count: int


class MemberPerformance(Performance):
    id: UUID
    name: str
    active: bool


class DashboardBucket(Reply):
    start: date
    won_value: Amount
    quotation_count: int


class RankedProduct(Reply):
    id: UUID
    name: str
    model_no: str
    image_url: str | None
    value: int


class Dashboard(Reply):
    totals: Performance
    previous_won_value: Amount
    bucket_unit: BucketUnit
    buckets: list[DashboardBucket]
    members: list[MemberPerformance]
    most_quoted: list[RankedProduct] = Field(description="`value` counts sent quotations.")
    most_viewed: list[RankedProduct] = Field(description="`value` is viewing time in seconds.")
