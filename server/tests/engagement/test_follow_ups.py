from datetime import UTC, date, datetime, timedelta

import pytest
from sqlalchemy import event

from candela.clock import get_current_time
from candela.database import get_engine
from tests.builders import create_quotation, create_user
from tests.engagement.builders import ClientPage, create_sent_quotation, report_items


def list_insight_texts(engagement):
    return [insight["text"] for insight in engagement["insights"]]


def list_follow_up_kinds(member_client):
    return [entry["insights"][0]["kind"] for entry in member_client.get("/follow-ups").json]


def create_unopened_quotation(owner, **fields):
    return create_sent_quotation(owner, sent_at=get_current_time() - timedelta(days=3), **fields)


@pytest.mark.parametrize(
    ("first_hour", "expected"),
    [(19, "They came back twice today."), (17, "They came back twice in the past week.")],
)
def test_returns_are_counted_in_the_company_day(
    page, quotation, get_engagement, monkeypatch, first_hour, expected
):
    quotation.valid_until = date(2099, 1, 1)
    # The day changes at 18:30 UTC in India.
    for hour in range(first_hour, first_hour + 3):
        now = datetime(2027, 1, 11, hour, tzinfo=UTC)
        for module in ("summaries", "visits"):
            monkeypatch.setattr(f"candela.engagement.{module}.get_current_time", lambda n=now: n)
        page.start_next_visit()

    assert list_insight_texts(get_engagement()) == [expected]


def test_opens_by_different_devices_are_not_returns(client, page, get_engagement):
    for _ in range(3):
        ClientPage(client, page.token).send_event("open")

    assert list_insight_texts(get_engagement()) == ["It was opened on 3 different devices."]


def test_opens_without_ids_support_no_claim(client, page, get_engagement):
    for _ in range(4):
        client.post(f"/s/{page.token}/events", json={"kind": "open"})

    assert get_engagement()["insights"] == []


def test_follow_up_names_the_top_item_and_the_contact(
    page, quotation, member_client, advance_clock
):
    page.send_event("open")
    advance_clock(seconds=90)
    page.send_event("close", seconds=80, items=report_items(quotation, 60, 10))

    [follow_up] = member_client.get("/follow-ups").json

    assert follow_up["insights"][0]["text"] == "They looked longest at Orbit Chandelier."
    assert follow_up["contact"] == {
        "name": "Sample Client",
        "phone": "98765 43210",
        "quotationNumber": quotation.number,
        "linkUrl": f"https://quotes.example.com/s/{page.token}",
    }


def test_follow_ups_are_ordered_by_urgency(page, member, member_client):
    create_unopened_quotation(member)
    create_sent_quotation(member, valid_until=get_current_time().date() + timedelta(days=2))
    page.send_response()

    assert list_follow_up_kinds(member_client) == ["accepted", "expiringSoon", "notOpened"]


def test_only_the_callers_open_quotations_are_followed_up(member, member_client):
    create_unopened_quotation(member, state="won")
    create_unopened_quotation(create_user())
    create_quotation(member, valid_until=get_current_time().date())

    assert list_follow_up_kinds(member_client) == []


def test_query_count_does_not_grow_with_quotations(member, member_client):
    def count_queries():
        statements = []

        def record_statement(_connection, _cursor, statement, *_):
            statements.append(statement)

        event.listen(get_engine(), "before_cursor_execute", record_statement)
        member_client.get("/follow-ups")
        event.remove(get_engine(), "before_cursor_execute", record_statement)
        return len(statements)

    create_unopened_quotation(member)
    initial_count = count_queries()
    for _ in range(5):
        create_unopened_quotation(member)

    assert count_queries() == initial_count
