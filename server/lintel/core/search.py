"""Search that ignores case, accents, punctuation and word order, served by a trigram index."""

import unicodedata

from django.db.models import Q

MAX_SEARCH_LENGTH = 100
TRIGRAM_LENGTH = 3
# Unicode has no decomposition for these letters. U+0131 is the dotless i.
BASE_LETTERS = str.maketrans("øłđ\u0131", "oldi")


def split_search_words(text: str) -> list[str]:
    """Return the words of `text`, case-folded and reduced to unaccented letters and digits."""
    folded_text = unicodedata.normalize("NFKD", text).casefold().translate(BASE_LETTERS)
    words = ["".join(filter(str.isalnum, word)) for word in folded_text.split()]
    return [word for word in words if word]


def build_search_text(*values: str) -> str:
    """Return the value of a `search_text` column. A space precedes each word."""
    return "".join(f" {word}" for word in split_search_words(" ".join(values)))


def has_trigram(words: list[str]) -> bool:
    """Return whether `words` are long enough for build_indexed_filter()."""
    return len("".join(words)) >= TRIGRAM_LENGTH


def build_substring_filter(words: list[str]) -> Q:
    return Q(*[Q(search_text__contains=word) for word in words])


def build_indexed_filter(words: list[str]) -> Q:
    """Return a filter that the trigram index serves. Requires has_trigram(words)."""
    if any(len(word) >= TRIGRAM_LENGTH for word in words):
        return build_substring_filter(words)
    # Short words yield trigrams only as word prefixes ("li wu") or concatenated ("ab 12").
    prefixes = [f" {word}" for word in words]
    return build_substring_filter(prefixes) | build_substring_filter(["".join(words)])
