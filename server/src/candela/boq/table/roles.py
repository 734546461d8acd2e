"""Decides which column holds what, from the cells as well as the headings."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from decimal import Decimal
from itertools import pairwise, permutations
from statistics import median

import numpy as np

from candela.boq.page import Phrase
from candela.boq.table.cells import (
    is_quantity_placeholder,
    is_serial,
    is_unit,
    is_value,
    parse_number,
    parse_quantity,
)
from candela.boq.table.columns import Column
from candela.boq.table.headers import Heading

_QUANTITY_HEADING_SCORES = {
    Heading.TOTAL_QUANTITY: 7.0,
    Heading.QUANTITY: 5.0,
    Heading.TOTAL: 0.5,
    Heading.FLOOR: 0.0,
    Heading.UNIT: 0.0,
    None: 0.0,
}
_OTHER_HEADING_SCORE = -6.0
_DESCRIPTION_HEADING_WEIGHTS = {Heading.DESCRIPTION: 4, None: 1, Heading.IGNORED: 0.2}


@dataclass(frozen=True)
class Roles:
    description: Column
    serial: Column | None
    unit: Column | None
    # One column, or several floor columns without a total, which are then added up.
    quantities: list[Column]
    # Rates and amounts, which can confirm a quantity.
    money: list[Column]
    # Model numbers, makes and specifications, which help to identify the product.
    details: list[Column]


def _measure_share(column: Column, predicate: Callable[[str], bool]) -> float:
    return sum(predicate(cell.text) for cell in column.cells) / len(column.cells)


def _is_quantity_cell(text: str) -> bool:
    return parse_quantity(text) is not None or is_quantity_placeholder(text)


def _get_content_kind(column: Column) -> str:
    if _measure_share(column, is_unit) >= 0.5:
        return "unit"
    return "number" if _measure_share(column, _is_quantity_cell) >= 0.5 else "text"


def _find_description(columns: list[Column]) -> Column:
    def count_letters(column: Column) -> float:
        weight = _DESCRIPTION_HEADING_WEIGHTS.get(column.heading, 1)
        prose = "".join(cell.text for cell in column.cells if not is_value(cell.text))
        return weight * sum(map(str.isalpha, prose))

    return max(columns, key=count_letters)


def inherit_headings(columns: list[Column], previous: list[Column]) -> None:
    """Label a continuation page's `columns` from those of the page before.

    The two photos differ in scale and offset. The descriptions' left margins give the offset, and
    the scale is the one at which most columns of the same kind coincide.
    """
    descriptions = [_find_description(columns), _find_description(previous)]
    margin, previous_margin = (median(cell.left for cell in c.cells) for c in descriptions)
    character_width, previous_character_width = (
        sum(cell.right - cell.left for cell in c.cells) / sum(len(cell.text) for cell in c.cells)
        for c in descriptions
    )
    kinds = {column: _get_content_kind(column) for column in columns + previous}

    def pair_columns(scale: float) -> list[tuple[Column, Column, float]]:
        pairs = []
        for column in columns:
            left, right = (
                (x - margin) * scale + previous_margin for x in (column.left, column.right)
            )
            other = max(previous, key=lambda other: other.measure_overlap(left, right))
            overlap = other.measure_overlap(left - 10, right + 10)
            if overlap > 0 and (kinds[other] == kinds[column] or other.heading is Heading.SERIAL):
                pairs.append((column, other, overlap / (right - left + 20)))
        return pairs

    expected_scale = previous_character_width / character_width
    factor = max(
        np.linspace(0.85, 1.15, 61).tolist(),
        key=lambda factor: (
            sum(1 + share for _, _, share in pair_columns(expected_scale * factor))
            - 12 * abs(factor - 1)
        ),
    )
    for column, other, _ in pair_columns(expected_scale * factor):
        column.heading = other.heading


def _is_sequential(column: Column) -> bool:
    numbers = [number for cell in column.cells if (number := parse_number(cell.text)) is not None]
    steps = [0 < after - before <= 1 or after == 1 for before, after in pairwise(numbers)]
    return sum(steps) >= 0.7 * len(steps)


def _find_serial(columns: list[Column], description: Column) -> Column | None:
    has_quantity_heading = any(column.heading is Heading.QUANTITY for column in columns)
    candidates = [
        column
        for column in columns
        if column.right < description.right
        and column.heading
        not in (Heading.QUANTITY, Heading.TOTAL_QUANTITY, Heading.UNIT, Heading.WATTAGE)
        and _measure_share(column, is_serial) >= 0.6
        and (
            column.heading in (Heading.SERIAL, Heading.DESCRIPTION)
            or has_quantity_heading
            or _is_sequential(column)
        )
    ]
    return candidates[0] if candidates else None


def find_cell(column: Column, center_y: float, text_height: float) -> Phrase | None:
    cell = min(column.cells, key=lambda cell: abs(cell.center_y - center_y))
    return cell if abs(cell.center_y - center_y) < text_height else None


def _read_values(
    column: Column, others: list[Column], text_height: float
) -> list[tuple[Decimal, list[Decimal]]]:
    """Return each number of `column` with the numbers that `others` have on the same line."""
    rows = []
    for cell in column.cells:
        if (value := parse_quantity(cell.text)) is not None:
            beside = (find_cell(other, cell.center_y, text_height) for other in others)
            numbers = (parse_quantity(other.text) for other in beside if other)
            rows.append((value, [number for number in numbers if number]))
    return rows


def is_confirmed_by_amount(quantity: Decimal, prices: list[Decimal]) -> bool:
    """Whether `quantity` times one of `prices` gives another."""
    return any(abs(quantity * rate - amount) <= 1 for rate, amount in permutations(prices, 2))


def _score_quantity_column(
    column: Column, numeric: list[Column], unit_neighbours: list[Column], text_height: float
) -> float:
    index = numeric.index(column)
    rows = _read_values(column, numeric[index + 1 :], text_height)
    score = _QUANTITY_HEADING_SCORES.get(column.heading, _OTHER_HEADING_SCORE)
    if not rows:
        return score
    factor_share = sum(is_confirmed_by_amount(*row) for row in rows) / len(rows)
    typical_value = median(value for value, _ in rows)
    addends = [other for other in numeric[:index] if other.heading is not Heading.MONEY]
    sum_rows = _read_values(column, addends, text_height)
    sum_share = sum(
        any(value == sum(parts[start:]) for start in range(len(parts))) for value, parts in sum_rows
    ) / len(sum_rows)
    has_own_units = _measure_share(column, lambda text: parse_number(text) is None) > 0.5
    return (
        score
        + 2.0 * (column in unit_neighbours or has_own_units)
        + 3.0 * factor_share
        + (7.0 * sum_share if typical_value < 500 and len(addends) >= 2 else 0.0)
        + (1.0 if typical_value < 200 else -1.5)
        + len(rows) / max(len(other.cells) for other in numeric)
    )


def _find_quantities(
    numeric: list[Column], unit_neighbours: list[Column], text_height: float
) -> list[Column]:
    scores = {c: _score_quantity_column(c, numeric, unit_neighbours, text_height) for c in numeric}
    candidates = [column for column in numeric if scores[column] > 0.5]
    if not candidates:
        return []
    best = max(candidates, key=lambda column: scores[column])
    floors = [column for column in numeric if column.heading is Heading.FLOOR]
    if best not in floors:
        return [best]
    # The heading over a group of floors may be all that labels the middle ones.
    return numeric[numeric.index(floors[0]) : numeric.index(floors[-1]) + 1]


def _is_detail(column: Column, is_numeric: bool) -> bool:
    if column.heading in (Heading.MODEL, Heading.SPECIFICATION, Heading.WATTAGE):
        return True
    if column.heading is Heading.REMARKS:
        # Remarks usually name a room, and sometimes a model or a rating.
        return any(re.search(r"[A-Za-z]\d\d|\d[WK]\b", cell.text) for cell in column.cells)
    is_legible = median(cell.confidence for cell in column.cells) > 0.5
    return column.heading in (Heading.DESCRIPTION, None) and is_legible and not is_numeric


def assign_roles(columns: list[Column], text_height: float) -> Roles:
    description = _find_description(columns)
    serial = _find_serial(columns, description)
    others = [column for column in columns if column not in (description, serial)]
    units = [column for column in others if _get_content_kind(column) == "unit"]
    unit = max(units, key=lambda column: len(column.cells), default=None)
    numeric = [
        column
        for column in others
        if column not in units
        and (_get_content_kind(column) == "number" or column.heading is Heading.QUANTITY)
    ]
    unit_neighbours = [c for pair in pairwise(columns) if unit in pair for c in pair]
    quantities = _find_quantities(numeric, unit_neighbours, text_height)
    money = [
        column
        for column in numeric
        if column not in quantities
        and column.heading in (Heading.MONEY, Heading.TOTAL, None)
        and all(column.left > quantity.left for quantity in quantities)
    ]
    details = [
        column
        for column in others
        if column not in (*quantities, *units) and _is_detail(column, is_numeric=column in numeric)
    ]
    return Roles(description, serial, unit, quantities, money, details)
