"""The cells of a price list, independent of its file format."""

from typing import NamedTuple

Cell = str | float
"""Text with its whitespace collapsed ("" when blank), or the value of a numeric XLSX cell."""

MAX_FILE_BYTES = 20 * 1024 * 1024
MAX_PRODUCT_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 100
# The number of filled rows at the top of a sheet that may hold a title and the header.
HEADER_SEARCH_ROW_COUNT = 50


class Row(NamedTuple):
    number: int
    """The row number that a spreadsheet shows, from 1."""
    cells: list[Cell]
    """Ends with a filled cell."""

    def get_cell(self, column_index: int) -> Cell:
        return self.cells[column_index] if column_index < len(self.cells) else ""

    def count_filled_cells(self) -> int:
        return len(self.cells) - self.cells.count("")


class Sheet(NamedTuple):
    name: str | None
    """None for a CSV file."""
    rows: list[Row]
    """Blank rows are omitted."""


def format_cell(cell: Cell) -> str:
    """Return `cell` as a spreadsheet displays it: 4501.0 is "4501"."""
    return cell if isinstance(cell, str) else f"{cell:.15g}"
