from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Event
from uuid import uuid4

import pytest
from sqlalchemy import text, update

from candela.catalog.models import Product
from candela.clock import get_current_time
from candela.customers.models import Customer
from candela.database import session
from candela.sync import pages
from candela.sync.models import SyncRevision
from candela.sync.revisions import allocate_revision, mark_changed
from candela.sync.tasks import prune_sync_history
from tests.builders import (
    build_item,
    build_quotation_body,
    build_timestamp,
    create_customer,
    create_product,
    create_quotation,
    create_user,
    save_row,
)
from tests.support.processes import wait_until


def pull_page(client, cursor=""):
    response = client.get("/sync", query_string={"since": cursor})
    assert response.status_code == 200
    return response.json


def pull_all_pages(client, cursor=""):
    result = [pull_page(client, cursor)]
    while result[-1]["hasMore"]:
        result.append(pull_page(client, result[-1]["cursor"]))
    return result


def collect_values(sync_pages, document_type, field="id"):
    return [document[field] for page in sync_pages for document in page[document_type]]


def test_first_page_has_the_catalog_company_and_user(member, member_client):
    create_product(model_no="LS-DL12")

    page = pull_page(member_client)

    assert collect_values([page], "products", "modelNo") == ["LS-DL12"]
    assert page["company"]["timeZone"] == "Asia/Kolkata"
    assert page["user"]["id"] == str(member.id)
    assert (page["hasMore"], page["reset"]) == (False, False)


def test_admin_receives_only_their_own_documents(member, admin, admin_client):
    create_quotation(member)
    own = create_quotation(admin)

    page = pull_page(admin_client)

    assert collect_values([page], "quotations") == [str(own.id)]
    assert collect_values([page], "customers") == [str(own.customer_id)]


def test_idle_page_is_empty_and_keeps_the_cursor(member, member_client):
    create_quotation(member)
    cursor = pull_page(member_client)["cursor"]

    page = pull_page(member_client, cursor)

    assert (page["quotations"], page["company"], page["cursor"]) == ([], None, cursor)


def test_page_has_only_what_changed_after_the_cursor(member_client):
    create_product(model_no="OLD")
    cursor = pull_page(member_client)["cursor"]
    create_product(model_no="NEW")

    assert collect_values([pull_page(member_client, cursor)], "products", "modelNo") == ["NEW"]


def test_company_edit_reaches_members(member_client, admin_client):
    cursor = pull_page(member_client)["cursor"]

    admin_client.put("/company", json={"name": "Sample Lighting Co."})

    assert pull_page(member_client, cursor)["company"]["name"] == "Sample Lighting Co."


def test_one_transaction_is_split_across_pages(member_client):
    revision = allocate_revision()
    session.add_all(
        Product(model_no=f"M{index}", name="Lamp", price=1, revision=revision)
        for index in range(2001)
    )

    result = pull_all_pages(member_client)

    assert [len(page["products"]) for page in result] == [1000, 1000, 1]
    assert len(set(collect_values(result, "products"))) == 2001


def test_items_count_towards_the_page_size(member, member_client, monkeypatch):
    monkeypatch.setattr(pages, "PAGE_CAPACITY", 10)
    for _ in range(3):
        create_quotation(member, [build_item() for _ in range(6)], customer=None)

    assert [len(page["quotations"]) for page in pull_all_pages(member_client)] == [2, 1]


def test_document_edited_between_pages_is_sent_again(member, member_client, monkeypatch):
    monkeypatch.setattr(pages, "PAGE_CAPACITY", 1)
    first, _second = create_customer(member, name="A"), create_customer(member, name="B")
    cursor = pull_page(member_client)["cursor"]
    first.name = "A edited"
    save_row(first)

    result = pull_all_pages(member_client, cursor)

    assert collect_values(result, "customers", "name") == ["B", "A edited"]


def test_transaction_that_commits_late_is_not_skipped(app, member, member_client):
    member_id, has_started, may_commit = member.id, Event(), Event()

    def write_customer(name, commit_signal=None):
        with app.app_context():
            customer = Customer(owner_id=member_id, name=name)
            mark_changed(customer)
            session.add(customer)
            session.flush()
            has_started.set()
            assert commit_signal is None or commit_signal.wait(30)
            session.commit()

    count_waiting = text(
        "SELECT count(*) FROM pg_locks JOIN pg_database ON pg_database.oid = database "
        "WHERE NOT granted AND datname = current_database()"
    )
    with ThreadPoolExecutor() as executor:
        executor.submit(write_customer, "Slow", may_commit)
        has_started.wait(30)
        fast_write = executor.submit(write_customer, "Fast")
        wait_until(lambda: fast_write.done() or session.scalar(count_waiting))
        during = pull_page(member_client)
        may_commit.set()
    after = pull_page(member_client, during["cursor"])

    assert sorted(collect_values([during, after], "customers", "name")) == ["Fast", "Slow"]


def test_reader_misses_nothing_among_concurrent_writers(member, sign_in, monkeypatch):
    monkeypatch.setattr(pages, "PAGE_CAPACITY", 7)
    reader, *writers = (sign_in(member) for _ in range(7))

    def write_customers(client):
        customer_ids = [str(uuid4()) for _ in range(15)]
        for customer_id in customer_ids:
            body = {"name": "Client", "updatedAt": build_timestamp()}
            assert client.put(f"/docs/customers/{customer_id}", json=body).status_code == 200
        return customer_ids

    result = [pull_page(reader)]
    with ThreadPoolExecutor(len(writers)) as executor:
        futures = [executor.submit(write_customers, client) for client in writers]
        while not all(future.done() for future in futures):
            result.append(pull_page(reader, result[-1]["cursor"]))
    result += pull_all_pages(reader, result[-1]["cursor"])

    written_ids = [customer_id for future in futures for customer_id in future.result()]
    assert sorted(collect_values(result, "customers")) == sorted(written_ids)


def test_concurrent_inserts_of_one_number_all_survive(member, sign_in):
    def insert_quotation(client):
        body = build_quotation_body(number="Q-2027-SM0007")
        return client.put(f"/docs/quotations/{body['id']}", json=body).json["number"]

    with ThreadPoolExecutor(6) as executor:
        numbers = set(executor.map(insert_quotation, [sign_in(member) for _ in range(6)]))

    assert len(numbers) == 6


@pytest.mark.parametrize(
    "cursor", ["nonsense", f"{'0' * 32}.{10**30}.{'0' * 32}", f"{'0' * 32}.-1.{'0' * 32}"]
)
def test_unusable_cursor_starts_from_the_beginning(member_client, cursor):
    create_product()

    page = pull_page(member_client, cursor)

    assert (page["reset"], len(page["products"])) == (True, 1)


def test_reset_command_invalidates_cursors(app, member_client):
    create_product()
    cursor = pull_page(member_client)["cursor"]

    app.test_cli_runner().invoke(args=["reset-sync"], catch_exceptions=False)

    assert pull_page(member_client, cursor)["reset"] is True


def test_pruned_history_still_gives_every_document(member_client, monkeypatch):
    monkeypatch.setattr(pages, "PAGE_CAPACITY", 1)
    create_customer(create_user())
    product_ids = [str(create_product().id) for _ in range(3)]
    long_ago = get_current_time() - timedelta(days=365)
    session.execute(update(SyncRevision).values(created_at=long_ago))

    prune_sync_history()

    assert collect_values(pull_all_pages(member_client), "products") == product_ids
