"""Corrects misspelt words against the vocabulary and the catalog."""

import re
from collections import defaultdict
from collections.abc import Iterable

from rapidfuzz import process
from rapidfuzz.distance import OSA

# Spellings that sound alike in Indian English and in romanized Hindi.
_SOUNDS = {
    "ight": "ite",
    "sh": "ch",
    "ph": "f",
    "jh": "j",
    "z": "j",
    "w": "v",
    "ck": "k",
    "ee": "i",
    "y": "i",
}
_SOUND = re.compile("|".join(_SOUNDS))
_REPEATED_LETTER = re.compile(r"(.)\1+")


def _encode_sound(word: str) -> str:
    return _REPEATED_LETTER.sub(r"\1", _SOUND.sub(lambda match: _SOUNDS[match[0]], word))


class SpellingCorrector:
    def __init__(self, words: Iterable[str]) -> None:
        """`words` are in order of preference, which decides between equally near corrections."""
        self._words_by_sound: dict[str, str] = {}
        self._words_by_initial: dict[str, list[str]] = defaultdict(list)
        for word in words:
            if len(word) >= 4 and word.isalpha():
                sound = _encode_sound(word)
                self._words_by_sound.setdefault(sound, word)
                self._words_by_initial[sound[0]].append(word)

    def correct_word(self, word: str) -> str | None:
        """Return the known word that `word` most likely misspells, if any."""
        if len(word) < 3 or not word.isalpha():
            return None
        sound = _encode_sound(word)
        if sound in self._words_by_sound:
            return self._words_by_sound[sound]
        if len(word) == 3:
            return None
        candidates = self._words_by_initial.get(sound[0], [])
        max_distance = 1 if len(word) < 7 else 2
        matches = process.extract(word, candidates, scorer=OSA.distance, score_cutoff=max_distance)
        for candidate, _, _ in matches:
            # In a short word, another letter usually makes another word: "cake", "cane".
            if len(word) > 5 or _is_minor_edit(word, candidate):
                return str(candidate)
        return None


def _is_minor_edit(word: str, candidate: str) -> bool:
    """Return whether `word` omits, adds or transposes a letter of `candidate`."""
    if len(word) != len(candidate):
        return len(candidate) > 4 or len(word) > len(candidate)
    return sorted(word) == sorted(candidate)
