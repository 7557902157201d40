"""The spellings and English names of common units. Any other unit is kept as it is written."""

from cemre.core.language import Language
from cemre.core.text_folding import fold_text

MAX_UNIT_LENGTH = 20
# The Turkish name, then the English name followed by other spellings.
UNIT_SPELLINGS = {
    "kg": ("kg", "kilo", "kilogram"),
    "ton": ("tonne", "t"),
    "litre": ("litre", "liter", "lt", "l"),
    "adet": ("piece", "ad", "tane", "pcs"),
    "bağ": ("bunch",),
    "paket": ("pack", "pk"),
    "çuval": ("sack",),
    "balya": ("bale",),
    "kasa": ("crate",),
    "koli": ("carton",),
    "doz": ("dose",),
}
UNITS_BY_KEY = {
    fold_text(spelling): unit
    for unit, spellings in UNIT_SPELLINGS.items()
    for spelling in (unit, *spellings)
}


def normalize_unit(unit: str) -> str:
    if len(unit) > MAX_UNIT_LENGTH or not any(character.isalpha() for character in unit):
        raise ValueError(
            f"expected a unit name such as kg, of at most {MAX_UNIT_LENGTH} characters"
        )
    key = fold_text(unit).removeprefix("tl/").removeprefix("₺/").removesuffix(".")
    return UNITS_BY_KEY.get(key, unit)


def translate_unit(unit: str, language: Language) -> str:
    return UNIT_SPELLINGS[unit][0] if language is Language.EN and unit in UNIT_SPELLINGS else unit
