"""Prepares a row's text for matching: repairs OCR confusions and removes tender boilerplate."""

import re

_DIGIT_CONFUSIONS = str.maketrans("OoIl", "0011")
_MEASURE = re.compile(r"\b[\dIl][\dOoIl]*(?=\s?(?:[wk]|mm|watts?|deg|lm)\b)", re.IGNORECASE)
_RATING = re.compile(r"\b(?:(?P<ip>[Il1]P)|(?P<cap>GU|E))\s?-?(?P<digits>[\dIl][\dOo])\b")
_GARBLED_WATT = re.compile(r"(?<=\d)\s?wa(?:[tlnur]?t|tl|u)?\b", re.IGNORECASE)
_DIGIT_IN_WORD = re.compile(r"(?<=[a-z])[01](?=[a-z]{2})|(?<=[a-z]{2})[01](?=[a-z])")
_WORK = (
    r"(?:supply(?:ing)?|providing|[il]nstall(?:ation|ing)?|testing|commissioning|fixing|erection"
    r"|erecting|laying|fitting(?=\s*(?:,|and|&|of))|design|storage|handling|assembling|mounting"
    r"|s\.?[il1]\.?t\.?c\.?|[sp]\s?[/&]\s?f)"
)
_OPENING = re.compile(
    rf"^\W*(?:{_WORK}(?:\W+|(?=of))(?:and\s*)?)+(?:in position\s*)?(?:of\s*)?(?:the\s)?",
    re.IGNORECASE,
)
# These clauses describe the work and not the product. Each runs to the end of its sentence.
_WORK_CLAUSE = re.compile(
    r"\b(?:i/c|[il]ncl(?:uding|usive of|\.)|complete\s(?:with\sall|in\sall|as)|as\s(?:required|reqd"
    r"|directed)|as\sper\s(?:the\s)?(?:approved|drawing|spec|direction|instruction|site)"
    r"|(?:the\s)?(?:quoted\s)?rates?\s(?:to|shall|should)|(?:the\s)?contractor\s(?:to|shall)"
    r"|(?:approved\s)?makes?\s?:|or\s(?:approved\s)?equi).*?(?:(?<=[a-z]{4})\.(?:\s|$)|$)",
    re.IGNORECASE,
)
# Numbers that would pass for the product's price or beam angle.
_OTHER_NUMBER = re.compile(
    r"\(?\bbas(?:ic|e)\s(?:rate|price|cost)[^),]*\)?|\d+\s?(?:deg\w*|°)\s?(?=rotat|tilt|swivel)",
    re.IGNORECASE,
)
_LOWER_BOUND = re.compile(
    r"\b(?:not\s?less\s?than|min(?:imum|\.)|at\s?least)\s?(?:of\s)?", re.IGNORECASE
)
_WATTAGE = re.compile(r"(?:\d+\s?x\s?)?\d+(?:\.\d+)?\s?W(?:atts?)?\b", re.IGNORECASE)
_MAX_SHORT_WORD_COUNT = 22
_MIN_OPENING_WORD_COUNT = 7
_LABOUR = re.compile(
    r"\W*(?:dismantl|remov(?:al|ing)|shifting|re-?fixing|re-?install|repair|servicing|labou?r\s"
    r"|(?:installation|fixing|fitting)\s(?:charges|only)|credit\sfor|buy\W?back)",
    re.IGNORECASE,
)
_MODEL_CUE = r"(?:cat(?:alog(?:ue)?)?\W*(?:no|ref)|model(?:\W*no)?|code|ref|sku)"
_REFERENCE = re.compile(rf"\b{_MODEL_CUE}\W+(?:[a-z]+[-\s/]?){{0,3}}\d[\w-]*", re.IGNORECASE)
_ENDS_WITH_CUE = re.compile(rf"\b{_MODEL_CUE}\W*$", re.IGNORECASE)


def repair_text(text: str) -> str:
    """Correct `2oW`, `1P65` and `c0mplete`, and commas read as points or without a space."""

    def repair_measure(match: re.Match[str]) -> str:
        has_digit = any(map(str.isdigit, match[0]))
        return match[0].translate(_DIGIT_CONFUSIONS) if has_digit else match[0]

    def repair_rating(match: re.Match[str]) -> str:
        if not any(map(str.isdigit, match["digits"])):
            return match[0]
        return (match["cap"] or "IP") + match["digits"].translate(_DIGIT_CONFUSIONS)

    text = _RATING.sub(repair_rating, _MEASURE.sub(repair_measure, text))
    text = re.sub(r"(?<=[a-z]{5})\.(?= [a-z])|(?<=\d[WK])\.(?= [a-z\d])", ",", text)
    text = _GARBLED_WATT.sub(" Watt", text)
    text = re.sub(r"(?<=\d)[wk]\b", lambda match: match[0].upper(), text)
    return re.sub(
        r",(?=[A-Za-z])|(?<=[A-Za-z]),(?=\d)",
        ", ",
        _DIGIT_IN_WORD.sub(lambda match: "ol"[int(match[0])], text),
    )


def remove_boilerplate(text: str) -> str:
    text = _REFERENCE.sub(", ", _OTHER_NUMBER.sub("", _OPENING.sub("", text)))
    return _LOWER_BOUND.sub("", _WORK_CLAUSE.sub(", ", text)).strip(" ,")


def shorten_specification(description: str) -> str:
    """Reduce a long specification to its opening clauses and its wattage.

    The later clauses often give the sizes and materials of foundations, cables and boxes.
    """
    if len(description.split()) <= _MAX_SHORT_WORD_COUNT:
        return description
    opening = ""
    for clause in re.split(r"(?=[,;]|\.\s|\s(?:with|having|made|suitable|on|for)\s)", description):
        if len(opening.split()) >= _MIN_OPENING_WORD_COUNT:
            break
        opening += clause
    wattage = _WATTAGE.search(description)
    return f"{opening}, {wattage[0]}" if wattage else opening


def split_purpose(description: str) -> tuple[str, str]:
    """Split `driver for the downlight` into `driver` and `the downlight`."""
    head, _, purpose = re.sub(r"(?i)\s(?:suitable\s)?for\s", " for ", description).partition(
        " for "
    )
    return head, purpose


def is_labour(text: str) -> bool:
    """Whether `text` is work on lights that exist already, such as `Dismantling of wall lights`."""
    return _LABOUR.match(_OPENING.sub("", text)) is not None


def has_tender_opening(text: str) -> bool:
    """Whether `text` starts like `Supply and fixing of`."""
    return _OPENING.match(text) is not None


def summarize_text(text: str) -> str:
    """Drop the opening that most rows share, so that the first words tell the rows apart."""
    summary = _OPENING.sub("", text).rstrip(" .:-") or text
    return summary[:1].upper() + summary[1:]


def has_model_reference(text: str) -> bool:
    """Whether `text` cites a model number, as in `Cat. No. DN193B`."""
    return _REFERENCE.search(text) is not None


def ends_with_model_cue(text: str) -> bool:
    return _ENDS_WITH_CUE.search(text) is not None
