import itertools
from collections.abc import Sequence

from sqlalchemy import exists, select

from candela.customers.models import Customer
from candela.database import session
from candela.errors import ConflictError, InvalidInputError
from candela.quotations.models import Quotation, QuoteItem
from candela.quotations.schemas import QuotationContent, QuotationInput, QuoteItemInput
from candela.quotations.totals import calculate_totals
from candela.quotations.versions import keep_earlier_version
from candela.sync.documents import Conflict
from candela.sync.writes import DocumentWriter


def allocate_number(requested_number: str) -> str:
    """Return `requested_number`, or the first free suffixed form. Needs the write lock."""
    base_number = "-".join(requested_number.split("-")[:3])
    candidates = itertools.chain(
        [requested_number], (f"{base_number}-{suffix}" for suffix in itertools.count(2))
    )
    return next(
        number
        for number in candidates
        if not session.scalar(select(exists().where(Quotation.number == number)))
    )


def set_items(quotation: Quotation, items: Sequence[QuoteItemInput]) -> None:
    """Replace the items and recalculate the totals. Unchanged rows are not rewritten."""
    totals = calculate_totals(items, quotation.quote_discount_pct)
    stored_rows = {row.id: row for row in quotation.items}
    rows = []
    for position, (item, line_total) in enumerate(zip(items, totals.line_totals, strict=True)):
        row = stored_rows.get(item.id) or QuoteItem()
        values = {**item.model_dump(), "position": position, "line_total": line_total}
        for name, value in values.items():
            if row.id not in stored_rows or getattr(row, name) != value:
                setattr(row, name, value)
        rows.append(row)
    quotation.items = rows
    quotation.subtotal = totals.subtotal
    quotation.discount_total = totals.discount_total
    quotation.tax_total = totals.tax_total
    quotation.grand_total = totals.grand_total


class QuotationWriter(DocumentWriter[Quotation, QuotationInput]):
    model = Quotation
    content_schema = QuotationContent

    def build_row(self) -> Quotation:
        return Quotation(
            owner_id=self.user.id,
            number=allocate_number(self.incoming.number),
            state="draft",
            created_at=min(self.incoming.created_at or self.updated_at, self.now),
        )

    def validate(self, stored: Quotation | None) -> None:
        incoming = self.incoming
        if incoming.deleted and (incoming.state != "draft" or (stored and stored.state != "draft")):
            raise ConflictError(
                "quotation_not_draft", "This quotation was already sent. Mark it lost instead."
            )
        if incoming.customer_id is not None:
            customer = session.get(Customer, incoming.customer_id)
            if customer is None or customer.owner_id != self.user.id:
                raise InvalidInputError(
                    "unknown_customer", "This customer could not be found.", field="customerId"
                )
        if self._changes_state(stored) and not (incoming.customer_id and incoming.items):
            raise InvalidInputError("quotation_incomplete", "Add a customer and an item first.")

    def apply_content(self, document: Quotation) -> None:
        for name in QuotationContent.model_fields.keys() - {"items"}:
            setattr(document, name, getattr(self.incoming, name))
        set_items(document, self.incoming.items)

    def preserve_content(self, stored: Quotation, conflict: Conflict | None) -> None:
        if conflict == "lost":
            keep_earlier_version(
                stored,
                self.incoming,
                version=self.incoming.version,
                updated_at=self.updated_at,
                reason="conflict",
            )
        elif conflict == "won" or stored.state != "draft":
            keep_earlier_version(
                stored,
                QuotationContent.model_validate(stored),
                version=stored.version,
                updated_at=stored.updated_at,
                reason="conflict" if conflict else "sharedEdit",
            )

    def finish(self, document: Quotation) -> None:
        if self.incoming.state_changed_at is None or not self._changes_state(document):
            return
        if self.incoming.state in ("won", "lost"):
            document.state = self.incoming.state
        elif document.state != "viewed":
            # Only the client's open gives "viewed", and marking it sent does not undo that.
            document.state = "sent"
        document.state_changed_at = min(self.incoming.state_changed_at, self.now)
        document.sent_at = document.sent_at or document.state_changed_at
        document.deleted = False

    def _changes_state(self, stored: Quotation | None) -> bool:
        changed_at = self.incoming.state_changed_at
        if changed_at is None or self.incoming.state == "draft":
            return False
        stored_changed_at = stored.state_changed_at if stored else None
        return stored_changed_at is None or min(changed_at, self.now) > stored_changed_at
