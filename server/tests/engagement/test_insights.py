from dataclasses import replace
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from candela.engagement.insights import (
    ItemTime,
    QuotationFacts,
    ResponseFacts,
    VisitSummary,
    list_follow_up_insights,
    list_insights,
)

NOW = datetime(2027, 1, 11, 10, 0, tzinfo=ZoneInfo("Asia/Kolkata"))


def build_visits(age=timedelta(hours=1), **overrides):
    opened_at = NOW - age
    visits = VisitSummary(
        open_count=1,
        device_count=1,
        first_opened_at=opened_at,
        last_opened_at=opened_at,
        last_new_device_at=opened_at,
    )
    return replace(visits, **overrides)


def build_facts(**overrides):
    facts = QuotationFacts(
        now=NOW,
        is_open=True,
        valid_until=date(2027, 2, 28),
        link_created_at=NOW - timedelta(days=1),
        response=None,
        visits=build_visits(),
        items=[],
    )
    return replace(facts, **overrides)


def list_texts(**overrides):
    return [insight.text for insight in list_insights(build_facts(**overrides))]


def test_one_plain_visit_supports_no_claim():
    assert list_texts() == []


@pytest.mark.parametrize(
    ("seconds", "expected"),
    [
        ([168, 75], ["They looked longest at Orbit."]),
        ([15, 0], ["They looked longest at Orbit."]),
        ([50, 40], ["They looked longest at Orbit."]),
        ([49, 40], []),
        ([14, 0], []),
        ([300], []),
    ],
)
def test_top_item_needs_enough_time_and_a_clear_lead(seconds, expected):
    items = [ItemTime(*item) for item in zip(["Orbit", "Kupol"], seconds, strict=False)]

    assert list_texts(items=items) == expected


def test_runner_up_is_not_promoted_when_the_top_item_is_removed():
    items = [ItemTime("Orbit", 200, is_removed=True), ItemTime("Kupol", 90), ItemTime("Halo", 5)]

    assert list_texts(items=items) == []


@pytest.mark.parametrize(
    ("today_count", "recent_count", "expected"),
    [
        (3, 5, ["They came back 3 times today."]),
        (1, 2, ["They came back twice in the past week."]),
        (1, 1, []),
    ],
)
def test_came_back_needs_two_returns(today_count, recent_count, expected):
    visits = build_visits(today_return_count=today_count, recent_return_count=recent_count)

    assert list_texts(visits=visits) == expected


def test_second_device_is_reported():
    visits = build_visits(open_count=2, device_count=2)

    assert list_texts(visits=visits) == ["It was opened on 2 different devices."]


@pytest.mark.parametrize(
    ("link_age", "expected"),
    [
        (timedelta(hours=47, minutes=59), []),
        (timedelta(hours=48), ["Not opened after 2 days."]),
        (timedelta(days=5, hours=23), ["Not opened after 5 days."]),
    ],
)
def test_not_opened_starts_after_two_days(link_age, expected):
    assert list_texts(visits=VisitSummary(), link_created_at=NOW - link_age) == expected


def test_answered_quotation_is_not_called_unopened():
    texts = list_texts(
        visits=VisitSummary(),
        link_created_at=NOW - timedelta(days=5),
        response=ResponseFacts("accepted", True, NOW),
    )

    assert texts == ["They accepted this quotation."]


def test_quotation_without_a_link_is_not_called_unopened():
    assert list_texts(visits=VisitSummary(), link_created_at=None) == []


@pytest.mark.parametrize(
    ("day", "expected"),
    [
        (15, []),
        (14, ["It expires in 3 days."]),
        (12, ["It expires tomorrow."]),
        (11, ["It expires today."]),
        (10, ["It expired yesterday."]),
        (6, ["It expired 5 days ago."]),
    ],
)
def test_expiry_counts_calendar_days(day, expected):
    assert list_texts(valid_until=date(2027, 1, day)) == expected


@pytest.mark.parametrize(
    ("kind", "is_current", "expected"),
    [
        ("accepted", True, ["They accepted this quotation."]),
        ("accepted", False, ["They accepted an earlier version."]),
        ("changesRequested", True, ["They asked for changes."]),
        ("changesRequested", False, []),
    ],
)
def test_response_is_described_against_the_current_version(kind, is_current, expected):
    assert list_texts(response=ResponseFacts(kind, is_current, NOW)) == expected


def test_closed_quotation_keeps_its_observations_without_next_steps():
    facts = build_facts(
        is_open=False,
        valid_until=date(2027, 1, 12),
        response=ResponseFacts("accepted", True, NOW),
        visits=build_visits(device_count=2),
    )

    insights = list_insights(facts)

    assert [(insight.kind, insight.next_step) for insight in insights] == [("anotherDevice", None)]


def test_closed_quotation_needs_no_follow_up():
    assert (
        list_follow_up_insights(build_facts(is_open=False, visits=build_visits(device_count=2)))
        == []
    )


def test_response_is_the_most_urgent_follow_up():
    facts = build_facts(
        valid_until=date(2027, 1, 12),
        response=ResponseFacts("accepted", True, NOW - timedelta(days=30)),
        visits=build_visits(today_return_count=3, recent_return_count=3),
    )

    assert list_follow_up_insights(facts)[0].kind == "accepted"


def test_old_activity_gives_way_to_the_next_follow_up():
    facts = build_facts(
        valid_until=date(2027, 1, 12),
        visits=build_visits(age=timedelta(days=4), recent_return_count=3),
    )

    assert list_follow_up_insights(facts)[0].kind == "expiringSoon"


def test_long_expired_quotation_needs_no_follow_up():
    assert list_follow_up_insights(build_facts(valid_until=date(2027, 1, 1))) == []
