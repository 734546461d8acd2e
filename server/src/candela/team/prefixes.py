import itertools
import re
import string
import unicodedata
from collections.abc import Container


def choose_quote_prefix(name: str, taken_prefixes: Container[str]) -> str:
    """Return the initials of `name`, with the shortest suffix of letters that makes them unique."""
    unaccented_name = unicodedata.normalize("NFKD", name).encode("ascii", "ignore").decode()
    words = re.findall(r"[A-Z]+", unaccented_name.upper()) or ["Q"]
    initials: str = words[0][0] + words[-1][0] if len(words) > 1 else words[0][:2]
    candidates = (
        initials + "".join(suffix)
        for suffix_length in itertools.count()
        for suffix in itertools.product(string.ascii_uppercase, repeat=suffix_length)
    )
    return next(prefix for prefix in candidates if prefix not in taken_prefixes)
