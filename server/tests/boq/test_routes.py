import io
from pathlib import Path

import pytest
from PIL import Image

from candela.boq import tasks
from tests.boq.pages import parse_page
from tests.builders import create_image_bytes, create_product, create_user

SAMPLE_DIRECTORY = Path(__file__).parents[3] / "benchmarks" / "data" / "boq" / "sample"
BLANK_PAGE = create_image_bytes(color="white")


def post_pages(client, *pages):
    files = [(io.BytesIO(page), "page.jpg") for page in pages]
    return client.post("/boq", data={"pages": files}, content_type="multipart/form-data")


@pytest.fixture
def scan_url(member_client):
    return f"/boq/{post_pages(member_client, BLANK_PAGE).json['id']}"


@pytest.fixture
def stub_reader(monkeypatch):
    page = parse_page("""
        Description            Qty   Unit
        Wall light OV-WG15       6   Nos
    """)
    monkeypatch.setattr(tasks, "_read_stored_page", lambda _key: page)


def test_printed_boq_gives_its_four_rows(member_client, run_jobs):
    products = [create_product(model_no=number) for number in ("LS-DL12", "LS-TR20-BK", "OV-WG15")]
    reply = post_pages(member_client, (SAMPLE_DIRECTORY / "boq-01-page-1.jpg").read_bytes())
    run_jobs()

    scan = member_client.get(f"/boq/{reply.json['id']}").json

    assert (scan["status"], scan["progress"]) == ("review", 1)
    assert [(row["qty"], row["matchedProductId"]) for row in scan["rows"]] == [
        (24, str(products[0].id)),
        (8, str(products[1].id)),
        (3, None),
        (6, str(products[2].id)),
    ]


def test_new_scan_is_processing(member_client, scan_url):
    scan = member_client.get(scan_url).json

    assert (scan["status"], scan["progress"], scan["rows"]) == ("processing", 0, [])


def test_page_without_a_table_fails_with_advice(member_client, scan_url, run_jobs):
    run_jobs()

    scan = member_client.get(scan_url).json

    assert (scan["status"], scan["error"]) == ("failed", tasks.NO_ROWS_MESSAGE)


@pytest.mark.usefixtures("stub_reader")
def test_deleted_product_is_not_matched(member_client, scan_url, run_jobs):
    create_product(model_no="OV-WG15", deleted=True)
    run_jobs()

    assert member_client.get(scan_url).json["rows"][0]["matchedProductId"] is None


def test_retry_reads_a_failed_scan_again(member_client, scan_url, run_jobs, request):
    run_jobs()
    request.getfixturevalue("stub_reader")

    assert member_client.post(f"{scan_url}/retry").json["status"] == "processing"
    run_jobs()

    scan = member_client.get(scan_url).json
    assert (scan["status"], scan["error"], len(scan["rows"])) == ("review", None, 1)


@pytest.mark.usefixtures("stub_reader")
def test_retry_leaves_a_finished_scan_alone(member_client, scan_url, run_jobs):
    run_jobs()

    assert member_client.post(f"{scan_url}/retry").json["status"] == "review"


@pytest.mark.usefixtures("stub_reader")
def test_marking_as_imported_can_be_repeated(member_client, scan_url, run_jobs):
    run_jobs()

    replies = [member_client.post(f"{scan_url}/imported") for _ in range(2)]

    assert [reply.json["status"] for reply in replies] == ["imported", "imported"]


def test_unread_scan_cannot_be_marked_as_imported(member_client, scan_url):
    reply = member_client.post(f"{scan_url}/imported")

    assert (reply.status_code, reply.json["code"]) == (409, "scan_not_read")


def test_pages_keep_their_order(member_client):
    pages = [create_image_bytes(size=(width, 300)) for width in (100, 200)]
    scan = member_client.get(f"/boq/{post_pages(member_client, *pages).json['id']}").json

    replies = [member_client.get(url, buffered=True) for url in scan["pageUrls"]]

    assert [Image.open(io.BytesIO(reply.data)).width for reply in replies] == [100, 200]
    assert replies[0].headers["Cache-Control"] == "private, no-store"


def test_page_past_the_last_is_not_found(member_client, scan_url):
    assert member_client.get(f"{scan_url}/pages/1").status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("GET", "/pages/0"), ("POST", "/retry"), ("POST", "/imported")],
)
def test_scan_is_private_to_its_owner(client, sign_in, scan_url, method, suffix):
    colleague_client = sign_in(create_user())

    assert client.open(scan_url + suffix, method=method).status_code == 401
    assert colleague_client.open(scan_url + suffix, method=method).status_code == 404


def test_admin_reads_but_cannot_change_a_scan(admin_client, scan_url):
    assert admin_client.get(scan_url).status_code == 200
    assert admin_client.post(f"{scan_url}/retry").status_code == 403


@pytest.mark.parametrize(("page_count", "status_code"), [(0, 422), (10, 202), (11, 422)])
def test_scan_has_one_to_ten_pages(member_client, page_count, status_code):
    assert post_pages(member_client, *[BLANK_PAGE] * page_count).status_code == status_code


def test_damaged_page_is_named_and_nothing_is_stored(member_client, media_directory):
    files_before = set(media_directory.rglob("*"))

    reply = post_pages(member_client, BLANK_PAGE, b"%PDF-1.7")

    assert (reply.status_code, reply.json["code"]) == (422, "invalid_image")
    assert reply.json["message"].startswith("Page 2: ")
    assert set(media_directory.rglob("*")) == files_before
