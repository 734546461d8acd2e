"""Parsing of a sheet's rows into product values, without reference to the catalog."""

import re
from collections import Counter, defaultdict
from collections.abc import Callable
from dataclasses import dataclass, field
from functools import cache
from typing import Any, NamedTuple

from openpyxl.utils import get_column_letter

from candela.price_list.fields import FIELD_DEFINITIONS, FieldDefinition
from candela.price_list.headers import ColumnField, count_known_headings
from candela.price_list.layout import Table, find_table
from candela.price_list.reader import TOO_MANY_ROWS_MESSAGE, PriceListError
from candela.price_list.sheets import MAX_PRODUCT_ROW_COUNT, Cell, Row, Sheet, format_cell
from candela.price_list.values import CellError, is_blank

TOTAL_PATTERN = re.compile(r"(grand |sub-? ?)?totals?:?", re.IGNORECASE)
MAX_QUOTED_LENGTH = 60
MAX_LISTED_ROW_COUNT = 5


@dataclass(slots=True)
class ParsedRow:
    number: int
    values: dict[str, Any] = field(default_factory=dict)
    """By product attribute. A blank cell has no entry."""
    errors: list[str] = field(default_factory=list)
    skip_reason: str | None = None


class MappedColumn(NamedTuple):
    position: int
    heading: str
    definition: FieldDefinition
    parse_cell: Callable[[Cell], object]
    """Returns None for a blank cell."""


def parse_rows(sheet: Sheet, fields: list[ColumnField | None]) -> list[ParsedRow]:
    table = find_table(sheet)
    if not table.rows:
        raise PriceListError("This sheet has headings but no products.")
    if len(table.rows) > MAX_PRODUCT_ROW_COUNT:
        raise PriceListError(TOO_MANY_ROWS_MESSAGE)
    columns = _map_columns(table, fields)
    # In a CSV file, an unquoted comma moves every later value one column to the right.
    max_cell_count = len(table.header.cells) if table.header and sheet.name is None else None
    rows = []
    # A later header that names other columns, which the mapping does not describe.
    other_header: Row | None = None
    for row in table.rows:
        if _is_header(row, table):
            other_header = None if _has_same_headings(row, columns) else row
            rows.append(ParsedRow(row.number, skip_reason="This row holds column headings."))
        elif skip_reason := _find_skip_reason(row, table):
            rows.append(ParsedRow(row.number, skip_reason=skip_reason))
        elif other_header:
            error = f"The columns change at row {other_header.number}. Import this part separately."
            rows.append(ParsedRow(row.number, errors=[error]))
        else:
            rows.append(_parse_row(row, columns, max_cell_count))
    _flag_duplicates(rows)
    return rows


def _map_columns(table: Table, fields: list[ColumnField | None]) -> list[MappedColumn]:
    if len(fields) != len(table.headings):
        raise PriceListError("The columns do not match this sheet. Choose the file again.")
    if "modelNo" not in fields:
        raise PriceListError("Choose the column that holds the model number.")
    columns = [
        _create_column(index, heading, FIELD_DEFINITIONS[column_field])
        for index, (heading, column_field) in enumerate(zip(table.headings, fields, strict=True))
        if column_field
    ]
    labels = Counter(
        column.heading if column.definition.attribute == "extra_specs" else column.definition.label
        for column in columns
    )
    if "" in labels:
        raise PriceListError("A column needs a heading to be an extra spec.")
    label, count = labels.most_common(1)[0]
    if count > 1:
        raise PriceListError(f"Two columns are set to {label}. Leave one of them out.")
    return columns


def _create_column(position: int, heading: str, definition: FieldDefinition) -> MappedColumn:
    # Most columns repeat a few values. The cache lives for one `parse_rows` call.
    @cache
    def parse_cell(cell: Cell) -> object:
        return None if is_blank(cell) else definition.parse(cell)

    return MappedColumn(position, heading, definition, parse_cell)


def _parse_row(row: Row, columns: list[MappedColumn], max_cell_count: int | None) -> ParsedRow:
    parsed = ParsedRow(row.number)
    for position, heading, definition, parse_cell in columns:
        cell = row.get_cell(position)
        try:
            value = parse_cell(cell)
        except CellError as error:
            text = format_cell(cell)[:MAX_QUOTED_LENGTH]
            parsed.errors.append(f"{_get_address(row, position)}: “{text}” {error}.")
            continue
        if value is None:
            if definition.attribute == "model_no":
                parsed.errors.append(f"{_get_address(row, position)} has no model number.")
        elif definition.attribute == "extra_specs":
            parsed.values.setdefault("extra_specs", {})[heading] = value
        else:
            parsed.values[definition.attribute] = value
    if max_cell_count is not None and len(row.cells) > max_cell_count:
        parsed.errors.append(
            f"{_get_address(row, len(row.cells) - 1)} is beyond the last heading. "
            "Put quotation marks around a value that has a comma."
        )
    return parsed


def _find_skip_reason(row: Row, table: Table) -> str | None:
    first_text = format_cell(next(cell for cell in row.cells if cell != ""))
    if row.count_filled_cells() == 1 and len(table.headings) > 1:
        return f"“{first_text[:MAX_QUOTED_LENGTH]}” is a heading or a note."
    if TOTAL_PATTERN.fullmatch(first_text) and not _has_second_text(row):
        return "This row is a total."
    return None


def _is_header(row: Row, table: Table) -> bool:
    # The first test is only there to spare product rows the slower second one.
    shares_heading = any(cell != "" and cell in table.headings for cell in row.cells[:3])
    return shares_heading and count_known_headings(row.cells) >= 2


def _has_same_headings(row: Row, columns: list[MappedColumn]) -> bool:
    return all(
        format_cell(row.get_cell(column.position)).lower() == column.heading.lower()
        for column in columns
    )


def _has_second_text(row: Row) -> bool:
    """Tell a product of the brand "Total" from a total, whose other cells are amounts."""
    return sum(bool(re.search(r"[^\W\d]{3}", format_cell(cell))) for cell in row.cells) > 1


def _get_address(row: Row, column_index: int) -> str:
    return f"Cell {get_column_letter(column_index + 1)}{row.number}"


def _flag_duplicates(rows: list[ParsedRow]) -> None:
    rows_by_model: defaultdict[str, list[ParsedRow]] = defaultdict(list)
    for row in rows:
        if "model_no" in row.values:
            rows_by_model[row.values["model_no"].lower()].append(row)
    for duplicates in rows_by_model.values():
        if len(duplicates) == 1:
            continue
        numbers = [str(row.number) for row in duplicates[:MAX_LISTED_ROW_COUNT]]
        if len(duplicates) > MAX_LISTED_ROW_COUNT:
            numbers.append(f"{len(duplicates) - MAX_LISTED_ROW_COUNT} more")
        message = f"This model number is on rows {', '.join(numbers[:-1])} and {numbers[-1]}."
        for row in duplicates:
            row.errors.append(message)
