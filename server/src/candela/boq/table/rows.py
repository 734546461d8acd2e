"""Picks the items out of a BOQ's entries, and gives each sub-item its parent's text."""

import re
from dataclasses import dataclass, replace
from itertools import pairwise

from candela.boq.matching.wording import has_tender_opening
from candela.boq.page import Page
from candela.boq.table.cells import is_introduction, is_note, is_total
from candela.boq.table.entries import Entry, read_entries
from candela.boq.table.quantities import Quantity

_ATTRIBUTE = re.compile(
    r"\W*(?:(?:make|model|cat|ref|approved)\b|[\w .]{2,20}:\s*\w)", re.IGNORECASE
)
_DITTO = re.compile(
    r"\W*(?:-\s*do\b|do\s*-|ditto|(?:same\s)?as\sabove|same\sas\sitem)", re.IGNORECASE
)
_MAX_HEADING_WORD_COUNT = 7
_MAX_FRAGMENT_WORD_COUNT = 6


@dataclass(frozen=True)
class TableRow:
    page_index: int
    text: str
    # The paragraph of which this row is a sub-item, or an empty string.
    parent_text: str
    # The heading of the row's section, or an empty string.
    section: str
    quantity: Quantity


def _get_serial_depth(serial: str) -> int:
    """Rank a serial: `A` and `1.0` are above `1`, then come `1.1`, `a` and `ii`."""
    label = serial.replace(" ", "").strip("().:")
    if re.fullmatch(r"[A-Z]|[IVX]+", label) and not serial.endswith(")"):
        return 0
    if re.fullmatch(r"[ivx]{2,4}|[a-zA-Z]", label):
        return 9
    if re.fullmatch(r"\d+[.,]0+", label):
        return 1
    return len(re.findall(r"\d+|[a-z]", label)) + 4 * serial.endswith(")")


def _is_successor(serial: str, previous_serial: str) -> bool:
    """Whether the numeric `serial` can follow `previous_serial`, as `2.1` can follow `1.7`."""
    numbers, previous_numbers = (re.findall(r"\d+", text) for text in (serial, previous_serial))
    steps = [int(new) - int(old) for new, old in zip(numbers, previous_numbers, strict=False)]
    return 0 < next(filter(None, steps), 0) <= 3


def _is_child(entry: Entry, parent: Entry, previous: Entry) -> bool:
    """Judge by wording and by serial, because OCR garbles `ii` and loses the dot of `4.2`."""
    word_count = len(entry.text.split())
    if not entry.serial:
        if previous is parent or previous.quantity is None:
            return not (has_tender_opening(entry.text) and has_tender_opening(parent.text))
        # Only its likeness to the sub-item before shows that the list goes on.
        return word_count <= len(previous.text.split()) + 3 and not has_tender_opening(entry.text)
    depth = _get_serial_depth(entry.serial)
    if not parent.serial:
        return depth > 4
    if depth > _get_serial_depth(parent.serial):
        return True
    is_fragment = word_count <= _MAX_FRAGMENT_WORD_COUNT and (
        entry.quantity is not None or not _is_section_heading(entry)
    )
    return is_fragment and (depth == 0 or not _is_successor(entry.serial, parent.serial))


def _is_section_heading(entry: Entry) -> bool:
    letters = [character for character in entry.text if character.isalpha()]
    is_capitalised = sum(map(str.isupper, letters)) > 0.7 * len(letters)
    word_count = len(entry.text.split())
    if is_introduction(entry.text) and (word_count > 4 or has_tender_opening(entry.text)):
        return False
    return word_count <= _MAX_HEADING_WORD_COUNT * (2 if is_capitalised else 1) and (
        is_capitalised or not re.search(r"\d\d|\dW", entry.text)
    )


def _is_capitalised_heading(entry: Entry) -> bool:
    return entry.quantity is None and entry.text.isupper() and _is_section_heading(entry)


def _is_continuation(entry: Entry, previous: Entry) -> bool:
    """Whether `entry` is the rest of `previous`, cut off by a page break or a blank line."""
    if entry.serial or (entry.quantity and previous.quantity):
        return False
    if is_note(entry.text) or is_note(previous.text) or _is_capitalised_heading(previous):
        return False
    is_mid_sentence = entry.text[:1].islower() or previous.text.endswith(",")
    is_new_paragraph = (
        bool(previous.serial)
        and not _is_section_heading(entry)
        and not has_tender_opening(entry.text)
    )
    if entry.quantity:
        is_after_page_break = entry.page_index != previous.page_index
        return is_after_page_break and (is_mid_sentence or is_new_paragraph)
    if is_introduction(entry.text) and not is_mid_sentence:
        return False
    is_attribute = _ATTRIBUTE.match(entry.text) and not re.fullmatch(r"[^a-z\d]*", entry.text)
    return is_mid_sentence or is_new_paragraph or bool(is_attribute)


def _join_continuations(entries: list[Entry]) -> list[Entry]:
    joined: list[Entry] = []
    for entry in entries:
        if is_total(entry.text):
            continue
        if joined and _is_continuation(entry, joined[-1]):
            previous = joined[-1]
            joined[-1] = replace(
                previous,
                text=f"{previous.text} {entry.text}",
                quantity=previous.quantity or entry.quantity,
            )
        else:
            joined.append(entry)
    return joined


def _clear_parent_units(entries: list[Entry]) -> list[Entry]:
    """A paragraph may print the unit of its sub-items, which does not make it an item."""

    def is_parent(entry: Entry, following: Entry) -> bool:
        depth, following_depth = (_get_serial_depth(e.serial) for e in (entry, following))
        has_only_unit = entry.quantity == Quantity(None) and not entry.has_rate
        return has_only_unit and following.quantity is not None and 0 < depth < following_depth

    return [
        replace(entry, quantity=None) if is_parent(entry, following) else entry
        for entry, following in pairwise(entries)
    ] + entries[-1:]


def _has_sub_items(entry: Entry, following: Entry | None) -> bool:
    """Whether `entry`, which has no quantity, only introduces what follows it."""
    if following is None or entry.has_rate or not _is_child(following, entry, entry):
        return False
    word_count = len(following.text.split())
    is_fragment = word_count <= _MAX_FRAGMENT_WORD_COUNT // 2
    if _is_section_heading(entry):
        is_lettered = _get_serial_depth(following.serial) > 4
        return not entry.text.isupper() and (is_fragment or is_lettered)
    is_fragment |= has_tender_opening(entry.text) and word_count <= _MAX_FRAGMENT_WORD_COUNT
    return bool(entry.serial or following.serial or is_fragment or is_introduction(entry.text))


def _is_item_without_quantity(entry: Entry, items: list[Entry], is_listed: bool) -> bool:
    """Whether `entry`, which has neither quantity nor unit, is numbered and worded like `items`.

    `is_listed` says that it stands between two items, or under a parent.
    """
    if entry.has_rate:
        return True
    if _is_section_heading(entry):
        return False
    item_depths = {_get_serial_depth(item.serial) for item in items if item.serial}
    if entry.serial:
        is_numbered_alike = _get_serial_depth(entry.serial) in item_depths
        # The terms under a table start again from 1.
        return is_listed or (is_numbered_alike and entry.serial.strip(")") != "1.")
    return is_listed and not item_depths


def extract_rows(pages: list[Page]) -> list[TableRow]:
    """Return the items of a BOQ whose `pages` are in order."""
    entries = _clear_parent_units(_join_continuations(read_entries(pages)))
    items = [entry for entry in entries if entry.quantity]
    rows: list[TableRow] = []
    parents: list[Entry] = []
    section = ""
    is_in_notes = False
    for index, entry in enumerate(entries):
        while parents and not _is_child(entry, parents[-1], entries[index - 1]):
            parents.pop()
        if entry.quantity is None:
            following = entries[index + 1] if index + 1 < len(entries) else None
            is_between_items = bool(following and following.quantity)
            if is_note(entry.text):
                is_in_notes = True
                continue
            if _has_sub_items(entry, following):
                parents = [*(p for p in parents if p.serial and entry.serial), entry]
                continue
            is_listed = bool(rows) and (is_between_items or bool(parents))
            if is_in_notes or not _is_item_without_quantity(entry, items, is_listed):
                if _is_section_heading(entry):
                    section, parents = entry.text, []
                continue
        is_in_notes = False
        parent_text = " ".join(parent.text for parent in parents)
        if rows and _DITTO.match(entry.text):
            parent_text = rows[-1].parent_text or rows[-1].text
        quantity = entry.quantity or Quantity(None)
        rows.append(TableRow(entry.page_index, entry.text, parent_text, section, quantity))
    return rows
