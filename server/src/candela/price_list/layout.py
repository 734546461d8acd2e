"""The columns and the data rows of a sheet."""

from dataclasses import dataclass

from openpyxl.utils import get_column_letter

from candela.price_list.headers import (
    find_header_row,
    is_subheader,
    merge_subheader,
    suggest_fields,
    suggests_included_gst,
)
from candela.price_list.schemas import PriceListColumn, PriceListSheet
from candela.price_list.sheets import Row, Sheet, format_cell

SAMPLE_COUNT = 3
MAX_SAMPLE_LENGTH = 60


@dataclass(frozen=True)
class Table:
    header: Row | None
    headings: list[str]
    """One per column, "" where the header has none."""
    rows: list[Row]
    """The rows below the header."""


def find_table(sheet: Sheet) -> Table:
    header = find_header_row(sheet)
    rows = [row for row in sheet.rows if header is None or row.number > header.number]
    if header and rows and is_subheader(rows[0], header):
        header = merge_subheader(rows.pop(0), header)
    column_count = max(len(row.cells) for row in ([header, *rows] if header else rows))
    headings = [format_cell(header.get_cell(i)) if header else "" for i in range(column_count)]
    return Table(header, headings, rows)


def describe_sheet(sheet: Sheet) -> PriceListSheet:
    """Return the columns of `sheet` with sample values and the suggested mapping."""
    table = find_table(sheet)
    fields = suggest_fields(table.headings)
    # A row with one cell is a section heading, which would misrepresent its column.
    product_rows = [row for row in table.rows[:1000] if row.count_filled_cells() > 1]
    columns = [
        PriceListColumn(
            letter=get_column_letter(index + 1),
            heading=heading,
            samples=_get_samples(product_rows, index),
            suggested_field=fields[index],
            suggests_included_gst=suggests_included_gst(heading),
        )
        for index, heading in enumerate(table.headings)
    ]
    return PriceListSheet(name=sheet.name, row_count=len(table.rows), columns=columns)


def find_product_sheet_indexes(sheets: list[PriceListSheet]) -> list[int]:
    """Return the indexes of the sheets that have a model number column, or else of all sheets."""
    indexes = [
        index
        for index, sheet in enumerate(sheets)
        if any(column.suggested_field == "modelNo" for column in sheet.columns)
    ]
    return indexes or list(range(len(sheets)))


def _get_samples(rows: list[Row], column_index: int) -> list[str]:
    texts = (format_cell(row.get_cell(column_index))[:MAX_SAMPLE_LENGTH] for row in rows)
    return list(dict.fromkeys(filter(None, texts)))[:SAMPLE_COUNT]
