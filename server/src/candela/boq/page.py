"""The text and ruling lines of one rectified page. Coordinates are pixels from the top left."""

from dataclasses import dataclass
from statistics import median


@dataclass(frozen=True)
class Word:
    text: str
    left: float
    right: float


@dataclass(frozen=True)
class Phrase:
    """A run of words on one line, with no ruling line or wide gap inside it."""

    words: tuple[Word, ...]
    top: float
    bottom: float
    confidence: float

    @property
    def text(self) -> str:
        return " ".join(word.text for word in self.words)

    @property
    def left(self) -> float:
        return self.words[0].left

    @property
    def right(self) -> float:
        return self.words[-1].right

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2


@dataclass(frozen=True)
class Rule:
    """A ruling line at `position` on one axis that runs from `start` to `end` on the other."""

    position: float
    start: float
    end: float


@dataclass(frozen=True)
class Page:
    phrases: tuple[Phrase, ...]
    horizontal_rules: tuple[Rule, ...] = ()
    vertical_rules: tuple[Rule, ...] = ()


def measure_text_height(page: Page) -> float:
    return median(phrase.bottom - phrase.top for phrase in page.phrases)


def group_lines(phrases: list[Phrase], text_height: float) -> list[list[Phrase]]:
    """Group `phrases` into lines, ordered from top to bottom and left to right."""
    lines: list[list[Phrase]] = []
    for phrase in sorted(phrases, key=lambda phrase: phrase.center_y):
        if lines and phrase.center_y - lines[-1][0].center_y < 0.6 * text_height:
            lines[-1].append(phrase)
        else:
            lines.append([phrase])
    return [sorted(line, key=lambda phrase: phrase.left) for line in lines]


def join_text(phrases: list[Phrase]) -> str:
    return " ".join(phrase.text for phrase in phrases)
