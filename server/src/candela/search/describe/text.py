"""Text normalization that products, queries and the vocabulary share."""

import re
import threading
import unicodedata
from functools import lru_cache

import Stemmer

_LATIN_ACCENT = re.compile("[\u0300-\u036f]")
_TOKEN = re.compile(r"[a-z0-9\u0900-\u0963]+|[,;:.()]")
_SYMBOLS = str.maketrans(
    {"×": "x", "–": "-", "—": "-", "”": '"', "“": '"', "’": "'", "&": " and ", "⌀": "ø", "φ": "ø"}
    | {"º": "°", "≤": "<", "≥": ">"}
)

_stemmer = Stemmer.Stemmer("english")
# A Stemmer instance has internal state and must not be called concurrently.
_stemmer_lock = threading.Lock()


def normalize_text(text: str) -> str:
    """Return `text` in lower case, without Latin accents or typographic symbols."""
    decomposed = unicodedata.normalize("NFKD", text.lower().translate(_SYMBOLS))
    return " ".join(_LATIN_ACCENT.sub("", decomposed).lower().split())


def split_tokens(normalized_text: str) -> list[str]:
    """Return the words and the clause punctuation of `normalized_text`, in order."""
    return _TOKEN.findall(normalized_text.replace("n't", "nt"))


def normalize_model_number(text: str) -> str:
    return "".join(character for character in text.lower() if character.isalnum())


@lru_cache(maxsize=65_536)
def stem_word(word: str) -> str:
    with _stemmer_lock:
        return str(_stemmer.stemWord(word))
