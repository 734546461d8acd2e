"""Scan through the API and the index jobs, on the development model."""

import io
from uuid import uuid4

import pytest
from PIL import Image, ImageFilter
from sqlalchemy import func, select

from candela.catalog.service import announce_catalog_change
from candela.database import session
from candela.media.images import encode_jpeg
from candela.media.service import store_image
from candela.search.index import building, storage
from candela.search.models import ScanEntry, ScanGeneration, ScanJob
from candela.search.scan.fitting import fit_projections
from candela.search.scan.signatures import PhotoIndexer
from candela.search.tasks import reconcile_index
from tests.builders import create_image_bytes, create_product, save_row

PENDANT, TABLE_LAMP, BOLLARD = "HS-PD40-TC", "HS-TM32-OC", "VD-BL60"


@pytest.fixture(scope="module")
def app(create_test_app, model_path):
    return create_test_app(scan_model_path=model_path)


@pytest.fixture(scope="module")
def empty_catalog_fit(encoder):
    projections = fit_projections(encoder, [])
    return projections, PhotoIndexer(encoder, projections)


@pytest.fixture(autouse=True)
def reuse_fit(monkeypatch, empty_catalog_fit):
    """A fit takes many seconds, so every generation gets the one for an empty catalog."""
    projections, indexer = empty_catalog_fit
    monkeypatch.setattr(building, "fit_projections", lambda _encoder, _photos: projections)
    monkeypatch.setattr(building, "PhotoIndexer", lambda _encoder, _projections: indexer)


@pytest.fixture
def finish_jobs(run_jobs):
    def run_until_idle():
        while session.scalar(select(func.count()).where(ScanJob.job_state == "queued")):
            run_jobs()

    return run_until_idle


@pytest.fixture
def add_product(app, read_packshot):
    def create_product_with_photo(model_no, **fields):
        defaults = {"catalog_image_urls": [store_image(read_packshot(model_no))]}
        return save_catalog_change(create_product(**defaults | fields))

    return create_product_with_photo


@pytest.fixture
def scan(member_client):
    return lambda photo: member_client.post(
        "/search/image", data={"image": (io.BytesIO(photo), "photo.jpg")}
    )


@pytest.fixture
def find_ids(scan, read_phone_photo):
    return lambda model_no: [hit["productId"] for hit in scan(read_phone_photo(model_no)).json]


def save_catalog_change(product):
    save_row(product)
    announce_catalog_change()
    session.commit()
    return product


def get_active_generation_id():
    return session.scalar(select(ScanGeneration.id).where(ScanGeneration.is_active))


def test_finds_the_only_product_of_a_new_catalog(add_product, finish_jobs, scan, read_phone_photo):
    pendant = add_product(PENDANT)
    finish_jobs()

    (hit,) = scan(read_phone_photo(PENDANT)).json

    assert hit.keys() == {"productId", "score"}
    assert hit["productId"] == str(pendant.id)
    assert 0.6 < hit["score"] <= 1


def test_ranks_the_photographed_product_first(add_product, finish_jobs, find_ids):
    products = {model_no: add_product(model_no) for model_no in (PENDANT, TABLE_LAMP, BOLLARD)}
    finish_jobs()

    assert [find_ids(model_no)[0] for model_no in products] == [
        str(product.id) for product in products.values()
    ]


def test_new_photo_is_searchable_after_one_job(add_product, finish_jobs, run_jobs, find_ids):
    add_product(PENDANT)
    finish_jobs()
    find_ids(PENDANT)

    bollard = add_product(BOLLARD)
    run_jobs()

    assert find_ids(BOLLARD)[0] == str(bollard.id)


def test_lists_a_product_with_two_photos_once(add_product, finish_jobs, find_ids, read_packshot):
    urls = [store_image(read_packshot(model_no)) for model_no in (PENDANT, "HS-PD40-SG")]
    pendant = add_product(PENDANT, catalog_image_urls=urls)
    finish_jobs()

    assert find_ids(PENDANT) == [str(pendant.id)]


def test_ignores_client_renders(add_product, finish_jobs, find_ids, read_packshot):
    render_urls = [store_image(read_packshot(PENDANT))]
    add_product(PENDANT, catalog_image_urls=[], render_image_urls=render_urls)
    finish_jobs()

    assert find_ids(PENDANT) == []


@pytest.mark.parametrize("change", [{"deleted": True}, {"catalog_image_urls": []}])
def test_removed_photo_stops_matching_at_once(add_product, finish_jobs, find_ids, change):
    pendant = add_product(PENDANT)
    finish_jobs()

    for name, value in change.items():
        setattr(pendant, name, value)
    save_catalog_change(pendant)

    assert find_ids(PENDANT) == []
    finish_jobs()
    assert session.scalar(select(func.count(ScanEntry.id))) == 0


def test_missing_file_does_not_block_other_photos(add_product, finish_jobs, find_ids, admin_client):
    pendant = add_product(PENDANT)
    add_product(BOLLARD, catalog_image_urls=[f"/media/{uuid4().hex}/large.jpg"])
    finish_jobs()

    assert find_ids(PENDANT) == [str(pendant.id)]
    assert admin_client.get("/admin/reindex").json["state"] == "ready"


def test_blurred_photo_matches_nothing(add_product, finish_jobs, scan, read_phone_photo):
    add_product(PENDANT)
    finish_jobs()
    photo = Image.open(io.BytesIO(read_phone_photo(PENDANT)))

    assert scan(encode_jpeg(photo.filter(ImageFilter.GaussianBlur(4)))).json == []


def test_sharp_photo_without_a_light_matches_nothing(
    add_product, finish_jobs, scan, read_phone_photo
):
    add_product(BOLLARD)
    finish_jobs()
    bookshelf = Image.open(io.BytesIO(read_phone_photo(PENDANT))).crop((0, 360, 480, 640))

    assert scan(encode_jpeg(bookshelf)).json == []


@pytest.mark.parametrize("size", [(1, 1), (3000, 2), (2, 3000)])
def test_extreme_sizes_neither_fail_nor_match(add_product, finish_jobs, scan, size):
    image = create_image_bytes(size)
    add_product(PENDANT, catalog_image_urls=[store_image(image)])
    finish_jobs()

    assert session.scalars(select(ScanEntry.is_readable)).all() == [True]
    assert scan(image).json == []


def test_refuses_a_file_that_is_not_an_image(scan):
    response = scan(b"not an image")

    assert (response.status_code, response.json["code"]) == (422, "invalid_image")


def test_reports_that_the_first_index_is_being_built(add_product, scan, read_phone_photo):
    add_product(PENDANT)

    response = scan(read_phone_photo(PENDANT))

    assert (response.status_code, response.json["code"]) == (409, "scan_indexing")


def test_search_works_at_every_step_of_a_reindex(
    add_product, finish_jobs, run_jobs, find_ids, admin_client
):
    pendant = add_product(PENDANT)
    finish_jobs()
    previous_generation_id = get_active_generation_id()

    statuses = [admin_client.post("/admin/reindex").json]
    while statuses[-1]["state"] == "indexing":
        assert find_ids(PENDANT) == [str(pendant.id)]
        run_jobs()
        statuses.append(admin_client.get("/admin/reindex").json)

    assert [status["progress"] for status in statuses] == [0, 0.4, 1]
    assert get_active_generation_id() != previous_generation_id
    assert find_ids(PENDANT) == [str(pendant.id)]


def test_photo_added_during_a_reindex_is_kept(
    add_product, finish_jobs, run_jobs, find_ids, admin_client
):
    add_product(PENDANT)
    finish_jobs()
    admin_client.post("/admin/reindex")
    run_jobs()

    bollard = add_product(BOLLARD)
    finish_jobs()

    assert find_ids(BOLLARD)[0] == str(bollard.id)


def test_repeated_requests_share_one_job(add_product, admin_client):
    for _ in range(2):
        add_product(PENDANT)
        admin_client.post("/admin/reindex")

    assert sorted(session.scalars(select(ScanJob.kind))) == ["rebuild", "update"]


def test_long_update_continues_in_further_jobs(add_product, finish_jobs, monkeypatch, admin_client):
    reconcile_index()
    finish_jobs()
    monkeypatch.setattr(building, "STEP_SECONDS", 0)

    for model_no in (PENDANT, TABLE_LAMP, BOLLARD):
        add_product(model_no)
    finish_jobs()

    assert admin_client.get("/admin/reindex").json == {
        "state": "ready",
        "progress": 1,
        "photoCount": 3,
        "indexedCount": 3,
        "error": None,
    }


def test_refits_when_the_catalog_has_grown(add_product, finish_jobs, monkeypatch):
    monkeypatch.setattr(building, "MIN_REFIT_PHOTO_COUNT", 2)
    add_product(PENDANT)
    finish_jobs()

    fitted_counts = []
    for model_no in (TABLE_LAMP, BOLLARD):
        add_product(model_no)
        finish_jobs()
        fitted_counts.append(session.scalar(select(ScanGeneration.fitted_photo_count)))

    assert fitted_counts == [1, 3]


def test_rebuilds_for_another_model_version(
    add_product, finish_jobs, scan, find_ids, read_phone_photo, monkeypatch
):
    pendant = add_product(PENDANT)
    finish_jobs()
    monkeypatch.setattr(storage, "METHOD_VERSION", storage.METHOD_VERSION + 1)
    assert scan(read_phone_photo(PENDANT)).json["code"] == "scan_indexing"

    reconcile_index()
    finish_jobs()

    assert find_ids(PENDANT) == [str(pendant.id)]


def test_failed_reindex_is_reported_and_keeps_the_index(
    add_product, finish_jobs, find_ids, admin_client, monkeypatch
):
    pendant = add_product(PENDANT)
    finish_jobs()
    monkeypatch.setattr(building, "fit_projections", lambda *_: 1 / 0)

    admin_client.post("/admin/reindex")
    finish_jobs()

    assert admin_client.get("/admin/reindex").json["state"] == "failed"
    assert find_ids(PENDANT) == [str(pendant.id)]
