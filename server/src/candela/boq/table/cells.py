"""Interprets the text of a single table cell, allowing for OCR confusions."""

import re
from decimal import Decimal

_UNIT = (
    r"(?:n[o0][s5]?|n[o0]'s|numbers?|nr|each|ea|sets?|pcs?|pieces?|units?|pairs?|pts?|p[o0]ints?"
    r"|r\.?\s?m(?:trs?|ts?)?|rnt|r\.?\s?ft|m(?:trs?|ts?|etres?|eters?)?|feet|ft|l\.?\s?s|lump\s?sum"
    r"|l[o0]ts?|j[o0]bs?|kgs?|sq\.?\s?(?:m(?:trs?|t)?|ft)|sft|cum|r[o0]lls?|c[o0]ils?|b[o0]x(?:es)?"
    r"|pkts?|lengths?|item|hrs?)"
)
_UNIT_CELL = re.compile(rf"\W*(?:per\s?)?{_UNIT}\W*", re.IGNORECASE)
_TRAILING_UNIT = re.compile(rf"(?P<value>.*?[\d.)])\s*\(?{_UNIT}\W*", re.IGNORECASE)
_SPACED_UNIT = re.compile(rf"(?P<value>.+?)\s+\(?{_UNIT}\W*", re.IGNORECASE)
# A number followed by a short word that is not a measure, whatever OCR made of the word.
_GARBLED_UNIT = re.compile(
    r"(?P<value>\d[\d.,]*)\s*(?!mm|wa|deg|lm|st|nd|rd|th)[a-z]{2,4}\W*", re.IGNORECASE
)
_LEADING_UNIT = re.compile(rf"{_UNIT}\W*\s(?P<value>.+)", re.IGNORECASE)
_NO_QUANTITY = re.compile(
    r"\W*(?:[qo0]?\W*r\W*[o0]|rate\s?only|nil|n\W?a|tb[dc])\W*", re.IGNORECASE
)
_CURRENCY = re.compile(r"^(?:₹|rs\.?|inr)\s*|/[-=]?$", re.IGNORECASE)
_MAX_NUMBER_LENGTH = 18
_DIGIT_CONFUSIONS = str.maketrans("OoIl|", "00111")
_LETTER_CONFUSIONS = str.maketrans("SsBGZ", "55862")
_SERIAL = re.compile(
    r"\(?(?:[A-Z]{0,2}[-.]?\d{1,3}(?:[.,]\d{1,3}){0,3}\.?\(?[a-z]?|[A-Za-z]|[ivxl]{2,4}|[IVX]{2,4})[.):]*"
)
_SERIAL_PREFIX = re.compile(
    r"(?P<serial>\(?(?:[a-z]|[ivx]{2,4}|\d{1,2})\s?\)|(?:[a-h]|[ivx]{1,4}|\d{1,2})\.(?=\s|[A-Z]))\s*"
)
_TOTAL = re.compile(
    r"\W*(?:(?:sub|grand|net|page|section)\W*)?t[o0]ta[l1i]\b(?!\s+(?:lumen|harmonic|height|watt))"
    r"|\W*(?:carried|brought)\s(?:to|over|forward)|\W*(?:add\W+)?[csi]?gst\b|\W*round(?:ed)?\W?off"
    r"|\W*[bc]\s?/\s?f\b|.{0,40}\b(?:sub\W*)?total\W*$",
    re.IGNORECASE,
)
_NOTE = re.compile(
    r"\W*(?:(?:general\s|special\s)?notes?\b|n\.?\s?b\b|terms\b|preamble|signature|prepared\sby"
    r"|checked\sby|(?:amount\s)?in\swords|rupees\b|(?:all|the)\srates\s)",
    re.IGNORECASE,
)
_INTRODUCTION = re.compile(r"following|\bbelow\b|as\s(?:under|follows)|:\W?$", re.IGNORECASE)
_INLINE_QUANTITIES = [
    re.compile(pattern, re.IGNORECASE)
    for pattern in (
        r"\b(?:qty|quantity)\W*(?P<value>\d+(?:\.\d+)?)(?:\s*" + _UNIT + r"\b\.?)?",
        r"[-=:(\s]*(?<![\w.])(?P<value>\d+(?:\.\d+)?)\s*(?!m\b|ft)" + _UNIT + r"\W*$",
        r"^(?P<value>\d+)\s*(?:nos?|pcs?|sets?)\b[-.:\s]*",
        r"\s(?:x|[-=]+)\s*(?P<value>\d{1,4})$",
    )
]


def parse_number(text: str) -> Decimal | None:
    """Parse `24`, `24.00`, `1,23,456.50` or `₹ 1,250/-`. Return None for anything else."""
    compact = _CURRENCY.sub("", text.strip()).replace(" ", "").strip("'\"`_-*:").rstrip(".,")
    if not re.search(r"\d", compact) and compact not in ("I", "l", "|"):
        return None
    # OCR confuses commas with points, so a separator is judged by the digits after it.
    match = re.fullmatch(
        r"(\d+(?:(?:[.,]\d{2})*[.,]\d{3})*?)(?:[.,](\d{1,2})|\.(0{3,4}|\d[05]0))?",
        compact.translate(_DIGIT_CONFUSIONS),
    )
    if match is None or len(compact) > _MAX_NUMBER_LENGTH:
        return None
    return Decimal(f"{re.sub(r'[.,]', '', match[1])}.{match[2] or match[3] or 0}")


def is_unit(text: str) -> bool:
    return _UNIT_CELL.fullmatch(text) is not None


def remove_unit(text: str) -> str:
    """Return the value of a cell such as `24 Nos`, or `text` if it has no unit."""
    for pattern in (_TRAILING_UNIT, _SPACED_UNIT, _LEADING_UNIT, _GARBLED_UNIT):
        if match := pattern.fullmatch(text):
            return match["value"]
    return text


def parse_quantity(text: str) -> Decimal | None:
    number = parse_number(text)
    return parse_number(remove_unit(text)) if number is None else number


def parse_garbled_quantity(text: str) -> Decimal | None:
    """Parse a quantity in which OCR took digits for letters, such as `S Nos` or `1B`."""
    value = remove_unit(text)
    return parse_number(value.translate(_LETTER_CONFUSIONS)) if len(value) <= 7 else None


def is_quantity_placeholder(text: str) -> bool:
    """Recognise `RO`, `Rate only`, `Nil` and the like."""
    return _NO_QUANTITY.fullmatch(remove_unit(text)) is not None


def is_value(text: str) -> bool:
    """Whether `text` is a number, a unit or both, as opposed to prose."""
    return parse_quantity(text) is not None or is_unit(text) or is_quantity_placeholder(text)


def is_total(text: str) -> bool:
    return _TOTAL.match(text) is not None


def is_note(text: str) -> bool:
    return _NOTE.match(text) is not None


def is_introduction(text: str) -> bool:
    """Whether `text` announces sub-items, as `downlights of the following ratings` does."""
    return _INTRODUCTION.search(text) is not None


def is_serial(text: str) -> bool:
    return _SERIAL.fullmatch(text.replace(" ", "")) is not None


def split_serial(text: str) -> tuple[str, str]:
    """Split `a) 7W` into `a)` and `7W`. The serial is empty when `text` starts with none."""
    match = _SERIAL_PREFIX.match(text)
    return (match["serial"], text[match.end() :]) if match else ("", text)


def split_inline_quantity(text: str) -> tuple[str, Decimal | None]:
    """Take the quantity out of a list entry such as `Downlight 12W - 24 Nos`."""
    for pattern in _INLINE_QUANTITIES:
        if match := pattern.search(text):
            remainder = f"{text[: match.start()]} {text[match.end() :]}"
            return remainder.strip(" -,:"), Decimal(match["value"])
    return text, None
