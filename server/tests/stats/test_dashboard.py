import json
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from pathlib import Path

import pytest

from candela.company.service import get_company
from candela.stats.service import refresh_rankings
from tests.builders import build_item, create_product, create_quotation, create_user, save_row
from tests.engagement.builders import ClientPage, create_lookbook_link

CASES = json.loads((Path(__file__).parents[3] / "test-cases/stats.json").read_text("utf-8"))
NOW = datetime(2027, 1, 13, 6, tzinfo=UTC)


@pytest.fixture
def get_dashboard(admin_client, monkeypatch):
    def get(period="30d", now=NOW):
        monkeypatch.setattr("candela.stats.routes.get_current_time", lambda: now)
        return admin_client.get("/dashboard", query_string={"period": period}).json

    return get


def create_valued_quotation(owner, state, value, age_days=1, **fields):
    at = NOW - timedelta(days=age_days)
    defaults = {"created_at": at, "state_changed_at": at if state in ("won", "lost") else None}
    items = [build_item(unit_price=Decimal(str(value)), gst_rate=0)]
    return create_quotation(owner, items=items, state=state, **defaults | fields)


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_dashboard_gives_the_figures_that_my_stats_gives(member, get_dashboard, case):
    get_company().time_zone = case["timeZone"]
    for entry in case["quotations"]:
        changed_at = entry.get("stateChangedAt")
        create_valued_quotation(
            member,
            entry["state"],
            entry["grandTotal"],
            created_at=datetime.fromisoformat(entry["createdAt"]),
            state_changed_at=changed_at and datetime.fromisoformat(changed_at),
            deleted=entry.get("deleted", False),
        )
    now = datetime.fromisoformat(case["now"])

    weekly, monthly = get_dashboard("90d", now), get_dashboard("year", now)

    [row] = [row for row in weekly["members"] if row["id"] == str(member.id)]
    assert {
        "stateCounts": row["stateCounts"],
        "pipelineValue": row["pipelineValue"],
        "monthWonValue": monthly["buckets"][-1]["wonValue"],
        "firstWeekStart": weekly["buckets"][-8]["start"],
        "weeklyCounts": [bucket["quotationCount"] for bucket in weekly["buckets"][-8:]],
    } == case["expected"]


def test_only_admins_see_the_dashboard(client, member_client):
    assert member_client.get("/dashboard").status_code == 403
    assert client.get("/dashboard").status_code == 401


def test_unknown_period_is_refused(admin_client):
    assert admin_client.get("/dashboard?period=decade").status_code == 422


@pytest.mark.parametrize(("period", "expected"), [("30d", 1), ("90d", 11), ("year", 111)])
def test_period_selects_wins_by_the_date_of_the_win(member, get_dashboard, period, expected):
    created_at = NOW - timedelta(days=500)
    for value, age_days in [(1, 29), (10, 30), (100, 300), (1000, 400)]:
        create_valued_quotation(member, "won", value, age_days, created_at=created_at)

    dashboard = get_dashboard(period)

    assert dashboard["totals"]["wonValue"] == expected
    assert sum(bucket["wonValue"] for bucket in dashboard["buckets"]) == expected


def test_previous_won_value_covers_the_period_before(member, get_dashboard):
    for value, age_days in [(1, 29), (10, 30), (100, 59), (1000, 60)]:
        create_valued_quotation(member, "won", value, age_days)

    assert get_dashboard()["previousWonValue"] == 110


def test_totals_add_up_the_members(member, get_dashboard):
    colleague = create_user(name="Trade Member", active=False)
    create_valued_quotation(member, "won", 100)
    create_valued_quotation(member, "lost", 7)
    create_valued_quotation(colleague, "won", 300)
    create_valued_quotation(colleague, "viewed", 50, age_days=200)

    dashboard = get_dashboard()

    assert [(row["name"], row["wonValue"]) for row in dashboard["members"]] == [
        ("Trade Member", 300),
        ("Showroom Member", 100),
        ("Demo Admin", 0),
    ]
    assert dashboard["totals"] == {
        "pipelineValue": 50,
        "stateCounts": {"draft": 0, "sent": 0, "viewed": 1, "won": 2, "lost": 1},
        "quotationCount": 3,
        "wonValue": 400,
        "wonCount": 2,
        "lostCount": 1,
    }


def test_most_quoted_counts_each_sent_quotation_once(member, get_dashboard):
    halo, orbit = create_product(name="Halo"), create_product(name="Orbit")
    for state, age_days, products in [
        ("sent", 1, [halo, halo, halo, orbit, None]),
        ("won", 1, [orbit]),
        ("draft", 1, [halo]),
        ("sent", 40, [halo]),
    ]:
        items = [build_item(product) for product in products]
        create_quotation(member, items, state=state, created_at=NOW - timedelta(days=age_days))

    ranking = get_dashboard()["mostQuoted"]

    assert [(row["name"], row["value"]) for row in ranking] == [("Orbit", 2), ("Halo", 1)]


def test_most_viewed_ranks_catalog_products_by_time(client, member, get_dashboard, monkeypatch):
    products = [create_product(name=name) for name in ("Halo", "Orbit", "Retired", "Unseen")]
    page = ClientPage(client, create_lookbook_link(member, products).token)
    monkeypatch.setattr(
        "candela.engagement.visits.get_current_time", lambda: NOW - timedelta(hours=1)
    )
    page.send_event("open")
    monkeypatch.setattr("candela.engagement.visits.get_current_time", lambda: NOW)
    times = zip(products, [5, 30, 60, 0], strict=True)
    items = [{"productId": str(product.id), "seconds": seconds} for product, seconds in times]
    page.send_event("close", seconds=100, items=items)
    products[2].deleted = True
    save_row(products[2])

    ranking = get_dashboard()["mostViewed"]

    assert [(row["name"], row["value"]) for row in ranking] == [("Orbit", 30), ("Halo", 5)]


@pytest.mark.parametrize(
    ("min_stored_count", "elapsed_minutes", "expected_count"),
    [(1, 4, 1), (1, 6, 2), (1000, 0, 2)],
    ids=["recently stored", "worker stopped", "few quotations"],
)
def test_stored_ranking_is_used_only_while_recent_and_for_a_large_period(
    member, get_dashboard, monkeypatch, min_stored_count, elapsed_minutes, expected_count
):
    monkeypatch.setattr("candela.stats.rankings.MIN_STORED_QUOTATION_COUNT", min_stored_count)
    product = create_product()
    create_quotation(member, [build_item(product)], state="sent", created_at=NOW)
    refresh_rankings(NOW - timedelta(minutes=2))
    refresh_rankings(NOW)
    create_quotation(member, [build_item(product)], state="sent", created_at=NOW)

    dashboard = get_dashboard("year", NOW + timedelta(minutes=elapsed_minutes))

    assert [row["value"] for row in dashboard["mostQuoted"]] == [expected_count]
