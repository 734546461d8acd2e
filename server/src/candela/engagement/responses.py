"""Records a client's acceptance of a quotation or request for changes."""

from uuid import UUID

from candela.clock import get_current_time
from candela.company.service import get_company
from candela.database import session
from candela.engagement.activity import publish_response
from candela.engagement.emails import queue_response_email
from candela.engagement.models import ResponseRecord
from candela.engagement.schemas import ResponseInput
from candela.errors import ConflictError
from candela.quotations.expiry import is_expired
from candela.quotations.models import Quotation
from candela.quotations.schemas import ClientResponse
from candela.sync.revisions import allocate_revision, mark_changed


def record_response(quotation_id: UUID, body: ResponseInput) -> ClientResponse:
    """Store `body` and notify the owner, unless it repeats the latest response."""
    allocate_revision()
    quotation = session.get_one(Quotation, quotation_id, populate_existing=True)
    if body.version != quotation.version:
        raise ConflictError(
            "version_outdated", "This quotation has been updated. Please check it again."
        )
    latest = get_latest_response(quotation)
    if latest and (latest.kind, latest.note, latest.version) == (
        body.kind,
        body.note,
        body.version,
    ):
        return latest

    now = get_current_time()
    is_closed = quotation.state in ("won", "lost")
    if body.kind == "accepted" and (
        is_closed or is_expired(quotation.valid_until, get_company().time_zone, now)
    ):
        raise ConflictError(
            "quotation_closed", "This quotation can no longer be accepted. Please contact us."
        )

    record = ResponseRecord(
        quotation_id=quotation.id,
        kind=body.kind,
        note=body.note,
        version=quotation.version,
        grand_total=quotation.grand_total,
        at=now,
    )
    store_response(quotation, record)
    mark_changed(quotation)
    session.flush()
    publish_response(record)
    queue_response_email(quotation, record)
    return ClientResponse.model_validate(record)


def store_response(quotation: Quotation, record: ResponseRecord) -> None:
    session.add(record)
    quotation.response_kind = record.kind
    quotation.response_note = record.note
    quotation.response_version = record.version
    quotation.response_grand_total = record.grand_total
    quotation.response_at = record.at


def get_latest_response(quotation: Quotation) -> ClientResponse | None:
    return ClientResponse.model_validate(quotation.response) if quotation.response else None
