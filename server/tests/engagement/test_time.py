from uuid import uuid4

import pytest

from tests.builders import build_item
from tests.engagement.builders import ClientPage, create_sent_quotation, report_items


@pytest.fixture
def open_page(page, advance_clock):
    """A page that was opened a minute ago."""
    page.send_event("open")
    advance_clock(seconds=60)
    return page


def list_item_figures(engagement):
    return [(item["name"], item["viewCount"], item["seconds"]) for item in engagement["items"]]


def test_repeated_and_late_events_add_no_time(open_page, get_engagement):
    for kind, seconds in [("heartbeat", 10), ("close", 30), ("close", 30), ("heartbeat", 20)]:
        open_page.send_event(kind, seconds=seconds)

    assert get_engagement()["totalSeconds"] == 30


def test_time_is_capped_at_the_age_of_the_visit(open_page, get_engagement):
    open_page.send_event("close", seconds=86_400)

    assert get_engagement()["totalSeconds"] == 63


def test_hidden_hours_add_no_time(open_page, get_engagement, advance_clock):
    open_page.send_event("close", seconds=20)
    advance_clock(hours=8)

    open_page.send_event("close", seconds=30)

    assert get_engagement()["totalSeconds"] == 30


def test_items_are_ranked_by_time_over_all_visits(
    open_page, quotation, get_engagement, advance_clock
):
    open_page.send_event("close", seconds=40, items=report_items(quotation, 10, 25))
    open_page.start_next_visit()
    advance_clock(seconds=30)
    open_page.send_event("close", seconds=12, items=report_items(quotation, 9))

    engagement = get_engagement()

    assert engagement["totalSeconds"] == 52
    assert list_item_figures(engagement) == [("Kupol Pendant", 1, 25), ("Orbit Chandelier", 2, 19)]


def test_item_times_never_exceed_the_visit(open_page, quotation, get_engagement):
    open_page.send_event("close", seconds=20, items=report_items(quotation, 300, 100))

    assert [item["seconds"] for item in get_engagement()["items"]] == [15, 5]


def test_repeated_item_view_counts_once_per_visit(open_page, products, get_engagement):
    for _ in range(3):
        open_page.send_event("itemView", productId=str(products[1].id))

    assert list_item_figures(get_engagement()) == [
        ("Kupol Pendant", 1, 0),
        ("Orbit Chandelier", 0, 0),
    ]


@pytest.mark.parametrize("field", ["itemId", "productId", "unrelated"])
def test_item_that_the_quotation_does_not_hold_is_ignored(open_page, get_engagement, field):
    assert open_page.send_event("itemView", **{field: str(uuid4())}).status_code == 204

    assert [item["viewCount"] for item in get_engagement()["items"]] == [0, 0]


def test_one_product_in_two_rooms_has_two_times(
    client, member, member_client, products, advance_clock
):
    items = [build_item(products[0], room=room) for room in ("Living", "Bedroom")]
    quotation = create_sent_quotation(member, items=items)
    page = ClientPage(client, quotation.share_token)
    page.send_event("open")
    advance_clock(seconds=60)

    page.send_event("close", seconds=40, items=report_items(quotation, 5, 30))

    reply = member_client.get(f"/engagement/{quotation.id}").json
    assert [(item["room"], item["seconds"]) for item in reply["items"]] == [
        ("Bedroom", 30),
        ("Living", 5),
    ]


def test_removed_item_keeps_its_time(open_page, quotation, get_engagement):
    open_page.send_event("close", seconds=40, items=report_items(quotation, 30, 5))

    del quotation.items[0]

    first = get_engagement()["items"][0]
    assert (first["name"], first["seconds"], first["isRemoved"]) == ("Orbit Chandelier", 30, True)


def test_events_without_ids_join_the_latest_visit_without_ids(
    client, page, products, get_engagement, advance_clock
):
    url = f"/s/{page.token}/events"
    client.post(url, json={"kind": "open"})
    advance_clock(seconds=60)

    client.post(url, json={"kind": "itemView", "productId": str(products[0].id)})
    client.post(url, json={"kind": "close", "seconds": 42})

    engagement = get_engagement()
    assert (engagement["totalSeconds"], engagement["items"][0]["viewCount"]) == (42, 1)


@pytest.mark.parametrize(
    ("kind", "elapsed_seconds", "expected"),
    [("heartbeat", 14, True), ("heartbeat", 15, False), ("close", 0, False), ("open", 0, True)],
)
def test_visit_is_live_until_it_closes_or_misses_three_heartbeats(
    open_page, get_engagement, advance_clock, kind, elapsed_seconds, expected
):
    open_page.send_event(kind, seconds=10)
    advance_clock(seconds=elapsed_seconds)

    assert get_engagement()["visits"][0]["isLive"] is expected
