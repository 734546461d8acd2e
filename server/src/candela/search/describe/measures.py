"""Extracts numbers with units, and the limits around them, from normalized text."""

import math
import re
from dataclasses import dataclass
from typing import Literal

Attribute = Literal[
    "price",
    "wattage",
    "cct",
    "ip_water",
    "beam",
    "lumens",
    "cri",
    "cut_out",
    "width",
    "height",
    "size",
]


@dataclass(frozen=True)
class Range:
    """An inclusive interval, in rupees, watts, kelvins, degrees, lumens or millimetres."""

    attribute: Attribute
    minimum: float = 0
    maximum: float = math.inf
    is_strict: bool = False
    """Whether a product outside the interval is excluded, rather than ranked lower."""


LENGTH_UNITS: dict[str, float] = {
    "mm": 1,
    "cm": 10,
    **dict.fromkeys(("m", "mtr", "meter", "metre"), 1000),
    **dict.fromkeys(('"', "inch", "inches"), 25.4),
    **dict.fromkeys(("'", "ft", "feet", "foot"), 304.8),
}
_RUPEE_UNITS: dict[str, float] = {
    **dict.fromkeys(("rs", "rupee", "inr", "/-"), 1),
    **dict.fromkeys(("k", "thousand", "hazar", "hazaar", "hajar"), 1000),
    **dict.fromkeys(("lakh", "lac", "l"), 100_000),
}
_OTHER_UNITS: dict[str, Attribute] = {
    **dict.fromkeys(("w", "wt", "wat", "watt"), "wattage"),
    **dict.fromkeys(("°", "deg", "degree"), "beam"),
    **dict.fromkeys(("lm", "lumen"), "lumens"),
    "kelvin": "cct",
}
_IGNORED_UNITS = ("v", "volt", "hz", "ma", "amp", "hr", "hour", "year", "yr", "%", "kg", "sqmm")
_LABELS: dict[Attribute, str] = {
    "cut_out": r"cut[ -]?outs?|cutting|cut size|hole|opening",
    "height": r"height|ht|tall|high|drop",
    "width": r"diameter|dia|ø|width|wide|length|long|across",
    "price": r"₹|rs|inr|rupees|budget|price[sd]?|cost(?:s|ing)?|mrp",
    "cri": r"cri|ra",
    "cct": r"cct",
    "beam": r"beam(?: angle)?",
    "wattage": r"wattage",
}
_BELOW = (
    r"under|below|less than|lesser than|up ?to|within|max(?:imum)?|at most|cheaper than|"
    r"smaller than|shorter than|(?:not?|nothing) (?:more than|above|over|exceeding)|<=?"
)
_ABOVE = (
    r"above|over|more than|greater than|at ?least|min(?:imum)?|bigger than|larger than|"
    r"taller than|longer than|wider than|not? less than|starting(?: from| at)?|>=?"
)
_NEAR = r"around|about|approx(?:imately)?|roughly|near|between|from|~"
_BELOW_SUFFIX = r"(?:or|and) (?:less|below|under|lower)|max|tak|ke andar|se kam|ke n[ie]+che"
_ABOVE_SUFFIX = r"(?:or|and) (?:more|above|over|higher|up)|\+|plus|se (?:upar|zyada|jyada)"

_NUMBER = r"\d{1,3}(?:,\d\d)*,\d{3}(?!\d)|\d{1,8}(?:\.\d{1,3})?"
_ALL_UNITS = [*LENGTH_UNITS, *_RUPEE_UNITS, *_OTHER_UNITS, *_IGNORED_UNITS]
_UNIT = "|".join(map(re.escape, sorted(_ALL_UNITS, key=len, reverse=True)))
_LABEL = "|".join(_LABELS.values())
_LEADING_LABEL = rf"(?!tall|high|wide|long|drop|across)(?:{_LABEL})"
_PREFIX_WORD = rf"(?:{_LEADING_LABEL}|{_BELOW}|{_ABOVE}|{_NEAR})"
_MEASURE = re.compile(
    rf"""(?<![a-z0-9])
    (?P<prefix>(?:{_PREFIX_WORD}(?: (?:of|is|size))?[ .:=]*){{0,4}})
    (?:(?P<count>\d{{1,2}}) ?x ?(?=[\d.]+ ?w))?
    (?P<first>{_NUMBER})
    (?: ?(?P<first_unit>{_UNIT})? ?(?P<joiner>-|to|and|x|/)
     ?(?:₹|rs\.?)? ?(?P<second>{_NUMBER}))?
    (?:[ -]?(?P<unit>{_UNIT})s?)?(?![a-z0-9])
    (?: ?(?:in )?(?P<label>(?:dia )?(?:{_LABEL}))(?![a-z])(?![ .:]*\d+(?![\d.]* ?[wk°])))?
    (?: ?(?P<suffix>{_BELOW_SUFFIX}|{_ABOVE_SUFFIX})(?![a-z]))?
    """.replace("\n    ", "")
)
_IP_RATING = re.compile(r"\bip[ :-]?[0-6x]([0-9])\b")
_ROOM_SIZE = re.compile(r" ?(?:high )?(?:ceiling|room|hall|table|dining|island|wall(?! l))")
_KELVIN_SHORTHANDS = (2.2, 2.7, 3, 4, 5.7, 6, 6.5)


def _find_label(text: str) -> Attribute | None:
    for attribute, pattern in _LABELS.items():
        if re.search(rf"(?<![a-z])(?:{pattern})(?![a-z])", text):
            return attribute
    return None


def _classify_measure(
    value: float, unit: str, label: Attribute | None, has_qualifier: bool
) -> tuple[Attribute, float] | None:
    """Return the attribute that `value` measures and the factor to its base unit."""
    if unit in _OTHER_UNITS:
        return _OTHER_UNITS[unit], 1
    if unit in LENGTH_UNITS:
        return label if label in ("cut_out", "width", "height") else "size", LENGTH_UNITS[unit]
    if unit == "k" and 1500 <= value <= 10_000:
        return "cct", 1
    if unit == "k" and value in _KELVIN_SHORTHANDS and label != "price" and not has_qualifier:
        return "cct", 1000
    if unit in _RUPEE_UNITS:
        return "price", _RUPEE_UNITS[unit]
    if unit:
        return None
    if label:
        return label, 1
    if has_qualifier and value >= 100:
        return "price", 1
    return ("cct", 1) if value in (2700, 3000, 4000, 6500) else None


def _read_range(match: re.Match[str]) -> Range | None:
    prefix, suffix = match["prefix"], match["suffix"] or ""
    is_below = re.search(_BELOW, prefix) or re.fullmatch(_BELOW_SUFFIX, suffix)
    is_above = re.search(_ABOVE, prefix) or re.fullmatch(_ABOVE_SUFFIX, suffix)
    if is_below and re.search(r"not? less than", prefix):
        is_below = None
    is_near = re.search(_NEAR, prefix)
    first, second = (
        float(number.replace(",", "")) for number in (match["first"], match["second"] or "0")
    )
    unit = match["unit"] or match["first_unit"] or ""
    label = _find_label(f"{prefix} {match['label'] or ''}")
    is_interval = match["joiner"] in ("-", "to", "and", "/")
    has_qualifier = bool(is_below or is_above or is_near or is_interval)
    measure = _classify_measure(max(first, second), unit, label, has_qualifier)
    if measure is None:
        return None
    attribute, factor = measure
    factor *= int(match["count"] or 1)
    if is_interval:
        # The first number may have its own unit ("50k to 1 lakh") or none ("500 to 2k").
        first_measure = _classify_measure(first, match["first_unit"] or "", attribute, True)
        shares_unit = not match["first_unit"] and first <= second
        first *= factor if shares_unit or not first_measure else first_measure[1]
        low, high = sorted((first, second * factor))
        return Range(attribute, low, high, is_strict=attribute == "price")
    value = max(first, second) * factor
    if is_below:
        return Range(attribute, maximum=value, is_strict=True)
    if is_above or attribute == "cri":
        return Range(attribute, minimum=value, is_strict=attribute not in ("cri", "lumens"))
    if attribute == "price" and not is_near and "budget" in match[0]:
        return Range(attribute, maximum=value, is_strict=True)
    return Range(attribute, value, value)


def extract_ranges(normalized_text: str) -> tuple[list[Range], str]:
    """Return the ranges that `normalized_text` states, and the text that remains without them."""
    ranges = [
        Range("ip_water", minimum=int(digit), is_strict=True)
        for digit in _IP_RATING.findall(normalized_text)
    ]

    def remove_measure(match: re.Match[str]) -> str:
        found = _read_range(match)
        if found is None:
            return " " if match["unit"] else match[0]
        is_length = found.attribute in ("size", "width", "height")
        if not (is_length and _ROOM_SIZE.match(match.string, match.end())):
            ranges.append(found)
        return " "

    return ranges, _MEASURE.sub(remove_measure, _IP_RATING.sub(" ", normalized_text))
