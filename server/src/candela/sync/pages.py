"""Reads the changes after a cursor, one bounded page at a time."""

from collections import Counter
from typing import Any, get_args
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    Select,
    Text,
    bindparam,
    case,
    cast,
    func,
    literal,
    select,
    tuple_,
    union_all,
)

from candela.basket.models import Basket
from candela.catalog.models import Product
from candela.clock import get_current_time
from candela.company.service import get_company
from candela.customers.models import Customer
from candela.database import session
from candela.quotations.models import Quotation, QuoteItem
from candela.sync.cursor import FIRST_CURSOR, NO_TOKEN, Cursor
from candela.sync.models import DocumentRemoval, SyncRevision
from candela.sync.schemas import SyncPage
from candela.sync.serialization import build_document_json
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
        > tuple_(bindparam("after_revision", type_=BigInteger), bindparam("after_id"))
    )
    if model is not Product:
        statement = statement.where(model.owner_id == bindparam("owner_id"))
    return statement.order_by(model.revision, model.id)


def _select_keys() -> Select[*tuple[Any, ...]]:
    """Select the field, position and item count of the next rows of all tables.

    There is no upper bound: with one, the planner can sort every remaining row for each page.
    """
    selects = (
        _select_changed(model, literal(field).label("field"), model.revision, model.id)
        for field, model in MODELS.items()
    )
    keys = (
        union_all(*(statement.limit(PAGE_CAPACITY + 1) for statement in selects))
        .order_by("revision", "id")
        .limit(PAGE_CAPACITY + 1)
        .subquery()
    )
    item_count = select(func.count()).where(QuoteItem.quotation_id == keys.c.id).scalar_subquery()
    return select(keys, case((keys.c.field == "quotations", item_count), else_=0)).order_by(
        keys.c.revision, keys.c.id
    )


def _select_documents(field: str, model: Any) -> Select[Any]:
    [schema] = get_args(SyncPage.model_fields[field].annotation)
    return (
        _select_changed(model, cast(build_document_json(model, schema), Text))
        .where(
            tuple_(model.revision, model.id)
            <= tuple_(bindparam("until_revision", type_=BigInteger), bindparam("until_id"))
        )
        # Ends the index scan inside a revision, which can hold a whole price list.
        .limit(bindparam("document_count"))
    )


_SELECT_LATEST_REVISION = (
    select(SyncRevision.token, SyncRevision.revision)
    .order_by(SyncRevision.revision.desc())
    .limit(1)
)
_SELECT_TOKEN = select(SyncRevision.token).where(SyncRevision.revision == bindparam("revision"))
_SELECT_KEYS = _select_keys()
_SELECT_DOCUMENTS = {field: _select_documents(field, model) for field, model in MODELS.items()}


def read_page(user: User, since: str) -> str:
    """Return the JSON text of a `SyncPage`."""
    # The latest revision is read first and bounds the page: all up to it have committed.
    latest_row = session.execute(_SELECT_LATEST_REVISION).first()
    latest = Cursor(*latest_row) if latest_row else FIRST_CURSOR
    start = Cursor.decode(since)
    page: dict[str, Any] = {"user": user, "cursor": latest.encode()}
    documents: dict[str, str] = {}

    if start != latest:
        if start is None or not _is_in_history(start, latest):
            start = FIRST_CURSOR
            page["reset"] = bool(since)
        counts_by_field, end = _find_page_extent(user, start, latest)
        for field, document_count in counts_by_field.items():
            parameters = _build_parameters(user, start) | {
                "until_revision": end.revision,
                "until_id": end.document_id,
                "document_count": document_count,
            }
            documents[field] = ",".join(session.scalars(_SELECT_DOCUMENTS[field], parameters).all())
        page.update(company=get_company(), cursor=end.encode(), has_more=end != latest)

    reply = SyncPage.model_validate({**page, "server_time": get_current_time()})
    envelope = reply.model_dump_json(by_alias=True, exclude=set(documents))
    arrays = "".join(f'"{field}":[{elements}],' for field, elements in documents.items())
    return "{" + arrays + envelope.removeprefix("{")


def _get_token(revision: int) -> UUID:
    return session.scalar(_SELECT_TOKEN, {"revision": revision}) or NO_TOKEN


def _is_in_history(cursor: Cursor, latest: Cursor) -> bool:
    """Report whether `cursor` was issued for this database's history, which a restore rewinds."""
    return 0 <= cursor.revision <= latest.revision and cursor.token == _get_token(cursor.revision)


def _find_page_extent(user: User, start: Cursor, latest: Cursor) -> tuple[Counter[str], Cursor]:
    """Return the number of documents in each reply field, and the position where the page ends."""
    counts_by_field: Counter[str] = Counter()
    last_revision, last_id = start.revision, start.document_id
    row_count = 0
    for field, revision, document_id, item_count in session.execute(
        _SELECT_KEYS, _build_parameters(user, start)
    ).all():
        if revision > latest.revision:
            break
        if row_count >= PAGE_CAPACITY:
            return counts_by_field, Cursor(_get_token(last_revision), last_revision, last_id)
        counts_by_field[field] += 1
        last_revision, last_id = revision, document_id
        row_count += 1 + item_count
    return counts_by_field, latest


def _build_parameters(user: User, start: Cursor) -> dict[str, Any]:
    return {"owner_id": user.id, "after_revision": start.revision, "after_id": start.document_id}
