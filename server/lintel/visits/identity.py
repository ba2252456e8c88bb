"""Normalized forms of a visitor's name, document and plate, for comparison."""

import unicodedata

from lintel.core.search import split_search_words


def build_identifier_key(identifier: str) -> str:
    """Reduce a document number or plate to unaccented, case-folded letters and digits."""
    return "".join(split_search_words(identifier))


def split_name_parts(name: str) -> list[str]:
    """Like split_search_words(), but punctuation separates words: "Díaz-Soto" has two parts."""
    characters = (" " if is_punctuation(character) else character for character in name)
    return split_search_words("".join(characters))


def is_punctuation(character: str) -> bool:
    return unicodedata.category(character).startswith("P")
