"""The rules that turn a quotation's engagement into sentences. They read no database or clock."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from candela.engagement.schemas import Insight

MIN_RETURN_COUNT = 2
RETURN_WINDOW = timedelta(days=7)
MIN_TOP_ITEM_SECONDS = 15
MIN_TOP_ITEM_LEAD = 1.25
NOT_OPENED_DELAY = timedelta(days=2)
EXPIRY_NOTICE_DAYS = 3

# How long after its cause an insight still prompts a follow-up. None means until it is resolved.
# The keys are in order of urgency.
FOLLOW_UP_DURATIONS = {
    "accepted": None,
    "changesRequested": None,
    "cameBack": timedelta(days=3),
    "expiringSoon": None,
    "expired": timedelta(days=7),
    "notOpened": timedelta(days=14),
    "topItem": timedelta(days=3),
    "anotherDevice": timedelta(days=3),
}


@dataclass(frozen=True)
class VisitSummary:
    open_count: int = 0
    total_seconds: int = 0
    device_count: int = 0
    first_opened_at: datetime | None = None
    last_opened_at: datetime | None = None
    last_new_device_at: datetime | None = None
    # A return is a visit from a device that has an earlier visit.
    today_return_count: int = 0
    recent_return_count: int = 0


@dataclass(frozen=True)
class ItemTime:
    name: str
    seconds: int
    is_removed: bool = False


@dataclass(frozen=True)
class ResponseFacts:
    kind: str
    is_current: bool
    at: datetime


@dataclass(frozen=True)
class QuotationFacts:
    # In the company's time zone, which defines "today" and the end of `valid_until`.
    now: datetime
    is_open: bool
    valid_until: date
    # None when the quotation has no active link, so that no open could have been counted.
    link_created_at: datetime | None
    response: ResponseFacts | None
    visits: VisitSummary
    # Longest time first, including items that were never viewed.
    items: Sequence[ItemTime]


def list_insights(facts: QuotationFacts) -> list[Insight]:
    """Return every insight that `facts` support, the most urgent first."""
    insights = [insight for rule in RULES if (insight := rule(facts))]
    if facts.is_open:
        return insights
    return [insight.model_copy(update={"next_step": None}) for insight in insights]


def list_follow_up_insights(facts: QuotationFacts) -> list[Insight]:
    """Return the insights that are recent enough to act on, the most urgent first."""
    if not facts.is_open:
        return []
    return [
        insight
        for insight in list_insights(facts)
        if (duration := FOLLOW_UP_DURATIONS[insight.kind]) is None
        or facts.now - insight.at <= duration
    ]


def get_follow_up_sort_key(insight: Insight) -> tuple[int, float]:
    return list(FOLLOW_UP_DURATIONS).index(insight.kind), -insight.at.timestamp()


def detect_response(facts: QuotationFacts) -> Insight | None:
    response = facts.response
    if response is None or not facts.is_open:
        return None
    if response.kind == "accepted" and response.is_current:
        return Insight(
            kind="accepted",
            text="They accepted this quotation.",
            next_step="Confirm the order, then mark it won.",
            at=response.at,
        )
    if response.kind == "accepted":
        return Insight(
            kind="accepted",
            text="They accepted an earlier version.",
            next_step="Ask them to confirm the changes.",
            at=response.at,
        )
    if response.is_current:
        return Insight(
            kind="changesRequested",
            text="They asked for changes.",
            next_step="Edit the quotation and update the link.",
            at=response.at,
        )
    return None


def detect_returns(facts: QuotationFacts) -> Insight | None:
    visits = facts.visits
    if visits.last_opened_at is None or visits.recent_return_count < MIN_RETURN_COUNT:
        return None
    is_today = visits.today_return_count >= MIN_RETURN_COUNT
    return_count = visits.today_return_count if is_today else visits.recent_return_count
    times = "twice" if return_count == 2 else f"{return_count} times"
    return Insight(
        kind="cameBack",
        text=f"They came back {times} {'today' if is_today else 'in the past week'}.",
        next_step="Call while it is fresh in their mind.",
        at=visits.last_opened_at,
    )


def detect_expiry(facts: QuotationFacts) -> Insight | None:
    remaining_days = (facts.valid_until - facts.now.date()).days
    if not facts.is_open or remaining_days > EXPIRY_NOTICE_DAYS:
        return None
    expires_at = datetime.combine(facts.valid_until + timedelta(days=1), time(), facts.now.tzinfo)
    if remaining_days < 0:
        day = "yesterday" if remaining_days == -1 else f"{-remaining_days} days ago"
        return Insight(
            kind="expired",
            text=f"It expired {day}.",
            next_step="Extend the date, or mark it lost.",
            at=expires_at,
        )
    day = {0: "today", 1: "tomorrow"}.get(remaining_days, f"in {remaining_days} days")
    return Insight(
        kind="expiringSoon",
        text=f"It expires {day}.",
        next_step="Remind them, or extend the date.",
        at=expires_at - timedelta(days=EXPIRY_NOTICE_DAYS + 1),
    )


def detect_no_opens(facts: QuotationFacts) -> Insight | None:
    # A browser without JavaScript can respond, although it never sends `open`.
    is_seen = facts.visits.open_count > 0 or facts.response is not None
    if not facts.is_open or facts.link_created_at is None or is_seen:
        return None
    link_age = facts.now - facts.link_created_at
    if link_age < NOT_OPENED_DELAY:
        return None
    return Insight(
        kind="notOpened",
        text=f"Not opened after {link_age.days} days.",
        next_step="Check that the link reached them.",
        at=facts.link_created_at + NOT_OPENED_DELAY,
    )


def detect_top_item(facts: QuotationFacts) -> Insight | None:
    if facts.visits.last_opened_at is None or len(facts.items) < 2:
        return None
    first, second = facts.items[:2]
    min_seconds = max(MIN_TOP_ITEM_SECONDS, second.seconds * MIN_TOP_ITEM_LEAD)
    if first.is_removed or first.seconds < min_seconds:
        return None
    return Insight(
        kind="topItem",
        text=f"They looked longest at {first.name}.",
        next_step="Start with it when you call.",
        at=facts.visits.last_opened_at,
    )


def detect_another_device(facts: QuotationFacts) -> Insight | None:
    visits = facts.visits
    if visits.last_new_device_at is None or visits.device_count < 2:
        return None
    return Insight(
        kind="anotherDevice",
        text=f"It was opened on {visits.device_count} different devices.",
        next_step="Ask whether anyone else is deciding.",
        at=visits.last_new_device_at,
    )


RULES: Sequence[Callable[[QuotationFacts], Insight | None]] = (
    detect_response,
    detect_returns,
    detect_expiry,
    detect_no_opens,
    detect_top_item,
    detect_another_device,
)
