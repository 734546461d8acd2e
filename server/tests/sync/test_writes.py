from uuid import uuid4

import pytest

from candela.database import session
from candela.quotations.models import Quotation
from tests.builders import (
    build_item,
    build_quotation_body,
    build_timestamp,
    create_customer,
    create_user,
    save_row,
)


def edit_quantity(quotation, qty, seconds_from_now=0):
    items = [{**quotation["items"][0], "qty": qty}]
    return {**quotation, "items": items, "updatedAt": build_timestamp(seconds_from_now)}


def set_state(quotation, state, seconds_from_now=0):
    return {**quotation, "state": state, "stateChangedAt": build_timestamp(seconds_from_now)}


def share_and_open(quotation):
    row = session.get_one(Quotation, quotation["id"])
    row.state, row.share_token, row.open_count = "viewed", "the-token", 1
    save_row(row)


@pytest.fixture
def draft(put, member):
    customer_id = str(create_customer(member).id)
    return put(build_quotation_body(customerId=customer_id, updatedAt=build_timestamp(-600)))


@pytest.fixture
def get_earlier_versions(member_client, draft):
    def get_reasons_and_quantities():
        versions = member_client.get(f"/quotations/{draft['id']}/versions").json
        return [(version["reason"], version["items"][0]["qty"]) for version in versions]

    return get_reasons_and_quantities


def test_totals_are_recalculated(put):
    stored = put(build_quotation_body(items=[build_item(qty=2, discountPct=10)], grandTotal=1))

    assert (stored["subtotal"], stored["taxTotal"], stored["grandTotal"]) == (1800, 324, 2124)


def test_half_a_paisa_rounds_up(put):
    item = build_item(unit_price="1024.85", discountPct=50, gstRate=0)

    assert put(build_quotation_body(items=[item]))["grandTotal"] == 512.43


def test_server_owned_fields_cannot_be_set(put, member):
    stored = put(
        build_quotation_body(
            ownerId=str(uuid4()), shareToken="chosen", sentAt=build_timestamp(), openCount=9
        )
    )

    assert stored["ownerId"] == str(member.id)
    assert (stored["shareToken"], stored["sentAt"], stored["openCount"]) == (None, None, 0)


def test_valid_until_does_not_drift(put):
    stored = put(put(put(build_quotation_body(validUntil="2027-01-31"))))

    assert stored["validUntil"] == "2027-01-31"


def test_items_keep_their_order_through_edits(put, member_client):
    first, second, third = (build_item(name_snapshot=name) for name in "ABC")
    stored = put(build_quotation_body(items=[first, second]))

    put({**stored, "items": [third, first], "updatedAt": build_timestamp()})

    [pulled] = member_client.get("/sync").json["quotations"]
    assert pulled["items"] == [third, first]


def test_edit_raises_the_version(put, draft, get_earlier_versions):
    stored = put(edit_quantity(draft, 5))

    assert (stored["version"], stored["conflict"]) == (2, None)
    assert get_earlier_versions() == []


def test_unchanged_content_keeps_the_version(put, draft):
    assert put({**draft, "updatedAt": build_timestamp()})["version"] == 1


def test_later_edit_wins_and_the_loser_is_kept(put, draft, get_earlier_versions):
    put(edit_quantity(draft, 5, -60))

    stored = put(edit_quantity(draft, 7, -30))

    assert (stored["items"][0]["qty"], stored["conflict"]) == (7, "won")
    assert get_earlier_versions() == [("conflict", 5)]


def test_earlier_edit_loses_and_is_kept(put, draft, get_earlier_versions):
    put(edit_quantity(draft, 5, -30))

    stored = put(edit_quantity(draft, 7, -60))

    assert (stored["items"][0]["qty"], stored["conflict"]) == (5, "lost")
    assert stored["earlierVersionCount"] == 1
    assert get_earlier_versions() == [("conflict", 7)]


def test_future_edit_time_is_clamped(put, draft):
    put(edit_quantity(draft, 5, 86_400))

    assert put(edit_quantity(draft, 7))["items"][0]["qty"] == 7


def test_retry_after_a_lost_reply_stores_one_quotation(put, member_client):
    body = build_quotation_body(writeId=str(uuid4()))

    assert put(body) == put(body)
    assert len(member_client.get("/sync").json["quotations"]) == 1


def test_repeated_write_id_does_not_undo_a_later_edit(put, draft, get_earlier_versions):
    first_write = {**edit_quantity(draft, 5, 86_400), "writeId": str(uuid4())}
    put(edit_quantity(put(first_write), 7))

    stored = put(first_write)

    assert (stored["items"][0]["qty"], stored["version"]) == (7, 3)
    assert get_earlier_versions() == []


def test_repeated_write_id_repeats_the_conflict(put, draft, get_earlier_versions):
    put(edit_quantity(draft, 5))
    losing_write = {**edit_quantity(draft, 7, -60), "writeId": str(uuid4())}
    put(losing_write)

    assert put(losing_write)["conflict"] == "lost"
    assert get_earlier_versions() == [("conflict", 7)]


def test_edit_of_a_shared_quotation_keeps_what_the_client_saw(put, draft, get_earlier_versions):
    share_and_open(draft)

    put(edit_quantity(draft, 5))

    assert get_earlier_versions() == [("sharedEdit", 1)]


def test_edit_of_a_sent_quotation_without_a_link_keeps_what_was_sent(
    put, draft, get_earlier_versions
):
    sent = put(set_state(draft, "sent"))

    put(edit_quantity(sent, 5))

    assert get_earlier_versions() == [("sharedEdit", 1)]


def test_stale_draft_keeps_its_edit_and_leaves_the_state_and_link(put, draft):
    share_and_open(draft)

    stored = put(edit_quantity(draft, 5))

    assert stored["items"][0]["qty"] == 5
    assert (stored["state"], stored["shareToken"]) == ("viewed", "the-token")


def test_stale_sent_copy_keeps_its_edit_and_leaves_it_won(put, draft):
    sent = put(set_state(draft, "sent", -60))
    put(set_state(sent, "won", -30))

    stored = put(edit_quantity(sent, 5))

    assert (stored["items"][0]["qty"], stored["state"]) == (5, "won")


def test_state_change_from_an_unedited_stale_copy_is_no_conflict(put, draft, get_earlier_versions):
    put(edit_quantity(draft, 5))

    stored = put(set_state(draft, "won"))

    assert (stored["items"][0]["qty"], stored["state"], stored["conflict"]) == (5, "won", None)
    assert get_earlier_versions() == []


def test_state_changes_even_when_the_content_loses(put, draft):
    put(edit_quantity(draft, 5))

    stored = put(set_state(edit_quantity(draft, 7, -60), "lost"))

    assert (stored["items"][0]["qty"], stored["state"]) == (5, "lost")


def test_revert_gives_sent(put, draft):
    share_and_open(draft)
    won = put(set_state(draft, "won", -30))

    assert put(set_state(won, "sent"))["state"] == "sent"


def test_marking_a_stale_draft_sent_does_not_undo_viewed(put, draft):
    share_and_open(draft)

    assert put(set_state(draft, "sent"))["state"] == "viewed"


@pytest.mark.parametrize("state", ["draft", "viewed"])
def test_phone_cannot_set_draft_or_viewed(put, draft, state):
    sent = put(set_state(draft, "sent", -30))

    assert put(set_state(sent, state))["state"] == "sent"


def test_leaving_draft_sets_sent_at(put, draft):
    stored = put(set_state(draft, "won"))

    assert stored["sentAt"] == stored["stateChangedAt"]


@pytest.mark.parametrize("missing", [{"customerId": None}, {"items": []}])
def test_state_change_needs_a_customer_and_an_item(put, draft, missing):
    error = put({**set_state(draft, "won"), **missing}, expected_status=422)

    assert error["code"] == "quotation_incomplete"


def test_deleted_draft_syncs_as_a_tombstone(put, draft, member_client):
    put({**draft, "deleted": True, "updatedAt": build_timestamp()})

    assert [row["deleted"] for row in member_client.get("/sync").json["quotations"]] == [True]


def test_stale_delete_of_a_sent_quotation_is_refused(put, draft):
    share_and_open(draft)

    error = put({**draft, "deleted": True, "updatedAt": build_timestamp()}, expected_status=409)

    assert error["code"] == "quotation_not_draft"


def test_marking_won_restores_a_draft_that_another_device_deleted(put, draft):
    put({**draft, "deleted": True, "updatedAt": build_timestamp()})

    stored = put(set_state(draft, "won", -60))

    assert (stored["state"], stored["deleted"]) == ("won", False)


def test_same_number_from_three_devices_gets_suffixes(put):
    numbers = [put(build_quotation_body(number="Q-2027-SM0007"))["number"] for _ in range(3)]

    assert numbers == ["Q-2027-SM0007", "Q-2027-SM0007-2", "Q-2027-SM0007-3"]


def test_number_never_changes(put, draft):
    assert put({**edit_quantity(draft, 5), "number": "Q-2027-SM9999"})["number"] == draft["number"]


def test_customer_must_have_the_same_owner(put):
    customer_id = str(create_customer(create_user()).id)

    error = put(build_quotation_body(customerId=customer_id), expected_status=422)

    assert error["code"] == "unknown_customer"


def test_customer_must_be_sent_first(put):
    error = put(build_quotation_body(customerId=str(uuid4())), expected_status=422)

    assert error["code"] == "unknown_customer"


def test_refused_write_leaves_later_writes_working(put, member_client):
    error = put(build_quotation_body(items=[{**build_item(), "qty": 0}]), expected_status=422)
    valid = put(build_quotation_body())

    assert list(error["details"]) == ["items.0.qty"]
    assert [row["id"] for row in member_client.get("/sync").json["quotations"]] == [valid["id"]]


def test_duplicate_item_ids_are_refused(put):
    put(build_quotation_body(items=[build_item()] * 2), expected_status=422)


def test_largest_quotation_is_stored_exactly(put):
    items = [build_item(qty=9999, unit_price="9999999.99", gstRate=28) for _ in range(500)]

    assert put(build_quotation_body(items=items))["grandTotal"] == 63_993_599_936_005


def test_more_than_500_items_are_refused(put):
    put(build_quotation_body(items=[build_item() for _ in range(501)]), expected_status=422)


def test_earlier_customer_edit_loses(put):
    customer = {"id": str(uuid4()), "name": "Newer", "updatedAt": build_timestamp()}
    put(customer, "customers")

    stored = put({**customer, "name": "Older", "updatedAt": build_timestamp(-60)}, "customers")

    assert (stored["name"], stored["conflict"]) == ("Newer", "lost")


def test_basket_is_stored_under_its_owners_id(put, member):
    product_ids = [str(uuid4()), str(uuid4())]
    body = {"id": str(member.id), "productIds": product_ids, "updatedAt": build_timestamp()}

    assert put(body, "baskets")["productIds"] == product_ids


def test_basket_under_another_id_is_refused(put):
    body = {"id": str(uuid4()), "productIds": [], "updatedAt": build_timestamp()}

    put(body, "baskets", expected_status=404)


def test_write_notifies_only_the_owner(put, member, events):
    events.drain()

    put(build_quotation_body())

    assert [(event.name, event.user_id) for event in events.drain()] == [("sync", str(member.id))]
