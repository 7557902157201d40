"""Comparison keys for text that people type in different ways."""

import unicodedata


def build_text_key(text: str) -> str:
    """Fold case, Turkish letters and whitespace: `ÇİLEK ( DÖKME )` equals `Cilek(dokme)`."""
    characters = unicodedata.normalize("NFKD", "".join(text.split())).replace("ı", "i").lower()
    return "".join(character for character in characters if not unicodedata.combining(character))
