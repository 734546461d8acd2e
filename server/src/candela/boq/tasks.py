from dataclasses import asdict
from threading import Lock

from sqlalchemy import select

from candela.boq.extraction import extract_matched_rows
from candela.boq.matching.matcher import RowMatcher
from candela.boq.models import BoqRow, BoqScan
from candela.boq.page import Page
from candela.boq.service import MAX_PAGE_SIDE
from candela.catalog.models import Product
from candela.database import session
from candela.jobs.runner import JobError, handle_job, report_progress
from candela.media.images import decode_image
from candela.media.storage import get_storage
from candela.search.describe.service import get_describe_index

NO_ROWS_MESSAGE = (
    "No items could be read. Photograph each page flat and in focus, with the whole table in view."
)

# Reading a page takes two cores and several hundred megabytes, so concurrent scans take turns.
_reading_lock = Lock()


def _read_stored_page(key: str) -> Page:
    # The web process imports this module too, and must not load OpenCV or onnxruntime for it.
    from candela.boq.ocr.reader import read_page

    with _reading_lock:
        return read_page(decode_image(get_storage().read(key), MAX_PAGE_SIDE))


def _create_matcher() -> RowMatcher:
    products = session.execute(select(Product.id, Product.model_no).where(~Product.deleted))
    return RowMatcher({product.id: product.model_no for product in products}, get_describe_index())


@handle_job(BoqScan, timeout_seconds=600)
def read_scan(scan: BoqScan) -> None:
    pages = []
    for key in scan.page_keys:
        pages.append(_read_stored_page(key))
        report_progress(scan, len(pages) / len(scan.page_keys))
    rows = extract_matched_rows(pages, _create_matcher())
    if not rows:
        raise JobError(NO_ROWS_MESSAGE)
    scan.rows = [BoqRow(position=position, **asdict(row)) for position, row in enumerate(rows)]
