"""Reads the changes after a cursor, one bounded page at a time."""

from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Select, bindparam, literal, select, tuple_, union_all
from sqlalchemy.orm import selectinload

from candela.basket.models import Basket
from candela.catalog.models import Product
from candela.clock import get_current_time
from candela.company.service import get_company
from candela.customers.models import Customer
from candela.database import session
from candela.quotations.models import ITEM_COUNT, Quotation
from candela.sync.cursor import FIRST_CURSOR, NO_TOKEN, Cursor
from candela.sync.models import DocumentRemoval, SyncRevision
from candela.sync.schemas import SyncPage
from candela.team.models import User

# A page holds this many rows. A quotation counts once more for each of its items.
PAGE_CAPACITY = 1000

# The reply field that each table fills.
MODELS: dict[str, Any] = {
    "products": Product,
    "quotations": Quotation,
    "customers": Customer,
    "baskets": Basket,
    "removed": DocumentRemoval,
}


def _select_changed(model: Any, *columns: Any) -> Select[Any]:
    statement = select(*columns).where(
        tuple_(model.revision, model.id)
        > tuple_(bindparam("after_revision", type_=BigInteger), bindparam("after_id")),
        tuple_(model.revision, model.id)
        <= tuple_(bindparam("until_revision", type_=BigInteger), bindparam("until_id")),
    )
    if model is not Product:
        statement = statement.where(model.owner_id == bindparam("owner_id"))
    return statement.order_by(model.revision, model.id)


def _select_keys(field: str, model: Any) -> Select[Any]:
    row_count = ITEM_COUNT + 1 if model is Quotation else literal(1)
    columns = (literal(field), model.revision, model.id, row_count)
    return _select_changed(model, *columns).limit(PAGE_CAPACITY + 1)


_SELECT_LATEST_REVISION = (
    select(SyncRevision.token, SyncRevision.revision)
    .order_by(SyncRevision.revision.desc())
    .limit(1)
)
_SELECT_TOKEN = select(SyncRevision.token).where(SyncRevision.revision == bindparam("revision"))
_SELECT_KEYS = (
    union_all(*(_select_keys(field, model) for field, model in MODELS.items()))
    .order_by("revision", "id")
    .limit(PAGE_CAPACITY + 1)
)
_SELECT_ROWS = {field: _select_changed(model, model) for field, model in MODELS.items()}
_SELECT_ROWS["quotations"] = _SELECT_ROWS["quotations"].options(selectinload(Quotation.items))


def read_page(user: User, since: str) -> SyncPage:
    # The latest revision is read first and bounds the page: all up to it have committed.
    latest_row = session.execute(_SELECT_LATEST_REVISION).first()
    latest = Cursor(*latest_row) if latest_row else FIRST_CURSOR
    start = Cursor.decode(since)
    page: dict[str, Any] = {"user": user, "cursor": latest.encode()}

    if start != latest:
        if start is None or not _is_in_history(start, latest):
            start = FIRST_CURSOR
            page["reset"] = bool(since)
        fields, end = _find_page_extent(user, start, latest)
        parameters = _build_parameters(user, start, end)
        for field in fields:
            page[field] = session.scalars(_SELECT_ROWS[field], parameters).all()
        page.update(company=get_company(), cursor=end.encode(), has_more=end != latest)

    return SyncPage.model_validate({**page, "server_time": get_current_time()})


def _get_token(revision: int) -> UUID:
    return session.scalar(_SELECT_TOKEN, {"revision": revision}) or NO_TOKEN


def _is_in_history(cursor: Cursor, latest: Cursor) -> bool:
    """Report whether `cursor` was issued for this database's history, which a restore rewinds."""
    return 0 <= cursor.revision <= latest.revision and cursor.token == _get_token(cursor.revision)


def _find_page_extent(user: User, start: Cursor, latest: Cursor) -> tuple[set[str], Cursor]:
    """Return the reply fields that have changes, and the position at which the page ends."""
    fields: set[str] = set()
    last_revision, last_id = start.revision, start.document_id
    total_row_count = 0
    for field, revision, document_id, row_count in session.execute(
        _SELECT_KEYS, _build_parameters(user, start, latest)
    ).all():
        if total_row_count >= PAGE_CAPACITY:
            return fields, Cursor(_get_token(last_revision), last_revision, last_id)
        fields.add(field)
        last_revision, last_id = revision, document_id
        total_row_count += row_count
    return fields, latest


def _build_parameters(user: User, start: Cursor, end: Cursor) -> dict[str, Any]:
    return {
        "owner_id": user.id,
        "after_revision": start.revision,
        "after_id": start.document_id,
        "until_revision": end.revision,
        "until_id": end.document_id,
    }
