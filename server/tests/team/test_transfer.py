import pytest

from tests.builders import create_customer, create_quotation, create_user, save_row


@pytest.fixture
def former_member(app):
    return create_user(active=False)


@pytest.fixture
def transfer(admin_client):
    def post_transfer(from_user, to_user):
        body = {"toUserId": str(to_user.id)}
        return admin_client.post(f"/users/{from_user.id}/transfer", json=body)

    return post_transfer


def set_active(user, active):
    user.active = active
    save_row(user)


def test_open_quotations_move_with_their_customers_and_links(
    transfer, former_member, member, member_client
):
    viewed = create_quotation(former_member, state="viewed", share_token="the-token")
    create_quotation(former_member, state="won")
    cursor = member_client.get("/sync").json["cursor"]

    result = transfer(former_member, member).json

    page = member_client.get("/sync", query_string={"since": cursor}).json
    assert result == {"quotationCount": 1, "customerCount": 1}
    assert [(row["number"], row["shareToken"]) for row in page["quotations"]] == [
        (viewed.number, "the-token")
    ]
    assert [row["id"] for row in page["customers"]] == [str(viewed.customer_id)]


def test_closed_quotation_keeps_a_customer_of_its_own_owner(transfer, former_member, member):
    customer = create_customer(former_member, name="Shared Client")
    create_quotation(former_member, customer=customer)
    won = create_quotation(former_member, customer=customer, state="won")

    transfer(former_member, member)

    assert customer.owner_id == member.id
    assert (won.customer.name, won.customer.owner_id) == ("Shared Client", former_member.id)
    assert won.version == 1


def test_former_owners_phone_is_told_to_drop_them(transfer, former_member, member, sign_in):
    quotation = create_quotation(former_member, customer=None)
    transfer(former_member, member)
    set_active(former_member, True)

    page = sign_in(former_member).get("/sync").json

    assert page["removed"] == [{"type": "quotations", "id": str(quotation.id)}]
    assert page["quotations"] == []


def test_quotation_transferred_back_is_no_longer_removed(transfer, former_member, member, sign_in):
    create_quotation(former_member)
    transfer(former_member, member)
    set_active(former_member, True)
    set_active(member, False)

    transfer(member, former_member)

    page = sign_in(former_member).get("/sync").json
    assert (page["removed"], len(page["quotations"])) == ([], 1)


def test_active_members_quotations_cannot_be_transferred(transfer, member, admin):
    assert transfer(member, admin).json["code"] == "member_active"


def test_recipient_must_be_active(transfer, former_member):
    assert list(transfer(former_member, former_member).json["details"]) == ["toUserId"]
