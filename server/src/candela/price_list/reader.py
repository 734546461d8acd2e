"""Reading of CSV and XLSX files into sheets."""

import csv
import io
import unicodedata
import warnings
import zipfile
from collections.abc import Iterable, Iterator
from datetime import date
from itertools import islice

import openpyxl
from openpyxl.cell.cell import Cell as WorkbookCell
from openpyxl.cell.cell import MergedCell

from candela.errors import InvalidInputError
from candela.price_list.headers import count_known_headings
from candela.price_list.sheets import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    MAX_FILE_BYTES,
    MAX_PRODUCT_ROW_COUNT,
    Cell,
    Row,
    Sheet,
)

ZIP_SIGNATURE = b"PK\x03\x04"
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
CSV_DELIMITERS = ",;\t|"
# 50,000 rows of 30 columns take about 70 MB of XML.
MAX_EXPANDED_BYTES = 120 * 1024 * 1024
# Excel's own limit, which a damaged row number could otherwise exceed without bound.
MAX_WORKSHEET_ROW_COUNT = 1_048_576
MAX_FILLED_ROW_COUNT = MAX_PRODUCT_ROW_COUNT + HEADER_SEARCH_ROW_COUNT

# Control characters, the soft hyphen and zero-width spaces, which pasted text carries unseen.
INVISIBLE_CHARACTERS = dict.fromkeys([*range(0x20), 0x7F, 0xAD, 0x200B, 0x200E, 0x200F, 0xFEFF])

TOO_MANY_ROWS_MESSAGE = (
    f"This list has more than {MAX_PRODUCT_ROW_COUNT:,} rows. Split it into smaller files."
)

# openpyxl warns about features that it cannot write back, which a reader does not need.
warnings.filterwarnings("ignore", category=UserWarning, module="openpyxl")


class PriceListError(InvalidInputError):
    """The file, or the settings for it, cannot be imported at all."""

    def __init__(self, message: str) -> None:
        super().__init__("invalid_price_list", message)


def read_sheets(data: bytes) -> list[Sheet]:
    """Return the visible, non-empty sheets of the CSV or XLSX file `data`."""
    if len(data) > MAX_FILE_BYTES:
        raise PriceListError("This file is larger than 20 MB. Split it, or remove its pictures.")
    if data.startswith(OLE_SIGNATURE):
        raise PriceListError(
            "This is an old Excel file (.xls) or has a password. "
            "Save it as an Excel Workbook (.xlsx) without a password."
        )
    sheets = _read_workbook(data) if data.startswith(ZIP_SIGNATURE) else [_read_csv(data)]
    filled_sheets = [sheet for sheet in sheets if sheet.rows]
    if not filled_sheets:
        raise PriceListError("This file is empty.")
    return filled_sheets


def _read_csv(data: bytes) -> Sheet:
    try:
        text = data.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise PriceListError(
            "This file is not an Excel workbook or UTF-8 text. "
            "In Excel, save it as an Excel Workbook (.xlsx) or as CSV UTF-8."
        ) from error
    reader = csv.reader(
        io.StringIO(text, newline=""),
        delimiter=_choose_delimiter(text),
        skipinitialspace=True,
        strict=True,
    )
    try:
        rows = _collect_rows(
            ([_clean_text(value) for value in values] for values in reader), MAX_FILLED_ROW_COUNT
        )
    except csv.Error as error:
        raise PriceListError(
            f'A quotation mark (") is missing or out of place on or above line {reader.line_num}.'
        ) from error
    return Sheet(None, rows)


def _choose_delimiter(text: str) -> str:
    """Return the delimiter that yields the best header. A title misleads `csv.Sniffer`."""
    lines = list(islice(filter(str.strip, text[:100_000].splitlines()), HEADER_SEARCH_ROW_COUNT))

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        split_lines = [line.split(delimiter) for line in lines]
        heading_count = max(map(count_known_headings, split_lines), default=0)
        return heading_count, sum(len(values) > 1 for values in split_lines)

    return max(CSV_DELIMITERS, key=score_delimiter)


def _read_workbook(data: bytes) -> list[Sheet]:
    try:
        with zipfile.ZipFile(io.BytesIO(data)) as archive:
            expanded_byte_count = sum(member.file_size for member in archive.infolist())
        if expanded_byte_count > MAX_EXPANDED_BYTES:
            raise PriceListError("This workbook holds too much data. Split it into smaller files.")
        return _read_worksheets(data)
    except PriceListError:
        raise
    except Exception as error:
        # A damaged part surfaces as almost any built-in exception from inside openpyxl.
        raise PriceListError(
            "This file could not be opened. Save it again as an Excel Workbook (.xlsx) or as CSV."
        ) from error


def _read_worksheets(data: bytes) -> list[Sheet]:
    workbook = openpyxl.load_workbook(
        io.BytesIO(data), read_only=True, data_only=True, keep_links=False
    )
    sheets: list[Sheet] = []
    for worksheet in workbook.worksheets:
        if worksheet.sheet_state != "visible":
            continue
        # Some exporters record a wrong size, which would cut the rows short.
        worksheet.reset_dimensions()
        cell_rows = (
            [_read_cell(cell) for cell in cells[:MAX_COLUMN_COUNT]]
            for cells in islice(worksheet.iter_rows(), MAX_WORKSHEET_ROW_COUNT)
        )
        remaining_row_count = MAX_FILLED_ROW_COUNT - sum(len(sheet.rows) for sheet in sheets)
        sheets.append(Sheet(worksheet.title, _collect_rows(cell_rows, remaining_row_count)))
    return sheets


def _read_cell(cell: WorkbookCell | MergedCell) -> Cell:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, date):
        return f"{value:%Y-%m-%d}"
    if isinstance(value, bool) or not isinstance(value, int | float) or not abs(value) < 1e300:
        # Excel stores the carriage return of a pasted line break as this escape.
        return _clean_text(str(value).replace("_x000D_", " "))
    number_format = cell.number_format or ""
    if number_format.endswith("%"):
        return f"{value * 100:.10g}%"
    if number_format.startswith("00") and not number_format.strip("0") and value % 1 == 0:
        # The format "00000" is how a spreadsheet shows the model number 00123.
        return str(int(value)).zfill(len(number_format))
    return float(value)


def _clean_text(text: str) -> str:
    if not text.isprintable():
        text = " ".join(text.split()).translate(INVISIBLE_CHARACTERS)
    return unicodedata.normalize("NFC", " ".join(text.split()))


def _collect_rows(cell_rows: Iterable[list[Cell]], max_row_count: int) -> list[Row]:
    rows = list(islice(_omit_blank_rows(cell_rows), max_row_count + 1))
    if len(rows) > max_row_count:
        raise PriceListError(TOO_MANY_ROWS_MESSAGE)
    return rows


def _omit_blank_rows(cell_rows: Iterable[list[Cell]]) -> Iterator[Row]:
    for number, cells in enumerate(cell_rows, start=1):
        del cells[MAX_COLUMN_COUNT:]
        while cells and cells[-1] == "":
            cells.pop()
        if cells:
            yield Row(number, cells)
