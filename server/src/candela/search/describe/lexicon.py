"""Loads the trade vocabulary from `vocabulary/*.toml` and finds its phrases in text."""

import tomllib
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from functools import cache
from importlib.resources import files
from typing import Any, Literal, get_args

from candela.search.describe.measures import Attribute, Range
from candela.search.describe.text import normalize_text, split_tokens, stem_word

Group = Literal["fixture", "goods", "finish", "material", "form", "feature", "use"]
Role = Literal["light", "preposition", "postposition", "negation", "alternative", "filler"]

MAX_PHRASE_LENGTH = 4


@dataclass(frozen=True)
class Preference:
    attribute: Attribute
    direction: Literal["low", "high"]


@dataclass(frozen=True, eq=False)
class Concept:
    name: str
    group: Group
    related: dict[str, float]
    """Other concepts that satisfy this one, each with a degree in (0, 1]."""
    range: Range | None
    preference: Preference | None
    is_required: bool


@dataclass
class Entry:
    """Every meaning of one phrase."""

    concepts: list[Concept] = field(default_factory=list)
    hints: list[Concept] = field(default_factory=list)
    """Fixtures that the phrase suggests without naming them, as "wall" suggests a wall light."""
    role: Role | None = None


@dataclass(frozen=True)
class Phrase:
    """A vocabulary phrase, or one other token, found in a text."""

    key: str
    entry: Entry

    def get_concepts(self, *groups: Group) -> list[Concept]:
        return [concept for concept in self.entry.concepts if concept.group in groups]


_EMPTY_ENTRY = Entry()


def _read_table(name: str) -> dict[str, Any]:
    return tomllib.loads((files(__package__) / "vocabulary" / f"{name}.toml").read_text("utf-8"))


def _split_phrases(phrase_list: str) -> list[list[str]]:
    phrases = (split_tokens(normalize_text(phrase)) for phrase in phrase_list.split(","))
    return [tokens for tokens in phrases if tokens]


class Lexicon:
    def __init__(self) -> None:
        grammar = _read_table("grammar")
        tables = {group: _read_table(group) for group in get_args(Group)}
        self.numbers: dict[str, str] = {
            word: str(value) for word, value in grammar["numbers"].items()
        }
        phrase_lists = [
            table.get(field_name, "")
            for group_tables in tables.values()
            for table in group_tables.values()
            for field_name in ("phrases", "hints")
        ] + [grammar[role] for role in get_args(Role)]
        self.words = {word for phrase in _split_phrases(",".join(phrase_lists)) for word in phrase}
        light_words = {word for (word,) in _split_phrases(grammar["light"])}
        self._keys_by_word = {word: word for word in self.words} | self.numbers
        self._keys_by_word |= dict.fromkeys(light_words, "light")
        # The shortest word of each stem comes last, and so represents the stem's other forms.
        self._keys_by_stem = {
            stem_word(word): self._keys_by_word[word]
            for word in sorted(self.words, key=lambda word: (-len(word), word))
        }
        self.concepts: dict[str, Concept] = {}
        self.entries: dict[str, Entry] = {}
        self._keys_by_compound: dict[str, str] = {}
        for role in get_args(Role):
            for entry in self._register_phrases(grammar[role]):
                entry.role = entry.role or role
        for group, group_tables in tables.items():
            for name, table in group_tables.items():
                self._register_concept(name, group, table)

    def _register_concept(self, name: str, group: Group, table: dict[str, Any]) -> None:
        concept = self.concepts[name] = Concept(
            name=name,
            group=group,
            related=table.get("related", {}),
            range=Range(**table["range"]) if "range" in table else None,
            preference=Preference(**table["prefer"]) if "prefer" in table else None,
            is_required=table.get("is_required", False),
        )
        for entry in self._register_phrases(table["phrases"]):
            if concept not in entry.concepts:
                entry.concepts.append(concept)
        for entry in self._register_phrases(table.get("hints", "")):
            entry.hints.append(concept)

    def _register_phrases(self, phrase_list: str) -> Iterator[Entry]:
        for tokens in _split_phrases(phrase_list):
            key = " ".join(map(self.get_key, tokens))
            if len(compound := "".join(tokens)) >= 6:
                self._keys_by_compound.setdefault(compound.removesuffix("s"), key)
            yield self.entries.setdefault(key, Entry())

    def get_key(self, token: str) -> str:
        """Return the form under which `token` is indexed.

        Vocabulary words are not stemmed, which would merge "colour" with "colourful".
        """
        key = self._keys_by_word.get(token) or self._keys_by_word.get(token.removesuffix("s"))
        if key:
            return key
        stem = stem_word(token)
        return self._keys_by_stem.get(stem, stem)

    def has_key(self, key: str) -> bool:
        return key in self.entries or key in self._keys_by_compound

    def find_phrases(self, tokens: Sequence[str]) -> list[Phrase]:
        """Partition `tokens` into phrases, longest match first, from left to right."""
        keys = [self.get_key(token) for token in tokens]
        phrases: list[Phrase] = []
        start = 0
        while start < len(tokens):
            for end in range(min(start + MAX_PHRASE_LENGTH, len(tokens)), start, -1):
                key = " ".join(keys[start:end])
                if key not in self.entries and end - start <= 2:
                    # Compounds are written both ways: "bed side", "tablelamp".
                    compound = "".join(tokens[start:end]).removesuffix("s")
                    key = self._keys_by_compound.get(compound, key)
                if key in self.entries:
                    break
            entry = self.entries.get(key, _EMPTY_ENTRY)
            if end - start > 1 and any(concept.group == "fixture" for concept in entry.concepts):
                phrases += self._find_modifiers(keys[start:end])
            phrases.append(Phrase(key, entry))
            start = end
        return phrases

    def _find_modifiers(self, keys: list[str]) -> list[Phrase]:
        """Return the words of a fixture's name that also describe it: "wall lantern"."""
        phrases = (Phrase(key, self.entries.get(key, _EMPTY_ENTRY)) for key in keys)
        return [phrase for phrase in phrases if phrase.get_concepts("form", "feature")]


@cache
def load_lexicon() -> Lexicon:
    return Lexicon()
