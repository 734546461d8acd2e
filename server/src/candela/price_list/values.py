"""Conversion of one cell to a product field's value."""

import re
import unicodedata
from decimal import ROUND_HALF_UP, Decimal
from typing import get_args

from candela.price_list.sheets import Cell, format_cell
from candela.schemas import GstRate

PAISA = Decimal("0.01")
MAX_PRICE = Decimal("9999999.99")

PLACEHOLDERS = frozenset({"", "-", "--", "–", "—", "na", "n/a", "n.a.", "nil"})
SPREADSHEET_ERROR_PATTERN = re.compile(r"#(N/A|REF!|VALUE!|DIV/0!|NAME\?|NUM!|NULL!|#+)")
EXPONENT_PATTERN = re.compile(r"\d(\.\d+)?[eE]\+\d+")
# A spreadsheet turns codes such as 1-2 and 8901234567890 into these, and the original is lost.
CONVERTED_CODE_PATTERN = re.compile(rf"(19|20)\d\d-[01]\d-[0-3]\d|{EXPONENT_PATTERN.pattern}")

# "?" is what remains of "₹" in a CSV file that Excel saved in a Windows code page.
_CURRENCY = r"(?:₹|rs\.?|inr|\?)"
PRICE_PATTERN = re.compile(
    rf"(?:{_CURRENCY} ?)?"
    r"(?P<whole>\d+|[1-9]\d{0,2}(?:[, ]\d{2,3})*[, ]\d{3})(?:\.(?P<fraction>\d+))?"
    rf" ?(?:/[-=]?)? ?{_CURRENCY}?",
    re.IGNORECASE,
)
WATTAGE_PATTERN = re.compile(
    r"(?:max\.? ?)?(?:(?P<count>\d{1,3}) ?[x×*] ?)?(?P<watts>\d{1,6}(?:\.\d+)?)"
    r" ?(?:w|watts?)?(?: ?/ ?(?:m|mtr|metre|meter))?(?: max\.?)?",
    re.IGNORECASE,
)
NUMBER_PATTERN = re.compile(r"\d{1,6}(\.\d+)?")


class CellError(ValueError):
    """The message completes a sentence that starts with the cell's text."""


def is_blank(cell: Cell) -> bool:
    return isinstance(cell, str) and cell.lower() in PLACEHOLDERS


def parse_text(cell: Cell) -> str:
    text = format_cell(cell)
    if SPREADSHEET_ERROR_PATTERN.fullmatch(text):
        raise CellError("is a spreadsheet error")
    return text


def parse_code(cell: Cell) -> str:
    text = parse_text(cell)
    if CONVERTED_CODE_PATTERN.fullmatch(text):
        raise CellError("was turned into a date or a rounded number. Format the column as Text")
    # Exporters write '00123 or ="00123" to keep the leading zeros.
    if text.startswith('="') and text.endswith('"'):
        return text[2:-1]
    return text.removeprefix("'")


def parse_price(cell: Cell) -> Decimal:
    price = _parse_amount(cell) if isinstance(cell, str) else Decimal(format_cell(cell))
    if not price.is_finite() or price > MAX_PRICE:
        raise CellError("is above the highest price, ₹99,99,999.99")
    if price < PAISA:
        raise CellError("is not a price above zero")
    return price.quantize(PAISA, ROUND_HALF_UP)


def _parse_amount(text: str) -> Decimal:
    match = PRICE_PATTERN.fullmatch(unicodedata.normalize("NFKC", text))
    if match is None:
        if EXPONENT_PATTERN.fullmatch(text):
            raise CellError("may have been rounded. Format the column as Number and save again")
        if re.search(r"\d,\d\d?(?![\d,])", text):
            raise CellError("has a comma before the paise. Write it like 1,250.50")
        raise CellError("is not a price")
    whole, fraction = match["whole"], match["fraction"] or "0"
    if len(whole) <= 3 and len(fraction) == 3:
        raise CellError(f"could mean {whole}{fraction} or about {whole}. Use two decimals or none")
    return Decimal(f"{whole.replace(',', '').replace(' ', '')}.{fraction}")


def remove_gst(price: Decimal, gst_rate: int) -> Decimal:
    return (price * 100 / (100 + gst_rate)).quantize(PAISA, ROUND_HALF_UP)


def parse_wattage(cell: Cell) -> float:
    """Return the total wattage: "2 x 18W" is 36."""
    match = WATTAGE_PATTERN.fullmatch(format_cell(cell))
    if match is None:
        raise CellError("is not a single wattage such as 9W")
    return round(int(match["count"] or 1) * float(match["watts"]), 2)


def parse_gst_rate(cell: Cell) -> int:
    text = format_cell(cell)
    number = text.upper().removeprefix("GST").strip(" @%")
    if NUMBER_PATTERN.fullmatch(number):
        rate = Decimal(number)
        if rate < 1 and "%" not in text:
            rate *= 100
        if rate in get_args(GstRate):
            return int(rate)
    raise CellError("is not a GST rate (0, 5, 12, 18 or 28)")


def parse_hsn_code(cell: Cell) -> str:
    # An exporter that treats the column as floating point writes 9405 as "9405.0".
    text = parse_code(cell).removesuffix(".0")
    code = text.replace(" ", "").replace(".", "")
    # HSN digits come in pairs, and a numeric cell drops the last zero of 9405.10.
    if "." in text and len(code) % 2:
        code += "0"
    if not re.fullmatch(r"[0-9]{4,8}", code):
        raise CellError("is not an HSN code of 4 to 8 digits")
    return code


def parse_with_unit(template: str, cell: Cell) -> str:
    """Return the cell's text, with a bare number put into `template`: 3000 becomes "3000K"."""
    text = parse_text(cell)
    return template.format(text) if NUMBER_PATTERN.fullmatch(text) else text
