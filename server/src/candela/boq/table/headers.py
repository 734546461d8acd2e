"""Finds a table's header and says what each heading means."""

import re
from enum import Enum, auto

from rapidfuzz import fuzz, process

from candela.boq.page import Page, Phrase, group_lines, join_text
from candela.boq.table.cells import is_unit, parse_quantity


class Heading(Enum):
    SERIAL = auto()
    DESCRIPTION = auto()
    MODEL = auto()
    REMARKS = auto()
    SPECIFICATION = auto()
    WATTAGE = auto()
    UNIT = auto()
    QUANTITY = auto()
    TOTAL_QUANTITY = auto()
    FLOOR = auto()
    TOTAL = auto()
    MONEY = auto()
    IGNORED = auto()


_QUANTITY = r"\b(?:[qo0g]'?n?t[yv]|q\w{0,2}y\b|quan\w*|qua?nt\w*|qtty)"
# The first pattern that matches decides.
_PATTERNS = [
    (heading, re.compile(pattern, re.IGNORECASE))
    for heading, pattern in (
        (Heading.MONEY, r"\brate|price|amount|\bamt|\bcost|\bvalue|\bmrp|\brs\b|\binr\b|₹"),
        (Heading.WATTAGE, r"watt|\bpower|^w$|\bload\b"),
        (Heading.TOTAL_QUANTITY, rf"(?=.*\b(?:total|net|final|order))(?=.*(?:{_QUANTITY}|\bnos))"),
        (Heading.FLOOR, r"floor|\bflr|\b[gfstb]\.?\s?f\b|ground|basement|terrace|\blevel|tower"),
        (Heading.QUANTITY, rf"{_QUANTITY}|\breq(?:d|uired|uirement)|\bcount\b|\bno\W*of\b"),
        (Heading.IGNORED, r"\bhsn|\bsac\b|gst|\btax|disc\b|discount|\bdsr|\bsor\b|location|\barea"),
        (Heading.IGNORED, r"\broom|\bzone|\bspace|image|photo|picture|symbol|legend|\btag\b"),
        (Heading.DESCRIPTION, r"descr|particular|nomenclature|details|item.*work|name of"),
        (
            Heading.MODEL,
            r"model|\bcat\b|catalog|\bcode|\bsku|part\W*no|\bmake|brand|\bref(?:erence)?\b",
        ),
        (Heading.REMARKS, r"remark|comment|\bnotes?\b"),
        (Heading.SERIAL, r"^\W*(?:s[lir1]?\W*n[o0]?\b|s[lir1]\b|serial|item\W*n[o0]|#)"),
        (Heading.UNIT, r"\bunits?\b|\bu\W?[o0]\W?m\b|^per$"),
        (Heading.SPECIFICATION, r"spec|\bcct|colou?r|finish|\bsize|\bbeam|\bip\b|\btype|dimen"),
        (Heading.DESCRIPTION, r"\bitems?\b|product|fixture|fitting|luminaire|material"),
        (Heading.QUANTITY, r"^\W*(?:n[o0]s|pcs|numbers?)\W*$"),
        (Heading.MONEY, r"supply|install|labou?r|erection"),
        (Heading.TOTAL, r"total"),
    )
]
_MAX_HEADING_WORD_COUNT = 5
_MAX_LINE_WORD_COUNT = 10
_LONG_HEADING_WORDS = [
    "amount",
    "description",
    "install",
    "location",
    "particulars",
    "quantity",
    "remarks",
    "specification",
    "supply",
    "wattage",
]


def _correct_word(match: re.Match[str]) -> str:
    nearest = process.extractOne(match[0], _LONG_HEADING_WORDS, scorer=fuzz.ratio, score_cutoff=76)
    return nearest[0] if nearest else match[0]


def classify_heading(text: str) -> Heading | None:
    corrected = re.sub(r"\w{5,}", _correct_word, text.lower())
    return next((heading for heading, pattern in _PATTERNS if pattern.search(corrected)), None)


def _collect_headings(phrases: list[Phrase]) -> set[Heading]:
    labels = [
        label
        for phrase in phrases
        # "Ref: EL/149" in a title block is a field with its value, not a heading.
        if len(phrase.words) <= _MAX_HEADING_WORD_COUNT
        and not re.search(r":\s*\w|\d\d", phrase.text)
        for label in (
            [phrase.text] if len(phrase.words) != 2 else [phrase.text, *phrase.text.split()]
        )
    ]
    return {heading for label in labels if (heading := classify_heading(label))}


def _has_numbers(line: list[Phrase]) -> bool:
    return any(re.search(r"\d", p.text) and parse_quantity(p.text) is not None for p in line)


def _is_column_numbering(line: list[Phrase]) -> bool:
    """Government forms number their columns in a row under the header."""
    numbers = [int(number) for number in re.findall(r"\d+", join_text(line))]
    is_short = all(len(phrase.text) <= 8 for phrase in line) and not re.search(
        r"[A-Za-z]{3}", join_text(line)
    )
    is_complete = len(numbers) >= 3 or join_text(line) == "1 2"
    return is_short and is_complete and numbers == sorted(set(numbers)) and numbers[0] <= 2


def _is_heading_word(phrase: Phrase) -> bool:
    is_number_sign = phrase.text.lower().strip(".") in ("no", "n0")
    return is_number_sign or (len(phrase.words) <= 3 and classify_heading(phrase.text) is not None)


def _is_header_extension(line: list[Phrase], header: list[Phrase], text_height: float) -> bool:
    """Whether `line` holds the wrapped or second-row headings of `header`."""
    gap = max(
        line[0].top - max(phrase.bottom for phrase in header),
        min(phrase.top for phrase in header) - line[0].bottom,
    )
    if gap > 2 * text_height or _has_numbers(line):
        return False
    if any(
        len(phrase.words) > _MAX_LINE_WORD_COUNT or re.search(r":\s*\w", phrase.text)
        for phrase in line
    ):
        return False
    description = [p for p in header if classify_heading(p.text) is Heading.DESCRIPTION]
    if description and line[-1].left > description[-1].right:
        # Headings right of the descriptions can say anything: "GF", "Block A", "In Words".
        leading = [phrase for phrase in line if phrase.left <= description[-1].right]
        return all(map(_is_heading_word, leading)) and not re.search(r"\d\d", join_text(line))
    known_count = sum(map(_is_heading_word, line))
    return known_count > len(line) / 2 and (len(line) > 1 or gap < 0.6 * text_height)


def _is_header(phrases: list[Phrase]) -> bool:
    headings = _collect_headings(phrases)
    if any(len(phrase.words) > _MAX_LINE_WORD_COUNT for phrase in phrases):
        return False
    # The words of a justified line are separate phrases too, and some of them look like headings.
    prose_count = sum(
        phrase.text[0].islower() and not _is_heading_word(phrase) for phrase in phrases
    )
    if prose_count > len(phrases) / 4:
        return False
    has_subject = bool(headings & {Heading.DESCRIPTION, Heading.MODEL, Heading.SPECIFICATION})
    has_quantity = bool(headings & {Heading.QUANTITY, Heading.TOTAL_QUANTITY})
    if len(headings) >= 3:
        return has_subject or has_quantity
    # "Light fitting | Nos" is a row with a blank quantity, but "Item | Nos" is a header.
    is_row_like = any(is_unit(phrase.text) for phrase in phrases) and any(
        len(phrase.words) > 1 and not re.match("descr", phrase.text, re.IGNORECASE)
        for phrase in phrases
    )
    return has_subject and not is_row_like and (has_quantity or Heading.TOTAL in headings)


def find_headers(page: Page, text_height: float) -> list[list[Phrase]]:
    """Return the phrases of each header on `page`, from top to bottom."""
    lines = group_lines(list(page.phrases), text_height)
    headers = []
    end = 0
    for index, line in enumerate(lines):
        if index < end or _has_numbers(line) or len(_collect_headings(line)) < 2 or len(line) < 2:
            continue
        header, start, stop = list(line), index, index + 1
        while start > end and _is_header_extension(lines[start - 1], header, text_height):
            start -= 1
            header += lines[start]
        while stop < len(lines) and _is_header_extension(lines[stop], header, text_height):
            header += lines[stop]
            stop += 1
        if not _is_header(header):
            continue
        if stop < len(lines) and _is_column_numbering(lines[stop]):
            header += lines[stop]
            stop += 1
        headers.append(header)
        end = stop
    return headers
