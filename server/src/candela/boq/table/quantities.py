"""Reads a row's quantity, and checks it against the row's rate and amount."""

import re
from collections import Counter
from dataclasses import dataclass
from decimal import Decimal
from itertools import permutations

from candela.boq.page import Phrase
from candela.boq.table.cells import (
    parse_garbled_quantity,
    parse_number,
    parse_quantity,
    remove_unit,
)
from candela.boq.table.roles import is_confirmed_by_amount

MAX_QUANTITY = 9999
# Below the first OCR confidence a reading is discarded, and below the second it is doubtful.
_MIN_CONFIDENCE = 0.41
_SURE_CONFIDENCE = 0.7


@dataclass(frozen=True)
class Quantity:
    """`value` is None when the row has no whole quantity from 1 to `MAX_QUANTITY`."""

    value: int | None
    is_doubtful: bool = False


def create_quantity(number: Decimal | None, is_doubtful: bool = False) -> Quantity:
    if number is None or not 1 <= number <= MAX_QUANTITY or number % 1:
        return Quantity(None)
    return Quantity(int(number), is_doubtful)


def count_decimal_places(cells: list[Phrase]) -> int:
    """Return the decimal places that nearly all of a column's `cells` are printed with, or 0."""
    texts = [remove_unit(cell.text) for cell in cells if parse_quantity(cell.text) is not None]
    if not any("." in text for text in texts):
        return 0
    fractions = (re.search(r"[.,](\d+)$", text) for text in texts)
    (place_count, cell_count), *_ = Counter(len(m[1]) if m else 0 for m in fractions).most_common()
    return place_count if cell_count > 0.75 * len(texts) else 0


def _read_cell(text: str, decimal_place_count: int) -> tuple[Decimal | None, bool]:
    """Return the cell's number, and whether its text had to be repaired."""
    if decimal_place_count:
        # In a column of `24.000`, `5,000` is five, and `700` in one of `24.00` has lost its point.
        pattern = rf"([\d,]{{0,8}}\d)([., ]?)0{{{decimal_place_count}}}"
        if match := re.fullmatch(pattern, remove_unit(text)):
            return Decimal(match[1].replace(",", "")), not match[2]
    number = parse_quantity(text)
    return (parse_garbled_quantity(text), True) if number is None else (number, False)


def _has_other_quotient(number: Decimal, prices: list[Decimal]) -> bool:
    """Whether an amount is a whole multiple of a rate, by something other than `number`."""
    return len(prices) == 2 and any(
        amount % rate == 0 and amount / rate != number for rate, amount in permutations(prices, 2)
    )


def read_quantity(
    cells: list[Phrase], money_cells: list[Phrase], decimal_place_count: int
) -> Quantity:
    """Add up `cells`: the quantity cell, or one cell per floor. A disputed digit is not guessed."""
    readings = [_read_cell(cell.text, decimal_place_count) for cell in cells]
    total = sum((number for number, _ in readings if number), Decimal(0))
    prices = [price for cell in money_cells if (price := parse_number(cell.text))]
    if is_confirmed_by_amount(total, prices):
        return create_quantity(total)
    confidence = min((cell.confidence for cell in cells), default=0)
    if confidence < _MIN_CONFIDENCE:
        return Quantity(None)
    is_doubtful = (
        confidence < _SURE_CONFIDENCE
        or any(is_repaired for _, is_repaired in readings)
        or _has_other_quotient(total, prices)
    )
    return create_quantity(total, is_doubtful)
