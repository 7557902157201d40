"""Comparison of names regardless of case, spacing and Turkish letters."""

import unicodedata


def fold_text(text: str) -> str:
    """Map `Şanlıurfa`, `ŞANLIURFA` and ` sanliurfa ` to the same string."""
    decomposed = unicodedata.normalize("NFKD", text.casefold().replace("ı", "i"))
    letters = "".join(character for character in decomposed if not unicodedata.combining(character))
    return " ".join(letters.split())
