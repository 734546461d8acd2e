"""Finds what a description is about, as opposed to its context."""

from collections.abc import Sequence
from dataclasses import dataclass

from candela.search.describe.lexicon import Phrase

PUNCTUATION = frozenset(",;:.()")


@dataclass(frozen=True)
class Subject:
    fixtures: tuple[Phrase, ...] = ()
    """The fixtures that the subject names, with the head noun last."""
    goods: Phrase | None = None
    """The head noun, if the subject is not a fixture."""
    other_noun: Phrase | None = None
    """The last word of the first noun group, if the vocabulary has no meaning for it."""


def _names_light(phrase: Phrase) -> bool:
    return phrase.entry.role == "light" or bool(phrase.get_concepts("fixture"))


def _split_noun_groups(phrases: Sequence[Phrase]) -> list[tuple[bool, list[Phrase]]]:
    """Return (is_context, phrases) for each run between prepositions and punctuation."""
    groups: list[tuple[bool, list[Phrase]]] = [(False, [])]
    for phrase in phrases:
        role = phrase.entry.role
        if role == "postposition" and groups[-1][1] and not _names_light(groups[-1][1][-1]):
            groups[-1][1].pop()
        elif role in ("preposition", "negation"):
            groups.append((True, []))
        elif phrase.key in PUNCTUATION:
            groups.append((False, []))
        else:
            groups[-1][1].append(phrase)
    return groups


def _find_goods(group: list[Phrase]) -> Phrase | None:
    """Return the head of `group` if it is goods: "track light driver", but not "bedside lamp"."""
    goods, previous, has_light = None, None, False
    for phrase in group:
        if _names_light(phrase):
            # A light that follows a conjunction is a second item: "wiring and light fittings".
            if goods and previous and previous.key == "and":
                break
            goods, has_light = None, True
        elif phrase.get_concepts("goods") and not phrase.get_concepts("feature"):
            # After a light, furniture names its location: "lamp study table".
            follows_light = previous is not None and _names_light(previous)
            if not has_light or (follows_light and not phrase.get_concepts("use")):
                goods = phrase
        previous = phrase
    return goods


def _find_other_noun(group: list[Phrase]) -> Phrase | None:
    words = [phrase for phrase in group if not phrase.entry.role]
    if words and not words[-1].entry.concepts and not words[-1].entry.hints:
        return words[-1]
    return None


def find_subject(phrases: Sequence[Phrase]) -> Subject:
    """Return the first noun group that names a fixture or goods."""
    has_light = False
    groups = _split_noun_groups(phrases)
    for is_context, group in groups:
        if is_context:
            continue
        goods = _find_goods(group)
        if goods and not has_light:
            return Subject(goods=goods)
        if fixtures := tuple(phrase for phrase in group if phrase.get_concepts("fixture")):
            return Subject(fixtures=fixtures)
        has_light |= any(map(_names_light, group))
    return Subject(other_noun=_find_other_noun(groups[0][1]))
