"""Turns the pages of a BOQ into matched rows."""

from dataclasses import dataclass
from uuid import UUID

from candela.boq.matching.matcher import DOUBTFUL, RowMatcher
from candela.boq.matching.wording import repair_text, summarize_text
from candela.boq.page import Page
from candela.boq.table.rows import TableRow, extract_rows
from candela.search.describe.matching import CONFIDENT


@dataclass(frozen=True)
class ExtractedRow:
    page_index: int
    raw_text: str
    summary: str
    qty: int | None
    matched_product_id: UUID | None
    confidence: float
    is_product_doubtful: bool
    is_qty_doubtful: bool


def _match_row(row: TableRow, matcher: RowMatcher) -> ExtractedRow:
    text, parent_text = repair_text(row.text), repair_text(row.parent_text)
    match = matcher.match_row(text, parent_text, row.section)
    confidence = match.confidence if match else 0.0
    return ExtractedRow(
        page_index=row.page_index,
        raw_text=f"{parent_text} {text}".strip(),
        summary=" – ".join(summarize_text(part) for part in (text, parent_text) if part),
        qty=row.quantity.value,
        matched_product_id=match.product_id if match else None,
        confidence=min(confidence, DOUBTFUL) if row.quantity.is_doubtful else confidence,
        is_product_doubtful=match is not None and confidence < CONFIDENT,
        is_qty_doubtful=row.quantity.is_doubtful,
    )


def extract_matched_rows(pages: list[Page], matcher: RowMatcher) -> list[ExtractedRow]:
    return [_match_row(row, matcher) for row in extract_rows(pages)]
