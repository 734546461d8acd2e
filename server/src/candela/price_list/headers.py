"""Detection of a sheet's header row, and the product field that each heading suggests."""

import re
from collections.abc import Sequence
from functools import lru_cache
from itertools import zip_longest
from typing import Literal

from candela.price_list.sheets import HEADER_SEARCH_ROW_COUNT, Cell, Row, Sheet, format_cell

ColumnField = Literal[
    "modelNo",
    "name",
    "brand",
    "type",
    "price",
    "gstRate",
    "hsnCode",
    "wattage",
    "cct",
    "dimensions",
    "cutOut",
    "beamAngle",
    "ipRating",
    "extraSpec",
]

_NUMBER = r"( ?(no|nos|num|number|code|ref|id))"
# Each pattern matches a whole normalized heading. Among several columns, an earlier pattern wins.
# A dealer, cost or net price has no pattern: it must not become the selling price unnoticed.
HEADING_PATTERNS: dict[ColumnField, tuple[str, ...]] = {
    "modelNo": (
        rf"(product |item )?model{_NUMBER}?",
        rf"(cat|catalog|catalogue|item|product|article|art|part|order|ordering){_NUMBER}",
        rf"sku{_NUMBER}?|code( no)?|(ref|reference){_NUMBER}?|article|material{_NUMBER}",
    ),
    "name": (
        r"(product|item|model)? ?name",
        r"(product|item|material)? ?(description|desc|details)( of goods)?|particulars|title",
        r"products?|items?",
    ),
    "brand": (r"brand( ?name)?", r"make|manufacturer"),
    "type": (r"(product|fixture|item)? ?type", r"(product|item)? ?category"),
    "price": (
        r"(new|revised) (mrp|list price|price|rate)",
        r"mrp( price)?|max(imum)? retail price",
        r"(list|selling|sale|sales|retail) ?(price|rate)|lp|rrp",
        r"(unit|basic)? ?(price|rate)",
    ),
    "gstRate": (r"(gst|igst|tax) ?(rate|slab|percent|pct)?",),
    "hsnCode": (r"hsn( sac)? ?(code|no)?",),
    "wattage": (r"(system |total )?(wattage|watts?|power)|w",),
    "cct": (r"cct|colou?r temp(erature)?|kelvin",),
    "dimensions": (r"(product |overall )?(dimensions?|dims?|size)",),
    "cutOut": (r"(ceiling )?cut ?(out|off)( size| dia| diameter)?|cutting( size)?",),
    "beamAngle": (r"beam ?(angle|spread)?", r"angle"),
    "ipRating": (r"ip ?(rating|grade|class)?|ingress protection",),
}

_TAX = r"(of )?(all )?(gst|tax|taxes)"
INCLUDES_TAX_PATTERN = re.compile(rf"\b(inc|incl|including|inclusive|with) {_TAX}\b")
EXCLUDES_TAX_PATTERN = re.compile(
    rf"\b(ex|exc|excl|excluding|exclusive|without|before|plus) {_TAX}\b|\b{_TAX} extra\b"
)
UNIT_PATTERN = re.compile(
    r"\b(in )?(rs|inr|rupees|mm|cm|k|deg|degrees?)\b|\b(per )?(pc|pcs|piece|each)$|\bper unit\b"
)
MAX_HEADING_LENGTH = 60


def find_header_row(sheet: Sheet) -> Row | None:
    """Return the row that names the columns, or None if the sheet starts with its products."""
    rows = sheet.rows[:HEADER_SEARCH_ROW_COUNT]
    best_row = max(rows, key=lambda row: count_known_headings(row.cells))
    if count_known_headings(best_row.cells) >= 2:
        return best_row
    widest_row = max(rows, key=Row.count_filled_cells)
    return None if _has_digits(widest_row) else widest_row


def is_subheader(row: Row, header: Row) -> bool:
    """Return whether `row` divides a merged heading, as "Dealer" and "MRP" divide "Price"."""
    return (
        row.number == header.number + 1
        and row.cells[0] == ""
        and row.count_filled_cells() > 1
        and not _has_digits(row)
        and any(cell != "" and header.get_cell(i) == "" for i, cell in enumerate(row.cells))
    )


def merge_subheader(subheader: Row, header: Row) -> Row:
    cells: list[Cell] = []
    for upper, lower in zip_longest(header.cells, subheader.cells, fillvalue=""):
        is_complete = _match_heading(format_cell(lower)) is not None
        cells.append(lower if is_complete else f"{upper} {lower}".strip())
    return Row(subheader.number, cells)


def count_known_headings(cells: Sequence[Cell]) -> int:
    """Return the number of distinct product fields that `cells` name."""
    matches = (_match_heading(cell) for cell in cells if isinstance(cell, str))
    return len({match[0] for match in matches if match})


def suggest_fields(headings: Sequence[str]) -> list[ColumnField | None]:
    """Return a field or None for each heading. No field is repeated, and none is an extra spec."""
    ranked_columns = sorted(
        (match[1], index, match[0])
        for index, heading in enumerate(headings)
        if (match := _match_heading(heading))
    )
    fields: list[ColumnField | None] = [None] * len(headings)
    for _, index, field in ranked_columns:
        if field not in fields:
            fields[index] = field
    return fields


def suggests_included_gst(heading: str) -> bool:
    """Return whether prices under `heading` include GST, as an MRP does by law."""
    words = _split_words(heading)
    if EXCLUDES_TAX_PATTERN.search(words):
        return False
    return bool(INCLUDES_TAX_PATTERN.search(words) or re.search(r"\bmrp\b|\bmax\w* retail", words))


@lru_cache(maxsize=1024)
def _match_heading(heading: str) -> tuple[ColumnField, int] | None:
    """Return the field that `heading` names and the rank of the matching pattern."""
    if len(heading) > MAX_HEADING_LENGTH:
        return None
    words = _split_words(
        re.sub(r"\((?!.*(dealer|cost|net|old|usd|eur|rmb|[$€])).*?\)", " ", heading, flags=re.I)
    )
    for qualifier in (INCLUDES_TAX_PATTERN, EXCLUDES_TAX_PATTERN, UNIT_PATTERN):
        words = " ".join(qualifier.sub(" ", words).split())
    for field, patterns in HEADING_PATTERNS.items():
        for rank, pattern in enumerate(patterns):
            if re.fullmatch(pattern, words):
                return field, rank
    return None


def _has_digits(row: Row) -> bool:
    return any(re.search(r"\d", format_cell(cell)) for cell in row.cells)


def _split_words(heading: str) -> str:
    text = heading.lower().replace("#", " no ").replace("+", " plus ")
    text = text.replace("$", " usd ").replace("€", " eur ")
    return re.sub(r"\bm r p\b", "mrp", " ".join(re.findall(r"[a-z0-9]+", text)))
