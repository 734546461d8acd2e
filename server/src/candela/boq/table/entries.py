"""Reads each page's table into entries: items, headings, notes and totals alike."""

import re
from bisect import bisect
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise

from candela.boq.page import Page, Phrase, group_lines, join_text, measure_text_height
from candela.boq.table.blocks import Block, find_blocks, find_row_rules
from candela.boq.table.cells import (
    is_note,
    is_serial,
    is_unit,
    is_value,
    parse_number,
    remove_unit,
    split_inline_quantity,
    split_serial,
)
from candela.boq.table.columns import (
    Column,
    find_columns,
    find_value_phrases,
    split_adjacent_values,
)
from candela.boq.table.headers import Heading, find_headers
from candela.boq.table.quantities import (
    Quantity,
    count_decimal_places,
    create_quantity,
    read_quantity,
)
from candela.boq.table.roles import Roles, assign_roles, find_cell, inherit_headings

_PAGE_FURNITURE = re.compile(
    r"\W*(?:page\W*(?:no\W*)?\w{1,3}(?:\W*(?:of|/)\W*\d+)?|contd?|continued|p\W?t\W?o)\W*",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class Entry:
    page_index: int
    serial: str
    text: str
    # None when the entry has neither a quantity nor a unit.
    quantity: Quantity | None
    has_rate: bool = False


def _remove_footnotes(body: list[Phrase], text_height: float) -> list[Phrase]:
    """Drop the notes and terms under the last row, which would pass for a numbered item."""
    values = [
        v
        for v in find_value_phrases(body, text_height)
        if not v.text.endswith((".", ")")) or is_unit(v.text)
    ]
    last_row_y = max((value.center_y for value in values), default=float("inf"))
    tops = [phrase.top for phrase in body if phrase.top > last_row_y and is_note(phrase.text)]
    return [phrase for phrase in body if phrase.center_y < min(tops, default=float("inf"))]


def _split_tables(page: Page, text_height: float) -> Iterator[tuple[list[Phrase], list[Phrase]]]:
    """Yield the header, which may be empty, and the body of each table on `page`."""
    headers = find_headers(page, text_height)
    tops = [min(phrase.top for phrase in header) for header in headers]
    for header, (top, bottom) in zip(
        [[], *headers], pairwise([float("-inf"), *tops, float("inf")]), strict=True
    ):
        body = [
            part
            for phrase in page.phrases
            if top < phrase.center_y < bottom
            and phrase not in header
            and not _PAGE_FURNITURE.fullmatch(phrase.text)
            for part in split_adjacent_values(phrase)
        ]
        number_count = sum(
            not is_unit(value.text) for value in find_value_phrases(body, text_height)
        )
        is_title_block = headers and not header and number_count < 2
        if body and not is_title_block:
            yield header, _remove_footnotes(body, text_height)


def _find_anchors(roles: Roles, rules: list[float], text_height: float) -> list[float]:
    """Return the y of each row that has a quantity or a unit."""
    anchors: list[float] = []
    quantity_cells = [cell for column in roles.quantities for cell in column.cells]
    for cell in quantity_cells + (roles.unit.cells if roles.unit else []):
        is_plausible = is_value(cell.text) or len(remove_unit(cell.text)) <= 4
        if is_plausible and all(abs(cell.center_y - y) > text_height for y in anchors):
            anchors.append(cell.center_y)
    # In a ruled cell the unit may be aligned unlike the quantity.
    quantity_ys = {cell.center_y for cell in quantity_cells}
    bands = [bisect(rules, y) for y in anchors]
    return [
        y
        for y, band in zip(anchors, bands, strict=True)
        if y in quantity_ys
        or not 0 < band < len(rules)
        or bands.count(band) != 2
        or anchors[bands.index(band)] not in quantity_ys
        or not roles.unit
        or find_cell(roles.unit, anchors[bands.index(band)], text_height)
    ]


def _find_block_cells(
    column: Column, block: Block, blocks: list[Block], rules: list[float]
) -> list[Phrase]:
    """Return the cells of `column` to which `block` is the nearest one between the same rules."""

    def measure_distance(other: Block, y: float) -> tuple[bool, float]:
        is_ruled_off = bisect(rules, y) != bisect(rules, other.center_y)
        # A cell that wraps hangs below its row's description more often than it rises above it.
        return is_ruled_off, max(0, (other.top - y) * 3, y - other.bottom)

    return [
        cell
        for cell in column.cells
        if min(blocks, key=lambda other: measure_distance(other, cell.center_y)) is block
    ]


def _join_lines(lines: list[Phrase]) -> str:
    """Join wrapped lines. A word that was broken at a hyphen stays one word."""
    text = re.sub(r"(?<=\w-)\n", "", "\n".join(line.text for line in lines))
    return re.sub(r"\s+(?=[,.])", "", text.replace("\n", " "))


def _format_detail(column: Column, cells: list[Phrase]) -> str:
    text = _join_lines(cells)
    return f"{text}W" if column.heading is Heading.WATTAGE and text.isdigit() else text


def _read_entries(page: Page, page_index: int, roles: Roles, text_height: float) -> list[Entry]:
    lines = roles.description.cells
    rules = find_row_rules(list(page.horizontal_rules), lines)
    serials = [cell for cell in roles.serial.cells if is_serial(cell.text)] if roles.serial else []
    blocks = find_blocks(
        lines, _find_anchors(roles, rules, text_height), serials, rules, text_height
    )

    def find_cells(columns: list[Column], y: float) -> list[Phrase]:
        return [cell for column in columns if (cell := find_cell(column, y, text_height))]

    decimal_place_count = count_decimal_places(
        [cell for column in roles.quantities for cell in column.cells]
    )
    entries = []
    for block in blocks:
        serial, description = split_serial(_join_lines(block.lines))
        parts = [(roles.description.left, description)] + [
            (column.left, _format_detail(column, _find_block_cells(column, block, blocks, rules)))
            for column in roles.details
        ]
        text = ", ".join(part.rstrip(",") for _, part in sorted(parts) if part)
        quantity = None
        if block.anchors:
            y = block.anchors[0]
            quantity = read_quantity(
                find_cells(roles.quantities, y), find_cells(roles.money, y), decimal_place_count
            )
        has_rate = any(
            parse_number(cell.text)
            for column in roles.money[:1]
            for cell in _find_block_cells(column, block, blocks, rules)
        )
        if re.search(r"[A-Za-z]|\d\d", text) or (not text and quantity and quantity.value):
            serial = join_text(block.serials[:1]) or serial
            entries.append(Entry(page_index, serial, text, quantity, has_rate))
    return entries


def _read_list_entries(body: list[Phrase], page_index: int, text_height: float) -> list[Entry]:
    """Read a page without a quantity column, whose lines are like `Downlight - 24 Nos`."""
    entries = []
    for line in group_lines(body, text_height):
        serial, text = split_serial(join_text(line))
        if len(line) > 1 and is_serial(line[0].text):
            serial, text = line[0].text, join_text(line[1:])
        text, number = split_inline_quantity(text)
        quantity = None if number is None else create_quantity(number)
        entries.append(Entry(page_index, serial, text, quantity))
    return entries if any(entry.quantity for entry in entries) else []


def read_entries(pages: list[Page]) -> list[Entry]:
    entries: list[Entry] = []
    labelled_columns: list[Column] = []
    for page_index, page in enumerate(pages):
        if not page.phrases:
            continue
        text_height = measure_text_height(page)
        for header, body in _split_tables(page, text_height):
            columns = find_columns(body, header, list(page.vertical_rules), text_height)
            if header:
                labelled_columns = columns
            elif labelled_columns:
                inherit_headings(columns, labelled_columns)
            roles = assign_roles(columns, text_height)
            has_values = bool(roles.quantities or roles.unit)
            listed = [] if has_values else _read_list_entries(body, page_index, text_height)
            if listed:
                entries += listed
            elif has_values or header:
                entries += _read_entries(page, page_index, roles, text_height)
    return entries
