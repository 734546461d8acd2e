"""Groups the lines of the description column into one block per table row.

A row's quantity and serial may stand beside its first, middle or last line. For each of those
alignments, dynamic programming finds the cheapest division, and the cheapest of all wins.
"""

from bisect import bisect
from dataclasses import dataclass, field
from itertools import accumulate, pairwise, product
from statistics import median

from candela.boq.matching.wording import has_tender_opening
from candela.boq.page import Phrase, Rule, join_text
from candela.boq.table.cells import is_introduction, is_note, is_total, split_serial

# Where in its block a quantity or serial stands: 0 is the first line and 1 the last.
_ALIGNMENTS = (0.0, 0.5, 1.0)
_FORCED = 100.0
_MAX_BLOCK_LINE_COUNT = 70


@dataclass
class Block:
    """One line of the table while it is being divided, and one row afterwards."""

    top: float
    bottom: float
    lines: list[Phrase] = field(default_factory=list)
    # The y of each quantity or unit.
    anchors: list[float] = field(default_factory=list)
    serials: list[Phrase] = field(default_factory=list)

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2


def find_row_rules(rules: list[Rule], lines: list[Phrase]) -> list[float]:
    """Return the y of each rule that crosses the descriptions and is not an underline."""
    left = median(line.left for line in lines)
    return sorted(
        rule.position
        for rule in rules
        if rule.start < left + 150 < rule.end
        and not any(
            line.top < rule.position < line.bottom + 6
            and line.left - 12 < rule.start
            and rule.end < line.right + 12
            for line in lines
        )
    )


def _create_lines(
    phrases: list[Phrase],
    anchors: list[float],
    serials: list[Phrase],
    rules: list[float],
    text_height: float,
) -> list[Block]:
    """Attach each anchor and serial to the line beside it, or to an empty line of its own."""
    lines = [Block(phrase.top, phrase.bottom, [phrase]) for phrase in phrases]

    def get_line(y: float) -> Block:
        line = min(lines, key=lambda line: abs(line.center_y - y))
        is_same_row = bisect(rules, y) == bisect(rules, line.center_y)
        if not is_same_row or abs(line.center_y - y) > 1.1 * text_height:
            line = Block(y - text_height / 2, y + text_height / 2)
            lines.append(line)
        return line

    for anchor in anchors:
        get_line(anchor).anchors.append(anchor)
    for serial in serials:
        get_line(serial.center_y).serials.append(serial)
    return sorted(lines, key=lambda line: line.center_y)


def _is_total_line(line: Phrase) -> bool:
    return line.text[0].isupper() and len(line.words) <= 6 and is_total(line.text)


def _measure_text_break_cost(above: Phrase, below: Phrase, right_margin: float) -> float:
    """Return the cost of starting a row at `below`: negative if the text suggests one."""
    first_word = below.words[0]
    spare_width = right_margin - above.right - (first_word.right - first_word.left)
    cost = -1.5 if spare_width > 1.5 * (above.bottom - above.top) else 0.7
    if _is_total_line(above) or _is_total_line(below) or is_note(below.text):
        cost -= 3
    if split_serial(below.text)[0]:
        return cost - 3
    if below.text[0].islower() or below.text[0] in "(&":
        cost += 2.5
    if above.text.endswith((",", "&", "/")) or above.words[-1].text in ("of", "and", "with", "or"):
        cost += 2
    elif above.text.endswith((".", ":", ":-")):
        cost -= 0.7
    if above.text.isupper() != below.text.isupper() and min(len(above.text), len(below.text)) > 12:
        cost -= 1
    return cost


def _starts_paragraph(lines: list[Block]) -> bool:
    """Whether `lines` open like an item or a parent: the only sign in a table without serials."""
    text = join_text([phrase for line in lines for phrase in line.lines])
    is_parent = not any(line.anchors for line in lines) and is_introduction(text.rstrip(":-"))
    return text[0].isupper() and (has_tender_opening(text) or is_parent)


def _measure_break_costs(lines: list[Block], rules: list[float], text_height: float) -> list[float]:
    """Return the cost of starting a row at each line after the first."""
    bands = [bisect(rules, line.center_y) for line in lines]
    anchor_bands = [band for band, line in zip(bands, lines, strict=True) if line.anchors]
    is_ruled = len(set(bands)) > 1 and len(set(anchor_bands)) > 0.7 * len(anchor_bands)
    phrases = [phrase for line in lines for phrase in line.lines]
    right_margin = sorted(phrase.right for phrase in phrases)[int(len(phrases) * 0.9)]
    steps = sorted(below.center_y - above.center_y for above, below in pairwise(phrases))
    line_pitch = min(steps[len(steps) // 5], 2 * text_height) if steps else text_height

    costs = []
    for index, (above, below) in enumerate(pairwise(lines)):
        if bands[index] != bands[index + 1]:
            costs.append(-_FORCED)
            continue
        step = (below.center_y - above.center_y) / line_pitch
        cost = 0.5
        if above.lines and below.lines:
            cost += _measure_text_break_cost(above.lines[0], below.lines[0], right_margin)
            cost -= 2.5 * _starts_paragraph(lines[index + 1 : index + 3])
            cost -= min(5, 12 * max(0, step - 1.15))
        else:
            cost -= min(3, 3 * max(0, step - 1.15))
        # Only a second quantity or serial, or an empty stretch, divides a ruled cell.
        is_in_cell = is_ruled and 0 < bands[index] < len(rules)
        costs.append(cost + 8 if is_in_cell else cost)
    return costs


def _divide_lines(
    lines: list[Block], break_costs: list[float], alignments: tuple[float, float], height: float
) -> tuple[float, list[int]]:
    """Return the least cost for `alignments`, and the index at which each block then starts."""
    text_counts = [0, *accumulate(bool(line.lines) for line in lines)]
    best: list[tuple[float, list[int]]] = [(0.0, [])]
    for stop in range(1, len(lines) + 1):
        options: list[tuple[float, int]] = []
        marks: tuple[list[float], list[float]] = ([], [])
        for start in range(stop - 1, max(-1, stop - 1 - _MAX_BLOCK_LINE_COUNT), -1):
            marks[0].extend(lines[start].anchors)
            marks[1].extend(serial.center_y for serial in lines[start].serials)
            if len(marks[0]) > 1 and options:
                break
            first, last = lines[start].center_y, lines[stop - 1].center_y
            cost = break_costs[start - 1] if start else 0.0
            for positions, alignment in zip(marks, alignments, strict=True):
                if positions:
                    offset = abs(positions[-1] - first - alignment * (last - first)) / height
                    cost += min(4, 3 * max(0, offset - 0.3)) + 12 * (len(positions) - 1)
            if text_counts[stop] == text_counts[start]:
                cost += 6
            elif not marks[0]:
                cost += 0.5 if marks[1] else 1.5
            options.append((best[start][0] + cost, start))
        total, start = min(options)
        best.append((total, [*best[start][1], start]))
    return best[-1]


def find_blocks(
    phrases: list[Phrase],
    anchors: list[float],
    serials: list[Phrase],
    rules: list[float],
    text_height: float,
) -> list[Block]:
    """Divide the description `phrases` so that no block has two of the `anchors`."""
    lines = _create_lines(phrases, anchors, serials, rules, text_height)
    break_costs = _measure_break_costs(lines, rules, text_height)
    _, starts = min(
        _divide_lines(lines, break_costs, alignments, text_height)
        for alignments in product(_ALIGNMENTS, _ALIGNMENTS)
    )
    return [
        Block(
            members[0].top,
            members[-1].bottom,
            [phrase for member in members for phrase in member.lines],
            [anchor for member in members for anchor in member.anchors],
            [serial for member in members for serial in member.serials],
        )
        for members in (lines[start:stop] for start, stop in pairwise([*starts, len(lines)]))
    ]
