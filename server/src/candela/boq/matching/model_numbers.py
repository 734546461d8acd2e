"""Finds the catalog's model numbers in OCR text."""

import re
from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from uuid import UUID

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from candela.boq.matching.wording import ends_with_model_cue

_CONFUSIONS = str.maketrans("OQILSBZ", "0011582")
_TOKEN = re.compile(r"[A-Za-z0-9]+")
_MEASURE = re.compile(r"\d+(?:W|K|MM|V|A|LM)?|IP\d\d|GU10|[EGBT]\d\d?")
_MAX_TOKEN_COUNT = 6
_MIN_SIMILAR_KEY_LENGTH = 5


@dataclass(frozen=True)
class Citation:
    """A model number in a row. It has several products if they differ only by a confusion."""

    product_ids: list[UUID]
    # The number continues with a suffix that the catalog does not have, as in `LS-DL12-BK`.
    has_unknown_suffix: bool


def _normalize_key(text: str) -> str:
    return "".join(_TOKEN.findall(text)).upper()


def _find_spans(text: str) -> Iterator[tuple[int, int]]:
    """Yield each run of tokens that could be one model number, the longest first at each start."""
    tokens = list(_TOKEN.finditer(text))
    for index, first in enumerate(tokens):
        for last in reversed(tokens[index : index + _MAX_TOKEN_COUNT]):
            if not re.search(r"[,;]\s", text[first.start() : last.end()]):
                yield first.start(), last.end()


class ModelNumberIndex:
    def __init__(self, model_numbers: Mapping[UUID, str]) -> None:
        self._keys = {id_: _normalize_key(number) for id_, number in model_numbers.items()}
        self._ids_by_folded_key: dict[str, list[UUID]] = defaultdict(list)
        for product_id, key in self._keys.items():
            self._ids_by_folded_key[key.translate(_CONFUSIONS)].append(product_id)
        self._folded_keys = sorted(self._ids_by_folded_key)

    def find_citations(self, text: str) -> list[Citation]:
        """Match without case or separators, and with O/0, I/L/1, S/5, B/8 and Z/2 alike."""
        citations = []
        position = 0
        for start, end in _find_spans(text):
            key = _normalize_key(text[start:end])
            product_ids = self._ids_by_folded_key.get(key.translate(_CONFUSIONS))
            if start < position or not product_ids:
                continue
            product_ids = [id_ for id_ in product_ids if self._keys[id_] == key] or product_ids
            if self._is_distinctive(product_ids[0]) or self._is_labelled(text, start, end):
                has_suffix = re.match(r"-[A-Za-z0-9]{1,3}\b", text[end:]) is not None
                citations.append(Citation(product_ids, has_suffix))
                position = end
        return citations

    def find_similar_products(self, text: str) -> set[UUID]:
        """Return the products whose model number is one edit from, or extends, one in `text`."""
        product_ids: set[UUID] = set()
        for start, end in _find_spans(text):
            key = _normalize_key(text[start:end])
            is_code = re.match(r"[A-Z]{2}.*\d", key) and not re.search(r"[a-z]{5}", text[start:end])
            if not is_code or not _MIN_SIMILAR_KEY_LENGTH <= len(key) <= 20:
                continue
            folded_key = key.translate(_CONFUSIONS)
            neighbours = process.extract(
                folded_key, self._folded_keys, scorer=Levenshtein.distance, score_cutoff=1
            )
            # No key holds "~", which sorts after every letter and digit.
            first, stop = (bisect_left(self._folded_keys, folded_key + end) for end in ("", "~"))
            for similar_key in [match[0] for match in neighbours] + self._folded_keys[first:stop]:
                product_ids.update(self._ids_by_folded_key[similar_key])
        return product_ids

    def _is_distinctive(self, product_id: UUID) -> bool:
        """Whether the model number cannot be mistaken for a word or a measure such as `1200`."""
        key = self._keys[product_id]
        return len(key) >= 4 and not key.isalpha() and not _MEASURE.fullmatch(key)

    @staticmethod
    def _is_labelled(text: str, start: int, end: int) -> bool:
        """Whether the span follows a cue such as `Cat. No.`, or fills the row's first cell."""
        return ends_with_model_cue(text[:start]) or (
            start == 0 and text[end : end + 1] in ("", ",")
        )
