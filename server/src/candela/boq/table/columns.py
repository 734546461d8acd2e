"""Divides the phrases of a table into columns, by ruling lines and by gutters."""

import re
from dataclasses import dataclass, field, replace
from itertools import groupby, pairwise

import numpy as np

from candela.boq.page import Phrase, Rule, group_lines, join_text
from candela.boq.table.cells import is_unit, is_value, parse_number
from candela.boq.table.headers import Heading, classify_heading

# A gutter may be crossed by this share of the lines in the sparser column beside it.
_MAX_GUTTER_COVERAGE = 0.34


@dataclass(eq=False)
class Column:
    left: float
    right: float
    cells: list[Phrase] = field(default_factory=list)
    heading: Heading | None = None

    def measure_overlap(self, left: float, right: float) -> float:
        """Return the shared width, which is negative by the size of the gap if there is none."""
        return min(self.right, right) - max(self.left, left)


def find_value_phrases(phrases: list[Phrase], text_height: float) -> list[Phrase]:
    """Return the numbers and units that stand beside other text, as those of a row do."""
    return [
        phrase
        for phrase in phrases
        if is_value(phrase.text)
        and any(
            abs(other.center_y - phrase.center_y) < text_height
            and (other.right < phrase.left or other.left > phrase.right)
            for other in phrases
        )
    ]


def split_adjacent_values(phrase: Phrase) -> list[Phrase]:
    """Separate the cells of narrow columns that were read as one phrase: `Nos 6.00 8,370.00`."""
    texts = [word.text for word in phrase.words]
    if len(texts) < 2 or not all(map(is_value, texts)):
        return [phrase]
    # `24 Nos` is one cell, and `1, 200` or `24 .00` is one number with a false space.
    has_broken_number = re.search(
        r"[.,] \d| [.,]|^\d \d\d$", " ".join(t for t in texts if not is_unit(t))
    )
    is_one_cell = has_broken_number or (len(texts) == 2 and is_unit(texts[1]))
    return [phrase] if is_one_cell else [replace(phrase, words=(word,)) for word in phrase.words]


def _find_covered_spans(phrases: list[Phrase]) -> list[tuple[int, int]]:
    """Return the x ranges that `phrases` cover, split wherever their coverage has a deep valley."""
    origin = int(min(phrase.left for phrase in phrases))
    coverage = np.zeros(int(max(phrase.right for phrase in phrases)) - origin + 2)
    for phrase in phrases:
        coverage[int(phrase.left) - origin : int(phrase.right) - origin + 1] += 1

    def split_span(start: int, stop: int) -> list[tuple[int, int]]:
        covered = np.flatnonzero(coverage[start:stop]) + start
        start, stop = int(covered[0]), int(covered[-1]) + 1
        values = coverage[start:stop]
        peaks = np.minimum(np.maximum.accumulate(values), np.maximum.accumulate(values[::-1])[::-1])
        ratios = values / peaks
        first = last = int(ratios.argmin())
        if ratios[first] > _MAX_GUTTER_COVERAGE:
            return [(start + origin, stop + origin)]
        while values[last + 1] == values[first]:
            last += 1
        return split_span(start, start + first) + split_span(start + last + 1, stop)

    return split_span(0, len(coverage))


def _find_rule_positions(rules: list[Rule], values: list[Phrase]) -> list[float]:
    """Return the x of each vertical rule that runs beside at least a third of `values`."""
    return sorted(
        rule.position
        for rule in rules
        if sum(rule.start < value.center_y < rule.end for value in values) * 3 >= len(values) > 0
    )


def _is_ruled_off(first_x: float, second_x: float, rule_positions: list[float]) -> bool:
    left, right = sorted((first_x, second_x))
    return any(left < position < right for position in rule_positions)


def _share_line(first: Column, second: Column, text_height: float) -> bool:
    return any(
        abs(one.center_y - other.center_y) < text_height
        for one in first.cells
        for other in second.cells
    )


def _holds_values(column: Column) -> bool:
    return sum(is_value(cell.text) for cell in column.cells) > len(column.cells) / 2


def _add_phrase(columns: list[Column], phrase: Phrase, is_in_row: bool) -> None:
    overlapping = [c for c in columns if c.measure_overlap(phrase.left, phrase.right) > 0]
    if not overlapping:
        columns.append(Column(phrase.left, phrase.right, [phrase]))
        columns.sort(key=lambda column: column.left)
    elif not is_in_row and len(phrase.text) > 4 and all(map(_holds_values, overlapping)):
        # A footnote or a signature that happens to lie under the numbers belongs to no column.
        if is_value(phrase.text):
            overlapping[0].cells.append(phrase)
    elif len(overlapping) == 1:
        (column,) = overlapping
        column.cells.append(phrase)
        column.left, column.right = min(column.left, phrase.left), max(column.right, phrase.right)
    elif is_in_row:
        # Neighbouring cells that nearly touch were read as one phrase.
        for column, words in groupby(
            phrase.words,
            key=lambda word: max(
                overlapping, key=lambda c: c.measure_overlap(word.left, word.right)
            ),
        ):
            column.cells.append(replace(phrase, words=tuple(words)))
    else:
        max(overlapping, key=lambda column: column.right - column.left).cells.append(phrase)


def _merge_aligned_columns(
    columns: list[Column], rule_positions: list[float], text_height: float
) -> list[Column]:
    """Rejoin a ruled column whose cells are aligned differently, such as `RO` and numbers."""
    merged = columns[:1]
    for previous, column in pairwise(columns):
        is_separate = (
            not _is_ruled_off(columns[0].left, columns[-1].right, rule_positions)
            or _is_ruled_off(previous.right - 8, column.left + 8, rule_positions)
            or column.left - previous.right > 3 * text_height
            or _share_line(merged[-1], column, text_height)
        )
        if is_separate:
            merged.append(column)
        else:
            merged[-1].right = column.right
            merged[-1].cells += column.cells
    return merged


def _split_header_phrase(phrase: Phrase, columns: list[Column]) -> list[Phrase]:
    """Separate neighbouring headings that were read as one phrase, such as `Quantity UOM`."""
    headings = [classify_heading(word.text) for word in phrase.words]
    if len(set(headings)) < 2 or None in headings or Heading.TOTAL in headings:
        return [phrase]
    if sum(column.measure_overlap(phrase.left, phrase.right) > 0 for column in columns) < 2:
        return [phrase]
    return [replace(phrase, words=(word,)) for word in phrase.words]


def _label_columns(
    columns: list[Column], header: list[Phrase], rule_positions: list[float], text_height: float
) -> None:
    labels: dict[Column, list[Phrase]] = {column: [] for column in columns}
    detached = []
    for phrase in [part for whole in header for part in _split_header_phrase(whole, columns)]:
        if phrase.text.strip("().").isdigit():
            continue
        overlapping = [c for c in columns if c.measure_overlap(phrase.left, phrase.right) > 0]
        for column in overlapping:
            labels[column].append(phrase)
        if not overlapping:
            detached.append(phrase)
    # A heading that is aligned unlike its cells labels the nearest column without a heading.
    unlabelled = [column for column in columns if not labels[column]]
    for column in unlabelled:
        gaps = [
            (-column.measure_overlap(phrase.left, phrase.right), phrase)
            for phrase in detached
            if not _is_ruled_off(column.left + 4, phrase.center_x, rule_positions)
        ]
        nearest_gap = min((gap for gap, _ in gaps), default=0)
        if nearest_gap < 8 * text_height:
            labels[column] = [phrase for gap, phrase in gaps if gap <= nearest_gap + text_height]
    for column, phrases in labels.items():
        lines = group_lines(phrases, text_height)
        column.heading = classify_heading(" ".join(map(join_text, lines)))


def _join_phrases(line: list[Phrase]) -> Phrase:
    widest = max(line, key=lambda phrase: phrase.right - phrase.left)
    words = tuple(word for phrase in line for word in phrase.words)
    return replace(widest, words=words, confidence=min(phrase.confidence for phrase in line))


def _join_wrapped_units(cells: list[Phrase], text_height: float) -> list[Phrase]:
    """Join `24` and the `Nos` that a narrow column has wrapped onto the next line."""
    joined = cells[:1]
    for above, cell in pairwise(cells):
        is_next_line = cell.center_y - above.center_y < 2 * text_height
        if is_next_line and is_unit(cell.text) and parse_number(above.text) is not None:
            joined[-1] = replace(above, words=above.words + cell.words)
        else:
            joined.append(cell)
    return joined


def find_columns(
    body: list[Phrase], header: list[Phrase], vertical_rules: list[Rule], text_height: float
) -> list[Column]:
    """Return the columns of the table, from left to right, each with its cells in reading order.

    The lines that hold values define the columns, because titles, section headings and notes run
    across several of them.
    """
    values = find_value_phrases(body, text_height)
    row_phrases = {
        phrase
        for phrase in body
        if any(abs(phrase.center_y - value.center_y) < text_height for value in values)
    } or set(body)
    columns = [Column(left, right) for left, right in _find_covered_spans(list(row_phrases))]
    for phrase in sorted(body, key=lambda p: (p not in row_phrases, p.right - p.left)):
        _add_phrase(columns, phrase, is_in_row=phrase in row_phrases)

    rule_positions = _find_rule_positions(vertical_rules, values)
    filled = [column for column in columns if column.cells]
    columns = _merge_aligned_columns(filled, rule_positions, text_height)
    for column in columns:
        lines = group_lines(column.cells, text_height)
        column.cells = _join_wrapped_units([_join_phrases(line) for line in lines], text_height)
    _label_columns(columns, header, rule_positions, text_height)
    return columns
