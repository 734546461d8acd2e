from typing import IO
from uuid import UUID

from candela.auth.ownership import get_readable, get_writable
from candela.boq.models import BoqScan
from candela.clock import get_current_time
from candela.database import session
from candela.errors import ConflictError, InvalidInputError, NotFoundError, TooLargeError
from candela.jobs.queue import enqueue_job
from candela.media.images import decode_image, encode_jpeg
from candela.media.service import store_private_file
from candela.team.models import User

MAX_PAGE_COUNT = 10
MAX_PAGE_SIDE = 2400
_PAGE_QUALITY = 90


def _encode_page(file: IO[bytes], page_number: int) -> bytes:
    try:
        return encode_jpeg(decode_image(file, MAX_PAGE_SIDE), _PAGE_QUALITY)
    except (InvalidInputError, TooLargeError) as error:
        error.message = f"Page {page_number}: {error.message}"
        raise


def create_scan(owner: User, files: list[IO[bytes]]) -> BoqScan:
    if len(files) > MAX_PAGE_COUNT:
        message = f"A scan can have up to {MAX_PAGE_COUNT} pages."
        raise InvalidInputError("too_many_pages", message, field="pages")
    # Every page is decoded before any is stored, so that a refusal leaves no files behind.
    pages = [_encode_page(file, number) for number, file in enumerate(files, start=1)]
    page_keys = [store_private_file("page.jpg", page) for page in pages]
    scan = BoqScan(owner_id=owner.id, page_keys=page_keys)
    enqueue_job(scan)
    return scan


def get_page_key(scan_id: UUID, page_index: int, user: User) -> str:
    page_keys = get_readable(BoqScan, scan_id, user).page_keys
    if page_index >= len(page_keys):
        raise NotFoundError()
    return page_keys[page_index]


def retry_scan(scan_id: UUID, user: User) -> BoqScan:
    """Read a failed scan again. Any other scan is left as it is, so a repeated call is safe."""
    scan = get_writable(BoqScan, scan_id, user)
    session.refresh(scan, with_for_update=True)
    if scan.status == "failed":
        enqueue_job(scan)
    return scan


def mark_scan_imported(scan_id: UUID, user: User) -> BoqScan:
    scan = get_writable(BoqScan, scan_id, user)
    if scan.status in ("processing", "failed"):
        raise ConflictError("scan_not_read", "This BOQ has no rows to import yet.")
    scan.imported_at = scan.imported_at or get_current_time()
    return scan
